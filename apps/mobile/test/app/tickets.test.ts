import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Alert } from 'react-native';
import { COMMUNITY_ID, createMembership } from '../support/factories';
import { createErrorReply, createPage } from '../support/fake-api';
import {
  advanceTime,
  enterText,
  pressAlertButton,
  pressButton,
  pressControl,
  toggleSwitch,
} from '../support/interactions';
import { openRoute } from '../support/launch-app';
import { renderApp } from '../support/render-app';
import { createTicket, createTimelineEntry, TICKET_ID } from '../support/ticket-factories';

const LIST_ROUTE = 'GET /communities/{communityId}/tickets';
const COUNTS_ROUTE = 'GET /communities/{communityId}/ticket-counts';
const DETAIL_ROUTE = 'GET /communities/{communityId}/tickets/{ticketId}';
const TRANSITION_ROUTE = 'POST /communities/{communityId}/tickets/{ticketId}/transitions';
const COMMENT_ROUTE = 'POST /communities/{communityId}/tickets/{ticketId}/comments';
const UPDATE_ROUTE = 'PATCH /communities/{communityId}/tickets/{ticketId}';
const COUNTS = { submitted: 1, assigned: 0, in_progress: 4, resolved: 0, closed: 9, cancelled: 0 };
const UPDATE = { communityId: COMMUNITY_ID, ticketId: TICKET_ID, state: 'in_progress' };

const getInstantDaysAgo = (dayCount) => new Date(Date.now() - dayCount * 86_400_000).toISOString();

function renderTickets(role, path, ticketOverrides = {}) {
  const creator = role === 'manager' ? { creatorId: 'another-user' } : {};
  const ticket = createTicket({ ...creator, ...ticketOverrides });
  return renderApp({
    path,
    memberships: [createMembership(role === 'manager' ? { role, unit: null } : {})],
    replies: {
      [LIST_ROUTE]: createPage([ticket]),
      [COUNTS_ROUTE]: COUNTS,
      [DETAIL_ROUTE]: ticket,
      [`${DETAIL_ROUTE}/rating`]: { rating: null, canRate: false },
      [TRANSITION_ROUTE]: ticket,
      [COMMENT_ROUTE]: {},
      [UPDATE_ROUTE]: ticket,
      'GET /communities/{communityId}/ticket-assignees': createPage([
        { id: 'theo', name: 'Theo Novak' },
      ]),
    },
  });
}

const renderDetail = (role, ticket) => renderTickets(role, `/tickets/${TICKET_ID}`, ticket);

describe('the Maintenance tab', () => {
  it('has an empty state', async () => {
    await renderApp({ path: '/maintenance', replies: { [LIST_ROUTE]: createPage([]) } });

    expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
  });

  it('opens a ticket’s timeline, in the community’s time zone', async () => {
    await renderTickets('resident', '/maintenance');

    await pressButton(/The kitchen faucet drips/);

    expect(await screen.findByText(/Mar 5.* at 10:30 AM/)).toBeOnTheScreen();
  });
});

describe('the board', () => {
  it('shows the unit, age and permission to enter on a card', async () => {
    await renderTickets('manager', '/tickets', { createdAt: getInstantDaysAgo(3.5) });

    expect(await screen.findByRole('button', { name: /North 4B/ })).toHaveTextContent(
      /Plumbing · 3 days ago.*Permission to enter/,
    );
  });

  it('lists the selected state and category', async () => {
    const { api } = await renderTickets('manager', '/tickets');

    await pressControl('radio', 'In progress, 4');
    await pressControl('radio', 'Heat & AC');

    await screen.findByText('North 4B');
    expect(api.getRequests(LIST_ROUTE).at(-1).query).toEqual({
      sort: 'priority',
      state: 'in_progress',
      category: 'hvac',
    });
  });

  it('updates its counts on ticket:update', async () => {
    const { api, socket } = await renderTickets('manager', '/tickets');
    await screen.findByRole('radio', { name: 'In progress, 4' });
    api.setReply(COUNTS_ROUTE, { ...COUNTS, in_progress: 5 });

    await socket.simulateEvent('ticket:update', UPDATE);

    expect(await screen.findByRole('radio', { name: 'In progress, 5' })).toBeOnTheScreen();
  });
});

describe('transitions', () => {
  it('cancel a ticket after a confirmation', async () => {
    const { api } = await renderDetail('resident');

    await pressButton('Cancel request');
    await pressAlertButton('Cancel request');

    const { body } = await api.waitForRequest(TRANSITION_ROUTE);
    expect(body).toEqual({ state: 'cancelled', fromState: 'submitted' });
  });

  it('ignore the second tap of a double tap on Start work', async () => {
    const { api } = await renderDetail('manager');
    await screen.findByText('Timeline');
    const startedTicket = createTicket({ state: 'in_progress' });
    api.setReply(TRANSITION_ROUTE, startedTicket);
    api.setReply(DETAIL_ROUTE, startedTicket);
    jest.useFakeTimers();

    await pressButton('Start work');
    await advanceTime(300);

    expect(await screen.findByRole('button', { name: 'Mark resolved' })).toBeDisabled();
  });

  it('show the reason and the current state after a conflict', async () => {
    const { api } = await renderDetail('manager');
    await screen.findByText('Timeline');
    api.setReply(
      TRANSITION_ROUTE,
      createErrorReply(409, { code: 'ticket_changed', reason: 'Just updated' }),
    );
    api.setReply(DETAIL_ROUTE, createTicket({ state: 'cancelled' }));

    await pressButton('Start work');

    expect(await screen.findByText('Just updated')).toBeOnTheScreen();
    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });
});

