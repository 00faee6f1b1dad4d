import { createApiTransport } from '@foyer/mobile/src/adapters/api-transport';
import { createFakeDeviceAdapters } from '@foyer/mobile/test/support/fake-adapters';
import { pressButton } from '@foyer/mobile/test/support/interactions';
import { launchApp, openRoute, waitForTabs } from '@foyer/mobile/test/support/launch-app';
import { screen, waitFor } from '@testing-library/react-native';

/**
 * Renders the whole app against `backend`. With `user`, a member that the backend created, it
 * resolves once that user is on Home (or on `path`) with a connected socket.
 */
export async function renderPhone(backend, { user, path, adapters: adapterOverrides } = {}) {
  const apiTransport = createApiTransport(backend.apiUrl);
  const createConnection = jest.spyOn(apiTransport, 'createSocketConnection');
  jest.spyOn(apiTransport, 'fetch');
  const adapters = { ...createFakeDeviceAdapters(), apiTransport, ...adapterOverrides };

  await launchApp(adapters, user?.token);
  if (user) {
    await waitForTabs();
    await waitFor(() =>
      expect(createConnection.mock.results.at(-1).value.socket.connected).toBe(true),
    );
  }
  if (path) await openRoute(path);

  return { adapters };
}

/** Presses a form's button. The API saves the write, and the app never receives the response. */
export async function submitWithLostResponse({ apiTransport }, buttonName) {
  let isLossPending = true;
  apiTransport.fetch.mockImplementation(async (request, init) => {
    const isLost = isLossPending && (await request.clone().text()).includes('"requestId"');
    if (isLost) isLossPending = false;
    const response = await fetch(request, init);
    if (isLost) throw new TypeError('fetch failed');
    return response;
  });
  await pressButton(buttonName);
  await screen.findByText(/^Can’t reach Foyer/);
}
