import { useRemoveExpectedResident } from '@foyer/api-client/households';
import { useInviteResident } from '@foyer/api-client/invites';
import type {
  ExpectedResident,
  HouseholdMember,
  JoinStatus,
  Member,
} from '@foyer/contracts/households';
import { isStaffRole } from '@foyer/contracts/users';
import { Button } from '@foyer/web-ui/button';
import { toast } from '@foyer/web-ui/toaster';
import { CalendarClock } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { DialogButton } from '../../components/dialog-button';
import { formatPhone } from '../../components/text-format';
import { PersonalPinButton } from '../pins/personal-pin-button';
import { useCommunity, useHasPermission } from '../portal/community-context';
import { PersonLink } from '../portal/portal-link';
import { ChangeRoleButton } from '../staff/change-role-button';
import { AccountlessResidentDialog, InviteToAppDialog } from './accountless-dialogs';
import { JoinStatusChip } from './join-status-chip';
import { MemberFormDialog } from './member-form-dialog';
import { PersonMoveOutButtons } from './move-out-buttons';
import { formatContact, getPersonName, listDateNotes } from './person-labels';
import { ResidentFormDialog } from './resident-form-dialog';
import { SignOutDevicesButton } from './sign-out-devices-button';
import { TransferDialog } from './transfer-dialog';

interface PersonItemProps {
  person: Member | ExpectedResident;
  status: JoinStatus;
  note?: string;
  /** The buttons. */
  children: ReactNode;
}

function PersonItem({ person, status, note, children }: PersonItemProps): ReactElement {
  const { timezone } = useCommunity();
  const canManageResidents = useHasPermission('residents.manage');
  const name = getPersonName(person);
  const callPhone = 'callPhone' in person ? formatPhone(person.callPhone) : null;
  return (
    <li aria-label={name} className="space-y-3 rounded-panel border p-4">
      <div className="flex flex-wrap items-start gap-x-3 gap-y-0.5">
        <p className="min-w-0 flex-1 basis-[8em] font-semibold text-base">
          {'role' in person ? <PersonLink id={person.id} name={name} /> : name}
        </p>
        <JoinStatusChip status={status} />
        {status !== 'no_account' && (
          <p className="w-full text-text-muted">{formatContact(person)}</p>
        )}
        {callPhone && <p className="w-full text-text-muted">Telephone for calls: {callPhone}</p>}
      </div>
      {listDateNotes(person, timezone).map((dateNote) => (
        <p key={dateNote} className="flex gap-2 font-semibold">
          <CalendarClock aria-hidden className="h-lh w-4 shrink-0 text-text-muted" />
          {dateNote}
        </p>
      ))}
      {canManageResidents && note && <p className="text-text-muted">{note}</p>}
      {canManageResidents && <div className="flex flex-wrap gap-2 max-sm:*:grow">{children}</div>}
    </li>
  );
}

export function MemberItem({
  unitId,
  member,
}: {
  unitId: string;
  member: HouseholdMember;
}): ReactElement {
  const { listing } = member;

  return (
    <PersonItem
      person={member}
      status={member.hasAccount ? 'joined' : 'no_account'}
      note={isStaffRole(member.role) ? `Also a ${member.role}.` : undefined}
    >
      <DialogButton
        renderDialog={(onClose) => <MemberFormDialog member={member} hasUnit onClose={onClose} />}
      >
        Edit
      </DialogButton>
      <DialogButton
        renderDialog={(onClose) => (
          <TransferDialog member={member} currentUnitId={unitId} onClose={onClose} />
        )}
      >
        Transfer
      </DialogButton>
      <PersonalPinButton member={member} />
      {listing && (
        <DialogButton
          renderDialog={(onClose) => <InviteToAppDialog resident={listing} onClose={onClose} />}
        >
          Invite to the app
        </DialogButton>
      )}
      {member.hasAccount && <ChangeRoleButton member={member} hasUnit />}
      {member.hasAccount && <SignOutDevicesButton member={member} />}
      <PersonMoveOutButtons unitId={unitId} person={member} />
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
      <DialogButton
        renderDialog={(onClose) => (
          <ResidentFormDialog unitId={unitId} resident={resident} onClose={onClose} />
        )}
      >
        Edit
      </DialogButton>
      <DialogButton
        renderDialog={(onClose) => (
          <AccountlessResidentDialog resident={resident} onClose={onClose} />
        )}
      >
        Add without account
      </DialogButton>
      {resident.endsAt && <PersonMoveOutButtons unitId={unitId} person={resident} />}
      <ConfirmedActionButton
        label="Remove"
        title={`Remove ${displayName}?`}
        description="Their invite and the unit’s printed letter stop working, and later imports skip them."
        successMessage={`${displayName} was removed`}
        onConfirm={removeResident.mutateAsync}
      />
    </PersonItem>
  );
}