describe('staff', () => {
  it('see only their open tickets under My work', async () => {
    const { api } = await renderTickets('manager', '/tickets?segment=assigned');

    expect((await api.waitForRequest(LIST_ROUTE)).query).toMatchObject({
      assignee: 'me',
      state: 'open',
    });
  });

  it('assign a ticket', async () => {
    const { api } = await renderDetail('manager');

    await pressControl('radio', 'Theo Novak');

    expect((await api.waitForRequest(UPDATE_ROUTE)).body).toEqual({ assigneeId: 'theo' });
  });

  it('write an internal comment', async () => {
    const { api } = await renderDetail('manager');
    await pressControl('radio', 'Internal');
    await enterText('Comment', 'Bring a ladder');

    await pressButton('Send comment');

    expect((await api.waitForRequest(COMMENT_ROUTE)).body.isInternal).toBe(true);
  });

  it('cancel a ticket with a reason', async () => {
    const { api } = await renderDetail('manager');
    await pressButton('Cancel request');
    await enterText('Reason', 'A duplicate');

    await pressButton('Cancel request');

    expect((await api.waitForRequest(TRANSITION_ROUTE)).body).toEqual({
      state: 'cancelled',
      reason: 'A duplicate',
    });
  });
});

it('lets a resident withdraw the permission to enter', async () => {
  const { api } = await renderDetail('resident');

  await toggleSwitch('Permission to enter');

  expect((await api.waitForRequest(UPDATE_ROUTE)).body).toEqual({ permissionToEnter: false });
});

describe('leaving a rating’s unsent feedback', () => {
  async function writeFeedback() {
    await renderApp({
      path: `/tickets/${TICKET_ID}`,
      replies: {
        [DETAIL_ROUTE]: createTicket({ state: 'resolved', resolvedAt: getInstantDaysAgo(1) }),
        [`${DETAIL_ROUTE}/rating`]: { rating: null, canRate: true },
      },
    });
    fireEvent.press(await screen.findByLabelText('4 of 5 stars'));
    await enterText('Feedback (optional)', 'Quick and tidy');
  }

  const listAlertTitles = () => Alert.alert.mock.calls.map(([title]) => title);

  it('asks first', async () => {
    await writeFeedback();

    await act(async () => router.back());

    expect(listAlertTitles()).toEqual(['Discard changes?']);
  });

  it('asks only once when a comment is unsent too', async () => {
    await writeFeedback();
    await enterText('Comment', 'Thank you');

    await act(async () => router.back());
    await pressAlertButton('Discard');

    await screen.findByText('Hi, Ana');
    expect(listAlertTitles()).toEqual(['Discard changes?']);
  });
});

describe('the detail', () => {
  it('shows a new comment on ticket:update', async () => {
    const { api, socket } = await renderDetail('resident');
    await screen.findByText('Timeline');
    const timeline = [createTimelineEntry({ body: 'Tuesday at 9' })];
    api.setReply(DETAIL_ROUTE, createTicket({ timeline }));

    await socket.simulateEvent('ticket:update', UPDATE);

    expect(await screen.findByText('Tuesday at 9')).toBeOnTheScreen();
  });

  it('marks the ticket’s notifications as read, so that they are not emailed', async () => {
    const readRoute = 'POST /communities/{communityId}/notifications/read';
    const { api } = await renderApp({
      replies: {
        'GET /communities/{communityId}/home': { latestNotice: null, unreadNotificationCount: 1 },
        [DETAIL_ROUTE]: createTicket(),
        [readRoute]: undefined,
      },
    });
    await screen.findByLabelText('Notifications, 1 unread');

    await openRoute(`/tickets/${TICKET_ID}`);

    expect((await api.waitForRequest(readRoute)).query).toEqual({ subjectId: TICKET_ID });
  });

  it('replaces the screen once the API no longer has the ticket', async () => {
    const { api, socket } = await renderDetail('resident');
    await screen.findByText('Timeline');
    api.setReply(DETAIL_ROUTE, createErrorReply(404, { code: 'not_found', reason: 'Not found' }));

    await socket.simulateEvent('ticket:update', UPDATE);

    expect(await screen.findByText('This request is no longer available')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Comment')).toBeNull();
  });

  it('sends a comment and clears the field', async () => {
    const { api } = await renderDetail('resident');
    await enterText('Comment', 'Mornings are best ');

    await pressButton('Send comment');

    expect((await api.waitForRequest(COMMENT_ROUTE)).body.body).toBe('Mornings are best');
    await waitFor(() => expect(screen.getByLabelText('Comment')).toHaveDisplayValue(''));
  });

  it('keeps a comment that failed to send', async () => {
    const { api } = await renderDetail('resident');
    await enterText('Comment', 'Mornings are best');
    api.isReachable = false;

    await pressButton('Send comment');

    expect(await screen.findByText(/Can’t reach Foyer/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Mornings are best');
  });

  it('pages through full-size photos from the API’s origin', async () => {
    await renderDetail('resident', { photoUrls: ['/a/full.jpg', '/b/full.jpg'] });

    await pressButton('Open photo 1');
    await pressButton('Next photo');

    expect(screen.getByLabelText('Photo 2 of 2').props.source).toMatchObject([
      { uri: 'https://foyer.test/b/full.jpg' },
    ]);
  });
});
