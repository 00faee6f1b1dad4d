'use client';

import { useChangeRole, useEndMembership, useManagers } from '@foyer/api-client/members';
import type { Manager } from '@foyer/contracts/households';
import { formatDate } from '@foyer/contracts/time-format';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Button } from '@foyer/web-ui/button';
import { Card } from '@foyer/web-ui/card';
import { PageHeader } from '@foyer/web-ui/page-header';
import { PageSection } from '@foyer/web-ui/page-section';
import { StateChip } from '@foyer/web-ui/state-chip';
import type { TableColumn } from '@foyer/web-ui/table';
import { ShieldCheck, UserPlus } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { QueryTable } from '../../components/query-table';
import { formatContact, getPersonName } from '../households/person-labels';
import { SignOutDevicesButton } from '../households/sign-out-devices-button';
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
      title={`Remove ${name} as a manager?`}
      description={`${consequence} Manager invites that they sent stop working.`}
      successMessage={`${name} is no longer a manager`}
      onConfirm={manager.unit ? demoteManager.mutateAsync : endMembership.mutateAsync}
    />
  );
}

export function ManagersPage(): ReactElement {
  const community = useCommunity();
  const query = useManagers(community.id);
  const [isInviting, setIsInviting] = useState(false);
  const hasOneManager = query.data?.length === 1;

  const columns: TableColumn<Manager>[] = [
    { header: 'Name', stackedAs: 'title', renderCell: getPersonName },
    { header: 'Contact', renderCell: formatContact },
    {
      header: 'Unit',
      renderCell: ({ unit }) => unit && formatUnitName(unit),
    },
    {
      header: 'Joined',
      stackedAs: 'hidden',
      className: 'whitespace-nowrap',
      renderCell: ({ joinedAt }) => formatDate(joinedAt, community.timezone),
    },
    {
      header: 'Actions',
      isHeaderHidden: true,
      stackedAs: 'status',
      className: 'w-0 not-stacked:whitespace-nowrap',
      renderCell: (manager) =>
        hasOneManager ? (
          <StateChip>Only manager</StateChip>
        ) : (
          <div className="flex stacked:order-last stacked:mt-2 stacked:w-full stacked:flex-wrap justify-end  gap-2 stacked:*:grow">
            <SignOutDevicesButton member={manager} />
            <RemoveManagerButton manager={manager} />
          </div>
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
      <PageSection title="Open invites">
        <Card variant="panel">
          <InviteList filter={{ role: 'manager' }} />
        </Card>
      </PageSection>
      {isInviting && <InviteManagerDialog onClose={() => setIsInviting(false)} />}
    </>
  );
}
