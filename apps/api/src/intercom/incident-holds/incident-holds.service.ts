import { randomUUID } from 'node:crypto';
import {
  type CreateIncidentHoldInput,
  type IncidentHold,
  MAX_HOLD_COUNT,
  MAX_HOLD_YEARS,
  type UpdateIncidentHoldInput,
} from '@foyer/contracts/incident-holds';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addYears } from 'date-fns/addYears';
import { AuditService } from '#identity/audit-events/audit.service';
import { lockMembership, lockRetention } from '#identity/locks';
import { PersonalDataService } from '#identity/personal-data/personal-data.service';
import { PhotoErasureService } from '#photos/photo-erasure.service';
import { AccessLossesService } from '#platform/access-losses/access-losses.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Executor, type Transaction } from '#platform/database/database';
import {
  createConflictError,
  createFieldError,
  createNotFoundError,
} from '#platform/errors/api-error';
import { JobsService } from '#platform/jobs/jobs.service';
import type { MemberPrincipal } from '#platform/principals/principals';
import {
  buildHeldPhotoSelection,
  copyHeldNames,
  deleteReleasedNames,
} from './held-records.repository';
import { HOLD_ENDED, HOLD_SAVED, type SavedHold, savedHoldSchema } from './hold-losses';
import * as repository from './incident-holds.repository';

const RESTORED_HOLD_REASON = 'The reason was lost when a backup was restored.';

