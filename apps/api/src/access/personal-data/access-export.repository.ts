import { and, eq, inArray } from 'drizzle-orm';
import { accessGroupMembers, accessGroups } from '#identity/memberships/access-groups.tables';
import type { DataSubject } from '#identity/personal-data/personal-data.service';
import type { Executor } from '#platform/database/database';
import { accessEvents, isIdentifiedEvent } from '../access-events/access-events.tables';
import { doors } from '../doors/doors.tables';
import { sharedKeys } from '../keys/keys.tables';
import { issuedPins } from '../pins/pins.tables';

/** The person's own attempts, and those made with the keys that they shared. */
export function selectAccessEvents(
  { orm }: Executor,
  { communityIds, membershipIds }: DataSubject,
): Promise<object[]> {
  const { at, doorId, method, result, reason, relayStatus, keyId } = accessEvents;
  return orm
    .select({ at, doorId, doorName: doors.name, method, result, reason, relayStatus, keyId })
    .from(accessEvents)
    .innerJoin(doors, eq(doors.id, doorId))
    .where(
      and(
        inArray(accessEvents.communityId, communityIds),
        isIdentifiedEvent,
        inArray(accessEvents.membershipId, membershipIds),
      ),
    )
    .orderBy(at);
}

export function selectAccessGroups(
  { orm }: Executor,
  { membershipIds }: DataSubject,
): Promise<object[]> {
  return orm
    .select({ name: accessGroups.name })
    .from(accessGroupMembers)
    .innerJoin(accessGroups, eq(accessGroups.id, accessGroupMembers.groupId))
    .where(inArray(accessGroupMembers.membershipId, membershipIds));
}

export function selectKeys({ orm }: Executor, { membershipIds }: DataSubject): Promise<object[]> {
  return orm
    .select({
      id: sharedKeys.id,
      holderName: sharedKeys.holderName,
      doorIds: sharedKeys.doorIds,
      startsAt: sharedKeys.startsAt,
      endsAt: sharedKeys.endsAt,
      weeklyHours: sharedKeys.weeklyHours,
      singleUse: sharedKeys.singleUse,
      delivery: sharedKeys.delivery,
      createdAt: sharedKeys.createdAt,
      usedAt: sharedKeys.usedAt,
      revokedAt: sharedKeys.revokedAt,
    })
    .from(sharedKeys)
    .where(inArray(sharedKeys.membershipId, membershipIds))
    .orderBy(sharedKeys.createdAt);
}

export function selectPersonalPins(
  { orm }: Executor,
  { membershipIds }: DataSubject,
): Promise<object[]> {
  return orm
    .select({ createdAt: issuedPins.createdAt })
    .from(issuedPins)
    .where(inArray(issuedPins.membershipId, membershipIds));
}
