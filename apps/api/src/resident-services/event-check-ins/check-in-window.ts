import type { CheckInWindow } from '@foyer/contracts/event-check-ins';
import { getEffectiveEnd } from '@foyer/contracts/notices';
import { subHours } from 'date-fns/subHours';

const EARLY_CHECK_IN_HOURS = 1;

export interface EventTimes {
  startsAt: Date;
  endsAt: Date | null;
  cancelledAt: Date | null;
}

export function getCheckInWindow(event: EventTimes, now: Date): CheckInWindow {
  const opensAt = subHours(event.startsAt, EARLY_CHECK_IN_HOURS);
  const closesAt = event.cancelledAt ?? getEffectiveEnd(event);
  const bounds = { opensAt: opensAt.toISOString(), closesAt: closesAt.toISOString() };
  if (now >= closesAt) return { ...bounds, state: 'closed' };
  return { ...bounds, state: now < opensAt ? 'upcoming' : 'open' };
}
