import type { PageQuery } from '@foyer/contracts/common';
import type { EntryPhoto } from '@foyer/contracts/entry-photos';
import { ENTRY_PHOTO_RETENTION_DAYS } from '@foyer/contracts/visits';
import { subDays } from 'date-fns/subDays';
import { and, between, desc, eq, gt, gte, isNotNull, not, or, type SQL, sql } from 'drizzle-orm';
import { accessEvents } from '#access/access-events/access-events.tables';
import { sharedKeys } from '#access/keys/keys.tables';
import { kiosks } from '#access/kiosks/kiosks.tables';
import { memberships } from '#identity/memberships/memberships.tables';
import { buildLatestMembershipId, buildNameOnRecord } from '#identity/memberships/name-on-record';
import { units } from '#identity/units/units.tables';
import { photos } from '#photos/photos.tables';
import type { Executor } from '#platform/database/database';
import { buildCursorCondition } from '#platform/database/pagination';
import { type VisitRow, visits } from '../visits/visits.tables';
import { type PhotoRecallRow, photoRecalls } from './entry-photos.tables';

export type NewRecall = Omit<PhotoRecallRow, 'id'>;

export type RecalledVisit = Pick<VisitRow, 'photoId' | 'startedAt'> &
  Omit<EntryPhoto, 'photoUrl' | 'thumbnailUrl' | 'startedAt'>;

interface RecallLogRow
  extends Pick<PhotoRecallRow, 'id' | 'kioskId' | 'rangeStart' | 'rangeEnd' | 'recalledAt'> {
  managerMembershipId: string;
  managerName: string;
  kioskName: string;
}

/** The deletion job runs hourly, and a photo past its retention must not be returned before it. */
function isRecallable(now: Date): SQL | undefined {
  const isWithinRetention = gte(visits.startedAt, subDays(now, ENTRY_PHOTO_RETENTION_DAYS));
  return and(not(visits.isAnonymized), or(isWithinRetention, eq(photos.isHeld, true)));
}

function selectVisits(
  { orm }: Executor,
  condition: SQL | undefined,
  now: Date,
  limit: number,
): Promise<RecalledVisit[]> {
  const openerName = sql<
    string | null
  >`coalesce(${memberships.nameOnRecord}, ${sharedKeys.holderName})`;
  const firstOpening = orm
    .select({ eventId: accessEvents.id, openerName: openerName.as('opener_name') })
    .from(accessEvents)
    .leftJoin(
      memberships,
      and(eq(memberships.id, accessEvents.membershipId), isNotNull(accessEvents.userId)),
    )
    .leftJoin(sharedKeys, eq(sharedKeys.id, accessEvents.keyId))
    .where(and(eq(accessEvents.visitId, visits.id), eq(accessEvents.relayStatus, 'pulsed')))
    .orderBy(accessEvents.at)
    .limit(1)
    .as('first_opening');
  return orm
    .select({
      id: visits.id,
      kioskId: visits.kioskId,
      kioskName: kiosks.name,
      photoId: visits.photoId,
      callState: visits.callState,
      openedDoor: sql<boolean>`${visits.openedDoor} or ${isNotNull(firstOpening.eventId)}`,
      openerName: firstOpening.openerName,
      isWrongPin: visits.isWrongPin,
      startedAt: visits.startedAt,
      unit: { label: units.label, building: units.building },
    })
    .from(visits)
    .innerJoin(kiosks, eq(kiosks.id, visits.kioskId))
    .leftJoin(photos, eq(photos.id, visits.photoId))
    .leftJoin(units, eq(units.id, visits.unitId))
    .leftJoinLateral(firstOpening, sql`true`)
    .where(and(condition, isRecallable(now)))
    .orderBy(desc(visits.startedAt), desc(visits.id))
    .limit(limit);
}

export function selectVisitPage(
  executor: Executor,
  { kioskId, rangeStart, rangeEnd, recalledAt }: NewRecall,
  { cursor, limit }: PageQuery,
): Promise<RecalledVisit[]> {
  const condition = and(
    eq(visits.kioskId, kioskId),
    between(visits.startedAt, rangeStart, rangeEnd),
    buildCursorCondition(cursor, visits.startedAt, visits.id),
  );
  return selectVisits(executor, condition, recalledAt, limit + 1);
}

export async function findVisit(
  executor: Executor,
  { communityId, visitId }: { communityId: string; visitId: string },
  now: Date,
): Promise<RecalledVisit | undefined> {
  const condition = and(eq(visits.id, visitId), eq(visits.communityId, communityId));
  const [visit] = await selectVisits(executor, condition, now, 1);
  return visit;
}

/** Includes a retired kiosk, whose photos can still be recalled. */
export async function hasKiosk(
  { orm }: Executor,
  communityId: string,
  kioskId: string,
): Promise<boolean> {
  const kioskCount = await orm.$count(
    kiosks,
    and(eq(kiosks.id, kioskId), eq(kiosks.communityId, communityId)),
  );
  return kioskCount === 1;
}

export async function insertRecall({ orm }: Executor, recall: NewRecall): Promise<void> {
  await orm.insert(photoRecalls).values(recall);
}

/** Whether the log has the same manager, kiosk and range after `since`. */
export async function hasEqualRecall(
  { orm }: Executor,
  recall: NewRecall,
  since: Date,
): Promise<boolean> {
  const rows = await orm
    .select({ id: photoRecalls.id })
    .from(photoRecalls)
    .where(
      and(
        eq(photoRecalls.communityId, recall.communityId),
        gt(photoRecalls.recalledAt, since),
        eq(photoRecalls.userId, recall.userId),
        eq(photoRecalls.kioskId, recall.kioskId),
        eq(photoRecalls.rangeStart, recall.rangeStart),
        eq(photoRecalls.rangeEnd, recall.rangeEnd),
      ),
    )
    .limit(1);
  return rows.length > 0;
}

export function selectRecallPage(
  { orm }: Executor,
  communityId: string,
  query: PageQuery,
): Promise<RecallLogRow[]> {
  return orm
    .select({
      id: photoRecalls.id,
      kioskId: kiosks.id,
      managerMembershipId: buildLatestMembershipId(photoRecalls.userId, photoRecalls.communityId),
      managerName: buildNameOnRecord(photoRecalls.userId, photoRecalls.communityId),
      kioskName: kiosks.name,
      rangeStart: photoRecalls.rangeStart,
      rangeEnd: photoRecalls.rangeEnd,
      recalledAt: photoRecalls.recalledAt,
    })
    .from(photoRecalls)
    .innerJoin(kiosks, eq(kiosks.id, photoRecalls.kioskId))
    .where(
      and(
        eq(photoRecalls.communityId, communityId),
        buildCursorCondition(query.cursor, photoRecalls.recalledAt, photoRecalls.id),
      ),
    )
    .orderBy(desc(photoRecalls.recalledAt), desc(photoRecalls.id))
    .limit(query.limit + 1);
}
