import { usePendingHouseholdRequests } from '@foyer/api-client/household-requests';
import { formatRequestSummary } from '@foyer/contracts/household-request-text';
import type { HouseholdRequest } from '@foyer/contracts/household-requests';
import { formatTimeAgo } from '@foyer/contracts/time-format';
import { Card, CardHeader, PagedList, Text } from '@foyer/mobile-ui';
import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership, useTimeZone } from '../memberships/current-membership';

function RequestCard({ request }: { request: HouseholdRequest }): ReactElement {
  const timeZone = useTimeZone();
  return (
    <Card onPress={() => router.navigate(`/household-requests/${request.id}`)}>
      <CardHeader
        title={request.displayName}
        subtitle={formatTimeAgo(request.createdAt, timeZone)}
        chip={request.conflicts.length > 0 ? { label: 'Conflict', tone: 'warning' } : undefined}
      />
      <Text variant="secondary" color="textMuted">
        {formatRequestSummary(request)}
      </Text>
    </Card>
  );
}

export function WaitingRequestsScreen(): ReactElement {
  const requests = usePendingHouseholdRequests(useCurrentMembership().communityId);
  return (
    <>
      <Stack.Screen options={{ title: 'Household requests' }} />
      <PagedList
        query={requests}
        renderItem={(request) => <RequestCard request={request} />}
        empty={{
          icon: 'people-outline',
          title: 'No requests waiting',
          message: 'When someone asks to join a household, the request appears here.',
        }}
      />
    </>
  );
}
