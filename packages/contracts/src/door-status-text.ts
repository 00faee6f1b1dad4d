import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { DoorStatus } from './door-rules';
import { toWallClock } from './wall-clock';

/** "6:00 AM" on the day of `now`, and otherwise "Sat, Mar 6, 6:00 AM". */
function formatEnd(endsAt: string, timeZone: string, now: Date): string {
  const end = toWallClock(endsAt, timeZone);
  return format(end, isSameDay(end, toWallClock(now, timeZone)) ? 'h:mm a' : 'EEE, MMM d, h:mm a');
}

/** A short label, such as "Closed until 6:00 AM". */
export function formatDoorStatus(
  { state, endsAt }: DoorStatus,
  timeZone: string,
  now: Date,
): string {
  const end = endsAt && formatEnd(endsAt, timeZone, now);
  switch (state) {
    case 'normal':
      return 'Normal';
    case 'held_open':
      return end ? `Held open until ${end}` : 'Held open';
    case 'closed':
    case 'outside_hours':
      return end ? `Closed until ${end}` : 'Closed';
    case 'locked_down':
      return end ? `Locked down until ${end}` : 'Locked down';
  }
}

/** The label, followed by the manager's note. */
export function describeDoorStatus(status: DoorStatus, timeZone: string, now: Date): string {
  const label = formatDoorStatus(status, timeZone, now);
  return status.note ? `${label}. ${status.note}` : label;
}
