import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createManager,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createTicket, TICKET_INPUT, uploadPhoto } from '../../support/ticket-factories';

const api = await setUpTestApi();
let community: Awaited<ReturnType<typeof createTestCommunity>>;
let resident: Awaited<ReturnType<typeof createResident>>;

beforeEach(async () => {
  community = await createTestCommunity(api);
  resident = await createResident(community);
});

const submitTicket = (member, input) =>
  member.post(`${community.path}/tickets`, { ...TICKET_INPUT, ...input });

async function listTicketIds(member, query = {}) {
  const { items } = (await member.get(`${community.path}/tickets`).query(query)).body;
  return items.map((ticket) => ticket.id);
}

describe('submitting', () => {
  it('creates a submitted ticket for the resident’s unit', async () => {
    const response = await submitTicket(resident, { permissionToEnter: true });

    expect(response.body).toMatchObject({
      unitId: resident.unit.id,
      unit: { building: 'North', label: resident.unit.label },
      creatorId: resident.userId,
      category: 'plumbing',
      description: 'The kitchen faucet drips',
      photoUrls: [],
      permissionToEnter: true,
      state: 'submitted',
    });
  });

  it.each([10, 1000])('accepts a description of %i characters', async (length) => {
    expect((await submitTicket(resident, { description: 'a'.repeat(length) })).status).toBe(201);
  });

  it.each([
    ['Describe the problem in at least 10 characters', { description: '  123456789  ' }],
    ['Use at most 1000 characters', { description: 'a'.repeat(1001) }],
    ['Choose a category', { category: 'roof' }],
    ['Add at most 3 photos', { photoUrls: ['a', 'b', 'c', 'd'] }],
  ])('refuses invalid input with "%s"', async (expectedReason, input) => {
    expect((await submitTicket(resident, input)).body.reason).toBe(expectedReason);
  });

  it('creates one ticket for concurrent requests with one requestId', async () => {
    const photo = (await uploadPhoto(community, resident)).body;
    const input = { requestId: randomUUID(), photoUrls: [photo.url] };

    const responses = await Promise.all([1, 2, 3].map(() => submitTicket(resident, input)));

    const returnedIds = new Set(responses.map((response) => response.body.id));
    expect(returnedIds.size).toBe(1);
    expect(await listTicketIds(resident)).toEqual([...returnedIds]);
  });

  it('does not return a ticket to a neighbor who repeats its requestId', async () => {
    const neighbor = await createResident(community);
    const requestId = randomUUID();
    await createTicket(community, resident, { requestId });

    expect((await submitTicket(neighbor, { requestId })).body.creatorId).toBe(neighbor.userId);
  });
});

describe.each([
  ['a neighbor', () => createResident(community)],
  ['another resident of the same unit', () => createResident(community, { unit: resident.unit })],
])('%s', (_title, createOtherResident) => {
  it('does not find the ticket in the list', async () => {
    await createTicket(community, resident);

    expect(await listTicketIds(await createOtherResident(), { scope: 'community' })).toEqual([]);
  });

  it('cannot read the ticket', async () => {
    const ticket = await createTicket(community, resident);
    const otherResident = await createOtherResident();

    expect((await otherResident.get(ticket.path)).status).toBe(404);
  });

  it('cannot comment on the ticket', async () => {
    const ticket = await createTicket(community, resident);
    const otherResident = await createOtherResident();

    expect((await otherResident.post(`${ticket.path}/comments`, { body: 'Hi' })).status).toBe(404);
  });
});

it('hides a ticket from the manager of another community', async () => {
  const ticket = await createTicket(community, resident);
  const { manager, path } = await createTestCommunity(api);

  expect((await manager.get(`${path}/tickets/${ticket.id}`)).status).toBe(404);
});

