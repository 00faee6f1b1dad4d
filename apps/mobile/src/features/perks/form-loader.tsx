import { DetailScreen, type QueryResult, QueryState } from '@foyer/mobile-ui';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

interface FormLoaderProps<Data> {
  title: string;
  query: QueryResult<Data>;
  children: (data: Data) => ReactElement;
}

/** Mounts a form once the data for its initial values has loaded. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactElement {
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
