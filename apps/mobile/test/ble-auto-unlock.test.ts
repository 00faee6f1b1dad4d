import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { useSessionStore } from '../src/features/auth/session-store';
import { clearBleData, resumeAutoUnlock } from '../src/features/ble/ble-runtime';
import { createAccessEvent } from './support/factories';
import { createFakeDeviceAdapters } from './support/fake-adapters';
import { createPage } from './support/fake-api';
import { pressButton, simulateAppState, toggleSwitch } from './support/interactions';
import { MEMBERSHIP_ROUTE, renderBleApp, UNLOCK_ROUTE } from './support/render-ble-app';

const BLUETOOTH_BANNER = 'Auto-unlock needs Bluetooth permission';
const ADVERTISING_INTERVAL_MS = 250;

const SYSTEMS = Platform.select({
  ios: [{ name: 'iOS', prompts: ['location'], serviceTypes: null, needsLocationOn: false }],
  android: [
    {
      name: 'Android 11',
      androidApiLevel: 30,
      prompts: ['location'],
      serviceTypes: ['connectedDevice', 'location'],
      needsLocationOn: true,
    },
    {
      name: 'Android 12',
      androidApiLevel: 31,
      prompts: ['nearbyDevices', 'location'],
      serviceTypes: ['connectedDevice'],
      needsLocationOn: false,
    },
  ],
});

function isSwitchOn() {
  const { props } = screen.getByLabelText('Auto-unlock');
  return props.value ?? props.on;
}

async function renderScanningApp(options) {
  const app = await renderBleApp({ bleAutoUnlock: true, ...options });
  await waitFor(() => expect(app.central.scan).not.toBeNull());
  return app;
}

/** Requires fake timers. In the background, iOS reports a door only when a scan starts. */
async function advertiseFor(central, durationMs) {
  const reportsDuplicates = Platform.OS === 'android' || AppState.currentState === 'active';
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += ADVERTISING_INTERVAL_MS) {
    await act(async () => {
      if (reportsDuplicates) central.simulateAdvertisements();
      jest.advanceTimersByTime(ADVERTISING_INTERVAL_MS);
    });
  }
}

/** Ends the app, and starts only what the entry point starts: no component is mounted. */
async function relaunchInBackground(adapters) {
  await screen.unmountAsync();
  await clearBleData(createFakeDeviceAdapters());
  useSessionStore.setState(useSessionStore.getInitialState());
  AppState.currentState = 'background';
  await resumeAutoUnlock(adapters);
}

describe.each(SYSTEMS)(
  'on $name',
  ({ androidApiLevel, prompts, serviceTypes, needsLocationOn }) => {
    it('asks for the permissions, saves the switch and starts scanning', async () => {
      const permissions = { bluetooth: 'undetermined', location: 'undetermined' };
      const { api, central } = await renderBleApp({
        path: '/settings',
        androidApiLevel,
        permissions,
      });

      await toggleSwitch('Auto-unlock');

      expect((await api.waitForRequest(MEMBERSHIP_ROUTE)).body).toEqual({ bleAutoUnlock: true });
      expect(central.requestedPermissions).toEqual(prompts);
      await waitFor(() => expect(central.scan).not.toBeNull());
    });

    it('runs the foreground service that the system needs', async () => {
      const { central } = await renderScanningApp({ androidApiLevel });

      expect(central.foregroundServiceTypes).toEqual(serviceTypes);
    });

    it('asks for Location to be on only where a scan needs it', async () => {
      const { central } = await renderScanningApp({ androidApiLevel });
      central.isLocationOn = false;

      await simulateAppState('active');

      expect(screen.queryByText('Location is off') !== null).toBe(needsLocationOn);
    });
  },
);

