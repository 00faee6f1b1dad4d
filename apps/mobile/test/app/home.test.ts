import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { getGreetingName } from '../../src/features/home/greeting-name';
import { COMMUNITY_ID, createAccessEvent, createDoor } from '../support/factories';
import { createErrorReply, createPage, withholdReply } from '../support/fake-api';
import { advanceTime, pressButton, simulateAppState, toggleSwitch } from '../support/interactions';
import { renderApp } from '../support/render-app';
import {
  DOORS_ROUTE,
  MEMBERSHIP_ROUTE,
  renderHome,
  tapDoor,
  UNLOCK_ROUTE,
} from '../support/render-home';

describe('door list', () => {
  it('greets the resident with their unit and community', async () => {
    await renderHome();

    expect(screen.getByText('Hi, Ana')).toBeOnTheScreen();
    expect(screen.getByText('North 4B · Alder Court')).toBeOnTheScreen();
  });

  it('shows an empty state without doors', async () => {
    await renderApp({ doors: [] });

    expect(await screen.findByText('No doors yet')).toBeOnTheScreen();
  });

  it('loads the doors on Retry after a failure', async () => {
    const { api } = await renderApp({
      replies: {
        [DOORS_ROUTE]: createErrorReply(429, { code: 'rate_limited', reason: 'Slow down' }),
      },
    });
    await screen.findByText('Slow down');
    api.setReply(DOORS_ROUTE, createPage([createDoor({ name: 'Garage' })]));

    await pressButton('Retry');

    expect(await screen.findByText('Garage')).toBeOnTheScreen();
  });

  it('refetches the doors on doors:update', async () => {
    const { api, socket } = await renderHome();
    api.setReply(DOORS_ROUTE, createPage([createDoor({ name: 'Garage' })]));

    await socket.simulateEvent('doors:update', { communityId: COMMUNITY_ID });

    expect(await screen.findByText('Garage')).toBeOnTheScreen();
  });
});

describe('unlock', () => {
  it('shows "Open" with a success haptic once the API confirms', async () => {
    await renderHome();

    await tapDoor();

    expect(await screen.findByText('Open')).toBeOnTheScreen();
    expect(notificationAsync.mock.calls).toEqual([['success']]);
  });

  it('keeps "Open" for 5 seconds', async () => {
    const door = createDoor();
    const { socket } = await renderHome({ doors: [door] });
    jest.useFakeTimers();
    await socket.simulateEvent('door:result', createAccessEvent({ doorId: door.id }));

    await advanceTime(4999);
    expect(screen.getByText('Open')).toBeOnTheScreen();

    await advanceTime(1);
    expect(screen.getByText('Tap to unlock')).toBeOnTheScreen();
  });

  it.each([
    ['an unconfirmed pulse', { relayStatus: 'unconfirmed' }],
    ['a pulse that is reported late', { at: '2026-01-05T17:00:00.000Z' }],
  ])('does not show "Open" for %s', async (_description, overrides) => {
    const door = createDoor();
    const { socket } = await renderHome({ doors: [door] });

    await socket.simulateEvent('door:result', createAccessEvent({ doorId: door.id, ...overrides }));

    expect(screen.getByText('Tap to unlock')).toBeOnTheScreen();
  });

  it('keeps "Open" for a longer release time', async () => {
    const door = createDoor();
    const { socket } = await renderHome({ doors: [door] });
    jest.useFakeTimers();
    await socket.simulateEvent(
      'door:result',
      createAccessEvent({ doorId: door.id, openDurationMs: 30_000 }),
    );

    await advanceTime(20_000);

    expect(screen.getByText('Open')).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    const { api } = await renderHome();

    await tapDoor();
    await tapDoor();

    await screen.findByText('Open');
    expect(api.getRequests(UNLOCK_ROUTE)).toHaveLength(1);
  });

  it('shows the reason of an error as is', async () => {
    const errorReply = createErrorReply(403, {
      code: 'forbidden',
      reason: 'You can’t open this door',
    });
    await renderHome({ replies: { [UNLOCK_ROUTE]: errorReply } });

    await tapDoor();

    expect(await screen.findByText('You can’t open this door')).toBeOnTheScreen();
  });

  describe('without a reply', () => {
    async function tapDoorWithoutReply() {
      const { api } = await renderHome({ replies: { [UNLOCK_ROUTE]: withholdReply } });
      jest.useFakeTimers();
      await tapDoor();
      await api.waitForRequest(UNLOCK_ROUTE);
      return api;
    }

    it('shows "Door did not respond" after 5 seconds', async () => {
      await tapDoorWithoutReply();

      await advanceTime(5000);

      expect(screen.getByText('Door did not respond')).toBeOnTheScreen();
    });

    it('shows "Open" once it has read the outcome', async () => {
      const api = await tapDoorWithoutReply();
      api.setReply('GET /communities/{communityId}/unlocks/{requestId}', createAccessEvent());

      await advanceTime(1000);

      expect(await screen.findByText('Open')).toBeOnTheScreen();
    });
  });

  it('uses a new requestId for a tap after a failure', async () => {
    const errorReply = createErrorReply(503, {
      code: 'relay_failed',
      reason: 'Door did not respond',
    });
    const { api } = await renderHome({ replies: { [UNLOCK_ROUTE]: errorReply } });
    await tapDoor();
    await screen.findByText('Door did not respond');
    api.setReply(UNLOCK_ROUTE, createAccessEvent());

    await tapDoor();

    await screen.findByText('Open');
    const [firstRequest, secondRequest] = api.getRequests(UNLOCK_ROUTE);
    expect(secondRequest.body.requestId).not.toBe(firstRequest.body.requestId);
  });
});

