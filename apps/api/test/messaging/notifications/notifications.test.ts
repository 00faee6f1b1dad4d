import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it } from 'vitest';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { createManager, createResident, createTestCommunity } from '../../support/factories';
import { listNotifications, moveOut } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const community = await createTestCommunity(api);

afterEach(() => api.runQuery('delete from notifications'));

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
  it('stores no notification of a type that is turned off', async () => {
    const resident = await createResident(community);
    await resident.patch('/notification-settings', { type: 'video', isEnabled: false });

    await notifyMember(resident, { type: 'video' });
    await notifyMember(resident, { type: 'reward' });

    expect(await listNotifications(community, resident)).toMatchObject([{ type: 'reward' }]);
  });

  it('turns one type back on and keeps the other off', async () => {
    const resident = await createResident(community);
    await resident.patch('/notification-settings', { type: 'video', isEnabled: false });
    await resident.patch('/notification-settings', { type: 'reward', isEnabled: false });

    await resident.patch('/notification-settings', { type: 'video', isEnabled: true });

    expect((await resident.get('/notification-settings')).body.mutedTypes).toEqual(['reward']);
  });
});
