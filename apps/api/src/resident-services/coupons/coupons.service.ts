import type { Page } from '@foyer/contracts/common';
import {
  type Coupon,
  type CouponQuery,
  type CouponUse,
  type CreateCouponInput,
  isCouponExpired,
  type UpdateCouponInput,
} from '@foyer/contracts/coupons';
import { Injectable } from '@nestjs/common';
import { lockMembership } from '#identity/locks';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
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

function toCoupon(row: repository.CouponWithUseRow): Coupon {
  return {
    ...row,
    expiresAt: row.expiresAt.toISOString(),
    usedAt: row.usedAt?.toISOString() ?? null,
  };
}

@Injectable()
export class CouponsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly userSockets: UserSockets,
    private readonly points: PointsService,
  ) {}

  async listCoupons(
    { communityId, userId }: MemberPrincipal,
    query: CouponQuery,
  ): Promise<Page<Coupon>> {
    const filter = { communityId, userId, now: this.clock.getNow() };
    return createPage(await repository.selectCouponPage(this.database, filter, query), {
      limit: query.limit,
      getSortKey: (row) => [row.createdAt, row.id],
      toItem: toCoupon,
    });
  }

  async getCoupon({ communityId, userId }: MemberPrincipal, couponId: string): Promise<Coupon> {
    const row = await repository.findCoupon(this.database, { communityId, couponId }, userId);
    if (!row) throw createNotFoundError('coupon');
    return toCoupon(row);
  }

  async createCoupon(communityId: string, input: CreateCouponInput): Promise<Coupon> {
    const now = this.clock.getNow();
    if (isCouponExpired(input, now))
      throw createFieldError('expiresAt', 'Choose a time in the future');
    const row = await repository.insertCoupon(this.database, {
      ...input,
      communityId,
      code: input.code || createShortCode(),
      expiresAt: new Date(input.expiresAt),
      createdAt: now,
    });
    this.emitUpdate(communityId);
    return toCoupon({ ...row, usedAt: null });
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
    await repository.updateCoupon(this.database, { communityId, couponId }, changes);
    const coupon = await this.getCoupon(manager, couponId);
    this.emitUpdate(communityId);
    return coupon;
  }

  async removeCoupon(communityId: string, couponId: string): Promise<void> {
    const key = { communityId, couponId };
    const wasFound = await repository.removeCoupon(this.database, key, this.clock.getNow());
    if (!wasFound) throw createNotFoundError('coupon');
    this.emitUpdate(communityId);
  }

  markCouponUsed(member: MemberPrincipal, couponId: string): Promise<CouponUse> {
    const { communityId, userId } = member;
    const usedAt = this.clock.getNow();
    return this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, member);
      const coupon = await repository.incrementUseCount(transaction, { communityId, couponId });
      if (!coupon) throw createNotFoundError('coupon');
      if (isCouponExpired(coupon, usedAt)) {
        throw createConflictError('coupon_expired', 'This coupon has expired');
      }
      const isFirstUse = await repository.insertCouponUse(transaction, {
        couponId,
        userId,
        usedAt,
      });
      if (!isFirstUse) {
        throw createConflictError('coupon_already_used', 'You’ve already used this coupon');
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

  private emitUpdate(communityId: string): void {
    this.userSockets.emitToCommunity(communityId, 'perks:update', { communityId });
  }
}
