import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import releasedStorage from '../fixtures/storage-0.1.0.json';
import {
  COMMUNITY_ID,
  createCommunity,
  createDoor,
  createMembership,
  createUser,
} from '../support/factories';
import { createErrorReply, createPage, withholdReply } from '../support/fake-api';
import { createFakeBleDoor } from '../support/fake-ble-door';
import { createFakeNotificationCenter } from '../support/fake-notification-center';
import { enterText, pressButton } from '../support/interactions';
import { launchApp, relaunchApp, relaunchAppWithLink, waitForTabs } from '../support/launch-app';
import { createNotice, createNotification } from '../support/notice-factories';
import { createFakeApp, renderApp } from '../support/render-app';
import { DOORS_ROUTE, renderHome, tapDoor } from '../support/render-home';

describe.each([
  ['with a cached account', true],
  ['without a cached account', false],
])('a cold start %s', (_description, isAccountCached) => {
  async function signInAndTerminate(options?) {
    const { adapters } = await renderApp(options);
    await screen.unmountAsync();
    if (!isAccountCached) await AsyncStorage.removeItem('foyer.queryCache');
    return adapters;
  }

  function signInWithSmartHome(smartHomeEnabled) {
    const community = createCommunity({ smartHomeEnabled, smartHomeUrl: 'https://home.test' });
    return signInAndTerminate({ memberships: [createMembership({ community })] });
  }

  it.each(['foyer:///(resident)/maintenance', 'foyer://maintenance'])(
    'opens the tab of %s',
    async (url) => {
      const adapters = await signInAndTerminate();

      await relaunchAppWithLink(adapters, url);

      expect(await screen.findByRole('tab', { name: 'Maintenance', selected: true })).toBeVisible();
    },
  );

  it.each(['resident', 'manager'])('opens a screen of both roles for a %s', async (role) => {
    const adapters = await signInAndTerminate({ memberships: [createMembership({ role })] });

    await relaunchAppWithLink(adapters, 'foyer:///settings');

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });

  it('returns from the link’s screen to Home in one step', async () => {
    await relaunchAppWithLink(await signInAndTerminate(), 'foyer:///settings');
    await screen.findByRole('button', { name: 'Sign out' });

    await act(async () => router.back());

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('keeps the link’s query', async () => {
    const adapters = await signInAndTerminate();

    await relaunchAppWithLink(adapters, 'foyer:///perks?segment=rewards');

    expect(await screen.findByRole('tab', { name: 'Rewards', selected: true })).toBeVisible();
  });

  it('opens Smart home while it is on', async () => {
    const adapters = await signInWithSmartHome(true);

    await relaunchAppWithLink(adapters, 'foyer:///smart-home');

    expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
  });

  it('cannot reach Smart home while it is off', async () => {
    const adapters = await signInWithSmartHome(false);

    await relaunchAppWithLink(adapters, 'foyer:///smart-home');
    await waitForTabs();
    // Flushes the effect that follows the link, and the router's action queue.
    await act(async () => {});

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(screen.queryByTestId('web-view', { includeHiddenElements: true })).toBeNull();
  });

  it('opens the subject of a tapped notification', async () => {
    const notice = createNotice({ title: 'Pool closed' });
    const adapters = await signInAndTerminate({
      replies: { 'GET /communities/{communityId}/notices/{noticeId}': notice },
    });
    const launchPayload = createNotification({
      subject: { kind: 'notice', id: notice.id },
      isRead: true,
    });

    await relaunchApp({
      ...adapters,
      notifications: createFakeNotificationCenter({ launchPayload }),
    });

    expect(await screen.findByRole('heading', { name: 'Pool closed' })).toBeOnTheScreen();
  });
});

it('opens the link that started the app after a sign-in', async () => {
  const { adapters } = await renderApp({
    isSignedIn: false,
    replies: {
      'POST /auth/codes': { channel: 'email', identifier: 'ana@example.com' },
      'POST /auth/sessions': { token: 'new-token', user: createUser() },
    },
  });
  await relaunchAppWithLink(adapters, 'foyer:///maintenance');

  await enterText('Email or phone number', 'ana@example.com');
  await pressButton('Continue');
  await enterText('6-digit code', '123456');

  expect(await screen.findByRole('tab', { name: 'Maintenance', selected: true })).toBeVisible();
});

describe('Home at a cold start', () => {
  /** Resolves once a cold start shows refetched doors. `api.requests` holds only that start's. */
  async function relaunchHome() {
    const door = createDoor();
    const app = await renderHome({ doors: [door] });
    await app.api.waitForRequest('POST /communities/{communityId}/ble-credentials');
    app.api.setReply(DOORS_ROUTE, createPage([{ ...door, name: 'Garage' }]));
    app.api.requests = [];
    await relaunchApp(app.adapters);
    await screen.findByText('Garage');
    return app;
  }

  it('opens a cached door before any response and before the socket connects', async () => {
    const { api, adapters } = await renderHome();
    for (const route of ['GET /users/me', 'GET /memberships', DOORS_ROUTE])
      api.setReply(route, withholdReply);
    await relaunchApp(adapters);

    await tapDoor();

    expect(await screen.findByText('Open')).toBeOnTheScreen();
  });

  it('requests only the memberships, the doors and the Home summary, once each', async () => {
    const { api } = await relaunchHome();

    expect(api.requests.map((request) => request.path).sort()).toEqual([
      `/communities/${COMMUNITY_ID}/doors`,
      `/communities/${COMMUNITY_ID}/home`,
      '/memberships',
    ]);
  });

  it('requests only the calls when the socket first connects', async () => {
    const { api, socket } = await relaunchHome();
    api.requests = [];

    await socket.simulateConnect();

    await api.waitForRequest('GET /calls');
    expect(api.requests.map((request) => request.path)).toEqual(['/calls']);
  });

  it('keeps the cached doors after a refetch has failed', async () => {
    const { api, socket, adapters } = await renderHome();
    api.setReply(DOORS_ROUTE, createErrorReply(429, { code: 'rate_limited', reason: 'Slow down' }));
    await socket.simulateEvent('doors:update', { communityId: COMMUNITY_ID });
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('foyer.queryCache')).toContain('rate_limited'),
    );

    await relaunchApp(adapters);

    expect(await screen.findByText('Main entrance')).toBeOnTheScreen();
  });
});

