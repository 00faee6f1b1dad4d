import { MAX_WEEKLY_PERIOD_COUNT } from '@foyer/contracts/door-settings';
import { WEEKDAY_LABELS } from '@foyer/contracts/key-text';
import {
  isOvernight,
  WEEKDAYS,
  type Weekday,
  type WeeklyHours,
} from '@foyer/contracts/weekly-hours';
import { Button } from '@foyer/web-ui/button';
import { Checkbox } from '@foyer/web-ui/checkbox';
import { TextField } from '@foyer/web-ui/text-field';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { type Control, useController, useFieldArray, useFormState } from 'react-hook-form';

type PeriodsControl = Control<{ periods: WeeklyHours[] }>;

interface PeriodFieldsProps {
  control: PeriodsControl;
  index: number;
  onRemove: () => void;
}

function PeriodFields({ control, index, onRemove }: PeriodFieldsProps): ReactElement {
  const { value: period, onChange } = useController({ control, name: `periods.${index}` }).field;
  const errors = useFormState({ control }).errors.periods?.[index];

  function setWeekday(weekday: Weekday, isSelected: boolean): void {
    const weekdays = WEEKDAYS.filter((day) =>
      day === weekday ? isSelected : period.weekdays.includes(day),
    );
    onChange({ ...period, weekdays });
  }

  return (
    <fieldset
      aria-label={`Period ${index + 1}`}
      className="min-w-0 space-y-2 rounded-panel border px-4 py-2"
    >
      <div className="flex flex-wrap gap-x-5">
        {WEEKDAYS.map((weekday) => (
          <Checkbox
            key={weekday}
            label={WEEKDAY_LABELS[weekday]}
            checked={period.weekdays.includes(weekday)}
            onChange={(event) => setWeekday(weekday, event.target.checked)}
          />
        ))}
      </div>
      {errors?.weekdays && (
        <p role="alert" className="text-danger text-sm">
          {errors.weekdays.message}
        </p>
      )}
      <div className="flex flex-wrap gap-3 *:flex-1 *:basis-[8em]">
        <TextField
          type="time"
          label="From"
          value={period.startTime}
          error={errors?.startTime?.message}
          onChange={(event) => onChange({ ...period, startTime: event.target.value })}
        />
        <TextField
          type="time"
          label="Until"
          hint={isOvernight(period) ? 'On the next day' : undefined}
          value={period.endTime}
          error={errors?.endTime?.message}
          onChange={(event) => onChange({ ...period, endTime: event.target.value })}
        />
      </div>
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
