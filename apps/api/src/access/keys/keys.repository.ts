import type { PageQuery } from '@foyer/contracts/common';
import type { CommunityKey, KeyOpening } from '@foyer/contracts/keys';
import { and, desc, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { getCursorParameters, isBeforeCursor } from '#platform/database/pagination';
import {
  createRowPlaceholders,
  createValuePlaceholder,
} from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { prepareQueryVariants } from '#platform/database/untyped-prepare-query-variants';
import { accessEvents } from '../access-events/access-events.tables';
import { doors } from '../doors/doors.tables';
import { isKeyValid, type KeyRow, type KeyWithoutSecrets, sharedKeys } from './keys.tables';

export type NewKey = Omit<KeyRow, 'validUntil'>;

/** A key as its issuer or as a manager of its community may address it. */
export type KeyFilter = { keyId: string } & ({ membershipId: string } | { communityId: string });

type CommunityKeyRow = KeyWithoutSecrets &
  Pick<CommunityKey, 'issuerName' | 'unitLabel' | 'unitBuilding'>;
type KeyOpeningRow = Omit<KeyOpening, 'at'> & { at: Date };

const isOfMembership = eq(sharedKeys.membershipId, sql.placeholder('membershipId'));
const isOfCommunity = eq(sharedKeys.communityId, sql.placeholder('communityId'));

const KEY_CONDITIONS = {
  key: eq(sharedKeys.id, sql.placeholder('keyId')),
  membership: isOfMembership,
  community: isOfCommunity,
};

function getConditionNames(filter: KeyFilter): (keyof typeof KEY_CONDITIONS)[] {
  return ['key', 'membershipId' in filter ? 'membership' : 'community'];
}

const insertKeyQuery = prepareQuery('insert_shared_key', (orm) =>
  orm
    .insert(sharedKeys)
    .values(createRowPlaceholders(sharedKeys))
    // The update changes nothing, but unlike DO NOTHING it returns the existing row.
    .onConflictDoUpdate({
      target: [sharedKeys.membershipId, sharedKeys.requestId],
      targetWhere: isNotNull(sharedKeys.requestId),
      set: { requestId: sql`excluded.request_id` },
    })
    .returning({
      ...getTableColumns(sharedKeys),
      previousValidKeyCount: orm.$count(sharedKeys, and(isOfMembership, isKeyValid)),
    }),
);

/** Returns the earlier key when `newKey.requestId` is repeated. */
export async function insertKey(
  executor: Executor,
  newKey: NewKey,
): Promise<KeyRow & { previousValidKeyCount: number }> {
  return getOnlyRow(await insertKeyQuery(executor).execute({ ...newKey, now: newKey.createdAt }));
}

const keyQuery = prepareQueryVariants('shared_key', KEY_CONDITIONS, (orm, condition) =>
  orm.select().from(sharedKeys).where(condition),
);

export async function findKey(executor: Executor, filter: KeyFilter): Promise<KeyRow | undefined> {
  const [row] = await keyQuery(executor, ...getConditionNames(filter)).execute(filter);
  return row;
}

const memberKeyPageQuery = prepareQuery('member_key_page', (orm) =>
  orm
    .select()
    .from(sharedKeys)
    .where(and(isOfMembership, isBeforeCursor(sharedKeys.validUntil, sharedKeys.id)))
    .orderBy(desc(sharedKeys.validUntil), desc(sharedKeys.id))
    .limit(sql.placeholder('rowLimit')),
);

export function selectMemberKeyPage(
  executor: Executor,
  membershipId: string,
  query: PageQuery,
): Promise<KeyRow[]> {
  return memberKeyPageQuery(executor).execute({ membershipId, ...getCursorParameters(query) });
}

const communityKeyPageQuery = prepareQuery('community_key_page', (orm) => {
  const { tokenHash, encryptedToken, pinHash, encryptedPin, ...columns } =
    getTableColumns(sharedKeys);
  return orm
    .select({
      ...columns,
      issuerName: users.displayName,
      unitLabel: units.label,
      unitBuilding: units.building,
    })
    .from(sharedKeys)
    .innerJoin(users, eq(users.id, sharedKeys.issuerId))
    .innerJoin(units, eq(units.id, sharedKeys.unitId))
    .where(and(isOfCommunity, isKeyValid, isBeforeCursor(sharedKeys.validUntil, sharedKeys.id)))
    .orderBy(desc(sharedKeys.validUntil), desc(sharedKeys.id))
    .limit(sql.placeholder('rowLimit'));
});

export function selectCommunityKeyPage(
  executor: Executor,
  filter: { communityId: string; now: Date },
  query: PageQuery,
): Promise<CommunityKeyRow[]> {
  return communityKeyPageQuery(executor).execute({ ...filter, ...getCursorParameters(query) });
}

const openingPageQuery = prepareQuery('key_opening_page', (orm) =>
  orm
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
        eq(accessEvents.keyId, sql.placeholder('keyId')),
        eq(accessEvents.membershipId, sql.placeholder('membershipId')),
        isBeforeCursor(accessEvents.at, accessEvents.id),
      ),
    )
    .orderBy(desc(accessEvents.at), desc(accessEvents.id))
    .limit(sql.placeholder('rowLimit')),
);

export function selectOpeningPage(
  executor: Executor,
  filter: { membershipId: string; keyId: string },
  query: PageQuery,
): Promise<KeyOpeningRow[]> {
  return openingPageQuery(executor).execute({ ...filter, ...getCursorParameters(query) });
}

const revokeKeysQuery = prepareQueryVariants('revoke_keys', KEY_CONDITIONS, (orm, condition) =>
  orm
    .update(sharedKeys)
    .set({ revokedAt: createValuePlaceholder('now') })
    .where(and(condition, isKeyValid))
    .returning(),
);

/** Returns undefined when no valid key matches `filter`. */
export async function revokeKey(
  executor: Executor,
  filter: KeyFilter,
  now: Date,
): Promise<KeyRow | undefined> {
  const query = revokeKeysQuery(executor, ...getConditionNames(filter));
  const [row] = await query.execute({ ...filter, now });
  return row;
}

export async function revokeMembershipKeys(
  executor: Executor,
  membershipId: string,
  now: Date,
): Promise<void> {
  await revokeKeysQuery(executor, 'membership').execute({ membershipId, now });
}
