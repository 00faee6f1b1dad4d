import assert from 'node:assert/strict';
import type { TestClient } from '@foyer/api/test/test-client';
import type { RosterChange } from '@foyer/contracts/roster-changes';
import {
  canMoveOut,
  createResidentChange,
  hasMovedIn,
  joinCommunity,
  pickNewResident,
} from '../people';
import { type Change, listResidents, type Person, type SimulationState } from '../simulation-state';

type RosterRow = Pick<Person, 'name' | 'email' | 'unit'> & { status?: string };

function uploadRoster(
  { community }: SimulationState,
  route: string,
  rows: RosterRow[],
  acceptedChangeIds?: string[],
): ReturnType<TestClient['post']> {
  const lines = rows.map(({ unit, name, email, status = 'Current' }) =>
    [unit?.building, unit?.label, name, email, status].join(','),
  );
  const file = Buffer.from(['Building,Unit,Name,Email,Status', ...lines].join('\n'));
  return community.manager
    .post(`${community.path}/${route}`)
    .field('options', JSON.stringify({ acceptedChangeIds }))
    .attach('file', file, 'roster.csv');
}

/** Imports every resident with one changed row, and accepts only that row's change. */
async function importChangedRow(
  state: SimulationState,
  changedRow: RosterRow,
  expectedKind: RosterChange['kind'],
): Promise<void> {
  const { name } = changedRow;
  const rows = listResidents(state).map((row) => (row.name === name ? changedRow : row));
  const preview = await uploadRoster(state, 'roster-imports/preview', rows).expect(200);
  const changes: RosterChange[] = preview.body.changes;
  const change = changes.find(
    ({ displayName, kind }) => displayName === name && kind === expectedKind,
  );
  assert(change, `The preview has no ${expectedKind} for ${name}: ${JSON.stringify(changes)}`);
  await uploadRoster(state, 'roster-imports', rows, [change.id]).expect(201);
}

async function importMoveIn(state: SimulationState): Promise<boolean> {
  const resident = pickNewResident(state);
  if (!resident) return false;
  const { manager, path } = state.community;
  await uploadRoster(state, 'roster-imports', [...listResidents(state), resident]).expect(201);
  const unitId = resident.unit.id;
  const { body: letters } = await manager.post(`${path}/invite-letters`, { unitId }).expect(201);
  await joinCommunity(state, resident, letters.items[0].inviteCode);
  return true;
}

async function importMoveOut(resident: Person, state: SimulationState): Promise<void> {
  await importChangedRow(state, { ...resident, status: 'Past' }, 'move_out');
  resident.endsAtMs = state.clock.nowMs;
}

async function importTransfer(resident: Person, state: SimulationState): Promise<void> {
  resident.unit = state.random.pickItem(state.units.filter((unit) => unit !== resident.unit));
  resident.endsAtMs = Number.POSITIVE_INFINITY;
  await importChangedRow(state, resident, 'transfer');
}

function hasNoPendingMove(resident: Person, state: SimulationState): boolean {
  return hasMovedIn(resident, state) && !Number.isFinite(resident.endsAtMs);
}

export const ROSTER_CHANGES: Record<string, Change> = {
  'roster move-in': importMoveIn,
  'roster move-out': createResidentChange(
    importMoveOut,
    (resident, state) => hasNoPendingMove(resident, state) && canMoveOut(resident, state),
  ),
  'roster transfer': createResidentChange(importTransfer, hasMovedIn),
};
