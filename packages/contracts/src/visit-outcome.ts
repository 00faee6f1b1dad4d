import { format } from 'date-fns/format';
import type { EntryPhoto, RecallFilter } from './entry-photos';
import { formatDateTime, formatDateTimeRange } from './time-format';
import { formatUnitName } from './unit-name';
import type { CallState } from './visits';
import { toWallClock } from './wall-clock';

const CALL_STATE_LABELS: Record<CallState, string> = {
  ringing: 'Ringing',
  answered: 'Answered, door not opened',
  declined: 'Declined',
  missed: 'No answer',
  dnd_skipped: 'Do Not Disturb',
  pin: 'PIN entered, door not opened',
};

type VisitOutcome = Pick<EntryPhoto, 'openedDoor' | 'callState' | 'isWrongPin'> &
  Partial<Pick<EntryPhoto, 'openerName'>>;

export function describeVisitOutcome({
  openedDoor,
  callState,
  isWrongPin,
  openerName,
}: VisitOutcome): string {
  if (!openedDoor) return isWrongPin ? 'Wrong PIN' : CALL_STATE_LABELS[callState];
  if (callState === 'pin') {
    return openerName ? `Opened with the PIN of ${openerName}` : 'Opened with a PIN';
  }
  return openerName ? `Door opened by ${openerName}` : 'Door opened';
}

export function formatVisitedName({
  unit,
  callState,
}: Pick<EntryPhoto, 'unit' | 'callState'>): string {
  if (unit) return formatUnitName(unit);
  return callState === 'pin' ? 'Keypad' : 'Office';
}

export function summarizeVisit(photo: EntryPhoto): string {
  return `${formatVisitedName(photo)} · ${describeVisitOutcome(photo)}`;
}

/** The recall of a single photo has a range of one instant. */
export function formatRecallRange(
  { from, to }: Pick<RecallFilter, 'from' | 'to'>,
  timeZone: string,
): string {
  if (from === to) return formatDateTime(from, timeZone);
  return formatDateTimeRange({ startsAt: from, endsAt: to }, timeZone);
}

export function formatPhotoFileName({ startedAt }: EntryPhoto, timeZone: string): string {
  return `entry-photo-${format(toWallClock(startedAt, timeZone), 'yyyy-MM-dd-HHmmss')}.jpg`;
}
