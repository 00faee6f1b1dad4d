import { getErrorReason } from '@foyer/api-client/api-error';
import { useDeleteCookieSession } from '@foyer/api-client/cookie-sessions';
import { useMemberships } from '@foyer/api-client/memberships';
import { useCurrentUser } from '@foyer/api-client/users';
import { FoyerMark } from '@foyer/web-ui/foyer-mark';
import type { ReactElement, ReactNode } from 'react';
import { combineQueries } from '../../components/combine-queries';
import { MessagePage } from '../../components/message-page';
import { RetryButton } from '../../components/retry-button';
import { NameScreen } from '../auth/name-screen';
import { NonStaffScreen } from '../auth/non-staff-screen';
import { MembershipContext } from './community-context';
import { canUsePortal } from './portal-access';
import { PortalShell } from './portal-shell';
import { useSelectedCommunity } from './selected-community';
import { useAccessLossToast } from './use-access-loss-toast';

interface StaffGuardProps {
  onSignedOut: () => void;
  children: ReactNode;
}

function LoadingScreen(): ReactElement {
  return (
    <main aria-busy className="grid min-h-dvh place-items-center motion-safe:animate-pulse">
      <h1 className="sr-only">Loading</h1>
      <FoyerMark className="size-16" />
    </main>
  );
}

/** Renders `children` in the shell once the user is known to be on a community's staff. */
export function StaffGuard({ onSignedOut, children }: StaffGuardProps): ReactElement {
  const userQuery = useCurrentUser();
  const membershipsQuery = useMemberships();
  const deleteSession = useDeleteCookieSession();
  const { communityId } = useSelectedCommunity();
  const staffMemberships = membershipsQuery.data?.filter(canUsePortal) ?? [];
  const communities = staffMemberships.map(({ community }) => community);
  useAccessLossToast(communities);

  function signOut(): void {
    deleteSession.mutate(undefined, { onSuccess: onSignedOut });
  }

  const accountQuery = combineQueries(
    [userQuery, membershipsQuery],
    membershipsQuery.data && userQuery.data,
  );
  if (!accountQuery.data) {
    if (!accountQuery.error) return <LoadingScreen />;
    return (
      <MessagePage title="The portal didn’t load" message={getErrorReason(accountQuery.error)}>
        <RetryButton query={accountQuery} variant="primary" size="large" />
      </MessagePage>
    );
  }

  const user = accountQuery.data;
  const membership =
    staffMemberships.find((item) => item.communityId === communityId) ?? staffMemberships[0];
  if (!membership) return <NonStaffScreen user={user} onSignOut={signOut} />;
  if (!user.displayName) return <NameScreen />;

  return (
    <MembershipContext value={membership}>
      <PortalShell user={user} communities={communities} onSignOut={signOut}>
        {children}
      </PortalShell>
    </MembershipContext>
  );
}
