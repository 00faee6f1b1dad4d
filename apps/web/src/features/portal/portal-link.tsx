import type { Door } from '@foyer/contracts/doors';
import { formatUnitName } from '@foyer/contracts/unit-name';
import type { Unit } from '@foyer/contracts/units';
import type { ReactElement, ReactNode } from 'react';
import { GuardedLink } from '../../components/navigation-guard';
import { useMembership } from './community-context';
import { getDeviceHref, getPersonHref, getUnitHref } from './portal-hrefs';
import { canOpenPage } from './portal-pages';

/** A link within text or a table cell. It is plain text for a role that may not open the page. */
export function PortalLink({ href, children }: { href: string; children: ReactNode }): ReactNode {
  const { pathname } = new URL(href, window.location.origin);
  if (!canOpenPage(useMembership(), pathname)) return children;
  return (
    <GuardedLink
      href={href}
      // A table would otherwise send one request per link.
      prefetch={false}
      className="pointer-events-auto relative rounded-sm underline decoration-border-strong underline-offset-4 hover:text-accent"
    >
      {children}
    </GuardedLink>
  );
}

/** `id` is that of the membership. */
export function PersonLink({ id, name }: { id: string; name: string }): ReactElement {
  return <PortalLink href={getPersonHref(id)}>{name}</PortalLink>;
}

/** For a panel whose title is the person's name. */
export function PersonPageLink({ membershipId }: { membershipId: string }): ReactElement {
  return (
    <p className="text-sm">
      <PortalLink href={getPersonHref(membershipId)}>See their details and entries</PortalLink>
    </p>
  );
}

export function UnitLink({
  unit,
}: {
  unit: Pick<Unit, 'id' | 'building' | 'label'>;
}): ReactElement {
  return <PortalLink href={getUnitHref(unit.id)}>{formatUnitName(unit)}</PortalLink>;
}

/** For a door or a kiosk. */
export function DeviceLink({ id, name }: { id: string; name: string }): ReactElement {
  return <PortalLink href={getDeviceHref(id)}>{name}</PortalLink>;
}

export function DoorLinks({ doors }: { doors: Door[] }): ReactNode {
  if (doors.length === 0) return 'No doors';
  return doors.map(({ id, name }, index) => (
    <span key={id}>
      {index > 0 && ', '}
      <DeviceLink id={id} name={name} />
    </span>
  ));
}
