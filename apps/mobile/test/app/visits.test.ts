import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { COMMUNITY_ID, createCommunity, createMembership } from '../support/factories';
import { createErrorReply } from '../support/fake-api';
import { advanceTime, pressButton } from '../support/interactions';
import { renderApp } from '../support/render-app';
import {
  createCall,
  HANG_UP_ROUTE,
  renderRingingApp,
  UNLOCK_ROUTE,
  VISIT_ROUTE,
} from '../support/render-ringing-app';

function createMissedCall(visitId = randomUUID()) {
  return {
    visitId,
    communityId: COMMUNITY_ID,
    kioskName: 'Front gate',
    startedAt: '2020-03-05T23:05:00.000Z',
  };
}

const queryButton = (name) => screen.queryByRole('button', { name });

describe('a ringing call', () => {
  it('rings over a modal form, with the kiosk’s name and photo', async () => {
    const { callMedia } = await renderRingingApp({ path: '/edit-profile' });

    expect(screen.getByText('Front gate')).toBeOnTheScreen();
    expect(screen.getByLabelText('Entry photo')).toBeOnTheScreen();
    expect(callMedia.isRinging).toBe(true);
  });

  it('shows live video without opening the microphone', async () => {
    const { callMedia, listOffers, sendKioskSignal } = await renderRingingApp();

    await sendKioskSignal();

    expect(await screen.findByTestId('remote-video')).toBeOnTheScreen();
    expect(listOffers()).toEqual(['video']);
    expect(callMedia.startAudio).not.toHaveBeenCalled();
  });

  it('keeps a candidate that overtakes the kiosk’s answer', async () => {
    const { callMedia, sendKioskSignal } = await renderRingingApp();

    await sendKioskSignal({ type: 'candidate', candidate: 'early' });
    await sendKioskSignal();

    await waitFor(() => expect(callMedia.peerConnections[0].candidates).toEqual(['early']));
  });

  it('rings for a community other than the selected one', async () => {
    const community = createCommunity({ id: randomUUID(), name: 'Cedar Flats' });

    await renderRingingApp({
      memberships: [createMembership(), createMembership({ community })],
      call: createCall({ communityId: community.id }),
    });

    expect(screen.getByText('North 4B · Cedar Flats')).toBeOnTheScreen();
  });

  it('stops at Decline', async () => {
    const { api, callMedia } = await renderRingingApp();

    await pressButton('Decline');

    await api.waitForRequest(HANG_UP_ROUTE);
    expect(callMedia.isRinging).toBe(false);
    expect(callMedia.peerConnections).toMatchObject([{ connectionState: 'closed' }]);
  });

  it('stops when another device answers', async () => {
    const { socket, visitId } = await renderRingingApp();

    await socket.simulateEvent('call:answered', { visitId, isAnsweringDevice: false });

    expect(await screen.findByText('Answered on another device')).toBeOnTheScreen();
    expect(queryButton('Accept')).toBeNull();
  });

  it('is confirmed to the server', async () => {
    const { socket, visitId } = await renderRingingApp();

    expect(socket.emit).toHaveBeenCalledWith('call:ringing', { visitId });
  });

  it('shows a photo that follows the ring', async () => {
    const { socket, visitId } = await renderRingingApp({
      call: { ...createCall(), photoUrl: null },
    });

    await socket.simulateEvent('call:photo', { visitId, photoUrl: '/api/v1/files/grant/full.jpg' });

    expect(screen.getByLabelText('Entry photo')).toBeOnTheScreen();
  });

  it('says that the kiosk has no microphone', async () => {
    await renderRingingApp({ call: createCall({ hasMicrophone: false }) });

    expect(screen.getByText(/^The kiosk’s microphone is off/)).toBeOnTheScreen();
  });

  it('stops at a reply, and says what the kiosk shows', async () => {
    const { callMedia } = await renderRingingApp({
      replies: { [`${VISIT_ROUTE}/reply`]: undefined },
    });

    await pressButton('Coming down');

    expect(await screen.findByText('The kiosk shows “Coming down”')).toBeOnTheScreen();
    expect(callMedia.isRinging).toBe(false);
  });

  it('names the kiosk at which a second visitor waits', async () => {
    const { socket } = await renderRingingApp();

    await socket.simulateEvent('call:ring', createCall({ kioskName: 'Garage gate' }));

    expect(screen.getByText(/^Another visitor is waiting at Garage gate/)).toBeOnTheScreen();
  });

  it('shows a second kiosk’s call after the first', async () => {
    const { socket } = await renderRingingApp();
    await socket.simulateEvent('call:ring', createCall({ kioskName: 'Garage gate' }));

    await pressButton('Decline');

    expect(await screen.findByText('Garage gate')).toBeOnTheScreen();
  });
});

