import { revokeCredential } from '../model';
import { canMoveOut, createResidentChange, joinCommunity, pickNewResident } from '../people';
import { DAY_MS, formatInstant } from '../simulated-clock';
import {
  type Change,
  type Person,
  pickFutureTimeMs,
  type SimulationState,
} from '../simulation-state';

/** Without `startsAtMs`, access starts at once. */
export async function inviteResident(
  state: SimulationState,
  startsAtMs?: number,
): Promise<boolean> {
  const resident = pickNewResident(state);
  if (!resident) return false;
  const { manager, path } = state.community;
  const startsAt = startsAtMs && formatInstant(startsAtMs);
  const invite = { role: 'resident', unitId: resident.unit.id, startsAt };
  const { body } = await manager.post(`${path}/invites`, invite).expect(201);
  await joinCommunity(state, { ...resident, startsAtMs }, body.inviteCode);
  return true;
}

async function moveResidentOut(resident: Person, state: SimulationState): Promise<void> {
  await state.community.manager.delete(resident.path).expect(204);
  resident.endsAtMs = state.clock.nowMs;
}

async function scheduleMoveOut(resident: Person, state: SimulationState): Promise<void> {
  const { nowMs } = state.clock;
  resident.endsAtMs = pickFutureTimeMs(state, Math.max(nowMs, resident.startsAtMs));
  const endsAt = formatInstant(resident.endsAtMs);
  await state.community.manager.patch(resident.path, { endsAt }).expect(204);
  if (resident.endsAtMs >= nowMs + DAY_MS) return;
  for (const credential of resident.credentialByDoor.values()) revokeCredential(credential, nowMs);
}

async function cancelMoveOut(resident: Person, state: SimulationState): Promise<void> {
  resident.endsAtMs = Number.POSITIVE_INFINITY;
  await state.community.manager.patch(resident.path, { endsAt: null }).expect(204);
}

async function transferResident(resident: Person, state: SimulationState): Promise<void> {
  resident.unit = state.random.pickItem(state.units.filter((unit) => unit !== resident.unit));
  resident.endsAtMs = Number.POSITIVE_INFINITY;
  await state.community.manager.patch(resident.path, { unitId: resident.unit.id }).expect(204);
}

export const MOVE_CHANGES: Record<string, Change> = {
  'move-in': (state) => inviteResident(state),
  'scheduled move-in': (state) => inviteResident(state, pickFutureTimeMs(state)),
  'move-out': createResidentChange(moveResidentOut, canMoveOut),
  'scheduled move-out': createResidentChange(scheduleMoveOut, canMoveOut),
  'cancelled move-out': createResidentChange(cancelMoveOut, ({ endsAtMs }) =>
    Number.isFinite(endsAtMs),
  ),
  transfer: createResidentChange(transferResident),
};
