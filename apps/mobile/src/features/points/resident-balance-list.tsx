import { useResidentBalances } from '@foyer/api-client/points';
import { getResidentName, getResidentUnit } from '@foyer/contracts/perk-text';
import { formatPoints, MAX_PERKS_SEARCH_LENGTH } from '@foyer/contracts/points';
import { type EmptyStateProps, PagedList, Row } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { SearchField } from '../../forms/search-field';
import type { SegmentLayout } from '../../navigation/segmented-tab-screen';
import { useCurrentMembership } from '../memberships/current-membership';

const NO_RESIDENTS: EmptyStateProps = {
  icon: 'people-outline',
  title: 'No residents yet',
  message: 'Their balances appear here once they join.',
};
const NO_MATCHES: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No matching residents',
  message: 'Try another name or unit.',
};

export function ResidentBalanceList({ tabHeader, header }: SegmentLayout): ReactElement {
  const [searchText, setSearchText] = useState('');
  const balances = useResidentBalances(useCurrentMembership().communityId, { search: searchText });
  return (
    <PagedList
      tabHeader={tabHeader}
      header={
        <>
          {header}
          <SearchField
            label="Search by name or unit"
            maxLength={MAX_PERKS_SEARCH_LENGTH}
            onSearch={setSearchText}
          />
        </>
      }
      layout="rows"
      query={balances}
      renderItem={(resident) => (
        <Row
          title={getResidentName(resident)}
          subtitle={getResidentUnit(resident)}
          value={formatPoints(resident.pointsBalance)}
          onPress={() => router.navigate(`/adjust-points/${resident.id}`)}
        />
      )}
      empty={searchText ? NO_MATCHES : NO_RESIDENTS}
    />
  );
}
