import type { IncomingCall } from '@foyer/contracts/visits';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../../adapters/adapters';

/** A call that reaches the app in the background has no visible screen, so a notification leads to it. */
export function useRingNotification(call: IncomingCall | undefined): void {
  const { notifications, crashReporter } = useAdapters();
  const id = call?.visit.callState === 'ringing' ? call.visit.id : undefined;
  const body = call?.kiosk.name ?? '';

  useEffect(() => {
    if (!id || AppState.currentState !== 'background') return;
    const presentation = notifications
      .showNotification({ id, title: 'Visitor calling', body })
      .catch(crashReporter.reportError);
    return () => {
      presentation
        .then(() => notifications.dismissNotification(id))
        .catch(crashReporter.reportError);
    };
  }, [id, body, notifications, crashReporter]);
}
