import { ApiError } from '@foyer/api-client/api-error';
import { useRegisterPushToken } from '@foyer/api-client/notifications';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useIsOffline } from '../../api/connectivity';

/** Present once the API has the id. Sign-out clears it, so each session registers a new one. */
const INSTALLATION_ID_KEY = 'foyer.installationId';

/** Registers for pushes once per sign-in. A failure is retried at the next reconnect or launch. */
export function usePushRegistration(): void {
  const { notifications, crashReporter } = useAdapters();
  const registerPushToken = useRegisterPushToken();
  const isOffline = useIsOffline();

  const registerInstallation = useEffectEvent(async (signal: AbortSignal): Promise<void> => {
    try {
      if (await AsyncStorage.getItem(INSTALLATION_ID_KEY)) return;
      const installationId = randomUUID();
      await registerPushToken.mutateAsync(installationId);
      await notifications.requestPermission();
      // A write after sign-out would stop the next session from registering.
      if (!signal.aborted) await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
    } catch (error) {
      if (!(error instanceof ApiError)) crashReporter.reportError(error);
    }
  });

  useEffect(() => {
    if (isOffline) return;
    const controller = new AbortController();
    void registerInstallation(controller.signal);
    return () => controller.abort();
  }, [isOffline]);
}
