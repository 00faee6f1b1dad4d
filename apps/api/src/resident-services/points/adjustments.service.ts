import type { CodedMessage } from '@foyer/contracts/messages';
import { type AdjustPointsInput, type PointsEntry } from '@foyer/contracts/points';
import { Injectable } from '@nestjs/common';
import { AuditService } from '#identity/audit-events/audit.service';
import { lockMembership } from '#identity/locks';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { Database, type Transaction } from '#platform/database/database';
import { createConflictError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { findAdjustment } from './points.repository';
import { PointsService, toPointsEntry } from './points.service';

function getNotificationTitle(delta: number): CodedMessage {
  const values = { count: Math.abs(delta) };
  return delta > 0
    ? /* i18n */ {
        id: 'points_added.title',
        message: '{count, plural, one {# point} other {# points}} added to your balance',
        values,
      }
    : /* i18n */ {
        id: 'points_deducted.title',
        message: '{count, plural, one {# point} other {# points}} deducted from your balance',
        values,
      };
}

@Injectable()
export class AdjustmentsService {
  constructor(
    private readonly database: Database,
    private readonly notifications: NotificationsService,
    private readonly points: PointsService,
    private readonly audit: AuditService,
  ) {}

  async adjustPoints(manager: MemberPrincipal, input: AdjustPointsInput): Promise<PointsEntry> {
    const { userId } = await this.points.getBalance(manager.communityId, input.membershipId);
    return this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, { membershipId: input.membershipId });
      const earlierEntry = await findAdjustment(transaction, input);
      if (!earlierEntry) return this.createAdjustment(transaction, manager, userId, input);
      if (earlierEntry.delta !== input.delta) {
        throw createConflictError(
          'request_id_reused',
          'This adjustment was already saved with a different number of points',
        );
      }
      return toPointsEntry(earlierEntry, userId);
    });
  }

  private async createAdjustment(
    transaction: Transaction,
    manager: MemberPrincipal,
    userId: string,
    { requestId, membershipId, delta, note }: AdjustPointsInput,
  ): Promise<PointsEntry> {
    const { communityId } = manager;
    const entry = await this.points.addEntry(
      transaction,
      { userId, membershipId, communityId },
      {
        delta,
        reason: 'adjust',
        refId: requestId,
        description: note,
        adjustedByUserId: manager.userId,
      },
    );
    await this.notifications.notifyMembers(
      transaction,
      {
        communityId,
        role: 'resident',
        membershipIds: [membershipId],
        excludedUserId: manager.userId,
      },
      {
        type: 'reward',
        title: getNotificationTitle(delta),
        body: note,
        subject: { kind: 'points', id: entry.id },
      },
    );
    await this.audit.recordEvent(transaction, manager, {
      action: 'points.adjusted',
      subject: { membershipId },
      after: { points: delta, note },
    });
    return entry;
  }
}