describe('door rules', () => {
  it.each([
    [
      'Closed until Mon, Jun 4, 6:00 AM. Wet paint',
      { closure: { endsAt: '2040-06-04T06:00:00Z', note: 'Wet paint' } },
    ],
    [
      'Out of order: the lock isn’t responding',
      { controller: { online: true, fault: 'relay_unresponsive' } },
    ],
    [/Police on site/, { lockdown: { endsAt: null, note: 'Police on site' } }],
  ])('shows "%s" before any tap', async (expectedText, overrides) => {
    await renderHome({ doors: [createDoor(overrides)] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows a notice above the tabs', async () => {
    const { socket } = await renderHome();

    await socket.simulateDisconnect();

    expect(screen.getByText('No connection. Reconnecting…')).toBeOnTheScreen();
  });

  it('labels the tiles while the socket is down', async () => {
    const { socket } = await renderHome();

    await socket.simulateDisconnect();

    expect(screen.getByText('Offline – BLE only')).toBeOnTheScreen();
  });

  it('labels the tiles as soon as the phone loses its network', async () => {
    const { adapters } = await renderHome();

    await adapters.networkMonitor.simulateChange(false);

    expect(screen.getByText('Offline – BLE only')).toBeOnTheScreen();
  });

  it('does not send an offline tap after reconnecting', async () => {
    const { api, socket } = await renderHome();
    api.isReachable = false;
    await socket.simulateDisconnect();

    await tapDoor();
    api.isReachable = true;
    await socket.simulateConnect();

    await waitFor(() => expect(api.getRequests(DOORS_ROUTE)).toHaveLength(2));
    expect(api.getRequests(UNLOCK_ROUTE)).toEqual([]);
  });

  it('opens a door over HTTP while only the socket is down', async () => {
    const { socket } = await renderHome();
    await socket.simulateDisconnect();

    await tapDoor();

    expect(await screen.findByText('Open')).toBeOnTheScreen();
  });

  it('blocks a write with a message', async () => {
    const { api, socket } = await renderHome();
    await socket.simulateDisconnect();

    await toggleSwitch('Do Not Disturb');

    expect(await screen.findByText('You’re offline. Reconnect and try again.')).toBeOnTheScreen();
    expect(api.getRequests(MEMBERSHIP_ROUTE)).toEqual([]);
  });

  it('refetches after a reconnect', async () => {
    const { api, socket } = await renderHome();
    await socket.simulateDisconnect();
    api.setReply(DOORS_ROUTE, createPage([createDoor({ name: 'Garage' })]));

    await socket.simulateConnect();

    expect(await screen.findByLabelText('Garage, Tap to unlock')).toBeOnTheScreen();
  });

  it('opens a door on returning to the foreground, before the socket has reconnected', async () => {
    const { socket } = await renderHome();
    await simulateAppState('background');
    await socket.simulateDisconnect();
    await simulateAppState('active');

    await tapDoor();

    expect(await screen.findByText('Open')).toBeOnTheScreen();
  });
});

it.each([
  ['Maya Chen', 'Maya'],
  ['Maya', 'Maya'],
  ['Dr. Maya Chen', 'Maya'],
  ['Mrs Chen', 'Mrs Chen'],
  ['J. R. Chen', 'J. R. Chen'],
])('greets %s as %s', (displayName, expectedName) => {
  expect(getGreetingName(displayName)).toBe(expectedName);
});
