import { getPassChip } from '@foyer/contracts/pass-presets';
import type { Pass } from '@foyer/contracts/passes';
import { StateChip } from '@foyer/web-ui/state-chip';
import type { ReactElement } from 'react';

export function PassChip({ pass }: { pass: Pass }): ReactElement {
  const { tone, label } = getPassChip(pass);
  return <StateChip tone={tone}>{label}</StateChip>;
}
