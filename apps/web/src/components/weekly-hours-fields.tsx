import { WEEKDAY_LABELS } from '@foyer/contracts/key-text';
import {
  isOvernight,
  WEEKDAYS,
  type Weekday,
  type WeeklyHours,
} from '@foyer/contracts/weekly-hours';
import { Checkbox } from '@foyer/web-ui/checkbox';
import { TextField } from '@foyer/web-ui/text-field';
import type { ReactElement } from 'react';

interface WeeklyHoursFieldsProps {
  period: WeeklyHours;
  onChange: (period: WeeklyHours) => void;
  errors: Partial<Record<keyof WeeklyHours, { message?: string }>> | undefined;
}

export function WeeklyHoursFields({
  period,
  onChange,
  errors,
}: WeeklyHoursFieldsProps): ReactElement {
  function setWeekday(weekday: Weekday, isSelected: boolean): void {
    const weekdays = WEEKDAYS.filter((day) =>
      day === weekday ? isSelected : period.weekdays.includes(day),
    );
    onChange({ ...period, weekdays });
  }

  return (
    <>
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
    </>
  );
}
