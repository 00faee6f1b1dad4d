import { useAccessHolders, useAddGroupMembers } from '@foyer/api-client/access-groups';
import { type AccessGroup, addGroupMembersSchema } from '@foyer/contracts/access-groups';
import { MAX_PAGE_SIZE } from '@foyer/contracts/common';
import { Checkbox } from '@foyer/web-ui/checkbox';
import { SearchField } from '@foyer/web-ui/search-field';
import { toast } from '@foyer/web-ui/toaster';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { FormDialog } from '../../components/form-dialog';
import { LoadMoreButton } from '../../components/load-more-button';
import { QueryView } from '../../components/query-view';
import { useApiForm } from '../../components/use-api-form';
import { formatHolderUnit, HOLDER_SEARCH_PROPS } from './group-labels';

interface AddMembersDialogProps {
  group: AccessGroup;
  onClose: () => void;
}

export function AddMembersDialog({ group, onClose }: AddMembersDialogProps): ReactElement {
  const [search, setSearch] = useState('');
  const holdersQuery = useAccessHolders(group.communityId, { search, limit: MAX_PAGE_SIZE });
  const addMembers = useAddGroupMembers(group);
  const { form, formProps } = useApiForm({
    schema: addGroupMembersSchema,
    defaultValues: { membershipIds: [] },
    onSubmit: async (input) => {
      await addMembers.mutateAsync(input);
      toast.success(`Added to ${group.name}`);
      onClose();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'membershipIds' });
  const candidates =
    holdersQuery.data?.filter(({ groupIds }) => !groupIds.includes(group.id)) ?? [];
  const candidateIds = candidates.map(({ id }) => id);

  function setSelected(membershipIds: string[], isSelected: boolean): void {
    const otherIds = field.value.filter((id) => !membershipIds.includes(id));
    field.onChange(isSelected ? [...otherIds, ...membershipIds] : otherIds);
  }

  return (
    <FormDialog
      title={`Add people to ${group.name}`}
      description="Your selection is kept when you search again."
      submitLabel={`Add selected (${field.value.length})`}
      onClose={onClose}
      {...formProps}
      error={formProps.error ?? fieldState.error?.message}
    >
      <SearchField {...HOLDER_SEARCH_PROPS} onSearch={setSearch} />
      <div className="h-72 overflow-y-auto px-1 text-sm">
        <QueryView query={holdersQuery}>
          {() =>
            candidates.length === 0 ? (
              <p className="text-text-muted">Nobody else can be added. Try another search.</p>
            ) : (
              <Checkbox
                label="Select all shown"
                checked={candidateIds.every((id) => field.value.includes(id))}
                onChange={(event) => setSelected(candidateIds, event.target.checked)}
              />
            )
          }
        </QueryView>
        {candidates.map((holder) => (
          <Checkbox
            key={holder.id}
            label={`${holder.displayName} · ${formatHolderUnit(holder)}`}
            checked={field.value.includes(holder.id)}
            onChange={(event) => setSelected([holder.id], event.target.checked)}
          />
        ))}
        {holdersQuery.hasNextPage && <LoadMoreButton query={holdersQuery} />}
      </div>
    </FormDialog>
  );
}
