import { isSameDay } from 'date-fns/isSameDay';
import type { DateValue } from './date-styles';
import { toDateValue } from './date-values';
import type { DoorStatus } from './door-rules';
import { i18n } from './i18n';
import { type CodedMessage, renderMessage } from './messages';
import { toWallClock } from './wall-clock';

/** "6:00 AM" on the day of `now`, and otherwise "Sat, Mar 6, 6:00 AM". */
function createEndValue(endsAt: string, timeZone: string, now: Date): DateValue | CodedMessage {
  const time = toDateValue(endsAt, timeZone, 'time');
  if (isSameDay(toWallClock(endsAt, timeZone), toWallClock(now, timeZone))) return time;
  const date = toDateValue(endsAt, timeZone, 'weekdayDate');
  return /* i18n */ { id: 'door_status.end', message: '{date}, {time}', values: { date, time } };
}

function getStateLabel({ state, endsAt }: DoorStatus): CodedMessage {
  switch (state) {
    case 'normal':
      return /* i18n */ { id: 'door_status.normal', message: 'Normal' };
    case 'held_open':
      return endsAt
        ? /* i18n */ { id: 'door_status.held_open_until', message: 'Held open until {end}' }
        : /* i18n */ { id: 'door_status.held_open', message: 'Held open' };
    case 'closed':
    case 'outside_hours':
      return endsAt
        ? /* i18n */ { id: 'door_status.closed_until', message: 'Closed until {end}' }
        : /* i18n */ { id: 'door_status.closed', message: 'Closed' };
    case 'locked_down':
      return endsAt
        ? /* i18n */ { id: 'door_status.locked_down_until', message: 'Locked down until {end}' }
        : /* i18n */ { id: 'door_status.locked_down', message: 'Locked down' };
  }
}

function createLabel(status: DoorStatus, timeZone: string, now: Date): CodedMessage {
  const label = getStateLabel(status);
  if (!status.endsAt) return label;
  return { ...label, values: { end: createEndValue(status.endsAt, timeZone, now) } };
}

/** A short label, such as "Closed until 6:00 AM". */
export function formatDoorStatus(status: DoorStatus, timeZone: string, now: Date): string {
  return renderMessage(i18n, createLabel(status, timeZone, now));
}

/** The label, followed by the manager's note. */
export function createDoorStatusMessage(
  status: DoorStatus,
  timeZone: string,
  now: Date,
): CodedMessage {
  const label = createLabel(status, timeZone, now);
  if (!status.note) return label;
  const values = { label, note: status.note };
  return /* i18n */ { id: 'door_status.with_note', message: '{label}. {note}', values };
}

export function describeDoorStatus(status: DoorStatus, timeZone: string, now: Date): string {
  return renderMessage(i18n, createDoorStatusMessage(status, timeZone, now));
}
