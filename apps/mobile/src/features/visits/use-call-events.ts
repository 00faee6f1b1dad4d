import { useApiClient } from '@foyer/api-client/context';
import { fetchUserCalls, useHangUpCall } from '@foyer/api-client/visits';
import type { IncomingCall } from '@foyer/contracts/visits';
import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';
import { useSocket, useSocketEvent } from '../../api/socket';
import {
  addCall,
  getCalls,
  markCallAnswered,
  setCallPhoto,
  setMissedCalls,
  wasCallRemoved,
} from './call-store';
import { finishCall } from './finish-call';

/** Keeps the call store equal to the server: by socket events, and by a request after each connect. */
export function useCallEvents(): void {
  const api = useApiClient();
  const socket = useSocket();
  const hangUpCall = useHangUpCall();

  function receiveCall(call: IncomingCall): void {
    addCall(call);
    // iOS plays no ringtone in the background, so the link or the telephone must ring instead.
    const isAudible = Platform.OS !== 'ios' || AppState.currentState === 'active';
    if (isAudible) socket.emit('call:ringing', { visitId: call.visit.id });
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
      const { id: visitId, communityId, callState } = call.visit;
      // The user hung up while offline, so the server has not heard of it.
      if (wasCallRemoved(visitId)) hangUpCall.mutate({ communityId, visitId });
      else receiveCall(call);
      if (call.photoUrl) setCallPhoto({ visitId, photoUrl: call.photoUrl });
      if (callState === 'answered') markCallAnswered(visitId);
    }
  }

  // The socket can connect before the memberships load, which is when this hook mounts.
  const syncCallsOnMount = useEffectEvent(syncCalls);
  useEffect(() => {
    if (socket.connected) void syncCallsOnMount();
  }, [socket]);

  useSocketEvent('connect', () => void syncCalls());
  useSocketEvent('call:ring', receiveCall);
  useSocketEvent('call:photo', setCallPhoto);
  useSocketEvent('call:answered', ({ visitId, isAnsweringDevice }) => {
    if (isAnsweringDevice) markCallAnswered(visitId);
    else finishCall(visitId, 'answered_elsewhere');
  });
  useSocketEvent('call:ended', ({ visitId, callState }) => {
    finishCall(visitId, callState === 'missed' ? 'missed' : 'ended');
    if (callState === 'missed') void syncCalls();
  });
}
