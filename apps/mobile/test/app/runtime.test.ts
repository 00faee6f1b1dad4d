import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createPage } from '../support/fake-api';
import { pressButton, simulateAppState } from '../support/interactions';
import { createNotification } from '../support/notice-factories';
import { renderApp } from '../support/render-app';
import { HANG_UP_ROUTE, renderRingingApp } from '../support/render-ringing-app';

describe('the socket', () => {
  it('reconnects when the phone moves from Wi-Fi to mobile data', async () => {
    const { adapters, socket } = await renderApp();
    await adapters.networkMonitor.simulateChange(true, 'WIFI');

    await adapters.networkMonitor.simulateChange(true, 'CELLULAR');

    expect(socket.connectAttemptCount).toBe(2);
  });

  it('reconnects on return to the foreground when its pings have stopped', async () => {
    const { socket } = await renderApp();
    socket.isPingOverdue = true;

    await simulateAppState('active');

    expect(socket.connectAttemptCount).toBe(2);
  });

  it('shows the recent unread notifications after a reconnect', async () => {
    const createdAt = new Date().toISOString();
    const missedNotification = createNotification({ createdAt });
    const { adapters, socket } = await renderApp({
      replies: {
        'GET /communities/{communityId}/notifications': createPage([
          createNotification({ createdAt, isRead: true }),
          missedNotification,
          createNotification({ createdAt: '2020-01-01T00:00:00Z' }),
        ]),
      },
    });
    await socket.simulateDisconnect();

    await socket.simulateConnect();

    await waitFor(() =>
      expect(adapters.notifications.shownNotifications).toEqual([missedNotification]),
    );
  });
});

describe('after the app is swiped away', () => {
  it('a push is still shown', async () => {
    const { adapters, socket } = await renderApp();
    await screen.unmountAsync();

    await socket.simulateEvent('notification:push', createNotification());

    await waitFor(() => expect(adapters.notifications.shownNotifications).toHaveLength(1));
  });

  it('a remote sign-out is announced', async () => {
    const { adapters, socket } = await renderApp();
    await simulateAppState('background');
    await screen.unmountAsync();

    await socket.simulateRejectedToken();

    expect(adapters.notifications.shownNotifications).toMatchObject([
      { title: 'This phone was signed out' },
    ]);
  });

  it('an answered call is hung up', async () => {
    const { api, visitId } = await renderRingingApp();
    await pressButton('Accept');
    await screen.findByRole('button', { name: 'Hang up' });

    await screen.unmountAsync();

    expect((await api.waitForRequest(HANG_UP_ROUTE)).path).toContain(visitId);
  });
});

if (Platform.OS === 'android') {
  describe('the heartbeat', () => {
    async function wakeInBackground({ foregroundService }) {
      await simulateAppState('background');
      await foregroundService.simulateWake();
    }

    it('slows down in the background', async () => {
      const { adapters, socket } = await renderApp();

      await wakeInBackground(adapters);

      expect(socket.heartbeat).toBe('slow');
    });

    it('speeds up again in the foreground', async () => {
      const { adapters, socket } = await renderApp();
      await wakeInBackground(adapters);
      await socket.simulateConnect();

      await simulateAppState('active');

      expect(socket.heartbeat).toBe('fast');
    });

    it('does not change during a call', async () => {
      const { adapters, socket } = await renderRingingApp();

      await wakeInBackground(adapters);

      expect(socket.connectAttemptCount).toBe(1);
    });
  });
}
