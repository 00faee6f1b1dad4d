import { CURRENT_USER_QUERY_KEY } from '@foyer/api-client/users';
import type { SignInResult } from '@foyer/contracts/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { type Adapters, useAdapters } from '../../adapters/adapters';
import { SIGN_OUT_TASKS } from '../../sign-out-tasks';
import { revokeEndedSessions } from './session-revocation';
import { queueTokenRevocation, writeSessionToken } from './session-storage';
import { useSessionStore, useSessionToken } from './session-store';

export function useStartSession(): (result: SignInResult) => Promise<void> {
  const { secureStorage } = useAdapters();
  const queryClient = useQueryClient();

  return async ({ token, user }) => {
    await writeSessionToken(secureStorage, token);
    // A write of the previous user may have completed, and filled the cache, after sign-out.
    queryClient.removeQueries();
    queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user);
    useSessionStore.setState({ token });
  };
}

async function clearAsyncStorage(): Promise<void> {
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
}

/** A step that fails is reported and does not stop the others. */
async function clearStoredData(adapters: Adapters, token: string): Promise<void> {
  const results = await Promise.allSettled([
    ...SIGN_OUT_TASKS.map(async (runTask) => runTask(adapters)),
    queueTokenRevocation(adapters.secureStorage, token),
    clearAsyncStorage(),
  ]);
  for (const result of results) {
    if (result.status === 'rejected') adapters.crashReporter.reportError(result.reason);
  }
}

/** The returned function ends only the session that it was created for. It needs no network. */
export function useSignOut({ isRemote = false } = {}): () => Promise<void> {
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  const token = useSessionToken();

  return useCallback(async () => {
    if (token === null || token !== useSessionStore.getState().token) return;
    useSessionStore.setState({ token: null, wasEndedRemotely: isRemote });
    queryClient.clear();
    await clearStoredData(adapters, token);
    await revokeEndedSessions(adapters);
  }, [adapters, isRemote, queryClient, token]);
}
