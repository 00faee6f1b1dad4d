import { randomUUID } from 'node:crypto';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { PushOutboxService } from '#messaging/notifications/push-outbox.service';
import { PushGateway } from '#platform/adapters/push-gateway';
import { createResident, createTestCommunity } from '../../support/factories';
import { listNotifications } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { connectSocket, waitForEvent } from '../../support/test-sockets';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const pushOutbox = api.app.get(PushOutboxService);
const sendPush = vi.spyOn(api.app.get(PushGateway), 'send');

afterEach(async () => {
  await api.runQuery('delete from notifications');
  sendPush.mockReset();
});

function notifyMember({ membershipId }) {
  return api.database.runTransaction((transaction) =>
    api.app.get(NotificationsService).notifyMembers(
      transaction,
      { communityId: community.id, role: 'resident', membershipIds: [membershipId] },
      {
        type: 'video',
        title: 'New video',
        body: 'Lobby tour',
        subject: { kind: 'video', id: randomUUID() },
      },
    ),
  );
}

async function createRegisteredResident() {
  const resident = await createResident(community);
  await resident.put('/push-token', { token: randomUUID() }).expect(204);
  return resident;
}

it('sends the inbox item to a registered device', async () => {
  const resident = await createRegisteredResident();
  const socket = await connectSocket(resident);
  onTestFinished(() => void socket.close());
  const push = waitForEvent(socket, 'notification:push');

  await notifyMember(resident);
  await api.runDueJobs();

  expect([await push]).toEqual(await listNotifications(community, resident));
});

it('stops at sign-out', async () => {
  const resident = await createRegisteredResident();
  await resident.delete('/auth/sessions/current');

  await notifyMember(resident);
  await api.runDueJobs();

  expect(sendPush).not.toHaveBeenCalled();
});

it('stores no token for a session that has ended', async () => {
  const { userId } = await createResident(community);
  const token = { userId, sessionId: randomUUID(), installationId: randomUUID() };

  await api.app.get(PushGateway).register(token);

  expect(await api.runQuery('select from push_tokens where user_id = $1', [userId])).toEqual([]);
});

it('sends once when several workers run at the same time', async () => {
  await notifyMember(await createRegisteredResident());

  await Promise.all([
    pushOutbox.sendPendingPushes(),
    pushOutbox.sendPendingPushes(),
    api.runDueJobs(),
  ]);

  expect(sendPush).toHaveBeenCalledTimes(1);
});

it('sends nothing more when the job is retried later', async () => {
  await notifyMember(await createRegisteredResident());
  await api.runDueJobs();

  api.clock.advanceBy({ minutes: 1 });
  await pushOutbox.sendPendingPushes();

  expect(sendPush).toHaveBeenCalledTimes(1);
});

it('takes over the push of a worker that never finished', async () => {
  await notifyMember(await createRegisteredResident());
  sendPush.mockReturnValueOnce(new Promise(() => {}));
  void pushOutbox.sendPendingPushes();
  await vi.waitUntil(() => sendPush.mock.calls.length === 1, { timeout: 10_000 });

  api.clock.advanceBy({ minutes: 1 });
  await pushOutbox.sendPendingPushes();

  expect(sendPush.mock.calls[1]).toEqual(sendPush.mock.calls[0]);
});

it('retries only the push that the gateway refused', async () => {
  const resident = await createRegisteredResident();
  await Promise.all([notifyMember(resident), notifyMember(resident)]);
  sendPush.mockRejectedValueOnce(new Error('Gateway is unavailable'));
  await api.runDueJobs();

  api.clock.advanceBy({ minutes: 1 });
  await pushOutbox.sendPendingPushes();

  const [failedCall, , ...retriedCalls] = sendPush.mock.calls;
  expect(retriedCalls).toEqual([failedCall]);
});
