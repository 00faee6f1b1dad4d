import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { RELAY_REPORT_TIMEOUT_MS } from '@foyer/contracts/unlock-timing';
import { expect, onTestFinished } from 'vitest';
import type { Cluster } from './cluster';

const REQUEST_INTERVAL_MS = 50;

/** Sends one unlock after another. An outcome is "opened", "network_error" or an error code. */
export function startUnlockStream(door, client) {
  const outcomes: string[] = [];
  let isStopped = false;

  async function sendRequests() {
    while (!isStopped) {
      const outcome = await door.requestUnlock(client, randomUUID()).then(
        (response) => (response.ok ? 'opened' : response.body.code),
        () => 'network_error',
      );
      outcomes.push(outcome);
      await setTimeout(REQUEST_INTERVAL_MS);
    }
  }

  const termination = sendRequests();
  function stopStream() {
    isStopped = true;
    return termination;
  }
  onTestFinished(stopStream);

  return {
    stopStream,
    listDistinctOutcomes: () => [...new Set(outcomes)],
    /** Waits until a request that has not finished yet ends with `outcome`. */
    async waitForOutcome(outcome: string) {
      const startIndex = outcomes.length;
      await expect.poll(() => outcomes.slice(startIndex)).toContain(outcome);
    },
  };
}

/** Pairs each relay pulse with the latest unpaired AccessEvent before it, and lists what is wrong. */
export async function findPulseViolations({ runQuery }: Cluster, door): Promise<string[]> {
  // A controller that was interrupted during a pulse reports "unconfirmed".
  const events = await runQuery(
    `select id, at, relay_status from access_events
     where door_id = $1 and is_reported and relay_status <> 'not_pulsed' order by at`,
    [door.id],
  );
  const violations: string[] = [];
  for (const pulseTimeMs of door.pulseTimesMs) {
    const eventIndex = events.findLastIndex((event) => event.at.getTime() <= pulseTimeMs);
    if (eventIndex === -1) {
      violations.push(`The pulse at ${pulseTimeMs} has no AccessEvent of its own`);
      continue;
    }
    const [event] = events.splice(eventIndex, 1);
    if (pulseTimeMs - event.at.getTime() >= RELAY_REPORT_TIMEOUT_MS) {
      violations.push(`The pulse of AccessEvent ${event.id} came after the request's timeout`);
    }
  }
  const unpairedEvents = events.filter((event) => event.relay_status === 'pulsed');
  return [...violations, ...unpairedEvents.map(({ id }) => `AccessEvent ${id} has no pulse`)];
}
