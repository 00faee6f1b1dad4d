import { usePeople } from '@foyer/api-client/people';
import { MAX_MEMBER_SEARCH_LENGTH } from '@foyer/contracts/access-groups';
import { PEOPLE_SCOPES, type PeopleScope, type PersonSummary } from '@foyer/contracts/people';
import { ROLE_LABELS } from '@foyer/contracts/users';
import { PageHeader } from '@foyer/web-ui/page-header';
import type { TableColumn } from '@foyer/web-ui/table';
import { SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { FilterBar, SearchFilter, SelectFilter } from '../../components/filter-bar';
import { toOptions } from '../../components/options';
import { QueryTable } from '../../components/query-table';
import { useEnumSearchParam, useSearchParam } from '../../components/search-params';
import { formatCount } from '../../components/text-format';
import { getPersonName } from '../households/person-labels';
import { useCommunity } from '../portal/community-context';
import { PersonLink, UnitLink } from '../portal/portal-link';
import { PersonStatusChip } from './person-status-chip';

const SCOPE_LABELS: Record<PeopleScope, string> = {
  all: 'Current and former',
  current: 'Current only',
  former: 'Former only',
};

const EMPTY_RESULT = {
  icon: SearchX,
  title: 'Nobody matches',
  message: 'Try part of a name or a unit. People who haven’t joined are under Units and residents.',
};

const COLUMNS: TableColumn<PersonSummary>[] = [
  {
    header: 'Name',
    stackedAs: 'title',
    renderCell: (person) => <PersonLink id={person.id} name={getPersonName(person)} />,
  },
  { header: 'Unit', renderCell: ({ unit }) => unit && <UnitLink unit={unit} /> },
  { header: 'Role', className: 'whitespace-nowrap', renderCell: ({ role }) => ROLE_LABELS[role] },
  {
    header: 'Status',
    stackedAs: 'status',
    className: 'w-36',
    renderCell: (person) => <PersonStatusChip person={person} />,
  },
];

export function PeopleList(): ReactElement {
  const search = useSearchParam('search');
  const scope = useEnumSearchParam('scope', PEOPLE_SCOPES);
  const peopleQuery = usePeople(useCommunity().id, { search, scope });

  return (
    <>
      <PageHeader title="Find a person" description="Everyone who has access here, or once had." />
      <FilterBar>
        <SearchFilter
          label="Search people"
          placeholder="Name, unit, email or phone"
          maxLength={MAX_MEMBER_SEARCH_LENGTH}
        />
        <SelectFilter
          name="scope"
          label="Show"
          isLabelHidden
          value={scope}
          options={toOptions(SCOPE_LABELS)}
        />
      </FilterBar>
      <QueryTable
        label="People"
        query={peopleQuery}
        totalLabel={formatCount(peopleQuery.totalCount, 'person', 'people')}
        empty={EMPTY_RESULT}
        columns={COLUMNS}
      />
    </>
  );
}
