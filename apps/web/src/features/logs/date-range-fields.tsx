import {
  DATE_RANGE_PRESETS,
  type DateRangeFields,
  type DateRangePreset,
  getPresetFields,
} from '@foyer/contracts/date-range';
import { Button } from '@foyer/web-ui/button';
import { TextField } from '@foyer/web-ui/text-field';
import { useSearchParams } from 'next/navigation';
import { type ReactElement, useState } from 'react';
import { FilterInput } from '../../components/filter-bar';
import { setSearchParam, setSearchParams } from '../../components/search-params';
import { useCommunity } from '../portal/community-context';
import { useDateRange } from './use-log-filter';

const MIN_DATE = '2000-01-01';
/** Without a maximum, Chromium accepts six digits for the year. */
const MAX_DATE = '2099-12-31';

interface RangeField {
  name: keyof DateRangeFields;
  label: string;
  type: 'date' | 'time';
  min?: string;
  max?: string;
}

const RANGE_FIELDS: RangeField[] = [
  { name: 'from', label: 'From date', type: 'date', min: MIN_DATE, max: MAX_DATE },
  { name: 'fromTime', label: 'From time (optional)', type: 'time' },
  { name: 'to', label: 'Until date', type: 'date', min: MIN_DATE, max: MAX_DATE },
  { name: 'toTime', label: 'Until time (optional)', type: 'time' },
];

const PRESET_LABELS: Record<DateRangePreset, string> = {
  last_night: 'Last night',
  today: 'Today',
  yesterday: 'Yesterday',
  last_7_days: 'Last 7 days',
};

const EMPTY_FIELDS = { from: '', fromTime: '', to: '', toTime: '' };

export function DateRangePresets(): ReactElement[] {
  const { timezone } = useCommunity();
  const searchParams = useSearchParams();
  // Called again on a click, because the page may have been open since the day before.
  const getFields = (preset: DateRangePreset): DateRangeFields => ({
    ...EMPTY_FIELDS,
    ...getPresetFields(preset, timezone, new Date()),
  });

  return DATE_RANGE_PRESETS.map((preset) => {
    const fields = getFields(preset);
    const isActive = RANGE_FIELDS.every(
      ({ name }) => fields[name] === (searchParams.get(name) ?? ''),
    );
    return (
      <Button
        key={preset}
        variant="secondary"
        aria-pressed={isActive}
        className="aria-pressed:border-accent aria-pressed:bg-accent-subtle aria-pressed:text-accent"
        onClick={() => setSearchParams(getFields(preset))}
      >
        {PRESET_LABELS[preset]}
      </Button>
    );
  });
}

function RangeInput({ name, value, ...fieldProps }: RangeField & { value: string }): ReactElement {
  const { errors } = useDateRange();
  const [isIncomplete, setIsIncomplete] = useState(false);
  return (
    <TextField
      {...fieldProps}
      defaultValue={value}
      inputClassName={value ? undefined : 'not-focus:text-text-muted'}
      error={isIncomplete && !value ? 'Complete or clear this field' : errors[name]?.[0]}
      onChange={({ target }) => {
        // Typing the year 2027 passes through 0002, 0020 and 0202.
        if (!target.validity.rangeUnderflow) setSearchParam(name, target.value);
      }}
      onBlur={({ target }) => {
        if (target.validity.rangeUnderflow) setSearchParam(name, target.value);
        // Typing part of a value fires no change event.
        setIsIncomplete(target.validity.badInput);
      }}
    />
  );
}

export function DateRangeInputs(): ReactElement[] {
  const searchParams = useSearchParams();
  return RANGE_FIELDS.map((field) => {
    const value = searchParams.get(field.name) ?? '';
    return (
      <FilterInput key={field.name} value={value}>
        <RangeInput {...field} value={value} />
      </FilterInput>
    );
  });
}
