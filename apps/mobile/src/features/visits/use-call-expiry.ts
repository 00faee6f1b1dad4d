import { CALL_DISCONNECT_TIMEOUT_MS } from '@foyer/contracts/call-timing';
import type { IncomingCall } from '@foyer/contracts/visits';
import { useEffect } from 'react';
import { useIsOffline } from '../../api/connectivity';
import { finishCall } from './finish-call';

// The server's verdict on a last-second answer must arrive before the local timeout.
const SERVER_EVENT_ALLOWANCE_MS = 2000;

/** Ends the call on this device when the server's `call:ended` cannot reach it. */
export function useCallExpiry({ visit, remainingMs }: IncomingCall): void {
  const isOffline = useIsOffline();
  const isRinging = visit.callState === 'ringing';

  useEffect(() => {
    if (!isRinging) return;
    const timeoutMs = remainingMs + SERVER_EVENT_ALLOWANCE_MS;
    const timer = setTimeout(() => finishCall(visit.id, 'missed'), timeoutMs);
    return () => clearTimeout(timer);
  }, [visit.id, isRinging, remainingMs]);

  useEffect(() => {
    if (isRinging || !isOffline) return;
    const timer = setTimeout(() => finishCall(visit.id, 'ended'), CALL_DISCONNECT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [visit.id, isRinging, isOffline]);
}
