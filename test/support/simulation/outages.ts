import { findEntitlementDenial, OUTAGE_KINDS, type OutageKind } from './model';
import type { Door, SimulationState } from './simulation-state';

/** Step indexes within a repeating cycle. The server is down for one step before each restore. */
const RESTORE_CYCLE = { stepCount: 48, backupIndex: 28, serverOutageIndex: 37, restoreIndex: 38 };

export const OUTAGE_CASES = [
  ...OUTAGE_KINDS.map((kind) => `${kind} outage`),
  'offline reboot',
  'server outage',
  'restore',
];

function endDoorOutage(door: Door): void {
  door.outage = null;
  door.proxy.acceptConnections();
  door.hardware.relay.mode = 'succeed';
}

function startDoorOutage({ clock }: SimulationState, door: Door, kind: OutageKind): void {
  door.outage = { kind, startedAtMs: clock.nowMs, rulesAtStart: { ...door.rules } };
  door.hardware.relay.mode = kind === 'relay' ? 'fail' : 'succeed';
  if (kind === 'network') door.proxy.cutConnections();
}

async function changeDoorOutage(state: SimulationState, door: Door): Promise<void> {
  const { random, recorder } = state;
  if (!door.outage && random.pickBoolean(0.1)) {
    const kind = random.pickItem(OUTAGE_KINDS);
    startDoorOutage(state, door, kind);
    recorder.countCase(`${kind} outage`);
  } else if (door.outage && random.pickBoolean(0.4)) {
    endDoorOutage(door);
  } else if (door.outage?.kind === 'network' && random.pickBoolean(0.4)) {
    await door.hardware.startController();
    recorder.countCase('offline reboot');
  }
}

function isConnected({ outage }: Door): boolean {
  return !outage || outage.kind === 'relay';
}

async function startServerOutage(state: SimulationState): Promise<void> {
  for (const door of state.doors.filter(isConnected)) startDoorOutage(state, door, 'network');
  await state.recorder.readAccessLog(state.community);
  await state.server.stopApi();
  state.recorder.countCase('server outage');
}

/** A restore loses the access that was granted after the backup, and gives none back. */
function discardGrantsAfter(backupTimeMs: number, state: SimulationState): void {
  const { nowMs } = state.clock;
  const isLost = ({ createdAtMs }: { createdAtMs: number }): boolean => createdAtMs > backupTimeMs;
  for (const key of state.keys.filter(isLost)) key.isRevoked = true;
  for (const personalPin of state.personalPins.filter(isLost)) personalPin.isEnded = true;
  for (const person of state.people.filter(isLost)) {
    person.endsAtMs = Math.min(person.endsAtMs, nowMs);
    state.recorder.lostUserIds.add(person.userId);
  }
  for (const person of state.people) {
    person.groupMemberships = person.groupMemberships.filter((entry) => !isLost(entry));
    for (const [door, credential] of person.credentialByDoor) {
      credential.predatesRestore = true;
      // Nobody revoked the credential of a lost grant, so either outcome would be right.
      const isRevoked = credential.revokedAtMs <= nowMs;
      if (!isRevoked && findEntitlementDenial(person, door, nowMs)) {
        person.credentialByDoor.delete(door);
      }
    }
  }
}

async function restoreServer(state: SimulationState): Promise<void> {
  const { backupTimeMs } = await state.server.restoreBackup();
  discardGrantsAfter(backupTimeMs, state);
  endDoorOutages(state);
  state.recorder.countCase('restore');
}

export function endDoorOutages({ doors }: SimulationState): void {
  for (const door of doors) endDoorOutage(door);
}

export async function changeOutages(state: SimulationState, stepIndex: number): Promise<void> {
  switch (stepIndex % RESTORE_CYCLE.stepCount) {
    case RESTORE_CYCLE.backupIndex:
      return state.server.createBackup();
    case RESTORE_CYCLE.serverOutageIndex:
      return startServerOutage(state);
    case RESTORE_CYCLE.restoreIndex:
      return restoreServer(state);
    default:
      for (const door of state.doors) await changeDoorOutage(state, door);
  }
}

/**
 * Call it before the clock jumps: a heartbeat that spans a jump would give its controller a wrong
 * time. A controller without a network sends none, and keeps running.
 */
export async function stopControllers({ doors }: SimulationState): Promise<void> {
  const networkedDoors = doors.filter(({ outage }) => outage?.kind !== 'network');
  await Promise.all(networkedDoors.map(({ hardware }) => hardware.stopController()));
}

/** Resolves once each controller that has power and a network holds the current rules. */
export async function startControllers({ doors }: SimulationState): Promise<void> {
  await Promise.all(
    doors.filter(isConnected).map(async ({ hardware }) => {
      await hardware.startController();
      await hardware.waitUntilOnline();
    }),
  );
}
