import { EmptyCard, type EmptyStateProps } from '@foyer/web-ui/empty-state';
import { Table, type TableProps } from '@foyer/web-ui/table';
import type { ReactElement } from 'react';
import { LoadMoreButton, type PagingState } from './load-more-button';
import { type QueryState, QueryView } from './query-view';

interface QueryTableProps<Row>
  extends Pick<TableProps<Row>, 'label' | 'columns' | 'onRowSelect' | 'selection'> {
  /** The result of useQuery or usePagedQuery. */
  query: QueryState<readonly Row[]> & PagingState;
  empty: EmptyStateProps;
  /** Shown above the table, such as "12 notices". */
  totalLabel?: string;
}

export function QueryTable<Row extends { id: string }>({
  query,
  empty,
  totalLabel,
  ...tableProps
}: QueryTableProps<Row>): ReactElement {
  const loadMoreButton = query.hasNextPage && <LoadMoreButton query={query} />;

  return (
    <QueryView query={query}>
      {(rows) =>
        rows.length === 0 && !query.hasNextPage ? (
          <EmptyCard {...empty} />
        ) : (
          <div className="space-y-2">
            {totalLabel && (
              <p aria-live="polite" className="text-sm text-text-muted">
                {totalLabel}
              </p>
            )}
            <Table
              rows={rows}
              getRowKey={(row) => row.id}
              footer={loadMoreButton}
              {...tableProps}
            />
          </div>
        )
      }
    </QueryView>
  );
}
