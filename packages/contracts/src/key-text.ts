import { DELIVERY_DURATION_MINUTES } from './key-state';
import type { KeyFields } from './keys';
import { formatTime } from './time-format';
import {
  isOvernight,
  parseTimeOfDay,
  WEEKDAYS,
  type Weekday,
  type WeeklyHours,
} from './weekly-hours';

export const WEEKDAY_LABELS: Record<Weekday, string> = {
  sun: 'Sun',
  mon: 'Mon',
  tue: 'Tue',
  wed: 'Wed',
  thu: 'Thu',
  fri: 'Fri',
  sat: 'Sat',
};

function formatTimeOfDay(time: string): string {
  return formatTime(new Date(parseTimeOfDay(time)), 'UTC');
}

/** "Tue, Thu, 12:00 PM – 2:00 PM" */
export function formatWeeklyHours(hours: WeeklyHours): string {
  const labels = WEEKDAYS.filter((weekday) => hours.weekdays.includes(weekday)).map(
    (weekday) => WEEKDAY_LABELS[weekday],
  );
  const days = labels.length === WEEKDAYS.length ? 'Daily' : labels.join(', ');
  const range = `${formatTimeOfDay(hours.startTime)} – ${formatTimeOfDay(hours.endTime)}`;
  return isOvernight(hours) ? `${days}, ${range} next day` : `${days}, ${range}`;
}

/** One line per limit that the key has besides its window and doors. */
export function describeKeyLimits(
  key: Pick<KeyFields, 'singleUse' | 'delivery' | 'weeklyHours'>,
): string[] {
  const lines: string[] = [];
  if (key.singleUse) lines.push('Single use');
  if (key.delivery) lines.push(`Delivery: ${DELIVERY_DURATION_MINUTES} minutes from first opening`);
  if (key.weeklyHours) lines.push(formatWeeklyHours(key.weeklyHours));
  return lines;
}
