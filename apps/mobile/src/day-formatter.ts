import { formatDate, toZonedDate } from '@foyer/contracts/time-format';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

/** `formatDate` for a sorted list. It converts time zones, which is slow, only once per day. */
export function createDayFormatter(timeZone: string): (instant: string) => string {
  let day: { startMs: number; endMs: number; text: string } | undefined;
  return (instant) => {
    const instantMs = Date.parse(instant);
    if (!day || instantMs < day.startMs || instantMs > day.endMs) {
      const date = toZonedDate(instant, timeZone);
      day = {
        startMs: startOfDay(date).getTime(),
        endMs: endOfDay(date).getTime(),
        text: formatDate(instant, timeZone),
      };
    }
    return day.text;
  };
}