function toIncidentHold(row: repository.HoldWithDoor): IncidentHold {
  return {
    ...row,
    from: row.rangeStart.toISOString(),
    to: row.rangeEnd.toISOString(),
    endsAt: row.endsAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}

function toAuditValues({ rangeStart, rangeEnd, reason, endsAt }: repository.HoldWithDoor): object {
  return { from: rangeStart, to: rangeEnd, reason, endsAt };
}

function parseHoldEnd(text: string, now: Date): Date {
  const endsAt = new Date(text);
  if (endsAt <= now) throw createFieldError('endsAt', 'Choose a date in the future');
  if (endsAt > addYears(now, MAX_HOLD_YEARS)) {
    throw createFieldError('endsAt', `Choose a date within ${MAX_HOLD_YEARS} years`);
  }
  return endsAt;
}

@Injectable()
export class IncidentHoldsService implements OnModuleInit {
  constructor(
    private readonly accessLosses: AccessLossesService,
    private readonly audit: AuditService,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly personalData: PersonalDataService,
    private readonly photoErasure: PhotoErasureService,
  ) {}

  onModuleInit(): void {
    // Otherwise a person could remove their name from an incident by deleting their account.
    this.personalData.erasureStarted.addHandler(copyHeldNames);
    this.jobs.registerSchedule('refresh_incident_holds', '2 * * * *', () => this.refreshHolds());
    this.accessLosses.registerHandler(HOLD_SAVED, (hold) => this.restoreHold(hold));
    this.accessLosses.registerHandler(HOLD_ENDED, ({ id, communityId }) =>
      this.runHoldTransaction(communityId, (transaction) => repository.deleteHold(transaction, id)),
    );
  }

  async listHolds(communityId: string): Promise<IncidentHold[]> {
    return (await repository.selectHolds(this.database, communityId)).map(toIncidentHold);
  }

  async getHold(
    executor: Executor,
    communityId: string,
    holdId: string,
  ): Promise<repository.HoldWithDoor> {
    const holds = await repository.selectHolds(executor, communityId);
    const hold = holds.find(({ id }) => id === holdId);
    if (!hold) throw createNotFoundError('hold');
    return hold;
  }

  createHold(manager: MemberPrincipal, input: CreateIncidentHoldInput): Promise<IncidentHold> {
    const { communityId } = manager;
    const now = this.clock.getNow();
    const endsAt = parseHoldEnd(input.endsAt, now);
    return this.changeHolds(manager, async (transaction) => {
      const holds = await repository.selectHolds(transaction, communityId);
      const repeatedHold = holds.find(({ requestId }) => requestId === input.requestId);
      if (repeatedHold) return toIncidentHold(repeatedHold);
      if (holds.length >= MAX_HOLD_COUNT) {
        throw createConflictError(
          'too_many_holds',
          `A community can have ${MAX_HOLD_COUNT} holds. End one first.`,
        );
      }
      const doorName = await repository.findDoorName(transaction, communityId, input.doorId);
      if (doorName === undefined) throw createNotFoundError('door');
      const hold = {
        id: randomUUID(),
        requestId: input.requestId ?? null,
        communityId,
        doorId: input.doorId,
        doorName,
        rangeStart: new Date(input.from),
        rangeEnd: new Date(input.to),
        reason: input.reason,
        endsAt,
        createdAt: now,
      };
      await this.saveHold(transaction, hold);
      await this.audit.recordEvent(transaction, manager, {
        action: 'incident_hold.created',
        subject: { id: hold.id, name: doorName },
        after: toAuditValues(hold),
      });
      return toIncidentHold(hold);
    });
  }

  updateHold(
    manager: MemberPrincipal,
    holdId: string,
    input: UpdateIncidentHoldInput,
  ): Promise<IncidentHold> {
    const endsAt = parseHoldEnd(input.endsAt, this.clock.getNow());
    return this.changeHolds(manager, async (transaction) => {
      const hold = await this.getHold(transaction, manager.communityId, holdId);
      await this.saveHold(transaction, { ...hold, endsAt });
      await this.audit.recordEvent(transaction, manager, {
        action: 'incident_hold.changed',
        subject: { id: holdId, name: hold.doorName },
        before: hold,
        after: { endsAt },
      });
      return toIncidentHold({ ...hold, endsAt });
    });
  }

  endHold(manager: MemberPrincipal, holdId: string): Promise<void> {
    return this.changeHolds(manager, async (transaction) => {
      const hold = await this.getHold(transaction, manager.communityId, holdId);
      await repository.deleteHold(transaction, holdId);
      await this.accessLosses.recordLoss(transaction, HOLD_ENDED, {
        id: holdId,
        communityId: hold.communityId,
      });
      await this.audit.recordEvent(transaction, manager, {
        action: 'incident_hold.ended',
        subject: { id: holdId, name: hold.doorName },
        before: toAuditValues(hold),
      });
    });
  }

  /** Releases the holds that have ended, and holds the photos taken since a hold was created. */
  async refreshHolds(): Promise<void> {
    for (const communityId of await repository.selectCommunityIdsWithHolds(this.database)) {
      await this.runHoldTransaction(communityId, (transaction) =>
        repository.deleteEndedHolds(transaction, communityId, this.clock.getNow()),
      );
    }
  }

  private async saveHold(transaction: Transaction, hold: repository.HoldWithDoor): Promise<void> {
    await repository.upsertHold(transaction, hold);
    await this.accessLosses.recordLoss(transaction, HOLD_SAVED, savedHoldSchema.parse(hold));
  }

  private restoreHold(hold: SavedHold): Promise<void> {
    return this.runHoldTransaction(hold.communityId, async (transaction) => {
      const doorName = await repository.findDoorName(transaction, hold.communityId, hold.doorId);
      if (doorName === undefined) throw createNotFoundError('door');
      await repository.upsertHold(transaction, {
        ...hold,
        requestId: null,
        reason: RESTORED_HOLD_REASON,
      });
    });
  }

  private changeHolds<Result>(
    manager: MemberPrincipal,
    applyChange: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.runHoldTransaction(manager.communityId, async (transaction) => {
      await lockMembership(transaction, manager);
      return applyChange(transaction);
    });
  }

  private runHoldTransaction<Result>(
    communityId: string,
    applyChange: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runTransaction(async (transaction) => {
      await lockRetention(transaction, communityId);
      const result = await applyChange(transaction);
      await this.updateHeldRecords(transaction, communityId);
      return result;
    });
  }

  private async updateHeldRecords(transaction: Transaction, communityId: string): Promise<void> {
    const selection = buildHeldPhotoSelection(transaction, communityId);
    await this.photoErasure.replaceHeldPhotos(transaction, selection);
    await deleteReleasedNames(transaction, communityId);
  }
}
