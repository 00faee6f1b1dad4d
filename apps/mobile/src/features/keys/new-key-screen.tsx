import { useDoors } from '@foyer/api-client/doors';
import { DetailScreen, EmptyState, QueryState } from '@foyer/mobile-ui';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { NewKeyForm } from './new-key-form';

export function NewKeyScreen(): ReactElement {
  const doorsQuery = useDoors(useCurrentMembership().communityId);
  return (
    <>
      <Stack.Screen options={{ title: 'New key' }} />
      {doorsQuery.data?.length ? (
        <NewKeyForm doors={doorsQuery.data} />
      ) : (
        <DetailScreen>
          <QueryState query={doorsQuery}>
            {() => (
              <EmptyState
                icon="key-outline"
                title="No doors to share"
                message="You can share a key once your manager has added a door that you can open."
              />
            )}
          </QueryState>
        </DetailScreen>
      )}
    </>
  );
}
