import { usePerson } from '@foyer/api-client/people';
import type { Person } from '@foyer/contracts/people';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { Card } from '@foyer/web-ui/card';
import { PageHeader } from '@foyer/web-ui/page-header';
import { PageSection } from '@foyer/web-ui/page-section';
import { ArrowLeft } from 'lucide-react';
import Link from 'next/link';
import type { ReactElement } from 'react';
import { QueryView } from '../../components/query-view';
import { EntitlementList } from '../access-groups/entitlement-list';
import { getPersonName } from '../households/person-labels';
import { PersonDataSection } from '../personal-data/person-data-section';
import { PersonalPinButton } from '../pins/personal-pin-button';
import { useCommunity, useHasPermission } from '../portal/community-context';
import { PersonDetails } from './person-details';
import { PersonEntries } from './person-entries';

function PersonContent({ person }: { person: Person }): ReactElement {
  const canSeeDoors = useHasPermission('access_groups.manage');
  const canManagePin = useHasPermission('residents.manage') && !person.endedAt;
  return (
    <>
      <PageHeader
        title={getPersonName(person)}
        actions={canManagePin && <PersonalPinButton member={person} />}
      />
      <div className="grid grid-cols-1 items-start gap-6 xl:grid-cols-2">
        <PageSection title="Details">
          <Card variant="panel" className="wrap-anywhere">
            <PersonDetails person={person} />
          </Card>
        </PageSection>
        {canSeeDoors && (
          <PageSection title="Doors">
            <Card variant="panel" className="py-2">
              {person.endedAt ? (
                <p className="py-3 text-sm text-text-muted">They can no longer open any door.</p>
              ) : (
                <EntitlementList membershipId={person.id} />
              )}
            </Card>
          </PageSection>
        )}
      </div>
      <PersonDataSection person={person} />
      <PersonEntries membershipId={person.id} />
    </>
  );
}

export function PersonPage({ membershipId }: { membershipId: string }): ReactElement {
  const personQuery = usePerson(useCommunity().id, membershipId);
  return (
    <>
      <Link
        href="/manage/people"
        className={getButtonClasses({ variant: 'ghost', className: '-mb-4 -ml-4 self-start' })}
      >
        <ArrowLeft aria-hidden />
        All people
      </Link>
      <QueryView query={personQuery}>{(person) => <PersonContent person={person} />}</QueryView>
    </>
  );
}
