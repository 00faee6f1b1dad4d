import { useBuildings } from '@foyer/api-client/buildings';
import { MAX_NAME_LENGTH } from '@foyer/contracts/common';
import {
  DATE_ORDERS,
  type RosterOptions,
  type RosterPreview,
} from '@foyer/contracts/roster-imports';
import { Card } from '@foyer/web-ui/card';
import { Checkbox } from '@foyer/web-ui/checkbox';
import { Select } from '@foyer/web-ui/select';
import { TextField } from '@foyer/web-ui/text-field';
import { type ReactElement, useId } from 'react';
import { useCommunity } from '../portal/community-context';

const DATE_ORDER_OPTIONS = [
  { value: '', label: 'Choose…' },
  { value: 'month_first', label: 'Month first: 03/04 is March 4' },
  { value: 'day_first', label: 'Day first: 03/04 is April 3' },
];

interface OptionsPanelProps {
  preview: RosterPreview;
  options: RosterOptions;
  onChange: (changes: RosterOptions) => void;
}

/** Asks only for what the file leaves open. A control stays once it has been answered. */
export function OptionsPanel({
  preview,
  options,
  onChange,
}: OptionsPanelProps): ReactElement | null {
  const { data: buildings = [] } = useBuildings(useCommunity().id);
  const buildingListId = useId();
  const questionCodes = preview.questions.map((question) => question.code);
  const hasDateControl = 'dateOrder' in options || preview.hasAmbiguousDate;
  const hasApplicantControl =
    'includesApplicants' in options || preview.skippedRows.some(({ code }) => code === 'applicant');
  const hasMatchControl = 'matchByLabel' in options || questionCodes.includes('building_required');
  const hasBuildingControl =
    'defaultBuilding' in options || preview.units.some((unit) => unit.building === '');
  if (!hasDateControl && !hasBuildingControl && !hasApplicantControl) return null;

  function applyBuilding(input: HTMLInputElement): void {
    const defaultBuilding = input.value.trim();
    if (defaultBuilding !== (options.defaultBuilding ?? '')) onChange({ defaultBuilding });
  }

  return (
    <Card variant="panel" className="space-y-4">
      <h3 className="font-bold">Not in the file</h3>
      <datalist id={buildingListId}>
        {buildings.map(({ id, name }) => (
          <option key={id} value={name} />
        ))}
      </datalist>
      {hasDateControl && (
        <Select
          label="Date order"
          options={DATE_ORDER_OPTIONS}
          value={options.dateOrder ?? ''}
          onChange={({ target }) =>
            onChange({ dateOrder: DATE_ORDERS.find((order) => order === target.value) })
          }
        />
      )}
      {hasBuildingControl && (
        <TextField
          label="Building name"
          hint="For units without one. Leave it empty if you have a single building."
          maxLength={MAX_NAME_LENGTH}
          list={buildingListId}
          onBlur={(event) => applyBuilding(event.currentTarget)}
          onKeyDown={(event) => event.key === 'Enter' && applyBuilding(event.currentTarget)}
        />
      )}
      {hasMatchControl && (
        <Checkbox
          label="These are the units already in Foyer"
          checked={options.matchByLabel ?? false}
          onChange={(event) => onChange({ matchByLabel: event.target.checked })}
        />
      )}
      {hasApplicantControl && (
        <Checkbox
          label="The applicants with a move-in date are future residents"
          checked={options.includesApplicants ?? false}
          onChange={(event) => onChange({ includesApplicants: event.target.checked })}
        />
      )}
    </Card>
  );
}
