import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { NoticeFanOutService } from '#resident-services/notices/notice-fan-out.service';
import { createResident, createTestCommunity } from '../../support/factories';
import { listNotifications } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const WATER_NOTICE = { kind: 'maintenance', title: 'Water off', body: 'From nine until noon.' };

const api = await setUpTestApi();
const fanOut = api.app.get(NoticeFanOutService);

async function createNoticeFixture() {
  const community = await createTestCommunity(api);
  const { manager, path } = community;
  const resident = await createResident(community);
  return {
    manager,
    resident,
    path,
    postNotice: async (input = {}) => {
      api.clock.advanceBy({ seconds: 1 });
      return (await manager.post(`${path}/notices`, { ...WATER_NOTICE, ...input })).body;
    },
    listNotices: async (query = {}) => (await resident.get(`${path}/notices`).query(query)).body,
    listInbox: () => listNotifications(community, resident),
  };
}

function getTitles(page) {
  return page.items.map((notice) => notice.title);
}

describe('posting', () => {
  it('notifies residents', async () => {
    const { postNotice, listInbox } = await createNoticeFixture();

    const notice = await postNotice();
    await api.runDueJobs();

    expect(await listInbox()).toMatchObject([
      {
        type: 'maintenance_notice',
        title: 'Water off',
        subject: { kind: 'notice', id: notice.id },
      },
    ]);
  });

  it('sets pushSent once residents are notified', async () => {
    const { postNotice, listNotices } = await createNoticeFixture();

    await postNotice();
    await api.runDueJobs();

    expect((await listNotices()).items).toMatchObject([{ pushSent: true }]);
  });

  it('notifies once when several workers take the notice', async () => {
    const { postNotice, listInbox } = await createNoticeFixture();
    await postNotice();

    await Promise.all([fanOut.sendUnsentNotices(), fanOut.sendUnsentNotices(), api.runDueJobs()]);

    expect(await listInbox()).toHaveLength(1);
  });

  it('notifies once after a fan-out that failed halfway', async () => {
    const { postNotice, listInbox } = await createNoticeFixture();
    await postNotice();
    vi.spyOn(api.app.get(NotificationsService), 'notifyMembers').mockRejectedValueOnce(
      new Error('Crash'),
    );
    await expect(fanOut.sendUnsentNotices()).rejects.toThrow('Crash');

    await fanOut.sendUnsentNotices();

    expect(await listInbox()).toHaveLength(1);
  });

  it('returns the first notice for a repeated requestId', async () => {
    const { postNotice, listNotices } = await createNoticeFixture();
    const requestId = randomUUID();

    const [first, second] = await Promise.all([
      postNotice({ requestId }),
      postNotice({ requestId }),
    ]);

    expect(second).toEqual(first);
    expect(getTitles(await listNotices())).toEqual(['Water off']);
  });

  it.each([
    ['an event without a start', { kind: 'event' }, { startsAt: 'Choose when the event starts' }],
    [
      'an event in the past',
      { kind: 'event', startsAt: '2020-03-05T17:00:00Z' },
      { startsAt: 'That time has passed. Choose a time in the future.' },
    ],
    ['a blank title', { title: '  ' }, { title: 'Enter a title' }],
    [
      'a body of 4,001 characters',
      { body: 'a'.repeat(4001) },
      { body: 'Use at most 4000 characters' },
    ],
  ])('refuses %s', async (_description, input, expectedErrors) => {
    const { postNotice } = await createNoticeFixture();

    expect((await postNotice(input)).fieldErrors).toEqual(expectedErrors);
  });
});

