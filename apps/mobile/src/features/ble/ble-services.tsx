import { useDoors } from '@foyer/api-client/doors';
import { useMemberships } from '@foyer/api-client/memberships';
import { type ReactElement, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { useIsOffline } from '../../api/connectivity';
import { useSessionToken } from '../auth/session-store';
import { MembershipProvider, useCurrentMembership } from '../memberships/current-membership';
import { getBleRuntime } from './ble-runtime';

const REFRESH_CHECK_INTERVAL_MS = 5 * 60_000;

interface CredentialRefresherProps {
  communityId: string;
  /** Known only for the selected community. A change of the doors refreshes the credentials. */
  doors?: { id: string }[];
}

function CredentialRefresher({ communityId, doors }: CredentialRefresherProps): null {
  const adapters = useAdapters();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) return;

    function refreshCredentials(): void {
      const doorIds = doors?.map((door) => door.id);
      void getBleRuntime(adapters)?.credentialCache.refreshIfStale(communityId, doorIds);
    }

    refreshCredentials();
    const timer = setInterval(refreshCredentials, REFRESH_CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') refreshCredentials();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [adapters, communityId, doors, isOffline]);
  return null;
}

/** Waits for Home's doors, so that no refresh competes with their request or first render. */
function CredentialRefreshers({ communityIds }: { communityIds: string[] }): ReactElement[] {
  const selectedCommunityId = useCurrentMembership().communityId;
  const { data: doors } = useDoors(selectedCommunityId);
  if (!doors) return [];
  return communityIds.map((communityId) => (
    <CredentialRefresher
      key={communityId}
      communityId={communityId}
      doors={communityId === selectedCommunityId ? doors : undefined}
    />
  ));
}

/** Passes the user's memberships to the BLE runtime. It stays mounted after the last one ends. */
export function BleServices(): ReactElement {
  const adapters = useAdapters();
  const isSignedIn = useSessionToken() !== null;
  const { data: memberships } = useMemberships({ enabled: isSignedIn });

  useEffect(() => {
    const runtime = getBleRuntime(adapters);
    if (!runtime || !memberships) return;
    const enabledMemberships = memberships.filter((membership) => membership.bleAutoUnlock);
    runtime.autoUnlock.setEnabledCommunities(enabledMemberships.map(getCommunityId));
    void runtime.credentialCache.retainCommunities(memberships.map(getCommunityId));
  }, [adapters, memberships]);

  // Credentials expire at a scheduled move-out, so changing it revokes or outdates the stored ones.
  const previousMembershipsRef = useRef(memberships);
  useEffect(() => {
    for (const { id, communityId, endsAt } of memberships ?? []) {
      const previous = previousMembershipsRef.current?.find((membership) => membership.id === id);
      if (previous && previous.endsAt !== endsAt) {
        void getBleRuntime(adapters)?.credentialCache.forceRefresh(communityId);
      }
    }
    previousMembershipsRef.current = memberships;
  }, [adapters, memberships]);

  return (
    <MembershipProvider>
      <CredentialRefreshers communityIds={memberships?.map(getCommunityId) ?? []} />
    </MembershipProvider>
  );
}

function getCommunityId({ communityId }: { communityId: string }): string {
  return communityId;
}
