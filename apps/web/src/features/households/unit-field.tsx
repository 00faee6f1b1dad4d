import { useHouseholds } from '@foyer/api-client/households';
import { MAX_HOUSEHOLD_SEARCH_LENGTH } from '@foyer/contracts/households';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { SearchField } from '@foyer/web-ui/search-field';
import { Select } from '@foyer/web-ui/select';
import { type ReactElement, useState } from 'react';
import { QueryView } from '../../components/query-view';
import { useCommunity } from '../portal/community-context';
import { getPersonName } from './person-labels';

interface UnitFieldProps {
  label: string;
  excludedUnitId?: string;
  value: string;
  onChange: (unitId: string) => void;
  error: string | undefined;
}

export function UnitField({
  label,
  excludedUnitId,
  value,
  onChange,
  error,
}: UnitFieldProps): ReactElement {
  const [search, setSearch] = useState('');
  const unitsQuery = useHouseholds(useCommunity().id, { search, filter: 'all' });
  const units = unitsQuery.data?.filter(({ id }) => id !== excludedUnitId) ?? [];

  // A unit that the new search hides must not stay selected.
  function searchUnits(text: string): void {
    onChange('');
    setSearch(text);
  }

  return (
    <>
      <SearchField
        label="Search units"
        placeholder="Search by unit or name"
        maxLength={MAX_HOUSEHOLD_SEARCH_LENGTH}
        onSearch={searchUnits}
      />
      <QueryView query={unitsQuery}>
        {() => (
          <Select
            label={label}
            hint={unitsQuery.hasNextPage ? 'Search to find other units.' : undefined}
            error={error}
            value={value}
            options={[
              { value: '', label: units.length === 0 ? 'No unit matches' : 'Choose a unit' },
              ...units.map((unit) => ({
                value: unit.id,
                label: [formatUnitName(unit), ...unit.residents.map(getPersonName)].join(' · '),
              })),
            ]}
            onChange={(event) => onChange(event.target.value)}
          />
        )}
      </QueryView>
    </>
  );
}
