import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { PushOutboxService } from '#messaging/notifications/push-outbox.service';
import { PushGateway } from '#platform/adapters/push-gateway';
import { createManager, createResident, createTestCommunity } from '../../support/factories';
import { listNotifications, moveOut } from '../../support/resident-factories';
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

function notifyInTransaction(transaction, recipients, content = {}) {
  return api.app.get(NotificationsService).notifyMembers(
    transaction,
    { communityId: community.id, role: 'resident', ...recipients },
    {
      type: 'ticket_update',
      title: 'Request updated',
      body: 'Work has started',
      subject: { kind: 'ticket', id: randomUUID() },
      ...content,
    },
  );
}

function notifyRecipients(recipients, content = {}) {
  return api.database.runTransaction((transaction) =>
    notifyInTransaction(transaction, recipients, content),
  );
}

function notifyMember(member, content = {}) {
  return notifyRecipients({ membershipIds: [member.membershipId] }, content);
}

async function getUnreadCount(member) {
  return (await member.get(`${community.path}/home`)).body.unreadNotificationCount;
}

async function createRegisteredResident() {
  const resident = await createResident(community);
  await resident.put('/push-token', { token: randomUUID() }).expect(204);
  return resident;
}

describe('the inbox', () => {
  it('keeps what arrived while no device was connected, newest first', async () => {
    const resident = await createResident(community);

    await notifyMember(resident, { title: 'First' });
    api.clock.advanceBy({ minutes: 1 });
    await notifyMember(resident, { title: 'Second' });

    expect(await listNotifications(community, resident)).toMatchObject([
      { title: 'Second' },
      { title: 'First' },
    ]);
  });

  it('stores nothing when the write that it announces rolls back', async () => {
    const resident = await createResident(community);

    const write = api.database.runTransaction(async (transaction) => {
      await notifyInTransaction(transaction, {});
      throw new Error('Write failed');
    });

    await expect(write).rejects.toThrow('Write failed');
    expect(await listNotifications(community, resident)).toEqual([]);
  });

  it('truncates a long body between code points', async () => {
    const resident = await createResident(community);

    await notifyMember(resident, { body: '🔧'.repeat(201) });

    expect(await listNotifications(community, resident)).toMatchObject([
      { body: `${'🔧'.repeat(199)}…` },
    ]);
  });

  it('lowers the unread count when one notification is read', async () => {
    const resident = await createResident(community);
    await Promise.all([notifyMember(resident), notifyMember(resident)]);
    const [notification] = await listNotifications(community, resident);

    await resident.post(`${community.path}/notifications/${notification.id}/read`);

    expect(await getUnreadCount(resident)).toBe(1);
  });

  it('marks all as read for the caller alone', async () => {
    const resident = await createResident(community);
    const roommate = await createResident(community, { unit: resident.unit });
    await Promise.all([notifyRecipients({}), notifyRecipients({})]);

    await resident.post(`${community.path}/notifications/read`);

    expect([await getUnreadCount(resident), await getUnreadCount(roommate)]).toEqual([0, 2]);
  });

  it('marks only the notifications about one subject as read', async () => {
    const resident = await createResident(community);
    const subject = { kind: 'notice', id: randomUUID() };
    await Promise.all([notifyMember(resident), notifyMember(resident, { subject })]);

    await resident.post(`${community.path}/notifications/read?subjectId=${subject.id}`);

    const notifications = await listNotifications(community, resident);
    expect(notifications.filter(({ isRead }) => isRead)).toMatchObject([{ subject }]);
  });

  it('marks all as read without waiting for a deletion in progress', async () => {
    const resident = await createResident(community);
    const subject = { kind: 'ticket', id: randomUUID() };
    await Promise.all([notifyMember(resident), notifyMember(resident, { subject })]);

    await api.database.runTransaction(async (transaction) => {
      await api.app.get(NotificationsService).deleteNotifications(transaction, subject.id);
      await resident.post(`${community.path}/notifications/read`).expect(204);
    });

    expect(await getUnreadCount(resident)).toBe(0);
  });

  it('answers 404 for a neighbor’s notification', async () => {
    const resident = await createResident(community);
    const neighbor = await createResident(community);
    await notifyMember(resident);
    const [notification] = await listNotifications(community, resident);

    const response = await neighbor.post(`${community.path}/notifications/${notification.id}/read`);

    expect(response.status).toBe(404);
  });

  it('keeps 90 days', async () => {
    const resident = await createResident(community);
    await notifyMember(resident, { title: '91 days old' });
    api.clock.advanceBy({ days: 2 });
    await notifyMember(resident, { title: '89 days old' });
    api.clock.advanceBy({ days: 89 });

    await api.app.get(NotificationsService).deleteOldNotifications();

    expect(await api.runQuery('select title from notifications')).toEqual([
      { title: '89 days old' },
    ]);
  });

  it('is deleted at move-out', async () => {
    const resident = await createResident(community);
    await notifyMember(resident);

    await moveOut(community, resident);

    expect(await api.runQuery('select id from notifications')).toEqual([]);
  });

  it('receives nothing after a move-out', async () => {
    const resident = await createResident(community);
    await moveOut(community, resident);

    await notifyMember(resident);

    expect(await api.runQuery('select id from notifications')).toEqual([]);
  });
});

describe('recipients', () => {
  it('leaves residents out of a notification to managers', async () => {
    const resident = await createResident(community);

    await notifyRecipients({ role: 'manager' });

    expect([await getUnreadCount(community.manager), await getUnreadCount(resident)]).toEqual([
      1, 0,
    ]);
  });

  it('throws when staff are addressed with a type that has no permission', async () => {
    const write = notifyRecipients({ role: 'manager' }, { type: 'guest_arrival' });

    await expect(write).rejects.toThrow('type must have a staff permission, got guest_arrival');
  });

  it('counts a manager as a resident only if they have a unit', async () => {
    const { unit } = await createResident(community);
    const residentManager = await createManager(community, { unit });

    await notifyRecipients({ role: 'resident' });

    expect([
      await getUnreadCount(residentManager),
      await getUnreadCount(community.manager),
    ]).toEqual([1, 0]);
  });
});

describe('settings', () => {
  it('neither stores nor pushes a type that is turned off', async () => {
    const resident = await createRegisteredResident();
    await resident.patch('/notification-settings', { type: 'video', isEnabled: false });

    await notifyMember(resident, { type: 'video' });
    await notifyMember(resident, { type: 'reward' });
    await api.runDueJobs();

    expect(await listNotifications(community, resident)).toMatchObject([{ type: 'reward' }]);
    expect(sendPush.mock.calls).toMatchObject([[resident.userId, { type: 'reward' }]]);
  });

  it('turns one type back on and keeps the other off', async () => {
    const resident = await createResident(community);
    await resident.patch('/notification-settings', { type: 'video', isEnabled: false });
    await resident.patch('/notification-settings', { type: 'reward', isEnabled: false });

    await resident.patch('/notification-settings', { type: 'video', isEnabled: true });

    expect((await resident.get('/notification-settings')).body.mutedTypes).toEqual(['reward']);
  });
});

describe('push', () => {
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
});
