import { Button } from '@foyer/web-ui/button';
import { Card } from '@foyer/web-ui/card';
import type { TableSelection } from '@foyer/web-ui/table';
import { type ReactElement, type ReactNode, useState } from 'react';

/** A checked row counts only while it is among `rows`, so no action reaches a hidden one. */
export function useRowSelection<Row extends { id: string }>(
  rows: readonly Row[],
  getRowName: (row: Row) => string,
): TableSelection<Row> {
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  return {
    checkedRows: rows.filter(({ id }) => checkedIds.includes(id)),
    onChange: (checkedRows) => setCheckedIds(checkedRows.map(({ id }) => id)),
    getCheckboxLabel: (row) => `Select ${getRowName(row)}`,
  };
}

interface BulkActionBarProps<Row> {
  selection: TableSelection<Row>;
  /** The buttons. */
  children: ReactNode;
}

export function BulkActionBar<Row>({
  selection,
  children,
}: BulkActionBarProps<Row>): ReactElement | null {
  if (selection.checkedRows.length === 0) return null;
  return (
    <Card
      variant="panel"
      className="sticky bottom-4 z-20 flex flex-wrap items-center gap-3 p-3 pl-5"
    >
      <p className="grow font-semibold text-sm">{`${selection.checkedRows.length} selected`}</p>
      <Button variant="ghost" onClick={() => selection.onChange([])}>
        Clear selection
      </Button>
      {children}
    </Card>
  );
}
