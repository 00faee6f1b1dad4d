import type { DateStyle, DateValue } from './date-styles';
import { type Instant, toWallClock } from './wall-clock';

export function toDateValue(instant: Instant, timeZone: string, style: DateStyle): DateValue {
  return { wallClock: toWallClock(instant, timeZone).toISOString(), style };
}
