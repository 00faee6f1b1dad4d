import { screen, waitFor } from '@testing-library/react-native';
import { nativeApplicationVersion } from 'expo-application';
import { Share } from 'react-native';
import { COMMUNITY_ID, createDoor, createUser } from '../support/factories';
import { createPage } from '../support/fake-api';
import { pressButton } from '../support/interactions';
import { openRoute, relaunchApp, waitForTabs } from '../support/launch-app';
import { createNotice, createNotification, NOTICE_ID } from '../support/notice-factories';
import {
  findUntranslatedScreenTexts,
  renderInPseudoLocale,
  setDeviceLanguage,
} from '../support/pseudo-locale';
import { renderApp } from '../support/render-app';
import { createCall } from '../support/render-ringing-app';
import { createTicket, TICKET_ID } from '../support/ticket-factories';

const UPDATE_ROUTE = 'PATCH /users/me';
const COMMUNITY_ROUTE = 'GET /communities/{communityId}';
const GREETING_NAME = 'Ana';
const PAST_INSTANT = '2026-03-05T20:00:00.000Z';
const DOOR = createDoor();
const KEY = {
  id: 'key-id',
  communityId: COMMUNITY_ID,
  holderName: 'Jordan',
  doorIds: [DOOR.id],
  startsAt: '2100-06-04T17:00:00.000Z',
  endsAt: '2100-06-04T19:00:00.000Z',
  singleUse: false,
  weeklyHours: { weekdays: ['fri'], startTime: '09:00', endTime: '11:00' },
  usedAt: null,
  isUsePending: false,
  revokedAt: null,
  pin: '01234567',
  url: 'https://foyer.test/key#secret',
};

const FUTURE_INSTANT = '2099-03-05T18:00:00.000Z';
const EVENT = createNotice({ kind: 'event', startsAt: FUTURE_INSTANT, location: 'Courtyard' });
const TICKET = createTicket({
  state: 'resolved',
  resolvedAt: FUTURE_INSTANT,
  assigneeName: 'Theo',
});
const REPLIES = {
  [`${COMMUNITY_ROUTE}/activity`]: createPage([
    {
      id: 'item-id',
      kind: 'call',
      callState: 'missed',
      at: PAST_INSTANT,
      locationName: 'Front gate',
    },
  ]),
  [`${COMMUNITY_ROUTE}/directions`]: {
    entrance: { name: 'Front gate', lat: 37.81, lng: -122.26 },
    route: [
      { lat: 37.81, lng: -122.26 },
      { lat: 37.8105, lng: -122.2595 },
    ],
    building: 'North',
    floor: 4,
    unitLabel: '4B',
    steps: [{ number: 1, text: 'Turn left' }],
  },
  [`${COMMUNITY_ROUTE}/household`]: {
    members: [{ id: 'member-id', displayName: 'Ana Reyes' }],
    requests: [{ id: 'request-id', kind: 'no_account', state: 'pending', displayName: 'Jo Park' }],
  },
  [`${COMMUNITY_ROUTE}/keys`]: createPage([KEY]),
  [`${COMMUNITY_ROUTE}/keys/{keyId}`]: KEY,
  [`${COMMUNITY_ROUTE}/keys/{keyId}/openings`]: createPage([
    {
      id: 'opening-id',
      at: PAST_INSTANT,
      doorName: 'Garage',
      result: 'denied',
      reason: 'scheduled',
    },
  ]),
  [`${COMMUNITY_ROUTE}/memberships/{membershipId}/pin`]: {
    createdAt: PAST_INSTANT,
    doorNames: ['Front gate'],
  },
  [`${COMMUNITY_ROUTE}/notices`]: createPage([EVENT]),
  [`${COMMUNITY_ROUTE}/notices/{noticeId}`]: EVENT,
  [`${COMMUNITY_ROUTE}/notices/{noticeId}/check-in`]: {
    state: 'upcoming',
    opensAt: FUTURE_INSTANT,
    closesAt: FUTURE_INSTANT,
    checkedInAt: null,
  },
  [`${COMMUNITY_ROUTE}/notifications`]: createPage([createNotification()]),
  [`${COMMUNITY_ROUTE}/videos`]: createPage([]),
  [`${COMMUNITY_ROUTE}/tickets`]: createPage([TICKET]),
  [`${COMMUNITY_ROUTE}/tickets/{ticketId}`]: TICKET,
  [`${COMMUNITY_ROUTE}/tickets/{ticketId}/rating`]: { rating: null, canRate: true },
  [`${COMMUNITY_ROUTE}/coupons`]: createPage([
    {
      id: 'coupon-1',
      title: 'Free coffee',
      code: 'BEAN',
      pointsOnUse: 5,
      expiresAt: FUTURE_INSTANT,
    },
  ]),
  [`${COMMUNITY_ROUTE}/rewards`]: createPage([
    { id: 'reward-1', title: 'Tote bag', pointsCost: 5000, stock: 1 },
  ]),
  [`${COMMUNITY_ROUTE}/points/entries`]: createPage([
    { id: 'entry-1', reason: 'coupon', description: 'Free coffee', delta: 5, at: FUTURE_INSTANT },
  ]),
  'GET /auth/sessions': createPage([
    { id: 'session-1', deviceName: null, createdAt: FUTURE_INSTANT, lastUsedAt: FUTURE_INSTANT },
  ]),
  'GET /notification-settings': { mutedTypes: [], emailedTypes: [] },
  'GET /users/me/authenticator': { isEnabled: true, recoveryCodeCount: 8 },
  'GET /privacy-policy': {
    communityName: 'Alder Court',
    address: '100 Alder Street',
    privacyContact: '',
    accessLogRetentionDays: 30,
    hasKiosk: true,
    outsideServices: ['email'],
  },
};

