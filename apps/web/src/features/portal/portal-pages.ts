import type { Membership } from '@foyer/contracts/memberships';
import { hasPermission } from '@foyer/contracts/permissions';
import { useSelectedLayoutSegment } from 'next/navigation';
import { NAVIGATION_GROUPS, type NavigationGroup } from './navigation-groups';

/** The one page that needs no permission. */
export const ACCOUNT_HREF = '/manage/account';

export function useCurrentHref(): string {
  const segment = useSelectedLayoutSegment();
  return segment ? `/manage/${segment}` : '/manage';
}

export function listPermittedGroups(membership: Membership): NavigationGroup[] {
  return NAVIGATION_GROUPS.map(({ title, links }) => ({
    title,
    links: links.filter(({ permission }) => hasPermission(membership, permission)),
  })).filter(({ links }) => links.length > 0);
}

export function canOpenPage(membership: Membership, href: string): boolean {
  const link = NAVIGATION_GROUPS.flatMap(({ links }) => links).find((item) => item.href === href);
  return !link || hasPermission(membership, link.permission);
}

export function getStartHref(membership: Membership): string {
  return listPermittedGroups(membership)[0]?.links[0]?.href ?? ACCOUNT_HREF;
}
