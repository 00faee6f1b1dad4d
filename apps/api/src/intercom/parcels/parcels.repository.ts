import { and, eq, gt, inArray, isNull } from 'drizzle-orm';
import { accessEvents } from '#access/access-events/access-events.tables';
import { doors } from '#access/doors/doors.tables';
import { sharedKeys } from '#access/keys/keys.tables';
import { isActiveResidency, memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import type { Executor } from '#platform/database/database';
import { visits } from '../visits/visits.tables';
import { parcels } from './parcels.tables';

/** A visit in which a carrier's PIN has opened the door. */
export interface Delivery {
  visitId: string;
  carrierName: string;
  doorName: string;
}

export async function findDelivery(
  { orm }: Executor,
  { kioskId, requestId, after }: { kioskId: string; requestId: string; after: Date },
): Promise<Delivery | undefined> {
  const [delivery] = await orm
    .select({ visitId: visits.id, carrierName: sharedKeys.holderName, doorName: doors.name })
    .from(accessEvents)
    .innerJoin(visits, eq(visits.id, accessEvents.visitId))
    .innerJoin(sharedKeys, eq(sharedKeys.id, accessEvents.keyId))
    .innerJoin(doors, eq(doors.id, accessEvents.doorId))
    .where(
      and(
        eq(accessEvents.requestId, requestId),
        eq(accessEvents.relayStatus, 'pulsed'),
        gt(accessEvents.at, after),
        eq(visits.kioskId, kioskId),
        eq(sharedKeys.purpose, 'carrier'),
        isNull(sharedKeys.revokedAt),
      ),
    );
  return delivery;
}

export function countUnits(
  { orm }: Executor,
  communityId: string,
  unitIds: string[],
): Promise<number> {
  return orm.$count(units, and(eq(units.communityId, communityId), inArray(units.id, unitIds)));
}

/** Returns those of `unitIds` that the visit had not reported before. */
export async function insertParcels(
  { orm }: Executor,
  visitId: string,
  unitIds: string[],
): Promise<string[]> {
  const rows = await orm
    .insert(parcels)
    .values(unitIds.map((unitId) => ({ visitId, unitId })))
    .onConflictDoNothing()
    .returning();
  return rows.map(({ unitId }) => unitId);
}

export async function selectResidentIds(
  { orm }: Executor,
  unitIds: string[],
  now: Date,
): Promise<string[]> {
  const rows = await orm
    .select({ id: memberships.id })
    .from(memberships)
    .where(and(inArray(memberships.unitId, unitIds), isActiveResidency(now)));
  return rows.map(({ id }) => id);
}
