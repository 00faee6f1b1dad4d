'use client';

import { useAccessGroups, useCreateAccessGroup } from '@foyer/api-client/access-groups';
import { useDoors } from '@foyer/api-client/doors';
import type { CreateAccessGroupInput } from '@foyer/contracts/access-groups';
import { Button } from '@foyer/web-ui/button';
import { PageHeader } from '@foyer/web-ui/page-header';
import { Plus, UsersRound } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { combineQueries } from '../../components/combine-queries';
import { QueryTable } from '../../components/query-table';
import { formatCount } from '../../components/text-format';
import { useCommunity } from '../portal/community-context';
import { GroupFormDialog } from './group-form-dialog';
import { formatGroupDoors } from './group-labels';
import { GroupPanel } from './group-panel';
import { HoldersSection } from './holders-section';

const EMPTY_STATE = {
  icon: UsersRound,
  title: 'No groups yet',
  message: 'Add one for paid parking, the bike room or the boiler room, then add its people.',
};

export function AccessGroupsPage(): ReactElement {
  const communityId = useCommunity().id;
  const groupsQuery = useAccessGroups(communityId);
  const doorsQuery = useDoors(communityId, { staleTime: 0 });
  const createGroup = useCreateAccessGroup(communityId);
  const [isAdding, setIsAdding] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const doors = doorsQuery.data ?? [];
  const groups = groupsQuery.data ?? [];
  const selectedGroup = groups.find(({ id }) => id === selectedId);

  async function addGroup(input: CreateAccessGroupInput): Promise<void> {
    setSelectedId((await createGroup.mutateAsync(input)).id);
    setIsAdding(false);
  }

  return (
    <>
      <PageHeader
        title="Access groups"
        description="A group gives further doors to the residents and staff in it."
        actions={
          <Button
            icon={<Plus aria-hidden />}
            disabled={!doorsQuery.data}
            onClick={() => setIsAdding(true)}
          >
            Add group
          </Button>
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
            renderCell: (group) => formatGroupDoors(group, doors),
          },
          { header: 'Members', renderCell: (group) => formatCount(group.memberCount, 'member') },
        ]}
        onRowSelect={({ id }) => setSelectedId(id)}
      />
      <HoldersSection groups={groups} />
      {isAdding && (
        <GroupFormDialog doors={doors} onSubmit={addGroup} onClose={() => setIsAdding(false)} />
      )}
      {selectedGroup && (
        <GroupPanel group={selectedGroup} doors={doors} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}
