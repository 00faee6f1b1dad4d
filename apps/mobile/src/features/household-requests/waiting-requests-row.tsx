import { usePendingHouseholdRequests } from '@foyer/api-client/household-requests';
import { Row, RowGroup } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';

function formatWaitingCount(loadedCount: number, hasMore: boolean): string {
  if (loadedCount === 0) return 'None waiting';
  return hasMore ? `More than ${loadedCount} waiting` : `${loadedCount} waiting`;
}

export function WaitingRequestsRow(): ReactElement {
  const { data: requests, hasNextPage } = usePendingHouseholdRequests(
    useCurrentMembership().communityId,
  );
  return (
    <RowGroup>
      <Row
        title="Household requests"
        subtitle={requests && formatWaitingCount(requests.length, hasNextPage)}
        icon="people-outline"
        tone={requests?.length ? 'warning' : 'neutral'}
        onPress={() => router.navigate('/household-requests')}
      />
    </RowGroup>
  );
}
