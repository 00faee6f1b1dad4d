import { WEEKDAY_LABELS } from '@foyer/contracts/key-text';
import { toWallClock } from '@foyer/contracts/wall-clock';
import {
  isOvernight,
  parseTimeOfDay,
  WEEKDAYS,
  type WeeklyHours,
} from '@foyer/contracts/weekly-hours';
import { DateTimeField, MultiChipGroup } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

// The picker needs a date. A day in UTC has every time of day exactly once.
const PICKER_TIME_ZONE = 'UTC';
const PICKER_MIDNIGHT_MS = Date.UTC(2001, 0, 1);

function toPickerDate(time: string): Date {
  return new Date(PICKER_MIDNIGHT_MS + parseTimeOfDay(time));
}

function toTimeOfDay(pickerDate: Date): string {
  return format(toWallClock(pickerDate, PICKER_TIME_ZONE), 'HH:mm');
}

interface WeeklyHoursFieldsProps {
  value: WeeklyHours;
  onChange: (value: WeeklyHours) => void;
  error: string | undefined;
}

export function WeeklyHoursFields({
  value,
  onChange,
  error,
}: WeeklyHoursFieldsProps): ReactElement {
  const { i18n } = useLingui();
  return (
    <>
      <MultiChipGroup
        label={i18n.t('Days')}
        options={WEEKDAYS.map((value) => ({ value, label: i18n.t(WEEKDAY_LABELS[value]) }))}
        values={value.weekdays}
        onChange={(weekdays) => onChange({ ...value, weekdays })}
        error={error}
      />
      <DateTimeField
        label={i18n.t('From')}
        mode="time"
        value={toPickerDate(value.startTime)}
        onChange={(date) => onChange({ ...value, startTime: toTimeOfDay(date) })}
        timeZone={PICKER_TIME_ZONE}
      />
      <DateTimeField
        label={i18n.t('Until')}
        mode="time"
        value={toPickerDate(value.endTime)}
        onChange={(date) => onChange({ ...value, endTime: toTimeOfDay(date) })}
        timeZone={PICKER_TIME_ZONE}
        hint={isOvernight(value) ? i18n.t('On the next day.') : undefined}
      />
    </>
  );
}
