import type { QueryState } from './query-view';

/** One query state for a view that needs all of `queries`. `data` is derived from their results. */
export function combineQueries<Data>(
  queries: QueryState<unknown>[],
  data: Data | undefined,
): QueryState<Data> {
  return {
    data,
    error: queries.find((query) => query.error)?.error ?? null,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
