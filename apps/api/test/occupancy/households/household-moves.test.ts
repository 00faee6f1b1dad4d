import { describe, expect, it } from 'vitest';
import { createResident, createTestCommunity, createUnit } from '../../support/factories';
import {
  addResident,
  createLetters,
  emailResident,
  getFutureInstant,
  getHousehold,
  joinWithCode,
  moveOut,
  updateMember,
} from '../../support/resident-factories';
import { importRoster } from '../../support/roster-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager, path } = community;

/** Ana has joined, and Hannah is only listed. */
async function createHousehold() {
  const ana = await createResident(community);
  const hannah = await addResident(community, ana.unit);
  const moveOutPath = `${path}/households/${ana.unit.id}/move-out`;
  const people = { membershipIds: [ana.membershipId], residentIds: [hannah.id] };
  const moveOutAll = (fields = {}) => manager.post(moveOutPath, { ...people, ...fields });
  return { ana, hannah, unit: ana.unit, moveOutPath, moveOutAll };
}

describe('a household’s move-out', () => {
  it('removes the named people, and leaves the next household', async () => {
    const { unit, moveOutAll } = await createHousehold();
    await addResident(community, unit, {
      displayName: 'Noor Haddad',
      startsAt: getFutureInstant(api, 60),
    });

    await moveOutAll().expect(204);

    expect(await getHousehold(community, unit)).toMatchObject({
      members: [],
      expectedResidents: [{ displayName: 'Noor Haddad', status: 'not_invited' }],
    });
  });

  it('moves nobody if a named person has joined meanwhile', async () => {
    const { hannah, unit, moveOutAll } = await createHousehold();
    await joinWithCode(api, await emailResident(community, hannah));

    await moveOutAll().expect(409);

    expect((await getHousehold(community, unit)).members).toHaveLength(2);
  });

  it('passes its instant to a person who joins before it', async () => {
    const { hannah, moveOutAll } = await createHousehold();
    const endsAt = getFutureInstant(api, 30);
    await moveOutAll({ endsAt }).expect(204);

    const response = await joinWithCode(api, await emailResident(community, hannah));

    expect(response.body.endsAt).toBe(endsAt);
  });

  it('ends a listed person’s invite at its instant, without a job', async () => {
    const { hannah, moveOutAll } = await createHousehold();
    const inviteCode = await emailResident(community, hannah);
    const endsAt = getFutureInstant(api, 30);
    await moveOutAll({ endsAt }).expect(204);

    api.clock.setTime(endsAt);

    expect((await joinWithCode(api, inviteCode)).body.code).toBe('invalid_invite_code');
  });

  it('can be cancelled for everyone', async () => {
    const { unit, moveOutPath, moveOutAll } = await createHousehold();
    await moveOutAll({ endsAt: getFutureInstant(api, 30) }).expect(204);

    await manager.delete(moveOutPath).expect(204);

    expect(await getHousehold(community, unit)).toMatchObject({
      members: [{ endsAt: null }],
      expectedResidents: [{ endsAt: null }],
    });
  });

  it('can be cancelled for one person', async () => {
    const { hannah, unit, moveOutPath, moveOutAll } = await createHousehold();
    const endsAt = getFutureInstant(api, 30);
    await moveOutAll({ endsAt }).expect(204);

    await manager.delete(`${moveOutPath}?personId=${hannah.id}`).expect(204);

    expect(await getHousehold(community, unit)).toMatchObject({
      members: [{ endsAt }],
      expectedResidents: [{ endsAt: null }],
    });
  });
});

it('makes imports skip a removed person who never joined', async () => {
  const { hannah, unit } = await createHousehold();

  await manager.delete(hannah.path).expect(204);

  const response = await importRoster(community, [
    'Building,Unit,Name,Email',
    `North,${unit.label},Hannah Weiss,${hannah.email}`,
  ]);
  expect(response.body).toMatchObject({ addedResidentCount: 0 });
});

describe.each([
  ['moves out', (member) => moveOut(community, member)],
  ['deletes their account', (member) => member.delete('/users/me').expect(204)],
  [
    'is transferred',
    async (member) =>
      updateMember(community, member, { unitId: (await createUnit(community)).id }).expect(204),
  ],
])('when a member %s', (_name, leaveUnit) => {
  it('another person’s email invite survives', async () => {
    const { ana, hannah } = await createHousehold();
    const inviteCode = await emailResident(community, hannah);

    await leaveUnit(ana);

    expect((await joinWithCode(api, inviteCode)).status).toBe(201);
  });

  it('a code that is dated for the next household survives', async () => {
    const { ana, unit } = await createHousehold();
    const input = { role: 'resident', unitId: unit.id, startsAt: getFutureInstant(api, 60) };
    const { inviteCode } = (await manager.post(`${path}/invites`, input)).body;

    await leaveUnit(ana);

    expect((await joinWithCode(api, inviteCode)).status).toBe(201);
  });

  it('an invite that was sent to the member’s address is revoked', async () => {
    const { ana, hannah } = await createHousehold();
    await manager.put(hannah.path, { displayName: 'Hannah Weiss', email: ana.email }).expect(200);
    const inviteCode = await emailResident(community, { ...hannah, email: ana.email });

    await leaveUnit(ana);

    expect((await joinWithCode(api, inviteCode)).body.code).toBe('invalid_invite_code');
  });

  it('the unit’s letter is revoked', async () => {
    const { ana, unit } = await createHousehold();
    const [{ inviteCode }] = await createLetters(community, { unitId: unit.id });

    await leaveUnit(ana);

    expect((await joinWithCode(api, inviteCode)).body.code).toBe('invalid_invite_code');
  });
});
