import { describe, expect, it } from 'vitest';
import { DoorsService } from '../../src/doors/doors.service';
import { createDoor, createResident, createTestCommunity, createUnit } from '../support/factories';
import { setUpTestApi } from '../support/set-up-test-api';
import {
  connectKiosk,
  createPairedKiosk,
  createUnpairedKiosk,
  placeCall,
} from '../support/test-kiosks';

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

  it('frees the door and keeps the record when a kiosk is retired', async () => {
    const { manager, kioskPath, listKiosks, listDoors } = await createKioskFixture();

    await manager.delete(kioskPath).expect(204);

    expect(await listDoors()).toMatchObject([{ kioskId: null }]);
    expect(await listKiosks()).toEqual([]);
    expect(await listKiosks('?scope=all')).toMatchObject([{ name: 'Front gate', isPaired: false }]);
  });

  it('retires the kiosk of a retired door', async () => {
    const { door, listKiosks } = await createKioskFixture();

    await api.database.runTransaction((transaction) =>
      api.app
        .get(DoorsService)
        .doorUpdated.runHandlers(transaction, { ...door, retiredAt: new Date() }),
    );

    expect(await listKiosks()).toEqual([]);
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

  it('disconnects an unpaired kiosk for good', async () => {
    const { manager, kiosk, kioskPath } = await createKioskFixture();
    const socket = await connectKiosk(kiosk);

    await manager.delete(`${kioskPath}/device`);

    await expect.poll(() => socket.connected).toBe(false);
    await expect(connectKiosk(kiosk)).rejects.toThrow('This kiosk is not paired');
  });
});

describe('presence', () => {
  it('is online only while the kiosk is connected', async () => {
    const { kiosk, listKiosks } = await createKioskFixture();
    const socket = await connectKiosk(kiosk);
    expect(await listKiosks()).toMatchObject([{ online: true }]);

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
  it('lists every unit, and only the names of residents who chose to be listed', async () => {
    const { community, kiosk } = await createKioskFixture();
    const unit = await createUnit(community, { label: '101' });
    await createUnit(community, { label: '99' });
    await createResident(community, { unit, displayName: 'Ben Okafor' });
    const ana = await createResident(community, { unit, displayName: 'Ana Silva' });
    await ana.patch(`${community.path}/membership`, { listedInDirectory: true });

    const response = await kiosk.get('/kiosk/directory');

    expect(response.body.units).toMatchObject([
      { label: '99', residentNames: [] },
      { label: '101', residentNames: ['Ana Silva'] },
    ]);
  });

  it('drops the name of a resident who moved out', async () => {
    const { community, manager, kiosk } = await createKioskFixture();
    const ana = await createResident(community);
    await ana.patch(`${community.path}/membership`, { listedInDirectory: true });

    await manager.delete(`${community.path}/memberships/${ana.membershipId}`);

    expect((await kiosk.get('/kiosk/directory')).body.units).toMatchObject([{ residentNames: [] }]);
  });
});
