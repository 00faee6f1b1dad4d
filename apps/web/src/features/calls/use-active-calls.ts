import type { SocketConnection } from '@foyer/api-client/socket';
import type { UserToServerCallEvents } from '@foyer/contracts/call-sockets';
import type { ServerToUserEvents } from '@foyer/contracts/user-socket';
import type { IncomingCall } from '@foyer/contracts/visits';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

export type CallSocket = SocketConnection<ServerToUserEvents, UserToServerCallEvents>['socket'];

const CHANGE_EVENTS = [
  'connect',
  'call:ring',
  'call:photo',
  'call:answered',
  'call:ended',
] as const;
/** Covers a failed request, and a network that blocks WebSockets. */
const POLL_INTERVAL_MS = 2000;

interface CallsState {
  /** undefined until a request has succeeded. */
  calls?: IncomingCall[];
  hasFailed: boolean;
}

interface ActiveCalls extends CallsState {
  /** Hides a call at once, whatever later responses say. */
  removeCall: (visitId: string) => void;
}

/** The result of `fetchCalls`, requested again whenever a call may have begun, changed or ended. */
export function useActiveCalls(
  socket: CallSocket,
  fetchCalls: () => Promise<IncomingCall[]>,
): ActiveCalls {
  const [state, setState] = useState<CallsState>({ hasFailed: false });
  const [removedVisitIds, setRemovedVisitIds] = useState<string[]>([]);
  const requestCountRef = useRef(0);
  const shownRequestNumberRef = useRef(0);

  const refetchCalls = useEffectEvent(async (): Promise<void> => {
    const requestNumber = ++requestCountRef.current;
    try {
      const calls = await fetchCalls();
      if (requestNumber < shownRequestNumberRef.current) return;
      shownRequestNumberRef.current = requestNumber;
      setState({ calls, hasFailed: false });
    } catch {
      setState(({ calls }) => ({ calls, hasFailed: true }));
    }
  });

  useEffect(() => {
    const handleChange = (): void => void refetchCalls();
    handleChange();
    for (const eventName of CHANGE_EVENTS) socket.on(eventName, handleChange);
    return () => {
      for (const eventName of CHANGE_EVENTS) socket.off(eventName, handleChange);
    };
  }, [socket]);

  useEffect(() => {
    if (!state.hasFailed && !state.calls?.length) return;
    const timer = setTimeout(() => void refetchCalls(), POLL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [state]);

  // While the server is unreachable, nothing else would take an expired call off the screen.
  useEffect(() => {
    if (!state.calls?.length) return;
    const remainingMs = Math.max(...state.calls.map((call) => call.remainingMs));
    const timer = setTimeout(
      () => setState({ calls: [], hasFailed: true }),
      remainingMs + POLL_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [state.calls]);

  return {
    calls: state.calls?.filter(({ visit }) => !removedVisitIds.includes(visit.id)),
    hasFailed: state.hasFailed,
    removeCall: (visitId) => setRemovedVisitIds([...removedVisitIds, visitId]),
  };
}
