import { describe, expect, it } from 'vitest';
import { createTestCommunity, createUnit, createUser } from '../../support/factories';
import {
  addResident,
  approvePendingRequest,
  createLetters,
  getFutureInstant,
  joinWithCode,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager, path } = community;
const tomorrow = getFutureInstant(api, 24 * 60);

/** Returns the code of a letter for one listed person per item of `people`. */
async function createLetterCode(people) {
  const unit = await createUnit(community);
  for (const person of people) await addResident(community, unit, person);
  return (await createLetters(community, { unitId: unit.id }))[0].inviteCode;
}

async function createDatedCode(unit) {
  const input = { role: 'resident', unitId: unit.id, startsAt: tomorrow };
  return (await manager.post(`${path}/invites`, input).expect(201)).body.inviteCode;
}

async function joinAsNewPerson(inviteCode) {
  const applicant = await createUser(api, { displayName: 'Noor Aziz' });
  await applicant.post('/memberships', { inviteCode }).expect(409);
  await approvePendingRequest(community, { isNewPerson: true });
  return (await applicant.get('/memberships')).body.items[0];
}

describe('a new person who is approved after entering a letter’s code', () => {
  it.each(['startsAt', 'endsAt'])('shares the household’s %s', async (fieldName) => {
    const inviteCode = await createLetterCode([{ [fieldName]: tomorrow }]);

    expect((await joinAsNewPerson(inviteCode))[fieldName]).toBe(tomorrow);
  });

  it('starts at once if a recipient already lives there', async () => {
    const inviteCode = await createLetterCode([
      { startsAt: tomorrow },
      { displayName: 'Jonas Weiss' },
    ]);

    expect((await joinAsNewPerson(inviteCode)).startsAt).toBeNull();
  });
});

it('gives a new person who is approved after entering a dated code its date', async () => {
  const unit = await createUnit(community);
  const namesake = await addResident(community, unit, { displayName: 'Noor Aziz' });
  await manager.post(`${namesake.path}/membership`).expect(201);

  const membership = await joinAsNewPerson(await createDatedCode(unit));

  expect(membership.startsAt).toBe(tomorrow);
});

describe('a dated code, entered with the address of a resident without an account', () => {
  async function joinAsAccountlessResident(fields) {
    const unit = await createUnit(community);
    const resident = await addResident(community, unit, fields);
    const accountless = (await manager.post(`${resident.path}/membership`).expect(201)).body;
    const inviteCode = await createDatedCode(unit);
    const { body } = await joinWithCode(api, inviteCode, { email: resident.email });
    return { accountless, membership: body };
  }

  it('gives no access before its date', async () => {
    const { membership } = await joinAsAccountlessResident({});

    expect(membership.startsAt).toBe(tomorrow);
  });

  it('keeps the membership of one who has yet to move in', async () => {
    const { accountless, membership } = await joinAsAccountlessResident({ startsAt: tomorrow });

    expect(membership.id).toBe(accountless.id);
  });
});
