import { describe, expect, it } from 'vitest';
import { createResident, createTestCommunity } from '../../support/factories';
import { createOnlineDoor, createPairingCode, tapDoor } from '../../support/fake-door-controller';
import { issueKey, unlockWithKey } from '../../support/key-factories';
import { sendBeforeCommit } from '../../support/races';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createPairedKiosk } from '../../support/test-kiosks';
import { waitForEvent } from '../../support/test-sockets';

const api = await setUpTestApi();

async function createFixture() {
  const community = await createTestCommunity(api);
  return { community, manager: community.manager, ...(await createOnlineDoor(community)) };
}

function retireDoor({ manager, path }, door) {
  return manager.delete(`${path}/doors/${door.id}`);
}

function listControllerRows(door) {
  return api.runQuery('select from door_controllers where door_id = $1', [door.id]);
}

function pairController(pairingCode) {
  return api.anonymous.post('/door-controllers', { pairingCode });
}

describe('retiring a door', () => {
  it('removes it from the list', async () => {
    const { community, manager, door } = await createFixture();

    await retireDoor(community, door).expect(204);

    expect((await manager.get(`${community.path}/doors`)).body.items).toEqual([]);
  });

  it('keeps its access events', async () => {
    const { community, manager, door } = await createFixture();
    await tapDoor(manager, door);

    await retireDoor(community, door).expect(204);

    const { body } = await manager.get(`${community.path}/access-events`);
    expect(body.items).toMatchObject([{ doorId: door.id, result: 'granted' }]);
  });

  it('disconnects its controller', async () => {
    const { community, door, controller } = await createFixture();
    const disconnection = waitForEvent(controller.socket, 'disconnect');

    await retireDoor(community, door).expect(204);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('unpairs its controller', async () => {
    const { community, door } = await createFixture();

    await retireDoor(community, door).expect(204);

    expect(await listControllerRows(door)).toEqual([]);
  });

  it('invalidates its pairing code', async () => {
    const { community, door } = await createFixture();
    const pairingCode = await createPairingCode(community, door);

    await retireDoor(community, door).expect(204);

    expect((await pairController(pairingCode)).body.code).toBe('invalid_pairing_code');
  });

  it('retires its kiosk', async () => {
    const { community, manager, door } = await createFixture();
    await createPairedKiosk(manager, door);

    await retireDoor(community, door).expect(204);

    expect((await manager.get(`${community.path}/kiosks`)).body.items).toEqual([]);
  });

  it('refuses a key that was already shared', async () => {
    const { community, door } = await createFixture();
    const key = await issueKey(await createResident(community), [door]);

    await retireDoor(community, door).expect(204);

    expect((await unlockWithKey(key, door)).status).toBe(404);
  });

  it('succeeds for only one of two concurrent requests', async () => {
    const { community, door } = await createFixture();

    const responses = await Promise.all([retireDoor(community, door), retireDoor(community, door)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 404]);
  });

  it('does not find another community’s door', async () => {
    const { door } = await createFixture();

    const response = await retireDoor(await createTestCommunity(api), door);

    expect(response.status).toBe(404);
  });
});

describe('a retirement that has not committed', () => {
  it('refuses a new kiosk', async () => {
    const { community, manager, door } = await createFixture();

    const [, response] = await sendBeforeCommit(
      api,
      () => retireDoor(community, door),
      () => manager.post(`${community.path}/kiosks`, { doorId: door.id, name: 'Front gate' }),
    );

    expect(response.status).toBe(404);
  });

  it('refuses a pairing', async () => {
    const { community, door } = await createFixture();
    const pairingCode = await createPairingCode(community, door);

    const [, response] = await sendBeforeCommit(
      api,
      () => retireDoor(community, door),
      () => pairController(pairingCode),
    );

    expect(response.body.code).toBe('invalid_pairing_code');
  });

  it('invalidates a pairing code that is created meanwhile', async () => {
    const { community, door } = await createFixture();

    const [, pairingCode] = await sendBeforeCommit(
      api,
      () => retireDoor(community, door),
      () => createPairingCode(community, door),
    );

    expect((await pairController(pairingCode)).body.code).toBe('invalid_pairing_code');
  });

  it('hides an entrance that is set meanwhile', async () => {
    const { community, manager, door } = await createFixture();

    await sendBeforeCommit(
      api,
      () => retireDoor(community, door),
      () => manager.put(`${community.path}/doors/${door.id}/entrance`, { lat: 37.8, lng: -122.2 }),
    );

    expect((await manager.get(`${community.path}/map`)).body.entrances).toEqual([]);
  });
});

describe('a retirement that waits for another transaction', () => {
  it('retires the kiosk that it adds', async () => {
    const { community, manager, door } = await createFixture();

    await sendBeforeCommit(
      api,
      () => manager.post(`${community.path}/kiosks`, { doorId: door.id, name: 'Front gate' }),
      () => retireDoor(community, door),
    );

    expect((await manager.get(`${community.path}/kiosks`)).body.items).toEqual([]);
  });

  it('unpairs the controller that it pairs', async () => {
    const { community, door } = await createFixture();
    const pairingCode = await createPairingCode(community, door);

    await sendBeforeCommit(
      api,
      () => pairController(pairingCode),
      () => retireDoor(community, door),
    );

    expect(await listControllerRows(door)).toEqual([]);
  });
});
