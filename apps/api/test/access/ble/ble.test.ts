import { randomBytes, randomUUID } from 'node:crypto';
import { isCredentialRevoked, verifyCredential } from '@foyer/ble-protocol/credential';
import { describe, expect, it } from 'vitest';
import { createAccessGroup } from '../../support/access-group-factories';
import { createBackup } from '../../support/backups';
import {
  createDoor,
  createResident,
  createTestCommunity,
  createUnit,
  createUser,
} from '../../support/factories';
import { createOnlineDoor } from '../../support/fake-door-controller';
import { sendBeforeCommit } from '../../support/races';
import { getFutureInstant, moveOut, updateMember } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { waitForEvent } from '../../support/test-sockets';

const api = await setUpTestApi();
const phonePublicKey = randomBytes(32);

function requestCredentials(member, community, publicKey = phonePublicKey.toString('base64')) {
  return member.post(`${community.path}/ble-credentials`, { publicKey });
}

async function getConfiguration(controller, digest = null) {
  return (await controller.socket.emitWithAck('ble:sync', { digest })).data.configuration;
}

async function createFixture() {
  const community = await createTestCommunity(api);
  const resident = await createResident(community);
  await createUnit(community, { building: 'South' });
  const { door, controller } = await createOnlineDoor(community, { building: 'North' });
  const otherDevice = await createUser(api, resident);
  return { community, manager: community.manager, resident, otherDevice, door, controller };
}

async function issueClaims({ resident, community, controller }) {
  const [{ credential }] = (await requestCredentials(resident, community).expect(200)).body.items;
  const { issuerPublicKey } = await getConfiguration(controller);
  return verifyCredential(
    Buffer.from(credential, 'base64'),
    Buffer.from(issuerPublicKey, 'base64'),
  );
}

async function isRevoked({ controller }, claims) {
  return isCredentialRevoked(claims, (await getConfiguration(controller)).revocations);
}

function signOut({ resident }) {
  return resident.delete('/auth/sessions/current').expect(204);
}

function retireDoor({ manager, community, door }) {
  return manager.delete(`${community.path}/doors/${door.id}`).expect(204);
}

function updateDoor({ manager, community, door }, changes) {
  return manager.patch(`${community.path}/doors/${door.id}`, changes).expect(200);
}

async function transferResident({ manager, community, resident }, building) {
  const { id: unitId } = await createUnit(community, { building });
  const path = `${community.path}/memberships/${resident.membershipId}`;
  await manager.patch(path, { unitId }).expect(204);
}

const ACCESS_LOSSES = [
  ['a sign-out', signOut],
  [
    'a session’s revocation from another device',
    ({ resident, otherDevice }) => otherDevice.delete(`/auth/sessions/${resident.sessionId}`),
  ],
  ['a move-out', ({ community, resident }) => moveOut(community, resident)],
  [
    'a change of the unit’s building',
    ({ manager, community, resident }) =>
      manager.patch(`${community.path}/units/${resident.unit.id}`, { building: 'South' }),
  ],
  ['a change to a narrower audience', (fixture) => updateDoor(fixture, { audience: 'managers' })],
];

describe('issuing', () => {
  it('binds a credential to the door, membership, session and key for 24 hours', async () => {
    api.clock.setTime('2027-03-01T12:00:00Z');
    const fixture = await createFixture();

    expect(await issueClaims(fixture)).toMatchObject({
      doorId: fixture.door.id,
      membershipId: fixture.resident.membershipId,
      sessionId: fixture.resident.sessionId,
      phonePublicKey,
      expiresAtMs: Date.parse('2027-03-02T12:00:00Z'),
    });
  });

  it('leaves out the doors that the member may not open', async () => {
    const { community, resident, door } = await createFixture();
    await createDoor(community, { audience: 'managers' });

    const response = await requestCredentials(resident, community);

    expect(response.body.items).toMatchObject([{ doorId: door.id }]);
  });

  it('returns no credential in a community without doors', async () => {
    const community = await createTestCommunity(api);

    expect((await requestCredentials(community.manager, community)).body.items).toEqual([]);
  });

  it('refuses a public key of the wrong length', async () => {
    const { community, resident } = await createFixture();

    const response = await requestCredentials(resident, community, 'AAAA');

    expect(response.body.fieldErrors).toEqual({
      publicKey: 'Send a 32-byte Ed25519 public key in base64',
    });
  });

  it.each([...ACCESS_LOSSES, ['the door’s retirement', retireDoor]])(
    'signs nothing during %s',
    async (_name, applyChange) => {
      const fixture = await createFixture();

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
    const fixture = await createFixture();
    const { grantId, serialNumber } = await issueClaims(fixture);
    const changeMessage = waitForEvent(fixture.controller.socket, 'ble:changed');

    await applyChange(fixture);

    await changeMessage;
    // A controller of version 0.2.0 compares only these two claims.
    expect(await isRevoked(fixture, { grantId, serialNumber })).toBe(true);
  });

  it('is stored for a retired door', async () => {
    const fixture = await createFixture();
    const { grantId } = await issueClaims(fixture);

    await retireDoor(fixture);

    expect(
      await api.runQuery('select grant_id from ble_revocations where door_id = $1', [
        fixture.door.id,
      ]),
    ).toEqual([{ grant_id: grantId }]);
  });

  it('covers every refresh of a session', async () => {
    const fixture = await createFixture();
    const refreshes = await Promise.all([1, 2, 3].map(() => issueClaims(fixture)));

    await updateDoor(fixture, { audience: 'managers' });

    for (const claims of refreshes) expect(await isRevoked(fixture, claims)).toBe(true);
  });

  it('excludes the member’s other device', async () => {
    const fixture = await createFixture();
    const claims = await issueClaims({ ...fixture, resident: fixture.otherDevice });

    await signOut(fixture);

    expect(await isRevoked(fixture, claims)).toBe(false);
  });

  it('excludes a credential issued after access was restored', async () => {
    const fixture = await createFixture();
    const oldClaims = await issueClaims(fixture);
    await updateDoor(fixture, { audience: 'managers' });
    await updateDoor(fixture, { audience: 'all_residents' });

    const newClaims = await issueClaims(fixture);

    expect(await isRevoked(fixture, oldClaims)).toBe(true);
    expect(await isRevoked(fixture, newClaims)).toBe(false);
  });

  it('excludes a first credential issued after a transfer away and back', async () => {
    const fixture = await createFixture();
    await transferResident(fixture, 'South');
    await transferResident(fixture, 'North');

    expect(await isRevoked(fixture, await issueClaims(fixture))).toBe(false);
  });

  it('leaves the configuration unchanged after a door is renamed', async () => {
    const fixture = await createFixture();
    await issueClaims(fixture);
    const { digest } = await getConfiguration(fixture.controller);

    await updateDoor(fixture, { name: 'Lobby' });

    expect(await getConfiguration(fixture.controller, digest)).toBeNull();
  });

  it('is dropped once its credentials have expired', async () => {
    const fixture = await createFixture();
    await issueClaims(fixture);
    await signOut(fixture);

    api.clock.advanceBy({ hours: 24 });

    expect((await getConfiguration(fixture.controller)).revocations).toEqual([]);
  });
});

