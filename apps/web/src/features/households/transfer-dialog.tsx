import { useHouseholds } from '@foyer/api-client/households';
import { useUpdateMember } from '@foyer/api-client/members';
import {
  type HouseholdSummary,
  MAX_HOUSEHOLD_SEARCH_LENGTH,
  type Member,
} from '@foyer/contracts/households';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Banner } from '@foyer/web-ui/banner';
import { RadioGroup, type RadioOption } from '@foyer/web-ui/radio-group';
import { SearchField } from '@foyer/web-ui/search-field';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import { useState } from 'react';
import * as z from 'zod';
import { FormDialog } from '../../components/form-dialog';
import { LoadMoreButton } from '../../components/load-more-button';
import { QueryView } from '../../components/query-view';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';
import { getPersonName } from './person-labels';

const transferFormSchema = z.object({ unitId: z.uuid('Choose the new unit') });

function toUnitOption(unit: HouseholdSummary): RadioOption {
  return {
    value: unit.id,
    label: formatUnitName(unit),
    description: unit.residents.map(getPersonName).join(', ') || 'Vacant',
  };
}

interface TransferDialogProps {
  member: Member;
  currentUnitId: string;
  onClose: () => void;
}

export function TransferDialog({
  member,
  currentUnitId,
  onClose,
}: TransferDialogProps): ReactElement {
  const community = useCommunity();
  const [searchText, setSearchText] = useState('');
  const unitsQuery = useHouseholds(community.id, { search: searchText, filter: 'all' });
  const updateMember = useUpdateMember(community.id, member.id);
  const name = getPersonName(member);
  const { form, formProps, registerField } = useApiForm({
    schema: transferFormSchema,
    defaultValues: { unitId: '' },
    onSubmit: async ({ unitId }) => {
      await updateMember.mutateAsync({ unitId });
      toast.success(`${name} was transferred`);
      onClose();
    },
  });

  // A unit that the new search hides must not stay chosen.
  function searchUnits(text: string): void {
    form.reset();
    setSearchText(text);
  }

  return (
    <FormDialog
      title={`Transfer ${name}`}
      description="They get the new unit’s doors and calls at once, and keep their points, requests and keys."
      submitLabel="Transfer"
      onClose={onClose}
      {...formProps}
    >
      {member.endsAt && <Banner>This also cancels their scheduled move-out.</Banner>}
      <SearchField
        label="Search units"
        placeholder="Unit or name"
        maxLength={MAX_HOUSEHOLD_SEARCH_LENGTH}
        onSearch={searchUnits}
      />
      <QueryView query={unitsQuery}>
        {(units) => {
          const options = units.filter(({ id }) => id !== currentUnitId).map(toUnitOption);
          if (options.length === 0)
            return <p className="text-sm text-text-muted">No other unit matches.</p>;
          return <RadioGroup label="New unit" options={options} {...registerField('unitId')} />;
        }}
      </QueryView>
      {unitsQuery.hasNextPage && <LoadMoreButton query={unitsQuery} />}
    </FormDialog>
  );
}
