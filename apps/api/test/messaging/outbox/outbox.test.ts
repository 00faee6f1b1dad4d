import { beforeEach, expect, it, vi } from 'vitest';
import * as z from 'zod';
import { OutboxService } from '#messaging/outbox/outbox.service';
import { Mailer } from '#platform/adapters/mailer';
import { SenderUnavailableError } from '#platform/adapters/sender-unavailable-error';
import { SmsGateway } from '#platform/adapters/sms-gateway';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi({
  environment: { MAIL_LIMIT_PER_MINUTE: '4', MAIL_LIMIT_PER_DAY: '10' },
});
const outbox = api.app.get(OutboxService);

const payloadSchema = z.object({ text: z.string() });
const ROUTINE_MAIL = {
  name: 'routine_mail',
  channel: 'email',
  priority: 'routine',
  payloadSchema,
} as const;
const URGENT_MAIL = { ...ROUTINE_MAIL, name: 'urgent_mail', priority: 'urgent' } as const;
const ALERT_MAIL = { ...ROUTINE_MAIL, name: 'alert_mail', priority: 'alert' } as const;
const ROUTINE_TEXT = { ...ROUTINE_MAIL, name: 'routine_text', channel: 'sms' } as const;

const sendMail = vi.fn(({ text }) =>
  api.app.get(Mailer).sendMail({ to: 'ana@example.com', subject: 'News', text }),
);
const onFailure = vi.fn();
outbox.registerHandler(ROUTINE_MAIL, { sendMessage: sendMail, onFailure });
outbox.registerHandler(URGENT_MAIL, { sendMessage: sendMail });
outbox.registerHandler(ALERT_MAIL, { sendMessage: sendMail });
outbox.registerHandler(ROUTINE_TEXT, {
  sendMessage: ({ text }) => api.app.get(SmsGateway).sendSms({ to: '+14155550134', text }),
});

beforeEach(async () => {
  await api.runQuery('truncate outbox_messages, outbox_channels, sent_message_counts');
  api.outbox.messages.length = 0;
  api.clock.setTime('2027-03-01T12:00:00Z');
  sendMail.mockReset();
  onFailure.mockReset();
});

function enqueueMessages(kind, messageCount) {
  const payloads = Array.from({ length: messageCount }, () => ({ text: kind.name }));
  return api.database.runTransaction((transaction) =>
    outbox.enqueueMessages(transaction, kind, payloads),
  );
}

/** Runs the schedule `runCount` times, `minutes` apart. */
async function runSchedule(runCount, minutes = 1) {
  for (let index = 0; index < runCount; index++) {
    api.clock.advanceBy({ minutes });
    await outbox.resumeSending();
    await api.runDueJobs();
  }
}

const listSentTexts = () => api.outbox.messages.map(({ text }) => text);

it('sends routine mail at half of the limit per minute', async () => {
  await enqueueMessages(ROUTINE_MAIL, 9);

  await runSchedule(2);

  expect(listSentTexts()).toHaveLength(4);
});

it.each([
  [ROUTINE_MAIL, 5],
  [URGENT_MAIL, 8],
])('stops $0.priority mail at $1 of 10 messages a day', async (kind, expectedCount) => {
  await enqueueMessages(kind, 10);

  await runSchedule(4);

  expect(listSentTexts()).toHaveLength(expectedCount);
});

it('continues 24 hours after it reached the daily limit', async () => {
  await enqueueMessages(ROUTINE_MAIL, 6);
  await runSchedule(3);

  await runSchedule(1, 24 * 60);

  expect(listSentTexts()).toHaveLength(6);
});

it('counts sign-in codes, which never wait, against the limits', async () => {
  for (let index = 0; index < 5; index++) {
    await api.anonymous.post('/auth/codes', { identifier: `user${index}@example.com` }).expect(200);
  }
  await enqueueMessages(ROUTINE_MAIL, 1);

  await runSchedule(1);

  expect(sendMail).not.toHaveBeenCalled();
});

it('sends urgent mail before earlier routine mail', async () => {
  await enqueueMessages(ROUTINE_MAIL, 1);
  api.clock.advanceBy({ seconds: 1 });
  await enqueueMessages(URGENT_MAIL, 1);

  await api.runDueJobs();

  expect(listSentTexts()).toEqual(['urgent_mail', 'routine_mail']);
});

it('sends an alert while urgent mail waits at its daily limit', async () => {
  await enqueueMessages(URGENT_MAIL, 10);
  await runSchedule(4);

  await enqueueMessages(ALERT_MAIL, 1);
  await runSchedule(1);

  expect(listSentTexts().at(-1)).toBe('alert_mail');
});

it('sends a message once when two processes resume together', async () => {
  await enqueueMessages(ROUTINE_MAIL, 1);

  await Promise.all([outbox.resumeSending(), outbox.resumeSending()]);

  expect(listSentTexts()).toEqual(['routine_mail']);
});

it('tries no further mail while the server throttles', async () => {
  sendMail.mockRejectedValue(new SenderUnavailableError('454 Throttled'));
  await enqueueMessages(ROUTINE_MAIL, 50);
  await enqueueMessages(ROUTINE_MAIL, 50);

  await api.runDueJobs();

  expect(sendMail).toHaveBeenCalledOnce();
});

it('spends no attempt on throttling', async () => {
  sendMail.mockRejectedValue(new SenderUnavailableError('454 Throttled'));
  await enqueueMessages(ROUTINE_MAIL, 1);
  await runSchedule(7, 24 * 60);
  sendMail.mockReset();

  await runSchedule(1, 24 * 60);

  expect(listSentTexts()).toEqual(['routine_mail']);
});

it('sends routine mail although the server is unavailable for six urgent messages', async () => {
  const deferredMail = { ...URGENT_MAIL, name: 'deferred_mail' };
  const sendMessage = vi.fn().mockRejectedValue(new SenderUnavailableError('451 Local error'));
  outbox.registerHandler(deferredMail, { sendMessage });
  await enqueueMessages(deferredMail, 6);
  await enqueueMessages(ROUTINE_MAIL, 1);

  await runSchedule(15);

  expect(listSentTexts()).toEqual(['routine_mail']);
});

it('reports a failure when the server is still unavailable after ten deferrals', async () => {
  sendMail.mockRejectedValue(new SenderUnavailableError('451 Local error'));
  await enqueueMessages(ROUTINE_MAIL, 1);

  await runSchedule(12, 48 * 60);

  expect([sendMail.mock.calls.length, onFailure.mock.calls.length]).toEqual([11, 1]);
});

it('sends texts while mail is paused', async () => {
  sendMail.mockRejectedValue(new SenderUnavailableError('454 Throttled'));
  await enqueueMessages(ROUTINE_MAIL, 1);
  await enqueueMessages(ROUTINE_TEXT, 1);

  await api.runDueJobs();

  expect(listSentTexts()).toEqual(['routine_text']);
});

it('continues with the next message after a rejected one', async () => {
  sendMail.mockRejectedValueOnce(new Error('550 No such user'));
  await enqueueMessages(ROUTINE_MAIL, 2);

  await api.runDueJobs();

  expect(listSentTexts()).toEqual(['routine_mail']);
});

it('reports a failure after six rejections', async () => {
  sendMail.mockRejectedValue(new Error('550 No such user'));
  await enqueueMessages(ROUTINE_MAIL, 1);

  await runSchedule(7, 5);

  expect([sendMail.mock.calls.length, onFailure.mock.calls.length]).toEqual([6, 1]);
});
