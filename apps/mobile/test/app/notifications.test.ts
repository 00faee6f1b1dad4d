import { screen, waitFor } from '@testing-library/react-native';
import { COMMUNITY_ID, createCommunity, createMembership } from '../support/factories';
import { createErrorReply, createPage } from '../support/fake-api';
import { createFakeNotificationCenter } from '../support/fake-notification-center';
import { enterText, pressAlertButton, pressButton, toggleSwitch } from '../support/interactions';
import { relaunchApp, waitForTabs } from '../support/launch-app';
import { createNotice, createNotification, NOTICE_ID } from '../support/notice-factories';
import { renderApp } from '../support/render-app';

const HOME_ROUTE = 'GET /communities/{communityId}/home';
const INBOX_ROUTE = 'GET /communities/{communityId}/notifications';
const NOTICE_ROUTE = 'GET /communities/{communityId}/notices/{noticeId}';
const READ_ROUTE = 'POST /communities/{communityId}/notifications/{notificationId}/read';
const TOKEN_ROUTE = 'PUT /push-token';
const BIRCH_LOFTS = createCommunity({
  id: '00000000-0000-4000-8000-0000000000b1',
  name: 'Birch Lofts',
});
const TWO_MEMBERSHIPS = [createMembership(), createMembership({ community: BIRCH_LOFTS })];
const UNAVAILABLE_REPLY = createErrorReply(503, {
  code: 'unavailable',
  reason: 'Try again shortly',
});

function renderWithNotice({ replies, ...options } = {}) {
  return renderApp({
    ...options,
    replies: { [NOTICE_ROUTE]: createNotice(), [READ_ROUTE]: undefined, ...replies },
  });
}

function findNoticeHeading() {
  return screen.findByRole('heading', { name: 'Water off' });
}

describe('registration', () => {
  it('registers once per sign-in', async () => {
    const { api, adapters } = await renderApp();
    await api.waitForRequest(TOKEN_ROUTE);

    await relaunchApp(adapters);
    await waitForTabs();

    expect(api.getRequests(TOKEN_ROUTE)).toMatchObject([{ body: { token: expect.any(String) } }]);
  });

  it('retries a failed registration after a reconnect', async () => {
    const { api, socket } = await renderApp({ replies: { [TOKEN_ROUTE]: UNAVAILABLE_REPLY } });
    await api.waitForRequest(TOKEN_ROUTE);

    await socket.simulateDisconnect();
    await socket.simulateConnect();

    await waitFor(() => expect(api.getRequests(TOKEN_ROUTE)).toHaveLength(2));
  });
});

describe('a push', () => {
  it('increments the unread count on Home', async () => {
    const { api, socket } = await renderApp();
    api.setReply(HOME_ROUTE, { latestNotice: null, unreadNotificationCount: 1 });

    await socket.simulateEvent('notification:push', createNotification());

    expect(
      await screen.findByRole('button', { name: 'Notifications, 1 unread' }),
    ).toBeOnTheScreen();
  });

  it('is shown once when it is repeated, across a restart too', async () => {
    const { socket, adapters } = await renderApp();
    const [repeatedPush, laterPush] = [createNotification(), createNotification()];

    await socket.simulateEvent('notification:push', repeatedPush);
    await socket.simulateEvent('notification:push', repeatedPush);
    await relaunchApp(adapters);
    await waitForTabs();
    await socket.simulateEvent('notification:push', repeatedPush);
    await socket.simulateEvent('notification:push', laterPush);

    await waitFor(() =>
      expect(adapters.notifications.shownNotifications).toEqual([repeatedPush, laterPush]),
    );
  });

  it('is dismissed at sign-out', async () => {
    const { socket, adapters } = await renderApp({ path: '/settings' });
    await socket.simulateEvent('notification:push', createNotification());
    await waitFor(() => expect(adapters.notifications.shownNotifications).toHaveLength(1));

    await pressButton('Sign out');
    await pressAlertButton('Sign out');

    await waitFor(() => expect(adapters.notifications.shownNotifications).toEqual([]));
  });
});

