import { ROSTER_ENCODINGS, type RosterEncoding } from '@foyer/contracts/roster-imports';
import { Card } from '@foyer/web-ui/card';
import { Select } from '@foyer/web-ui/select';
import type { ReactElement } from 'react';

const ENCODING_LABELS: Record<RosterEncoding, string> = {
  'utf-8': 'Unicode (UTF-8)',
  'windows-1252': 'Western European',
  macintosh: 'Western European (older Mac)',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  gb18030: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  shift_jis: 'Japanese',
  'euc-kr': 'Korean',
};

const ENCODING_OPTIONS = [
  { value: '', label: 'Automatic' },
  ...ROSTER_ENCODINGS.map((encoding) => ({ value: encoding, label: ENCODING_LABELS[encoding] })),
];

interface EncodingPanelProps {
  encoding: RosterEncoding | undefined;
  onChange: (encoding: RosterEncoding | undefined) => void;
}

export function EncodingPanel({ encoding, onChange }: EncodingPanelProps): ReactElement {
  return (
    <Card variant="panel">
      <Select
        label="Character set"
        hint="Change it if names look garbled."
        options={ENCODING_OPTIONS}
        value={encoding ?? ''}
        onChange={({ target }) => onChange(ROSTER_ENCODINGS.find((name) => name === target.value))}
      />
    </Card>
  );
}
