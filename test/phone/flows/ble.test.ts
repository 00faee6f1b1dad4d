import { FakeBleCentral } from '@foyer/mobile/test/support/fake-ble-central';
import { isSwitchOn, pressButton, toggleSwitch } from '@foyer/mobile/test/support/interactions';
import { screen, waitFor } from '@testing-library/react-native';
import { backend } from '../support/backend';
import { renderPhone } from '../support/render-phone';

/** Links the phone's fake radio to the in-memory peripheral of the door's real controller. */
async function createLinkedPeripheral(door) {
  const advertisement = await backend.runCommand('receiveBleAdvertisement', door.id);
  return {
    deviceId: 'AA:BB:CC:DD:EE:FF',
    rssi: -60,
    serviceUuids: advertisement.serviceUuids,
    manufacturerData: Uint8Array.from(advertisement.manufacturerData),
    openConnection: async () => {
      const index = await backend.runCommand('openBleConnection', door.id);
      return {
        readCharacteristic: async (name) =>
          Uint8Array.from(await backend.runCommand('readBleCharacteristic', index, name)),
        writeCharacteristic: (name, value) =>
          backend.runCommand('writeBleCharacteristic', index, name, [...value]),
      };
    },
  };
}

async function renderPhoneAtDoor() {
  const community = await backend.createCommunity();
  const resident = await community.createResident();
  const door = await community.createOnlineDoor({ name: 'Main entrance' });
  const { adapters } = await renderPhone(backend, { user: resident });
  adapters.bleCentral.peripherals = [await createLinkedPeripheral(door)];
  await waitFor(() => expect(adapters.secureStorage.items.has('foyer.ble.keyPair')).toBe(true));
  const listEvents = async () =>
    (await community.manager.get(`${community.path}/access-events`)).body.items;
  return { community, resident, door, adapters, listEvents };
}

it('acceptance 12: without Bluetooth permission, auto-unlock shows the banner and stays off', async () => {
  const resident = await (await backend.createCommunity()).createResident();
  const bleCentral = new FakeBleCentral();
  bleCentral.permissions.bluetooth = 'denied';
  await renderPhone(backend, { user: resident, path: '/settings', adapters: { bleCentral } });

  await toggleSwitch('Auto-unlock');

  expect(await screen.findByText('Auto-unlock needs Bluetooth permission')).toBeOnTheScreen();
  expect(isSwitchOn('Auto-unlock')).toBe(false);
  expect((await resident.get('/memberships')).body.items).toMatchObject([{ bleAutoUnlock: false }]);
});

it('opens a door while the API is stopped', async () => {
  const { door } = await renderPhoneAtDoor();
  await backend.stopApi();

  await pressButton('Main entrance, Offline – BLE only');

  await screen.findByText('Open');
  expect(await door.getPulseCount()).toBe(1);
});

it('logs an offline opening once, with its own time, although the controller restarts', async () => {
  const { resident, door, listEvents } = await renderPhoneAtDoor();
  await backend.stopApi();
  const tappedAtMs = Date.now();
  await pressButton('Main entrance, Offline – BLE only');
  await screen.findByText('Open');
  const openedAtMs = Date.now();

  await door.startController();
  await backend.startApi();
  await waitFor(async () => expect(await listEvents()).not.toEqual([]));
  await door.startController();
  await door.waitUntilOnline();

  const events = await listEvents();
  expect(events).toMatchObject([
    { method: 'ble', result: 'granted', relayStatus: 'pulsed', userId: resident.userId },
  ]);
  // The controller's clock trails the API's by the delay of a reply.
  expect(Date.parse(events[0].at)).toBeGreaterThan(tappedAtMs - 10_000);
  expect(Date.parse(events[0].at)).toBeLessThanOrEqual(openedAtMs);
  expect(await door.getPulseCount()).toBe(1);
});

it('denies the offline phone of a resident who moved out while the controller was down', async () => {
  const { community, resident, door, adapters, listEvents } = await renderPhoneAtDoor();
  adapters.apiTransport.createSocketConnection.mock.results.at(-1).value.disconnect();
  adapters.apiTransport.fetch.mockRejectedValue(new TypeError('fetch failed'));
  await door.stopController();
  await community.manager.delete(`${community.path}/memberships/${resident.membershipId}`);
  await door.startController();
  await door.waitUntilOnline();

  await pressButton('Main entrance, Offline – BLE only');

  expect(await screen.findByText('Your access to this door was removed')).toBeOnTheScreen();
  expect(await door.getPulseCount()).toBe(0);
  await waitFor(async () =>
    expect(await listEvents()).toMatchObject([
      { method: 'ble', result: 'denied', reason: 'revoked' },
    ]),
  );
});
