import { Readable } from 'node:stream';
import { describe, expect, it } from 'vitest';
import { VideosService } from '#resident-services/videos/videos.service';
import {
  createManager,
  createResident,
  createTestCommunity,
  createUnit,
  createUser,
} from '../../support/factories';
import { adjustPoints, createReward, redeemReward } from '../../support/perks-factories';
import { sendBeforeCommit } from '../../support/races';
import {
  addResident,
  createEmail,
  createLetters,
  listNotifications,
  moveOut,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createTicket, TICKET_INPUT } from '../../support/ticket-factories';

const JO = { displayName: 'Jo Park', email: 'jo@example.com' };

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager, path } = community;

async function runDelayedJobs() {
  await api.runQuery(
    'select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs',
  );
  await api.runDueJobs();
}

describe('a resident whose move-out is committing', () => {
  async function createFixture() {
    const ana = await createResident(community);
    await adjustPoints(community, ana, 50);
    return {
      ana,
      ticket: await createTicket(community, ana),
      reward: await createReward(community),
    };
  }

  it.each([
    [
      'leave directions',
      ({ ana }) => ana.patch(`${path}/directions`, { directionsText: 'Call me' }),
    ],
    ['ask to add a person', ({ ana }) => ana.post(`${path}/household-requests`, JO)],
    ['submit a ticket', ({ ana }) => ana.post(`${path}/tickets`, TICKET_INPUT)],
    ['comment', ({ ana, ticket }) => ana.post(`${ticket.path}/comments`, { body: 'Call me' })],
    ['redeem a reward', ({ ana, reward }) => redeemReward(ana, reward)],
  ])('cannot %s', async (_action, sendRequest) => {
    const fixture = await createFixture();

    const [, response] = await sendBeforeCommit(
      api,
      () => moveOut(community, fixture.ana),
      () => sendRequest(fixture),
    );

    expect(response.status).toBe(404);
  });

  it('cannot rejoin with the unit’s letter from another account', async () => {
    const ana = await createResident(community);
    const [{ inviteCode }] = await createLetters(community, { unitId: ana.unit.id });
    const secondAccount = await createUser(api);

    const [, response] = await sendBeforeCommit(
      api,
      () => moveOut(community, ana),
      () => secondAccount.post('/memberships', { inviteCode }),
    );

    expect(response.body.code).toBe('invalid_invite_code');
  });
});

it('withdraws the permission to enter of a ticket that commits during the move-out', async () => {
  const ana = await createResident(community);

  const [ticket] = await sendBeforeCommit(
    api,
    () => createTicket(community, ana, { permissionToEnter: true }),
    () => moveOut(community, ana),
  );

  expect((await manager.get(ticket.path)).body.permissionToEnter).toBe(false);
});

it('deletes a notification that was stored while its recipient’s move-out committed', async () => {
  const [sam, ana] = [await createManager(community), await createResident(community)];
  await sendBeforeCommit(
    api,
    () => moveOut(community, sam),
    () => createTicket(community, ana),
  );

  await runDelayedJobs();

  expect(
    await api.runQuery('select from notifications where membership_id = $1', [sam.membershipId]),
  ).toEqual([]);
});

describe('a manager who is being demoted', () => {
  const ROSTER = Buffer.from('Unit,Name\nA1,Hannah Weiss');

  async function createFixture() {
    const sam = await createManager(community, { unit: await createUnit(community) });
    const { body: request } = await sam.post(`${path}/household-requests`, JO).expect(201);
    return {
      sam,
      hannah: await addResident(community, sam.unit),
      decisionPath: `${path}/household-requests/${request.id}/decision`,
    };
  }

  function getMembershipPath({ membershipId }) {
    return `${path}/memberships/${membershipId}`;
  }

  function demoteManager(member) {
    return manager.patch(getMembershipPath(member), { role: 'resident' }).expect(204);
  }

  it.each([
    ['restore their role', ({ sam }) => sam.patch(getMembershipPath(sam), { role: 'manager' })],
    ['move a member out', ({ sam }) => sam.delete(getMembershipPath(manager))],
    ['create an invite code', ({ sam }) => sam.post(`${path}/invites`, { role: 'manager' })],
    [
      'invite a manager',
      ({ sam }) => sam.post(`${path}/manager-invites`, { email: createEmail() }),
    ],
    ['invite a resident', ({ sam, hannah }) => sam.post(`${hannah.path}/invite`)],
    ['change a resident’s address', ({ sam, hannah }) => sam.put(hannah.path, JO)],
    ['edit a unit', ({ sam }) => sam.patch(`${path}/units/${sam.unit.id}`, { building: '' })],
    ['create invite letters', ({ sam }) => sam.post(`${path}/invite-letters`, {})],
    ['approve a request', ({ sam, decisionPath }) => sam.post(decisionPath, { state: 'approved' })],
    [
      'import a roster',
      ({ sam }) => sam.post(`${path}/roster-imports`).attach('file', ROSTER, 'roster.csv'),
    ],
  ])('cannot %s', async (_action, sendRequest) => {
    const fixture = await createFixture();

    const [, response] = await sendBeforeCommit(
      api,
      () => demoteManager(fixture.sam),
      () => sendRequest(fixture),
    );

    expect(response.body.code).toBe('managers_only');
  });

  it('cannot use an invite code that they created meanwhile', async () => {
    const { sam } = await createFixture();

    const [invite] = await sendBeforeCommit(
      api,
      () => sam.post(`${path}/invites`, { role: 'manager' }).expect(201),
      () => demoteManager(sam),
    );

    expect((await sam.post('/memberships', invite.body)).body.code).toBe('invalid_invite_code');
  });

  it('loses the notification of a ticket that was submitted meanwhile', async () => {
    const { sam } = await createFixture();
    const ana = await createResident(community);
    await sendBeforeCommit(
      api,
      () => demoteManager(sam),
      () => createTicket(community, ana),
    );

    await runDelayedJobs();

    expect(await listNotifications(community, sam)).toEqual([]);
  });

  it('cannot publish a video whose upload began earlier', async () => {
    const { sam } = await createFixture();
    const principal = { ...sam, communityId: community.id, role: 'manager' };
    await demoteManager(sam);

    const upload = api.app
      .get(VideosService)
      .uploadVideo(principal, { title: 'Tour' }, Readable.from(Buffer.alloc(8)));

    await expect(upload).rejects.toMatchObject({ body: { code: 'managers_only' } });
  });
});
