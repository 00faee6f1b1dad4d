import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  type CreateNoticeInput,
  findPeriodError,
  isScheduled,
  isUpcomingEvent,
  type Notice,
  type UpdateNoticeInput,
} from '@foyer/contracts/notices';
import { Injectable } from '@nestjs/common';
import { AuditService } from '#identity/audit-events/audit.service';
import { BuildingsService } from '#identity/buildings/buildings.service';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { PicturesService } from '#photos/pictures.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import {
  createConflictError,
  createFieldError,
  createNotFoundError,
} from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { UserSockets } from '#platform/realtime/user-sockets';
import { NoticeFanOutService } from './notice-fan-out.service';
import { describeCancellation, describeScheduleChange } from './notice-messages';
import { NoticeQueriesService } from './notice-queries.service';
import { NoticeReachService } from './notice-reach.service';
import type { SelectedNotice } from './notice-selection';
import * as repository from './notices.repository';

const SCHEDULE_FIELDS = ['startsAt', 'endsAt', 'location'] as const;

function toAuditValues(row: SelectedNotice): object {
  const { kind, title, body, startsAt, endsAt, location, buildings, isUrgent } = row;
  return { kind, title, body, startsAt, endsAt, location, buildings, isUrgent };
}

function parseOptionalInstant(instant: string | null | undefined): Date | null | undefined {
  return typeof instant === 'string' ? new Date(instant) : instant;
}

function hasScheduleChanged(previousRow: SelectedNotice, row: SelectedNotice): boolean {
  return SCHEDULE_FIELDS.some((name) => !isDeepStrictEqual(previousRow[name], row[name]));
}

/** An event that is over would not be listed under Events. */
function assertEventNotOver(row: SelectedNotice, now: Date): void {
  if (row.kind === 'event' && !isScheduled(row, now)) {
    throw createFieldError('startsAt', 'That time has passed. Choose a time in the future.');
  }
}

