import { hasMovedIn } from '@foyer/contracts/membership-period';
import { formatFullDateTime } from '@foyer/contracts/time-format';
import { EmptyCard } from '@foyer/web-ui/empty-state';
import { CalendarClock } from 'lucide-react';
import { useRouter } from 'next/navigation';
import { type ReactNode, useEffect } from 'react';
import { useMembership } from './community-context';
import { ACCOUNT_HREF, canOpenPage, getStartHref, useCurrentHref } from './portal-pages';

/** Leaves a page that the member's role may not use, also when the role changes while it is open. */
export function PageGuard({ children }: { children: ReactNode }): ReactNode {
  const membership = useMembership();
  const router = useRouter();
  const currentHref = useCurrentHref();
  const redirectHref = canOpenPage(membership, currentHref) ? null : getStartHref(membership);
  useEffect(() => {
    if (redirectHref) router.replace(redirectHref);
  }, [router, redirectHref]);
  if (redirectHref) return null;
  const { startsAt, community } = membership;
  if (startsAt && !hasMovedIn(membership, new Date()) && currentHref !== ACCOUNT_HREF) {
    return (
      <EmptyCard
        icon={CalendarClock}
        title="Your access hasn’t started yet"
        message={`Come back on ${formatFullDateTime(startsAt, community.timezone)}.`}
      />
    );
  }
  return children;
}