function renderSettings() {
  const user = createUser();
  const replies = { [UPDATE_ROUTE]: ({ body }) => Object.assign(user, body) };
  return renderApp({ path: '/settings', user, replies });
}

it('shows a form’s error in the device’s language', async () => {
  setDeviceLanguage('es-MX');
  await renderApp({ isSignedIn: false });

  await pressButton('Continuar');

  expect(await screen.findByText('Ingrese su correo o número de teléfono')).toBeOnTheScreen();
});

it('tells the API the device’s language', async () => {
  setDeviceLanguage('zh-Hans-US');

  const { api } = await renderSettings();

  expect((await api.waitForRequest(UPDATE_ROUTE)).body).toEqual({ deviceLocale: 'zh-Hans' });
});

it('keeps the language from Settings after a restart without a network', async () => {
  const { api, adapters } = await renderSettings();
  await pressButton('Español');
  await screen.findByText('Idioma');
  api.isReachable = false;

  await relaunchApp(adapters);
  await waitForTabs();
  await openRoute('/settings');

  expect(await screen.findByText('Idioma')).toBeOnTheScreen();
});

it('shares a key in the resident’s language', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  setDeviceLanguage('es-MX');
  await renderApp({ path: '/keys/key-id', replies: REPLIES });

  await pressButton('Volver a compartir');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining('Funciona desde el viernes, 4 de junio de 2100'),
  });
});

it('renames the launcher’s shortcuts when the language changes', async () => {
  const { adapters } = await renderSettings();

  await pressButton('Español');

  await waitFor(() =>
    expect(adapters.launcherShortcuts.shortcuts[0].title).toBe('Abrir Main entrance'),
  );
});

describe('in the pseudo-locale', () => {
  it.each([
    ['sign-in', { isSignedIn: false }, '继续'],
    ['code', { isSignedIn: false, path: '/code?identifier=ana@example.com' }, /ana@example\.com/],
  ])('the %s screen has no English', async (_name, options, loadedText) => {
    await renderInPseudoLocale(options);

    await screen.findAllByText(loadedText);

    expect(findUntranslatedScreenTexts()).toEqual([]);
  });

  it.each([
    ['/', '点按开门'],
    ['/activity', '未接来电'],
    ['/add-housemate', '提交申请'],
    ['/authenticator', '两步验证登录'],
    ['/change-contact', '发送验证码'],
    ['/community', 'Water off'],
    ['/community?segment=videos', '暂无视频'],
    ['/delete-account', '删除我的账户'],
    ['/devices', '未知设备'],
    ['/directions', 'Turn left'],
    ['/edit-directions', '保存'],
    ['/edit-profile', '姓名'],
    ['/email-notifications', '报修进展'],
    ['/household', 'Jo Park'],
    ['/join-community', '邀请码'],
    ['/keys', 'Jordan'],
    ['/keys/key-id', 'Garage'],
    ['/maintenance', TICKET.description],
    ['/new-key', '创建并分享'],
    ['/new-request', '提交报修'],
    [`/notices/${NOTICE_ID}`, '扫码签到'],
    ['/notifications', 'Water off'],
    ['/perks', 'Free coffee'],
    ['/perks?segment=history', 'Free coffee'],
    ['/perks?segment=rewards', 'Tote bag'],
    ['/personal-pin', 'Front gate'],
    ['/privacy', /100 Alder Street/],
    ['/renew-key?id=key-id', '保存到期时间'],
    ['/repeat-key?id=key-id', '创建并分享'],
    ['/settings', '报修进展'],
    [`/tickets/${TICKET_ID}`, '您对这次维修满意吗？'],
  ])('%s has no English', async (path, loadedText) => {
    await renderInPseudoLocale({ path, doors: [DOOR], replies: REPLIES });

    await screen.findAllByText(loadedText);

    expect(
      findUntranslatedScreenTexts([GREETING_NAME, nativeApplicationVersion, 'foyer.test']),
    ).toEqual([]);
  });

  it.each([
    ['unit', '访客呼叫'],
    ['test', '测试呼叫'],
  ])('a %s call has no English', async (kind, loadedText) => {
    const { socket } = await renderInPseudoLocale();

    await socket.simulateEvent('call:ring', createCall({ kind, kioskName: 'Front gate' }));
    await screen.findByText(loadedText);

    expect(findUntranslatedScreenTexts([GREETING_NAME, 'Front gate'])).toEqual([]);
  });
});

it('the pseudo-locale check reports English text', async () => {
  await renderApp({ isSignedIn: false });

  await screen.findByText('Continue');

  expect(findUntranslatedScreenTexts()).toContain('Welcome to Foyer');
});
