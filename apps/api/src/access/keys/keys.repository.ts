import type { PageQuery } from '@foyer/contracts/common';
import type { CommunityKey, KeyOpening } from '@foyer/contracts/keys';
import { and, desc, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import { memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { buildCursorCondition } from '#platform/database/pagination';
import { accessEvents } from '../access-events/access-events.tables';
import { doors } from '../doors/doors.tables';
import { isKeyValid, type KeyRow, type KeyWithoutSecrets, sharedKeys } from './keys.tables';

export type NewKey = typeof sharedKeys.$inferInsert;

/** A key as its issuer or as a manager of its community may address it. */
export type KeyFilter = { keyId: string } & ({ membershipId: string } | { communityId: string });

type CommunityKeyRow = KeyWithoutSecrets &
  Pick<CommunityKey, 'issuerName' | 'unitLabel' | 'unitBuilding'>;
type KeyOpeningRow = Omit<KeyOpening, 'at'> & { at: Date };

function buildKeyCondition(filter: KeyFilter): SQL | undefined {
  return and(
    eq(sharedKeys.id, filter.keyId),
    'membershipId' in filter
      ? eq(sharedKeys.membershipId, filter.membershipId)
      : eq(sharedKeys.communityId, filter.communityId),
  );
}

export async function insertKey({ orm }: Executor, newKey: NewKey): Promise<KeyRow> {
  return getOnlyRow(await orm.insert(sharedKeys).values(newKey).returning());
}

export async function findKey({ orm }: Executor, filter: KeyFilter): Promise<KeyRow | undefined> {
  const [row] = await orm.select().from(sharedKeys).where(buildKeyCondition(filter));
  return row;
}

export async function findKeyByRequestId(
  { orm }: Executor,
  membershipId: string,
  requestId: string,
): Promise<KeyRow | undefined> {
  const [row] = await orm
    .select()
    .from(sharedKeys)
    .where(and(eq(sharedKeys.membershipId, membershipId), eq(sharedKeys.requestId, requestId)));
  return row;
}

export function countValidKeys(
  { orm }: Executor,
  membershipId: string,
  now: Date,
): Promise<number> {
  return orm.$count(sharedKeys, and(eq(sharedKeys.membershipId, membershipId), isKeyValid(now)));
}

export function selectMemberKeyPage(
  { orm }: Executor,
  membershipId: string,
  { cursor, limit }: PageQuery,
): Promise<KeyRow[]> {
  return orm
    .select()
    .from(sharedKeys)
    .where(
      and(
        eq(sharedKeys.membershipId, membershipId),
        buildCursorCondition(cursor, sharedKeys.validUntil, sharedKeys.id),
      ),
    )
    .orderBy(desc(sharedKeys.validUntil), desc(sharedKeys.id))
    .limit(limit + 1);
}

export function selectCommunityKeyPage(
  { orm }: Executor,
  { communityId, now }: { communityId: string; now: Date },
  { cursor, limit }: PageQuery,
): Promise<CommunityKeyRow[]> {
  const { tokenHash, encryptedToken, pinHash, encryptedPin, ...columns } =
    getTableColumns(sharedKeys);
  return orm
    .select({
      ...columns,
      issuerName: memberships.nameOnRecord,
      unitLabel: units.label,
      unitBuilding: units.building,
    })
    .from(sharedKeys)
    .innerJoin(memberships, eq(memberships.id, sharedKeys.membershipId))
    .innerJoin(units, eq(units.id, sharedKeys.unitId))
    .where(
      and(
        eq(sharedKeys.communityId, communityId),
        isKeyValid(now),
        buildCursorCondition(cursor, sharedKeys.validUntil, sharedKeys.id),
      ),
    )
    .orderBy(desc(sharedKeys.validUntil), desc(sharedKeys.id))
    .limit(limit + 1);
}

export function selectOpeningPage(
  { orm }: Executor,
  { membershipId, keyId }: { membershipId: string; keyId: string },
  { cursor, limit }: PageQuery,
): Promise<KeyOpeningRow[]> {
  return orm
    .select({
      id: accessEvents.id,
      result: accessEvents.result,
      reason: accessEvents.reason,
      relayStatus: accessEvents.relayStatus,
      at: accessEvents.at,
      doorName: doors.name,
    })
    .from(accessEvents)
    .innerJoin(doors, eq(doors.id, accessEvents.doorId))
    .where(
      and(
        eq(accessEvents.keyId, keyId),
        eq(accessEvents.membershipId, membershipId),
        buildCursorCondition(cursor, accessEvents.at, accessEvents.id),
      ),
    )
    .orderBy(desc(accessEvents.at), desc(accessEvents.id))
    .limit(limit + 1);
}

/** Returns undefined when no valid key matches `filter`. */
export async function revokeKey(
  { orm }: Executor,
  filter: KeyFilter,
  now: Date,
): Promise<KeyRow | undefined> {
  const [row] = await orm
    .update(sharedKeys)
    .set({ revokedAt: now })
    .where(and(buildKeyCondition(filter), isKeyValid(now)))
    .returning();
  return row;
}

export async function updateKeyEnd(
  { orm }: Executor,
  { id, usedAt, revokedAt }: Pick<KeyRow, 'id' | 'usedAt' | 'revokedAt'>,
): Promise<void> {
  await orm
    .update(sharedKeys)
    .set({ usedAt, revokedAt, pendingEventId: null })
    .where(and(eq(sharedKeys.id, id), isNull(sharedKeys.revokedAt)));
}

export async function revokeMembershipKeys(
  { orm }: Executor,
  membershipId: string,
  now: Date,
): Promise<void> {
  await orm
    .update(sharedKeys)
    .set({ revokedAt: now })
    .where(and(eq(sharedKeys.membershipId, membershipId), isKeyValid(now)));
}

export async function transferKeys(
  { orm }: Executor,
  membershipId: string,
  unitId: string,
): Promise<void> {
  await orm.update(sharedKeys).set({ unitId }).where(eq(sharedKeys.membershipId, membershipId));
}
