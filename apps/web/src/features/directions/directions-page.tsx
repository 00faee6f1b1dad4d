'use client';

import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { EmptyCard } from '@foyer/web-ui/empty-state';
import { PageHeader } from '@foyer/web-ui/page-header';
import { PageSection } from '@foyer/web-ui/page-section';
import { Building2, DoorOpen } from 'lucide-react';
import Link from 'next/link';
import type { ReactElement } from 'react';
import { QueryView } from '../../components/query-view';
import { EntrancesTable } from './entrances-table';
import { RouteCard } from './route-card';
import { type SitePlan, useSitePlan } from './site-plan';

const LINK_CLASSES = getButtonClasses({ variant: 'secondary' });

function EntrancesSection({ plan }: { plan: SitePlan }): ReactElement {
  return (
    <PageSection title="Entrances">
      {plan.doors.length > 0 ? (
        <EntrancesTable plan={plan} />
      ) : (
        <EmptyCard
          icon={DoorOpen}
          title="No doors yet"
          message="Add a door first, then mark where it is."
          action={
            <Link href="/manage/doors" className={LINK_CLASSES}>
              Add a door
            </Link>
          }
        />
      )}
    </PageSection>
  );
}

function RoutesSection({ plan }: { plan: SitePlan }): ReactElement {
  return (
    <PageSection title="Routes">
      {plan.buildings.length > 0 ? (
        <ul
          aria-label="Routes"
          className="grid grid-cols-[repeat(auto-fill,minmax(min(18rem,100%),1fr))] gap-4"
        >
          {plan.buildings.map((building) => (
            <li key={building.name}>
              <RouteCard building={building} plan={plan} />
            </li>
          ))}
        </ul>
      ) : (
        <EmptyCard
          icon={Building2}
          title="No buildings yet"
          message="Add your units first. Each of their buildings can then have a route."
          action={
            <Link href="/manage/import" className={LINK_CLASSES}>
              Import a roster
            </Link>
          }
        />
      )}
    </PageSection>
  );
}

export function DirectionsPage(): ReactElement {
  const planQuery = useSitePlan();
  return (
    <>
      <PageHeader
        title="Directions"
        description="Guests and couriers see an entrance and the walk from there to their host’s building."
      />
      <QueryView query={planQuery}>
        {(plan) => (
          <>
            <EntrancesSection plan={plan} />
            <RoutesSection plan={plan} />
          </>
        )}
      </QueryView>
    </>
  );
}
