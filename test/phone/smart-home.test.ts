import { pressButton, toggleSwitch } from '@foyer/mobile/test/support/interactions';
import { relaunchApp, waitForTabs } from '@foyer/mobile/test/support/launch-app';
import { screen, waitFor } from '@testing-library/react-native';
import { renderPhone } from './render-phone';
import { backend } from './support/shared-backend';

async function createSmartHomeCommunity() {
  const community = await backend.createCommunity();
  const settings = { smartHomeEnabled: true, smartHomeUrl: 'https://home.example.com/' };
  await community.manager.patch(community.path, settings).expect(200);
  return community;
}

it('acceptance 11: a manager turns smartHomeEnabled off in Settings', async () => {
  const { manager, path } = await createSmartHomeCommunity();
  await renderPhone(backend, { user: manager, path: '/settings' });

  await pressButton('Smart home tab, On');
  await toggleSwitch('Show the tab');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Smart home tab, Off' });
  expect((await manager.get(path)).body.smartHomeEnabled).toBe(false);
});

it('acceptance 11: after a restart, a resident no longer sees the Smart home tab', async () => {
  const community = await createSmartHomeCommunity();
  const { adapters } = await renderPhone(backend, { user: await community.createResident() });
  await screen.findByRole('tab', { name: 'Smart home' });
  // Without the live update, the stored membership still has the flag on at the next launch.
  const { socket } = adapters.apiTransport.createSocketConnection.mock.results.at(-1).value;
  socket.off('memberships:update');

  await community.manager.patch(community.path, { smartHomeEnabled: false }).expect(200);
  await relaunchApp(adapters);

  await waitForTabs();
  await waitFor(() =>
    expect(screen.queryByRole('tab', { name: 'Smart home' })).not.toBeOnTheScreen(),
  );
});
