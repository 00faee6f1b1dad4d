import { describe, expect, it } from 'vitest';
import { createResident, createTestCommunity } from '../../support/factories';
import {
  addResident,
  createEmail,
  getHousehold,
  joinWithCode,
  listNotifications,
  moveOut,
  receiveInviteCode,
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
    decideRequest: (state) =>
      manager.post(`${path}/household-requests/${request.id}/decision`, { state }),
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
