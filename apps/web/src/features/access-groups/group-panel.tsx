import {
  useAccessHolders,
  useDeleteAccessGroup,
  useRemoveGroupMember,
  useUpdateAccessGroup,
} from '@foyer/api-client/access-groups';
import type { AccessGroup, UpdateAccessGroupInput } from '@foyer/contracts/access-groups';
import type { Door } from '@foyer/contracts/doors';
import { DetailList, DetailPanel, DetailSection } from '@foyer/web-ui/detail-panel';
import { SearchField } from '@foyer/web-ui/search-field';
import { toast } from '@foyer/web-ui/toaster';
import { Plus } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { DialogButton } from '../../components/dialog-button';
import { LoadMoreButton } from '../../components/load-more-button';
import { QueryView } from '../../components/query-view';
import { DoorLinks, PersonLink } from '../portal/portal-link';
import { AddMembersDialog } from './add-members-dialog';
import { GroupFormDialog } from './group-form-dialog';
import { formatHolderUnit, HOLDER_SEARCH_PROPS, listGroupDoors } from './group-labels';

function GroupMembers({ group }: { group: AccessGroup }): ReactElement {
  const [search, setSearch] = useState('');
  const membersQuery = useAccessHolders(group.communityId, { groupId: group.id, search });
  const removeMember = useRemoveGroupMember(group);

  return (
    <>
      <SearchField {...HOLDER_SEARCH_PROPS} onSearch={setSearch} />
      <QueryView query={membersQuery}>
        {(members) => (
          <ul aria-label="Members" className="divide-y">
            {members.length === 0 && (
              <li className="text-text-muted">Nobody matches this search.</li>
            )}
            {members.map((member) => (
              <li key={member.id} className="flex items-center justify-between gap-3 py-2">
                <div className="wrap-anywhere">
                  <p className="font-semibold">
                    <PersonLink id={member.id} name={member.displayName} />
                  </p>
                  <p className="text-text-muted">{formatHolderUnit(member)}</p>
                </div>
                <ConfirmedActionButton
                  label="Remove"
                  buttonProps={{ variant: 'ghost', 'aria-label': `Remove ${member.displayName}` }}
                  title={`Remove ${member.displayName} from ${group.name}?`}
                  description="They lose the group’s doors at once, also by Bluetooth and on keys that they have shared."
                  successMessage={`${member.displayName} removed`}
                  onConfirm={() => removeMember.mutateAsync(member.id)}
                />
              </li>
            ))}
          </ul>
        )}
      </QueryView>
      {membersQuery.hasNextPage && <LoadMoreButton query={membersQuery} />}
    </>
  );
}

interface GroupPanelProps {
  group: AccessGroup;
  doors: Door[];
  onClose: () => void;
}

export function GroupPanel({ group, doors, onClose }: GroupPanelProps): ReactElement {
  const updateGroup = useUpdateAccessGroup(group);
  const deleteGroup = useDeleteAccessGroup(group);

  async function saveGroup(changes: UpdateAccessGroupInput | undefined): Promise<void> {
    if (changes) await updateGroup.mutateAsync(changes);
    toast.success('Group saved');
  }

  return (
    <DetailPanel
      title={group.name}
      onClose={onClose}
      footer={
        <>
          <ConfirmedActionButton
            label="Delete group"
            buttonProps={{ variant: 'danger' }}
            title={`Delete ${group.name}?`}
            description="Its members lose its doors at once. This can’t be undone."
            successMessage={`${group.name} deleted`}
            onConfirm={deleteGroup.mutateAsync}
          />
          <DialogButton
            renderDialog={(closeDialog) => (
              <GroupFormDialog
                group={group}
                doors={doors}
                onSubmit={(_input, changes) => saveGroup(changes)}
                onClose={closeDialog}
              />
            )}
          >
            Edit group
          </DialogButton>
        </>
      }
    >
      <DetailList
        items={[{ label: 'Doors', value: <DoorLinks doors={listGroupDoors(group, doors)} /> }]}
      />
      <DetailSection
        title="Members"
        action={
          <DialogButton
            variant="primary"
            icon={<Plus aria-hidden />}
            renderDialog={(closeDialog) => <AddMembersDialog group={group} onClose={closeDialog} />}
          >
            Add people
          </DialogButton>
        }
      >
        {group.memberCount === 0 ? (
          <p className="text-text-muted">Nobody is in this group yet.</p>
        ) : (
          <GroupMembers group={group} />
        )}
      </DetailSection>
    </DetailPanel>
  );
}
