import {
  formatRosterDate,
  formatRowLocation,
  type RosterPreview,
  type RowNote,
} from '@foyer/contracts/roster-imports';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { StateChip } from '@foyer/web-ui/state-chip';
import type { TableColumn } from '@foyer/web-ui/table';
import { Tabs } from '@foyer/web-ui/tabs';
import { Building2, CircleCheck, Users } from 'lucide-react';
import type { ReactElement } from 'react';
import { formatNumber, formatPhone } from '../../components/text-format';
import { PreviewTable } from './preview-table';

const RESULT_COLUMN: TableColumn<{ isNew: boolean }> = {
  header: 'Result',
  stackedAs: 'status',
  renderCell: ({ isNew }) => (
    <StateChip tone={isNew ? 'success' : 'neutral'}>{isNew ? 'New' : 'In Foyer'}</StateChip>
  ),
};

const RESIDENT_COLUMNS: TableColumn<RosterPreview['residents'][number]>[] = [
  { header: 'Name', stackedAs: 'title', renderCell: (row) => row.displayName },
  {
    header: 'Unit',
    renderCell: ({ building, unitLabel, moveInDate }) => (
      <>
        <p>{formatUnitName({ building, label: unitLabel })}</p>
        {moveInDate && (
          <p className="text-text-muted text-xs">Moves in on {formatRosterDate(moveInDate)}</p>
        )}
      </>
    ),
  },
  {
    header: 'Contact',
    stackedAs: 'line',
    renderCell: ({ email, phone }) => (
      <>
        <p>{email ?? formatPhone(phone)}</p>
        <p className="text-text-muted text-xs">
          {email ? formatPhone(phone) : 'No email, so invite by letter'}
        </p>
      </>
    ),
  },
  RESULT_COLUMN,
];

const UNIT_COLUMNS: TableColumn<RosterPreview['units'][number]>[] = [
  { header: 'Unit', stackedAs: 'title', renderCell: (row) => row.label },
  { header: 'Building', renderCell: (row) => row.building },
  { header: 'Floor', renderCell: (row) => row.floor },
  RESULT_COLUMN,
];

const NOTE_COLUMNS: TableColumn<RowNote>[] = [
  { header: 'Row', className: 'text-text-muted', renderCell: formatRowLocation },
  { header: 'Contents', stackedAs: 'title', renderCell: (row) => row.summary },
  { header: 'Reason', className: 'min-w-40', renderCell: (row) => row.reason },
];

function sortNewFirst<Row extends { isNew: boolean }>(rows: Row[]): Row[] {
  return [...rows].sort((firstRow, secondRow) => Number(secondRow.isNew) - Number(firstRow.isNew));
}

function formatTabLabel(title: string, rows: unknown[]): string {
  return `${title} (${formatNumber(rows.length)})`;
}

export function PreviewTabs({ preview }: { preview: RosterPreview }): ReactElement {
  const { residents, units, skippedRows, warnings } = preview;
  const tabs = [
    {
      label: formatTabLabel('Residents', residents),
      content: (
        <PreviewTable
          label="Residents"
          columns={RESIDENT_COLUMNS}
          rows={sortNewFirst(residents)}
          empty={{
            icon: Users,
            title: 'No residents found',
            message:
              'Check that the unit and name columns are right, and look at the skipped rows.',
          }}
        />
      ),
    },
    {
      label: formatTabLabel('Units', units),
      content: (
        <PreviewTable
          label="Units"
          columns={UNIT_COLUMNS}
          rows={sortNewFirst(units)}
          empty={{
            icon: Building2,
            title: 'No units found',
            message: 'Under Columns, choose the one with the unit numbers.',
          }}
        />
      ),
    },
    {
      label: formatTabLabel('Skipped', skippedRows),
      content: (
        <PreviewTable
          label="Skipped rows"
          columns={NOTE_COLUMNS}
          rows={skippedRows}
          empty={{
            icon: CircleCheck,
            tone: 'success',
            title: 'No rows skipped',
            message: 'Every row is a unit or a resident.',
          }}
        />
      ),
    },
    {
      label: formatTabLabel('To check', warnings),
      content: (
        <PreviewTable
          label="Rows to check"
          columns={NOTE_COLUMNS}
          rows={warnings}
          empty={{
            icon: CircleCheck,
            tone: 'success',
            title: 'Nothing to check',
            message:
              'A column, email, phone number or floor that looks wrong would be listed here.',
          }}
        />
      ),
    },
  ];
  return <Tabs label="Preview" tabs={tabs} />;
}
