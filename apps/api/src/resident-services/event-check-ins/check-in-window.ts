import type { CheckInWindow } from '@foyer/contracts/event-check-ins';
import { EVENT_DURATION_HOURS } from '@foyer/contracts/notices';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';

const EARLY_CHECK_IN_HOURS = 1;

export function getCheckInWindow(startsAt: Date, now: Date): CheckInWindow {
  const opensAt = subHours(startsAt, EARLY_CHECK_IN_HOURS);
  const closesAt = addHours(startsAt, EVENT_DURATION_HOURS);
  const bounds = { opensAt: opensAt.toISOString(), closesAt: closesAt.toISOString() };
  if (now < opensAt) return { ...bounds, state: 'upcoming' };
  return { ...bounds, state: now < closesAt ? 'open' : 'closed' };
}
