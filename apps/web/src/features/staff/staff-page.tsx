'use client';

import { useManagers } from '@foyer/api-client/members';
import type { Manager } from '@foyer/contracts/households';
import { hasPermission } from '@foyer/contracts/permissions';
import { ROLE_LABELS } from '@foyer/contracts/users';
import { Card } from '@foyer/web-ui/card';
import { PageHeader } from '@foyer/web-ui/page-header';
import { PageSection } from '@foyer/web-ui/page-section';
import { StateChip } from '@foyer/web-ui/state-chip';
import type { TableColumn } from '@foyer/web-ui/table';
import { ShieldCheck, UserPlus } from 'lucide-react';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { QueryTable } from '../../components/query-table';
import { setSearchParam, useSearchParam } from '../../components/search-params';
import { formatContact, getPersonName } from '../households/person-labels';
import { InviteList } from '../invites/invite-list';
import { useCommunity } from '../portal/community-context';
import { UnitLink } from '../portal/portal-link';
import { InviteStaffDialog } from './invite-staff-dialog';
import { StaffPanel } from './staff-panel';

function AuthenticatorChip({ member }: { member: Manager }): ReactElement {
  const { requiresAuthenticator } = useCommunity();
  if (member.hasAuthenticator) return <StateChip tone="success">Authenticator on</StateChip>;
  if (requiresAuthenticator) return <StateChip tone="warning">Needs authenticator</StateChip>;
  return <StateChip>No authenticator</StateChip>;
}

const COLUMNS: TableColumn<Manager>[] = [
  { header: 'Name', stackedAs: 'title', renderCell: getPersonName },
  { header: 'Role', className: 'whitespace-nowrap', renderCell: ({ role }) => ROLE_LABELS[role] },
  { header: 'Contact', renderCell: formatContact },
  { header: 'Unit', renderCell: ({ unit }) => unit && <UnitLink unit={unit} /> },
  {
    header: 'Sign-in',
    stackedAs: 'status',
    renderCell: (member) => <AuthenticatorChip member={member} />,
  },
];

export function StaffPage(): ReactElement {
  const query = useManagers(useCommunity().id);
  const selectedId = useSearchParam('member');
  const staff = query.data ?? [];
  const selectedMember = staff.find(({ id }) => id === selectedId);
  const hasOtherManager = staff.some(
    (member) => member.id !== selectedId && hasPermission(member, 'staff.manage'),
  );

  return (
    <>
      <PageHeader
        title="Staff"
        description="Who works here. Each person sees only what their role needs."
        actions={
          <DialogButton
            variant="primary"
            icon={<UserPlus aria-hidden />}
            renderDialog={(onClose) => <InviteStaffDialog onClose={onClose} />}
          >
            Invite staff
          </DialogButton>
        }
      />
      <QueryTable
        label="Staff"
        query={query}
        columns={COLUMNS}
        empty={{ icon: ShieldCheck, title: 'No staff', message: 'Invite someone by email.' }}
        onRowSelect={({ id }) => setSearchParam('member', id)}
      />
      <PageSection title="Open invites">
        <Card variant="panel">
          <InviteList filter={{ role: 'staff' }} />
        </Card>
      </PageSection>

      {selectedMember && (
        <StaffPanel
          member={selectedMember}
          isOnlyManager={!hasOtherManager}
          onClose={() => setSearchParam('member', '')}
        />
      )}
    </>
  );
}
