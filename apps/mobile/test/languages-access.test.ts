import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { COMMUNITY_ID, createDoor, createUser } from './support/factories';
import { createPage } from './support/fake-api';
import { pressButton } from './support/interactions';
import {
  findUntranslatedScreenTexts,
  renderInPseudoLocale,
  setDeviceLanguage,
} from './support/pseudo-locale';
import { renderApp } from './support/render-app';
import { createCall } from './support/render-ringing-app';

const COMMUNITY_ROUTE = 'GET /communities/{communityId}';
const GREETING_NAME = 'Ana';
const INSTANT = '2026-03-05T20:00:00.000Z';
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

const REPLIES = {
  [`${COMMUNITY_ROUTE}/activity`]: createPage([
    { id: 'item-id', kind: 'call', callState: 'missed', at: INSTANT, locationName: 'Front gate' },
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
    { id: 'opening-id', at: INSTANT, doorName: 'Garage', result: 'denied', reason: 'scheduled' },
  ]),
  [`${COMMUNITY_ROUTE}/memberships/{membershipId}/pin`]: {
    createdAt: INSTANT,
    doorNames: ['Front gate'],
  },
};

describe('in the pseudo-locale', () => {
  it.each([
    ['/', '点按开门'],
    ['/activity', '未接来电'],
    ['/add-housemate', '提交申请'],
    ['/directions', 'Turn left'],
    ['/edit-directions', '保存'],
    ['/household', 'Jo Park'],
    ['/keys', 'Jordan'],
    ['/keys/key-id', 'Garage'],
    ['/new-key', '创建并分享'],
    ['/personal-pin', 'Front gate'],
    ['/renew-key?id=key-id', '保存到期时间'],
    ['/repeat-key?id=key-id', '创建并分享'],
  ])('%s has no English', async (path, loadedText) => {
    await renderInPseudoLocale({ path, doors: [DOOR], replies: REPLIES });

    await screen.findAllByText(loadedText);

    expect(findUntranslatedScreenTexts([GREETING_NAME])).toEqual([]);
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

it('shares a key in the resident’s language', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  setDeviceLanguage('es-MX');
  await renderApp({ path: '/keys/key-id', replies: REPLIES });

  await pressButton('Volver a compartir');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining('Funciona desde el vie, 4 jun'),
  });
});

it('renames the launcher’s shortcuts when the language changes', async () => {
  const user = createUser();
  const replies = { 'PATCH /users/me': ({ body }) => Object.assign(user, body) };
  const { adapters } = await renderApp({ path: '/settings', user, replies });

  await pressButton('Español');

  await waitFor(() =>
    expect(adapters.launcherShortcuts.shortcuts[0].title).toBe('Abrir Main entrance'),
  );
});
