import { useRouter } from 'next/navigation';
import { type ReactNode, useEffect } from 'react';
import { useMembership } from './community-context';
import { canOpenPage, getStartHref, useCurrentHref } from './portal-pages';

/** Leaves a page that the member's role may not use, also when the role changes while it is open. */
export function PageGuard({ children }: { children: ReactNode }): ReactNode {
  const membership = useMembership();
  const router = useRouter();
  const redirectHref = canOpenPage(membership, useCurrentHref()) ? null : getStartHref(membership);
  useEffect(() => {
    if (redirectHref) router.replace(redirectHref);
  }, [router, redirectHref]);
  return redirectHref ? null : children;
}
