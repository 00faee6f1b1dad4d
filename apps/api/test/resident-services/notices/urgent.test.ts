import { beforeEach, expect, it, vi } from 'vitest';
import { OutboxService } from '#messaging/outbox/outbox.service';
import { Mailer } from '#platform/adapters/mailer';
import { SenderUnavailableError } from '#platform/adapters/sender-unavailable-error';
import { createResident, createTestCommunity, createUnit } from '../../support/factories';
import { getReach, sendNotice } from '../../support/notice-factories';
import {
  addResident,
  getFutureInstant,
  listNotifications,
  moveOut,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const URGENT = { isUrgent: true };
const EXPECTED_TEXT = 'Urgent notice from Maple Court: Water off\n\nFrom nine until noon.';
const PHONE = '+14155550134';

const api = await setUpTestApi();

beforeEach(() => {
  api.outbox.messages.length = 0;
});

async function createListedResident(fields = {}) {
  const community = await createTestCommunity(api);
  const unit = await createUnit(community);
  return { community, unit, resident: await addResident(community, unit, fields) };
}

function failNextMail() {
  vi.spyOn(api.app.get(Mailer), 'sendMail').mockRejectedValueOnce(
    new SenderUnavailableError('454 Throttled'),
  );
}

async function resumeOutbox() {
  api.clock.advanceBy({ minutes: 5 });
  await api.app.get(OutboxService).resumeSending();
}

it('notifies a resident who muted its kind', async () => {
  const community = await createTestCommunity(api);
  const resident = await createResident(community);
  await resident.patch('/notification-settings', { type: 'maintenance_notice', isEnabled: false });

  await sendNotice(community, URGENT);

  expect(await listNotifications(community, resident)).toMatchObject([{ title: 'Water off' }]);
});

it('emails a listed resident who has not joined', async () => {
  const { community, resident } = await createListedResident({ phone: PHONE });

  await sendNotice(community, URGENT);

  expect(api.outbox.messages).toMatchObject([{ to: resident.email, text: EXPECTED_TEXT }]);
});

it('texts a resident without an account or an email address', async () => {
  const { community, resident } = await createListedResident({ email: undefined, phone: PHONE });
  await community.manager.post(`${resident.path}/membership`, {}).expect(201);

  await sendNotice(community, URGENT);

  expect(api.outbox.messages).toMatchObject([{ to: PHONE, text: EXPECTED_TEXT }]);
});

it('texts no number outside the allowed countries', async () => {
  const { community } = await createListedResident({ email: undefined, phone: '+447400123456' });

  await sendNotice(community, URGENT);

  expect(api.outbox.messages).toEqual([]);
});

it('texts a household’s shared number once', async () => {
  const { community, unit } = await createListedResident({ email: undefined, phone: PHONE });
  await addResident(community, unit, {
    displayName: 'Jonas Weiss',
    email: undefined,
    phone: PHONE,
  });

  await sendNotice(community, URGENT);

  expect(api.outbox.messages).toHaveLength(1);
});

it('skips a listed resident who has not moved in', async () => {
  const { community } = await createListedResident({ startsAt: getFutureInstant(api, 600) });

  await sendNotice(community, URGENT);

  expect(api.outbox.messages).toEqual([]);
});

it('sends no message for an ordinary notice', async () => {
  const { community } = await createListedResident();

  await sendNotice(community);

  expect(api.outbox.messages).toEqual([]);
});

it('counts a household as sent only once its email has left the outbox', async () => {
  const { community } = await createListedResident();
  failNextMail();
  const notice = await sendNotice(community, URGENT);
  expect(await getReach(community, notice)).toMatchObject({ sentCount: 0, queuedCount: 1 });

  await resumeOutbox();

  expect(await getReach(community, notice)).toMatchObject({ sentCount: 1, queuedCount: 0 });
});

it('drops the queued email of a resident who moves out', async () => {
  const community = await createTestCommunity(api);
  const resident = await createResident(community);
  failNextMail();
  await sendNotice(community, URGENT);
  await moveOut(community, resident);

  await resumeOutbox();

  expect(api.outbox.messages).toEqual([]);
});

it('emails its cancellation too', async () => {
  const { community, resident } = await createListedResident();
  const notice = await sendNotice(community, { ...URGENT, startsAt: getFutureInstant(api, 600) });

  await community.manager.post(`${notice.path}/cancel`).expect(200);
  await api.runDueJobs();

  expect(api.outbox.findLastMessage(resident.email)?.text).toContain('Cancelled: Water off');
});