describe('the manager’s list', () => {
  it('pages through every resident’s tickets, newest first', async () => {
    const olderTicket = await createTicket(community, resident);
    api.clock.advanceBy({ minutes: 1 });
    const newerTicket = await createTicket(community, await createResident(community));

    const firstPage = (await community.manager.get(`${community.path}/tickets?limit=1`)).body;
    const remainingIds = await listTicketIds(community.manager, { cursor: firstPage.nextCursor });

    expect([firstPage.items[0].id, ...remainingIds]).toEqual([newerTicket.id, olderTicket.id]);
  });

  it('filters by state and category', async () => {
    const filter = { state: 'assigned', category: 'hvac' };
    const matchingTicket = await createTicket(community, resident, filter);
    await createTicket(community, resident, { state: 'assigned' });
    await createTicket(community, resident, { category: 'hvac' });

    expect(await listTicketIds(community.manager, filter)).toEqual([matchingTicket.id]);
  });

  it('holds only the manager’s own tickets with scope=own', async () => {
    const manager = await createManager(community, { unit: await createUnit(community) });
    const ownTicket = await createTicket(community, manager);
    await createTicket(community, resident);

    expect(await listTicketIds(manager, { scope: 'own' })).toEqual([ownTicket.id]);
  });

  it.each([
    [{}, 2],
    [{ category: 'plumbing' }, 1],
  ])('is counted by state with the filter %j', async (query, expectedSubmittedCount) => {
    await createTicket(community, resident);
    await createTicket(community, resident, { category: 'hvac' });
    await createTicket(community, resident, { state: 'resolved' });

    const response = await community.manager.get(`${community.path}/ticket-counts`).query(query);

    expect(response.body).toEqual({
      open: expectedSubmittedCount,
      submitted: expectedSubmittedCount,
      assigned: 0,
      in_progress: 0,
      resolved: 1,
      closed: 0,
      cancelled: 0,
    });
  });
});

describe('the timeline', () => {
  it('keeps the order of entries that share a timestamp', async () => {
    const at = new Date().toISOString();
    api.clock.setTime(at);
    const ticket = await createTicket(community, resident);
    await resident.post(`${ticket.path}/comments`, { body: ' Mornings are best ' });
    await community.manager.post(`${ticket.path}/transitions`, { state: 'assigned' });

    expect((await resident.get(ticket.path)).body.timeline).toMatchObject([
      { authorName: 'Ana Silva', state: 'submitted', body: null, at },
      { authorName: 'Ana Silva', state: null, body: 'Mornings are best', at },
      { authorName: 'Morgan Reyes', state: 'assigned', body: null, at },
    ]);
  });

  it('names the membership of each author', async () => {
    const ticket = await createTicket(community, resident);
    await community.manager.post(`${ticket.path}/comments`, { body: 'We are on our way' });

    expect((await community.manager.get(ticket.path)).body.timeline).toMatchObject([
      { authorMembershipId: resident.membershipId },
      { authorMembershipId: community.manager.membershipId },
    ]);
  });

  it('gets one comment for a repeated requestId', async () => {
    const ticket = await createTicket(community, resident);
    const input = { requestId: randomUUID(), body: 'Mornings are best' };
    const firstResponse = await resident.post(`${ticket.path}/comments`, input);

    const secondResponse = await resident.post(`${ticket.path}/comments`, input);

    expect(secondResponse.body).toEqual(firstResponse.body);
    expect((await resident.get(ticket.path)).body.timeline).toHaveLength(2);
  });

  it('refuses a blank comment', async () => {
    const ticket = await createTicket(community, resident);

    const response = await resident.post(`${ticket.path}/comments`, { body: '  ' });

    expect(response.body.reason).toBe('Write a comment');
  });

  it('refuses the 501st comment', async () => {
    const ticket = await createTicket(community, resident);
    await api.runQuery('update tickets set comment_count = 500 where id = $1', [ticket.id]);

    const response = await resident.post(`${ticket.path}/comments`, { body: 'Any news?' });

    expect(response.body.code).toBe('too_many_comments');
  });
});
