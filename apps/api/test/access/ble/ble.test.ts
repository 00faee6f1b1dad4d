import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createDoor, createResident, createTestCommunity } from '../../support/factories';
import { sendBeforeCommit } from '../../support/races';
import { setUpTestApi } from '../../support/set-up-test-api';
import { waitForEvent } from '../../support/test-sockets';
import {
  ACCESS_LOSSES,
  createBleFixture,
  getConfiguration,
  isRevoked,
  issueClaims,
  PHONE_PUBLIC_KEY,
  requestCredentials,
  signOut,
  transferResident,
  updateDoor,
} from './ble-fixture';

const api = await setUpTestApi();

function retireDoor({ manager, community, door }) {
  return manager.delete(`${community.path}/doors/${door.id}`).expect(204);
}

describe('issuing', () => {
  it('binds a credential to the door, membership, session and key for 24 hours', async () => {
    api.clock.setTime('2027-03-01T12:00:00Z');
    const fixture = await createBleFixture(api);

    expect(await issueClaims(fixture)).toMatchObject({
      doorId: fixture.door.id,
      membershipId: fixture.resident.membershipId,
      sessionId: fixture.resident.sessionId,
      phonePublicKey: PHONE_PUBLIC_KEY,
      expiresAtMs: Date.parse('2027-03-02T12:00:00Z'),
    });
  });

  it('leaves out the doors that the member may not open', async () => {
    const { community, resident, door } = await createBleFixture(api);
    await createDoor(community, { audience: 'managers' });

    const response = await requestCredentials(resident, community);

    expect(response.body.items).toMatchObject([{ doorId: door.id }]);
  });

  it('returns no credential in a community without doors', async () => {
    const community = await createTestCommunity(api);

    expect((await requestCredentials(community.manager, community)).body.items).toEqual([]);
  });

  it('refuses a public key of the wrong length', async () => {
    const { community, resident } = await createBleFixture(api);

    const response = await requestCredentials(resident, community, 'AAAA');

    expect(response.body.fieldErrors).toEqual({
      publicKey: 'Send a 32-byte Ed25519 public key in base64',
    });
  });

  it.each([...ACCESS_LOSSES, ['the door’s retirement', retireDoor]])(
    'signs nothing during %s',
    async (_name, applyChange) => {
      const fixture = await createBleFixture(api);

      const [, response] = await sendBeforeCommit(
        api,
        () => applyChange(fixture),
        () => requestCredentials(fixture.resident, fixture.community),
      );

      expect(response.body.items).toEqual([]);
    },
  );
});

describe('revocation', () => {
  it.each(ACCESS_LOSSES)('reaches a connected controller after %s', async (_name, applyChange) => {
    const fixture = await createBleFixture(api);
    const { grantId, serialNumber } = await issueClaims(fixture);
    const changeMessage = waitForEvent(fixture.controller.socket, 'ble:changed');

    await applyChange(fixture);

    await changeMessage;
    // A controller of version 0.2.0 compares only these two claims.
    expect(await isRevoked(fixture, { grantId, serialNumber })).toBe(true);
  });

  it('is stored for a retired door', async () => {
    const fixture = await createBleFixture(api);
    const { grantId } = await issueClaims(fixture);

    await retireDoor(fixture);

    expect(
      await api.runQuery('select grant_id from ble_revocations where door_id = $1', [
        fixture.door.id,
      ]),
    ).toEqual([{ grant_id: grantId }]);
  });

  it('covers every refresh of a session', async () => {
    const fixture = await createBleFixture(api);
    const refreshes = await Promise.all([1, 2, 3].map(() => issueClaims(fixture)));

    await updateDoor(fixture, { audience: 'managers' });

    for (const claims of refreshes) expect(await isRevoked(fixture, claims)).toBe(true);
  });

  it('excludes the member’s other device', async () => {
    const fixture = await createBleFixture(api);
    const claims = await issueClaims({ ...fixture, resident: fixture.otherDevice });

    await signOut(fixture);

    expect(await isRevoked(fixture, claims)).toBe(false);
  });

  it('excludes a credential issued after access was restored', async () => {
    const fixture = await createBleFixture(api);
    const oldClaims = await issueClaims(fixture);
    await updateDoor(fixture, { audience: 'managers' });
    await updateDoor(fixture, { audience: 'all_residents' });

    const newClaims = await issueClaims(fixture);

    expect(await isRevoked(fixture, oldClaims)).toBe(true);
    expect(await isRevoked(fixture, newClaims)).toBe(false);
  });

  it('excludes a first credential issued after a transfer away and back', async () => {
    const fixture = await createBleFixture(api);
    await transferResident(fixture, 'South');
    await transferResident(fixture, 'North');

    expect(await isRevoked(fixture, await issueClaims(fixture))).toBe(false);
  });

  it('leaves the configuration unchanged after a door is renamed', async () => {
    const fixture = await createBleFixture(api);
    await issueClaims(fixture);
    const { digest } = await getConfiguration(fixture.controller);

    await updateDoor(fixture, { name: 'Lobby' });

    expect(await getConfiguration(fixture.controller, digest)).toBeNull();
  });

  it('is dropped once its credentials have expired', async () => {
    const fixture = await createBleFixture(api);
    await issueClaims(fixture);
    await signOut(fixture);

    api.clock.advanceBy({ hours: 24 });

    expect((await getConfiguration(fixture.controller)).revocations).toEqual([]);
  });
});

