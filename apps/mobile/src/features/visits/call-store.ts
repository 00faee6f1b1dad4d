import type { IncomingCall, MissedCall } from '@foyer/contracts/visits';
import { create } from 'zustand';

export interface ReceivedCall extends IncomingCall {
  /** `remainingMs` counts from this instant. */
  receivedAtMs: number;
}

const useCallStore = create(() => ({
  /** Calls that ring on this device or that it answered. The first is on screen; the rest wait. */
  calls: [] as ReceivedCall[],
  /** Keeps a late ring or a stale response from bringing back a call that has left the screen. */
  removedVisitIds: [] as string[],
  missedCalls: [] as MissedCall[],
  /** The call whose notification's Answer was pressed. */
  requestedVisitId: null as string | null,
}));

/** Returns a function that removes `listener`. */
export function subscribeToCalls(listener: () => void): () => void {
  return useCallStore.subscribe(listener);
}

export function useCurrentCall(): IncomingCall | undefined {
  return useCallStore((state) => state.calls[0]);
}

/** The next call, which rings unseen while another one is on screen. */
export function useWaitingCall(): IncomingCall | undefined {
  return useCallStore((state) => state.calls[1]);
}

/** true from the first ring until the call leaves the screen. */
export function useIsCallActive(): boolean {
  return useCallStore((state) => state.calls.length > 0);
}

export function getCalls(): ReceivedCall[] {
  return useCallStore.getState().calls;
}

export function findCall(visitId: string): IncomingCall | undefined {
  return getCalls().find((call) => call.visit.id === visitId);
}

export function wasCallRemoved(visitId: string): boolean {
  return useCallStore.getState().removedVisitIds.includes(visitId);
}

export function addCall(call: IncomingCall): void {
  if (findCall(call.visit.id) || wasCallRemoved(call.visit.id)) return;
  const visitorCalls = getCalls().filter(({ kind }) => kind !== 'test');
  useCallStore.setState({ calls: [...visitorCalls, { ...call, receivedAtMs: Date.now() }] });
}

export function setCallPhoto({ visitId, photoUrl }: { visitId: string; photoUrl: string }): void {
  useCallStore.setState(({ calls }) => ({
    calls: calls.map((call) => (call.visit.id === visitId ? { ...call, photoUrl } : call)),
  }));
}

export function requestAnswer(visitId: string): void {
  useCallStore.setState({ requestedVisitId: visitId });
}

export function useIsAnswerRequested(visitId: string): boolean {
  return useCallStore((state) => state.requestedVisitId === visitId);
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

export function useMissedCalls(): MissedCall[] {
  return useCallStore((state) => state.missedCalls);
}

export function setMissedCalls(missedCalls: MissedCall[]): void {
  useCallStore.setState({ missedCalls });
}

export function removeMissedCalls(visitIds: string[]): void {
  const { missedCalls } = useCallStore.getState();
  setMissedCalls(missedCalls.filter((call) => !visitIds.includes(call.visitId)));
}

export function clearCalls(): void {
  useCallStore.setState(useCallStore.getInitialState());
}
