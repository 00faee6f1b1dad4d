import { randomUUID } from 'node:crypto';
import { PhotosService } from '@foyer/api/photos/photos.service';
import { CouponsService } from '@foyer/api/resident-services/coupons/coupons.service';
import { AdjustmentsService } from '@foyer/api/resident-services/points/adjustments.service';
import { ClaimsService } from '@foyer/api/resident-services/rewards/claims.service';
import { RedemptionsService } from '@foyer/api/resident-services/rewards/redemptions.service';
import { RewardsService } from '@foyer/api/resident-services/rewards/rewards.service';
import type { CreateCouponInput } from '@foyer/contracts/coupons';
import type { CreateRewardInput } from '@foyer/contracts/rewards';
import { fromWallClock, toWallClock } from '@foyer/contracts/wall-clock';
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { subDays } from 'date-fns/subDays';
import { drawSamplePicture, type PictureName } from './sample-pictures';
import type { SeedContext } from './seed-context';

const RESIDENT_NAMES = ['ana', 'marco', 'priya'] as const;
type ResidentName = (typeof RESIDENT_NAMES)[number];

interface SeededCoupon extends Omit<CreateCouponInput, 'expiresAt'> {
  expiryDayOffset: number;
  picture?: PictureName;
  usedBy: ResidentName[];
}

interface SeededReward extends CreateRewardInput {
  redeemedBy: ResidentName[];
  isHandedOver?: boolean;
  picture?: PictureName;
}

const COUPONS: SeededCoupon[] = [
  {
    businessName: 'Lakeside Cinema',
    title: 'Two tickets for the price of one',
    pointsOnUse: 30,
    expiryDayOffset: -2,
    usedBy: ['ana', 'priya'],
  },
  {
    businessName: 'Spoke & Chain',
    title: 'Free bike safety check',
    pointsOnUse: 40,
    expiryDayOffset: 60,
    usedBy: ['ana'],
  },
  {
    businessName: 'Fold Laundry',
    title: '$10 off your first pickup',
    details: 'For orders of $25 or more.',
    code: 'FOLD10',
    pointsOnUse: 20,
    expiryDayOffset: 30,
    usedBy: ['marco'],
  },
  {
    businessName: 'Juniper Coffee',
    title: '20% off any drink',
    details: 'Weekdays before 11 AM, at the shop on the corner.',
    code: 'JUNIPER20',
    picture: 'coffee',
    pointsOnUse: 50,
    expiryDayOffset: 14,
    usedBy: ['marco', 'priya'],
  },
];

const REWARDS: SeededReward[] = [
  {
    title: 'Canvas tote bag',
    pointsCost: 40,
    stock: 2,
    redeemedBy: ['ana', 'marco'],
    isHandedOver: true,
  },
  { title: 'Rooftop lounge for an evening', pointsCost: 500, stock: 8, redeemedBy: [] },
  { title: 'Guest parking for a weekend', pointsCost: 150, stock: 4, redeemedBy: ['priya'] },
  {
    title: '$10 Juniper Coffee gift card',
    pointsCost: 100,
    stock: 25,
    picture: 'coffee',
    redeemedBy: ['ana'],
  },
];

async function uploadPicture({ app, members }: SeedContext, name: PictureName): Promise<string> {
  return app
    .get(PhotosService)
    .storePhoto(members.manager.membershipId, await drawSamplePicture(name));
}

async function seedWelcomePoints({ app, members }: SeedContext): Promise<void> {
  for (const name of RESIDENT_NAMES) {
    await app.get(AdjustmentsService).adjustPoints(members.manager, {
      requestId: randomUUID(),
      membershipId: members[name].membershipId,
      delta: 200,
      note: 'Welcome gift',
    });
  }
}

async function seedCoupons(context: SeedContext, now: Date): Promise<void> {
  const { app, clock, community, members } = context;
  const coupons = app.get(CouponsService);
  const endOfToday = endOfDay(toWallClock(now, community.timezone));
  for (const { expiryDayOffset, usedBy, picture, ...fields } of COUPONS) {
    clock.advanceBy({ days: 2 });
    const endOfLastDay = addDays(endOfToday, expiryDayOffset);
    const expiresAt = fromWallClock(endOfLastDay, community.timezone).toISOString();
    const pictureId = picture && (await uploadPicture(context, picture));
    const { id } = await coupons.createCoupon(members.manager, { ...fields, expiresAt, pictureId });
    for (const name of usedBy) await coupons.markCouponUsed(members[name], id);
  }
}

async function seedRewards(context: SeedContext): Promise<void> {
  const { app, clock, members } = context;
  const redemptions = app.get(RedemptionsService);
  for (const { redeemedBy, isHandedOver, picture, ...fields } of REWARDS) {
    clock.advanceBy({ days: 1 });
    const pictureId = picture && (await uploadPicture(context, picture));
    const reward = await app
      .get(RewardsService)
      .createReward(members.manager, { ...fields, pictureId });
    for (const name of redeemedBy) {
      const request = { requestId: randomUUID() };
      const { id } = await redemptions.redeemReward(members[name], reward.id, request);
      if (isHandedOver) await app.get(ClaimsService).markHandedOver(members.manager, id);
    }
  }
}

export async function seedPerks(context: SeedContext): Promise<void> {
  const now = context.clock.getNow();
  context.clock.setTime(subDays(now, 13));
  await seedWelcomePoints(context);
  await seedCoupons(context, now);
  await seedRewards(context);
}
