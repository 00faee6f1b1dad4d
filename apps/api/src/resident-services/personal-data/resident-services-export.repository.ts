import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { DataSubject } from '#identity/personal-data/personal-data.service';
import type { Executor } from '#platform/database/database';
import { coupons, couponUses } from '../coupons/coupons.tables';
import { eventCheckIns } from '../event-check-ins/event-check-ins.tables';
import { notices } from '../notices/notices.tables';
import { pointsEntries } from '../points/points.tables';
import { redemptions } from '../rewards/rewards.tables';
import { ticketRatings } from '../ticket-ratings/ticket-ratings.tables';
import { ticketEntries, tickets } from '../tickets/tickets.tables';

/** A ticket that staff filed may be about someone else's unit. */
function isOwnTicket(membershipIds: string[]): SQL | undefined {
  return and(inArray(tickets.membershipId, membershipIds), eq(tickets.isFiledByStaff, false));
}

export function selectTickets(
  { orm }: Executor,
  { membershipIds }: DataSubject,
): Promise<{ photoIds: string[] }[]> {
  const { id, category, description, photoIds, permissionToEnter, state, createdAt } = tickets;
  const { score, comment, ratedAt } = ticketRatings;
  return orm
    .select({
      id,
      createdAt,
      category,
      description,
      photoIds,
      permissionToEnter,
      state,
      rating: { score, comment, ratedAt },
    })
    .from(tickets)
    .leftJoin(ticketRatings, eq(ticketRatings.ticketId, id))
    .where(isOwnTicket(membershipIds))
    .orderBy(createdAt);
}

/** The timelines of the person's tickets, without internal comments or the names of staff. */
export function selectTicketEntries(
  { orm }: Executor,
  { userId, membershipIds }: DataSubject,
): Promise<object[]> {
  const { ticketId, at, state, body, authorId } = ticketEntries;
  return orm
    .select({ ticketId, at, state, body, isOwn: eq(authorId, userId) })
    .from(ticketEntries)
    .innerJoin(tickets, eq(tickets.id, ticketId))
    .where(and(isOwnTicket(membershipIds), eq(ticketEntries.isInternal, false)))
    .orderBy(ticketEntries.sequenceNumber);
}

export function selectPointsEntries(
  { orm }: Executor,
  { membershipIds }: DataSubject,
): Promise<object[]> {
  const { at, delta, reason, description } = pointsEntries;
  return orm
    .select({ at, delta, reason, description })
    .from(pointsEntries)
    .where(inArray(pointsEntries.membershipId, membershipIds))
    .orderBy(at);
}

export function selectRedemptions(
  { orm }: Executor,
  { membershipIds }: DataSubject,
): Promise<object[]> {
  const { rewardTitle, pointsCost, redeemedAt, handedOverAt } = redemptions;
  return orm
    .select({ rewardTitle, pointsCost, redeemedAt, handedOverAt })
    .from(redemptions)
    .where(inArray(redemptions.membershipId, membershipIds))
    .orderBy(redeemedAt);
}

export function selectCouponUses(
  { orm }: Executor,
  { userId, communityIds }: DataSubject,
): Promise<object[]> {
  return orm
    .select({ businessName: coupons.businessName, title: coupons.title, usedAt: couponUses.usedAt })
    .from(couponUses)
    .innerJoin(coupons, eq(coupons.id, couponUses.couponId))
    .where(and(eq(couponUses.userId, userId), inArray(coupons.communityId, communityIds)))
    .orderBy(couponUses.usedAt);
}

export function selectEventCheckIns(
  { orm }: Executor,
  { userId, communityIds }: DataSubject,
): Promise<object[]> {
  return orm
    .select({ eventTitle: notices.title, checkedInAt: eventCheckIns.checkedInAt })
    .from(eventCheckIns)
    .innerJoin(notices, eq(notices.id, eventCheckIns.noticeId))
    .where(and(eq(eventCheckIns.userId, userId), inArray(notices.communityId, communityIds)))
    .orderBy(eventCheckIns.checkedInAt);
}
