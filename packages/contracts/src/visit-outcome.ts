import type { EntryPhoto } from './entry-photos';
import { formatUnitName } from './unit-name';
import type { CallState } from './visits';

const CALL_STATE_LABELS: Record<CallState, string> = {
  ringing: 'Ringing',
  answered: 'Answered, door not opened',
  declined: 'Declined',
  missed: 'No answer',
  dnd_skipped: 'Do Not Disturb',
  pin: 'PIN entered, door not opened',
};

export function describeVisitOutcome({
  openedDoor,
  callState,
}: Pick<EntryPhoto, 'openedDoor' | 'callState'>): string {
  if (!openedDoor) return CALL_STATE_LABELS[callState];
  return callState === 'pin' ? 'Opened with a PIN' : 'Door opened';
}

export function formatVisitedName({ unit }: Pick<EntryPhoto, 'unit'>): string {
  return unit ? formatUnitName(unit) : 'Office';
}
