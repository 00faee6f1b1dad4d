import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { createMembership } from '../support/factories';
import { createPage } from '../support/fake-api';
import {
  enterText,
  pressAlertButton,
  pressButton,
  simulateAppState,
  toggleSwitch,
} from '../support/interactions';
import { mountApp, openRoute, relaunchInBackground, waitForTabs } from '../support/launch-app';
import { renderApp } from '../support/render-app';
import { ANSWER_ROUTE, createCall, HANG_UP_ROUTE } from '../support/render-ringing-app';

describe('a call’s notification', () => {
  async function ringInAppState(status) {
    const { socket, adapters } = await renderApp();
    const call = createCall();
    await simulateAppState(status);
    await socket.simulateEvent('call:ring', call);
    const notifier = Platform.OS === 'android' ? adapters.callNotifier : adapters.notifications;
    return { socket, visitId: call.visit.id, notifier };
  }

  it('is shown while the app is in the background', async () => {
    const { notifier } = await ringInAppState('background');

    expect(notifier.shownNotifications).toMatchObject([
      { title: 'Visitor calling', body: 'Front gate' },
    ]);
  });

  it('is not shown over the call screen', async () => {
    const { notifier } = await ringInAppState('active');

    expect(notifier.shownNotifications).toEqual([]);
  });

  it('is shown when the phone locks during the ring', async () => {
    const { notifier, visitId } = await ringInAppState('active');

    await simulateAppState('background');

    expect(notifier.shownNotifications).toMatchObject([{ id: visitId }]);
  });

  it('is dismissed when the ringing ends', async () => {
    const { socket, visitId, notifier } = await ringInAppState('background');

    await socket.simulateEvent('call:ended', { visitId, callState: 'missed' });

    expect(notifier.shownNotifications).toEqual([]);
  });
});

if (Platform.OS === 'android') {
  describe('Ring this phone', () => {
    const SERVICE_STATUS = { types: ['specialUse'], title: 'Ready for visitors' };

    async function renderWithRinging() {
      const app = await renderApp();
      await pressButton('Ring this phone');
      const service = app.adapters.foregroundService;
      await waitFor(() => expect(service.status).toEqual(SERVICE_STATUS));
      return { ...app, service };
    }

    it('is offered right after joining', async () => {
      const membership = createMembership();
      const { adapters, api } = await renderApp({
        memberships: [],
        replies: { 'POST /memberships': membership },
      });
      await enterText('Invite code', 'ABCD-2345-WXYZ');
      api.setReply('GET /memberships', createPage([membership]));
      await pressButton('Join');
      await waitForTabs();

      await pressAlertButton('Ring this phone');

      await waitFor(() => expect(adapters.foregroundService.status).toEqual(SERVICE_STATUS));
    });

    it('leads to the battery setting that a restart needs', async () => {
      const { adapters } = await renderApp();
      adapters.foregroundService.isBatteryOptimized.mockResolvedValue(true);
      const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
      await pressButton('Ring this phone');

      await pressAlertButton('Open phone settings');

      expect(openSettings).toHaveBeenCalledTimes(1);
    });

    it('warns while call notifications are off', async () => {
      const { adapters } = await renderApp();
      adapters.callNotifier.canRing.mockResolvedValue(false);

      await pressButton('Ring this phone');

      expect(await screen.findByText('Calls can’t ring on this phone')).toBeOnTheScreen();
    });

    it('schedules the next wake at each wake', async () => {
      const { service } = await renderWithRinging();

      await service.simulateWake();

      await waitFor(() => expect(service.isWakeScheduled).toBe(true));
    });

    it('rings after a restart that mounts nothing', async () => {
      const { adapters, service, socket } = await renderWithRinging();
      await relaunchInBackground(adapters);

      await socket.simulateEvent('call:ring', createCall());

      await waitFor(() => expect(service.status).toEqual(SERVICE_STATUS));
      expect(adapters.callNotifier.shownNotifications).toHaveLength(1);
    });

    it('ends the service and its wake when switched off', async () => {
      const { service } = await renderWithRinging();
      await openRoute('/settings');

      await toggleSwitch('Ring this phone');

      await waitFor(() => expect(service).toMatchObject({ status: null, isWakeScheduled: false }));
    });

    it('ends them when the token is rejected with nothing mounted', async () => {
      const { service, socket } = await renderWithRinging();
      await screen.unmountAsync();

      await socket.simulateRejectedToken();

      await waitFor(() => expect(service).toMatchObject({ status: null, isWakeScheduled: false }));
    });
  });

  describe('a call to a closed app', () => {
    async function ringClosedApp({ canRing = true } = {}) {
      const app = await renderApp({
        replies: { [ANSWER_ROUTE]: undefined, [HANG_UP_ROUTE]: undefined },
      });
      app.adapters.callNotifier.canRing.mockResolvedValue(canRing);
      await simulateAppState('background');
      await screen.unmountAsync();
      const call = createCall();
      await app.socket.simulateEvent('call:ring', call);
      return { ...app, notifier: app.adapters.callNotifier, visitId: call.visit.id };
    }

    it('is confirmed to the server', async () => {
      const { socket, visitId } = await ringClosedApp();

      expect(socket.emit).toHaveBeenCalledWith('call:ringing', { visitId });
    });

    it('is left to the other channels while call notifications are off', async () => {
      const { socket } = await ringClosedApp({ canRing: false });

      expect(socket.emit).not.toHaveBeenCalled();
    });

    it('is left to the other channels while it waits behind another call', async () => {
      const { socket, visitId } = await ringClosedApp();

      await socket.simulateEvent('call:ring', createCall());

      expect(socket.emit.mock.calls).toEqual([['call:ringing', { visitId }]]);
    });

    it('is declined from its notification', async () => {
      const { api, notifier, visitId } = await ringClosedApp();

      await notifier.simulateAction('decline', visitId);

      expect((await api.waitForRequest(HANG_UP_ROUTE)).path).toContain(visitId);
      expect(notifier.shownNotifications).toEqual([]);
    });

    it('is answered from its notification once the phone is unlocked', async () => {
      const { adapters, api, notifier, visitId } = await ringClosedApp();
      await notifier.simulateAction('answer', visitId);
      await mountApp(adapters);
      await screen.findByText('Visitor calling');
      expect(api.getRequests(ANSWER_ROUTE)).toEqual([]);

      await simulateAppState('active');

      expect(await screen.findByRole('button', { name: 'Mute' })).toBeOnTheScreen();
    });
  });
}
