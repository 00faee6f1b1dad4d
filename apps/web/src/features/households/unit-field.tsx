import { useHouseholds } from '@foyer/api-client/households';
import { MAX_HOUSEHOLD_SEARCH_LENGTH } from '@foyer/contracts/households';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { SearchField } from '@foyer/web-ui/search-field';
import { Select } from '@foyer/web-ui/select';
import { type ReactElement, useState } from 'react';
import { QueryView } from '../../components/query-view';
import { getPersonName } from '../households/person-labels';
import { useCommunity } from '../portal/community-context';

interface UnitFieldProps {
  value: string;
  onChange: (unitId: string) => void;
  error: string | undefined;
}

export function UnitField({ value, onChange, error }: UnitFieldProps): ReactElement {
  const [search, setSearch] = useState('');
  const unitsQuery = useHouseholds(useCommunity().id, { search, filter: 'all' });

  // A unit that the new search hides must not stay chosen.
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
        {(units) => (
          <Select
            label="Unit"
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
