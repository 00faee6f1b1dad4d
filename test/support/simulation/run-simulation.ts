import { MovesService } from '@foyer/api/identity/memberships/moves.service';
import { CleanupStack } from '../cleanup-stack';
import { API_ENTRIES, attemptApiEntries } from './api-entries';
import { attemptBluetoothEntry, markRevokedCredentials, refreshCredentials } from './bluetooth';
import { DOOR_CHANGES } from './changes/doors';
import { GROUP_CHANGES } from './changes/groups';
import { KEY_CHANGES } from './changes/keys';
import { inviteResident, MOVE_CHANGES } from './changes/moves';
import { PIN_CHANGES } from './changes/personal-pins';
import { ROSTER_CHANGES } from './changes/rosters';
import { createState } from './create-state';
import { DENIAL_REASONS } from './model';
import {
  changeOutages,
  endDoorOutages,
  OUTAGE_CASES,
  startControllers,
  stopControllers,
} from './outages';
import { MIN_RESIDENT_COUNT } from './people';
import type { SimulationReport } from './recorder';
import { SeededRandom } from './seeded-random';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, SimulatedClock } from './simulated-clock';
import { listResidents, type SimulationState } from './simulation-state';

// The quarter includes the start of daylight-saving time.
const START_MS = Date.parse('2027-02-01T05:00:00Z');
const DAY_COUNT = 90;
const CHANGES_PER_STEP = 4;

const CHANGES = {
  ...MOVE_CHANGES,
  ...ROSTER_CHANGES,
  ...GROUP_CHANGES,
  ...DOOR_CHANGES,
  ...KEY_CHANGES,
  ...PIN_CHANGES,
};

/** Keys and PINs end in many ways, so they are created more often than other changes occur. */
const WEIGHT_BY_CHANGE_NAME: Record<string, number> = { 'new key': 5, 'new personal PIN': 2 };
const WEIGHTED_CHANGES = Object.entries(CHANGES).flatMap(([name, applyChange]) =>
  Array.from({ length: WEIGHT_BY_CHANGE_NAME[name] ?? 1 }, () => ({ name, applyChange })),
);

const ENTRY_NAMES = [...Object.keys(API_ENTRIES), 'Bluetooth', 'offline Bluetooth'];

const EXPECTED_CASES = [
  ...Object.keys(CHANGES),
  ...OUTAGE_CASES,
  ...ENTRY_NAMES.flatMap((name) => [`${name} granted`, `${name} denied`]),
  ...DENIAL_REASONS.map((reason) => `denial: ${reason}`),
];

interface SimulationOptions {
  seed: number;
  /** 1 gives every day steps, and 6 every sixth day. */
  dayInterval: number;
  /** A divisor of 24. */
  stepsPerDay: number;
}

/** Each step is at a random full hour within its own part of the day. */
function pickStepTimesMs(random: SeededRandom, options: SimulationOptions): number[] {
  const hoursPerStep = 24 / options.stepsPerDay;
  const timesMs: number[] = [];
  for (let day = 0; day < 2 * DAY_COUNT; day += options.dayInterval) {
    for (let firstHour = 0; firstHour < 24; firstHour += hoursPerStep) {
      const hour = firstHour + random.pickInteger(0, hoursPerStep - 1);
      timesMs.push(START_MS + day * DAY_MS + hour * HOUR_MS);
    }
  }
  return timesMs;
}

async function applyChanges(state: SimulationState): Promise<void> {
  const { clock, random, recorder, server } = state;
  // A job runs this every minute. A move-out at the step's own time is still pending at its entries.
  await server.api.app.get(MovesService).endAllDueMemberships();
  const onlineResidents = listResidents(state).filter(() => random.pickBoolean(0.3));
  await Promise.all(onlineResidents.map((resident) => refreshCredentials(resident, state)));

  for (let index = 0; index < CHANGES_PER_STEP; index++) {
    clock.nowMs += SECOND_MS;
    const { name, applyChange } = random.pickItem(WEIGHTED_CHANGES);
    if (await applyChange(state)) recorder.countCase(name);
    markRevokedCredentials(state);
  }
}

async function attemptEntries(state: SimulationState): Promise<void> {
  // Each controller decides by its own copy of the rules, so Bluetooth is tried at every door.
  for (const door of state.doors) await attemptBluetoothEntry(state, door);
  if (state.server.isRunning) await attemptApiEntries(state);
}

/** Drives the real API and controllers through 90 days, and compares each entry with the model. */
export async function runSimulation(options: SimulationOptions): Promise<SimulationReport> {
  const cleanup = new CleanupStack();
  try {
    const clock = new SimulatedClock(START_MS - DAY_MS);
    clock.replaceProcessClocks(cleanup);
    const random = new SeededRandom(options.seed);
    const stepTimesMs = pickStepTimesMs(random, options);
    const state = await createState({ clock, random, stepTimesMs }, cleanup);
    while (listResidents(state).length < MIN_RESIDENT_COUNT) await inviteResident(state);

    const quarterTimesMs = stepTimesMs.filter((timeMs) => timeMs < START_MS + DAY_COUNT * DAY_MS);
    for (const [stepIndex, timeMs] of quarterTimesMs.entries()) {
      await changeOutages(state, stepIndex);
      await stopControllers(state);
      clock.nowMs = timeMs - MINUTE_MS;
      if (state.server.isRunning) await applyChanges(state);
      clock.nowMs = timeMs;
      await startControllers(state);
      await attemptEntries(state);
    }

    // A controller sends the rest of its journal before it stops.
    endDoorOutages(state);
    await startControllers(state);
    await stopControllers(state);
    await state.recorder.readAccessLog(state.community);
    return state.recorder.createReport(EXPECTED_CASES);
  } finally {
    await cleanup.runCallbacks();
  }
}
