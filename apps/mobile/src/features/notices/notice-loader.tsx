import { hasErrorCode } from '@foyer/api-client/api-error';
import { useNotice } from '@foyer/api-client/notices';
import type { Notice } from '@foyer/contracts/notices';
import { DetailScreen, EmptyState, QueryState } from '@foyer/mobile-ui';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';

/** Loads the notice of the route's `id`, and fills the screen while there is none to show. */
export function NoticeLoader({
  children,
}: {
  children: (notice: Notice) => ReactElement;
}): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useNotice({ id, communityId: useCurrentMembership().communityId });

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <DetailScreen>
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title="This post was removed"
          action={{ label: 'Go back', onPress: () => router.back() }}
        />
      </DetailScreen>
    );
  }
  if (query.data) return children(query.data);
  return (
    <DetailScreen>
      <QueryState query={query}>{children}</QueryState>
    </DetailScreen>
  );
}
