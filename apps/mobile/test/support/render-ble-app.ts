import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createDoor, createMembership } from './factories';
import { createPage } from './fake-api';
import { FakeBleCentral } from './fake-ble-central';
import { createBleCredential, createFakeBleDoor } from './fake-ble-door';
import { renderApp } from './render-app';
import { MEMBERSHIP_ROUTE } from './render-home';

export const CREDENTIALS_ROUTE = 'POST /communities/{communityId}/ble-credentials';

const versionDescriptor = Object.getOwnPropertyDescriptor(Platform, 'Version');

afterEach(() => {
  Object.defineProperty(Platform, 'Version', versionDescriptor);
});

/** Renders the app beside one door, and resolves once that door's credential is stored. */
export async function renderBleApp({
  bleAutoUnlock = false,
  permissions = {},
  androidApiLevel = 34,
  path,
} = {}) {
  Object.defineProperty(Platform, 'Version', { configurable: true, value: androidApiLevel });
  const door = createDoor();
  const peripheral = createFakeBleDoor(door);
  const central = new FakeBleCentral();
  central.peripherals = [peripheral];
  Object.assign(central.permissions, permissions);
  const membership = createMembership({ bleAutoUnlock });

  const app = await renderApp({
    path,
    doors: [door],
    memberships: [membership],
    adapters: { bleCentral: central },
    replies: {
      [MEMBERSHIP_ROUTE]: ({ body }) => Object.assign(membership, body),
      [CREDENTIALS_ROUTE]: async ({ body }) =>
        createPage([await createBleCredential(door, body.publicKey)]),
    },
  });
  await waitFor(() => expect(app.adapters.secureStorage.items.has('foyer.ble.keyPair')).toBe(true));
  return { ...app, central, door, peripheral };
}
