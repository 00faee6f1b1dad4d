import { type CountedPage, createCountedPageSchema } from '@foyer/contracts/common';
import {
  type Coupon,
  type CouponQuery,
  type CouponUse,
  type CreateCouponInput,
  couponQuerySchema,
  couponSchema,
  couponUseSchema,
  createCouponSchema,
  type UpdateCouponInput,
  updateCouponSchema,
} from '@foyer/contracts/coupons';
import { Body, Controller, Delete, Get, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { CouponsService } from './coupons.service';

@Controller('communities/:communityId/coupons')
export class CouponsController {
  constructor(private readonly coupons: CouponsService) {}

  @Get()
  @Endpoint({
    permission: 'perks.read',
    summary: 'List coupons, newest first',
    response: createCountedPageSchema(couponSchema),
  })
  listCoupons(
    @Principal() member: MemberPrincipal,
    @Query({ schema: couponQuerySchema }) query: CouponQuery,
  ): Promise<CountedPage<Coupon>> {
    return this.coupons.listCoupons(member, query);
  }

  @Post()
  @Endpoint({
    permission: 'perks.manage',
    summary: 'Add a coupon',
    response: couponSchema,
    status: HttpStatus.CREATED,
  })
  createCoupon(
    @Principal() manager: MemberPrincipal,
    @Body({ schema: createCouponSchema }) input: CreateCouponInput,
  ): Promise<Coupon> {
    return this.coupons.createCoupon(manager, input);
  }

  @Get(':couponId')
  @Endpoint({ permission: 'perks.read', summary: 'Get a coupon', response: couponSchema })
  getCoupon(
    @Principal() member: MemberPrincipal,
    @IdParam('couponId') couponId: string,
  ): Promise<Coupon> {
    return this.coupons.getCoupon(member, couponId);
  }

  @Patch(':couponId')
  @Endpoint({ permission: 'perks.manage', summary: 'Change a coupon', response: couponSchema })
  updateCoupon(
    @Principal() manager: MemberPrincipal,
    @IdParam('couponId') couponId: string,
    @Body({ schema: updateCouponSchema }) input: UpdateCouponInput,
  ): Promise<Coupon> {
    return this.coupons.updateCoupon(manager, couponId, input);
  }

  @Delete(':couponId')
  @Endpoint({ permission: 'perks.manage', summary: 'Remove a coupon and keep its history' })
  removeCoupon(
    @Principal() manager: MemberPrincipal,
    @IdParam('couponId') couponId: string,
  ): Promise<void> {
    return this.coupons.removeCoupon(manager, couponId);
  }

  @Post(':couponId/use')
  @Endpoint({
    permission: 'perks.use',
    summary: 'Mark a coupon used and earn its points, once',
    response: couponUseSchema,
  })
  markCouponUsed(
    @Principal() member: MemberPrincipal,
    @IdParam('couponId') couponId: string,
  ): Promise<CouponUse> {
    return this.coupons.markCouponUsed(member, couponId);
  }
}
