import { useMemberships } from '@foyer/api-client/memberships';
import { useCurrentUser } from '@foyer/api-client/users';
import type { AppView } from '@foyer/contracts/app-views';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useLiveUpdates } from '../api/use-live-updates';
import { useSessionRevocation } from '../features/auth/session-revocation';
import { useSessionToken } from '../features/auth/session-store';
import {
  useActiveView,
  useHasSelectionEnded,
  useSelectionReconciliation,
} from '../features/memberships/current-membership';
import { renderGuardedScreen } from './screen-change-guard';

type AccountState = 'signed_out' | 'loading' | 'needs_name' | 'needs_invite' | AppView;

function useAccountState(): AccountState {
  const isSignedIn = useSessionToken() !== null;
  const { data: user } = useCurrentUser({ enabled: isSignedIn });
  const { data: memberships } = useMemberships({ enabled: isSignedIn });
  const activeView = useActiveView();
  const hasSelectionEnded = useHasSelectionEnded();

  if (!isSignedIn) return 'signed_out';
  if (user?.displayName === '') return 'needs_name';
  if (!user || !memberships || hasSelectionEnded) return 'loading';
  return activeView ?? 'needs_invite';
}

/** The account's state alone decides which routes exist, so no screen navigates after changing it. */
export function RootNavigator(): ReactElement {
  const accountState = useAccountState();
  useLiveUpdates();
  useSelectionReconciliation();
  useSessionRevocation();

  return (
    <Stack
      screenOptions={{ headerShown: false, animation: 'fade' }}
      screenLayout={renderGuardedScreen}
    >
      <Stack.Protected guard={accountState === 'signed_out'}>
        <Stack.Screen name="(auth)/sign-in" />
        <Stack.Screen name="(auth)/code" options={{ animation: 'default' }} />
      </Stack.Protected>
      <Stack.Protected guard={accountState === 'loading'}>
        <Stack.Screen name="(auth)/loading" />
      </Stack.Protected>
      <Stack.Protected guard={accountState === 'needs_name'}>
        <Stack.Screen name="(auth)/name" />
      </Stack.Protected>
      <Stack.Protected guard={accountState === 'needs_invite'}>
        <Stack.Screen name="(auth)/invite-code" />
      </Stack.Protected>
      <Stack.Protected guard={accountState === 'resident'}>
        <Stack.Screen name="(resident)" />
      </Stack.Protected>
      <Stack.Protected guard={accountState === 'manager'}>
        <Stack.Screen name="(manager)" />
      </Stack.Protected>
    </Stack>
  );
}
