import { formatDate } from '@foyer/contracts/time-format';
import { toWallClock } from '@foyer/contracts/wall-clock';
import { startOfDay } from 'date-fns/startOfDay';

/** `formatDate` for a long list. It formats each day only once. */
export function createDayFormatter(timeZone: string): (instant: string) => string {
  const textsByDay = new Map<number, string>();
  return (instant) => {
    const dayMs = startOfDay(toWallClock(instant, timeZone)).getTime();
    const text = textsByDay.get(dayMs) ?? formatDate(instant, timeZone);
    textsByDay.set(dayMs, text);
    return text;
  };
}
