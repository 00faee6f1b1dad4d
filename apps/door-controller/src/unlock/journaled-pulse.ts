import type { RelayStatus } from '@foyer/contracts/access-events';
import { DOOR_OPEN_DURATION_MS } from '@foyer/contracts/unlock-timing';
import type { Logger } from 'pino';
import { type Relay, RelayNotPulsedError } from '../relay/relay';
import type { Journal } from '../state/journal';
import { isBeforeDeadline } from './server-clock';

export interface PulseOptions {
  journal: Journal;
  relay: Relay;
  logger: Logger;
}

interface JournaledPulse {
  eventId: string;
  /** A performance.now() value. */
  deadlineMs: number;
  /** The write of the journal entry with this eventId. */
  journalWrite: Promise<void>;
}

/** The only path to the relay. It pulses only after a durable entry, and journals the outcome. */
export async function pulseAfterJournalWrite(
  pulse: JournaledPulse,
  options: PulseOptions,
): Promise<RelayStatus> {
  const { journal, logger } = options;
  const { eventId, deadlineMs, journalWrite } = pulse;
  let relayStatus: RelayStatus = 'not_pulsed';
  try {
    await journalWrite;
    // An fsync on an SD card can outlast deadlineMs.
    if (isBeforeDeadline(deadlineMs)) relayStatus = await pulseRelay(pulse, options);
  } catch (error) {
    logger.error({ err: error, eventId }, 'Journal write failed; the relay was not pulsed');
  }

  try {
    await journal.recordRelayStatus(eventId, relayStatus);
  } catch (error) {
    logger.error({ err: error, eventId }, 'Journal write failed; relayStatus is in memory only');
  }
  return relayStatus;
}

async function pulseRelay(
  { eventId, deadlineMs }: JournaledPulse,
  { relay, logger }: PulseOptions,
): Promise<RelayStatus> {
  try {
    await relay.sendPulse({ durationMs: DOOR_OPEN_DURATION_MS, deadlineMs });
    return 'pulsed';
  } catch (error) {
    logger.error({ err: error, eventId }, 'Relay request failed');
    return error instanceof RelayNotPulsedError ? 'not_pulsed' : 'unconfirmed';
  }
}
