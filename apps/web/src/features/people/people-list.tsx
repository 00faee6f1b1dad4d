import { usePeople } from '@foyer/api-client/people';
import { MAX_MEMBER_SEARCH_LENGTH } from '@foyer/contracts/access-groups';
import { PEOPLE_SCOPES, type PeopleScope, type PersonSummary } from '@foyer/contracts/people';
import { ROLE_LABELS } from '@foyer/contracts/users';
import { FilterBar } from '@foyer/web-ui/filter-bar';
import { PageHeader } from '@foyer/web-ui/page-header';
import { SearchField } from '@foyer/web-ui/search-field';
import { Select } from '@foyer/web-ui/select';
import type { TableColumn } from '@foyer/web-ui/table';
import { SearchX } from 'lucide-react';
import { useSearchParams } from 'next/navigation';
import type { ReactElement } from 'react';
import { FilterForm } from '../../components/filter-form';
import { QueryTable } from '../../components/query-table';
import { setSearchParam } from '../../components/search-params';
import { formatNumber } from '../../components/text-format';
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
  const searchParams = useSearchParams();
  const search = searchParams.get('search') ?? '';
  const scope = PEOPLE_SCOPES.find((name) => name === searchParams.get('scope')) ?? 'all';
  const peopleQuery = usePeople(useCommunity().id, { search, scope });
  const { totalCount } = peopleQuery;

  return (
    <>
      <PageHeader title="Find a person" description="Everyone who has access here, or once had." />
      <FilterForm>
        <FilterBar>
          <SearchField
            label="Search people"
            placeholder="Name, unit, email or phone"
            maxLength={MAX_MEMBER_SEARCH_LENGTH}
            defaultValue={search}
            onSearch={(searchText) => setSearchParam('search', searchText)}
          />
          <Select
            label="Show"
            isLabelHidden
            defaultValue={scope}
            options={PEOPLE_SCOPES.map((value) => ({ value, label: SCOPE_LABELS[value] }))}
            onChange={(event) => setSearchParam('scope', event.target.value)}
          />
        </FilterBar>
      </FilterForm>
      <QueryTable
        label="People"
        query={peopleQuery}
        totalLabel={totalCount === 1 ? '1 person' : `${formatNumber(totalCount)} people`}
        empty={EMPTY_RESULT}
        columns={COLUMNS}
      />
    </>
  );
}
