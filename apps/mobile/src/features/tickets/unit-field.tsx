import { useHouseholds } from '@foyer/api-client/households';
import { MAX_HOUSEHOLD_SEARCH_LENGTH } from '@foyer/contracts/households';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { ChipGroup, QueryState } from '@foyer/mobile-ui';
import { type ReactElement, useState } from 'react';
import { SearchField } from '../../forms/search-field';
import { useCurrentMembership } from '../memberships/current-membership';

const MAX_OPTION_COUNT = 6;

interface UnitFieldProps {
  value: string | null | undefined;
  onChange: (unitId: string) => void;
  error: string | undefined;
}

export function UnitField(props: UnitFieldProps): ReactElement {
  const [search, setSearch] = useState('');
  const unitsQuery = useHouseholds(useCurrentMembership().communityId, { search, filter: 'all' });

  // A unit that the new search hides must not stay chosen.
  function searchUnits(text: string): void {
    if (text !== search) props.onChange('');
    setSearch(text);
  }

  return (
    <>
      <SearchField
        label="Search by unit or name"
        maxLength={MAX_HOUSEHOLD_SEARCH_LENGTH}
        onSearch={searchUnits}
      />
      <QueryState query={unitsQuery}>
        {(units) => (
          <ChipGroup
            {...props}
            hint={units.length === 0 ? 'No unit matches.' : 'Search to find other units.'}
            options={units
              .slice(0, MAX_OPTION_COUNT)
              .map((unit) => ({ value: unit.id, label: formatUnitName(unit) }))}
          />
        )}
      </QueryState>
    </>
  );
}
