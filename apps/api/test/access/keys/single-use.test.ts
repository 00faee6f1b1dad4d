import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DoorsService } from '#access/doors/doors.service';
import { createDoor, createResident, createTestCommunity } from '../../support/factories';
import { createOnlineDoor } from '../../support/fake-door-controller';
import { issueKey, unlockWithKey } from '../../support/key-factories';
import { moveOut } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { waitForEvent } from '../../support/test-sockets';

const api = await setUpTestApi();
const community = await createTestCommunity(api);

async function createSingleUseKey() {
  const resident = await createResident(community);
  const { door, controller } = await createOnlineDoor(community);
  return { resident, door, controller, key: await issueKey(resident, [door], { singleUse: true }) };
}

/** Opens with a single-use key at a door that reports only when the test calls sendReport. */
async function startUnreportedUse() {
  const { resident, door, controller, key } = await createSingleUseKey();
  controller.reportedStatus = null;
  const pendingResponse = Promise.resolve(unlockWithKey(key, door));
  const { eventId } = await waitForEvent(controller.socket, 'door:unlock');
  async function sendReport(relayStatus) {
    await controller.sendReport(eventId, relayStatus);
    await pendingResponse;
  }
  async function declareCommandLost() {
    api.clock.advanceBy({ seconds: 10 });
    await controller.sendHeartbeat(api.clock.getNow());
  }
  return { resident, key, sendReport, declareCommandLost };
}

async function getKeyState(key) {
  return (await key.holder.get('/key')).body.state;
}

it('denies the second opening as used', async () => {
  const { key, door } = await createSingleUseKey();
  await unlockWithKey(key, door).expect(200);

  const response = await unlockWithKey(key, door);

  expect(response.body).toEqual({ code: 'used', reason: 'This key is no longer valid' });
});

it('returns the first result for a repeated requestId', async () => {
  const { key, door } = await createSingleUseKey();
  const requestId = randomUUID();
  const firstResponse = await unlockWithKey(key, door, requestId).expect(200);

  expect((await unlockWithKey(key, door, requestId)).body).toEqual(firstResponse.body);
});

it('stays active when the door is offline', async () => {
  const door = await createDoor(community);
  const key = await issueKey(await createResident(community), [door], { singleUse: true });

  await unlockWithKey(key, door).expect(503);

  expect(await getKeyState(key)).toBe('active');
});

it('opens again after the relay did not pulse', async () => {
  const { key, door, controller } = await createSingleUseKey();
  controller.reportedStatus = 'not_pulsed';
  await unlockWithKey(key, door).expect(503);
  controller.reportedStatus = 'pulsed';

  expect((await unlockWithKey(key, door)).status).toBe(200);
});

it('cannot be revoked after a confirmed use', async () => {
  const { resident, key, door } = await createSingleUseKey();
  await unlockWithKey(key, door);

  expect((await resident.post(`${key.path}/revoke`)).body.code).toBe('key_ended');
});

it('is denied as revoked when its issuer’s account is deleted during the request', async () => {
  const { resident, key, door } = await createSingleUseKey();
  const doors = api.app.get(DoorsService);
  vi.spyOn(doors, 'getDoor').mockImplementationOnce(async () => {
    await resident.delete('/users/me').expect(204);
    return doors.getDoor(community.id, door.id);
  });

  const response = await unlockWithKey(key, door);

  expect(response.body.code).toBe('revoked');
});

describe('a use that the door has not confirmed', () => {
  it('stays used when the relay’s status is unknown', async () => {
    const { key, sendReport } = await startUnreportedUse();

    await sendReport('unconfirmed');

    expect(await getKeyState(key)).toBe('used');
  });

  it('is released when its command is lost', async () => {
    const { key, sendReport, declareCommandLost } = await startUnreportedUse();
    onTestFinished(() => sendReport('not_pulsed'));

    await declareCommandLost();

    expect(await getKeyState(key)).toBe('active');
  });

  it('counts after its release when a late report confirms a pulse', async () => {
    const { key, sendReport, declareCommandLost } = await startUnreportedUse();
    await declareCommandLost();

    await sendReport('pulsed');

    expect(await getKeyState(key)).toBe('used');
  });

  it('is not restored after a revocation', async () => {
    const { resident, key, sendReport } = await startUnreportedUse();
    await resident.post(`${key.path}/revoke`);

    await sendReport('not_pulsed');

    expect(await getKeyState(key)).toBe('revoked');
  });

  it('is not restored after the issuer’s move-out', async () => {
    const { resident, key, sendReport } = await startUnreportedUse();
    await moveOut(community, resident);

    await sendReport('not_pulsed');

    expect(await getKeyState(key)).toBe('revoked');
  });
});
