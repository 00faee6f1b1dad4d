'use client';

import { useChangeRole, useEndMembership, useManagers } from '@foyer/api-client/members';
import type { Manager } from '@foyer/contracts/households';
import { formatDate } from '@foyer/contracts/time-format';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Button } from '@foyer/web-ui/button';
import { Card } from '@foyer/web-ui/card';
import { PageHeader } from '@foyer/web-ui/page-header';
import { StateChip } from '@foyer/web-ui/state-chip';
import type { TableColumn } from '@foyer/web-ui/table';
import { ShieldCheck, UserPlus } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { QueryTable } from '../../components/query-table';
import { formatContact, getPersonName } from '../households/person-labels';
import { InviteList } from '../invites/invite-list';
import { useCommunity } from '../portal/community-context';
import { InviteManagerDialog } from './invite-manager-dialog';

/** A manager who has a unit stays as its resident. */
function RemoveManagerButton({ manager }: { manager: Manager }): ReactElement {
  const community = useCommunity();
  const demoteManager = useChangeRole(community.id, manager.id, 'resident');
  const endMembership = useEndMembership(community.id, manager.id);
  const name = getPersonName(manager);
  const consequence = manager.unit
    ? `They stay a resident of ${formatUnitName(manager.unit)}.`
    : `They lose all access to ${community.name} at once.`;

  return (
    <ConfirmedActionButton
      label="Remove"
      variant="secondary"
      title={`Remove ${name} as a manager?`}
      description={`${consequence} Manager invites that they sent stop working.`}
      successMessage={`${name} is no longer a manager`}
      mutation={manager.unit ? demoteManager : endMembership}
    />
  );
}

export function ManagersPage(): ReactElement {
  const community = useCommunity();
  const query = useManagers(community.id);
  const [isInviting, setIsInviting] = useState(false);
  const hasOneManager = query.data?.length === 1;

  const columns: TableColumn<Manager>[] = [
    { header: 'Name', className: 'wrap-anywhere font-semibold', renderCell: getPersonName },
    { header: 'Contact', className: 'wrap-anywhere max-sm:hidden', renderCell: formatContact },
    {
      header: 'Unit',
      className: 'max-md:hidden',
      renderCell: ({ unit }) => (unit ? formatUnitName(unit) : '–'),
    },
    {
      header: 'Joined',
      className: 'max-md:hidden',
      renderCell: ({ joinedAt }) => formatDate(joinedAt, community.timezone),
    },
    {
      header: 'Actions',
      isHeaderHidden: true,
      className: 'text-right',
      renderCell: (manager) =>
        hasOneManager ? (
          <StateChip>Only manager</StateChip>
        ) : (
          <RemoveManagerButton manager={manager} />
        ),
    },
  ];

  return (
    <>
      <PageHeader
        title="Managers"
        description="Managers open every door and use this portal. A community always keeps at least one."
        actions={
          <Button icon={<UserPlus aria-hidden />} onClick={() => setIsInviting(true)}>
            Invite manager
          </Button>
        }
      />
      <QueryTable
        label="Managers"
        query={query}
        columns={columns}
        empty={{ icon: ShieldCheck, title: 'No managers', message: 'Invite one by email.' }}
      />
      <Card variant="panel" className="space-y-3">
        <h2 className="font-bold">Open invites</h2>
        <InviteList filter={{ role: 'manager' }} />
      </Card>
      {isInviting && <InviteManagerDialog onClose={() => setIsInviting(false)} />}
    </>
  );
}
