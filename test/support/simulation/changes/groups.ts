import { createResidentChange } from '../people';
import type { Change, Group, Person, SimulationState } from '../simulation-state';

function listOtherGroups({ groupMemberships }: Person, { groups }: SimulationState): Group[] {
  return groups.filter((group) => groupMemberships.every((entry) => entry.group !== group));
}

async function addToGroup(resident: Person, state: SimulationState): Promise<void> {
  const { community, random, clock } = state;
  const group = random.pickItem(listOtherGroups(resident, state));
  await community.manager.put(`${group.path}/members/${resident.membershipId}`).expect(204);
  resident.groupMemberships.push({ group, createdAtMs: clock.nowMs });
}

async function removeFromGroup(resident: Person, state: SimulationState): Promise<void> {
  const { community, random } = state;
  const { group } = random.pickItem(resident.groupMemberships);
  await community.manager.delete(`${group.path}/members/${resident.membershipId}`).expect(204);
  resident.groupMemberships = resident.groupMemberships.filter((entry) => entry.group !== group);
}

export const GROUP_CHANGES: Record<string, Change> = {
  'addition to a group': createResidentChange(
    addToGroup,
    (resident, state) => listOtherGroups(resident, state).length > 0,
  ),
  'removal from a group': createResidentChange(
    removeFromGroup,
    (resident) => resident.groupMemberships.length > 0,
  ),
};
