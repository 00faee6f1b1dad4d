import type { EntryPhoto } from '@foyer/contracts/entry-photos';
import { formatDateTime } from '@foyer/contracts/time-format';
import type { CallState } from '@foyer/contracts/visits';

const CALL_STATE_LABELS: Record<CallState, string> = {
  ringing: 'Ringing',
  answered: 'Answered, door not opened',
  declined: 'Declined',
  missed: 'No answer',
  dnd_skipped: 'Do Not Disturb',
};

/** The time on one line, then the unit and the outcome. */
export function describeVisit(
  { startedAt, unit, openedDoor, callState }: EntryPhoto,
  timeZone: string,
): string {
  const unitName = `${unit.building || 'Unit'} ${unit.label}`;
  const outcome = openedDoor ? 'Door opened' : CALL_STATE_LABELS[callState];
  return `${formatDateTime(startedAt, timeZone)}\n${unitName} · ${outcome}`;
}
