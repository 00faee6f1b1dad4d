import { randomUUID } from 'node:crypto';
import type { CountedPage } from '@foyer/contracts/common';
import {
  type Coupon,
  type CouponQuery,
  type CouponUse,
  type CreateCouponInput,
  isCouponExpired,
  type UpdateCouponInput,
} from '@foyer/contracts/coupons';
import { Injectable } from '@nestjs/common';
import { AuditService } from '#identity/audit-events/audit.service';
import { lockMembership } from '#identity/locks';
import { PicturesService } from '#photos/pictures.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { addTotalCount, createPage } from '#platform/database/pagination';
import {
  createConflictError,
  createFieldError,
  createNotFoundError,
} from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { UserSockets } from '#platform/realtime/user-sockets';
import { PointsService } from '../points/points.service';
import { createShortCode } from '../points/short-code';
import * as repository from './coupons.repository';
import type { CouponRow } from './coupons.tables';

function toAuditValues({
  businessName,
  title,
  details,
  expiresAt,
  pointsOnUse,
}: CouponRow): object {
  return { businessName, title, details, expiresAt, pointsOnUse };
}

@Injectable()
export class CouponsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly userSockets: UserSockets,
    private readonly points: PointsService,
    private readonly pictures: PicturesService,
    private readonly audit: AuditService,
  ) {}

  async listCoupons(
    { communityId, userId }: MemberPrincipal,
    query: CouponQuery,
  ): Promise<CountedPage<Coupon>> {
    const viewer = { communityId, userId, now: this.clock.getNow() };
    const page = createPage(await repository.selectCouponPage(this.database, viewer, query), {
      limit: query.limit,
      getSortKey: repository.COUPON_ORDERS[query.sort].getSortKey,
      toItem: (row) => this.toCoupon(row),
    });
    return addTotalCount(page, query, () => repository.countCoupons(this.database, viewer, query));
  }

  async getCoupon({ communityId, userId }: MemberPrincipal, couponId: string): Promise<Coupon> {
    const row = await repository.findCoupon(this.database, { communityId, couponId }, userId);
    if (!row) throw createNotFoundError('coupon');
    return this.toCoupon(row);
  }

  async createCoupon(manager: MemberPrincipal, input: CreateCouponInput): Promise<Coupon> {
    const { communityId } = manager;
    const now = this.clock.getNow();
    if (isCouponExpired(input, now))
      throw createFieldError('expiresAt', 'Choose a time in the future');
    const values = {
      ...input,
      id: randomUUID(),
      communityId,
      code: input.code || createShortCode(),
      expiresAt: new Date(input.expiresAt),
      createdAt: now,
    };
    return this.database.runTransaction(async (transaction) => {
      const coupon = await repository.insertCoupon(transaction, values);
      const isRepeatedRequest = coupon.id !== values.id;
      if (isRepeatedRequest) return this.toCoupon({ ...coupon, usedAt: null });
      await this.pictures.replacePicture(transaction, manager, { nextId: input.pictureId });
      await this.audit.recordEvent(transaction, manager, {
        action: 'coupon.added',
        subject: { id: coupon.id, name: coupon.title },
        after: toAuditValues(coupon),
      });
      this.emitUpdateOnCommit(transaction, communityId);
      return this.toCoupon({ ...coupon, usedAt: null });
    });
  }

  async updateCoupon(
    manager: MemberPrincipal,
    couponId: string,
    input: UpdateCouponInput,
  ): Promise<Coupon> {
    const { communityId } = manager;
    const changes = {
      ...input,
      code: input.code === '' ? createShortCode() : input.code,
      expiresAt: input.expiresAt ? new Date(input.expiresAt) : undefined,
    };
    await this.database.runTransaction(async (transaction) => {
      const previousRow = await repository.lockCoupon(transaction, { communityId, couponId });
      if (!previousRow) throw createNotFoundError('coupon');
      const row = await repository.updateCoupon(transaction, couponId, changes);
      await this.pictures.replacePicture(transaction, manager, {
        previousId: previousRow.pictureId,
        nextId: input.pictureId,
      });
      await this.audit.recordEvent(transaction, manager, {
        action: 'coupon.changed',
        subject: { id: couponId, name: row.title },
        before: previousRow,
        after: toAuditValues(row),
      });
      this.emitUpdateOnCommit(transaction, communityId);
    });
    return this.getCoupon(manager, couponId);
  }

  async removeCoupon(manager: MemberPrincipal, couponId: string): Promise<void> {
    const { communityId } = manager;
    await this.database.runTransaction(async (transaction) => {
      const row = await repository.lockCoupon(transaction, { communityId, couponId });
      if (!row) throw createNotFoundError('coupon');
      await repository.updateCoupon(transaction, couponId, {
        removedAt: this.clock.getNow(),
        pictureId: null,
      });
      await this.pictures.replacePicture(transaction, manager, {
        previousId: row.pictureId,
        nextId: null,
      });
      await this.audit.recordEvent(transaction, manager, {
        action: 'coupon.removed',
        subject: { id: couponId, name: row.title },
        before: toAuditValues(row),
      });
      this.emitUpdateOnCommit(transaction, communityId);
    });
  }

  markCouponUsed(member: MemberPrincipal, couponId: string): Promise<CouponUse> {
    const { communityId, userId } = member;
    const usedAt = this.clock.getNow();
    return this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, member);
      const coupon = await repository.incrementUseCount(transaction, { communityId, couponId });
      if (!coupon) throw createNotFoundError('coupon');
      if (isCouponExpired(coupon, usedAt)) {
        throw createConflictError('coupon_expired', /* i18n */ 'This coupon has expired');
      }
      const isFirstUse = await repository.insertCouponUse(transaction, {
        couponId,
        userId,
        usedAt,
      });
      if (!isFirstUse) {
        throw createConflictError(
          'coupon_already_used',
          /* i18n */ 'You’ve already used this coupon',
        );
      }
      if (coupon.pointsOnUse > 0) {
        await this.points.addEntry(transaction, member, {
          delta: coupon.pointsOnUse,
          reason: 'coupon',
          refId: couponId,
          description: coupon.businessName,
        });
      }
      return { couponId, userId, usedAt: usedAt.toISOString(), pointsEarned: coupon.pointsOnUse };
    });
  }

  private toCoupon(row: repository.CouponWithUseRow): Coupon {
    return {
      ...row,
      picture: this.pictures.signPicture(row.pictureId),
      expiresAt: row.expiresAt.toISOString(),
      usedAt: row.usedAt?.toISOString() ?? null,
    };
  }

  private emitUpdateOnCommit(transaction: Transaction, communityId: string): void {
    transaction.onCommit(() =>
      this.userSockets.emitToCommunity(communityId, 'perks:update', { communityId }),
    );
  }
}
