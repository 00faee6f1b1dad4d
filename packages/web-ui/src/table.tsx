import { ChevronRight } from 'lucide-react';
import type { Key, ReactElement, ReactNode } from 'react';
import { Card } from './card';
import { mergeClassNames } from './class-names';

const CELL_PADDING_CLASSES = 'px-3 first:pl-5 last:pr-4';

const STACKED_CELL_CLASSES = {
  title: 'font-semibold stacked:order-first stacked:flex-1 stacked:basis-[8em]',
  status: 'stacked:contents',
  // The row clips the separator of a detail that starts a line.
  detail:
    'stacked:pointer-events-none stacked:relative stacked:order-2 stacked:text-text-muted stacked:before:absolute stacked:before:-left-[0.7em] stacked:before:content-["·"]',
  line: 'stacked:order-2 stacked:basis-full stacked:text-text-muted',
  hidden: 'stacked:hidden',
};

export interface TableColumn<Row> {
  header: string;
  /** Keeps `header` for screen readers only, as above a column of buttons. */
  isHeaderHidden?: boolean;
  /**
   * A narrow table stacks each row: `title` and `status` on top, then each `detail`, the default,
   * as running text and each `line` on its own.
   */
  stackedAs?: keyof typeof STACKED_CELL_CLASSES;
  /** Applies to every cell, such as `w-1/4`. */
  className?: string;
  /** A cell without content shows a dash. */
  renderCell: (row: Row) => ReactNode;
}

/** Adds a checkbox to each row, for bulk actions. */
export interface TableSelection<Row> {
  checkedRows: readonly Row[];
  onChange: (checkedRows: readonly Row[]) => void;
  getCheckboxLabel: (row: Row) => string;
}

export interface TableProps<Row> {
  label: string;
  columns: TableColumn<Row>[];
  rows: readonly Row[];
  getRowKey: (row: Row, index: number) => Key;
  /** Turns the first cell into a button whose click target covers the row. */
  onRowSelect?: (row: Row) => void;
  selection?: TableSelection<Row>;
  footer?: ReactNode;
}

interface RowCheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** Stays above the click target with which onRowSelect covers the row. */
function RowCheckbox({ label, isChecked, onChange }: RowCheckboxProps): ReactElement {
  return (
    <label className="relative z-10 flex size-11 cursor-pointer items-center justify-center">
      <input
        type="checkbox"
        aria-label={label}
        checked={isChecked}
        className="size-5 accent-accent"
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

interface TableRowProps<Row>
  extends Pick<TableProps<Row>, 'columns' | 'onRowSelect' | 'selection'> {
  row: Row;
}

function TableRow<Row>({ row, columns, onRowSelect, selection }: TableRowProps<Row>): ReactElement {
  return (
    <tr
      className={mergeClassNames(
        'relative border-t',
        'stacked:mx-3 stacked:flex stacked:min-h-14 stacked:flex-wrap stacked:content-center stacked:items-center stacked:gap-x-[1.15em] stacked:gap-y-0.5 stacked:overflow-hidden stacked:px-1 stacked:py-3 stacked:first:border-t-0',
        // The pseudo-element breaks the line between the status and the details.
        'stacked:after:order-1 stacked:after:basis-full',
        onRowSelect && 'stacked:pr-7 not-stacked:hover:bg-background active:opacity-70',
      )}
    >
      {selection && (
        <td className="stacked:-mx-3 stacked:order-first w-11 not-stacked:pl-2">
          <RowCheckbox
            label={selection.getCheckboxLabel(row)}
            isChecked={selection.checkedRows.includes(row)}
            onChange={(isChecked) => {
              const otherRows = selection.checkedRows.filter((checkedRow) => checkedRow !== row);
              selection.onChange(isChecked ? [...otherRows, row] : otherRows);
            }}
          />
        </td>
      )}
      {columns.map(({ header, stackedAs = 'detail', className, renderCell }, columnIndex) => (
        <td
          key={header}
          className={mergeClassNames(
            'wrap-anywhere h-14 min-w-22 py-2 empty:after:text-text-muted empty:after:content-["–"]',
            'stacked:size-auto stacked:min-w-0 stacked:p-0! stacked:empty:hidden',
            CELL_PADDING_CLASSES,
            STACKED_CELL_CLASSES[stackedAs],
            className,
          )}
        >
          {columnIndex === 0 && onRowSelect ? (
            <button
              type="button"
              aria-haspopup="dialog"
              className="text-left outline-none after:absolute after:inset-0 focus-visible:after:inset-ring-2"
              onClick={() => onRowSelect(row)}
            >
              {renderCell(row)}
            </button>
          ) : (
            renderCell(row)
          )}
        </td>
      ))}
      {onRowSelect && (
        <td
          aria-hidden
          className="pointer-events-none stacked:absolute stacked:inset-y-0 stacked:right-0 stacked:flex stacked:w-auto w-8 stacked:items-center"
        >
          <ChevronRight className="size-4 text-text-muted" />
        </td>
      )}
    </tr>
  );
}

export function Table<Row>({
  label,
  columns,
  rows,
  getRowKey,
  onRowSelect,
  selection,
  footer,
}: TableProps<Row>): ReactElement {
  // The container's font size sets the width below which rows stack, and no text inherits it.
  const breakpointClass = columns.length > 4 ? 'text-xl' : 'text-base';

  return (
    <Card variant="panel" className={`@container overflow-hidden p-0 ${breakpointClass}`}>
      <table aria-label={label} className="stacked:block w-full text-left text-sm">
        <thead className="stacked:sr-only text-text-muted text-xs">
          <tr>
            {selection && (
              <td className="stacked:hidden pl-2">
                <RowCheckbox
                  label="Select all"
                  isChecked={selection.checkedRows.length === rows.length}
                  onChange={(isChecked) => selection.onChange(isChecked ? rows : [])}
                />
              </td>
            )}
            {columns.map(({ header, isHeaderHidden, stackedAs }) => (
              <th
                key={header}
                scope="col"
                className={mergeClassNames(
                  'whitespace-nowrap py-3 font-semibold',
                  CELL_PADDING_CLASSES,
                  stackedAs === 'hidden' && STACKED_CELL_CLASSES.hidden,
                )}
              >
                <span className={isHeaderHidden ? 'sr-only' : undefined}>{header}</span>
              </th>
            ))}
            {onRowSelect && <td aria-hidden className="min-w-8" />}
          </tr>
        </thead>
        <tbody className="stacked:block">
          {rows.map((row, index) => (
            <TableRow
              key={getRowKey(row, index)}
              row={row}
              columns={columns}
              onRowSelect={onRowSelect}
              selection={selection}
            />
          ))}
        </tbody>
      </table>
      {footer && <div className="flex justify-center border-t p-3">{footer}</div>}
    </Card>
  );
}