/** Writes posts. NoticeQueriesService reads them. */
@Injectable()
export class NoticesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly buildings: BuildingsService,
    private readonly fanOut: NoticeFanOutService,
    private readonly notifications: NotificationsService,
    private readonly pictures: PicturesService,
    private readonly queries: NoticeQueriesService,
    private readonly reach: NoticeReachService,
    private readonly userSockets: UserSockets,
    private readonly audit: AuditService,
  ) {}

  async createNotice(
    manager: MemberPrincipal,
    { buildings = [], ...input }: CreateNoticeInput,
  ): Promise<Notice> {
    const id = randomUUID();
    const buildingIds = await this.resolveBuildingIds(manager.communityId, buildings);
    return this.database.runTransaction(async (transaction) => {
      const row = await repository.insertNotice(transaction, {
        ...input,
        id,
        communityId: manager.communityId,
        authorId: manager.userId,
        buildingIds,
        startsAt: parseOptionalInstant(input.startsAt),
        endsAt: parseOptionalInstant(input.endsAt),
        createdAt: this.clock.getNow(),
      });
      const isRepeatedRequest = row.id !== id;
      if (isRepeatedRequest) return this.queries.toNotice(row);
      assertEventNotOver(row, row.createdAt);
      await this.pictures.replacePicture(transaction, manager, {
        previousId: null,
        nextId: row.pictureId,
      });
      await this.audit.recordEvent(transaction, manager, {
        action: 'notice.posted',
        subject: { id, name: row.title },
        after: toAuditValues(row),
      });
      // An author who lives in the audience is not notified, and needs no door slip.
      await this.reach.recordRead(transaction, manager, id);
      await this.fanOut.enqueueFanOut(transaction, id);
      this.emitUpdateOnCommit(transaction, row.communityId);
      return this.queries.toNotice(row);
    });
  }

  updateNotice(manager: MemberPrincipal, id: string, input: UpdateNoticeInput): Promise<Notice> {
    const now = this.clock.getNow();
    return this.database.runTransaction(async (transaction) => {
      const previousRow = await this.lockNotice(transaction, manager, id);
      if (previousRow.cancelledAt) {
        throw createConflictError('post_cancelled', 'This was cancelled, so it can’t be edited');
      }
      const periodError = findPeriodError({ ...previousRow, ...input });
      if (periodError) throw createFieldError(periodError.field, periodError.message);

      const row = await repository.updateNotice(transaction, previousRow, {
        ...input,
        startsAt: parseOptionalInstant(input.startsAt),
        endsAt: parseOptionalInstant(input.endsAt),
        editedAt: now,
      });
      const hasNewStart = !isDeepStrictEqual(row.startsAt, previousRow.startsAt);
      if (hasNewStart || row.kind !== previousRow.kind) assertEventNotOver(row, now);
      await this.pictures.replacePicture(transaction, manager, {
        previousId: previousRow.pictureId,
        nextId: row.pictureId,
      });
      await this.audit.recordEvent(transaction, manager, {
        action: 'notice.edited',
        subject: { id, name: row.title },
        before: previousRow,
        after: toAuditValues(row),
      });
      const previousItem = { subjectId: id, title: previousRow.title };
      await this.notifications.updateNotifications(transaction, previousItem, row);
      const isStillRelevant = isScheduled(previousRow, now) || isScheduled(row, now);
      if (isStillRelevant && hasScheduleChanged(previousRow, row)) {
        await this.fanOut.announceChange(transaction, row, manager.userId, describeScheduleChange);
      }
      this.emitUpdateOnCommit(transaction, row.communityId);
      return this.queries.toNotice(row);
    });
  }

  /** A repeated request tells nobody again. */
  cancelNotice(manager: MemberPrincipal, id: string): Promise<Notice> {
    const now = this.clock.getNow();
    return this.database.runTransaction(async (transaction) => {
      const previousRow = await this.lockNotice(transaction, manager, id);
      if (previousRow.cancelledAt) return this.queries.toNotice(previousRow);
      if (!isScheduled(previousRow, now)) {
        throw createConflictError(
          'post_not_scheduled',
          'This has no date or is over, so it can’t be cancelled',
        );
      }
      const row = await repository.updateNotice(transaction, previousRow, { cancelledAt: now });
      await this.audit.recordEvent(transaction, manager, {
        action: 'notice.cancelled',
        subject: { id, name: row.title },
      });
      await this.notifications.deleteNotifications(transaction, id);
      await this.fanOut.announceChange(transaction, row, manager.userId, describeCancellation);
      this.emitUpdateOnCommit(transaction, row.communityId);
      return this.queries.toNotice(row);
    });
  }

  deleteNotice(manager: MemberPrincipal, id: string): Promise<void> {
    const key = { id, communityId: manager.communityId };
    return this.database.runTransaction(async (transaction) => {
      const row = await repository.deleteNotice(transaction, key);
      if (!row) throw createNotFoundError('post');
      await this.pictures.replacePicture(transaction, manager, {
        previousId: row.pictureId,
        nextId: null,
      });
      await this.audit.recordEvent(transaction, manager, {
        action: 'notice.deleted',
        subject: { id, name: row.title },
        before: toAuditValues(row),
      });
      // A cancelled post has only its cancellation in the inboxes, which may still be unread.
      if (!row.cancelledAt) await this.notifications.deleteNotifications(transaction, id);
      if (isUpcomingEvent(row, this.clock.getNow())) {
        await this.fanOut.announceChange(transaction, row, manager.userId, describeCancellation);
      }
      this.emitUpdateOnCommit(transaction, key.communityId);
    });
  }

  private async lockNotice(
    transaction: Transaction,
    { communityId }: MemberPrincipal,
    id: string,
  ): Promise<SelectedNotice> {
    const row = await repository.lockNotice(transaction, { id, communityId });
    if (!row) throw createNotFoundError('post');
    return row;
  }

  private async resolveBuildingIds(communityId: string, names: string[]): Promise<string[]> {
    if (names.length === 0) return [];
    const buildingIndex = await this.buildings.loadIndex(this.database, communityId);
    return names.map((name) => {
      const building = buildingIndex.findBuilding(name);
      if (!building) throw createFieldError('buildings', `No building is named “${name}”`);
      return building.id;
    });
  }

  private emitUpdateOnCommit(transaction: Transaction, communityId: string): void {
    transaction.onCommit(() =>
      this.userSockets.emitToCommunity(communityId, 'notices:update', { communityId }),
    );
  }
}
