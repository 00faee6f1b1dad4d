import { hasErrorCode } from '@foyer/api-client/api-error';
import {
  DetailScreen,
  EmptyState,
  type QueryResult,
  QueryState,
  SkeletonDetail,
} from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';

interface ScreenContentProps<Data> {
  query: QueryResult<Data>;
  /** Replaces the screen, and any cached data, once the API answers `not_found`. */
  notFoundTitle: string;
  skeleton?: ReactElement;
  children: (data: Data) => ReactElement;
}

function ScreenContent<Data>({
  query,
  notFoundTitle,
  skeleton = <SkeletonDetail />,
  children,
}: ScreenContentProps<Data>): ReactElement {
  const { i18n } = useLingui();
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <DetailScreen>
        <EmptyState
          icon="file-tray-outline"
          tone="neutral"
          title={notFoundTitle}
          action={{ label: i18n.t('Go back'), onPress: () => router.back() }}
        />
      </DetailScreen>
    );
  }
  if (query.data !== undefined) return children(query.data);
  return (
    <DetailScreen>
      <QueryState query={query} skeleton={skeleton}>
        {() => null}
      </QueryState>
    </DetailScreen>
  );
}

/** Shows the loading, error and not-found states of `query`, or the screen that needs its data. */
export function ScreenLoader<Data>({
  title,
  ...contentProps
}: ScreenContentProps<Data> & { title: string }): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title }} />
      <ScreenContent {...contentProps} />
    </>
  );
}