describe('the end of a call', () => {
  it.each([
    ['resident', '/keys'],
    ['manager', '/posts'],
  ])('leads a %s from %s to Home', async (role, path) => {
    await renderRingingApp({ path, memberships: [createMembership({ role })] });

    await pressButton('Decline');

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  it.each([
    [400, 1],
    [700, 0],
  ])('after %i ms, has %i views that block presses', async (elapsedMs, expectedCount) => {
    const { socket, visitId } = await renderRingingApp();
    jest.useFakeTimers();

    await socket.simulateEvent('call:ended', { visitId, callState: 'answered' });
    await advanceTime(elapsedMs);

    expect(screen.queryAllByTestId('press-blocker')).toHaveLength(expectedCount);
  });

  it('leaves a form open', async () => {
    const { api } = await renderRingingApp({ path: '/edit-profile' });

    await pressButton('Decline');

    await api.waitForRequest(HANG_UP_ROUTE);
    expect(screen.getByLabelText('Full name')).toBeOnTheScreen();
  });
});

describe('Open door', () => {
  it('ignores a tap that was meant for the previous screen', async () => {
    const { socket } = await renderApp();
    jest.useFakeTimers();

    await socket.simulateEvent('call:ring', createCall());

    expect(queryButton('Open door')).toBeDisabled();
  });

  it('works while ringing, and leaves the microphone closed', async () => {
    const { socket, visitId, callMedia } = await renderRingingApp();

    await pressButton('Open door');
    await socket.simulateEvent('call:answered', { visitId, isAnsweringDevice: true });

    expect(await screen.findByText('Door open')).toBeOnTheScreen();
    expect(callMedia.isRinging).toBe(false);
    expect(callMedia.startAudio).not.toHaveBeenCalled();
  });

  it('works after video has failed', async () => {
    const { callMedia } = await renderRingingApp();
    await callMedia.peerConnections[0].simulateFailure();
    await screen.findByText('No live video. You can still open the door.');

    await pressButton('Open door');

    expect(await screen.findByText('Door open')).toBeOnTheScreen();
  });

  it('shows the reason of an error', async () => {
    const errorReply = createErrorReply(503, {
      code: 'door_offline',
      reason: 'Door did not respond',
    });
    await renderRingingApp({ replies: { [UNLOCK_ROUTE]: errorReply } });

    await pressButton('Open door');

    expect(await screen.findByText('Door did not respond')).toBeOnTheScreen();
  });
});

describe('a connection loss', () => {
  it('rings after the reconnect for a call that is still ringing', async () => {
    const { api, socket } = await renderApp();
    await socket.simulateDisconnect();
    api.setReply('GET /calls', { activeCalls: [createCall()], missedCalls: [] });

    await socket.simulateConnect();

    expect(await screen.findByText('Visitor calling')).toBeOnTheScreen();
  });

  it('shows a missed call after the reconnect for a call that ended', async () => {
    const { api, socket, visitId } = await renderRingingApp();
    await socket.simulateDisconnect();
    api.setReply('GET /calls', { activeCalls: [], missedCalls: [createMissedCall(visitId)] });

    await socket.simulateConnect();

    expect(await screen.findByText('Front gate · Mar 5, 2020 at 3:05 PM')).toBeOnTheScreen();
    expect(queryButton('Accept')).toBeNull();
  });

  it('sends a decline that was made offline after the reconnect', async () => {
    const { api, socket, call } = await renderRingingApp();
    api.isReachable = false;
    await socket.simulateDisconnect();
    await pressButton('Decline');
    api.isReachable = true;
    api.setReply('GET /calls', { activeCalls: [call], missedCalls: [] });

    await socket.simulateConnect();

    await api.waitForRequest(HANG_UP_ROUTE);
    expect(queryButton('Accept')).toBeNull();
  });

  it('stops ringing by itself when no end event arrives', async () => {
    const { socket, adapters } = await renderApp();
    jest.useFakeTimers();
    await socket.simulateEvent('call:ring', { ...createCall(), remainingMs: 1000 });
    expect(adapters.callMedia.isRinging).toBe(true);

    await advanceTime(3000);

    expect(adapters.callMedia.isRinging).toBe(false);
  });
});

it('dismisses a missed call on Home', async () => {
  await renderApp({
    replies: {
      'GET /calls': { activeCalls: [], missedCalls: [createMissedCall()] },
      [`${VISIT_ROUTE}/dismiss`]: undefined,
    },
  });

  await pressButton('Dismiss');

  await waitFor(() => expect(screen.queryByText('Missed call')).toBeNull());
});

describe('a test call', () => {
  it('rings without offering to open a door', async () => {
    const { socket, adapters } = await renderApp();

    await socket.simulateEvent('call:ring', createCall({ kind: 'test' }));

    expect(adapters.callMedia.isRinging).toBe(true);
    expect(queryButton('Open door')).toBeNull();
  });

  it('gives way to a visitor', async () => {
    const { socket } = await renderApp();
    await socket.simulateEvent('call:ring', createCall({ kind: 'test' }));

    await socket.simulateEvent('call:ring', createCall());

    expect(screen.getByText('Visitor calling')).toBeOnTheScreen();
  });
});
