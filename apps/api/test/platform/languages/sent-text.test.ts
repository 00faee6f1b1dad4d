import { findUntranslatedTexts, PSEUDO_LOCALE } from '@foyer/contracts/test/pseudo-locale';
import { describe, expect, it } from 'vitest';
import { NotificationEmailsService } from '#messaging/notifications/notification-emails.service';
import { createResident, createTestCommunity, createUnit } from '../../support/factories';
import { sendNotice } from '../../support/notice-factories';
import { adjustPoints, createReward, redeemReward } from '../../support/perks-factories';
import {
  addResident,
  createEmail,
  emailResident,
  getFutureInstant,
  listNotifications,
  updateMember,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createTicket, TICKET_INPUT } from '../../support/ticket-factories';

const TYPED_TEXT = 'Water off';

const api = await setUpTestApi();

async function createPseudoLocaleResident() {
  const community = await createTestCommunity(api);
  const resident = await createResident(community);
  await resident.patch('/users/me', { locale: PSEUDO_LOCALE }).expect(200);
  const userTexts = [TYPED_TEXT, TICKET_INPUT.description, community.name];
  return { community, resident, userTexts };
}

function sendScheduledPost({ community }, fields = {}) {
  return sendNotice(community, {
    title: TYPED_TEXT,
    body: TYPED_TEXT,
    location: TYPED_TEXT,
    startsAt: getFutureInstant(api, 600),
    endsAt: getFutureInstant(api, 720),
    ...fields,
  });
}

function sendUrgentPost(fixture) {
  return sendScheduledPost(fixture, { isUrgent: true });
}

async function leavePostUnread(fixture) {
  await sendScheduledPost(fixture);
  api.clock.advanceBy({ minutes: 15 });
  await api.app.get(NotificationEmailsService).enqueueDueEmails();
}

async function reschedulePost({ community }) {
  const { id } = await sendUrgentPost({ community });
  const changes = { startsAt: getFutureInstant(api, 660) };
  await community.manager.patch(`${community.path}/notices/${id}`, changes).expect(200);
}

async function cancelPost({ community }) {
  const { id } = await sendUrgentPost({ community });
  await community.manager.post(`${community.path}/notices/${id}/cancel`).expect(200);
}

function scheduleMoveOut({ community, resident }) {
  return updateMember(community, resident, { endsAt: getFutureInstant(api, 6000) }).expect(204);
}

function resolveTicket({ community, resident }) {
  return createTicket(community, resident, { state: 'resolved' });
}

async function refundClaim({ community, resident }) {
  await adjustPoints(community, resident, 50, { note: TYPED_TEXT }).expect(201);
  const reward = await createReward(community, { title: TYPED_TEXT, pointsCost: 50 });
  const { body: claim } = await redeemReward(resident, reward);
  await community.manager.post(`${community.path}/redemptions/${claim.id}/void`).expect(200);
}

async function requestEmailChange({ resident }) {
  const input = { channel: 'email', identifier: createEmail() };
  return (
    await resident
      .post('/users/me/contact-changes', input)
      .set('Accept-Language', PSEUDO_LOCALE)
      .expect(201)
  ).body;
}

async function changeEmail({ resident }) {
  const { id, identifier } = await requestEmailChange({ resident });
  const codes = {
    code: api.outbox.findLastMessage(identifier).subject.slice(-6),
    approvalCode: api.outbox.findLastMessage(resident.email).subject.slice(-6),
  };
  await resident.post(`/users/me/contact-changes/${id}/confirm`, codes).expect(200);
}

describe('in the pseudo-locale', () => {
  it.each([
    ['a rescheduled post', reschedulePost],
    ['a cancelled post', cancelPost],
    ['a move-out', scheduleMoveOut],
    ['a resolved request', resolveTicket],
    ['a refunded claim', refundClaim],
  ])('the notifications of %s have no English', async (_description, causeNotification) => {
    const fixture = await createPseudoLocaleResident();

    await causeNotification(fixture);

    const items = await listNotifications(fixture.community, fixture.resident);
    const texts = items.flatMap(({ title, body }) => [title, body]);
    expect(texts).not.toEqual([]);
    expect(findUntranslatedTexts(texts, fixture.userTexts)).toEqual([]);
  });

  it.each([
    ['an urgent post', sendUrgentPost],
    ['an unread post', leavePostUnread],
    ['a rescheduled post', reschedulePost],
    ['a move-out', scheduleMoveOut],
    ['an approval code', requestEmailChange],
    ['a changed email address', changeEmail],
  ])('the email for %s has no English', async (_description, causeEmail) => {
    const fixture = await createPseudoLocaleResident();

    await causeEmail(fixture);
    await api.runDueJobs();

    const { subject, text } = api.outbox.findLastMessage(fixture.resident.email);
    expect(findUntranslatedTexts([subject, text], fixture.userTexts)).toEqual([]);
  });

  it('the points history names a refund, and keeps what people typed', async () => {
    const { community, resident } = await createPseudoLocaleResident();
    await refundClaim({ community, resident });

    const { body } = await resident
      .get(`${community.path}/points/entries`)
      .set('Accept-Language', PSEUDO_LOCALE);

    const descriptions = body.items.map(({ description }) => description);
    expect(descriptions.sort()).toEqual(['Water off', 'Water off', '退还：Water off']);
  });
});

describe.each([
  ['zh-Hans', '在 Foyer 上加入 Maple Court', 'Maple Court 紧急公告：Water off'],
  [null, 'Únase a Maple Court en Foyer', 'Aviso urgente de Maple Court: Water off'],
])(
  'a listing with locale %s in a Spanish community',
  (locale, expectedInviteSubject, expectedPostSubject) => {
    async function createListing() {
      const community = await createTestCommunity(api);
      await community.manager.patch(community.path, { locale: 'es' }).expect(200);
      const listing = await addResident(community, await createUnit(community), { locale });
      return { community, listing };
    }

    it('is invited in its language', async () => {
      const { community, listing } = await createListing();

      await emailResident(community, listing);

      expect(api.outbox.findLastMessage(listing.email).subject).toBe(expectedInviteSubject);
    });

    it('gets an urgent post in its language', async () => {
      const { community, listing } = await createListing();

      await sendUrgentPost({ community });

      expect(api.outbox.findLastMessage(listing.email).subject).toBe(expectedPostSubject);
    });
  },
);

it('stores a staff notification as a code and values', async () => {
  const community = await createTestCommunity(api);

  const ticket = await createTicket(community, await createResident(community));

  expect(
    await api.runQuery('select title, title_message from notifications where subject_id = $1', [
      ticket.id,
    ]),
  ).toMatchObject([{ title: '', title_message: { id: 'staff_ticket.filed_by_resident' } }]);
});
