import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { UsersService } from '#identity/users/users.service';
import { TicketErasureService } from '#resident-services/tickets/ticket-erasure.service';
import { createCallFixture } from '../../intercom/visits/call-fixture';
import { findTablesContaining } from '../../support/database-search';
import { createResident, createTestCommunity, createUser } from '../../support/factories';
import {
  adjustPoints,
  createCoupon,
  createEvent,
  markCouponUsed,
} from '../../support/perks-factories';
import { sendBeforeCommit, sendUntilBlocked } from '../../support/races';
import { createEmail } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createTicket, TICKET_INPUT } from '../../support/ticket-factories';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager, path } = community;

function deleteAccount(user) {
  return user.delete('/users/me').expect(204);
}

async function closeTickets({ membershipId }) {
  await api.runQuery("update tickets set state = 'closed' where membership_id = $1", [
    membershipId,
  ]);
  await api.app.get(TicketErasureService).redactAllFinishedTickets();
}

async function sendDuringDeletion(user, sendRequest) {
  const [, response] = await sendBeforeCommit(api, () => deleteAccount(user), sendRequest);
  return response;
}

describe.each([
  [
    'a ticket',
    ({ ana, text }) => ana.post(`${path}/tickets`, { ...TICKET_INPUT, description: text }),
  ],
  ['a comment', ({ ana, ticket, text }) => ana.post(`${ticket.path}/comments`, { body: text })],
  [
    'a rating',
    ({ ana, ticket, text }) => ana.post(`${ticket.path}/rating`, { score: 5, comment: text }),
  ],
  ['an adjustment', ({ ana, text }) => adjustPoints(community, ana, 5, { note: text })],
  [
    'a household request',
    ({ ana, text }) =>
      ana.post(`${path}/household-requests`, { displayName: text, email: createEmail() }),
  ],
  [
    'a sign-in',
    ({ signIn, text }) => api.anonymous.post('/auth/sessions', { ...signIn, deviceName: text }),
  ],
])('the text of %s', (_subject, sendText) => {
  async function createFixture() {
    const ana = await createResident(community);
    await api.anonymous.post('/auth/codes', { identifier: ana.email });
    return {
      ana,
      text: randomUUID(),
      ticket: await createTicket(community, ana, { state: 'resolved' }),
      signIn: { identifier: ana.email, code: api.outbox.findSignInCode(ana.email) },
    };
  }

  it('is erased by a deletion that starts before it commits', async () => {
    const fixture = await createFixture();

    await sendBeforeCommit(
      api,
      () => sendText(fixture).expect(201),
      () => deleteAccount(fixture.ana),
    );
    await closeTickets(fixture.ana);

    expect(await findTablesContaining(api, [fixture.text])).toEqual([]);
  });

  it('is not stored while a deletion commits', async () => {
    const fixture = await createFixture();

    const response = await sendDuringDeletion(fixture.ana, () => sendText(fixture));

    expect(response.clientError).toBe(true);
    expect(await findTablesContaining(api, [fixture.text])).toEqual([]);
  });
});

describe('a user whose deletion is committing', () => {
  it('cannot join a community', async () => {
    const user = await createUser(api);
    const invite = await manager.post(`${path}/invites`, { role: 'manager' }).expect(201);

    const response = await sendDuringDeletion(user, () => user.post('/memberships', invite.body));

    expect(response.status).toBe(401);
  });

  it('cannot restore their name', async () => {
    const user = await createUser(api);

    const response = await sendDuringDeletion(user, () =>
      user.patch('/users/me', { displayName: 'Ana' }),
    );

    expect(response.status).toBe(401);
  });

  it('cannot store a notification setting', async () => {
    const user = await createUser(api);
    const setting = { type: 'video', isEnabled: false };

    await sendDuringDeletion(user, () => user.patch('/notification-settings', setting).expect(401));

    expect(await api.runQuery('select from muted_notification_types')).toEqual([]);
  });
});

it('keeps a manager signed in who signs out a member whose deletion is committing', async () => {
  const ana = await createResident(community);

  const response = await sendDuringDeletion(ana, () =>
    manager.delete(`${path}/memberships/${ana.membershipId}/sessions`),
  );

  expect(response.status).toBe(204);
});

describe('a deletion that has ended the memberships but erased nothing yet', () => {
  async function sendBeforeErasure(user, sendRequest) {
    const users = api.app.get(UsersService);
    let response: Promise<unknown> | undefined;
    vi.spyOn(users, 'eraseUser').mockImplementationOnce(async (transaction, account) => {
      response = (await sendUntilBlocked(api, sendRequest)).response;
      await users.eraseUser(transaction, account);
    });
    await deleteAccount(user);
    return response;
  }

  it('does not deadlock with a sign-out during a call', async () => {
    const { ana, anaTablet, startCall } = await createCallFixture(community);
    await (await startCall()).answerAs(anaTablet).expect(204);

    const response = await sendBeforeErasure(ana, () => anaTablet.delete('/auth/sessions/current'));

    expect(response.status).toBe(404);
  });

  it('does not deadlock with the use of a coupon', async () => {
    const [ana, coupon] = [await createResident(community), await createCoupon(community)];

    const response = await sendBeforeErasure(ana, () => markCouponUsed(ana, coupon));

    expect(response.status).toBe(404);
  });

  it('does not deadlock with a check-in', async () => {
    const [ana, event] = [await createResident(community), await createEvent(community)];

    const response = await sendBeforeErasure(ana, () =>
      ana.post(`${event.path}/check-in`, { code: event.code }),
    );

    expect(response.status).toBe(404);
  });
});

it('ignores a push token that arrives while its session’s sign-out commits', async () => {
  const user = await createUser(api);

  await sendBeforeCommit(
    api,
    () => user.delete('/auth/sessions/current').expect(204),
    () => user.put('/push-token', { token: randomUUID() }).expect(204),
  );

  expect(await api.runQuery('select from push_tokens')).toEqual([]);
});
