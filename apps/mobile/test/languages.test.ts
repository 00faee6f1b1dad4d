import { screen } from '@testing-library/react-native';
import { nativeApplicationVersion } from 'expo-application';
import { createUser } from './support/factories';
import { createPage } from './support/fake-api';
import { pressButton } from './support/interactions';
import { openRoute, relaunchApp, waitForTabs } from './support/launch-app';
import { createNotice, createNotification, NOTICE_ID } from './support/notice-factories';
import {
  findUntranslatedScreenTexts,
  renderInPseudoLocale,
  setDeviceLanguage,
} from './support/pseudo-locale';
import { renderApp } from './support/render-app';
import { createTicket, TICKET_ID } from './support/ticket-factories';

const UPDATE_ROUTE = 'PATCH /users/me';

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

describe('in the pseudo-locale', () => {
  it.each([
    ['sign-in', { isSignedIn: false }, '继续'],
    ['code', { isSignedIn: false, path: '/code?identifier=ana@example.com' }, /ana@example\.com/],
  ])('the %s screen has no English', async (_name, options, loadedText) => {
    await renderInPseudoLocale(options);

    await screen.findAllByText(loadedText);

    expect(findUntranslatedScreenTexts()).toEqual([]);
  });
});

it('the pseudo-locale check reports English text', async () => {
  await renderApp({ isSignedIn: false });

  await screen.findByText('Continue');

  expect(findUntranslatedScreenTexts()).toContain('Welcome to Foyer');
});

describe('the community and account screens in the pseudo-locale', () => {
  const communityRoute = 'GET /communities/{communityId}';
  const instant = '2099-03-05T18:00:00.000Z';
  const event = createNotice({ kind: 'event', startsAt: instant, location: 'Courtyard' });
  const ticket = createTicket({ state: 'resolved', resolvedAt: instant, assigneeName: 'Theo' });
  const replies = {
    [`${communityRoute}/notices`]: createPage([event]),
    [`${communityRoute}/notices/{noticeId}`]: event,
    [`${communityRoute}/notices/{noticeId}/check-in`]: {
      state: 'upcoming',
      opensAt: instant,
      closesAt: instant,
      checkedInAt: null,
    },
    [`${communityRoute}/notifications`]: createPage([createNotification()]),
    [`${communityRoute}/videos`]: createPage([]),
    [`${communityRoute}/tickets`]: createPage([ticket]),
    [`${communityRoute}/tickets/{ticketId}`]: ticket,
    [`${communityRoute}/tickets/{ticketId}/rating`]: { rating: null, canRate: true },
    [`${communityRoute}/coupons`]: createPage([
      { id: 'coupon-1', title: 'Free coffee', code: 'BEAN', pointsOnUse: 5, expiresAt: instant },
    ]),
    [`${communityRoute}/rewards`]: createPage([
      { id: 'reward-1', title: 'Tote bag', pointsCost: 5000, stock: 1 },
    ]),
    [`${communityRoute}/points/entries`]: createPage([
      { id: 'entry-1', reason: 'coupon', description: 'Free coffee', delta: 5, at: instant },
    ]),
    'GET /auth/sessions': createPage([
      { id: 'session-1', deviceName: null, createdAt: instant, lastUsedAt: instant },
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

  it.each([
    ['/authenticator', '两步验证登录'],
    ['/change-contact', '发送验证码'],
    ['/community', 'Water off'],
    ['/community?segment=videos', '暂无视频'],
    ['/delete-account', '删除我的账户'],
    ['/devices', '未知设备'],
    ['/edit-profile', '姓名'],
    ['/email-notifications', '报修进展'],
    ['/join-community', '邀请码'],
    ['/maintenance', ticket.description],
    ['/new-request', '提交报修'],
    [`/notices/${NOTICE_ID}`, '扫码签到'],
    ['/notifications', 'Water off'],
    ['/perks', 'Free coffee'],
    ['/perks?segment=history', 'Free coffee'],
    ['/perks?segment=rewards', 'Tote bag'],
    ['/privacy', /100 Alder Street/],
    ['/settings', '报修进展'],
    [`/tickets/${TICKET_ID}`, '您对这次维修满意吗？'],
  ])('%s has no English', async (path, loadedText) => {
    await renderInPseudoLocale({ path, replies });

    await screen.findAllByText(loadedText);

    expect(findUntranslatedScreenTexts([nativeApplicationVersion, 'foyer.test'])).toEqual([]);
  });
});
