import { describe, expect, it } from 'vitest';
import { createResident, createTestCommunity } from '../../support/factories';
import {
  addResident,
  createEmail,
  getFutureInstant,
  getHousehold,
  joinWithCode,
  listNotifications,
  moveOut,
  receiveInviteCode,
  updateMember,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();

async function createFixture() {
  const community = await createTestCommunity(api);
  const { manager, path } = community;
  const ana = await createResident(community);
  const email = createEmail();
  const sendRequest = (fields = {}) =>
    ana.post(`${path}/household-requests`, { displayName: 'Jo Park', email, ...fields });
  const { body: request } = await sendRequest().expect(201);
  return {
    community,
    ana,
    email,
    request,
    sendRequest,
    decideRequest: (state, choice = {}) =>
      manager.post(`${path}/household-requests/${request.id}/decision`, { state, ...choice }),
    requestPath: `${path}/household-requests/${request.id}`,
    getOwnHousehold: async (member) => (await member.get(`${path}/household`)).body,
  };
}

describe('a request', () => {
  it('notifies the managers', async () => {
    const { community, request } = await createFixture();

    expect(await listNotifications(community, community.manager)).toMatchObject([
      {
        body: 'Ana Silva asks to add Jo Park',
        subject: { kind: 'household_request', id: request.id },
      },
    ]);
  });

  it('sends no invite by itself', async () => {
    const { email } = await createFixture();

    expect(await receiveInviteCode(api, email)).toBeUndefined();
  });

  it('is hidden from a housemate', async () => {
    const { community, ana, getOwnHousehold } = await createFixture();
    const ben = await createResident(community, { unit: ana.unit });

    expect((await getOwnHousehold(ben)).requests).toEqual([]);
  });

  it('cannot be repeated while it is pending', async () => {
    const { email, sendRequest } = await createFixture();

    expect((await sendRequest({ email: ` ${email.toUpperCase()}` })).body.code).toBe(
      'already_requested',
    );
  });

  it('cannot name a member of the unit', async () => {
    const { ana, sendRequest } = await createFixture();

    expect((await sendRequest({ email: ana.email })).body.code).toBe('already_member');
  });

  it('is refused after ten in a day', async () => {
    const { sendRequest } = await createFixture();
    for (let count = 1; count < 10; count++)
      await sendRequest({ email: createEmail() }).expect(201);

    expect((await sendRequest({ email: createEmail() })).status).toBe(429);
  });

  it('cannot be approved after its requester has moved out', async () => {
    const { community, ana, decideRequest } = await createFixture();

    await moveOut(community, ana);

    expect((await decideRequest('approved')).status).toBe(404);
  });

  it('cannot be approved by another community’s manager', async () => {
    const { request } = await createFixture();
    const { manager, path } = await createTestCommunity(api);

    const response = await manager.post(`${path}/household-requests/${request.id}/decision`, {
      state: 'approved',
    });

    expect(response.status).toBe(404);
  });
});

describe('an approval', () => {
  it('emails an invite with which the partner joins the household', async () => {
    const { ana, email, decideRequest, getOwnHousehold } = await createFixture();

    await decideRequest('approved').expect(200);
    await joinWithCode(api, await receiveInviteCode(api, email), { displayName: 'Jo Park' });

    expect(await getOwnHousehold(ana)).toMatchObject({
      members: [{ displayName: 'Ana Silva' }, { displayName: 'Jo Park' }],
      requests: [],
    });
  });

  it('sends one invite when it is given twice at once', async () => {
    const { email, decideRequest } = await createFixture();

    await Promise.all([decideRequest('approved'), decideRequest('approved')]);

    expect(await api.runQuery('select from invites where email = $1', [email])).toHaveLength(1);
  });

  it('reuses the roster’s entry for the same person', async () => {
    const { community, ana, email, decideRequest } = await createFixture();
    await addResident(community, ana.unit, { displayName: 'Jo Park', email: '' });

    await decideRequest('approved').expect(200);

    expect((await getHousehold(community, ana.unit)).expectedResidents).toMatchObject([
      { email, status: 'invited' },
    ]);
  });
});

describe('a declined request', () => {
  it('notifies the requester', async () => {
    const { community, ana, decideRequest } = await createFixture();

    await decideRequest('declined').expect(200);

    expect(await listNotifications(community, ana)).toMatchObject([
      { title: 'Household request declined' },
    ]);
  });

  it('cannot be approved afterwards', async () => {
    const { email, decideRequest } = await createFixture();
    await decideRequest('declined').expect(200);

    expect((await decideRequest('approved')).body.code).toBe('already_decided');
    expect(await receiveInviteCode(api, email)).toBeUndefined();
  });
});

describe('a request with a listed person’s name', () => {
  async function createConflict() {
    const fixture = await createFixture();
    const { community, ana } = fixture;
    const listedJo = await addResident(community, ana.unit, { displayName: 'Jo Park' });
    const listEmails = async () =>
      (await getHousehold(community, ana.unit)).expectedResidents.map(({ email }) => email);
    return { ...fixture, listedJo, listEmails };
  }

  it('shows the manager the conflict', async () => {
    const { community, requestPath, listedJo } = await createConflict();

    expect((await community.manager.get(requestPath)).body.conflicts).toEqual([
      { kind: 'listed', id: listedJo.id, displayName: 'Jo Park', email: listedJo.email },
    ]);
  });

  it('does not show the resident the conflict', async () => {
    const { sendRequest } = await createConflict();

    expect((await sendRequest({ email: createEmail() })).body).toMatchObject({
      conflicts: [],
      candidates: [],
    });
  });

  it('is not approved without a choice', async () => {
    const { decideRequest } = await createConflict();

    expect((await decideRequest('approved')).body.code).toBe('request_conflict');
  });

  it('replaces the address when it is approved as that person', async () => {
    const { email, listedJo, decideRequest, listEmails } = await createConflict();

    await decideRequest('approved', { residentId: listedJo.id }).expect(200);

    expect(await listEmails()).toEqual([email]);
  });

  it('lists a namesake when it is approved as a new person', async () => {
    const { email, listedJo, decideRequest, listEmails } = await createConflict();

    await decideRequest('approved', { isNewPerson: true }).expect(200);

    expect((await listEmails()).sort()).toEqual([email, listedJo.email].sort());
  });
});

describe('a mistyped request', () => {
  it('is shown as a conflict with its correction', async () => {
    const { community, requestPath, sendRequest } = await createFixture();
    const { body: correction } = await sendRequest({ email: createEmail() });

    expect((await community.manager.get(requestPath)).body.conflicts).toMatchObject([
      { kind: 'request', id: correction.id },
    ]);
  });

  it('can be withdrawn', async () => {
    const { ana, requestPath, decideRequest } = await createFixture();

    await ana.delete(requestPath).expect(204);

    expect((await decideRequest('approved')).status).toBe(404);
  });

  it('cannot be withdrawn by a housemate', async () => {
    const { community, ana, requestPath } = await createFixture();
    const ben = await createResident(community, { unit: ana.unit });

    expect((await ben.delete(requestPath)).status).toBe(404);
  });
});

describe('the invite of an approved request', () => {
  it('is reported to the requester as ended once it is revoked', async () => {
    const { community, ana, decideRequest, getOwnHousehold } = await createFixture();
    const { manager, path } = community;
    await decideRequest('approved').expect(200);
    const [invite] = (await manager.get(`${path}/invites`)).body.items;

    await manager.delete(`${path}/invites/${invite.id}`).expect(204);

    expect((await getOwnHousehold(ana)).requests).toMatchObject([{ hasInvite: false }]);
  });

  it('survives a housemate’s account deletion', async () => {
    const { community, ana, decideRequest, getOwnHousehold } = await createFixture();
    const ben = await createResident(community, { unit: ana.unit });
    await decideRequest('approved').expect(200);

    await ben.delete('/users/me').expect(204);

    expect((await getOwnHousehold(ana)).requests).toMatchObject([{ hasInvite: true }]);
  });

  it('is revoked when the requester, who chose its address, moves out', async () => {
    const { community, ana, email, decideRequest } = await createFixture();
    await decideRequest('approved').expect(200);
    const inviteCode = await receiveInviteCode(api, email);

    await moveOut(community, ana);

    expect((await joinWithCode(api, inviteCode)).body.code).toBe('invalid_invite_code');
  });

  it('carries the requester’s scheduled move-out', async () => {
    const { community, ana, email, decideRequest } = await createFixture();
    const endsAt = getFutureInstant(api, 30);
    await updateMember(community, ana, { endsAt }).expect(204);

    await decideRequest('approved').expect(200);

    expect((await joinWithCode(api, await receiveInviteCode(api, email))).body.endsAt).toBe(endsAt);
  });
});

it('makes a child a resident without an account', async () => {
  const { community, ana } = await createFixture();
  const { manager, path } = community;
  const input = { kind: 'no_account', displayName: 'Leo Silva' };
  const { body: request } = await ana.post(`${path}/household-requests`, input).expect(201);

  await manager
    .post(`${path}/household-requests/${request.id}/decision`, { state: 'approved' })
    .expect(200);

  expect((await getHousehold(community, ana.unit)).members[1]).toMatchObject({
    displayName: 'Leo Silva',
    hasAccount: false,
  });
});
