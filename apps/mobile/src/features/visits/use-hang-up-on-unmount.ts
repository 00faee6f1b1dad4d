import { useApiClient } from '@foyer/api-client/context';
import { useEffect } from 'react';
import { sendHangUp } from './call-listener';
import { getCalls, removeCall } from './call-store';

/** Swiping the app away closes a call's media while the socket, and so the call, would go on. */
export function useHangUpOnUnmount(): void {
  const api = useApiClient();

  useEffect(
    () => () => {
      const [call] = getCalls();
      if (call?.visit.callState !== 'answered') return;
      removeCall(call.visit.id);
      sendHangUp(api, call);
    },
    [api],
  );
}
