import { useApiClient } from '@foyer/api-client/context';
import { useEffect } from 'react';
import { getCalls } from './call-store';
import { hangUpAndRemoveCall } from './hang-up';

/** Swiping the app away closes a call's media while the socket, and so the call, would go on. */
export function useHangUpOnUnmount(): void {
  const api = useApiClient();

  useEffect(
    () => () => {
      const [call] = getCalls();
      if (call?.visit.callState === 'answered') hangUpAndRemoveCall(api, call);
    },
    [api],
  );
}
