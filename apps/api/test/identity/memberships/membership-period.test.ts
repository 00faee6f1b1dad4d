import { randomBytes } from 'node:crypto';
import { decodeBase64 } from '@foyer/ble-protocol/bytes';
import { verifyCredential } from '@foyer/ble-protocol/credential';
import { describe, expect, it } from 'vitest';
import { MovesService } from '#identity/memberships/moves.service';
import {
  createDoor,
  createManager,
  createResident,
  createTestCommunity,
  createUnit,
  createUser,
} from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { issueKey, unlockWithKey } from '../../support/key-factories';
import { adjustPoints } from '../../support/perks-factories';
import {
  addResident,
  emailResident,
  getFutureInstant,
  joinWithCode,
  listNotifications,
  updateMember,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createPairedKiosk, enterPin, placeCall } from '../../support/test-kiosks';
import { createTicket } from '../../support/ticket-factories';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager, path } = community;

async function requestCredentials(member) {
  const publicKey = randomBytes(32).toString('base64');
  return (await member.post(`${path}/ble-credentials`, { publicKey }).expect(200)).body.items;
}

async function getBleConfiguration(controller) {
  return (await controller.socket.emitWithAck('ble:sync', { digest: null })).data.configuration;
}

/** The claims of a new credential for `door`, as its controller reads them. */
async function requestClaims(member, { door, controller }) {
  const { credential } = (await requestCredentials(member)).find(
    ({ doorId }) => doorId === door.id,
  );
  const { issuerPublicKey } = await getBleConfiguration(controller);
  return verifyCredential(decodeBase64(credential), decodeBase64(issuerPublicKey));
}

async function isRevoked(claims, { controller }) {
  const { revocations } = await getBleConfiguration(controller);
  return revocations.some(
    ({ grantId, serialNumber }) =>
      grantId === claims.grantId && serialNumber >= claims.serialNumber,
  );
}

async function createKiosk() {
  return createPairedKiosk(manager, await createDoor(community));
}

async function listDirectoryNames(unit) {
  const { body } = await (await createKiosk()).get('/kiosk/directory').expect(200);
  return body.units.find(({ id }) => id === unit.id).residentNames;
}

async function listCalledMembers(unit) {
  const { body } = await placeCall(await createKiosk(), unit.id, null).expect(201);
  return api.runQuery('select membership_id from visit_recipients where visit_id = $1', [
    body.visitId,
  ]);
}

describe('a future resident', () => {
  async function createFutureResident() {
    const unit = await createUnit(community);
    const startsAt = getFutureInstant(api, 30);
    const invite = await manager.post(`${path}/invites`, {
      role: 'resident',
      unitId: unit.id,
      startsAt,
    });
    const user = await createUser(api, { displayName: 'Noor Haddad' });
    await user.post('/memberships', { inviteCode: invite.body.inviteCode }).expect(201);
    return Object.assign(user, { unit, startsAt });
  }

  it('takes the move-in from their listing', async () => {
    const startsAt = getFutureInstant(api, 30);
    const hannah = await addResident(community, await createUnit(community), { startsAt });

    const response = await joinWithCode(api, await emailResident(community, hannah));

    expect(response.body.startsAt).toBe(startsAt);
  });

  it('is denied until the last millisecond before the move-in', async () => {
    const noor = await createFutureResident();
    api.clock.setTime(Date.parse(noor.startsAt) - 1);
    const { door } = await createOnlineDoor(community);

    expect((await tapDoor(noor, door)).body.code).toBe('not_moved_in');
  });

  it('opens a door at the instant of the move-in', async () => {
    const noor = await createFutureResident();
    api.clock.setTime(noor.startsAt);
    const { door } = await createOnlineDoor(community);

    expect((await tapDoor(noor, door)).status).toBe(200);
  });

  it('gets no Bluetooth credential', async () => {
    await createDoor(community);

    expect(await requestCredentials(await createFutureResident())).toEqual([]);
  });

  it('is not rung', async () => {
    expect(await listCalledMembers((await createFutureResident()).unit)).toEqual([]);
  });

  it('is not in the directory', async () => {
    const noor = await createFutureResident();
    await noor.patch(`${path}/membership`, { listedInDirectory: true }).expect(200);

    expect(await listDirectoryNames(noor.unit)).toEqual([]);
  });

  it.each(['household', 'directions', 'keys'])('cannot read %s', async (resourceName) => {
    const noor = await createFutureResident();

    expect((await noor.get(`${path}/${resourceName}`)).body.code).toBe('not_moved_in');
  });

  it('does not receive the outgoing household’s directions with their unit', async () => {
    const noor = await createFutureResident();
    const ana = await createResident(community, { unit: noor.unit });
    await ana.patch(`${path}/directions`, { directionsText: 'Call Ana' }).expect(200);

    expect((await noor.get('/memberships')).body.items[0].unit.directionsText).toBe('');
  });

  it('is hidden from the outgoing household', async () => {
    const ana = await createResident(community, { unit: (await createFutureResident()).unit });

    expect((await ana.get(`${path}/household`)).body.members).toMatchObject([
      { displayName: 'Ana Silva' },
    ]);
  });
});

