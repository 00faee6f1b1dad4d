import type { AccessEvent } from '@foyer/contracts/access-events';
import type { ErrorResponse } from '@foyer/contracts/common';
import type { RelayReport } from '@foyer/contracts/door-controllers';
import { UNLOCK_COMMAND_LIFETIME_MS } from '@foyer/contracts/unlock-timing';
import { Injectable } from '@nestjs/common';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { Database, type Executor, type Transaction } from '#platform/database/database';
import { TransactionalEvent } from '#platform/database/transactional-event';
import { UserSockets } from '#platform/realtime/user-sockets';
import * as repository from './access-events.repository';
import type { AccessEventRow } from './access-events.tables';

export function toAccessEvent(row: AccessEventRow): AccessEvent {
  const { id, doorId, userId, keyId, method, result, reason, relayStatus } = row;
  return {
    id,
    doorId,
    userId,
    keyId,
    method,
    result,
    reason,
    relayStatus,
    at: row.at.toISOString(),
  };
}

export function getDenialColumns(
  denial: ErrorResponse,
): Pick<AccessEventRow, 'result' | 'reason' | 'reasonText' | 'relayStatus' | 'controllerId'> {
  return {
    result: 'denied',
    reason: denial.code,
    reasonText: denial.reason,
    relayStatus: 'not_pulsed',
    controllerId: null,
  };
}

@Injectable()
export class AccessEventsService {
  /**
   * A controller reported on a command, or the command turned out to be lost. Handlers may be
   * skipped for an UnlockRequest with neither claimAccess nor publishesOutcome.
   */
  readonly relayStatusChanged = new TransactionalEvent<AccessEventRow>();

  constructor(
    private readonly database: Database,
    private readonly userSockets: UserSockets,
  ) {}

  /** Returns false, and writes nothing, when the event's id or requestId is already recorded. */
  recordEvent(executor: Executor, event: AccessEventRow): Promise<boolean> {
    return repository.insertEvent(executor, event);
  }

  /** Reverses the decision of an event that `transaction` has recorded but not yet committed. */
  denyEvent(
    transaction: Transaction,
    eventId: string,
    denial: ErrorResponse,
  ): Promise<AccessEventRow> {
    return repository.updateEvent(transaction, eventId, getDenialColumns(denial));
  }

  getEventByRequestId(requestId: string): Promise<AccessEventRow> {
    return repository.selectEventByRequestId(this.database, requestId);
  }

  /** Returns whether the report changed an event. */
  applyRelayReport(doorId: string, report: RelayReport): Promise<boolean> {
    return this.database.runTransaction(async (transaction) => {
      const event = await repository.applyReport(transaction, doorId, report);
      if (event) await this.publishRelayStatus(transaction, event);
      return event !== undefined;
    });
  }

  /** applyRelayReport without relayStatusChanged, and so in one statement. */
  async applyUnpublishedRelayReport(doorId: string, report: RelayReport): Promise<boolean> {
    const event = await repository.applyReport(this.database, doorId, report);
    if (event) this.emitDoorResult(event);
    return event !== undefined;
  }

  /** Marks as not_pulsed the commands that expired by `reportedThrough` and were never reported. */
  async settleLostCommands(controllerId: string, reportedThrough: Date): Promise<void> {
    const sentThrough = subMilliseconds(reportedThrough, UNLOCK_COMMAND_LIFETIME_MS);
    const eventIds = await repository.selectUnreportedEventIds(
      this.database,
      controllerId,
      sentThrough,
    );
    for (const eventId of eventIds) {
      await this.database.runTransaction(async (transaction) => {
        const event = await repository.markUnreportedEventNotPulsed(transaction, eventId);
        if (event) await this.publishRelayStatus(transaction, event);
      });
    }
  }

  emitDoorResult(event: AccessEventRow): void {
    if (event.userId) {
      this.userSockets.emitToUsers([event.userId], 'door:result', toAccessEvent(event));
    }
  }

  private async publishRelayStatus(transaction: Transaction, event: AccessEventRow): Promise<void> {
    await this.relayStatusChanged.runHandlers(transaction, event);
    transaction.onCommit(() => this.emitDoorResult(event));
  }
}
