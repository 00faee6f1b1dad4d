import { useBuildings } from '@foyer/api-client/buildings';
import type { Building } from '@foyer/contracts/buildings';
import { Select } from '@foyer/web-ui/select';
import { TextField } from '@foyer/web-ui/text-field';
import { type ReactElement, useState } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { QueryView } from '../../components/query-view';
import { useCommunity } from '../portal/community-context';

/** Building names are trimmed, so none equals this value. */
const NEW_BUILDING_VALUE = ' new';

interface BuildingFieldProps {
  /** Label of the option for an empty `value`. */
  emptyLabel: string;
  hint?: string;
  newBuildingHint?: string;
  value: string;
  error: string | undefined;
  /** Receives the control that shows `error`. */
  controlRef: RefCallBack;
  onChange: (name: string, isNewBuilding: boolean) => void;
}

/** A choice among the community's buildings. A name can be typed only after asking to add one. */
export function BuildingField({
  emptyLabel,
  hint,
  newBuildingHint,
  value,
  error,
  controlRef,
  onChange,
}: BuildingFieldProps): ReactElement {
  const buildingsQuery = useBuildings(useCommunity().id);
  const [selectedValue, setSelectedValue] = useState(value);
  const isAdding = selectedValue === NEW_BUILDING_VALUE;

  function listOptions(buildings: Building[]): { value: string; label: string }[] {
    const names = new Set(['', ...buildings.map(({ name }) => name), isAdding ? '' : value]);
    return [
      ...[...names].map((name) => ({ value: name, label: name || emptyLabel })),
      { value: NEW_BUILDING_VALUE, label: 'Add a building…' },
    ];
  }

  function selectOption(optionValue: string): void {
    const isNewBuilding = optionValue === NEW_BUILDING_VALUE;
    setSelectedValue(optionValue);
    onChange(isNewBuilding ? '' : optionValue, isNewBuilding);
  }

  return (
    <QueryView query={buildingsQuery}>
      {(buildings) => (
        <>
          <Select
            label="Building"
            hint={hint}
            options={listOptions(buildings)}
            value={selectedValue}
            error={isAdding ? undefined : error}
            ref={isAdding ? undefined : controlRef}
            onChange={(event) => selectOption(event.target.value)}
          />
          {isAdding && (
            <TextField
              label="New building’s name"
              hint={newBuildingHint}
              autoComplete="off"
              value={value}
              error={error}
              ref={controlRef}
              onChange={(event) => onChange(event.target.value, true)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
