import { useActivity } from '@foyer/api-client/activity';
import { PagedList, Text } from '@foyer/mobile-ui';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { ActivityRow } from './activity-row';

export function ActivityScreen(): ReactElement {
  const activityQuery = useActivity(useCurrentMembership().communityId);

  return (
    <>
      <Stack.Screen options={{ title: 'Activity' }} />
      <PagedList
        query={activityQuery}
        layout="rows"
        header={
          <Text color="textMuted">
            The people you live with see the same calls, but never your entries or your guests’.
          </Text>
        }
        renderItem={(item) => <ActivityRow item={item} />}
        empty={{
          icon: 'footsteps-outline',
          title: 'No activity yet',
          message: 'Doors that you or your guests open, and calls to your unit, are listed here.',
        }}
      />
    </>
  );
}
