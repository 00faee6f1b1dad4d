import { hash } from 'node:crypto';
import { CHANGE_ID_LENGTH, type RosterChange } from '@foyer/contracts/roster-changes';
import type { UnitName } from '../parsing/parse-unit';
import type { CurrentResident } from './current-residents.repository';

/** Instants are ISO 8601. A move-out without `endsAt` is immediate. */
export type ChangeAction =
  | { kind: 'move_out'; endsAt?: string }
  | { kind: 'transfer'; unit: UnitName }
  | { kind: 'contact_change'; email?: string; phone?: string; startsAt?: string };

/** Stored as JSON in roster_proposals, so its shape must stay readable. It holds no name. */
export interface Proposal
  extends Pick<RosterChange, 'basis' | 'evidence' | 'effect' | 'isPreselected'> {
  action: ChangeAction;
}

export interface ProposedChange {
  id: string;
  person: CurrentResident;
  proposal: Proposal;
}

/** The values that `action` replaces, and those that it sets. */
function listAffectedValues(person: CurrentResident, action: ChangeAction): unknown[] {
  switch (action.kind) {
    case 'move_out':
      return [person.unitId, person.endsAt, action.endsAt];
    case 'transfer':
      return [person.unitId, action.unit.building, action.unit.label];
    case 'contact_change':
      return [
        person.listing?.email,
        person.listing?.phone,
        person.startsAt,
        action.email,
        action.phone,
        action.startsAt,
      ];
  }
}

/** An id matches only while the change has the basis and the effect that the manager was shown. */
export function createChangeId(person: CurrentResident, { action, basis }: Proposal): string {
  const values = [basis, person.id, ...listAffectedValues(person, action)];
  return hash('sha256', JSON.stringify(values), 'base64url').slice(0, CHANGE_ID_LENGTH);
}
