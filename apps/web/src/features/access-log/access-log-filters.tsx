import { useAccessLogOptions } from '@foyer/api-client/access-log';
import { ACCESS_METHOD_LABELS, ACCESS_RESULT_LABELS } from '@foyer/contracts/access-log-text';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Banner } from '@foyer/web-ui/banner';
import { Button } from '@foyer/web-ui/button';
import { mergeClassNames } from '@foyer/web-ui/class-names';
import { FilterBar } from '@foyer/web-ui/filter-bar';
import { Select } from '@foyer/web-ui/select';
import { ListFilter } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { LocalTimeField } from '../../components/local-time-field';
import { RetryButton } from '../../components/retry-button';
import { useCommunity } from '../portal/community-context';
import { countFilterValues, type FilterErrors, type FilterValues } from './filter-form';

const TIME_FIELDS = [
  { name: 'from', label: 'From' },
  { name: 'to', label: 'Until' },
] as const;

interface SelectField {
  name: keyof FilterValues;
  label: string;
  emptyLabel: string;
  options: { value: string; label: string }[];
}

interface AccessLogFiltersProps {
  values: FilterValues;
  errors: FilterErrors;
  onChange: (values: FilterValues) => void;
}

function toOptions(labelByValue: Record<string, string>): SelectField['options'] {
  return Object.entries(labelByValue).map(([value, label]) => ({ value, label }));
}

/** The controls are uncontrolled, because only a form reset clears a partly typed time. */
export function AccessLogFilters({
  values,
  errors,
  onChange,
}: AccessLogFiltersProps): ReactElement {
  const optionsQuery = useAccessLogOptions(useCommunity().id);
  const [isExpanded, setIsExpanded] = useState(false);
  const filterCount = countFilterValues(values);
  const { doors = [], units = [] } = optionsQuery.data ?? {};
  const doorOptions = doors.map(({ id, name, isRetired }) => ({
    value: id,
    label: isRetired ? `${name} (retired)` : name,
  }));
  const unitOptions = units.map((unit) => ({ value: unit.id, label: formatUnitName(unit) }));
  const selectFields: SelectField[] = [
    { name: 'doorId', label: 'Door', emptyLabel: 'All doors', options: doorOptions },
    { name: 'unitId', label: 'Unit', emptyLabel: 'All units', options: unitOptions },
    {
      name: 'method',
      label: 'Method',
      emptyLabel: 'All methods',
      options: toOptions(ACCESS_METHOD_LABELS),
    },
    {
      name: 'result',
      label: 'Result',
      emptyLabel: 'All results',
      options: toOptions(ACCESS_RESULT_LABELS),
    },
  ];

  function updateValue(
    name: keyof FilterValues,
    control: HTMLInputElement | HTMLSelectElement,
  ): void {
    const isSet = control.value !== '' || control.validity.badInput;
    onChange({ ...values, [name]: isSet ? control.value : undefined });
  }

  return (
    <form className="space-y-4" onReset={() => onChange({})}>
      {optionsQuery.isLoadingError && (
        <Banner tone="warning" action={<RetryButton query={optionsQuery} />}>
          The lists of doors and units didn’t load.
        </Banner>
      )}
      <FilterBar>
        <Button
          variant="secondary"
          className="sm:hidden"
          aria-expanded={isExpanded}
          icon={<ListFilter aria-hidden />}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          {isExpanded ? 'Hide filters' : 'Show filters'}
          {filterCount > 0 && ` (${filterCount})`}
        </Button>
        <div
          className={mergeClassNames(
            'grid w-full items-start gap-3 min-[22rem]:grid-cols-2 xl:grid-cols-[repeat(2,minmax(16rem,1fr))_1fr_1fr]',
            !isExpanded && 'max-sm:hidden',
          )}
        >
          {selectFields.map(({ name, label, emptyLabel, options }) => (
            <Select
              key={name}
              label={label}
              options={[{ value: '', label: emptyLabel }, ...options]}
              onChange={(event) => updateValue(name, event.target)}
            />
          ))}
          {TIME_FIELDS.map(({ name, label }) => (
            <LocalTimeField
              key={name}
              label={label}
              className="max-sm:col-span-full"
              inputClassName={values[name] === undefined ? 'not-focus:text-text-muted' : undefined}
              error={errors[name]?.[0]}
              onChange={(event) => updateValue(name, event.target)}
              // Typing part of a time fires no change event.
              onBlur={(event) => updateValue(name, event.target)}
            />
          ))}
          {filterCount > 0 && (
            <Button type="reset" variant="ghost" className="justify-self-start xl:mt-7">
              Clear filters
            </Button>
          )}
        </div>
      </FilterBar>
    </form>
  );
}
