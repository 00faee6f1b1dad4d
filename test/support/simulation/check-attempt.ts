import type { AccessMethod } from '@foyer/contracts/access-events';
import type { Denial } from './model';
import { formatInstant } from './simulated-clock';
import type { Door, SimulationState } from './simulation-state';

/** What the person at the door is told. */
export interface Answer {
  isOpen: boolean;
  code: string;
}

export interface Attempt {
  /** The access event's keyId, or else its userId. */
  actorId: string;
  actorName: string;
  door: Door;
  method: AccessMethod;
  expectedDenial: Denial;
  sendRequest(): Promise<Answer>;
}

function countPulses(doors: Door[]): number {
  return doors.reduce((sum, { hardware }) => sum + hardware.relay.pulseCount, 0);
}

/** Sends the attempt, and compares the relays and the answer with the model. */
export async function checkAttempt(
  { doors, recorder, clock }: SimulationState,
  entryName: string,
  attempt: Attempt,
): Promise<void> {
  const { actorId, actorName, door, method, expectedDenial } = attempt;
  const isOfflineEntry = door.outage?.kind === 'network' && method === 'ble';
  const isDoorWorking = !door.outage || isOfflineEntry;
  const expectedPulseCount = isDoorWorking && !expectedDenial ? 1 : 0;

  const answer = await attempt.sendRequest();

  // Counting from the recorded pulses also finds a late pulse, and one at another door.
  const pulseCount = countPulses(doors) - recorder.pulseCount;
  const at = formatInstant(clock.nowMs);
  for (let index = 0; index < pulseCount; index++) {
    recorder.recordPulse({ at, doorId: door.id, method, actorId });
  }

  const description =
    `${at}: ${actorName}, ${entryName} at ${door.name}: pulseCount=${pulseCount}, ` +
    `answer=${answer.code}, expectedDenial=${expectedDenial}, outage=${door.outage?.kind ?? null}`;
  if (pulseCount > expectedPulseCount) recorder.wrongOpenings.push(description);
  if (pulseCount < expectedPulseCount) recorder.wrongRefusals.push(description);
  if (answer.isOpen !== pulseCount > 0) recorder.wrongAnswers.push(description);

  if (!isDoorWorking) return;
  const outcome = pulseCount > 0 ? 'granted' : 'denied';
  recorder.countCase(`${isOfflineEntry ? 'offline ' : ''}${entryName} ${outcome}`);
  if (expectedDenial) recorder.countCase(`denial: ${expectedDenial}`);
}
