import { useChangeRole, useEndMembership } from '@foyer/api-client/members';
import type { Manager } from '@foyer/contracts/households';
import { formatDate } from '@foyer/contracts/time-format';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { ROLE_LABELS } from '@foyer/contracts/users';
import { DetailList, DetailPanel } from '@foyer/web-ui/detail-panel';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { DialogButton } from '../../components/dialog-button';
import { MemberFormDialog } from '../households/member-form-dialog';
import { formatContact, getPersonName } from '../households/person-labels';
import { SignOutDevicesButton } from '../households/sign-out-devices-button';
import { PersonalPinButton } from '../pins/personal-pin-button';
import { useCommunity } from '../portal/community-context';
import { PersonPageLink, UnitLink } from '../portal/portal-link';
import { ChangeRoleButton } from './change-role-button';
import { ExposedPassesBanner } from './exposed-passes-banner';

/** A member of staff who has a unit stays as its resident. */
function RemoveStaffButton({ member }: { member: Manager }): ReactElement {
  const community = useCommunity();
  const demoteMember = useChangeRole(community.id, member.id, 'resident');
  const endMembership = useEndMembership(community.id, member.id);
  const name = getPersonName(member);
  const consequence = member.unit
    ? `They stay a resident of ${formatUnitName(member.unit)}.`
    : `They lose all access to ${community.name} at once.`;

  return (
    <ConfirmedActionButton
      label="Remove"
      title={`Remove ${name} from the staff?`}
      description={`${consequence} Staff invites that they sent stop working.`}
      successMessage={`${name} is no longer on the staff`}
      onConfirm={member.unit ? demoteMember.mutateAsync : endMembership.mutateAsync}
    >
      <ExposedPassesBanner previousRole={member.role} newRole="resident" />
    </ConfirmedActionButton>
  );
}

interface StaffPanelProps {
  member: Manager;
  isOnlyManager: boolean;
  onClose: () => void;
}

export function StaffPanel({ member, isOnlyManager, onClose }: StaffPanelProps): ReactElement {
  const { timezone } = useCommunity();
  const hasUnit = member.unit !== null;
  return (
    <DetailPanel title={getPersonName(member)} onClose={onClose}>
      <DetailList
        items={[
          { label: 'Role', value: ROLE_LABELS[member.role] },
          { label: 'Contact', value: formatContact(member) },
          { label: 'Unit', value: member.unit ? <UnitLink unit={member.unit} /> : 'None' },
          { label: 'Authenticator', value: member.hasAuthenticator ? 'On' : 'Not set up' },
          { label: 'Joined', value: formatDate(member.joinedAt, timezone) },
        ]}
      />
      <PersonPageLink membershipId={member.id} />
      <div className="flex flex-wrap gap-2 max-sm:*:grow">
        <DialogButton
          renderDialog={(closeDialog) => (
            <MemberFormDialog member={member} hasUnit={hasUnit} onClose={closeDialog} />
          )}
        >
          Edit
        </DialogButton>
        <PersonalPinButton member={member} />
        {!isOnlyManager && (
          <>
            <ChangeRoleButton member={member} hasUnit={hasUnit} />
            <SignOutDevicesButton member={member} />
            <RemoveStaffButton member={member} />
          </>
        )}
      </div>
      {isOnlyManager && (
        <p className="text-sm text-text-muted">
          A community always keeps one manager. Add another before you remove this one.
        </p>
      )}
    </DetailPanel>
  );
}
