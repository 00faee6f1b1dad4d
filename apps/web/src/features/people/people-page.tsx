'use client';

import { useSearchParams } from 'next/navigation';
import type { ReactElement } from 'react';
import { PeopleList } from './people-list';
import { PersonPage } from './person-page';

export function PeoplePage(): ReactElement {
  const membershipId = useSearchParams().get('person');
  return membershipId ? (
    <PersonPage key={membershipId} membershipId={membershipId} />
  ) : (
    <PeopleList />
  );
}
