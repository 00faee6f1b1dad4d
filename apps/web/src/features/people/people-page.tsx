'use client';

import type { ReactElement } from 'react';
import { useSearchParam } from '../../components/search-params';
import { PeopleList } from './people-list';
import { PersonPage } from './person-page';

export function PeoplePage(): ReactElement {
  const membershipId = useSearchParam('person');
  return membershipId ? (
    <PersonPage key={membershipId} membershipId={membershipId} />
  ) : (
    <PeopleList />
  );
}
