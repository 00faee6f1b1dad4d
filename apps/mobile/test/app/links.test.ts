import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccessEvent, createDoor, createUser } from '../support/factories';
import { createPage } from '../support/fake-api';
import { enterText, pressAlertButton, pressButton } from '../support/interactions';
import { relaunchApp, simulateLink } from '../support/launch-app';
import { renderApp } from '../support/render-app';
import { UNLOCK_ROUTE } from '../support/render-home';

describe('launcher shortcuts', () => {
  async function renderWithShortcuts(options?) {
    const app = await renderApp({
      doors: [createDoor({ id: 'main-entrance' }), createDoor({ id: 'garage', name: 'Garage' })],
      replies: { [UNLOCK_ROUTE]: createAccessEvent() },
      ...options,
    });
    const launcher = app.adapters.launcherShortcuts;
    await waitFor(() => expect(launcher.shortcuts).toHaveLength(2));
    return { ...app, launcher, garageShortcut: launcher.shortcuts[1] };
  }

  function relaunchWithPress(adapters, press) {
    adapters.launcherShortcuts.launchPress = press;
    return relaunchApp(adapters);
  }

  function waitForNewToken(launcher, { token }) {
    return waitFor(() => expect(launcher.shortcuts[0].token).not.toBe(token));
  }

  it('list the most tapped door first', async () => {
    const { launcher } = await renderWithShortcuts();

    await pressButton(/^Garage/);

    const titles = launcher.shortcuts.map(({ title }) => title);
    expect(titles).toEqual(['Open Garage', 'Open Main entrance']);
  });

  it('open their door over the current screen', async () => {
    const { launcher, garageShortcut } = await renderWithShortcuts({ path: '/edit-profile' });

    await launcher.simulatePress(garageShortcut);

    await screen.findByText('Garage is open');
    expect(screen.getByLabelText('Full name')).toBeVisible();
  });

  it('open their door when the press starts the app', async () => {
    const { adapters, garageShortcut } = await renderWithShortcuts();

    await relaunchWithPress(adapters, garageShortcut);

    expect(await screen.findByText('Garage is open')).toBeOnTheScreen();
  });

  it('wait for doors that are not cached', async () => {
    const { adapters, garageShortcut } = await renderWithShortcuts();
    await screen.unmountAsync();
    await AsyncStorage.removeItem('foyer.queryCache');

    await relaunchWithPress(adapters, garageShortcut);

    expect(await screen.findByText('Garage is open')).toBeOnTheScreen();
  });

  it('open nothing when a later start repeats the press', async () => {
    const { adapters, api, launcher, garageShortcut } = await renderWithShortcuts();
    await launcher.simulatePress(garageShortcut);
    await screen.findByText('Garage is open');
    const [currentShortcut] = launcher.shortcuts;

    await relaunchWithPress(adapters, garageShortcut);

    await waitForNewToken(launcher, currentShortcut);
    expect(api.getRequests(UNLOCK_ROUTE)).toHaveLength(1);
  });

  it('open nothing when the doors take 11 s to load', async () => {
    const { adapters, api, garageShortcut } = await renderWithShortcuts();
    await screen.unmountAsync();
    await AsyncStorage.removeItem('foyer.queryCache');
    let sendDoors: (doors: unknown) => void;
    const doors = new Promise((resolve) => {
      sendDoors = resolve;
    });
    api.setReply('GET /communities/{communityId}/doors', () => doors);
    await relaunchWithPress(adapters, garageShortcut);
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('foyer.shortcutToken')).not.toBe(garageShortcut.token),
    );

    const getNow = Date.now;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => getNow() + 11_000);
    sendDoors(createPage([createDoor({ id: 'garage', name: 'Garage' })]));

    await screen.findByText('That took too long. Tap Garage to open it.');
    clock.mockRestore();
    expect(api.getRequests(UNLOCK_ROUTE)).toEqual([]);
  });

  it('open nothing after a sign-in that followed the press', async () => {
    const { adapters, api, launcher, socket, garageShortcut } = await renderWithShortcuts();
    await socket.simulateRejectedToken();
    await relaunchWithPress(adapters, garageShortcut);
    api.setReply('POST /auth/codes', { channel: 'email', identifier: 'ana@example.com' });
    api.setReply('POST /auth/sessions', { token: 'next-token', user: createUser() });

    await enterText('Email or phone number', 'ana@example.com');
    await pressButton('Continue');
    await enterText('6-digit code', '123456');

    await waitForNewToken(launcher, garageShortcut);
    expect(api.getRequests(UNLOCK_ROUTE)).toEqual([]);
  });

  it('open nothing for a press without their token', async () => {
    const { api, launcher, garageShortcut } = await renderWithShortcuts();

    await launcher.simulatePress({ id: 'garage', token: undefined });

    await waitForNewToken(launcher, garageShortcut);
    expect(api.getRequests(UNLOCK_ROUTE)).toEqual([]);
  });

  it('have no link that opens a door', async () => {
    const { api, garageShortcut } = await renderWithShortcuts();

    await simulateLink(`foyer:///doors/garage/unlock?token=${garageShortcut.token}`);

    await screen.findByText('This link leads nowhere');
    expect(api.getRequests(UNLOCK_ROUTE)).toEqual([]);
  });

  it('are removed at sign-out', async () => {
    const { launcher, socket } = await renderWithShortcuts();

    await socket.simulateRejectedToken();

    expect(launcher.shortcuts).toEqual([]);
  });
});

describe('a link to a tab', () => {
  async function openLinkOverForm(url) {
    await renderApp({
      path: '/edit-profile',
      replies: { 'GET /communities/{communityId}/rewards': createPage([]) },
    });
    await enterText('Full name', 'Ana Ortiz');
    await simulateLink(url);
  }

  it.each([
    ['foyer://', 'Home'],
    ['foyer://maintenance', 'Maintenance'],
    ['foyer:///perks?segment=rewards', 'Rewards'],
  ])('%s closes a form instead of opening tabs above it', async (url, expectedTabName) => {
    await openLinkOverForm(url);

    await pressAlertButton('Discard');

    await screen.findByRole('tab', { name: expectedTabName, selected: true });
    expect(screen.getAllByLabelText('Home', { hidden: true })).toHaveLength(1);
  });

  it('keeps its segment through a visit to another tab', async () => {
    await openLinkOverForm('foyer:///perks?segment=rewards');
    await pressAlertButton('Discard');
    await screen.findByRole('tab', { name: 'Rewards', selected: true });
    fireEvent.press(screen.getByRole('tab', { name: 'Home' }));
    await screen.findByRole('tab', { name: 'Home', selected: true });

    fireEvent.press(screen.getByRole('tab', { name: 'Perks' }));

    expect(await screen.findByRole('tab', { name: 'Rewards' })).toBeSelected();
  });

  it('leaves the form open after Keep editing', async () => {
    await openLinkOverForm('foyer://maintenance');

    await pressAlertButton('Keep editing');

    expect(screen.getByDisplayValue('Ana Ortiz')).toBeVisible();
  });
});
