import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { issueBleCredential } from '../../support/ble-credentials';
import {
  createDoor,
  createResident,
  createTestCommunity,
  createUnit,
  createUser,
} from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { issueKey } from '../../support/key-factories';
import { adjustPoints } from '../../support/perks-factories';
import {
  addResident,
  emailResident,
  getFutureInstant,
  joinWithCode,
  updateMember,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createTicket } from '../../support/ticket-factories';
import { listCalledMemberIds, listDirectoryNames } from './kiosk-queries';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager, path } = community;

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
    const noor = await createFutureResident();

    const { body } = await noor.post(`${path}/ble-credentials`, {
      publicKey: randomBytes(32).toString('base64'),
    });

    expect(body.items).toEqual([]);
  });

  it('is not rung', async () => {
    expect(await listCalledMemberIds(community, (await createFutureResident()).unit)).toEqual([]);
  });

  it('is not in the directory', async () => {
    const noor = await createFutureResident();
    await noor.patch(`${path}/membership`, { listedInDirectory: true }).expect(200);

    expect(await listDirectoryNames(community, noor.unit)).toEqual([]);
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
    const credential = await issueBleCredential(ana, community, entrance);

    await transferToSouth(ana);

    expect(await credential.isRevoked()).toBe(true);
  });

  it('cancels a scheduled move-out', async () => {
    const ana = await createResident(community);
    await updateMember(community, ana, { endsAt: getFutureInstant(api, 30) }).expect(204);

    await transferToSouth(ana);

    expect((await ana.get('/memberships')).body.items).toMatchObject([{ endsAt: null }]);
  });

  it('takes a move-out from the same request', async () => {
    const ana = await createResident(community);
    const changes = { unitId: (await createUnit(community)).id, endsAt: getFutureInstant(api, 30) };

    await updateMember(community, ana, changes).expect(204);

    expect((await ana.get('/memberships')).body.items).toMatchObject([changes]);
  });

  it('to the member’s own unit keeps a scheduled move-out', async () => {
    const ana = await createResident(community);
    const endsAt = getFutureInstant(api, 30);
    await updateMember(community, ana, { endsAt }).expect(204);

    await updateMember(community, ana, { unitId: ana.unit.id }).expect(204);

    expect((await ana.get('/memberships')).body.items).toMatchObject([{ endsAt }]);
  });

  it('refuses a unit of another community', async () => {
    const { id: unitId } = await createUnit(await createTestCommunity(api));

    expect(
      (await updateMember(community, await createResident(community), { unitId })).status,
    ).toBe(404);
  });
});
