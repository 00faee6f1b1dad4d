import type { CheckInWindow } from './event-check-ins';
import { i18n } from './i18n';
import { formatDateTime } from './time-format';

export function formatCheckInWindow(
  { state, opensAt, closesAt }: CheckInWindow,
  timeZone: string,
): string {
  if (state === 'upcoming') {
    return i18n.t('Opens: {opensAt}', { opensAt: formatDateTime(opensAt, timeZone) });
  }
  const values = { closesAt: formatDateTime(closesAt, timeZone) };
  return state === 'open'
    ? i18n.t('Closes: {closesAt}', values)
    : i18n.t('Closed: {closesAt}', values);
}
