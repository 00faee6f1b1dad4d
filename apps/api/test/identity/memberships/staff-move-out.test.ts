import { describe, expect, it } from 'vitest';
import { MovesService } from '#identity/memberships/moves.service';
import { createBackup } from '../../support/backups';
import {
  createDoor,
  createMember,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { issueKey, unlockWithKey } from '../../support/key-factories';
import {
  addResident,
  emailResident,
  getFutureInstant,
  getHousehold,
  listNotifications,
  updateMember,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { listCalledMemberIds, listDirectoryNames } from './kiosk-queries';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager, path } = community;

async function createLiveInTechnician() {
  const options = { unit: await createUnit(community), displayName: 'Sam Ito' };
  return createMember(community, 'technician', options);
}

function moveOutOfUnit({ unit, membershipId }, endsAt = undefined) {
  const input = { membershipIds: [membershipId], residentIds: [], endsAt };
  return manager.post(`${path}/households/${unit.id}/move-out`, input).expect(204);
}

async function scheduleMoveOut(member) {
  const endsAt = getFutureInstant(api, 30);
  await moveOutOfUnit(member, endsAt);
  return endsAt;
}

async function runMoveOutJobAt(time) {
  api.clock.setTime(time);
  await api.app.get(MovesService).endAllDueMemberships();
}

async function listMemberships(member) {
  return (await member.get('/memberships')).body.items;
}

describe.each([
  ['an immediate move-out', (member) => moveOutOfUnit(member)],
  [
    'a scheduled move-out whose job is late',
    async (member) => api.clock.setTime(await scheduleMoveOut(member)),
  ],
  ['a scheduled move-out', async (member) => runMoveOutJobAt(await scheduleMoveOut(member))],
])('after %s, a member of staff', (_name, leaveUnit) => {
  it('still opens doors', async () => {
    const sam = await createLiveInTechnician();

    await leaveUnit(sam);

    const { door } = await createOnlineDoor(community);
    expect((await tapDoor(sam, door)).status).toBe(200);
  });

  it('has no working guest key', async () => {
    const sam = await createLiveInTechnician();
    const door = await createDoor(community);
    const key = await issueKey(sam, [door]);

    await leaveUnit(sam);

    expect((await unlockWithKey(key, door)).body.code).toBe('revoked');
  });

  it('is not rung for the unit', async () => {
    const sam = await createLiveInTechnician();

    await leaveUnit(sam);

    expect(await listCalledMemberIds(community, sam.unit)).toEqual([]);
  });

  it('is not in the directory', async () => {
    const sam = await createLiveInTechnician();
    await sam.patch(`${path}/membership`, { listedInDirectory: true }).expect(200);

    await leaveUnit(sam);

    expect(await listDirectoryNames(community, sam.unit)).toEqual([]);
  });
});

describe('the scheduled move-out of a member of staff', () => {
  it('removes the unit and keeps the role', async () => {
    const sam = await createLiveInTechnician();

    await runMoveOutJobAt(await scheduleMoveOut(sam));

    expect(await listMemberships(sam)).toMatchObject([{ role: 'technician', unitId: null }]);
  });

  it('is shown in their household', async () => {
    const sam = await createLiveInTechnician();

    const endsAt = await scheduleMoveOut(sam);

    expect((await getHousehold(community, sam.unit)).members).toMatchObject([{ endsAt }]);
  });

  it('is announced as the end of their residency only', async () => {
    const sam = await createLiveInTechnician();

    await scheduleMoveOut(sam);

    expect(await listNotifications(community, sam)).toMatchObject([
      { body: expect.stringContaining('You stay on the staff.') },
    ]);
  });

  it('can be cancelled', async () => {
    const sam = await createLiveInTechnician();
    const endsAt = await scheduleMoveOut(sam);

    await manager.delete(`${path}/households/${sam.unit.id}/move-out`).expect(204);
    await runMoveOutJobAt(endsAt);

    expect(await listMemberships(sam)).toMatchObject([{ unitId: sam.unit.id }]);
  });

  it('ends the membership if they leave the staff before it', async () => {
    const sam = await createLiveInTechnician();
    const endsAt = await scheduleMoveOut(sam);

    await updateMember(community, sam, { role: 'resident' }).expect(204);
    await runMoveOutJobAt(endsAt);

    expect(await listMemberships(sam)).toEqual([]);
  });

  it('keeps a role that they got after it was scheduled', async () => {
    const ana = await createResident(community);
    const endsAt = await scheduleMoveOut(ana);

    await updateMember(community, ana, { role: 'concierge' }).expect(204);
    await runMoveOutJobAt(endsAt);

    expect(await listMemberships(ana)).toMatchObject([{ role: 'concierge', unitId: null }]);
  });

  it('survives the restore of an older backup', async () => {
    const sam = await createLiveInTechnician();
    const backup = await createBackup(api);
    const endsAt = await scheduleMoveOut(sam);

    await backup.restoreAndRecover();

    expect((await getHousehold(community, sam.unit)).members).toMatchObject([{ endsAt }]);
  });
});

describe('a member of staff who joins a unit as a listed person', () => {
  async function joinUnit(member, unit, fields = {}) {
    const inviteCode = await emailResident(community, await addResident(community, unit, fields));
    await member.post('/memberships', { inviteCode }).expect(201);
  }

  it('takes the listing’s move-out', async () => {
    const [sam, unit] = [await createMember(community, 'technician'), await createUnit(community)];
    const endsAt = getFutureInstant(api, 30);

    await joinUnit(sam, unit, { endsAt });
    await runMoveOutJobAt(endsAt);

    expect(await listMemberships(sam)).toMatchObject([{ unitId: null }]);
  });

  it('can do so again after a move-out', async () => {
    const [sam, unit] = [await createMember(community, 'technician'), await createUnit(community)];
    await joinUnit(sam, unit);
    await moveOutOfUnit({ ...sam, unit });

    await joinUnit(sam, unit);

    expect(await getHousehold(community, unit)).toMatchObject({
      members: [{ id: sam.membershipId }],
      expectedResidents: [],
    });
  });
});

it('ends the role of a member of staff at their membership’s endsAt', async () => {
  const sam = await createLiveInTechnician();
  const endsAt = getFutureInstant(api, 30);

  await updateMember(community, sam, { endsAt }).expect(204);
  await runMoveOutJobAt(endsAt);

  expect(await listMemberships(sam)).toEqual([]);
});

it('gives staff no former unit back when a restore loses their new one', async () => {
  const sam = await createLiveInTechnician();
  const backup = await createBackup(api);
  await updateMember(community, sam, { unitId: (await createUnit(community)).id }).expect(204);

  await backup.restoreAndRecover();

  expect(await listMemberships(sam)).toMatchObject([{ role: 'technician', unitId: null }]);
});
