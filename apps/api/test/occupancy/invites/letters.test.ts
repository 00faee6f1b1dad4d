import { describe, expect, it } from 'vitest';
import { findTablesContaining } from '../../support/database-search';
import {
  createManager,
  createTestCommunity,
  createUnit,
  createUser,
} from '../../support/factories';
import {
  addResident,
  approvePendingRequest,
  createLetters,
  emailResident,
  getHousehold,
  joinWithCode,
  listNotifications,
  moveOut,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();

/** A letter for Hannah and Jonas. */
async function createFixture() {
  const community = await createTestCommunity(api);
  const unit = await createUnit(community);
  const hannah = await addResident(community, unit);
  await addResident(community, unit, { displayName: 'Jonas Weiss', email: '' });
  const [{ inviteCode }] = await createLetters(community);
  return { community, unit, hannah, inviteCode };
}

/** Someone who has entered the letter's code as "Hanni". */
async function createApplication() {
  const fixture = await createFixture();
  const { manager, path } = fixture.community;
  const applicant = await createUser(api, { displayName: 'Hanni' });
  const enterCode = () => applicant.post('/memberships', { inviteCode: fixture.inviteCode });
  const listRequests = async () => (await manager.get(`${path}/household-requests`)).body.items;
  const response = await enterCode();
  const [request] = await listRequests();
  const decideRequest = (decision) =>
    manager.post(`${path}/household-requests/${request.id}/decision`, decision);
  const listMemberships = async () => (await applicant.get('/memberships')).body.items;
  return {
    ...fixture,
    applicant,
    response,
    enterCode,
    listRequests,
    decideRequest,
    listMemberships,
  };
}

it('is spent once one person has joined by email and the other with it', async () => {
  const { community, hannah, inviteCode } = await createFixture();
  await joinWithCode(api, await emailResident(community, hannah));
  await joinWithCode(api, inviteCode, { displayName: 'Jonas Weiss' });

  expect((await joinWithCode(api, inviteCode)).body.code).toBe('invalid_invite_code');
});

it('does not invite a person who is listed after it', async () => {
  const { community, unit } = await createFixture();

  const rosa = await addResident(community, unit, { displayName: 'Rosa Weiss' });

  const { expectedResidents } = await getHousehold(community, unit);
  expect(expectedResidents.find(({ id }) => id === rosa.id).status).toBe('not_invited');
});

describe('a letter for a unit with nobody listed', () => {
  async function enterLetterCode() {
    const community = await createTestCommunity(api);
    const [{ inviteCode }] = await createLetters(community, {
      unitId: (await createUnit(community)).id,
    });
    return { community, inviteCode, response: await joinWithCode(api, inviteCode) };
  }

  it('needs approval', async () => {
    const { response } = await enterLetterCode();

    expect(response.body.code).toBe('approval_required');
  });

  it('is spent by the approval', async () => {
    const { community, inviteCode } = await enterLetterCode();

    await approvePendingRequest(community);

    expect((await joinWithCode(api, inviteCode)).body.code).toBe('invalid_invite_code');
  });
});

describe('joining under an unlisted name', () => {
  it('gives no membership', async () => {
    const { response, listMemberships } = await createApplication();

    expect(response.body.code).toBe('approval_required');
    expect(await listMemberships()).toEqual([]);
  });

  it('notifies the managers once, however often the code is entered', async () => {
    const { community, enterCode } = await createApplication();

    await enterCode();

    expect(await listNotifications(community, community.manager)).toMatchObject([
      { body: 'Hanni asks to join with the unit’s letter' },
    ]);
  });

  it('leaves the letter’s uses to the listed people', async () => {
    const { inviteCode } = await createApplication();
    await joinWithCode(api, inviteCode, { displayName: 'Hannah Weiss' });

    expect((await joinWithCode(api, inviteCode, { displayName: 'Jonas Weiss' })).status).toBe(201);
  });

  it('can be approved as a listed person', async () => {
    const { hannah, decideRequest, listMemberships } = await createApplication();

    await decideRequest({ state: 'approved', residentId: hannah.id }).expect(200);

    expect(await listMemberships()).toMatchObject([{ nameOnRecord: 'Hannah Weiss' }]);
  });

  it('is recorded under the name that the manager approved', async () => {
    const { applicant, decideRequest, listMemberships } = await createApplication();
    await applicant.patch('/users/me', { displayName: 'Morgan Reyes' }).expect(200);

    await decideRequest({ state: 'approved', isNewPerson: true }).expect(200);

    expect(await listMemberships()).toMatchObject([{ nameOnRecord: 'Hanni' }]);
  });

  it('revokes the letter when it is declined', async () => {
    const { inviteCode, decideRequest } = await createApplication();

    await decideRequest({ state: 'declined' }).expect(200);

    const response = await joinWithCode(api, inviteCode, { displayName: 'Hannah Weiss' });
    expect(response.body.code).toBe('invalid_invite_code');
  });

  it('stops waiting when the person joins by email', async () => {
    const { community, hannah, applicant, listRequests } = await createApplication();

    await applicant
      .post('/memberships', { inviteCode: await emailResident(community, hannah) })
      .expect(201);

    expect(await listRequests()).toEqual([]);
  });

  it('leaves no address behind after the account is deleted', async () => {
    const { applicant, decideRequest } = await createApplication();
    await decideRequest({ state: 'declined' }).expect(200);

    await applicant.delete('/users/me').expect(204);

    expect(await findTablesContaining(api, [applicant.email])).toEqual([]);
  });
});

describe('a letter that a former manager printed', () => {
  async function replaceManager(community) {
    await createManager(community);
    await moveOut(community, community.manager);
  }

  it('admits a listed person by their email address', async () => {
    const { community, hannah, inviteCode } = await createFixture();
    await replaceManager(community);

    expect((await joinWithCode(api, inviteCode, { email: hannah.email })).status).toBe(201);
  });

  it('needs approval for a listed name alone', async () => {
    const { community, inviteCode } = await createFixture();
    await replaceManager(community);

    const response = await joinWithCode(api, inviteCode, { displayName: 'Jonas Weiss' });

    expect(response.body.code).toBe('approval_required');
  });
});
