import { createUser, type TestUser } from '@foyer/api/test/factories';
import type { Unit } from '@foyer/contracts/units';
import { type Change, listResidents, type Person, type SimulationState } from './simulation-state';

export const MIN_RESIDENT_COUNT = 8;
const MAX_RESIDENT_COUNT = 16;

interface NewResident {
  name: string;
  email: string;
  unit: Unit;
  startsAtMs?: number;
}

export function addPerson(
  { people, community, clock }: SimulationState,
  member: TestUser & { membershipId: string },
  fields: Pick<Person, 'name' | 'role' | 'unit'> & { startsAtMs?: number },
): void {
  people.push({
    ...fields,
    email: member.email,
    userId: member.userId,
    membershipId: member.membershipId,
    path: `${community.path}/memberships/${member.membershipId}`,
    client: member,
    startsAtMs: fields.startsAtMs ?? clock.nowMs,
    endsAtMs: Number.POSITIVE_INFINITY,
    groupMemberships: [],
    credentialByDoor: new Map(),
    createdAtMs: clock.nowMs,
    changedAtMs: clock.nowMs,
  });
}

/** Returns null while the community is full. */
export function pickNewResident(state: SimulationState): NewResident | null {
  if (listResidents(state).length >= MAX_RESIDENT_COUNT) return null;
  const index = state.people.length;
  const unit = state.random.pickItem(state.units);
  return { name: `Ana${index} Silva${index}`, email: `ana${index}@example.com`, unit };
}

export async function joinCommunity(
  state: SimulationState,
  resident: NewResident,
  inviteCode: string,
): Promise<void> {
  const { email, name } = resident;
  const user = await createUser(state.server.api, { email, displayName: name });
  const { body } = await user.post('/memberships', { inviteCode }).expect(201);
  const member = Object.assign(user, { membershipId: body.id });
  addPerson(state, member, { ...resident, role: 'resident' });
}

/** Keeps MIN_RESIDENT_COUNT residents without a move-out date. */
export function canMoveOut(_resident: Person, state: SimulationState): boolean {
  const stayingResidents = listResidents(state).filter(
    ({ endsAtMs }) => !Number.isFinite(endsAtMs),
  );
  return stayingResidents.length > MIN_RESIDENT_COUNT;
}

export function hasMovedIn(resident: Person, { clock }: SimulationState): boolean {
  return resident.startsAtMs <= clock.nowMs;
}

/** Returns a Change that applies `changeResident` to a random resident for whom `isEligible` holds. */
export function createResidentChange(
  changeResident: (resident: Person, state: SimulationState) => Promise<void>,
  isEligible: (resident: Person, state: SimulationState) => boolean = () => true,
): Change {
  return async (state) => {
    const residents = listResidents(state).filter((resident) => isEligible(resident, state));
    if (residents.length === 0) return false;
    const resident = state.random.pickRecentItem(residents);
    await changeResident(resident, state);
    resident.changedAtMs = state.clock.nowMs;
    return true;
  };
}
