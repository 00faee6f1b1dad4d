import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createMembership } from '../support/factories';
import { createErrorReply } from '../support/fake-api';
import { pressButton, simulateAppState } from '../support/interactions';
import { ANSWER_ROUTE, renderRingingApp } from '../support/render-ringing-app';

describe('Accept', () => {
  it('adds audio to the established connection', async () => {
    const { callMedia, listOffers, sendKioskSignal } = await renderRingingApp();
    await sendKioskSignal();

    await pressButton('Accept');

    await waitFor(() => expect(listOffers()).toEqual(['video', 'video audio']));
    expect(callMedia.peerConnections).toHaveLength(1);
  });

  it('keeps the microphone closed when another device wins', async () => {
    const errorReply = createErrorReply(409, {
      code: 'answered_elsewhere',
      reason: 'Already answered',
    });
    const { callMedia } = await renderRingingApp({ replies: { [ANSWER_ROUTE]: errorReply } });

    await pressButton('Accept');

    expect(await screen.findByText('Already answered')).toBeOnTheScreen();
    expect(callMedia.startAudio).not.toHaveBeenCalled();
  });

  it('is not followed by Mute at a double tap', async () => {
    await renderRingingApp();
    jest.useFakeTimers();

    await pressButton('Accept');

    expect(await screen.findByRole('button', { name: 'Mute', busy: false })).toBeDisabled();
  });

  it('explains a denied microphone', async () => {
    const { callMedia } = await renderRingingApp();
    callMedia.startAudio.mockRejectedValue(new Error('Permission denied'));

    await pressButton('Accept');

    expect(await screen.findByText(/^The visitor can’t hear you/)).toBeOnTheScreen();
  });

  it.each([
    ['Mute', 'setMuted', [true]],
    ['Speaker on', 'setSpeakerOn', [false]],
    ['Hang up', 'stopAudio', []],
  ])('offers "%s", which calls %s', async (label, method, expectedArguments) => {
    const { callMedia } = await renderRingingApp();
    await pressButton('Accept');

    await pressButton(label);

    expect(callMedia[method]).toHaveBeenCalledWith(...expectedArguments);
  });

  it('closes a microphone that opens after the call has ended', async () => {
    const { callMedia } = await renderRingingApp();
    let grantPermission = () => {};
    callMedia.startAudio.mockReturnValue(
      new Promise((resolve) => {
        grantPermission = resolve;
      }),
    );
    await pressButton('Accept');
    await pressButton('Hang up');
    callMedia.stopAudio.mockClear();

    grantPermission();

    await waitFor(() => expect(callMedia.stopAudio).toHaveBeenCalledTimes(1));
  });
});

describe('the foreground service', () => {
  const CALL_STATUS = { types: ['microphone'], title: 'Talking to a visitor' };

  async function renderAcceptedCall({ bleAutoUnlock = false } = {}) {
    const app = await renderRingingApp({ memberships: [createMembership({ bleAutoUnlock })] });
    const service = app.adapters.foregroundService;
    if (bleAutoUnlock) await waitFor(() => expect(service.status).not.toBeNull());
    await pressButton('Accept');
    await screen.findByRole('button', { name: 'Mute', busy: false });
    return { ...app, service };
  }

  if (Platform.OS === 'ios') {
    it('is not started on iOS', async () => {
      const { service } = await renderAcceptedCall();

      expect(service.status).toBeNull();
    });
  }

  if (Platform.OS === 'android') {
    it('keeps the microphone of an accepted call', async () => {
      const { service } = await renderAcceptedCall();

      await waitFor(() => expect(service.status).toEqual(CALL_STATUS));
    });

    it('stops when the call ends', async () => {
      const { service } = await renderAcceptedCall();

      await pressButton('Hang up');

      expect(service.status).toBeNull();
    });

    it('is not started without the microphone permission, which would crash the app', async () => {
      const { adapters, callMedia } = await renderRingingApp();
      callMedia.startAudio.mockRejectedValue(new Error('Permission denied'));

      await pressButton('Accept');

      await screen.findByText(/^The visitor can’t hear you/);
      expect(adapters.foregroundService.status).toBeNull();
    });

    it('starts only once the app is back from the permission prompt', async () => {
      const { adapters } = await renderRingingApp();
      await simulateAppState('background');
      await pressButton('Accept');
      await screen.findByRole('button', { name: 'Mute', busy: false });
      expect(adapters.foregroundService.status).toBeNull();

      await simulateAppState('active');

      expect(adapters.foregroundService.status).toEqual(CALL_STATUS);
    });

    it('serves a call and auto-unlock together', async () => {
      const { service } = await renderAcceptedCall({ bleAutoUnlock: true });

      await waitFor(() => expect(service.status.types).toEqual(['microphone', 'connectedDevice']));
    });

    it('drops the microphone type when a call ends with auto-unlock on', async () => {
      const { service } = await renderAcceptedCall({ bleAutoUnlock: true });
      await waitFor(() => expect(service.status.title).toBe('Talking to a visitor'));

      await pressButton('Hang up');

      expect(service.status.types).toEqual(['connectedDevice']);
    });

    it('drops it when the call ends in the background', async () => {
      const { service, socket, visitId } = await renderAcceptedCall({ bleAutoUnlock: true });
      await waitFor(() => expect(service.status.title).toBe('Talking to a visitor'));
      await simulateAppState('background');

      await socket.simulateEvent('call:ended', { visitId, callState: 'answered' });

      expect(service.status.types).toEqual(['connectedDevice']);
    });
  }
});
