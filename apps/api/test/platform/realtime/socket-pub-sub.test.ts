import { once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { SessionsService } from '#identity/auth/sessions.service';
import { SocketPubSub } from '#platform/realtime/socket-pub-sub';
import { UserSockets } from '#platform/realtime/user-sockets';
import { createUser } from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { startTestApi } from '../../support/test-api';
import { collectEvents, connectSocket, waitForEvent } from '../../support/test-sockets';

const api = await setUpTestApi();

/** Resolves at the moment at which another API process has lost its subscription. */
async function startInterruptedApi() {
  const databaseUrl = new URL(api.config.DATABASE_URL);
  databaseUrl.searchParams.set('application_name', 'interrupted');
  const otherApi = await startTestApi(databaseUrl.href);
  onTestFinished(() => otherApi.stop());
  const pubSub = otherApi.app.get(SocketPubSub);
  const interruption = once(pubSub, 'interruption');
  const termination = api.runQuery(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = 'interrupted'`,
  );
  onTestFinished(() => termination);
  await interruption;
  return { pubSub, userSockets: otherApi.app.get(UserSockets) };
}

it('delivers the events that another process emits just before it stops', async () => {
  const user = await createUser(api);
  const updates = collectEvents(await connectSocket(user), 'memberships:update');
  const otherApi = await startTestApi(api.config.DATABASE_URL);

  for (let index = 0; index < 200; index++) {
    otherApi.app.get(UserSockets).emitToUsers([user.userId], 'memberships:update');
  }
  await otherApi.stop();

  await expect.poll(() => updates.length).toBe(200);
});

it('publishes a revocation from an interruption once it has reconnected', async () => {
  const user = await createUser(api);
  const socket = await connectSocket(user);
  const { userSockets } = await startInterruptedApi();

  userSockets.disconnectSession(user.sessionId);

  expect(await waitForEvent(socket, 'disconnect')).toBe('io server disconnect');
});

it('drops an event from an interruption instead of delivering it late', async () => {
  const user = await createUser(api);
  const updates = collectEvents(await connectSocket(user), 'doors:update');
  const { pubSub, userSockets } = await startInterruptedApi();

  userSockets.emitToUsers([user.userId], 'doors:update', { communityId: 'stale' });
  await expect.poll(() => pubSub.isSubscribed, { timeout: 15_000 }).toBe(true);
  userSockets.emitToUsers([user.userId], 'doors:update', { communityId: 'current' });

  await expect.poll(() => updates).toEqual([{ communityId: 'current' }]);
});

it('disconnects a socket within five minutes of a revocation that was never published', async () => {
  const user = await createUser(api);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const socket = await connectSocket(user);
  await api.runQuery('delete from sessions where id = $1', [user.sessionId]);

  vi.advanceTimersByTime(5 * 60_000);

  await expect.poll(() => socket.connected).toBe(false);
});

it('disconnects a socket whose session is revoked during its handshake', async () => {
  const user = await createUser(api);
  const sessions = api.app.get(SessionsService);
  const identity = await sessions.authenticateToken(user.token);
  vi.spyOn(sessions, 'authenticateToken').mockImplementationOnce(async () => {
    await user.delete('/auth/sessions/current').expect(204);
    return identity;
  });

  const socket = await connectSocket(user);

  await expect.poll(() => socket.connected).toBe(false);
});
