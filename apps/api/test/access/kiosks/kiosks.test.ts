import { describe, expect, it } from 'vitest';
import {
  createDoor,
  createManager,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import { sendBeforeCommit } from '../../support/races';
import { moveOut } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import {
  connectKiosk,
  createPairedKiosk,
  createUnpairedKiosk,
  placeCall,
} from '../../support/test-kiosks';

const api = await setUpTestApi();

async function createKioskFixture() {
  const community = await createTestCommunity(api);
  const { manager, path } = community;
  const door = await createDoor(community);
  const kiosk = await createPairedKiosk(manager, door);
  return {
    community,
    manager,
    door,
    kiosk,
    kioskPath: `${path}/kiosks/${kiosk.id}`,
    listKiosks: async (query = '') => (await manager.get(`${path}/kiosks${query}`)).body.items,
    listDoors: async () => (await manager.get(`${path}/doors`)).body.items,
  };
}

describe('managing kiosks', () => {
  it('sets the door’s kioskId', async () => {
    const { kiosk, listDoors } = await createKioskFixture();

    expect(await listDoors()).toMatchObject([{ kioskId: kiosk.id }]);
  });

  it('refuses a second kiosk at a door', async () => {
    const { community, manager, door } = await createKioskFixture();

    const response = await manager.post(`${community.path}/kiosks`, {
      doorId: door.id,
      name: 'Side',
    });

    expect(response.body.fieldErrors).toEqual({ doorId: 'This door already has a kiosk' });
  });

  it('renames a kiosk', async () => {
    const { manager, kiosk, kioskPath } = await createKioskFixture();

    await manager.patch(kioskPath, { name: ' Lobby ' }).expect(200);

    expect((await kiosk.get('/kiosk/directory')).body.kioskName).toBe('Lobby');
  });

  it('hides a kiosk from another community’s manager', async () => {
    const { kiosk } = await createKioskFixture();
    const { manager, path } = await createTestCommunity(api);

    expect((await manager.post(`${path}/kiosks/${kiosk.id}/pairing-codes`)).status).toBe(404);
  });

  it('does not let another community’s manager retire a kiosk', async () => {
    const { kiosk } = await createKioskFixture();
    const { manager, path } = await createTestCommunity(api);

    expect((await manager.delete(`${path}/kiosks/${kiosk.id}`)).status).toBe(404);
  });
});

describe('a retired kiosk', () => {
  it('no longer belongs to its door', async () => {
    const { manager, kioskPath, listDoors } = await createKioskFixture();

    await manager.delete(kioskPath).expect(204);

    expect(await listDoors()).toMatchObject([{ kioskId: null }]);
  });

  it('is left out of the default list', async () => {
    const { manager, kioskPath, listKiosks } = await createKioskFixture();

    await manager.delete(kioskPath).expect(204);

    expect(await listKiosks()).toEqual([]);
  });

  it('is listed as unpaired with scope=all', async () => {
    const { manager, kioskPath, listKiosks } = await createKioskFixture();

    await manager.delete(kioskPath).expect(204);

    expect(await listKiosks('?scope=all')).toMatchObject([{ name: 'Front gate', isPaired: false }]);
  });
});

describe('pairing', () => {
  it('refuses the code of a retired kiosk', async () => {
    const community = await createTestCommunity(api);
    const { id, pairingCode } = await createUnpairedKiosk(
      community.manager,
      await createDoor(community),
    );
    await community.manager.delete(`${community.path}/kiosks/${id}`);

    const response = await api.anonymous.post('/kiosk-devices', { pairingCode });

    expect(response.body.code).toBe('invalid_pairing_code');
  });

  it('refuses the code of a kiosk whose retirement has not committed', async () => {
    const { manager, kioskPath } = await createKioskFixture();
    const { pairingCode } = (await manager.post(`${kioskPath}/pairing-codes`)).body;

    const [, response] = await sendBeforeCommit(
      api,
      () => manager.delete(kioskPath),
      () => api.anonymous.post('/kiosk-devices', { pairingCode }),
    );

    expect(response.body.code).toBe('invalid_pairing_code');
  });

  it('revokes the previous tablet', async () => {
    const { manager, kiosk, kioskPath } = await createKioskFixture();
    const { pairingCode } = (await manager.post(`${kioskPath}/pairing-codes`)).body;

    await api.anonymous.post('/kiosk-devices', { pairingCode }).expect(201);

    expect((await kiosk.get('/kiosk/directory')).status).toBe(401);
  });

  it('refuses a call from an unpaired kiosk', async () => {
    const { community, manager, kiosk, kioskPath } = await createKioskFixture();
    const unit = await createUnit(community);

    await manager.delete(`${kioskPath}/device`).expect(204);

    expect((await placeCall(kiosk, unit.id, null)).status).toBe(401);
  });

  it('disconnects an unpaired kiosk', async () => {
    const { manager, kiosk, kioskPath } = await createKioskFixture();
    const socket = await connectKiosk(kiosk);

    await manager.delete(`${kioskPath}/device`);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('refuses a connection from an unpaired kiosk', async () => {
    const { manager, kiosk, kioskPath } = await createKioskFixture();

    await manager.delete(`${kioskPath}/device`);

    await expect(connectKiosk(kiosk)).rejects.toThrow('This kiosk is not paired');
  });
});

describe('presence', () => {
  it('is online after a heartbeat', async () => {
    const { kiosk, listKiosks } = await createKioskFixture();

    await connectKiosk(kiosk);

    expect(await listKiosks()).toMatchObject([{ online: true }]);
  });

  it('is offline once the kiosk disconnects', async () => {
    const { kiosk, listKiosks } = await createKioskFixture();
    const socket = await connectKiosk(kiosk);

    socket.disconnect();

    await expect
      .poll(listKiosks)
      .toMatchObject([{ online: false, lastSeenAt: expect.any(String) }]);
  });

  it('is offline 25 seconds after the last heartbeat', async () => {
    const { kiosk, listKiosks } = await createKioskFixture();
    await connectKiosk(kiosk);

    api.clock.advanceBy({ seconds: 25 });

    expect(await listKiosks()).toMatchObject([{ online: false }]);
  });
});

describe('directory', () => {
  it('lists vacant units, in numeric order', async () => {
    const { community, kiosk } = await createKioskFixture();
    await createUnit(community, { label: '101' });
    await createUnit(community, { label: '99' });

    const response = await kiosk.get('/kiosk/directory');

    expect(response.body.units).toMatchObject([{ label: '99' }, { label: '101' }]);
  });

  async function createSouthKiosk(community) {
    await createUnit(community, { building: 'South' });
    return createPairedKiosk(community.manager, await createDoor(community, { building: 'South' }));
  }

  it('omits the units of a building that may not open the door', async () => {
    const community = await createTestCommunity(api);
    await createResident(community);

    const response = await (await createSouthKiosk(community)).get('/kiosk/directory');

    expect(response.body.units).toMatchObject([{ building: 'South' }]);
  });

  it('lists such a unit if one of its residents may open the door', async () => {
    const community = await createTestCommunity(api);
    await createManager(community, { unit: await createUnit(community) });

    const response = await (await createSouthKiosk(community)).get('/kiosk/directory');

    expect(response.body.units).toMatchObject([{ building: 'North' }, { building: 'South' }]);
  });

  it('refuses a call to a unit that it omits', async () => {
    const community = await createTestCommunity(api);
    const { unit } = await createResident(community);

    expect((await placeCall(await createSouthKiosk(community), unit.id, null)).status).toBe(404);
  });

  it('is empty at a keypad-only kiosk', async () => {
    const { community, manager, kiosk, kioskPath } = await createKioskFixture();
    await createUnit(community);

    await manager.patch(kioskPath, { isKeypadOnly: true }).expect(200);

    expect((await kiosk.get('/kiosk/directory')).body).toMatchObject({
      isKeypadOnly: true,
      units: [],
    });
  });

  it('names only the residents who chose to be listed', async () => {
    const { community, kiosk } = await createKioskFixture();
    const { unit } = await createResident(community, { displayName: 'Ben Okafor' });
    const ana = await createResident(community, { unit, displayName: 'Ana Silva' });
    await ana.patch(`${community.path}/membership`, { listedInDirectory: true });

    const response = await kiosk.get('/kiosk/directory');

    expect(response.body.units).toMatchObject([{ residentNames: ['Ana Silva'] }]);
  });

  it('drops the name of a resident who moved out', async () => {
    const { community, kiosk } = await createKioskFixture();
    const ana = await createResident(community);
    await ana.patch(`${community.path}/membership`, { listedInDirectory: true });

    await moveOut(community, ana);

    expect((await kiosk.get('/kiosk/directory')).body.units).toMatchObject([{ residentNames: [] }]);
  });
});
