import {
  CHECK_IN_CODE_PREFIX,
  type CheckInCode,
  type CheckInStatus,
  type CheckInWindow,
  EVENT_CHECK_IN_POINTS,
} from '@foyer/contracts/event-check-ins';
import { Injectable } from '@nestjs/common';
import { lockMembership } from '#identity/locks';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import {
  createConflictError,
  createFieldError,
  createNotFoundError,
} from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { SecretsService } from '#platform/secrets/secrets.service';
import { hashToken } from '#platform/secrets/tokens';
import { PointsService } from '../points/points.service';
import { getCheckInWindow } from './check-in-window';
import * as repository from './event-check-ins.repository';

/** 132 bits in base64url. A shorter code makes a QR code that scans from further away. */
const SIGNATURE_LENGTH = 22;

function assertWindowIsOpen({ state }: CheckInWindow): void {
  if (state === 'upcoming')
    throw createConflictError('check_in_not_open', /* i18n */ 'Check-in hasn’t opened yet');
  if (state === 'closed')
    throw createConflictError('check_in_closed', /* i18n */ 'Check-in has closed');
}

@Injectable()
export class EventCheckInsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly secrets: SecretsService,
    private readonly points: PointsService,
  ) {}

  async getCheckInStatus(member: MemberPrincipal, noticeId: string): Promise<CheckInStatus> {
    const event = await repository.findEventWithCheckIn(this.database, { member, noticeId });
    if (!event) throw createNotFoundError('event');
    return {
      ...getCheckInWindow(event, this.clock.getNow()),
      checkedInAt: event.checkedInAt?.toISOString() ?? null,
    };
  }

  async getCheckInCode(member: MemberPrincipal, noticeId: string): Promise<CheckInCode> {
    const event = await repository.findEventWithCount(this.database, { member, noticeId });
    if (!event) throw createNotFoundError('event');
    return {
      ...getCheckInWindow(event, this.clock.getNow()),
      code: this.deriveCode(noticeId),
      checkInCount: event.checkInCount,
    };
  }

  async createCheckIn(
    member: MemberPrincipal,
    noticeId: string,
    code: string,
  ): Promise<CheckInStatus> {
    // Comparing hashes keeps the response time independent of the matching prefix's length.
    if (hashToken(code) !== hashToken(this.deriveCode(noticeId))) {
      throw createFieldError(
        'code',
        /* i18n */ 'That isn’t this event’s check-in code',
        'invalid_check_in_code',
      );
    }
    const { userId } = member;
    const checkedInAt = this.clock.getNow();
    return this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, member);
      const event = await repository.lockEvent(transaction, { member, noticeId });
      if (!event) throw createNotFoundError('event');
      const checkInWindow = getCheckInWindow(event, checkedInAt);
      assertWindowIsOpen(checkInWindow);
      const isFirstCheckIn = await repository.insertCheckIn(transaction, {
        noticeId,
        userId,
        checkedInAt,
      });
      if (!isFirstCheckIn)
        throw createConflictError('already_checked_in', /* i18n */ 'You’re already checked in');
      await this.points.addEntry(transaction, member, {
        delta: EVENT_CHECK_IN_POINTS,
        reason: 'event',
        refId: noticeId,
        description: event.title,
      });
      return { ...checkInWindow, checkedInAt: checkedInAt.toISOString() };
    });
  }

  private deriveCode(noticeId: string): string {
    const signature = this.secrets.hashCode('event_check_in', noticeId);
    return CHECK_IN_CODE_PREFIX + signature.slice(0, SIGNATURE_LENGTH);
  }
}
