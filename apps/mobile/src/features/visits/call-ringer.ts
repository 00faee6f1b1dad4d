import { i18n } from '@foyer/contracts/i18n';
import type { IncomingCall } from '@foyer/contracts/visits';
import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';
import type { Adapters } from '../../adapters/adapters';
import { getCalls, type ReceivedCall, subscribeToCalls } from './call-store';
import { finishCall } from './finish-call';

// The server's verdict on a last-second answer must arrive before the local timeout.
const SERVER_EVENT_ALLOWANCE_MS = 2000;

// A notification that is dismissed before it has been shown would stay.
const enqueueNotificationChange = pLimit(1);

/** iOS plays no ringtone in the background, and Android's comes from the notification. */
export async function isUserAlerted(
  { callNotifier }: Adapters,
  call: IncomingCall,
): Promise<boolean> {
  if (AppState.currentState === 'active') return true;
  // A call that waits behind another is announced only on the call screen.
  if (getCalls()[0]?.visit.id !== call.visit.id) return false;
  return Platform.OS === 'android' ? callNotifier.canRing() : Platform.OS !== 'ios';
}

/** Alerts as the current app state allows. Returns a function that stops the alert. */
function startAlert(adapters: Adapters, call: ReceivedCall, timeoutMs: number): () => void {
  const { callMedia, callNotifier, crashReporter, notifications } = adapters;
  const { id } = call.visit;
  const title = call.kind === 'test' ? i18n.t('Test call') : i18n.t('Visitor calling');
  const notification = { id, title, body: call.kiosk.name };
  const isInBackground = AppState.currentState === 'background';

  function changeNotification(applyChange: () => Promise<void>): void {
    enqueueNotificationChange(applyChange).catch(crashReporter.reportError);
  }

  if (isInBackground && Platform.OS === 'android') {
    changeNotification(async () => {
      if (await callNotifier.canRing()) await callNotifier.showCall({ ...notification, timeoutMs });
    });
    return () => changeNotification(() => callNotifier.dismissCall(id));
  }

  callMedia.startRinging();
  if (isInBackground) changeNotification(() => notifications.showNotification(notification));
  return () => {
    callMedia.stopRinging();
    if (isInBackground) changeNotification(() => notifications.dismissNotification(id));
  };
}

/** Also ends the call on this device when the server's `call:ended` cannot reach it. */
function startRing(adapters: Adapters, call: ReceivedCall): () => void {
  const timeoutMs = call.receivedAtMs + call.remainingMs + SERVER_EVENT_ALLOWANCE_MS - Date.now();
  const timer = setTimeout(() => finishCall(call.visit.id, 'missed'), Math.max(timeoutMs, 0));
  const stopAlert = timeoutMs > 0 ? startAlert(adapters, call, timeoutMs) : undefined;
  return () => {
    clearTimeout(timer);
    stopAlert?.();
  };
}

/** Rings for as long as the current call is unanswered. Returns a function that stops it. */
export function startCallRinger(adapters: Adapters): () => void {
  let ring: { visitId: string; isInBackground: boolean; stopRing: () => void } | undefined;

  function updateRing(): void {
    const [currentCall] = getCalls();
    const call = currentCall?.visit.callState === 'ringing' ? currentCall : undefined;
    const isInBackground = AppState.currentState === 'background';
    if (ring?.visitId === call?.visit.id && ring?.isInBackground === isInBackground) return;
    ring?.stopRing();
    ring = call && { visitId: call.visit.id, isInBackground, stopRing: startRing(adapters, call) };
  }

  const unsubscribeFromCalls = subscribeToCalls(updateRing);
  const appStateSubscription = AppState.addEventListener('change', updateRing);
  return () => {
    unsubscribeFromCalls();
    appStateSubscription.remove();
    ring?.stopRing();
  };
}
