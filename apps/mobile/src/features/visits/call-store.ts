import type { IncomingCall } from '@foyer/contracts/visits';
import { create } from 'zustand';

/** Calls that ring on this device or that it answered. The first is on screen; the rest wait. */
const useCallStore = create(() => ({
  calls: [] as IncomingCall[],
  /** Keeps a late ring or a stale response from bringing back a call that has left the screen. */
  removedVisitIds: [] as string[],
}));

export function useCurrentCall(): IncomingCall | undefined {
  return useCallStore((state) => state.calls[0]);
}

/** true from the first ring until the call leaves the screen. */
export function useIsCallActive(): boolean {
  return useCallStore((state) => state.calls.length > 0);
}

export function getCalls(): IncomingCall[] {
  return useCallStore.getState().calls;
}

function findCall(visitId: string): IncomingCall | undefined {
  return getCalls().find((call) => call.visit.id === visitId);
}

export function addCall(call: IncomingCall): void {
  const { calls, removedVisitIds } = useCallStore.getState();
  if (findCall(call.visit.id) || removedVisitIds.includes(call.visit.id)) return;
  useCallStore.setState({ calls: [...calls, call] });
}

export function markCallAnswered(visitId: string): void {
  useCallStore.setState(({ calls }) => ({
    calls: calls.map((call) =>
      call.visit.id === visitId
        ? { ...call, visit: { ...call.visit, callState: 'answered' } }
        : call,
    ),
  }));
}

/** Returns the call, or undefined when this device did not have it. */
export function removeCall(visitId: string): IncomingCall | undefined {
  const removedCall = findCall(visitId);
  useCallStore.setState(({ calls, removedVisitIds }) => ({
    calls: calls.filter((call) => call !== removedCall),
    removedVisitIds: [...removedVisitIds, visitId],
  }));
  return removedCall;
}

export function clearCalls(): void {
  useCallStore.setState(useCallStore.getInitialState());
}
