import { Dialog } from '@foyer/web-ui/dialog';
import type { ReactElement } from 'react';
import { type QueryState, QueryView } from './query-view';

interface RecordDialogProps<Row> {
  /** Shown while the record loads, and if it fails to. */
  title: string;
  query: QueryState<Row>;
  /** The table's copy, with which the dialog opens at once. A link may name a row on a later page. */
  listedRow: Row | undefined;
  onClose: () => void;
  children: (row: Row) => ReactElement;
}

/** Renders the dialog of a record that the URL names. */
export function RecordDialog<Row>({
  title,
  query,
  listedRow,
  onClose,
  children,
}: RecordDialogProps<Row>): ReactElement {
  const row = query.data ?? listedRow;
  if (row) return children(row);
  return (
    <Dialog title={title} onClose={onClose}>
      <QueryView query={query}>{() => null}</QueryView>
    </Dialog>
  );
}
