import { WEEKDAY_LABELS } from '@foyer/contracts/key-text';
import { isOvernight, WEEKDAYS, type WeeklyHours } from '@foyer/contracts/weekly-hours';
import { CheckboxGroup } from '@foyer/web-ui/checkbox-group';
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
  return (
    <>
      <CheckboxGroup
        label="Days"
        isLabelHidden
        isInline
        options={WEEKDAYS.map((weekday) => ({ value: weekday, label: WEEKDAY_LABELS[weekday] }))}
        value={period.weekdays}
        error={errors?.weekdays?.message}
        onChange={(values) =>
          onChange({ ...period, weekdays: WEEKDAYS.filter((weekday) => values.includes(weekday)) })
        }
      />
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