describe('the storage that release 0.1.0 wrote', () => {
  const [storedDoor] = JSON.parse(
    releasedStorage.asyncStorage['foyer.queryCache'],
  ).clientState.queries.find(({ queryKey }) => queryKey[0] === 'doors').state.data;

  /** Launches offline, an hour after the fixture was written. */
  async function launchWithReleasedStorage() {
    jest.useFakeTimers({ now: new Date('2027-01-08T04:46:00Z') });
    const { adapters, api } = createFakeApp();
    api.isReachable = false;
    await AsyncStorage.multiSet(Object.entries(releasedStorage.asyncStorage));
    for (const [key, value] of Object.entries(releasedStorage.secureStorage)) {
      await adapters.secureStorage.setItem(key, value);
    }
    await launchApp(adapters);
    await adapters.networkMonitor.simulateChange(false);
    return adapters;
  }

  it('fills Home', async () => {
    await launchWithReleasedStorage();

    expect(await screen.findByText('Hi, Ana')).toBeOnTheScreen();
    expect(screen.getByText('North 1001 · Maple Court')).toBeOnTheScreen();
    expect(screen.getByText('Main entrance')).toBeOnTheScreen();
    expect(screen.getByText('Pool closed')).toBeOnTheScreen();
  });

  it('opens a door over BLE', async () => {
    const { bleCentral } = await launchWithReleasedStorage();
    bleCentral.peripherals = [createFakeBleDoor(storedDoor)];

    await tapDoor();
    await act(async () => bleCentral.simulateAdvertisements());

    expect(await screen.findByText('Open')).toBeOnTheScreen();
  });
});

describe('fallback screens', () => {
  it('explains an unknown link', async () => {
    await renderApp({ path: '/no-such-screen' });

    expect(await screen.findByText('This link leads nowhere')).toBeOnTheScreen();
  });

  it('reports a render error and shows a screen with Retry', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const { api, socket, adapters } = await renderApp();
    api.setReply('GET /memberships', createPage([{ ...createMembership(), community: null }]));

    await socket.simulateEvent('memberships:update');

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(adapters.crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError));
    consoleError.mockRestore();
  });
});
