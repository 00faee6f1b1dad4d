import {
  ROSTER_FIELDS,
  type RosterColumn,
  type RosterField,
  type RosterOptions,
} from '@foyer/contracts/roster-imports';
import { Card } from '@foyer/web-ui/card';
import { Select } from '@foyer/web-ui/select';
import type { ReactElement } from 'react';

const FIELD_LABELS: Record<RosterField, string> = {
  unit: 'Unit',
  building: 'Building',
  buildingAndUnit: 'Building and unit',
  floor: 'Floor',
  name: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  otherNames: 'Other residents',
  email: 'Email',
  mobilePhone: 'Mobile phone',
  phone: 'Phone',
  status: 'Status',
  residentType: 'Resident type',
  moveIn: 'Move-in date',
  moveOut: 'Move-out date',
};

const FIELD_OPTIONS = [
  { value: '', label: 'Ignore' },
  ...ROSTER_FIELDS.map((field) => ({ value: field, label: FIELD_LABELS[field] })),
];

interface ColumnsPanelProps {
  columns: RosterColumn[];
  corrections: RosterOptions['columns'];
  onChange: (corrections: RosterOptions['columns']) => void;
}

export function ColumnsPanel({
  columns,
  corrections = [],
  onChange,
}: ColumnsPanelProps): ReactElement {
  function correctColumn(title: string, value: string): void {
    const field = ROSTER_FIELDS.find((candidate) => candidate === value) ?? null;
    onChange([...corrections.filter((correction) => correction.title !== title), { title, field }]);
  }

  return (
    <Card variant="panel" className="space-y-4">
      <div className="space-y-1">
        <h3 className="font-bold">Columns</h3>
        <p className="text-sm text-text-muted">Change any that Foyer got wrong.</p>
      </div>
      <ul className="space-y-2">
        {columns.map((column) => {
          const { title, field } =
            corrections.find((item) => item.title === column.title) ?? column;
          return (
            <li key={title} className="flex flex-wrap items-center gap-x-3 gap-y-1">
              <div className="min-w-0 flex-1 basis-[5rem]">
                <p className="wrap-anywhere font-semibold text-sm">{title}</p>
                <p title={column.example} className="truncate text-text-muted text-xs">
                  {column.example}
                </p>
              </div>
              <Select
                label={`Read “${title}” as`}
                isLabelHidden
                className={`w-[11rem] ${field ? '' : '[&_select]:text-text-muted'}`}
                options={FIELD_OPTIONS}
                value={field ?? ''}
                onChange={(event) => correctColumn(title, event.target.value)}
              />
            </li>
          );
        })}
      </ul>
    </Card>
  );
}