describe('a scheduled move-out', () => {
  async function scheduleMoveOut(member) {
    const endsAt = getFutureInstant(api, 30);
    await updateMember(community, member, { endsAt }).expect(204);
    return endsAt;
  }

  it('leaves the doors working until its last millisecond', async () => {
    const ana = await createResident(community);
    api.clock.setTime(Date.parse(await scheduleMoveOut(ana)) - 1);
    const { door } = await createOnlineDoor(community);

    expect((await tapDoor(ana, door)).status).toBe(200);
  });

  it('ends taps without a job', async () => {
    const ana = await createResident(community);
    api.clock.setTime(await scheduleMoveOut(ana));
    const { door } = await createOnlineDoor(community);

    expect((await tapDoor(ana, door)).status).toBe(404);
  });

  it('ends a key’s link without a job', async () => {
    const ana = await createResident(community);
    const door = await createDoor(community);
    const key = await issueKey(ana, [door]);

    api.clock.setTime(await scheduleMoveOut(ana));

    expect((await unlockWithKey(key, door)).body.code).toBe('revoked');
  });

  it('ends a key’s PIN without a job', async () => {
    const ana = await createResident(community);
    const door = await createDoor(community);
    const kiosk = await createPairedKiosk(manager, door);
    const key = await issueKey(ana, [door]);

    api.clock.setTime(await scheduleMoveOut(ana));

    expect((await enterPin(kiosk, key.pin)).status).toBe(403);
  });

  it('ends calls without a job', async () => {
    const ana = await createResident(community);

    api.clock.setTime(await scheduleMoveOut(ana));

    expect(await listCalledMembers(ana.unit)).toEqual([]);
  });

  it('ends the directory entry without a job', async () => {
    const ana = await createResident(community);
    await ana.patch(`${path}/membership`, { listedInDirectory: true }).expect(200);

    api.clock.setTime(await scheduleMoveOut(ana));

    expect(await listDirectoryNames(ana.unit)).toEqual([]);
  });

  it('ends the unit’s codes without a job', async () => {
    const ana = await createResident(community);
    const invite = await manager.post(`${path}/invites`, { role: 'resident', unitId: ana.unit.id });

    api.clock.setTime(await scheduleMoveOut(ana));

    expect((await joinWithCode(api, invite.body.inviteCode)).body.code).toBe('invalid_invite_code');
  });

  it('is the expiry of new Bluetooth credentials', async () => {
    const ana = await createResident(community);
    const endsAt = await scheduleMoveOut(ana);

    const claims = await requestClaims(ana, await createOnlineDoor(community));

    expect(claims.expiresAtMs).toBe(new Date(endsAt).setMilliseconds(0));
  });

  it('revokes a Bluetooth credential that would outlive it', async () => {
    const ana = await createResident(community);
    const entrance = await createOnlineDoor(community);
    const claims = await requestClaims(ana, entrance);

    await scheduleMoveOut(ana);

    expect(await isRevoked(claims, entrance)).toBe(true);
  });

  it('lets the phone replace that credential with a valid one', async () => {
    const ana = await createResident(community);
    const entrance = await createOnlineDoor(community);
    await requestCredentials(ana);
    await scheduleMoveOut(ana);

    const claims = await requestClaims(ana, entrance);

    expect(await isRevoked(claims, entrance)).toBe(false);
  });

  it('is mailed to the resident', async () => {
    const ana = await createResident(community);
    await scheduleMoveOut(ana);

    await api.runDueJobs();

    expect(api.outbox.findLastMessage(ana.email)).toMatchObject({
      subject: 'Maple Court: Your move-out is scheduled',
    });
  });

  it('is announced to the resident in the community’s time zone', async () => {
    const ana = await createResident(community);

    await updateMember(community, ana, { endsAt: '2036-01-31T20:00:00Z' }).expect(204);

    expect(await listNotifications(community, ana)).toMatchObject([
      {
        body: 'Your access and the keys you shared end on Thursday, January 31, 2036 at 12:00 PM.',
      },
    ]);
  });

  it('is logged with its instant and its manager when the job runs late', async () => {
    const ana = await createResident(community);
    const endsAt = await scheduleMoveOut(ana);
    api.clock.advanceBy({ hours: 3 });

    await api.app.get(MovesService).endAllDueMemberships();

    const rows = await api.runQuery(
      'select ended_at, ended_by_user_id from memberships where id = $1',
      [ana.membershipId],
    );
    expect(rows).toEqual([{ ended_at: new Date(endsAt), ended_by_user_id: manager.userId }]);
  });

  it('can be cancelled', async () => {
    const ana = await createResident(community);
    const endsAt = await scheduleMoveOut(ana);

    await updateMember(community, ana, { endsAt: null }).expect(204);

    api.clock.setTime(endsAt);
    expect((await ana.get(`${path}/household`)).status).toBe(200);
  });

  it('cannot be cancelled once its instant has come', async () => {
    const ana = await createResident(community);
    api.clock.setTime(await scheduleMoveOut(ana));

    expect((await updateMember(community, ana, { endsAt: null })).status).toBe(404);
  });

  it('cannot be in the past', async () => {
    const ana = await createResident(community);

    const response = await updateMember(community, ana, { endsAt: '2020-01-01T00:00:00Z' });

    expect(response.body.fieldErrors).toEqual({ endsAt: 'Choose a time in the future' });
  });

  it('is refused for the last manager who stays', async () => {
    const otherCommunity = await createTestCommunity(api);
    const endsAt = getFutureInstant(api, 30);
    await updateMember(otherCommunity, await createManager(otherCommunity), { endsAt }).expect(204);

    const response = await updateMember(otherCommunity, otherCommunity.manager, { endsAt });

    expect(response.body.code).toBe('last_manager');
  });
});

