import { Button } from '@foyer/web-ui/button';
import type { ReactElement } from 'react';

export interface PagingState {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface LoadMoreButtonProps {
  query: PagingState;
  label?: string;
  className?: string;
}

export function LoadMoreButton({
  query,
  label = 'Load more',
  className,
}: LoadMoreButtonProps): ReactElement {
  return (
    <Button
      variant="ghost"
      className={className}
      isLoading={query.isFetchingNextPage}
      onClick={() => query.fetchNextPage?.()}
    >
      {label}
    </Button>
  );
}