describe('after a restore from a backup', () => {
  function scheduleMoveOut({ community, resident }) {
    return updateMember(community, resident, { endsAt: getFutureInstant(api, 60) }).expect(204);
  }

  async function issueUnrecordedClaims(fixture) {
    const claims = await issueClaims(fixture);
    await api.runQuery('delete from ble_grants where id = $1', [claims.grantId]);
    return claims;
  }

  it.each([
    ...ACCESS_LOSSES,
    ['a transfer', (fixture) => transferResident(fixture, 'South')],
    ['a move-out that is scheduled within a day', scheduleMoveOut],
  ])('%s revokes a grant that the backup lacks', async (_name, applyChange) => {
    const fixture = await createFixture();
    const claims = await issueUnrecordedClaims(fixture);

    await applyChange(fixture);

    expect(await isRevoked(fixture, claims)).toBe(true);
  });

  it('a removal from a group revokes a grant that the backup lacks', async () => {
    const fixture = await createFixture();
    const { community, manager, door, resident } = fixture;
    const group = await createAccessGroup(community, [door], [resident]);
    await updateDoor(fixture, { audience: 'managers' });
    const claims = await issueUnrecordedClaims(fixture);

    await manager.delete(`${group.path}/members/${resident.membershipId}`).expect(204);

    expect(await isRevoked(fixture, claims)).toBe(true);
  });

  it.each(ACCESS_LOSSES)(
    '%s still binds a member whom the backup lacks',
    async (_name, applyChange) => {
      const fixture = await createFixture();
      const backup = await createBackup(api);
      fixture.resident = await createResident(fixture.community);
      fixture.otherDevice = await createUser(api, fixture.resident);
      const claims = await issueClaims(fixture);
      await applyChange(fixture);

      await backup.restoreAndRecover();

      expect(await isRevoked(fixture, claims)).toBe(true);
    },
  );

  it('a revocation covers the refreshes that the backup lacks', async () => {
    const fixture = await createFixture();
    const backup = await issueClaims(fixture);
    api.clock.advanceBy({ hours: 30 });
    const claims = await issueClaims(fixture);
    await api.runQuery('update ble_grants set serial_number = $2, expires_at = $3 where id = $1', [
      backup.grantId,
      backup.serialNumber,
      new Date(backup.expiresAtMs),
    ]);

    await updateDoor(fixture, { audience: 'managers' });

    expect(await isRevoked(fixture, claims)).toBe(true);
  });
});

describe('a lockdown at a controller of version 0.2.0', () => {
  function setMode({ manager, community, door }, mode) {
    return manager.put(`${community.path}/doors/${door.id}/mode`, { mode }).expect(200);
  }

  async function createLockedFixture() {
    const fixture = await createFixture();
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
    const fixture = await createFixture();
    const eventId = randomUUID();

    await Promise.all([reportAttempt(fixture, { eventId }), reportAttempt(fixture, { eventId })]);

    expect(await listEvents(fixture)).toMatchObject([
      { method: 'ble', result: 'granted', userName: 'Ana Silva', at: '2024-05-01T08:30:00.000Z' },
    ]);
  });

  it('is logged as denied with its reason', async () => {
    const fixture = await createFixture();

    await reportAttempt(fixture, { denialCode: 'revoked', relayStatus: 'not_pulsed' });

    expect(await listEvents(fixture)).toMatchObject([{ result: 'denied', reason: 'revoked' }]);
  });

  it('is refused for a door that is not the controller’s', async () => {
    const fixture = await createFixture();
    const otherDoor = await createDoor(fixture.community);

    const acknowledgement = await reportAttempt(fixture, { doorId: otherDoor.id });

    expect(acknowledgement.error.code).toBe('wrong_door');
    expect(await listEvents(fixture)).toEqual([]);
  });

  it('names no member of another community', async () => {
    const fixture = await createFixture();
    const { membershipId } = await createResident(await createTestCommunity(api));

    await reportAttempt(fixture, { membershipId });

    expect(await listEvents(fixture)).toMatchObject([{ userId: null, unitLabel: null }]);
  });
});