describe('a transfer', () => {
  async function transferToSouth(member) {
    const unit = await createUnit(community, { building: 'South' });
    await updateMember(community, member, { unitId: unit.id }).expect(204);
    return unit;
  }

  it('keeps the membership and its points', async () => {
    const ana = await createResident(community);
    await adjustPoints(community, ana, 50);

    const unit = await transferToSouth(ana);

    expect((await ana.get('/memberships')).body.items).toMatchObject([
      { id: ana.membershipId, unitId: unit.id, pointsBalance: 50 },
    ]);
  });

  it('keeps a ticket, without the permission to enter the old unit', async () => {
    const ana = await createResident(community);
    const ticket = await createTicket(community, ana, { permissionToEnter: true });

    await transferToSouth(ana);

    expect((await ana.get(ticket.path)).body.permissionToEnter).toBe(false);
  });

  it('keeps a key, whose directions lead to the new unit', async () => {
    const ana = await createResident(community);
    const key = await issueKey(ana, [await createDoor(community)]);

    const { label } = await transferToSouth(ana);

    expect((await key.holder.get('/key')).body).toMatchObject({
      state: 'active',
      directions: { unitLabel: label },
    });
  });

  it.each([
    ['North', 403],
    ['South', 200],
  ])('answers a tap at a door of %s with %i', async (building, expectedStatus) => {
    const ana = await createResident(community);
    await transferToSouth(ana);
    const { door } = await createOnlineDoor(community, { audience: 'building', building });

    expect((await tapDoor(ana, door)).status).toBe(expectedStatus);
  });

  it('revokes the Bluetooth credential for the old building', async () => {
    const ana = await createResident(community);
    const entrance = await createOnlineDoor(community, { audience: 'building', building: 'North' });
    const claims = await requestClaims(ana, entrance);

    await transferToSouth(ana);

    expect(await isRevoked(claims, entrance)).toBe(true);
  });

  it('refuses a unit of another community', async () => {
    const { id: unitId } = await createUnit(await createTestCommunity(api));

    expect(
      (await updateMember(community, await createResident(community), { unitId })).status,
    ).toBe(404);
  });
});