describe('the switch', () => {
  it('stays off and links to the system settings without location permission', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderBleApp({ path: '/settings', permissions: { location: 'denied' } });

    await toggleSwitch('Auto-unlock');
    await pressButton('Open phone settings');

    expect(screen.getByText('Auto-unlock needs location permission')).toBeOnTheScreen();
    expect([isSwitchOn(), openSettings.mock.calls.length]).toEqual([false, 1]);
  });

  it('turns off when the permission is withdrawn later', async () => {
    const { central } = await renderScanningApp({ path: '/settings' });
    central.permissions.bluetooth = 'denied';

    await simulateAppState('active');

    expect([isSwitchOn(), central.scan, central.foregroundServiceTypes]).toEqual([
      false,
      null,
      null,
    ]);
  });

  it('stops the scan and the service when it is turned off', async () => {
    const { central } = await renderScanningApp({ path: '/settings' });

    await toggleSwitch('Auto-unlock');

    await waitFor(() =>
      expect([central.scan, central.foregroundServiceTypes]).toEqual([null, null]),
    );
  });
});

describe('the banner', () => {
  it('shows on Home while Bluetooth is off', async () => {
    const { central } = await renderScanningApp();

    await act(async () => central.simulateState('off'));

    expect(await screen.findByText('Bluetooth is off')).toBeOnTheScreen();
  });

  it('goes, and the scan resumes, when Bluetooth is back on', async () => {
    const { central } = await renderScanningApp();
    await act(async () => central.simulateState('off'));

    await act(async () => central.simulateState('on'));

    expect(screen.queryByText('Bluetooth is off')).toBeNull();
    expect(central.scan).not.toBeNull();
  });

  it('goes when the member stops using auto-unlock', async () => {
    await renderBleApp({
      path: '/settings',
      bleAutoUnlock: true,
      permissions: { bluetooth: 'denied' },
    });
    await screen.findAllByText(BLUETOOTH_BANNER);

    await pressButton(/^Stop using auto-unlock/);

    await waitFor(() => expect(screen.queryAllByText(BLUETOOTH_BANNER)).toHaveLength(0));
  });
});

describe('beside a door', () => {
  it('opens it once over BLE, and never over HTTP', async () => {
    const { api, central, peripheral } = await renderScanningApp();
    jest.useFakeTimers();

    await advertiseFor(central, 5000);

    expect(screen.getByText('Open')).toBeOnTheScreen();
    expect([peripheral.pulseCount, api.getRequests(UNLOCK_ROUTE)]).toEqual([1, []]);
  });

  it('does not open it after a tap', async () => {
    const { api, central, peripheral } = await renderScanningApp();
    api.setReply(UNLOCK_ROUTE, createAccessEvent());
    await pressButton(/^Main entrance/);
    await screen.findByText('Open');
    jest.useFakeTimers();

    await advertiseFor(central, 5000);

    expect(peripheral.pulseCount).toBe(0);
  });

  it('opens it after another dwell when the first connection fails', async () => {
    const { central, peripheral } = await renderScanningApp();
    jest.spyOn(central, 'connectDevice').mockRejectedValueOnce(new Error('GATT error 133'));
    jest.useFakeTimers();

    await advertiseFor(central, 6000);

    expect(peripheral.pulseCount).toBe(1);
  });

  it('renews a three-day-old credential and opens it on a background wake', async () => {
    const { adapters, central, peripheral } = await renderScanningApp();
    jest.useFakeTimers({ now: Date.now() + 3 * 86_400_000 });

    await relaunchInBackground(adapters);
    await advertiseFor(central, 10_000);

    expect(peripheral.pulseCount).toBe(1);
  });

  it('does not open it again in three minutes after a background relaunch', async () => {
    const { adapters, central, peripheral } = await renderScanningApp();
    jest.useFakeTimers();
    await advertiseFor(central, 3000);

    await relaunchInBackground(adapters);
    await advertiseFor(central, 180_000);

    expect(peripheral.pulseCount).toBe(1);
  });

  it('stops scanning after the last membership has ended', async () => {
    const { api, socket, central } = await renderScanningApp();
    api.setReply('GET /memberships', createPage([]));

    await socket.simulateEvent('memberships:update');

    await waitFor(() =>
      expect([central.scan, central.foregroundServiceTypes]).toEqual([null, null]),
    );
  });
});
