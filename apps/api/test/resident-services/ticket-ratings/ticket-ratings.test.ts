import { describe, expect, it } from 'vitest';
import { createManager, createResident, createTestCommunity } from '../../support/factories';
import { countOutcomes, listEntries, sendConcurrently } from '../../support/perks-factories';
import {
  getFutureInstant,
  listNotifications,
  updateMember,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createTicket } from '../../support/ticket-factories';

const api = await setUpTestApi();
const community = await createTestCommunity(api);

async function createFixture() {
  const resident = await createResident(community);
  return { resident, ticket: await createTicket(community, resident, { state: 'resolved' }) };
}

function rateTicket(member, ticket, fields = {}) {
  return member.post(`${ticket.path}/rating`, { score: 4, ...fields });
}

it('credits once for concurrent ratings of a resolved ticket', async () => {
  const { resident, ticket } = await createFixture();

  const responses = await sendConcurrently(10, () => rateTicket(resident, ticket));

  expect(countOutcomes(responses)).toEqual({ ok: 1, already_rated: 9 });
  expect(await listEntries(community, resident)).toMatchObject([
    { delta: 10, reason: 'maintenance_feedback', refId: ticket.id },
  ]);
});

it('accepts a rating of a closed ticket', async () => {
  const resident = await createResident(community);
  const ticket = await createTicket(community, resident, { state: 'closed' });

  expect((await rateTicket(resident, ticket)).status).toBe(201);
});

it.each(['submitted', 'in_progress'])('refuses a rating of a ticket that is %s', async (state) => {
  const resident = await createResident(community);
  const ticket = await createTicket(community, resident, { state });

  expect((await rateTicket(resident, ticket)).body.code).toBe('ticket_not_resolved');
});

it('refuses a rating of a reopened ticket', async () => {
  const { resident, ticket } = await createFixture();
  await community.manager.post(`${ticket.path}/transitions`, { state: 'in_progress' }).expect(200);

  expect((await rateTicket(resident, ticket)).body.code).toBe('ticket_not_resolved');
});

describe('after a rated ticket is reopened and resolved again', () => {
  async function createResolvedAgainFixture() {
    const { resident, ticket } = await createFixture();
    await rateTicket(resident, ticket, { score: 3 });
    api.clock.advanceBy({ minutes: 1 });
    await community.manager.post(`${ticket.path}/transitions`, { state: 'in_progress' });
    await community.manager.post(`${ticket.path}/transitions`, { state: 'resolved' });
    return { resident, ticket };
  }

  it('one new rating replaces the first', async () => {
    const { resident, ticket } = await createResolvedAgainFixture();

    await rateTicket(resident, ticket, { score: 5 });

    expect((await resident.get(`${ticket.path}/rating`)).body).toMatchObject({
      rating: { score: 5 },
      canRate: false,
    });
  });

  it('the new rating earns no points', async () => {
    const { resident, ticket } = await createResolvedAgainFixture();

    await rateTicket(resident, ticket).expect(201);

    expect(await listEntries(community, resident)).toMatchObject([{ delta: 10 }]);
  });
});

it.each([
  [2, true],
  [3, false],
])('for the score %i, notifying managers is %s', async (score, isNotified) => {
  const { resident, ticket } = await createFixture();
  const comment = `It deserves ${score} stars`;

  await rateTicket(resident, ticket, { score, comment });

  const notifications = await listNotifications(community, community.manager);
  expect(notifications.some(({ body }) => body === comment)).toBe(isNotified);
});

it('keeps a low rating from a manager who has not started', async () => {
  const { resident, ticket } = await createFixture();
  const manager = await createManager(community);
  await updateMember(community, manager, { startsAt: getFutureInstant(api, 60) }).expect(204);

  await rateTicket(resident, ticket, { score: 1 }).expect(201);

  const notifications = await listNotifications(community, manager);
  expect(notifications.filter(({ type }) => type === 'ticket_update')).toEqual([]);
});

it('refuses a rating of a ticket that staff filed', async () => {
  const ticket = await createTicket(community, community.manager, { state: 'resolved' });

  expect((await rateTicket(community.manager, ticket)).body.code).toBe('creator_only');
});

it.each([0, 6, 2.5])('refuses the score %d', async (score) => {
  const { resident, ticket } = await createFixture();

  const response = await rateTicket(resident, ticket, { score });

  expect(response.body.fieldErrors).toEqual({ score: 'Choose from 1 to 5 stars' });
});

it('refuses a rating by a manager', async () => {
  const { ticket } = await createFixture();

  expect((await rateTicket(community.manager, ticket)).body.code).toBe('creator_only');
});

it.each(['get', 'post'])('%s gives 404 to another resident of the unit', async (method) => {
  const { resident, ticket } = await createFixture();
  const otherResident = await createResident(community, { unit: resident.unit });

  expect((await otherResident[method](`${ticket.path}/rating`, { score: 4 })).status).toBe(404);
});

it('shows the rating to a manager', async () => {
  const { resident, ticket } = await createFixture();
  await rateTicket(resident, ticket, { comment: 'Quick and tidy' });

  const response = await community.manager.get(`${ticket.path}/rating`);

  expect(response.body).toMatchObject({
    rating: { score: 4, comment: 'Quick and tidy' },
    canRate: false,
  });
});
