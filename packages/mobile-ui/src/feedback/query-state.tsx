import type { ReactNode } from 'react';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { ErrorState } from './error-state';
import { SkeletonCards } from './skeleton';

/** The part of a TanStack Query result that the primitives read. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  empty?: EmptyStateProps;
  children: (data: Data) => ReactNode;
}

function isEmptyArray(data: unknown): boolean {
  return Array.isArray(data) && data.length === 0;
}

/** Only `error.reason` is written for users; `error.message` may be technical. */
function getErrorReason(error: Error): string | undefined {
  return 'reason' in error && typeof error.reason === 'string' ? error.reason : undefined;
}

/** Cached data takes precedence over an error, so a failed refetch never clears the screen. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonCards />,
  empty,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return empty && isEmptyArray(query.data) ? <EmptyState {...empty} /> : children(query.data);
  }
  if (query.error)
    return <ErrorState message={getErrorReason(query.error)} onRetry={query.refetch} />;
  return skeleton;
}
