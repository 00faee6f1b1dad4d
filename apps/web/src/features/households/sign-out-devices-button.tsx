import { useRevokeMemberSessions } from '@foyer/api-client/members';
import { useMemberships } from '@foyer/api-client/memberships';
import type { Member } from '@foyer/contracts/households';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { useCommunity } from '../portal/community-context';
import { getPersonName } from './person-labels';

/** Renders nothing for the signed-in manager, whose portal session it would also revoke. */
export function SignOutDevicesButton({ member }: { member: Member }): ReactElement | null {
  const revokeSessions = useRevokeMemberSessions(useCommunity().id, member.id);
  const isOwnMembership = useMemberships().data?.some(({ id }) => id === member.id);
  if (isOwnMembership) return null;

  const name = getPersonName(member);
  return (
    <ConfirmedActionButton
      label="Sign out devices"
      title={`Sign ${name} out of every device?`}
      description="Use this for a lost or stolen phone. Their phones stop opening doors until they sign in again with a new code. Keys they shared stay valid."
      successMessage={`${name} is signed out of every device`}
      onConfirm={revokeSessions.mutateAsync}
    />
  );
}
