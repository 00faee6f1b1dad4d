import { DetailScreen, type QueryResult, QueryState } from '@foyer/mobile-ui';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

interface ScreenLoaderProps<Data> {
  title: string;
  query: QueryResult<Data>;
  children: (data: Data) => ReactElement;
}

/** Shows the loading, error and offline states of `query`, then the screen that needs its data. */
export function ScreenLoader<Data>({
  title,
  query,
  children,
}: ScreenLoaderProps<Data>): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title }} />
      {query.data === undefined ? (
        <DetailScreen>
          <QueryState query={query}>{() => null}</QueryState>
        </DetailScreen>
      ) : (
        children(query.data)
      )}
    </>
  );
}
