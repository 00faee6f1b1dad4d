import type { TestCommunity } from '@foyer/api/test/factories';
import type { AccessEvent } from '@foyer/contracts/access-events';
import type { Page } from '@foyer/contracts/common';

type Pulse = Pick<AccessEvent, 'at' | 'doorId' | 'method'> & { actorId: string | null };

export interface SimulationReport {
  /** How often each change, outage, outcome and denial reason occurred. */
  countByCase: Record<string, number>;
  /** Every list is empty after a correct run. */
  failures: {
    wrongOpenings: string[];
    wrongRefusals: string[];
    /** The person was told that the door had opened when it had not, or the reverse. */
    wrongAnswers: string[];
    pulsesWithoutEvent: string[];
    eventsWithoutPulse: string[];
    missingCases: string[];
  };
}

/** Each item of `subtrahend` removes one equal item. */
function subtractMultiset(minuend: string[], subtrahend: string[]): string[] {
  const remainder = [...minuend];
  for (const item of subtrahend) {
    const index = remainder.indexOf(item);
    if (index >= 0) remainder.splice(index, 1);
  }
  return remainder;
}

/** Collects what a run observed. */
export class Recorder {
  readonly wrongOpenings: string[] = [];
  readonly wrongRefusals: string[] = [];
  readonly wrongAnswers: string[] = [];
  /** A restore removed these users, so an entry that a controller reports later names nobody. */
  readonly lostUserIds = new Set<string | null>();
  private readonly countByCase: Record<string, number> = {};
  private readonly relayPulses: Pulse[] = [];
  private readonly loggedPulseByEventId = new Map<string, Pulse>();

  get pulseCount(): number {
    return this.relayPulses.length;
  }

  getCaseCount(name: string): number {
    return this.countByCase[name] ?? 0;
  }

  countCase(name: string): void {
    this.countByCase[name] = this.getCaseCount(name) + 1;
  }

  recordPulse(pulse: Pulse): void {
    this.relayPulses.push(pulse);
  }

  /** Call it at the end, and before a restore discards the events that followed the backup. */
  async readAccessLog({ manager, path }: Pick<TestCommunity, 'manager' | 'path'>): Promise<void> {
    let cursor: string | undefined;
    do {
      const query = { limit: 200, cursor };
      const response = await manager.get(`${path}/access-events`).query(query).expect(200);
      const page: Page<AccessEvent> = response.body;
      for (const event of page.items.filter(({ relayStatus }) => relayStatus !== 'not_pulsed')) {
        const actorId = event.keyId ?? event.userId;
        this.loggedPulseByEventId.set(event.id, { ...event, actorId });
      }
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }

  createReport(expectedCases: string[]): SimulationReport {
    const describePulse = ({ at, doorId, method, actorId }: Pulse): string =>
      `${at}: ${method} at ${doorId} by ${this.lostUserIds.has(actorId) ? null : actorId}`;
    const relayPulses = this.relayPulses.map(describePulse);
    const loggedPulses = [...this.loggedPulseByEventId.values()].map(describePulse);
    return {
      countByCase: this.countByCase,
      failures: {
        wrongOpenings: this.wrongOpenings,
        wrongRefusals: this.wrongRefusals,
        wrongAnswers: this.wrongAnswers,
        pulsesWithoutEvent: subtractMultiset(relayPulses, loggedPulses),
        eventsWithoutPulse: subtractMultiset(loggedPulses, relayPulses),
        missingCases: expectedCases.filter((name) => !this.countByCase[name]),
      },
    };
  }
}
