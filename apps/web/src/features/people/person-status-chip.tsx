import { hasMovedIn } from '@foyer/contracts/membership-period';
import type { PersonSummary } from '@foyer/contracts/people';
import { StateChip } from '@foyer/web-ui/state-chip';
import type { ReactElement } from 'react';

export function PersonStatusChip({ person }: { person: PersonSummary }): ReactElement {
  if (person.endedAt) return <StateChip>{person.unit ? 'Moved out' : 'Left'}</StateChip>;
  if (!hasMovedIn(person, new Date())) return <StateChip tone="info">Starts later</StateChip>;
  return <StateChip tone="success">Current</StateChip>;
}
