import { TICKET_STATES } from '@foyer/contracts/ticket-states';
import { beforeEach, describe, expect, it } from 'vitest';
import { createManager, createResident, createTestCommunity } from '../../support/factories';
import { sendBeforeCommit } from '../../support/races';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createTicket } from '../../support/ticket-factories';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager } = community;
const neighbor = await createResident(community);
let creator: Awaited<ReturnType<typeof createResident>>;

// One creator for all tests would exceed the hourly limit on tickets.
beforeEach(async () => {
  creator = await createResident(community);
});

const getActor = (role) => ({ manager, creator, neighbor })[role];
const moveTicket = (actor, ticket, body) => actor.post(`${ticket.path}/transitions`, body);

async function listAcceptedStates(actor, fromState) {
  const acceptedStates = [];
  for (const state of TICKET_STATES) {
    const ticket = await createTicket(community, creator, { state: fromState });
    if ((await moveTicket(actor, ticket, { state })).ok) acceptedStates.push(state);
  }
  return acceptedStates;
}

it.each([
  ['manager', 'submitted', ['assigned', 'in_progress']],
  ['manager', 'assigned', ['in_progress']],
  ['manager', 'in_progress', ['resolved']],
  ['manager', 'resolved', ['in_progress', 'closed']],
  ['manager', 'closed', []],
  ['manager', 'cancelled', []],
  ['creator', 'submitted', ['cancelled']],
  ['creator', 'assigned', []],
  ['creator', 'in_progress', []],
  ['creator', 'resolved', []],
  ['creator', 'closed', []],
  ['creator', 'cancelled', []],
  ['neighbor', 'submitted', []],
])('lets the %s move a ticket from %s to exactly %j', async (role, fromState, expectedStates) => {
  expect(await listAcceptedStates(getActor(role), fromState)).toEqual(expectedStates);
});

it.each([
  ['creator', 'submitted', 'assigned', 403, 'Only a manager can update a request'],
  [
    'creator',
    'assigned',
    'cancelled',
    409,
    'This request is assigned, so it can’t be marked cancelled',
  ],
  ['manager', 'submitted', 'cancelled', 400, 'Say why this request is being cancelled'],
  ['manager', 'closed', 'closed', 409, 'This request is already closed'],
  ['neighbor', 'submitted', 'cancelled', 404, 'This request could not be found'],
])('tells the %s why %s cannot become %s', async (role, fromState, state, ...expected) => {
  const ticket = await createTicket(community, creator, { state: fromState });

  const response = await moveTicket(getActor(role), ticket, { state });

  expect([response.status, response.body.reason]).toEqual(expected);
});

describe('reopening', () => {
  function createResolvedTicket() {
    api.clock.setTime(Date.now());
    return createTicket(community, creator, { state: 'resolved' });
  }

  const reopenTicket = (ticket) => moveTicket(manager, ticket, { state: 'in_progress' });

  it('succeeds exactly 14 days after the resolution', async () => {
    const ticket = await createResolvedTicket();
    api.clock.advanceBy({ days: 14 });

    expect((await reopenTicket(ticket)).body.state).toBe('in_progress');
  });

  it('is refused one second later', async () => {
    const ticket = await createResolvedTicket();
    api.clock.advanceBy({ days: 14, seconds: 1 });

    expect((await reopenTicket(ticket)).body.code).toBe('reopen_window_expired');
  });

  it('gets no extension from a comment', async () => {
    const ticket = await createResolvedTicket();
    api.clock.advanceBy({ days: 10 });
    await creator.post(`${ticket.path}/comments`, { body: 'It drips again' }).expect(201);
    api.clock.advanceBy({ days: 5 });

    expect((await reopenTicket(ticket)).body.code).toBe('reopen_window_expired');
  });

  it('is measured from the latest resolution', async () => {
    const ticket = await createResolvedTicket();
    api.clock.advanceBy({ days: 10 });
    await reopenTicket(ticket);
    await moveTicket(manager, ticket, { state: 'resolved' });
    api.clock.advanceBy({ days: 10 });

    expect((await reopenTicket(ticket)).body.state).toBe('in_progress');
  });
});

describe('two managers', () => {
  it('cannot close and reopen a ticket at the same time', async () => {
    const secondManager = await createManager(community);
    const ticket = await createTicket(community, creator, { state: 'resolved' });

    const [, response] = await sendBeforeCommit(
      api,
      () => moveTicket(manager, ticket, { state: 'closed' }).expect(200),
      () => moveTicket(secondManager, ticket, { state: 'in_progress' }),
    );

    expect(response.body.code).toBe('ticket_changed');
  });

  it('cannot reopen a ticket by starting work from a stale screen', async () => {
    const ticket = await createTicket(community, creator, { state: 'resolved' });

    const response = await moveTicket(manager, ticket, {
      fromState: 'submitted',
      state: 'in_progress',
    });

    expect(response.body.code).toBe('ticket_changed');
  });
});
