import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import * as z from 'zod';
import { fromWallClock, toWallClock } from './wall-clock';

const DATE_MESSAGE = 'Enter a date in the years 2000 to 2099';

const dateSchema = z.iso.date(DATE_MESSAGE).startsWith('20', DATE_MESSAGE).optional();
const timeSchema = z.iso.time({ precision: -1, error: 'Enter a valid time' }).optional();

/** The values of two date inputs and two time inputs. */
const dateRangeFieldsSchema = z.object({
  from: dateSchema,
  fromTime: timeSchema,
  to: dateSchema,
  toTime: timeSchema,
});
export type DateRangeFields = z.infer<typeof dateRangeFieldsSchema>;

/** `to` is exclusive. */
interface InstantRange {
  from: string | undefined;
  to: string | undefined;
}

/** A date without a time stands for its whole day, and the end includes its minute. */
export function createDateRangeSchema(timeZone: string): z.ZodType<InstantRange, DateRangeFields> {
  const toInstant = (wallClock: Date): string => fromWallClock(wallClock, timeZone).toISOString();
  return dateRangeFieldsSchema
    .refine(({ from, fromTime }) => from || !fromTime, { path: ['from'], error: 'Enter a date' })
    .refine(({ to, toTime }) => to || !toTime, { path: ['to'], error: 'Enter a date' })
    .transform(({ from, fromTime = '00:00', to, toTime = '23:59' }) => ({
      from: from && toInstant(new UTCDateMini(`${from}T${fromTime}Z`)),
      to: to && toInstant(addMinutes(new UTCDateMini(`${to}T${toTime}Z`), 1)),
    }))
    .refine(({ from, to }) => !from || !to || from < to, {
      path: ['to'],
      error: 'The end must be after the start',
    });
}

export const DATE_RANGE_PRESETS = ['last_night', 'today', 'yesterday', 'last_7_days'] as const;
export type DateRangePreset = (typeof DATE_RANGE_PRESETS)[number];

export function getPresetFields(
  preset: DateRangePreset,
  timeZone: string,
  now: Date,
): DateRangeFields {
  const formatDaysAgo = (dayCount: number): string =>
    format(subDays(toWallClock(now, timeZone), dayCount), 'yyyy-MM-dd');
  const today = formatDaysAgo(0);
  const yesterday = formatDaysAgo(1);
  switch (preset) {
    case 'last_night':
      return { from: yesterday, fromTime: '18:00', to: today, toTime: '07:00' };
    case 'today':
      return { from: today, to: today };
    case 'yesterday':
      return { from: yesterday, to: yesterday };
    case 'last_7_days':
      return { from: formatDaysAgo(6), to: today };
  }
}
