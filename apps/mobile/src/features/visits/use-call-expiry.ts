import { CALL_DISCONNECT_TIMEOUT_MS } from '@foyer/contracts/call-timing';
import type { IncomingCall } from '@foyer/contracts/visits';
import { useEffect } from 'react';
import { useIsOffline } from '../../api/connectivity';
import { finishCall } from './finish-call';

/** Ends an answered call on this device when the server's `call:ended` cannot reach it. */
export function useCallExpiry({ visit }: IncomingCall): void {
  const isOffline = useIsOffline();
  const isRinging = visit.callState === 'ringing';

  useEffect(() => {
    if (isRinging || !isOffline) return;
    const timer = setTimeout(() => finishCall(visit.id, 'ended'), CALL_DISCONNECT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [visit.id, isRinging, isOffline]);
}