describe('a lockdown at a controller of version 0.2.0', () => {
  function setMode({ manager, community, door }, mode) {
    return manager.put(`${community.path}/doors/${door.id}/mode`, { mode }).expect(200);
  }

  async function createLockedFixture() {
    const fixture = await createBleFixture(api);
    await fixture.controller.reportStatus({ version: undefined });
    await setMode(fixture, 'locked_down');
    return fixture;
  }

  it.each([
    ['resident', true],
    ['manager', false],
  ])('revokes the credential of a %s: %s', async (holder, expectedIsRevoked) => {
    const fixture = await createLockedFixture();

    const claims = await issueClaims({ ...fixture, resident: fixture[holder] });

    expect(await isRevoked(fixture, claims)).toBe(expectedIsRevoked);
  });

  it('revokes nothing once it has ended', async () => {
    const fixture = await createLockedFixture();
    const claims = await issueClaims(fixture);

    await setMode(fixture, 'normal');

    expect(await isRevoked(fixture, claims)).toBe(false);
  });
});

describe('a reported attempt', () => {
  function reportAttempt({ controller, door, resident }, overrides = {}) {
    return controller.socket.emitWithAck('ble:attempt', {
      eventId: randomUUID(),
      doorId: door.id,
      membershipId: resident.membershipId,
      denialCode: null,
      relayStatus: 'pulsed',
      at: '2024-05-01T08:30:00.000Z',
      ...overrides,
    });
  }

  async function listEvents({ manager, community }) {
    return (await manager.get(`${community.path}/access-events`)).body.items;
  }

  it('becomes one event with its own time, however often it is sent', async () => {
    const fixture = await createBleFixture(api);
    const eventId = randomUUID();

    await Promise.all([reportAttempt(fixture, { eventId }), reportAttempt(fixture, { eventId })]);

    expect(await listEvents(fixture)).toMatchObject([
      { method: 'ble', result: 'granted', userName: 'Ana Silva', at: '2024-05-01T08:30:00.000Z' },
    ]);
  });

  it('is logged as denied with its reason', async () => {
    const fixture = await createBleFixture(api);

    await reportAttempt(fixture, { denialCode: 'revoked', relayStatus: 'not_pulsed' });

    expect(await listEvents(fixture)).toMatchObject([{ result: 'denied', reason: 'revoked' }]);
  });

  it('is refused for a door that is not the controller’s', async () => {
    const fixture = await createBleFixture(api);
    const otherDoor = await createDoor(fixture.community);

    const acknowledgement = await reportAttempt(fixture, { doorId: otherDoor.id });

    expect(acknowledgement.error.code).toBe('wrong_door');
    expect(await listEvents(fixture)).toEqual([]);
  });

  it('names no member of another community', async () => {
    const fixture = await createBleFixture(api);
    const { membershipId } = await createResident(await createTestCommunity(api));

    await reportAttempt(fixture, { membershipId });

    expect(await listEvents(fixture)).toMatchObject([{ userId: null, unitLabel: null }]);
  });
});
