import { and, eq, inArray, isNotNull, notExists, sql } from 'drizzle-orm';
import { accessEvents } from '#access/access-events/access-events.tables';
import {
  heldNames,
  incidentHolds,
  isEventOfHold,
  isWithinHold,
} from '#access/access-events/incident-holds.tables';
import { sharedKeys } from '#access/keys/keys.tables';
import { kiosks } from '#access/kiosks/kiosks.tables';
import { memberships } from '#identity/memberships/memberships.tables';
import type { DataSubject } from '#identity/personal-data/personal-data.service';
import { units } from '#identity/units/units.tables';
import type { HeldPhotoSelection } from '#photos/photo-erasure.repository';
import type { Executor } from '#platform/database/database';
import { type VisitRow, visits } from '../visits/visits.tables';

export interface HeldVisit {
  visit: VisitRow;
  kioskName: string;
  unit: { label: string; building: string } | null;
}

const isVisitOfHold = isWithinHold(kiosks.doorId, visits.startedAt);

export function buildHeldPhotoSelection(
  { orm }: Executor,
  communityId: string,
): HeldPhotoSelection {
  const isInCommunity = eq(kiosks.communityId, communityId);
  return {
    uploaderIds: orm.select({ id: kiosks.id }).from(kiosks).where(isInCommunity),
    heldPhotoIds: orm
      .select({ id: visits.photoId })
      .from(visits)
      .innerJoin(kiosks, eq(kiosks.id, visits.kioskId))
      .innerJoin(incidentHolds, isVisitOfHold)
      .where(and(isInCommunity, isNotNull(visits.photoId))),
  };
}

export function selectHeldVisits({ orm }: Executor, holdId: string): Promise<HeldVisit[]> {
  return orm
    .select({
      visit: visits,
      kioskName: kiosks.name,
      unit: { label: units.label, building: units.building },
    })
    .from(visits)
    .innerJoin(kiosks, eq(kiosks.id, visits.kioskId))
    .innerJoin(incidentHolds, isVisitOfHold)
    .leftJoin(units, eq(units.id, visits.unitId))
    .where(eq(incidentHolds.id, holdId))
    .orderBy(visits.startedAt, visits.id);
}

/** Copies the names of a person and their guests for each held event that shows one. */
export async function copyHeldNames(
  { orm }: Executor,
  { membershipIds }: DataSubject,
): Promise<void> {
  const name = sql<string>`coalesce(${sharedKeys.holderName}, ${memberships.nameOnRecord})`;
  const rows = orm
    .selectDistinct({
      eventId: accessEvents.id,
      communityId: accessEvents.communityId,
      name: name.as('name'),
    })
    .from(incidentHolds)
    .innerJoin(accessEvents, isEventOfHold)
    .innerJoin(memberships, eq(memberships.id, accessEvents.membershipId))
    .leftJoin(sharedKeys, eq(sharedKeys.id, accessEvents.keyId))
    .where(inArray(memberships.id, membershipIds));
  await orm.insert(heldNames).select(rows).onConflictDoNothing();
}

/** By the event's id. */
export async function selectHeldNames(
  { orm }: Executor,
  communityId: string,
): Promise<Map<string, string>> {
  const rows = await orm.select().from(heldNames).where(eq(heldNames.communityId, communityId));
  return new Map(rows.map(({ eventId, name }) => [eventId, name]));
}

export async function deleteReleasedNames({ orm }: Executor, communityId: string): Promise<void> {
  const coveringHolds = orm
    .select({ id: incidentHolds.id })
    .from(incidentHolds)
    .innerJoin(accessEvents, isEventOfHold)
    .where(eq(accessEvents.id, heldNames.eventId));
  await orm
    .delete(heldNames)
    .where(and(eq(heldNames.communityId, communityId), notExists(coveringHolds)));
}