describe('a tap', () => {
  it('marks the notification as read', async () => {
    const { api, adapters } = await renderWithNotice();
    const notification = createNotification();

    await adapters.notifications.simulateTap(notification);

    expect((await api.waitForRequest(READ_ROUTE)).path).toBe(
      `/communities/${COMMUNITY_ID}/notifications/${notification.id}/read`,
    );
  });

  it('opens a manager’s subject from a cold start', async () => {
    const { adapters } = await renderWithNotice({
      memberships: [createMembership({ role: 'manager' })],
    });
    const launchPayload = createNotification({ role: 'manager' });

    await relaunchApp({
      ...adapters,
      notifications: createFakeNotificationCenter({ launchPayload }),
    });

    expect(await findNoticeHeading()).toBeOnTheScreen();
  });

  it('switches community from a cold start', async () => {
    const { adapters } = await renderWithNotice({ memberships: TWO_MEMBERSHIPS });
    const launchPayload = createNotification({ communityId: BIRCH_LOFTS.id });

    await relaunchApp({
      ...adapters,
      notifications: createFakeNotificationCenter({ launchPayload }),
    });

    expect(await findNoticeHeading()).toBeOnTheScreen();
  });

  it('switches to the community of the notification first', async () => {
    const { api, adapters } = await renderWithNotice({
      path: '/settings',
      memberships: TWO_MEMBERSHIPS,
    });

    await adapters.notifications.simulateTap(createNotification({ communityId: BIRCH_LOFTS.id }));

    expect(await findNoticeHeading()).toBeOnTheScreen();
    expect(api.getRequests(NOTICE_ROUTE)).toMatchObject([
      { path: `/communities/${BIRCH_LOFTS.id}/notices/${NOTICE_ID}` },
    ]);
  });

  it('switches a manager to the resident view when addressed as a resident', async () => {
    const { adapters } = await renderWithNotice({
      memberships: [createMembership({ role: 'manager' })],
    });

    await adapters.notifications.simulateTap(createNotification({ role: 'resident' }));

    expect(await findNoticeHeading()).toBeOnTheScreen();
    expect(screen.queryByText('Edit post')).not.toBeOnTheScreen();
  });

  it('asks before a switch of community discards a form', async () => {
    const { adapters } = await renderWithNotice({
      path: '/edit-profile',
      memberships: TWO_MEMBERSHIPS,
    });
    await enterText('Full name', 'Ana Ortiz');

    await adapters.notifications.simulateTap(createNotification({ communityId: BIRCH_LOFTS.id }));
    await pressAlertButton('Discard');

    expect(await findNoticeHeading()).toBeOnTheScreen();
  });

  it('closes a form, after asking, instead of opening tabs above it', async () => {
    const { adapters } = await renderWithNotice({
      path: '/edit-profile',
      replies: { 'GET /communities/{communityId}/points/entries': createPage([]) },
    });
    await enterText('Full name', 'Ana Ortiz');
    const subject = { kind: 'points', id: NOTICE_ID };

    await adapters.notifications.simulateTap(createNotification({ type: 'reward', subject }));
    await pressAlertButton('Discard');

    await screen.findByText('No points yet');
    expect(screen.getAllByLabelText('Home', { hidden: true })).toHaveLength(1);
  });

  it('explains a notification from a community that the user has left', async () => {
    const { adapters } = await renderWithNotice();

    await adapters.notifications.simulateTap(createNotification({ communityId: BIRCH_LOFTS.id }));

    expect(await screen.findByText('You no longer belong to that community')).toBeOnTheScreen();
  });
});

describe('the inbox', () => {
  const replies = {
    [HOME_ROUTE]: { latestNotice: null, unreadNotificationCount: 1 },
    [INBOX_ROUTE]: createPage([createNotification()]),
  };

  it('opens from Home and leads to an item’s subject', async () => {
    await renderWithNotice({ replies });

    await pressButton('Notifications, 1 unread');
    await pressButton(/^Unread, Water off/);

    expect(await findNoticeHeading()).toBeOnTheScreen();
  });

  it('shows a notification of a type that only a newer server knows', async () => {
    const inbox = createPage([createNotification({ type: 'unknown_type' })]);

    await renderApp({ path: '/notifications', replies: { ...replies, [INBOX_ROUTE]: inbox } });

    expect(await screen.findByRole('button', { name: /^Unread, Water off/ })).toBeOnTheScreen();
  });

  it('marks everything as read', async () => {
    const { api } = await renderApp({ path: '/notifications', replies });
    await screen.findByRole('button', { name: /^Unread, Water off/ });
    api.setReply('POST /communities/{communityId}/notifications/read', undefined);
    api.setReply(INBOX_ROUTE, createPage([createNotification({ isRead: true })]));

    await pressButton('Mark all read');

    expect(await screen.findByRole('button', { name: /^Water off/ })).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('turns a type off on the server', async () => {
    const route = 'PATCH /notification-settings';
    const { api } = await renderApp({
      path: '/settings',
      replies: { [route]: { mutedTypes: ['event_notice'] } },
    });

    await toggleSwitch('Events');

    expect((await api.waitForRequest(route)).body).toEqual({
      type: 'event_notice',
      isEnabled: false,
    });
  });

  it('turns a type’s emails on', async () => {
    const route = 'PATCH /notification-settings';
    const { api } = await renderApp({
      path: '/settings',
      replies: {
        'GET /notification-settings': { mutedTypes: [], emailedTypes: [] },
        [route]: { mutedTypes: [], emailedTypes: ['event_notice'] },
      },
    });
    await pressButton('Email notifications');

    await toggleSwitch('Events');

    expect((await api.waitForRequest(route)).body).toEqual({
      type: 'event_notice',
      isEmailed: true,
    });
  });

  it('explains a denied system permission', async () => {
    const notifications = createFakeNotificationCenter({ isPermitted: false });

    await renderApp({ path: '/settings', adapters: { notifications } });

    expect(await screen.findByText('Alerts are off on this phone')).toBeOnTheScreen();
  });
});
