import { screen, waitFor } from '@testing-library/react-native';
import { writeSession } from '../../src/features/auth/session-storage';
import { COMMUNITY_ID, createDoor } from '../support/factories';
import { createErrorReply, createPage, withholdReply } from '../support/fake-api';
import { createFakeBleDoor } from '../support/fake-ble-door';
import { advanceTime, pressButton, simulateAppState } from '../support/interactions';
import { relaunchApp } from '../support/launch-app';
import { CREDENTIALS_ROUTE, renderBleApp } from '../support/render-ble-app';
import { tapDoor, UNLOCK_ROUTE } from '../support/render-home';

const HOUR_MS = 3_600_000;

async function renderOfflineApp(options) {
  const app = await renderBleApp(options);
  app.api.isReachable = false;
  await app.socket.simulateDisconnect();
  return app;
}

describe('an offline tap', () => {
  it('opens the door after a cold start, with auto-unlock off', async () => {
    const { adapters, peripheral } = await renderOfflineApp();
    await relaunchApp(adapters);
    await adapters.networkMonitor.simulateChange(false);

    await pressButton('Main entrance, Offline – BLE only');

    expect(await screen.findByText('Open')).toBeOnTheScreen();
    expect(peripheral.pulseCount).toBe(1);
  });

  it('says that the door is out of range when only another door is heard', async () => {
    const { central } = await renderOfflineApp();
    central.peripherals = [createFakeBleDoor(createDoor({ beaconMinor: 2 }))];
    jest.useFakeTimers();

    await tapDoor();
    await advanceTime(3000);

    expect(screen.getByText('Out of range. Move closer to the door.')).toBeOnTheScreen();
  });

  it('opens the door over BLE when the network drops requests silently', async () => {
    const { api, socket, peripheral } = await renderBleApp();
    api.setReply('GET /time', withholdReply);
    await socket.simulateDisconnect();
    jest.useFakeTimers();

    await tapDoor();
    await advanceTime(2000);

    await screen.findByText('Open');
    expect(peripheral.pulseCount).toBe(1);
  });

  it('says that Bluetooth permission is missing', async () => {
    await renderOfflineApp({ permissions: { bluetooth: 'denied' } });

    await tapDoor();

    expect(await screen.findByText('Allow Bluetooth in your phone’s settings')).toBeOnTheScreen();
  });

  it('says that the credential expired after 24 hours', async () => {
    await renderOfflineApp();
    jest.useFakeTimers({ now: Date.now() + 24 * HOUR_MS });

    await tapDoor();

    expect(await screen.findByText(/^Bluetooth access expired/)).toBeOnTheScreen();
  });

  it.each([
    ['revoked', 'Your access to this door was removed'],
    ['unconfirmed', 'Door did not respond'],
  ])('shows the reason when the door answers %s', async (result, expectedReason) => {
    const { peripheral } = await renderOfflineApp();
    peripheral.result = result;

    await tapDoor();

    expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
  });

  it('sends no proof when the app was suspended while connecting', async () => {
    const { peripheral } = await renderOfflineApp();
    jest.useFakeTimers();
    const { openConnection } = peripheral;
    peripheral.openConnection = () => {
      jest.setSystemTime(Date.now() + 60_000);
      return openConnection();
    };

    await tapDoor();

    expect(await screen.findByText(/^Couldn’t connect/)).toBeOnTheScreen();
    expect(peripheral.pulseCount).toBe(0);
  });
});

describe('an online tap', () => {
  const createUnlockErrorReply = (code) =>
    createErrorReply(503, { code, reason: 'Door did not respond' });

  it.each(['door_offline', 'relay_failed'])('uses BLE after %s', async (code) => {
    const { api } = await renderBleApp();
    api.setReply(UNLOCK_ROUTE, createUnlockErrorReply(code));

    await tapDoor();

    expect(await screen.findByText('Open')).toBeOnTheScreen();
  });

  it('uses BLE when the network fails before an unlock request is sent', async () => {
    const { api, adapters } = await renderBleApp();
    api.isReachable = false;
    await relaunchApp(adapters);

    await pressButton('Main entrance, Tap to unlock');

    expect(await screen.findByText('Open')).toBeOnTheScreen();
  });

  it('does not use BLE when the relay may have pulsed', async () => {
    const { api, peripheral } = await renderBleApp();
    api.setReply(UNLOCK_ROUTE, createUnlockErrorReply('door_timeout'));
    jest.useFakeTimers();

    await tapDoor();
    await api.waitForRequest(UNLOCK_ROUTE);
    await advanceTime(5000);

    await screen.findByText('Door did not respond');
    expect(peripheral.pulseCount).toBe(0);
  });
});

describe('credentials', () => {
  it('are stored without touching Bluetooth, which would show its prompt', async () => {
    const { central } = await renderBleApp();

    expect(central.getState).not.toHaveBeenCalled();
    expect(central.stateListeners.size).toBe(0);
  });

  it('are not requested again while they are fresh', async () => {
    const { api, adapters } = await renderBleApp();

    await relaunchApp(adapters);
    await screen.findByText('Main entrance');
    await simulateAppState('active');

    expect(api.getRequests(CREDENTIALS_ROUTE)).toHaveLength(1);
  });

  it('are refreshed with the same key after an hour', async () => {
    const { api } = await renderBleApp();
    jest.useFakeTimers({ now: Date.now() + HOUR_MS });

    await simulateAppState('active');

    await waitFor(() => expect(api.getRequests(CREDENTIALS_ROUTE)).toHaveLength(2));
    const [firstRequest, secondRequest] = api.getRequests(CREDENTIALS_ROUTE);
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('are refreshed when a door is added', async () => {
    const { api, socket, door } = await renderBleApp();
    api.setReply('GET /communities/{communityId}/doors', createPage([door, createDoor()]));

    await socket.simulateEvent('doors:update', { communityId: COMMUNITY_ID });

    await waitFor(() => expect(api.getRequests(CREDENTIALS_ROUTE)).toHaveLength(2));
  });

  it('are deleted when the session ends', async () => {
    const { adapters, socket } = await renderBleApp();

    await socket.simulateRejectedToken();

    await waitFor(() => expect([...adapters.secureStorage.items.keys()]).toEqual([]));
  });

  it('are not used by another session that finds them in the keychain', async () => {
    const { adapters } = await renderOfflineApp();
    await writeSession(adapters, { origin: 'https://foyer.test', token: 'token-after-reinstall' });
    await relaunchApp(adapters);
    await adapters.networkMonitor.simulateChange(false);

    await tapDoor();

    expect(await screen.findByText('Go online once to set up Bluetooth entry')).toBeOnTheScreen();
  });
});
