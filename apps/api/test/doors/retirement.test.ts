import { describe, expect, it } from 'vitest';
import { createResident, createTestCommunity } from '../support/factories';
import { createOnlineDoor, createPairingCode, tapDoor } from '../support/fake-door-controller';
import { issueKey, unlockWithKey } from '../support/key-factories';
import { setUpTestApi } from '../support/set-up-test-api';
import { createPairedKiosk } from '../support/test-kiosks';
import { waitForEvent } from '../support/test-sockets';

const api = await setUpTestApi();

async function createFixture() {
  const community = await createTestCommunity(api);
  return { community, manager: community.manager, ...(await createOnlineDoor(community)) };
}

function retireDoor({ manager, path }, door) {
  return manager.delete(`${path}/doors/${door.id}`);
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

  it('unpairs and disconnects its controller', async () => {
    const { community, door, controller } = await createFixture();
    const disconnection = waitForEvent(controller.socket, 'disconnect');

    await retireDoor(community, door).expect(204);

    expect(await disconnection).toBe('io server disconnect');
    expect(
      await api.runQuery('select from door_controllers where door_id = $1', [door.id]),
    ).toEqual([]);
  });

  it('invalidates its pairing code', async () => {
    const { community, door } = await createFixture();
    const pairingCode = await createPairingCode(community, door);

    await retireDoor(community, door).expect(204);

    const response = await api.anonymous.post('/door-controllers', { pairingCode });
    expect(response.body.code).toBe('invalid_pairing_code');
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
