import type { PageQuery } from '@foyer/contracts/common';
import type { KeyOpening } from '@foyer/contracts/keys';
import { and, arrayContains, desc, eq, isNull, lte, not, type SQL } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { buildCursorCondition } from '#platform/database/pagination';
import { accessEvents } from '../access-events/access-events.tables';
import { doors } from '../doors/doors.tables';
import type { ZonedKey } from './key-use.repository';
import { isKeyValid, type KeyRow, sharedKeys } from './keys.tables';

export type NewKey = typeof sharedKeys.$inferInsert;

/** A key as its issuer or as a manager of its community may address it. */
type KeyFilter = { keyId: string } & ({ membershipId: string } | { communityId: string });

type KeyOpeningRow = Omit<KeyOpening, 'at'> & { at: Date };

const zonedKeySelection = { key: sharedKeys, timeZone: communities.timezone };
const isKeyCommunity = eq(communities.id, sharedKeys.communityId);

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

/** The transaction must hold the key's lock. */
export async function updateKey(
  { orm }: Transaction,
  keyId: string,
  changes: Partial<NewKey>,
): Promise<KeyRow> {
  return getOnlyRow(
    await orm.update(sharedKeys).set(changes).where(eq(sharedKeys.id, keyId)).returning(),
  );
}

export async function findKey({ orm }: Executor, filter: KeyFilter): Promise<ZonedKey | undefined> {
  const [row] = await orm
    .select(zonedKeySelection)
    .from(sharedKeys)
    .innerJoin(communities, isKeyCommunity)
    .where(buildKeyCondition(filter));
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

export function selectValidKeys(
  { orm }: Executor,
  membershipId: string,
  now: Date,
): Promise<KeyRow[]> {
  return orm
    .select()
    .from(sharedKeys)
    .where(and(eq(sharedKeys.membershipId, membershipId), isKeyValid(now)));
}

export function selectMemberKeyPage(
  { orm }: Executor,
  membershipId: string,
  { cursor, limit }: PageQuery,
): Promise<ZonedKey[]> {
  return orm
    .select(zonedKeySelection)
    .from(sharedKeys)
    .innerJoin(communities, isKeyCommunity)
    .where(
      and(
        eq(sharedKeys.membershipId, membershipId),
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

export function selectDueReminders({ orm }: Executor, now: Date): Promise<ZonedKey[]> {
  return orm
    .select(zonedKeySelection)
    .from(sharedKeys)
    .innerJoin(communities, isKeyCommunity)
    .where(and(lte(sharedKeys.remindAt, now), not(sharedKeys.isReminded)));
}

/** Returns undefined when the key has been renewed, or its reminder sent, in the meantime. */
export async function markReminded(
  { orm }: Executor,
  keyId: string,
  now: Date,
): Promise<KeyRow | undefined> {
  const [key] = await orm
    .update(sharedKeys)
    .set({ isReminded: true })
    .where(and(eq(sharedKeys.id, keyId), lte(sharedKeys.remindAt, now), not(sharedKeys.isReminded)))
    .returning();
  return key;
}

export function lockDoorKeysWithoutPin(
  { orm }: Transaction,
  { communityId, doorId }: { communityId: string; doorId: string },
  now: Date,
): Promise<KeyRow[]> {
  return orm
    .select()
    .from(sharedKeys)
    .where(
      and(
        eq(sharedKeys.communityId, communityId),
        isKeyValid(now),
        arrayContains(sharedKeys.doorIds, [doorId]),
        isNull(sharedKeys.pinHash),
      ),
    )
    .orderBy(sharedKeys.id)
    .for('no key update');
}

export async function removeKeyPin({ orm }: Executor, pinHash: string): Promise<void> {
  await orm
    .update(sharedKeys)
    .set({ pinHash: null, encryptedPin: null })
    .where(eq(sharedKeys.pinHash, pinHash));
}

export async function replaceKeyToken(
  { orm }: Executor,
  previousTokenHash: string,
  newToken: Pick<KeyRow, 'tokenHash' | 'encryptedToken'>,
): Promise<void> {
  await orm.update(sharedKeys).set(newToken).where(eq(sharedKeys.tokenHash, previousTokenHash));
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
