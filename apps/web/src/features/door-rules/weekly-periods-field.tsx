import { MAX_WEEKLY_PERIOD_COUNT } from '@foyer/contracts/door-settings';
import type { WeeklyHours } from '@foyer/contracts/weekly-hours';
import { Button } from '@foyer/web-ui/button';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { type Control, useController, useFieldArray, useFormState } from 'react-hook-form';
import { WeeklyHoursFields } from '../../components/weekly-hours-fields';

type PeriodsControl = Control<{ periods: WeeklyHours[] }>;

interface PeriodFieldsProps {
  control: PeriodsControl;
  index: number;
  onRemove: () => void;
}

function PeriodFields({ control, index, onRemove }: PeriodFieldsProps): ReactElement {
  const { value: period, onChange } = useController({ control, name: `periods.${index}` }).field;
  const errors = useFormState({ control }).errors.periods?.[index];

  return (
    <fieldset
      aria-label={`Period ${index + 1}`}
      className="min-w-0 space-y-2 rounded-panel border px-4 py-2"
    >
      <WeeklyHoursFields period={period} onChange={onChange} errors={errors} />
      <Button variant="ghost" className="-ml-4" onClick={onRemove}>
        Remove period
      </Button>
    </fieldset>
  );
}

interface WeeklyPeriodsFieldProps {
  control: PeriodsControl;
  newPeriod: WeeklyHours;
  /** Says what applies while there is no period. */
  emptyText: string;
}

export function WeeklyPeriodsField({
  control,
  newPeriod,
  emptyText,
}: WeeklyPeriodsFieldProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'periods' });
  return (
    <div className="space-y-3">
      {fields.length === 0 && <p className="text-sm">{emptyText}</p>}
      {fields.map(({ id }, index) => (
        <PeriodFields key={id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      <Button
        variant="secondary"
        icon={<Plus aria-hidden />}
        disabled={fields.length >= MAX_WEEKLY_PERIOD_COUNT}
        onClick={() => append(newPeriod)}
      >
        Add period
      </Button>
    </div>
  );
}
