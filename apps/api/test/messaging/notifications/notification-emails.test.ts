import { beforeEach, expect, it } from 'vitest';
import { NotificationEmailsService } from '#messaging/notifications/notification-emails.service';
import { createResident, createTestCommunity } from '../../support/factories';
import { openNotice, sendNotice } from '../../support/notice-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();

beforeEach(async () => {
  await api.runQuery('truncate notifications');
  api.outbox.messages.length = 0;
});

async function createResidentFixture() {
  const community = await createTestCommunity(api);
  return { community, resident: await createResident(community) };
}

async function runScheduleAfter(minutes) {
  api.clock.advanceBy({ minutes });
  await api.app.get(NotificationEmailsService).enqueueDueEmails();
  await api.runDueJobs();
}

it('emails an unread maintenance notice in full, once', async () => {
  const { community, resident } = await createResidentFixture();
  const body = 'The main valve is replaced. '.repeat(20).trim();
  await sendNotice(community, { body });

  await runScheduleAfter(15);
  await runScheduleAfter(15);

  expect(api.outbox.messages).toMatchObject([
    { to: resident.email, subject: 'Maple Court: Water off', text: expect.stringContaining(body) },
  ]);
});

it('sends nothing within 15 minutes', async () => {
  const { community } = await createResidentFixture();
  await sendNotice(community);

  await runScheduleAfter(14);

  expect(api.outbox.messages).toEqual([]);
});

it('sends nothing once it is read', async () => {
  const { community, resident } = await createResidentFixture();
  await openNotice(community, resident, await sendNotice(community));

  await runScheduleAfter(15);

  expect(api.outbox.messages).toEqual([]);
});

it('does not email an urgent notice a second time', async () => {
  const { community } = await createResidentFixture();
  await sendNotice(community, { isUrgent: true });

  await runScheduleAfter(15);

  expect(api.outbox.messages).toHaveLength(1);
});

it('emails request updates and maintenance notices by default', async () => {
  const { resident } = await createResidentFixture();

  expect((await resident.get('/notification-settings')).body.emailedTypes).toEqual([
    'ticket_update',
    'maintenance_notice',
  ]);
});

it.each([
  ['general', true, 1],
  ['maintenance', false, 0],
])('follows a setting of %s notices to isEmailed = %s', async (kind, isEmailed, expectedCount) => {
  const { community, resident } = await createResidentFixture();
  await resident.patch('/notification-settings', { type: `${kind}_notice`, isEmailed }).expect(200);
  await sendNotice(community, { kind });

  await runScheduleAfter(15);

  expect(api.outbox.messages).toHaveLength(expectedCount);
});
