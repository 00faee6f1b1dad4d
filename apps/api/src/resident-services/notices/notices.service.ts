import { randomUUID } from 'node:crypto';
import type { Page } from '@foyer/contracts/common';
import {
  type CreateNoticeInput,
  EVENT_DURATION_HOURS,
  MISSING_EVENT_START_MESSAGE,
  type Notice,
  type NoticeListQuery,
  type UpdateNoticeInput,
} from '@foyer/contracts/notices';
import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns/subHours';
import { AuditService } from '#identity/audit-events/audit.service';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import { createFieldError, createNotFoundError } from '#platform/errors/api-error';
import { isConstraintViolation } from '#platform/errors/database-errors';
import type { MemberPrincipal } from '#platform/principals/principals';
import { UserSockets } from '#platform/realtime/user-sockets';
import { NoticeFanOutService } from './notice-fan-out.service';
import * as repository from './notices.repository';
import { EVENT_START_CONSTRAINT, type NoticeRow } from './notices.tables';

export function toNotice(row: NoticeRow): Notice {
  const { id, communityId, kind, title, body, pushSent } = row;
  return {
    id,
    communityId,
    kind,
    title,
    body,
    startsAt: row.startsAt?.toISOString() ?? null,
    pushSent,
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
  };
}

function toAuditValues({ kind, title, body, startsAt }: NoticeRow): object {
  return { kind, title, body, startsAt };
}

function parseOptionalInstant(instant: string | null | undefined): Date | null | undefined {
  return typeof instant === 'string' ? new Date(instant) : instant;
}

/** An event that is over would not be listed under Events. */
function assertEventNotOver({ kind, startsAt }: NoticeRow, now: Date): void {
  if (kind === 'event' && startsAt && startsAt < subHours(now, EVENT_DURATION_HOURS)) {
    throw createFieldError('startsAt', 'That time has passed. Choose a time in the future.');
  }
}

@Injectable()
export class NoticesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly fanOut: NoticeFanOutService,
    private readonly notifications: NotificationsService,
    private readonly userSockets: UserSockets,
    private readonly audit: AuditService,
  ) {}

  async listNotices(communityId: string, query: NoticeListQuery): Promise<Page<Notice>> {
    const eventCutoff = subHours(this.clock.getNow(), EVENT_DURATION_HOURS);
    const pageOptions = { limit: query.limit, toItem: toNotice };
    if (query.section === 'upcoming_events') {
      const rows = await repository.selectUpcomingEventPage(
        this.database,
        { communityId, eventCutoff },
        query,
      );
      return createPage(rows, {
        ...pageOptions,
        getSortKey: (row) => [row.startsAt ?? eventCutoff, row.id],
      });
    }
    const rows = await repository.selectNoticePage(
      this.database,
      { communityId, eventCutoff: query.section === 'all' ? undefined : eventCutoff },
      query,
    );
    return createPage(rows, { ...pageOptions, getSortKey: (row) => [row.createdAt, row.id] });
  }

  async getNotice(key: repository.NoticeKey): Promise<Notice> {
    const row = await repository.findNotice(this.database, key);
    if (!row) throw createNotFoundError('post');
    return toNotice(row);
  }

  createNotice(manager: MemberPrincipal, input: CreateNoticeInput): Promise<Notice> {
    const id = randomUUID();
    return this.database.runTransaction(async (transaction) => {
      const row = await repository.insertNotice(transaction, {
        ...input,
        id,
        communityId: manager.communityId,
        authorId: manager.userId,
        startsAt: parseOptionalInstant(input.startsAt),
        createdAt: this.clock.getNow(),
      });
      const isRepeatedRequest = row.id !== id;
      if (isRepeatedRequest) return toNotice(row);
      assertEventNotOver(row, row.createdAt);
      await this.audit.recordEvent(transaction, manager, {
        action: 'notice.posted',
        subject: { id, name: row.title },
        after: toAuditValues(row),
      });
      await this.fanOut.enqueueFanOut(transaction, row.id);
      this.emitUpdateOnCommit(transaction, row.communityId);
      return toNotice(row);
    });
  }

  async updateNotice(
    manager: MemberPrincipal,
    id: string,
    input: UpdateNoticeInput,
  ): Promise<Notice> {
    const key = { id, communityId: manager.communityId };
    const changes = {
      ...input,
      startsAt: parseOptionalInstant(input.startsAt),
      editedAt: this.clock.getNow(),
    };
    try {
      return await this.database.runTransaction(async (transaction) => {
        const previousRow = await repository.lockNotice(transaction, key);
        if (!previousRow) throw createNotFoundError('post');
        const row = await repository.updateNotice(transaction, key, changes);
        const isRescheduled = row.startsAt?.getTime() !== previousRow.startsAt?.getTime();
        if (isRescheduled || row.kind !== previousRow.kind)
          assertEventNotOver(row, changes.editedAt);
        await this.audit.recordEvent(transaction, manager, {
          action: 'notice.edited',
          subject: { id, name: row.title },
          before: previousRow,
          after: toAuditValues(row),
        });
        await this.notifications.updateNotifications(transaction, row.id, row);
        this.emitUpdateOnCommit(transaction, row.communityId);
        return toNotice(row);
      });
    } catch (error) {
      if (!isConstraintViolation(error, EVENT_START_CONSTRAINT)) throw error;
      throw createFieldError('startsAt', MISSING_EVENT_START_MESSAGE);
    }
  }

  deleteNotice(manager: MemberPrincipal, id: string): Promise<void> {
    const key = { id, communityId: manager.communityId };
    return this.database.runTransaction(async (transaction) => {
      const row = await repository.deleteNotice(transaction, key);
      if (!row) throw createNotFoundError('post');
      await this.audit.recordEvent(transaction, manager, {
        action: 'notice.deleted',
        subject: { id, name: row.title },
        before: toAuditValues(row),
      });
      await this.notifications.deleteNotifications(transaction, key.id);
      this.emitUpdateOnCommit(transaction, key.communityId);
    });
  }

  private emitUpdateOnCommit(transaction: Transaction, communityId: string): void {
    transaction.onCommit(() =>
      this.userSockets.emitToCommunity(communityId, 'notices:update', { communityId }),
    );
  }
}
