import type { PageQuery } from '@foyer/contracts/common';
import type { CommunityKey, KeyOpening } from '@foyer/contracts/keys';
import { and, count, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { accessEvents } from '../access-events/access-events.tables';
import type { Executor, Transaction } from '../database/database';
import { getOnlyRow } from '../database/get-only-row';
import { getCursorParameters, isBeforeCursor } from '../database/pagination';
import { createRowPlaceholders } from '../database/placeholders';
import { prepareQuery } from '../database/prepare-query';
import { doors } from '../doors/doors.tables';
import { isCurrentMembership, memberships } from '../memberships/memberships.tables';
import { units } from '../units/units.tables';
import { users } from '../users/users.tables';
import { isKeyValid, type KeyRow, sharedKeys } from './keys.tables';

type CommunityKeyRow = KeyRow & Pick<CommunityKey, 'issuerName' | 'unitLabel' | 'unitBuilding'>;
type KeyOpeningRow = Omit<KeyOpening, 'at'> & { at: Date };

const isOfMembership = eq(sharedKeys.membershipId, sql.placeholder('membershipId'));

const lockMembershipQuery = prepareQuery('lock_key_issuer', (orm) =>
  orm
    .select({ id: memberships.id })
    .from(memberships)
    .where(and(eq(memberships.id, sql.placeholder('membershipId')), isCurrentMembership))
    .for('no key update'),
);

/** Serializes a member's key creations and move-out. Returns false if the membership has ended. */
export async function lockMembership(
  transaction: Transaction,
  membershipId: string,
): Promise<boolean> {
  const rows = await lockMembershipQuery(transaction).execute({ membershipId });
  return rows.length === 1;
}

const validKeyCountQuery = prepareQuery('valid_key_count', (orm) =>
  orm.select({ keyCount: count() }).from(sharedKeys).where(and(isOfMembership, isKeyValid)),
);

export async function countValidKeys(
  executor: Executor,
  membershipId: string,
  now: Date,
): Promise<number> {
  return getOnlyRow(await validKeyCountQuery(executor).execute({ membershipId, now })).keyCount;
}

const insertKeyQuery = prepareQuery('insert_shared_key', (orm) =>
  orm.insert(sharedKeys).values(createRowPlaceholders(sharedKeys)).returning(),
);

export async function insertKey(
  executor: Executor,
  values: Omit<KeyRow, 'validUntil'>,
): Promise<KeyRow> {
  return getOnlyRow(await insertKeyQuery(executor).execute(values));
}

const memberKeyQuery = prepareQuery('member_key', (orm) =>
  orm
    .select()
    .from(sharedKeys)
    .where(and(eq(sharedKeys.id, sql.placeholder('keyId')), isOfMembership)),
);

export async function findMemberKey(
  executor: Executor,
  membershipId: string,
  keyId: string,
): Promise<KeyRow | undefined> {
  const [row] = await memberKeyQuery(executor).execute({ membershipId, keyId });
  return row;
}

export async function findCommunityKey(
  { orm }: Executor,
  communityId: string,
  keyId: string,
): Promise<KeyRow | undefined> {
  const [row] = await orm
    .select()
    .from(sharedKeys)
    .where(and(eq(sharedKeys.id, keyId), eq(sharedKeys.communityId, communityId)));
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

const communityKeyPageQuery = prepareQuery('community_key_page', (orm) =>
  orm
    .select({
      ...getTableColumns(sharedKeys),
      issuerName: users.displayName,
      unitLabel: units.label,
      unitBuilding: units.building,
    })
    .from(sharedKeys)
    .innerJoin(users, eq(users.id, sharedKeys.issuerId))
    .innerJoin(units, eq(units.id, sharedKeys.unitId))
    .where(
      and(
        eq(sharedKeys.communityId, sql.placeholder('communityId')),
        isKeyValid,
        isBeforeCursor(sharedKeys.validUntil, sharedKeys.id),
      ),
    )
    .orderBy(desc(sharedKeys.validUntil), desc(sharedKeys.id))
    .limit(sql.placeholder('rowLimit')),
);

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

function revokeValidKeys({ orm }: Executor, condition: SQL, now: Date): Promise<KeyRow[]> {
  return orm
    .update(sharedKeys)
    .set({ revokedAt: now })
    .where(and(condition, isKeyValid))
    .returning()
    .execute({ now });
}

async function selectKey({ orm }: Executor, keyId: string): Promise<KeyRow> {
  return getOnlyRow(await orm.select().from(sharedKeys).where(eq(sharedKeys.id, keyId)));
}

/** Returns the key's row, which is unchanged if the key had already ended. */
export async function revokeKey(executor: Executor, keyId: string, now: Date): Promise<KeyRow> {
  const [revokedRow] = await revokeValidKeys(executor, eq(sharedKeys.id, keyId), now);
  return revokedRow ?? selectKey(executor, keyId);
}

export async function revokeMembershipKeys(
  executor: Executor,
  membershipId: string,
  now: Date,
): Promise<void> {
  await revokeValidKeys(executor, eq(sharedKeys.membershipId, membershipId), now);
}
