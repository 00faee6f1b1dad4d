import type { CheckInWindow } from './event-check-ins';
import { formatDateTime } from './time-format';

export function formatCheckInWindow(
  { state, opensAt, closesAt }: CheckInWindow,
  timeZone: string,
): string {
  if (state === 'upcoming') return `Opens: ${formatDateTime(opensAt, timeZone)}`;
  return `${state === 'open' ? 'Closes' : 'Closed'}: ${formatDateTime(closesAt, timeZone)}`;
}
