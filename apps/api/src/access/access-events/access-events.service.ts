import type { AccessMethod } from '@foyer/contracts/access-events';
import type { Denial } from '@foyer/contracts/denial';
import type { RelayReport } from '@foyer/contracts/door-controllers';
import { UNLOCK_COMMAND_LIFETIME_MS } from '@foyer/contracts/unlock-timing';
import { Injectable } from '@nestjs/common';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { Database, type Transaction } from '#platform/database/database';
import { TransactionalEvent } from '#platform/database/transactional-event';
import { UserSockets } from '#platform/realtime/user-sockets';
import { getDenialColumns, toAccessEvent } from './access-event-row';
import * as repository from './access-events.repository';
import type { AccessEventRow } from './access-events.tables';

interface JournalStatus {
  controllerId: string;
  doorId: string;
  reportedThrough: Date;
  isJournalDamaged: boolean;
}

/** Spends a limited right, such as a single use. Returns a denial if another request was first. */
export type AccessClaim = (transaction: Transaction, eventId: string) => Promise<Denial | null>;

@Injectable()
export class AccessEventsService {
  /**
   * An attempt by any method has its outcome: it was denied, found the door offline, was reported or
   * was lost. A late report that confirms a loss or corrects the outcome publishes it again.
   * For a reported tap or personal PIN, the handlers may run after the commit.
   */
  readonly attemptSettled = new TransactionalEvent<AccessEventRow>();

  constructor(
    private readonly database: Database,
    private readonly userSockets: UserSockets,
  ) {}

  /** Commits an attempt whose outcome is known. Returns undefined for a repeated id or requestId. */
  recordSettledAttempt(event: AccessEventRow): Promise<AccessEventRow | undefined> {
    return this.settleAttempt((transaction) => repository.insertEvent(transaction, event));
  }

  /**
   * Commits an attempt whose command is about to be sent, as denied if `claimAccess` fails. Returns
   * undefined for a repeated requestId, which claims nothing.
   */
  recordCommand(
    event: AccessEventRow,
    claimAccess: AccessClaim | undefined,
  ): Promise<AccessEventRow | undefined> {
    if (!claimAccess) return repository.insertEvent(this.database.entryPath, event);
    return this.database.entryPath.runTransaction(async (transaction) => {
      if (!(await repository.insertEvent(transaction, event))) return undefined;
      const denial = await claimAccess(transaction, event.id);
      if (!denial) return event;
      const deniedEvent = await repository.updateEvent(
        transaction,
        event.id,
        getDenialColumns(denial),
      );
      await this.publishOutcome(transaction, deniedEvent);
      return deniedEvent;
    });
  }

  findEventByRequestId(requestId: string): Promise<AccessEventRow | undefined> {
    return repository.findEventByRequestId(this.database.entryPath, requestId);
  }

  /** Returns undefined when the report changed no event. `method` is the event's, if it is known. */
  async applyRelayReport(
    doorId: string,
    report: RelayReport,
    method?: AccessMethod,
  ): Promise<AccessEventRow | undefined> {
    if (method !== 'tap' && method !== 'pin') {
      return this.settleAttempt((transaction) =>
        repository.applyReport(transaction, doorId, report),
      );
    }
    // No key or call changes with a tap or a personal PIN, so the report needs no transaction.
    const autocommit: Transaction = {
      orm: this.database.entryPath.orm,
      onCommit: (callback) => callback(),
    };
    const event = await repository.applyReport(autocommit, doorId, report);
    if (event) await this.publishOutcome(autocommit, event);
    return event;
  }

  /**
   * Marks as not_pulsed the commands that expired by `reportedThrough` and were never reported.
   * They stay unconfirmed if the journal is damaged, because it may have lost their reports.
   */
  async settleLostCommands({
    controllerId,
    doorId,
    reportedThrough,
    isJournalDamaged,
  }: JournalStatus): Promise<void> {
    const lostEvents = await repository.selectUnreportedEvents(this.database.entryPath, {
      controllerId,
      sentThrough: subMilliseconds(reportedThrough, UNLOCK_COMMAND_LIFETIME_MS),
    });
    for (const { id } of lostEvents) {
      await this.settleAttempt((transaction) =>
        isJournalDamaged
          ? repository.applyReport(transaction, doorId, { eventId: id, relayStatus: 'unconfirmed' })
          : repository.markUnreportedEventNotPulsed(transaction, id),
      );
    }
  }

  emitDoorResult(event: AccessEventRow): void {
    if (event.userId) {
      this.userSockets.emitToUsers([event.userId], 'door:result', toAccessEvent(event));
    }
  }

  /** Publishes the event that `writeOutcome` returns, in the same transaction. */
  private settleAttempt(
    writeOutcome: (transaction: Transaction) => Promise<AccessEventRow | undefined>,
  ): Promise<AccessEventRow | undefined> {
    return this.database.entryPath.runTransaction(async (transaction) => {
      const event = await writeOutcome(transaction);
      if (event) await this.publishOutcome(transaction, event);
      return event;
    });
  }

  private async publishOutcome(transaction: Transaction, event: AccessEventRow): Promise<void> {
    await this.attemptSettled.runHandlers(transaction, event);
    transaction.onCommit(() => this.emitDoorResult(event));
  }
}
