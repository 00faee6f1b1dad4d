import { screen, waitFor } from '@testing-library/react-native';
import { createAccessEvent, createDoor } from './support/factories';
import { pressButton } from './support/interactions';
import { relaunchApp, relaunchAppWithLink } from './support/launch-app';
import { renderApp } from './support/render-app';
import { UNLOCK_ROUTE } from './support/render-home';

describe('launcher shortcuts', () => {
  async function renderWithShortcuts() {
    const app = await renderApp({
      doors: [createDoor({ id: 'main-entrance' }), createDoor({ id: 'garage', name: 'Garage' })],
      replies: { [UNLOCK_ROUTE]: createAccessEvent() },
    });
    const launcher = app.adapters.launcherShortcuts;
    await waitFor(() => expect(launcher.shortcuts).toHaveLength(2));
    return { ...app, launcher, garageShortcut: launcher.shortcuts[1] };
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

  it('open their door in one press', async () => {
    const { launcher, garageShortcut } = await renderWithShortcuts();

    await launcher.simulatePress(garageShortcut);

    expect(await screen.findByText('Garage is open')).toBeOnTheScreen();
  });

  it('open their door when the press starts the app', async () => {
    const { adapters, launcher, garageShortcut } = await renderWithShortcuts();
    launcher.launchPress = garageShortcut;

    await relaunchApp(adapters);

    expect(await screen.findByText('Garage is open')).toBeOnTheScreen();
  });

  it('open nothing when a later start repeats the press', async () => {
    const { adapters, api, launcher, garageShortcut } = await renderWithShortcuts();
    await launcher.simulatePress(garageShortcut);
    await screen.findByText('Garage is open');
    const [currentShortcut] = launcher.shortcuts;
    launcher.launchPress = garageShortcut;

    await relaunchApp(adapters);

    await waitForNewToken(launcher, currentShortcut);
    expect(api.getRequests(UNLOCK_ROUTE)).toHaveLength(1);
  });

  it('open nothing for a press without their token', async () => {
    const { api, launcher, garageShortcut } = await renderWithShortcuts();

    await launcher.simulatePress({ id: 'garage', token: undefined });

    await waitForNewToken(launcher, garageShortcut);
    expect(api.getRequests(UNLOCK_ROUTE)).toEqual([]);
  });

  it('have no link that opens a door', async () => {
    const { adapters, api, garageShortcut } = await renderWithShortcuts();

    await relaunchAppWithLink(
      adapters,
      `foyer:///doors/garage/unlock?token=${garageShortcut.token}`,
    );

    await screen.findByText('This link leads nowhere');
    expect(api.getRequests(UNLOCK_ROUTE)).toEqual([]);
  });

  it('are removed at sign-out', async () => {
    const { launcher, socket } = await renderWithShortcuts();

    await socket.simulateRejectedToken();

    expect(launcher.shortcuts).toEqual([]);
  });
});
