import { Button } from '@foyer/web-ui/button';
import { EmptyCard, type EmptyStateProps } from '@foyer/web-ui/empty-state';
import { Table, type TableColumn } from '@foyer/web-ui/table';
import { type ReactElement, useState } from 'react';
import { formatNumber } from '../../components/text-format';

const INITIAL_ROW_COUNT = 25;
const ADDITIONAL_ROW_COUNT = 250;

interface PreviewTableProps<Row> {
  label: string;
  columns: TableColumn<Row>[];
  rows: Row[];
  empty: EmptyStateProps;
}

/** Renders rows in batches, because a preview can have tens of thousands. */
export function PreviewTable<Row>({
  label,
  columns,
  rows,
  empty,
}: PreviewTableProps<Row>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) {
    return <EmptyCard {...empty} />;
  }

  const hiddenCount = rows.length - visibleCount;
  return (
    <Table
      label={label}
      columns={columns}
      rows={rows.slice(0, visibleCount)}
      getRowKey={(_row, index) => index}
      footer={
        hiddenCount > 0 && (
          <Button
            variant="ghost"
            onClick={() => setVisibleCount(visibleCount + ADDITIONAL_ROW_COUNT)}
          >
            Show more ({formatNumber(hiddenCount)} left)
          </Button>
        )
      }
    />
  );
}
