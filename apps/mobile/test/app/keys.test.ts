import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Share } from 'react-native';
import { selectDateTime } from '../support/date-time-picker';
import { COMMUNITY_ID, createDoor } from '../support/factories';
import { createPage } from '../support/fake-api';
import {
  advanceTime,
  enterText,
  pressAlertButton,
  pressButton,
  pressControl,
} from '../support/interactions';
import { openRoute } from '../support/launch-app';
import { renderApp } from '../support/render-app';

const KEYS_PATH = '/communities/{communityId}/keys';
const CREATE_ROUTE = `POST ${KEYS_PATH}`;
const REVOKE_ROUTE = `POST ${KEYS_PATH}/{keyId}/revoke`;
const RENEW_ROUTE = `POST ${KEYS_PATH}/{keyId}/renew`;
const KEY_ID = '00000000-0000-4000-8000-0000000000c1';
const KEY_URL = 'https://foyer.test/key#secret';
const DOORS = [createDoor(), createDoor({ name: 'Garage', kind: 'garage' })];

jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

function renderWithKey(path, overrides = {}) {
  const key = {
    id: KEY_ID,
    communityId: COMMUNITY_ID,
    holderName: 'Jordan',
    doorIds: [DOORS[0].id],
    startsAt: '2100-06-04T17:00:00.000Z',
    endsAt: '2100-06-04T19:00:00.000Z',
    singleUse: false,
    usedAt: null,
    isUsePending: false,
    revokedAt: null,
    url: KEY_URL,
    ...overrides,
  };
  return renderApp({
    path,
    doors: DOORS,
    replies: {
      [`GET ${KEYS_PATH}`]: createPage([key]),
      [`GET ${KEYS_PATH}/{keyId}`]: key,
      [`GET ${KEYS_PATH}/{keyId}/openings`]: createPage([]),
      [CREATE_ROUTE]: key,
      [RENEW_ROUTE]: key,
      [REVOKE_ROUTE]: () => Object.assign(key, { revokedAt: new Date().toISOString(), url: null }),
    },
  });
}

