import { useRemoveExpectedResident } from '@foyer/api-client/households';
import { useInviteResident } from '@foyer/api-client/invites';
import { useChangeRole, useEndMembership } from '@foyer/api-client/members';
import type { ExpectedResident, JoinStatus, Member } from '@foyer/contracts/households';
import { hasPermission } from '@foyer/contracts/permissions';
import { Button } from '@foyer/web-ui/button';
import { toast } from '@foyer/web-ui/toaster';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { useCommunity } from '../portal/community-context';
import { JoinStatusChip } from './join-status-chip';
import { formatContact, getPersonName } from './person-labels';
import { ResidentFormDialog } from './resident-form-dialog';
import { SignOutDevicesButton } from './sign-out-devices-button';

interface PersonItemProps {
  person: Member | ExpectedResident;
  status: JoinStatus;
  note?: string;
  /** The buttons. */
  children: ReactNode;
}

function PersonItem({ person, status, note, children }: PersonItemProps): ReactElement {
  return (
    <li aria-label={getPersonName(person)} className="space-y-3 rounded-panel border p-4">
      <div className="flex flex-wrap items-start gap-x-3 gap-y-0.5">
        <p className="min-w-0 flex-1 basis-[8em] font-semibold text-base">
          {getPersonName(person)}
        </p>
        <JoinStatusChip status={status} />
        <p className="w-full text-text-muted">{formatContact(person)}</p>
      </div>
      {note && <p className="text-text-muted">{note}</p>}
      <div className="flex flex-wrap gap-2 max-sm:*:grow">{children}</div>
    </li>
  );
}

export function MemberItem({ member }: { member: Member }): ReactElement {
  const community = useCommunity();
  const promoteMember = useChangeRole(community.id, member.id, 'manager');
  const endMembership = useEndMembership(community.id, member.id);
  const name = getPersonName(member);
  const managesCommunity = hasPermission(member, 'community.manage');

  return (
    <PersonItem
      person={member}
      status="joined"
      note={managesCommunity ? 'Also a manager. A move-out ends that role too.' : undefined}
    >
      {!managesCommunity && (
        <ConfirmedActionButton
          label="Make manager"
          title={`Make ${name} a manager?`}
          description="Managers open every door, see the access log and entry photos, and add or remove anyone."
          isDestructive={false}
          successMessage={`${name} is now a manager`}
          onConfirm={promoteMember.mutateAsync}
        />
      )}
      <SignOutDevicesButton member={member} />
      <ConfirmedActionButton
        label="Move out"
        buttonProps={{ variant: 'danger' }}
        title={`Move ${name} out?`}
        description="Their door access, shared keys and kiosk calls end at once, and the unit’s unused invites stop working. The move-out is logged and can’t be undone."
        successMessage={`${name} has moved out`}
        onConfirm={endMembership.mutateAsync}
      />
    </PersonItem>
  );
}

const UNCONFIRMED_NOTE =
  'Listed before a move-out, so bulk invites skip them. Invite them from here, or remove them.';

interface ExpectedResidentItemProps {
  unitId: string;
  resident: ExpectedResident;
}

export function ExpectedResidentItem({
  unitId,
  resident,
}: ExpectedResidentItemProps): ReactElement {
  const community = useCommunity();
  const inviteResident = useInviteResident(community.id, resident.id);
  const removeResident = useRemoveExpectedResident(community.id, resident.id);
  const [isEditing, setIsEditing] = useState(false);
  const { displayName, email, status } = resident;

  function sendInvite(): void {
    inviteResident.mutate(undefined, {
      onSuccess: () => toast.success(`Sending an invite to ${email}`),
    });
  }

  return (
    <PersonItem
      person={resident}
      status={status}
      note={status === 'unconfirmed' ? UNCONFIRMED_NOTE : undefined}
    >
      {email && (
        <Button variant="tonal" isLoading={inviteResident.isPending} onClick={sendInvite}>
          {status === 'invited' ? 'Send new invite' : 'Send invite'}
        </Button>
      )}
      <Button variant="secondary" onClick={() => setIsEditing(true)}>
        Edit
      </Button>
      <ConfirmedActionButton
        label="Remove"
        title={`Remove ${displayName}?`}
        description="Their invite and the unit’s printed letter stop working."
        successMessage={`${displayName} was removed`}
        onConfirm={removeResident.mutateAsync}
      />
      {isEditing && (
        <ResidentFormDialog
          unitId={unitId}
          resident={resident}
          onClose={() => setIsEditing(false)}
        />
      )}
    </PersonItem>
  );
}
