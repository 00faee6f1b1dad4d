import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createResident, createTestCommunity, createUnit } from '../../support/factories';
import { listNotifications } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { collectEvents, connectSocket } from '../../support/test-sockets';
import { createTicket } from '../../support/ticket-factories';

const api = await setUpTestApi();
let community: Awaited<ReturnType<typeof createTestCommunity>>;
let resident: Awaited<ReturnType<typeof createResident>>;

beforeEach(async () => {
  community = await createTestCommunity(api);
  resident = await createResident(community, {
    unit: await createUnit(community, { label: '4B' }),
  });
});

describe('notifications', () => {
  async function listTitles(member) {
    const items = await listNotifications(community, member);
    return items.map((notification) => notification.title).sort();
  }

  it('tell managers of a new ticket', async () => {
    await createTicket(community, resident);

    expect(await listTitles(community.manager)).toEqual(['New request from North 4B']);
  });

  it('tell the creator of each state change', async () => {
    await createTicket(community, resident, { state: 'closed' });

    expect(await listTitles(resident)).toEqual([
      'Your request is in progress',
      'Your request was closed',
      'Your request was resolved',
    ]);
  });

  it('tell managers of a cancellation', async () => {
    await createTicket(community, resident, { state: 'cancelled' });

    expect(await listTitles(community.manager)).toContain('North 4B cancelled a request');
  });

  it('tell only managers of the creator’s comment', async () => {
    const ticket = await createTicket(community, resident);

    await resident.post(`${ticket.path}/comments`, { body: 'Mornings are best' });

    expect(await listTitles(community.manager)).toContain('New comment from North 4B');
    expect(await listTitles(resident)).toEqual([]);
  });

  it('tell only the creator of a manager’s comment', async () => {
    const ticket = await createTicket(community, resident);

    await community.manager.post(`${ticket.path}/comments`, { body: 'Tuesday at 9' });

    expect(await listTitles(resident)).toEqual(['New comment on your request']);
    expect(await listTitles(community.manager)).toEqual(['New request from North 4B']);
  });
});

describe('ticket:update', () => {
  async function collectUpdates(member) {
    const socket = await connectSocket(member);
    onTestFinished(() => socket.close());
    return collectEvents(socket, 'ticket:update');
  }

  it.each([
    ['the creator', () => resident],
    ['a manager', () => community.manager],
  ])('reaches %s for a submission, a state change and a comment', async (_title, getMember) => {
    const updates = await collectUpdates(getMember());

    const ticket = await createTicket(community, resident, { state: 'assigned' });
    await resident.post(`${ticket.path}/comments`, { body: 'Thank you' });

    const subject = { communityId: community.id, ticketId: ticket.id };
    await expect
      .poll(() => updates)
      .toEqual([
        { ...subject, state: 'submitted' },
        { ...subject, state: 'assigned' },
        { ...subject, state: 'assigned' },
      ]);
  });

  it('does not reach a neighbor', async () => {
    const neighbor = await createResident(community);
    const updates = await collectUpdates(neighbor);

    await createTicket(community, resident);
    const ownTicket = await createTicket(community, neighbor);

    await expect.poll(() => updates).toMatchObject([{ ticketId: ownTicket.id }]);
  });
});
