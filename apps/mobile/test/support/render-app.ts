import { createBleCredential, createDoor, createMembership, createUser } from './factories';
import { createFakeDeviceAdapters } from './fake-adapters';
import { createPage, FakeApi } from './fake-api';
import { createFakeFileUploader } from './fake-media';
import { FakeSocket } from './fake-socket';
import { launchApp, openRoute, waitForTabs } from './launch-app';

/** `replies` maps routes to FakeApi replies, and `adapters` replaces single fakes. */
export function createFakeApp({
  replies = {},
  adapters: adapterOverrides = {},
  user = createUser(),
  memberships = [createMembership()],
  doors = [createDoor()],
} = {}) {
  const listDoors = ({ params }) => doors.filter((door) => door.communityId === params.communityId);
  const api = new FakeApi();
  api.setReply('GET /users/me', user);
  api.setReply('GET /memberships', createPage(memberships));
  api.setReply('GET /communities/{communityId}/doors', (request) => createPage(listDoors(request)));
  api.setReply('GET /communities/{communityId}/home', {
    latestNotice: null,
    unreadNotificationCount: 0,
  });
  api.setReply('GET /communities/{communityId}/household-requests', createPage([]));
  api.setReply('GET /notification-settings', { mutedTypes: [] });
  api.setReply('PUT /push-token', undefined);
  api.setReply('POST /communities/{communityId}/ble-credentials', (request) =>
    createPage(listDoors(request).map(createBleCredential)),
  );
  api.setReply('GET /communities/{communityId}/ring-settings', {
    channels: [
      { channel: 'app', isEnabled: true, destination: 'Test phone' },
      { channel: 'link', isEnabled: true, destination: '+15105550101' },
    ],
  });
  api.setReply('GET /calls', { activeCalls: [], missedCalls: [] });
  api.setReply('DELETE /auth/sessions/current', undefined);
  for (const [route, reply] of Object.entries(replies)) api.setReply(route, reply);

  const socket = new FakeSocket();
  const adapters = {
    ...createFakeDeviceAdapters(),
    apiTransport: {
      fixedOrigin: 'https://foyer.test',
      fetch: api.fetch,
      createSocketConnection: socket.createConnection,
    },
    fileUploader: createFakeFileUploader(api.fetch),
    ...adapterOverrides,
  };
  return { api, socket, adapters };
}

/** Renders the whole app against fakes. By default a resident is signed in and connected, on Home. */
export async function renderApp({ path, isSignedIn = true, ...fakeOptions } = {}) {
  const app = createFakeApp(fakeOptions);

  await launchApp(app.adapters, isSignedIn ? 'session-token' : undefined);
  if (isSignedIn) {
    if (fakeOptions.memberships?.length !== 0) await waitForTabs();
    await app.socket.simulateConnect();
  }
  if (path) await openRoute(path);

  return app;
}