describe('editing and deleting', () => {
  it('corrects the inbox item without adding another', async () => {
    const { manager, path, postNotice, listInbox } = await createNoticeFixture();
    const notice = await postNotice();
    await api.runDueJobs();

    await manager.patch(`${path}/notices/${notice.id}`, { title: 'Water off on Monday' });
    await api.runDueJobs();

    expect(await listInbox()).toMatchObject([{ title: 'Water off on Monday' }]);
  });

  it('keeps the start time when an edit omits it', async () => {
    const { manager, path, postNotice } = await createNoticeFixture();
    const notice = await postNotice({ startsAt: '2027-03-05T09:00:00-08:00' });

    const response = await manager.patch(`${path}/notices/${notice.id}`, {
      title: 'Water off again',
    });

    expect(response.body.startsAt).toBe('2027-03-05T17:00:00.000Z');
  });

  it('refuses to remove the start time of an event', async () => {
    const { manager, path, postNotice } = await createNoticeFixture();
    const event = await postNotice({ kind: 'event', startsAt: api.clock.getNow() });

    const response = await manager.patch(`${path}/notices/${event.id}`, { startsAt: null });

    expect(response.body.fieldErrors).toEqual({ startsAt: 'Choose when the event starts' });
  });

  it('refuses to move an event into the past', async () => {
    const { manager, path, postNotice } = await createNoticeFixture();
    const event = await postNotice({ kind: 'event', startsAt: api.clock.getNow() });

    const response = await manager.patch(`${path}/notices/${event.id}`, {
      startsAt: '2020-03-05T17:00:00Z',
    });

    expect(response.body.fieldErrors).toEqual({
      startsAt: 'That time has passed. Choose a time in the future.',
    });
  });

  it('removes a deleted notice from the list', async () => {
    const { manager, path, postNotice, listNotices } = await createNoticeFixture();
    const notice = await postNotice();

    await manager.delete(`${path}/notices/${notice.id}`).expect(204);

    expect((await listNotices()).items).toEqual([]);
  });

  it('removes a deleted notice from the inbox', async () => {
    const { manager, path, postNotice, listInbox } = await createNoticeFixture();
    const notice = await postNotice();
    await api.runDueJobs();

    await manager.delete(`${path}/notices/${notice.id}`);

    expect(await listInbox()).toEqual([]);
  });

  it.each(['get', 'patch', 'delete'] as const)(
    'answers 404 to %s for a notice of another community',
    async (method) => {
      const { manager, path } = await createNoticeFixture();
      const foreignNotice = await (await createNoticeFixture()).postNotice();

      const response = await manager.sendRequest(method, `${path}/notices/${foreignNotice.id}`, {
        title: 'Changed',
      });

      expect(response.status).toBe(404);
    },
  );
});

describe('listing', () => {
  async function createMixedPosts() {
    api.clock.setTime('2027-03-05T04:00:00Z');
    const fixture = await createNoticeFixture();
    await fixture.postNotice({ kind: 'event', title: 'Ended', startsAt: '2027-03-05T05:00:00Z' });
    api.clock.setTime('2027-03-05T12:00:00Z');
    await fixture.postNotice({
      kind: 'event',
      title: 'Tomorrow',
      startsAt: '2027-03-06T12:00:00Z',
    });
    await fixture.postNotice({
      kind: 'event',
      title: 'Under way',
      startsAt: '2027-03-05T11:00:00Z',
    });
    await fixture.postNotice({
      kind: 'event',
      title: 'Next week',
      startsAt: '2027-03-12T12:00:00Z',
    });
    await fixture.postNotice({ title: 'Water off', startsAt: '2027-03-07T12:00:00Z' });
    await fixture.postNotice({ kind: 'general', title: 'New bins' });
    return fixture;
  }

  it('pages through upcoming events, soonest first', async () => {
    const { listNotices } = await createMixedPosts();

    const firstPage = await listNotices({ section: 'upcoming_events', limit: 2 });
    const secondPage = await listNotices({
      section: 'upcoming_events',
      cursor: firstPage.nextCursor,
    });

    expect([firstPage, secondPage].map(getTitles)).toEqual([
      ['Under way', 'Tomorrow'],
      ['Next week'],
    ]);
  });

  it('lists the other posts apart, newest first', async () => {
    const { listNotices } = await createMixedPosts();

    expect(getTitles(await listNotices({ section: 'notices' }))).toEqual([
      'New bins',
      'Water off',
      'Ended',
    ]);
  });

  it('lists every post by default', async () => {
    const { listNotices } = await createMixedPosts();

    expect((await listNotices()).items).toHaveLength(6);
  });

  it('counts every match of a staff search, beyond the page', async () => {
    const { manager, path, postNotice } = await createNoticeFixture();
    await postNotice({ title: 'Café closed' });
    await postNotice({ title: 'Quiz night', location: 'Cafe' });
    await postNotice({ title: 'New bins' });

    const response = await manager.get(`${path}/managed-notices?search=CAFE&limit=1`);

    expect(response.body).toMatchObject({ items: [{ title: 'Quiz night' }], totalCount: 2 });
  });

  it('gives Home the latest post', async () => {
    const { resident, path } = await createMixedPosts();

    expect((await resident.get(`${path}/home`)).body.latestNotice.title).toBe('New bins');
  });

  it('gives Home no notice in a new community', async () => {
    const { resident, path } = await createNoticeFixture();

    expect((await resident.get(`${path}/home`)).body).toEqual({
      latestNotice: null,
      unreadNotificationCount: 0,
    });
  });
});
