import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { createAccessEvent } from '../support/factories';
import { createPage } from '../support/fake-api';
import { isSwitchOn, pressButton, simulateAppState, toggleSwitch } from '../support/interactions';
import { relaunchInBackground } from '../support/launch-app';
import { renderBleApp } from '../support/render-ble-app';
import { MEMBERSHIP_ROUTE, tapDoor, UNLOCK_ROUTE } from '../support/render-home';

const BLUETOOTH_BANNER = 'Auto-unlock needs Bluetooth permission';
const ADVERTISING_INTERVAL_MS = 250;

const SYSTEMS = Platform.select({
  ios: [{ name: 'iOS', prompts: ['location'], serviceTypes: undefined, needsLocationOn: false }],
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

async function renderScanningApp(options) {
  const app = await renderBleApp({ bleAutoUnlock: true, ...options });
  await waitFor(() => expect(app.central.scan).not.toBeNull());
  return app;
}

async function waitUntilStopped({ bleCentral, foregroundService }) {
  await waitFor(() => expect(bleCentral.scan).toBeNull());
  await waitFor(() => expect(foregroundService.status).toBeNull());
}

/** Requires fake timers. In the background, iOS reports a door only when a scan starts. */
async function simulateAdvertising(central, durationMs) {
  const reportsDuplicates = Platform.OS === 'android' || AppState.currentState === 'active';
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += ADVERTISING_INTERVAL_MS) {
    await act(async () => {
      if (reportsDuplicates) central.simulateAdvertisements();
      jest.advanceTimersByTime(ADVERTISING_INTERVAL_MS);
    });
  }
}

describe.each(SYSTEMS)(
  'on $name',
  ({ androidApiLevel, prompts, serviceTypes, needsLocationOn }) => {
    it('asks for the permissions that the system needs', async () => {
      const permissions = { bluetooth: 'undetermined', location: 'undetermined' };
      const { central } = await renderBleApp({ path: '/settings', androidApiLevel, permissions });

      await toggleSwitch('Auto-unlock');

      expect(central.requestedPermissions).toEqual(prompts);
    });

    it('runs the foreground service that the system needs', async () => {
      const { adapters } = await renderScanningApp({ androidApiLevel });

      expect(adapters.foregroundService.status?.types).toEqual(serviceTypes);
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
  it('saves the setting, which starts the scan', async () => {
    const { api, central } = await renderBleApp({ path: '/settings' });

    await toggleSwitch('Auto-unlock');

    expect((await api.waitForRequest(MEMBERSHIP_ROUTE)).body).toEqual({ bleAutoUnlock: true });
    await waitFor(() => expect(central.scan).not.toBeNull());
  });

  it('stays off without location permission', async () => {
    await renderBleApp({ path: '/settings', permissions: { location: 'denied' } });

    await toggleSwitch('Auto-unlock');

    expect(await screen.findByText('Auto-unlock needs location permission')).toBeOnTheScreen();
    expect(isSwitchOn('Auto-unlock')).toBe(false);
  });

  it('turns off when the permission is withdrawn later', async () => {
    const { adapters, central } = await renderScanningApp({ path: '/settings' });
    central.permissions.bluetooth = 'denied';

    await simulateAppState('active');

    expect(isSwitchOn('Auto-unlock')).toBe(false);
    await waitUntilStopped(adapters);
  });

  it('stops the scan and the service when it is turned off', async () => {
    const { adapters } = await renderScanningApp({ path: '/settings' });

    await toggleSwitch('Auto-unlock');

    await waitUntilStopped(adapters);
  });
});

describe('the banner', () => {
  it('links to the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderBleApp({ bleAutoUnlock: true, permissions: { location: 'denied' } });

    await pressButton('Open phone settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('shows on Home while Bluetooth is off', async () => {
    const { central } = await renderScanningApp();

    await act(async () => central.simulateState('off'));

    expect(await screen.findByText('Bluetooth is off')).toBeOnTheScreen();
  });

  it('is removed when Bluetooth is back on and the scan resumes', async () => {
    const { central } = await renderScanningApp();
    await act(async () => central.simulateState('off'));

    await act(async () => central.simulateState('on'));

    expect(screen.queryByText('Bluetooth is off')).toBeNull();
    expect(central.scan).not.toBeNull();
  });

  it('is removed when the member stops using auto-unlock', async () => {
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

    await simulateAdvertising(central, 5000);

    expect(screen.getByText('Open')).toBeOnTheScreen();
    expect(peripheral.pulseCount).toBe(1);
    expect(api.getRequests(UNLOCK_ROUTE)).toEqual([]);
  });

  it('does not open it after a tap', async () => {
    const { api, central, peripheral } = await renderScanningApp();
    api.setReply(UNLOCK_ROUTE, createAccessEvent());
    await tapDoor();
    await screen.findByText('Open');
    jest.useFakeTimers();

    await simulateAdvertising(central, 5000);

    expect(peripheral.pulseCount).toBe(0);
  });

  it('opens it after another dwell when the first connection fails', async () => {
    const { central, peripheral } = await renderScanningApp();
    jest.spyOn(central, 'connectDevice').mockRejectedValueOnce(new Error('GATT error 133'));
    jest.useFakeTimers();

    await simulateAdvertising(central, 6000);

    expect(peripheral.pulseCount).toBe(1);
  });

  it('renews a three-day-old credential and opens it on a background wake', async () => {
    const { adapters, central, peripheral } = await renderScanningApp();
    jest.useFakeTimers({ now: Date.now() + 3 * 86_400_000 });

    await relaunchInBackground(adapters);
    await simulateAdvertising(central, 10_000);

    expect(peripheral.pulseCount).toBe(1);
  });

  it('does not open it again in three minutes after a background relaunch', async () => {
    const { adapters, central, peripheral } = await renderScanningApp();
    jest.useFakeTimers();
    await simulateAdvertising(central, 3000);

    await relaunchInBackground(adapters);
    await simulateAdvertising(central, 180_000);

    expect(peripheral.pulseCount).toBe(1);
  });

  it('does not open it again after an hour in which the app was not running', async () => {
    const { adapters, central, peripheral } = await renderScanningApp();
    jest.useFakeTimers();
    await simulateAdvertising(central, 3000);
    jest.setSystemTime(Date.now() + 3_600_000);

    await relaunchInBackground(adapters);
    await simulateAdvertising(central, 10_000);

    expect(peripheral.pulseCount).toBe(1);
  });

  it('opens it right after a relaunch when the phone had left it before', async () => {
    const { adapters, central, peripheral } = await renderScanningApp();
    jest.useFakeTimers();
    await simulateAdvertising(central, 3000);
    jest.setSystemTime(Date.now() + 3_600_000);
    await simulateAppState('active');

    await relaunchInBackground(adapters);
    await simulateAdvertising(central, 10_000);

    expect(peripheral.pulseCount).toBe(2);
  });

  it.each([
    [0, 1],
    [50, 2],
  ])(
    'after %i s out of range and a minute without Bluetooth, has pulsed %i times',
    async (outOfRangeS, expectedPulseCount) => {
      const { central, peripheral } = await renderScanningApp();
      jest.useFakeTimers();
      await simulateAdvertising(central, 3000);
      const nearRssi = peripheral.rssi;
      peripheral.rssi = -100;
      await act(() => jest.advanceTimersByTimeAsync(outOfRangeS * 1000));
      peripheral.rssi = nearRssi;

      await act(async () => central.simulateState('off'));
      await act(() => jest.advanceTimersByTimeAsync(60_000));
      await act(async () => central.simulateState('on'));
      await simulateAdvertising(central, 5000);

      expect(peripheral.pulseCount).toBe(expectedPulseCount);
    },
  );

  it('stops scanning after the last membership has ended', async () => {
    const { adapters, api, socket } = await renderScanningApp();
    api.setReply('GET /memberships', createPage([]));

    await socket.simulateEvent('memberships:update');

    await waitUntilStopped(adapters);
  });
});

if (Platform.OS === 'android') {
  describe('the scan mode', () => {
    async function scanAtRssi(rssi) {
      const { central, peripheral } = await renderBleApp({ path: '/settings' });
      peripheral.rssi = rssi;
      await toggleSwitch('Auto-unlock');
      await waitFor(() => expect(central.scan).not.toBeNull());
      jest.useFakeTimers();
      await simulateAdvertising(central, 1000);
      return { central, peripheral };
    }

    it('is low power while the door is far', async () => {
      const { central } = await scanAtRssi(-95);

      expect(central.scan.mode).toBe('lowPower');
    });

    it('is low latency once the door is near', async () => {
      const { central } = await scanAtRssi(-80);

      expect(central.scan.mode).toBe('lowLatency');
    });

    it('returns to low power beside a door that has opened', async () => {
      const { central } = await scanAtRssi(-60);

      await simulateAdvertising(central, 25_000);

      expect(central.scan.mode).toBe('lowPower');
    });
  });
}
