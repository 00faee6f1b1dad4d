import { formatInstant } from '../simulated-clock';
import { type Change, pickFutureTimeMs, type SimulationState } from '../simulation-state';

const AUDIENCES = [
  { audience: 'all_residents', building: null },
  { audience: 'building', building: 'North' },
  { audience: 'building', building: 'South' },
  { audience: 'managers', building: null },
] as const;

async function changeAudience({ community, doors, random }: SimulationState): Promise<boolean> {
  const door = random.pickItem(doors);
  const audience = random.pickItem(AUDIENCES);
  Object.assign(door, audience);
  await community.manager.patch(door.path, audience).expect(200);
  return true;
}

async function changeSharing({ community, doors, random }: SimulationState): Promise<boolean> {
  const door = doors.find(({ isShareable }) => !isShareable) ?? random.pickItem(doors);
  door.isShareable = !door.isShareable;
  await community.manager.patch(door.path, { isShareable: door.isShareable }).expect(200);
  return true;
}

async function changeHours({ community, doors, random }: SimulationState): Promise<boolean> {
  const { path, rules } = random.pickItem(doors);
  const periods = [random.pickWeeklyPeriod(), random.pickWeeklyPeriod()];
  rules.openingHours = random.pickBoolean(0.7) ? periods : null;
  await community.manager.patch(path, { openingHours: rules.openingHours }).expect(200);
  return true;
}

async function closeDoor(state: SimulationState): Promise<boolean> {
  const { community, doors, random } = state;
  const { path, rules } = random.pickItem(doors.filter((door) => !door.rules.isLockedDown));
  rules.closedUntilMs = pickFutureTimeMs(state);
  const endsAt = formatInstant(rules.closedUntilMs);
  await community.manager.put(`${path}/mode`, { mode: 'closed', endsAt }).expect(200);
  return true;
}

async function startLockdown({ community, doors, random }: SimulationState): Promise<boolean> {
  if (doors.some(({ rules }) => rules.isLockedDown)) return false;
  const door = random.pickItem(doors);
  door.rules.isLockedDown = true;
  await community.manager.put(`${door.path}/mode`, { mode: 'locked_down' }).expect(200);
  return true;
}

async function endLockdown({ community, doors }: SimulationState): Promise<boolean> {
  const door = doors.find(({ rules }) => rules.isLockedDown);
  if (!door) return false;
  door.rules.isLockedDown = false;
  await community.manager.delete(`${door.path}/lockdown`).expect(200);
  return true;
}

export const DOOR_CHANGES: Record<string, Change> = {
  'change of audience': changeAudience,
  'change of sharing': changeSharing,
  'change of opening hours': changeHours,
  closure: closeDoor,
  lockdown: startLockdown,
  'end of a lockdown': endLockdown,
};
