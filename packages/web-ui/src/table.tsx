import { ChevronRight } from 'lucide-react';
import type { Key, ReactElement, ReactNode } from 'react';
import { Card } from './card';
import { mergeClassNames } from './class-names';

export interface TableColumn<Row> {
  header: string;
  /** Keeps `header` for screen readers only, as above a column of buttons. */
  isHeaderHidden?: boolean;
  /** Applies to the header and every cell, such as `text-right` or `max-md:hidden`. */
  className?: string;
  renderCell: (row: Row) => ReactNode;
}

export interface TableProps<Row> {
  label: string;
  columns: TableColumn<Row>[];
  rows: readonly Row[];
  getRowKey: (row: Row) => Key;
  /** Turns the first cell into a button whose click target covers the row. */
  onRowSelect?: (row: Row) => void;
  footer?: ReactNode;
}

export function Table<Row>({
  label,
  columns,
  rows,
  getRowKey,
  onRowSelect,
  footer,
}: TableProps<Row>): ReactElement {
  function renderCell(row: Row, column: TableColumn<Row>, columnIndex: number): ReactNode {
    if (columnIndex > 0 || !onRowSelect) {
      // Positioned controls stay clickable above the first cell's row-wide click target.
      return <div className="[&_:is(a,button)]:relative">{column.renderCell(row)}</div>;
    }
    return (
      <button
        type="button"
        aria-haspopup="dialog"
        className="text-left font-semibold outline-none after:absolute after:inset-0 focus-visible:after:inset-ring-2"
        onClick={() => onRowSelect(row)}
      >
        {column.renderCell(row)}
      </button>
    );
  }

  return (
    <Card variant="panel" className="overflow-hidden p-0">
      <section
        aria-label={`${label} table`}
        // biome-ignore lint/a11y/noNoninteractiveTabindex: Safari scrolls only a focusable region by keyboard.
        tabIndex={0}
        className="relative overflow-x-auto focus-visible:rounded-panel focus-visible:-outline-offset-2"
      >
        <table aria-label={label} className="w-full text-left text-sm">
          <thead className="text-text-muted text-xs">
            <tr>
              {columns.map(({ header, isHeaderHidden, className }) => (
                <th
                  key={header}
                  scope="col"
                  className={mergeClassNames(
                    'whitespace-nowrap px-2 py-3 font-semibold first:pl-4 last:pr-4 sm:px-4 sm:first:pl-5',
                    className,
                  )}
                >
                  <span className={isHeaderHidden ? 'sr-only' : undefined}>{header}</span>
                </th>
              ))}
              {onRowSelect && <td aria-hidden />}
            </tr>
          </thead>
          <tbody>
            {rows.map((row) => (
              <tr
                key={getRowKey(row)}
                className={mergeClassNames(
                  'relative border-t',
                  onRowSelect && 'hover:bg-background',
                )}
              >
                {columns.map((column, columnIndex) => (
                  <td
                    key={column.header}
                    className={mergeClassNames(
                      'h-14 p-2 first:pl-4 last:pr-4 sm:px-4 sm:first:pl-5',
                      column.className,
                    )}
                  >
                    {renderCell(row, column, columnIndex)}
                  </td>
                ))}
                {onRowSelect && (
                  <td aria-hidden className="w-8 pr-4">
                    <ChevronRight className="size-4 text-text-muted" />
                  </td>
                )}
              </tr>
            ))}
          </tbody>
        </table>
      </section>
      {footer && <div className="flex justify-center border-t p-3">{footer}</div>}
    </Card>
  );
}
