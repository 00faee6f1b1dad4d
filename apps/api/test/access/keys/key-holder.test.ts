import { describe, expect, it } from 'vitest';
import { createDoor, createResident, createTestCommunity } from '../../support/factories';
import { createOnlineDoor } from '../../support/fake-door-controller';
import { issueKey, unlockWithKey } from '../../support/key-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const community = await createTestCommunity(api);

async function createKeyWithDoor() {
  const resident = await createResident(community);
  const { door, controller } = await createOnlineDoor(community);
  return { resident, door, controller, key: await issueKey(resident, [door]) };
}

async function listEvents(door) {
  const response = await community.manager.get(`${community.path}/access-events?doorId=${door.id}`);
  return response.body.items;
}

function restrictToManagers(door) {
  return community.manager.patch(`${community.path}/doors/${door.id}`, { audience: 'managers' });
}

describe('reading a key', () => {
  it('lists only the key’s doors, without their access policy', async () => {
    const { key, door } = await createKeyWithDoor();
    await createDoor(community, { name: 'Garage' });

    const response = await key.holder.get('/key');

    expect(response.body.doors).toEqual([
      { id: door.id, name: 'Main entrance', hasKiosk: false, closedReason: null },
    ]);
  });

  it('omits a door that the issuer may no longer open', async () => {
    const { key, door } = await createKeyWithDoor();
    await restrictToManagers(door);

    expect((await key.holder.get('/key')).body.doors).toEqual([]);
  });

  it('omits a retired door', async () => {
    const { key, door } = await createKeyWithDoor();
    await api.runQuery('update doors set retired_at = now() where id = $1', [door.id]);

    expect((await key.holder.get('/key')).body.doors).toEqual([]);
  });

  it('withholds the unit until the key is active', async () => {
    const { key } = await createKeyWithDoor();
    api.clock.setTime(Date.parse(key.startsAt) - 1);

    const response = await key.holder.get('/key');

    expect(response.body).toMatchObject({ state: 'scheduled', directions: null });
  });

  it('reveals only the state of an expired key', async () => {
    const { key } = await createKeyWithDoor();
    api.clock.setTime(key.endsAt);

    expect((await key.holder.get('/key')).body).toEqual({ state: 'expired' });
  });
});

describe('opening with a key', () => {
  it('records the key and no user', async () => {
    const { key, door } = await createKeyWithDoor();

    const response = await unlockWithKey(key, door).expect(200);

    expect(response.body).toMatchObject({ method: 'key', keyId: key.id, userId: null });
  });

  it.each([
    ['startsAt', -1, { result: 'denied', reason: 'scheduled' }],
    ['startsAt', 0, { result: 'granted', relayStatus: 'pulsed' }],
    ['endsAt', -1, { result: 'granted', relayStatus: 'pulsed' }],
    ['endsAt', 0, { result: 'denied', reason: 'expired' }],
  ])('at %s with an offset of %i ms records %j', async (edge, offsetMs, expectedEvent) => {
    const { key, door, controller } = await createKeyWithDoor();
    api.clock.setTime(Date.parse(key[edge]) + offsetMs);
    await controller.sendHeartbeat();

    await unlockWithKey(key, door);

    expect(await listEvents(door)).toMatchObject([expectedEvent]);
  });

  it('works repeatedly', async () => {
    const { key, door } = await createKeyWithDoor();
    await unlockWithKey(key, door).expect(200);

    expect((await unlockWithKey(key, door)).status).toBe(200);
  });

  it('denies a door outside the key', async () => {
    const { key } = await createKeyWithDoor();
    const garage = await createOnlineDoor(community, { name: 'Garage' });

    await unlockWithKey(key, garage.door).expect(403);

    expect(await listEvents(garage.door)).toMatchObject([{ reason: 'door_not_allowed' }]);
    expect(garage.controller.commands).toEqual([]);
  });

  it('denies a door that the issuer may no longer open', async () => {
    const { key, door } = await createKeyWithDoor();
    await restrictToManagers(door);

    expect((await unlockWithKey(key, door)).body.code).toBe('door_not_allowed');
  });

  it('does not find another community’s door', async () => {
    const { key } = await createKeyWithDoor();
    const otherDoor = await createDoor(await createTestCommunity(api));

    expect((await unlockWithKey(key, otherDoor)).status).toBe(404);
  });

  it('lists the attempts for the issuer, newest first', async () => {
    const { resident, key, door } = await createKeyWithDoor();
    await unlockWithKey(key, door);
    api.clock.setTime(key.endsAt);
    await unlockWithKey(key, door);

    const response = await resident.get(`${key.path}/openings`);

    expect(response.body.items).toMatchObject([
      { doorName: 'Main entrance', result: 'denied', reason: 'expired' },
      { doorName: 'Main entrance', result: 'granted', relayStatus: 'pulsed' },
    ]);
  });

  it('writes the token to no log line', async () => {
    const { resident, key, door } = await createKeyWithDoor();

    await unlockWithKey(key, door);
    await resident.post(`${key.path}/revoke`);
    await unlockWithKey(key, door);

    expect(api.logLines.join()).toContain('/key/doors/');
    expect(api.logLines.join()).not.toContain(key.holder.token);
  });
});

describe('an unrevoked key whose issuer’s membership has ended', () => {
  async function createFormerMemberKey() {
    const { resident, key, door } = await createKeyWithDoor();
    await api.runQuery('update memberships set ended_at = now() where id = $1', [
      resident.membershipId,
    ]);
    return { key, door };
  }

  it('opens no door', async () => {
    const { key, door } = await createFormerMemberKey();

    expect((await unlockWithKey(key, door)).body.code).toBe('revoked');
  });

  it('shows its holder only its state', async () => {
    const { key } = await createFormerMemberKey();

    expect((await key.holder.get('/key')).body).toEqual({ state: 'revoked' });
  });
});

describe('15 attempts with a revoked key', () => {
  async function sendDeniedAttempts() {
    const { resident, key, door } = await createKeyWithDoor();
    await resident.post(`${key.path}/revoke`);
    const responses = await Promise.all(Array.from({ length: 15 }, () => unlockWithKey(key, door)));
    return { door, responses };
  }

  it('are all refused as revoked', async () => {
    const { responses } = await sendDeniedAttempts();

    expect(new Set(responses.map(({ body }) => body.code))).toEqual(new Set(['revoked']));
  });

  it('write 10 access events', async () => {
    const { door } = await sendDeniedAttempts();

    expect(await listEvents(door)).toHaveLength(10);
  });
});