describe('the Keys tab', () => {
  it('shows "No keys yet" without keys', async () => {
    await renderApp({ path: '/keys', replies: { [`GET ${KEYS_PATH}`]: createPage([]) } });

    expect(await screen.findByText('No keys yet')).toBeOnTheScreen();
  });

  it('changes the chip from Scheduled to Active at startsAt', async () => {
    await renderWithKey();
    jest.useFakeTimers();
    await openRoute('/keys');
    await screen.findByText('Scheduled');

    jest.setSystemTime(new Date('2100-06-04T16:59:59Z'));
    await advanceTime(5000);

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('lists a weekly key past its last period as Expired, under Past', async () => {
    const weeklyHours = { weekdays: ['fri'], startTime: '09:00', endTime: '11:00' };
    await renderWithKey(undefined, { weeklyHours });
    jest.useFakeTimers();
    await openRoute('/keys');
    await screen.findByText('Current');

    jest.setSystemTime(new Date('2100-06-04T18:00:00Z'));
    await advanceTime(5000);

    expect(screen.getByText('Expired')).toBeOnTheScreen();
    expect(screen.getByText('Past')).toBeOnTheScreen();
  });

  it('revokes a key after a swipe and a confirmation', async () => {
    await renderWithKey('/keys');
    const card = await screen.findByText('Jordan');

    await act(async () => void fireEvent(card, 'swipeableOpen'));
    await pressAlertButton('Revoke');

    expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  });
});

describe('New key', () => {
  async function openNamedKeyForm() {
    const app = await renderWithKey('/new-key');
    await enterText('Who is it for?', 'Jordan');
    return app;
  }

  it('sends the name, doors, window and single use', async () => {
    const { api } = await renderWithKey('/new-key');
    await enterText('Who is it for?', ' Jordan ');
    await pressControl('checkbox', 'Garage');
    selectDateTime('Starts', '2100-06-04T10:00');
    await pressControl('radio', 'Single use');

    await pressButton('Create and share');

    expect((await api.waitForRequest(CREATE_ROUTE)).body).toEqual({
      requestId: expect.any(String),
      holderName: 'Jordan',
      doorIds: [DOORS[0].id, DOORS[1].id],
      startsAt: '2100-06-04T17:00:00.000Z',
      endsAt: '2100-06-04T19:00:00.000Z',
      singleUse: true,
      delivery: false,
      weeklyHours: null,
    });
  });

  it('opens the share sheet over the key’s screen, with the link in the message', async () => {
    await openNamedKeyForm();

    await pressButton('Create and share');

    await waitFor(() => expect(Share.share).toHaveBeenCalled());
    expect(screen.getByText('Openings')).toBeOnTheScreen();
    expect(Share.share.mock.lastCall[0].message.split('\n')).toEqual([
      'Here’s your key to Alder Court, 120 Alder Street, Oakland, CA.',
      'It works from Friday, June 4, 2100 at 10:00 AM until Friday, June 4, 2100 at 12:00 PM.',
      KEY_URL,
    ]);
  });

  it('points from Single use with several doors to Delivery', async () => {
    const { api } = await openNamedKeyForm();

    await pressControl('radio', 'Single use');
    await pressControl('checkbox', 'Garage');
    await pressButton('Make it a Delivery key');

    await pressButton('Create and share');

    expect((await api.waitForRequest(CREATE_ROUTE)).body).toMatchObject({
      singleUse: false,
      delivery: true,
    });
  });

  it('sends weekly hours, for 30 days from a start that was set first', async () => {
    const { api } = await openNamedKeyForm();

    selectDateTime('Starts', '2100-06-04T10:00');
    await pressControl('radio', 'Weekly');
    await pressControl('checkbox', 'Tue');
    selectDateTime('Until', '2001-01-01T14:00');

    await pressButton('Create and share');

    const { weeklyHours, startsAt, endsAt } = (await api.waitForRequest(CREATE_ROUTE)).body;
    expect(weeklyHours).toEqual({ weekdays: ['tue'], startTime: '09:00', endTime: '14:00' });
    expect(Math.round((Date.parse(endsAt) - Date.parse(startsAt)) / 86_400_000)).toBe(30);
  });

  it('counts a preset from Create', async () => {
    const { api } = await openNamedKeyForm();

    jest.useFakeTimers({ now: new Date('2099-01-05T17:00:00Z'), advanceTimers: true });

    await pressButton('Create and share');

    expect((await api.waitForRequest(CREATE_ROUTE)).body).toMatchObject({
      startsAt: '2099-01-05T17:00:00.000Z',
      endsAt: '2099-01-05T19:00:00.000Z',
    });
  });

  it('asks for a day when weekly hours have none', async () => {
    await openNamedKeyForm();

    await pressControl('radio', 'Weekly');

    await pressButton('Create and share');

    expect(await screen.findByText('Choose at least one day')).toBeOnTheScreen();
  });

  it('refuses a window of more than 30 days', async () => {
    await openNamedKeyForm();

    selectDateTime('Ends', '2100-06-04T10:00');

    await pressButton('Create and share');

    expect(await screen.findByText('A key can last at most 30 days')).toBeOnTheScreen();
  });
});

describe('a key’s detail screen', () => {
  it.each([
    ['No signal? Enter PIN 0123 4567 at the kiosk.', { pin: '01234567' }],
    ['Once you open a door, you have 15 minutes for the rest.', { delivery: true }],
    [
      'Hours: Tue, Thu, 10:00 PM – 6:00 AM next day.',
      {
        endsAt: '2100-06-14T19:00:00.000Z',
        weeklyHours: { weekdays: ['thu', 'tue'], startTime: '22:00', endTime: '06:00' },
      },
    ],
  ])('shares "%s"', async (expectedLine, overrides) => {
    await renderWithKey(`/keys/${KEY_ID}`, overrides);

    await pressButton('Share again');

    expect(Share.share.mock.lastCall[0].message.split('\n')).toContain(expectedLine);
  });

  it('repeats an ended key with its holder, doors and kind', async () => {
    const endedKey = { delivery: true, doorIds: [DOORS[1].id], usedAt: '2020-01-01T00:00:00.000Z' };
    const { api } = await renderWithKey(`/keys/${KEY_ID}`, endedKey);

    await pressButton(/^Repeat/);
    await pressButton('Create and share');

    expect((await api.waitForRequest(CREATE_ROUTE)).body).toMatchObject({
      holderName: 'Jordan',
      doorIds: [DOORS[1].id],
      delivery: true,
    });
  });

  it('renews a valid key by its own length', async () => {
    const { api } = await renderWithKey();
    jest.useFakeTimers({ now: new Date('2100-06-04T18:00:00Z'), advanceTimers: true });
    await openRoute(`/keys/${KEY_ID}`);

    await pressButton(/^Renew/);
    await pressButton('Save new end');

    expect((await api.waitForRequest(RENEW_ROUTE)).body).toEqual({
      endsAt: '2100-06-04T21:00:00.000Z',
    });
  });

  it('copies the link', async () => {
    await renderWithKey(`/keys/${KEY_ID}`);

    await pressButton('Copy link');

    expect(setStringAsync).toHaveBeenCalledWith(KEY_URL);
  });

  it('opens the link for View as guest', async () => {
    await renderWithKey(`/keys/${KEY_ID}`);

    await pressButton('View as guest');

    expect(Linking.openURL).toHaveBeenCalledWith(KEY_URL);
  });

  it('reports no crash that quotes the link when the browser does not open', async () => {
    const { adapters } = await renderWithKey(`/keys/${KEY_ID}`);
    Linking.openURL.mockRejectedValueOnce(new Error(`Unable to open URL: ${KEY_URL}`));

    await pressButton('View as guest');

    expect(await screen.findByText(/^Your browser didn’t open/)).toBeOnTheScreen();
    expect(adapters.crashReporter.reportError).not.toHaveBeenCalled();
  });

  it('stops offering the link after Revoke', async () => {
    await renderWithKey(`/keys/${KEY_ID}`);

    await pressButton('Revoke');
    await pressAlertButton('Revoke');

    expect(await screen.findByText('Revoked')).toBeOnTheScreen();
    expect(screen.queryByText('Share again')).toBeNull();
  });

  it('keeps the key when the confirmation is cancelled', async () => {
    const { api } = await renderWithKey(`/keys/${KEY_ID}`);

    await pressButton('Revoke');
    await pressAlertButton('Cancel');

    expect(api.getRequests(REVOKE_ROUTE)).toEqual([]);
  });
});
