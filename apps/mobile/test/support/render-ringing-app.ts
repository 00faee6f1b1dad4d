import { randomUUID } from 'node:crypto';
import { PRESS_GUARD_DURATION_MS } from '@foyer/design-tokens';
import { screen } from '@testing-library/react-native';
import { COMMUNITY_ID, createAccessEvent } from './factories';
import { advanceTime } from './interactions';
import { renderApp } from './render-app';

export const VISIT_ROUTE = 'POST /communities/{communityId}/visits/{visitId}';
export const ANSWER_ROUTE = `${VISIT_ROUTE}/answer`;
export const HANG_UP_ROUTE = `${VISIT_ROUTE}/hang-up`;
export const UNLOCK_ROUTE = `${VISIT_ROUTE}/unlock`;

export function createCall({
  communityId = COMMUNITY_ID,
  kioskName = 'Front gate',
  kind = 'unit',
  hasMicrophone = true,
} = {}) {
  return {
    kind,
    visit: { id: randomUUID(), communityId, callState: 'ringing' },
    kiosk: { id: randomUUID(), doorId: randomUUID(), name: kioskName, hasMicrophone },
    photoUrl: '/api/v1/files/grant/full.jpg',
    iceServers: [],
    remainingMs: 30_000,
  };
}

export async function renderRingingApp({ call = createCall(), replies, ...options } = {}) {
  const { api, socket, adapters } = await renderApp({
    ...options,
    replies: {
      [ANSWER_ROUTE]: undefined,
      [HANG_UP_ROUTE]: undefined,
      [UNLOCK_ROUTE]: createAccessEvent(),
      ...replies,
    },
  });
  jest.useFakeTimers();
  await socket.simulateEvent('call:ring', call);
  await advanceTime(PRESS_GUARD_DURATION_MS);
  jest.useRealTimers();
  await screen.findByText('Visitor calling');

  const visitId = call.visit.id;
  const listSignals = () =>
    socket.emit.mock.calls.filter(([name]) => name === 'call:signal').map(([, message]) => message);
  return {
    adapters,
    api,
    socket,
    call,
    visitId,
    callMedia: adapters.callMedia,
    listOffers: () => listSignals().map(({ signal }) => signal.sdp),
    sendKioskSignal: (signal = { type: 'answer', sdp: 'video' }) =>
      socket.simulateEvent('call:signal', { ...listSignals().at(-1), signal }),
  };
}
