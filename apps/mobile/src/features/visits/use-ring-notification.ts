import type { IncomingCall } from '@foyer/contracts/visits';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../../adapters/adapters';

/** A call that reaches the app in the background has no visible screen, so a notification leads to it. */
export function useRingNotification(call: IncomingCall | undefined): void {
  const { notifications, crashReporter } = useAdapters();

  useEffect(() => {
    if (call?.visit.callState !== 'ringing' || AppState.currentState !== 'background') return;
    const { id } = call.visit;
    const presentation = notifications
      .showNotification({ id, title: 'Visitor calling', body: call.kiosk.name })
      .catch(crashReporter.reportError);
    return () => {
      presentation
        .then(() => notifications.dismissNotification(id))
        .catch(crashReporter.reportError);
    };
  }, [call, notifications, crashReporter]);
}
