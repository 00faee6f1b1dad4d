import { fetchUserCalls } from '@foyer/api-client/visits';
import type { ServerToUserEvents } from '@foyer/contracts/user-socket';
import type { IncomingCall } from '@foyer/contracts/visits';
import type { Adapters } from '../../adapters/adapters';
import type { CallAction } from '../../adapters/call-notifier';
import type { ServerConnection } from '../../api/connection-store';
import { isUserAlerted } from './call-ringer';
import {
  addCall,
  findCall,
  getCalls,
  markCallAnswered,
  requestAnswer,
  setCallPhoto,
  setMissedCalls,
  wasCallRemoved,
} from './call-store';
import { finishCall } from './finish-call';
import { hangUpAndRemoveCall } from './hang-up';

const handleAnswered: ServerToUserEvents['call:answered'] = ({ visitId, isAnsweringDevice }) => {
  if (isAnsweringDevice) markCallAnswered(visitId);
  else finishCall(visitId, 'answered_elsewhere');
};

/**
 * Keeps the call store equal to the server: by socket events, and by a request after each connect.
 * Returns a function that stops it.
 */
export function startCallListener(
  adapters: Adapters,
  { api, socket }: ServerConnection,
): () => void {
  async function receiveCall(call: IncomingCall): Promise<void> {
    addCall(call);
    // Without this confirmation, the API rings by link and telephone instead.
    if (await isUserAlerted(adapters, call))
      socket.emit('call:ringing', { visitId: call.visit.id });
  }

  async function syncCalls(): Promise<void> {
    // A call that starts ringing during the request may be absent from its response.
    const knownVisitIds = getCalls().map((call) => call.visit.id);
    // After a failure the socket's events still arrive, and the next connect asks again.
    const calls = await fetchUserCalls(api).catch(() => null);
    // A response that arrives after sign-out belongs to the previous user.
    if (!calls || !socket.connected) return;

    setMissedCalls(calls.missedCalls);
    for (const visitId of knownVisitIds) {
      if (calls.activeCalls.some((call) => call.visit.id === visitId)) continue;
      const isMissed = calls.missedCalls.some((call) => call.visitId === visitId);
      finishCall(visitId, isMissed ? 'missed' : 'ended');
    }
    for (const call of calls.activeCalls) {
      const { id: visitId, callState } = call.visit;
      // The user hung up while offline, so the server has not heard of it.
      if (wasCallRemoved(visitId)) hangUpAndRemoveCall(api, call);
      else void receiveCall(call);
      if (call.photoUrl) setCallPhoto({ visitId, photoUrl: call.photoUrl });
      if (callState === 'answered') markCallAnswered(visitId);
    }
  }

  const handleEnded: ServerToUserEvents['call:ended'] = ({ visitId, callState }) => {
    finishCall(visitId, callState === 'missed' ? 'missed' : 'ended');
    if (callState === 'missed') void syncCalls();
  };

  function handleAction(action: CallAction, visitId: string): void {
    if (action === 'answer') {
      requestAnswer(visitId);
      return;
    }
    const call = findCall(visitId);
    if (call) hangUpAndRemoveCall(api, call);
  }

  socket.on('connect', syncCalls);
  socket.on('call:ring', receiveCall);
  socket.on('call:photo', setCallPhoto);
  socket.on('call:answered', handleAnswered);
  socket.on('call:ended', handleEnded);
  const removeActionListener = adapters.callNotifier.addActionListener(handleAction);

  return () => {
    socket.off('connect', syncCalls);
    socket.off('call:ring', receiveCall);
    socket.off('call:photo', setCallPhoto);
    socket.off('call:answered', handleAnswered);
    socket.off('call:ended', handleEnded);
    removeActionListener();
  };
}
