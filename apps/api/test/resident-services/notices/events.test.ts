import { describe, expect, it } from 'vitest';
import { createResident, createTestCommunity } from '../../support/factories';
import { sendNotice } from '../../support/notice-factories';
import { listNotifications } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const CANCELLATION = {
  title: 'Cancelled: Potluck',
  body: 'This was planned for Friday, March 5, 2027 at 5:00 PM.',
};

const api = await setUpTestApi();

async function createEventFixture() {
  api.clock.setTime('2027-03-01T12:00:00Z');
  const community = await createTestCommunity(api);
  const resident = await createResident(community);
  const event = await sendNotice(community, {
    kind: 'event',
    title: 'Potluck',
    startsAt: '2027-03-05T17:00:00-08:00',
    endsAt: '2027-03-05T19:00:00-08:00',
    location: 'Courtyard',
  });
  const { manager, path } = community;
  return {
    manager,
    path,
    resident,
    event,
    listInbox: () => listNotifications(community, resident),
  };
}

describe('moving an event', () => {
  it.each([
    [{ startsAt: '2027-03-05T18:00:00-08:00' }, 'Starts: Friday, March 5, 2027 at 6:00 PM'],
    [{ endsAt: '2027-03-05T20:00:00-08:00' }, 'Ends: Friday, March 5, 2027 at 8:00 PM'],
    [{ location: 'Lobby' }, 'Place: Lobby'],
  ])('tells residents of %o', async (changes, expectedLine) => {
    const { manager, event, listInbox } = await createEventFixture();
    api.clock.advanceBy({ minutes: 1 });

    await manager.patch(event.path, changes).expect(200);

    expect((await listInbox())[0]).toMatchObject({
      title: 'New time or place: Potluck',
      body: expect.stringContaining(expectedLine),
    });
  });

  it('tells nobody when the same start is saved again', async () => {
    const { manager, event, listInbox } = await createEventFixture();

    await manager.patch(event.path, { startsAt: '2027-03-06T01:00:00Z' }).expect(200);

    expect(await listInbox()).toHaveLength(1);
  });

  it('keeps the announcement through a later edit of the text', async () => {
    const { manager, event, listInbox } = await createEventFixture();
    api.clock.advanceBy({ minutes: 1 });
    await manager.patch(event.path, { location: 'Lobby' });

    await manager.patch(event.path, { body: 'Bring a dish.' });

    expect(await listInbox()).toMatchObject([
      { title: 'New time or place: Potluck' },
      { body: 'Bring a dish.' },
    ]);
  });

  it('refuses a start after the stored end', async () => {
    const { manager, event } = await createEventFixture();

    const response = await manager.patch(event.path, { startsAt: '2027-03-06T17:00:00-08:00' });

    expect(response.body.fieldErrors).toEqual({ endsAt: 'The end must be after the start' });
  });
});

describe('cancelling an event', () => {
  it('tells residents once', async () => {
    const { manager, event, listInbox } = await createEventFixture();

    await Promise.all([
      manager.post(`${event.path}/cancel`).expect(200),
      manager.post(`${event.path}/cancel`).expect(200),
    ]);

    expect(await listInbox()).toMatchObject([CANCELLATION]);
  });

  it('closes its check-in', async () => {
    const { manager, resident, event } = await createEventFixture();

    await manager.post(`${event.path}/cancel`);

    expect((await resident.get(`${event.path}/check-in`)).body.state).toBe('closed');
  });

  it('refuses later edits', async () => {
    const { manager, event } = await createEventFixture();
    await manager.post(`${event.path}/cancel`);

    expect((await manager.patch(event.path, { location: 'Lobby' })).body.code).toBe(
      'post_cancelled',
    );
  });

  it('is announced when an upcoming event is deleted', async () => {
    const { manager, event, listInbox } = await createEventFixture();

    await manager.delete(event.path).expect(204);

    expect(await listInbox()).toMatchObject([CANCELLATION]);
  });

  it('stays in the inbox when the cancelled event is deleted', async () => {
    const { manager, event, listInbox } = await createEventFixture();
    await manager.post(`${event.path}/cancel`);

    await manager.delete(event.path).expect(204);

    expect(await listInbox()).toMatchObject([CANCELLATION]);
  });
});

describe('after its end', () => {
  it('an event is no longer upcoming', async () => {
    const { resident, path, event } = await createEventFixture();
    api.clock.setTime(event.endsAt);

    expect((await resident.get(`${path}/notices?section=upcoming_events`)).body.items).toEqual([]);
  });

  it('deleting an event tells nobody', async () => {
    const { manager, event, listInbox } = await createEventFixture();
    api.clock.setTime(event.endsAt);

    await manager.delete(event.path).expect(204);

    expect(await listInbox()).toEqual([]);
  });
});
