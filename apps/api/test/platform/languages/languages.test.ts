import { randomUUID } from 'node:crypto';
import { findUntranslatedTexts, PSEUDO_LOCALE } from '@foyer/contracts/test/pseudo-locale';
import { describe, expect, it } from 'vitest';
import { selectMemberLocale } from '#identity/memberships/member-locale';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { createDoor, createResident, createTestCommunity } from '../../support/factories';
import { addResident, createEmail } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const community = await createTestCommunity(api);

async function createSpanishCommunity() {
  const spanishCommunity = await createTestCommunity(api);
  await spanishCommunity.manager.patch(spanishCommunity.path, { locale: 'es' }).expect(200);
  return spanishCommunity;
}

describe('an error', () => {
  it.each([
    ['es-MX,es;q=0.9', 'Inicie sesión para continuar'],
    ['fr, en;q=0.5, zh-CN;q=0.8', '请先登录'],
    ['fr, es;q=0', 'Sign in to continue'],
    [';;q=,', 'Sign in to continue'],
  ])('follows Accept-Language: %s', async (header, expectedReason) => {
    const { body } = await api.anonymous.get('/users/me').set('Accept-Language', header);

    expect(body).toEqual({ code: 'unauthenticated', reason: expectedReason });
  });

  it('translates a field error that holds a number', async () => {
    const { body } = await api.anonymous
      .post('/auth/sessions', { identifier: createEmail(), code: '1' })
      .set('Accept-Language', 'es');

    expect(body.fieldErrors).toEqual({ code: 'Ingrese el código de 6 dígitos' });
  });
});

describe('a member’s language', () => {
  it.each([
    [{ locale: 'en', deviceLocale: 'zh-Hans' }, 'en'],
    [{ locale: null, deviceLocale: 'zh-Hans' }, 'zh-Hans'],
    [{ locale: null }, 'es'],
  ])('with %j in a Spanish community is %s', async (changes, expectedLocale) => {
    const resident = await createResident(await createSpanishCommunity());

    await resident.patch('/users/me', changes).expect(200);

    expect(await selectMemberLocale(api.database, resident.membershipId)).toBe(expectedLocale);
  });

  it('cannot be one that Foyer lacks', async () => {
    await community.manager.patch('/users/me', { locale: 'fr' }).expect(400);
  });

  it.each([
    [{}, 'zh-Hans'],
    [{ locale: null }, 'es'],
  ])('without an account follows a listing edited with %j', async (changes, expectedLocale) => {
    const spanishCommunity = await createSpanishCommunity();
    const { manager } = spanishCommunity;
    const { unit } = await createResident(spanishCommunity);
    const listing = await addResident(spanishCommunity, unit, { locale: 'zh-Hans' });
    const { body: membership } = await manager.post(`${listing.path}/membership`, {});

    await manager.put(listing.path, { displayName: 'Mei Lin', ...changes }).expect(200);

    expect(await selectMemberLocale(api.database, membership.id)).toBe(expectedLocale);
  });
});

describe('a denied unlock', () => {
  async function denyUnlock() {
    const door = await createDoor(community);
    const resident = await createResident(community);
    const requestId = randomUUID();
    const doorPath = `${community.path}/doors/${door.id}`;
    await community.manager.put(`${doorPath}/mode`, { mode: 'closed', note: 'Today' }).expect(200);
    const getReason = async (locale) =>
      (await resident.post(`${doorPath}/unlock`, { requestId }).set('Accept-Language', locale)).body
        .reason;
    await getReason('zh-Hans');
    return { door, requestId, getReason };
  }

  it('is stored as codes and values', async () => {
    const { requestId } = await denyUnlock();

    expect(
      await api.runQuery(
        'select reason_text, reason_message from access_events where request_id = $1',
        [requestId],
      ),
    ).toEqual([
      {
        reason_text: null,
        reason_message: {
          id: 'door_status.with_note',
          values: { label: { id: 'door_status.closed' }, note: 'Today' },
        },
      },
    ]);
  });

  it('is repeated in the new request’s language, with the note as typed', async () => {
    const { getReason } = await denyUnlock();

    expect(await getReason('es')).toBe('Cerrada. Today');
  });

  it('reads in English in the access log', async () => {
    const { door } = await denyUnlock();

    const { body } = await community.manager.get(
      `${community.path}/access-events?doorId=${door.id}`,
    );

    expect(body.items).toMatchObject([{ reasonText: 'Closed. Today' }]);
  });

  it('reads as written if it was stored as a sentence', async () => {
    const { requestId, getReason } = await denyUnlock();
    await api.runQuery(
      "update access_events set reason_message = null, reason_text = 'Shut' where request_id = $1",
      [requestId],
    );

    expect(await getReason('es')).toBe('Shut');
  });
});

describe('a notification', () => {
  async function notifyResident() {
    const resident = await createResident(community);
    await api.database.runTransaction((transaction) =>
      api.app.get(NotificationsService).notifyMembers(
        transaction,
        { communityId: community.id, role: 'resident', membershipIds: [resident.membershipId] },
        {
          type: 'missed_call',
          title: { id: 'missed_call.title', message: 'An earlier wording' },
          body: 'Today',
          subject: { kind: 'visit', id: randomUUID() },
        },
      ),
    );
    return resident;
  }

  it.each([
    ['en', 'Missed call'],
    ['zh-CN', '未接来电'],
    ['*', 'Llamada perdida'],
  ])('for a Spanish account with Accept-Language %s has the title %j', async (header, title) => {
    const resident = await notifyResident();
    await resident.patch('/users/me', { locale: 'es' });

    const { body } = await resident
      .get(`${community.path}/notifications`)
      .set('Accept-Language', header);

    expect(body.items).toMatchObject([{ title, body: 'Today' }]);
  });
});

describe('in the pseudo-locale', () => {
  it.each([
    ['a sign-in code', (resident) => resident.post('/auth/codes', { identifier: resident.email })],
    ['a test call', (resident) => resident.post(`${community.path}/test-calls`)],
  ])('the email for %s has no English', async (_description, sendRequest) => {
    const resident = await createResident(community);
    await resident.patch('/users/me', { locale: PSEUDO_LOCALE });

    await sendRequest(resident).set('Accept-Language', PSEUDO_LOCALE);

    const { subject, text } = api.outbox.findLastMessage(resident.email);
    expect(findUntranslatedTexts([subject, text], [community.name])).toEqual([]);
  });

  it.each([
    ['get', '/unknown', undefined],
    ['patch', '/users/me', { displayName: '' }],
    ['post', '/auth/codes', { identifier: 'ana' }],
    ['post', '/auth/sessions', { identifier: 'ana@example.com', code: '123456' }],
  ])('the error of %s %s has no English', async (method, path, input) => {
    const resident = await createResident(community);

    const { body } = await resident
      .sendRequest(method, path, input)
      .set('Accept-Language', PSEUDO_LOCALE);

    const texts = [body.reason, ...Object.values(body.fieldErrors ?? {})];
    expect(findUntranslatedTexts(texts)).toEqual([]);
  });
});
