'use client';

import { useAccessGroups, useCreateAccessGroup } from '@foyer/api-client/access-groups';
import { useDoors } from '@foyer/api-client/doors';
import type { CreateAccessGroupInput } from '@foyer/contracts/access-groups';
import { PageHeader } from '@foyer/web-ui/page-header';
import { Plus, UsersRound } from 'lucide-react';
import type { ReactElement } from 'react';
import { combineQueries } from '../../components/combine-queries';
import { DialogButton } from '../../components/dialog-button';
import { QueryTable } from '../../components/query-table';
import { setSearchParam, useSearchParam } from '../../components/search-params';
import { formatCount } from '../../components/text-format';
import { useCommunity } from '../portal/community-context';
import { DoorLinks } from '../portal/portal-link';
import { GroupFormDialog } from './group-form-dialog';
import { listGroupDoors } from './group-labels';
import { GroupPanel } from './group-panel';
import { HoldersSection } from './holders-section';

const EMPTY_STATE = {
  icon: UsersRound,
  title: 'No groups yet',
  message: 'Add one for paid parking, the bike room or the boiler room, then add its people.',
};

function selectGroup(groupId: string): void {
  setSearchParam('group', groupId);
}

export function AccessGroupsPage(): ReactElement {
  const communityId = useCommunity().id;
  const groupsQuery = useAccessGroups(communityId);
  const doorsQuery = useDoors(communityId, { staleTime: 0 });
  const createGroup = useCreateAccessGroup(communityId);
  const selectedId = useSearchParam('group');

  const doors = doorsQuery.data ?? [];
  const groups = groupsQuery.data ?? [];
  const selectedGroup = groups.find(({ id }) => id === selectedId);

  async function addGroup(input: CreateAccessGroupInput): Promise<void> {
    selectGroup((await createGroup.mutateAsync(input)).id);
  }

  return (
    <>
      <PageHeader
        title="Access groups"
        description="A group gives further doors to the residents and staff in it."
        actions={
          <DialogButton
            variant="primary"
            icon={<Plus aria-hidden />}
            disabled={!doorsQuery.data}
            renderDialog={(onClose) => (
              <GroupFormDialog doors={doors} onSubmit={addGroup} onClose={onClose} />
            )}
          >
            Add group
          </DialogButton>
        }
      />
      <QueryTable
        label="Access groups"
        query={combineQueries([groupsQuery, doorsQuery], doorsQuery.data && groupsQuery.data)}
        empty={EMPTY_STATE}
        columns={[
          {
            header: 'Group',
            stackedAs: 'title',
            className: 'w-1/3',
            renderCell: (group) => group.name,
          },
          {
            header: 'Doors',
            stackedAs: 'line',
            className: 'w-1/3',
            renderCell: (group) => <DoorLinks doors={listGroupDoors(group, doors)} />,
          },
          { header: 'Members', renderCell: (group) => formatCount(group.memberCount, 'member') },
        ]}
        onRowSelect={({ id }) => selectGroup(id)}
      />
      <HoldersSection groups={groups} />

      {selectedGroup && (
        <GroupPanel group={selectedGroup} doors={doors} onClose={() => selectGroup('')} />
      )}
    </>
  );
}
