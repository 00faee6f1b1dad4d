import type { TestCommunity } from '@foyer/api/test/factories';
import type { TestKey } from '@foyer/api/test/key-factories';
import type { TestClient } from '@foyer/api/test/test-client';
import type { Unit } from '@foyer/contracts/units';
import type { DoorHardware } from '../backend-process/door-hardware';
import type { FaultProxy } from '../fault-proxy';
import type { ModelCredential, ModelDoor, ModelKey, ModelPerson } from './model';
import type { Recorder } from './recorder';
import type { SeededRandom } from './seeded-random';
import type { SimulatedClock } from './simulated-clock';
import type { SimulatedServer } from './simulated-server';

export interface Door extends ModelDoor {
  id: string;
  communityId: string;
  name: string;
  path: string;
  hardware: DoorHardware;
  proxy: FaultProxy;
  kiosk: TestClient;
}

export interface Group {
  path: string;
  doors: Door[];
}

interface Credential extends ModelCredential {
  bytes: Uint8Array;
  /** A restore can revoke a valid credential, which the phone replaces within the hour. */
  predatesRestore: boolean;
}

export interface Person extends ModelPerson {
  name: string;
  email: string;
  userId: string;
  membershipId: string;
  /** The membership's route. */
  path: string;
  client: TestClient;
  unit: Unit | null;
  groupMemberships: { group: Group; createdAtMs: number }[];
  /** The phone keeps each door's last credential, also after the person has lost the door. */
  credentialByDoor: Map<Door, Credential>;
  createdAtMs: number;
  changedAtMs: number;
}

export interface Key extends ModelKey, Pick<TestKey, 'id' | 'path' | 'pin' | 'holder'> {
  issuer: Person | null;
  /** How long the key works from its first opening. */
  useDurationMs: number;
  createdAtMs: number;
  changedAtMs: number;
}

interface PersonalPin {
  owner: Person;
  pin: string;
  isEnded: boolean;
  createdAtMs: number;
  changedAtMs: number;
}

/** The running programs, and the model's record of everything that they were told. */
export interface SimulationState {
  clock: SimulatedClock;
  random: SeededRandom;
  recorder: Recorder;
  server: SimulatedServer;
  /** It extends past the end of the run, so that the last steps can schedule changes too. */
  stepTimesMs: number[];
  community: Pick<TestCommunity, 'path' | 'manager'>;
  units: Unit[];
  doors: Door[];
  groups: Group[];
  people: Person[];
  keys: Key[];
  personalPins: PersonalPin[];
}

/** Changes both the API and the model. Resolves with false if nothing qualifies for the change. */
export type Change = (state: SimulationState) => Promise<boolean>;

/** Current and future residents. */
export function listResidents({ people, clock }: SimulationState): Person[] {
  return people.filter((person) => person.unit && clock.nowMs < person.endsAtMs);
}

/** The time of a later step, so that entries are attempted at the very instant of a start or end. */
export function pickFutureTimeMs(state: SimulationState, afterMs = state.clock.nowMs): number {
  return state.random.pickItem(state.stepTimesMs.filter((timeMs) => timeMs > afterMs).slice(0, 6));
}
