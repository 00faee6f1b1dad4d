import { io } from 'socket.io-client';
import { expect, it, onTestFinished } from 'vitest';
import { UserSockets } from '#platform/realtime/user-sockets';
import { cloneMigratedDatabase } from '../../support/databases';
import { createUser } from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { startTestApi } from '../../support/test-api';
import { waitForEvent } from '../../support/test-sockets';

const SLOW_QUERY = { heartbeat: 'slow' };

const api = await setUpTestApi();

function openSocket({ origin, token }, query) {
  const options = { transports: ['websocket'], reconnection: false, forceNew: true };
  const socket = io(origin, { ...options, auth: { token }, query });
  onTestFinished(() => void socket.disconnect());
  return socket;
}

it.each([
  [{}, 10_000],
  [SLOW_QUERY, 180_000],
])('pings a socket with the query %j every %i ms', async (query, expectedIntervalMs) => {
  const socket = openSocket(await createUser(api), query);

  const handshake = await waitForEvent(socket.io.engine, 'handshake');

  expect(handshake).toMatchObject({ pingInterval: expectedIntervalMs, maxPayload: 100_000 });
});

it('delivers a user’s events to a socket with the slow heartbeat', async () => {
  const user = await createUser(api);
  const socket = openSocket(user, SLOW_QUERY);
  await waitForEvent(socket, 'connect');

  api.app.get(UserSockets).emitToUsers([user.userId], 'doors:update', { communityId: 'maple' });

  expect(await waitForEvent(socket, 'doors:update')).toEqual({ communityId: 'maple' });
});

it('refuses an unknown token with the slow heartbeat', async () => {
  const socket = openSocket({ origin: api.url, token: 'unknown' }, SLOW_QUERY);

  const error = await waitForEvent(socket, 'connect_error');

  expect(error.data.code).toBe('unauthenticated');
});

it('closes a socket with the slow heartbeat at shutdown', async () => {
  const database = await cloneMigratedDatabase();
  onTestFinished(() => database.drop());
  const stoppingApi = await startTestApi(database.url);
  const socket = openSocket(await createUser(stoppingApi), SLOW_QUERY);
  await waitForEvent(socket, 'connect');

  const [reason] = await Promise.all([waitForEvent(socket, 'disconnect'), stoppingApi.stop()]);

  expect(reason).toBe('transport close');
});
