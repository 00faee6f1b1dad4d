import { CURRENT_USER_QUERY_KEY } from '@foyer/api-client/users';
import type { SignInResult } from '@foyer/contracts/auth';
import { i18n } from '@foyer/contracts/i18n';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { type Adapters, useAdapters } from '../../adapters/adapters';
import { SIGN_OUT_TASKS } from '../../sign-out-tasks';
import { restoreLanguage } from '../languages/app-language';
import { useSelectionStore } from '../memberships/selection-store';
import { useRingPhoneStore } from '../ringing/ring-phone-store';
import { SERVER_ORIGIN_KEY } from '../servers/server-selection';
import { useDoorUsageStore } from '../shortcuts/door-usage-store';
import { useWebOriginStore, WEB_ORIGINS_KEY } from '../smart-home/origin-store';
import { revokeEndedSessions } from './session-revocation';
import { queueSessionRevocation, readSession, writeSession } from './session-storage';
import { useServerOrigin, useSessionStore, useSessionToken } from './session-store';

const RETAINED_KEYS = [SERVER_ORIGIN_KEY, WEB_ORIGINS_KEY];

async function clearAsyncStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !RETAINED_KEYS.includes(key)));
}

/** A step that fails is reported and does not stop the others. */
async function clearStoredData(adapters: Adapters): Promise<void> {
  const results = await Promise.allSettled([
    ...SIGN_OUT_TASKS.map(async (runTask) => runTask(adapters)),
    queueSessionRevocation(adapters),
    clearAsyncStorage(),
  ]);
  for (const result of results) {
    if (result.status === 'rejected') adapters.crashReporter.reportError(result.reason);
  }
}

/** A session of an earlier installation, or of another server than the build's, is ended instead. */
export async function restoreSession(adapters: Adapters): Promise<void> {
  try {
    const [session, selectedOrigin] = await Promise.all([
      readSession(adapters),
      AsyncStorage.getItem(SERVER_ORIGIN_KEY),
      restoreLanguage(),
      useSelectionStore.persist.rehydrate(),
      useRingPhoneStore.persist.rehydrate(),
      useDoorUsageStore.persist.rehydrate(),
      useWebOriginStore.persist.rehydrate(),
    ]);
    const origin = adapters.apiTransport.fixedOrigin ?? session?.origin ?? selectedOrigin;
    const token =
      session?.isFromThisInstallation && session.origin === origin ? session.token : null;
    if (session && token === null) await clearStoredData(adapters);
    useSessionStore.setState({ storageStatus: 'loaded', origin, token });
  } catch (error) {
    adapters.crashReporter.reportError(error);
    useSessionStore.setState({ storageStatus: 'unreadable' });
  }
}

export function useStartSession(): (result: SignInResult) => Promise<void> {
  const adapters = useAdapters();
  const origin = useServerOrigin();
  const queryClient = useQueryClient();

  return async ({ token, user }) => {
    await writeSession(adapters, { origin, token });
    // A write of the previous user may have completed, and filled the cache, after sign-out.
    queryClient.removeQueries();
    queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user);
    useSessionStore.setState({ origin, token });
  };
}

/** Does nothing unless `token` is the current session's. It needs no network. */
export async function endSession(
  adapters: Adapters,
  token: string | null,
  { isRemote = false } = {},
): Promise<void> {
  if (token === null || token !== useSessionStore.getState().token) return;
  useSessionStore.setState({ token: null, wasEndedRemotely: isRemote });
  await clearStoredData(adapters);
  void revokeEndedSessions(adapters);
  // A phone in a pocket would otherwise stop ringing unnoticed.
  if (isRemote && AppState.currentState === 'background') {
    await adapters.notifications.showNotification({
      id: 'signed-out',
      title: i18n.t('This phone was signed out'),
      body: i18n.t('It won’t ring or open doors until you sign in to Foyer again.'),
    });
  }
}

/** The returned function ends only the session that it was created for. */
export function useSignOut(): () => Promise<void> {
  const adapters = useAdapters();
  const token = useSessionToken();
  return () => endSession(adapters, token);
}
