import { i18n } from './i18n';
import { DELIVERY_DURATION_MINUTES } from './key-state';
import type { KeyFields } from './keys';
import { formatList } from './list-format';
import { formatTime } from './time-format';
import {
  isOvernight,
  parseTimeOfDay,
  WEEKDAYS,
  type Weekday,
  type WeeklyHours,
} from './weekly-hours';

export const WEEKDAY_LABELS: Record<Weekday, string> = {
  sun: /* i18n */ 'Sun',
  mon: /* i18n */ 'Mon',
  tue: /* i18n */ 'Tue',
  wed: /* i18n */ 'Wed',
  thu: /* i18n */ 'Thu',
  fri: /* i18n */ 'Fri',
  sat: /* i18n */ 'Sat',
};

function formatTimeOfDay(time: string): string {
  return formatTime(new Date(parseTimeOfDay(time)), 'UTC');
}

/** "Tue, Thu, 12:00 PM – 2:00 PM" */
export function formatWeeklyHours(hours: WeeklyHours): string {
  const labels = WEEKDAYS.filter((weekday) => hours.weekdays.includes(weekday)).map((weekday) =>
    i18n.t(WEEKDAY_LABELS[weekday]),
  );
  const values = {
    days: labels.length === WEEKDAYS.length ? i18n.t('Daily') : formatList(labels),
    startTime: formatTimeOfDay(hours.startTime),
    endTime: formatTimeOfDay(hours.endTime),
  };
  return isOvernight(hours)
    ? i18n.t('{days}, {startTime} – {endTime} next day', values)
    : i18n.t('{days}, {startTime} – {endTime}', values);
}

/** One line per limit that the key has besides its window and doors. */
export function describeKeyLimits(
  key: Pick<KeyFields, 'singleUse' | 'delivery' | 'weeklyHours'>,
): string[] {
  const lines: string[] = [];
  if (key.singleUse) lines.push(i18n.t('Single use'));
  if (key.delivery) {
    const values = { minuteCount: DELIVERY_DURATION_MINUTES };
    lines.push(i18n.t('Delivery: {minuteCount} minutes from first opening', values));
  }
  if (key.weeklyHours) lines.push(formatWeeklyHours(key.weeklyHours));
  return lines;
}
