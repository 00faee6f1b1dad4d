import type { CheckInWindow } from '@foyer/contracts/event-check-ins';
import { formatDateTime } from '@foyer/contracts/time-format';

export function formatCheckInWindow(
  { state, opensAt, closesAt }: CheckInWindow,
  timeZone: string,
): string {
  if (state === 'upcoming') return `Opens: ${formatDateTime(opensAt, timeZone)}`;
  return `${state === 'open' ? 'Closes' : 'Closed'}: ${formatDateTime(closesAt, timeZone)}`;
}
