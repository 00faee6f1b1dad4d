import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createCommunity, createMembership, createUser } from './support/factories';
import { createFakeNotificationCenter } from './support/fake-notification-center';
import { enterText, pressButton } from './support/interactions';
import { relaunchApp, relaunchAppWithLink, waitForTabs } from './support/launch-app';
import { createNotice, createNotification } from './support/notice-factories';
import { renderApp } from './support/render-app';

describe.each([
  ['with a cached account', true],
  ['without a cached account', false],
])('a cold start %s', (_description, isAccountCached) => {
  async function signInAndQuit(options?) {
    const { adapters } = await renderApp(options);
    await screen.unmountAsync();
    if (!isAccountCached) await AsyncStorage.removeItem('foyer.queryCache');
    return adapters;
  }

  function signInWithSmartHome(smartHomeEnabled) {
    const community = createCommunity({ smartHomeEnabled, smartHomeUrl: 'https://home.test' });
    return signInAndQuit({ memberships: [createMembership({ community })] });
  }

  it.each(['foyer:///(resident)/maintenance', 'foyer://maintenance'])(
    'opens the tab of %s',
    async (url) => {
      const adapters = await signInAndQuit();

      await relaunchAppWithLink(adapters, url);

      expect(await screen.findByRole('tab', { name: 'Maintenance', selected: true })).toBeVisible();
    },
  );

  it.each(['resident', 'manager'])('opens a screen of both roles for a %s', async (role) => {
    const adapters = await signInAndQuit({ memberships: [createMembership({ role })] });

    await relaunchAppWithLink(adapters, 'foyer:///settings');

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });

  it('returns from the link’s screen to Home in one step', async () => {
    await relaunchAppWithLink(await signInAndQuit(), 'foyer:///settings');
    await screen.findByRole('button', { name: 'Sign out' });

    await act(async () => router.back());

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('keeps the link’s query', async () => {
    const adapters = await signInAndQuit();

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
    const adapters = await signInAndQuit({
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
