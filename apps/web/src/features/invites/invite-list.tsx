import { useInvites, useRevokeInvite } from '@foyer/api-client/invites';
import type { Invite, InviteQuery } from '@foyer/contracts/invites';
import { formatDate } from '@foyer/contracts/time-format';
import { isStaffRole, ROLE_LABELS } from '@foyer/contracts/users';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import { FileText, KeyRound, Mail } from 'lucide-react';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { LoadMoreButton } from '../../components/load-more-button';
import { QueryView } from '../../components/query-view';
import { formatCount } from '../../components/text-format';
import { useCommunity } from '../portal/community-context';

const DELIVERIES = {
  code: { icon: KeyRound, label: 'Invite code' },
  email: { icon: Mail, label: 'Email' },
  letter: { icon: FileText, label: 'Printed letter' },
};
const EMAIL_STATE_LABELS = { queued: 'Sending', sent: 'Sent', failed: 'Couldn’t be sent' };

function InviteItem({ invite }: { invite: Invite }): ReactElement {
  const community = useCommunity();
  const revokeInvite = useRevokeInvite(community.id, invite.id);
  const { icon, label } = DELIVERIES[invite.delivery];
  const status = invite.emailState
    ? EMAIL_STATE_LABELS[invite.emailState]
    : `${formatCount(invite.maxUses - invite.useCount, 'use')} left`;

  return (
    <li className="flex flex-wrap items-center gap-3">
      <IconCircle icon={icon} tone={invite.emailState === 'failed' ? 'danger' : 'neutral'} />
      <div className="min-w-0 flex-1 basis-[7em]">
        <p className="font-semibold">{invite.email ?? label}</p>
        <p className="text-text-muted">
          {isStaffRole(invite.role) && `${ROLE_LABELS[invite.role]} · `}
          {status} · Expires {formatDate(invite.expiresAt, community.timezone)}
        </p>
      </div>
      <ConfirmedActionButton
        label="Revoke"
        title="Revoke this invite?"
        description="Its code stops working at once. Anyone who has already joined stays."
        successMessage="Invite revoked"
        onConfirm={revokeInvite.mutateAsync}
      />
    </li>
  );
}

export function InviteList({
  filter,
}: {
  filter: Pick<InviteQuery, 'unitId' | 'role'>;
}): ReactElement {
  const query = useInvites(useCommunity().id, filter);
  return (
    <QueryView query={query}>
      {(invites) => (
        <div className="flex flex-col gap-3 text-sm">
          {invites.length === 0 && <p className="text-text-muted">No open invites.</p>}
          <ul className="space-y-3 empty:hidden">
            {invites.map((invite) => (
              <InviteItem key={invite.id} invite={invite} />
            ))}
          </ul>
          {query.hasNextPage && <LoadMoreButton query={query} />}
        </div>
      )}
    </QueryView>
  );
}
