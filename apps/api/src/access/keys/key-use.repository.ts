import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import { locksMembership } from '#identity/memberships/membership-locks';
import type { Executor, Transaction } from '#platform/database/database';
import { createValuePlaceholder } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { type AccessEventRow, accessEvents } from '../access-events/access-events.tables';
import { doors } from '../doors/doors.tables';
import { type KeyRow, sharedKeys } from './keys.tables';

export interface ZonedKey {
  key: KeyRow;
  /** The community's time zone, in which the key's weekly hours apply. */
  timeZone: string;
}

export type KeyUse = Pick<KeyRow, 'usedAt' | 'pendingEventId'>;

const hasKeyId = eq(sharedKeys.id, sql.placeholder('keyId'));
const keyUseColumns = {
  usedAt: createValuePlaceholder('usedAt'),
  pendingEventId: createValuePlaceholder('pendingEventId'),
};

const lockKeyQuery = prepareQuery('lock_shared_key', (orm) =>
  orm.select().from(sharedKeys).where(hasKeyId).for('no key update'),
);

/** Returns undefined for a key that was deleted with its issuer's account. */
export async function lockKey(
  transaction: Transaction,
  keyId: string,
): Promise<KeyRow | undefined> {
  const [row] = await lockKeyQuery(transaction).execute({ keyId });
  return row;
}

const lockEventKeyQuery = prepareQuery('lock_event_key', (orm) =>
  orm
    .select({ key: sharedKeys, timeZone: communities.timezone, doorName: doors.name })
    .from(sharedKeys)
    .innerJoin(communities, eq(communities.id, sharedKeys.communityId))
    .innerJoin(doors, eq(doors.id, sql.placeholder('doorId')))
    .where(and(locksMembership, hasKeyId))
    .for('no key update', { of: sharedKeys }),
);

/** Returns undefined when the issuer's membership has ended, which also ended the key. */
export async function lockEventKey(
  transaction: Transaction,
  event: AccessEventRow,
): Promise<(ZonedKey & { doorName: string }) | undefined> {
  const [row] = await lockEventKeyQuery(transaction).execute(event);
  return row;
}

const claimSingleUseQuery = prepareQuery('claim_key_use', (orm) =>
  orm
    .update(sharedKeys)
    .set(keyUseColumns)
    .where(and(hasKeyId, isNull(sharedKeys.usedAt), isNull(sharedKeys.revokedAt))),
);

/** Returns false when the key is already used or revoked. */
export async function claimSingleUse(
  executor: Executor,
  keyId: string,
  use: KeyUse,
): Promise<boolean> {
  const { rowCount } = await claimSingleUseQuery(executor).execute({ ...use, keyId });
  return rowCount === 1;
}

const updateUseQuery = prepareQuery('update_key_use', (orm) =>
  orm
    .update(sharedKeys)
    .set({ ...keyUseColumns, arrivedAt: createValuePlaceholder('arrivedAt') })
    .where(hasKeyId),
);

/** Stores the key's use and arrival. `transaction` must hold the key's lock. */
export async function updateUse(transaction: Transaction, key: KeyRow): Promise<void> {
  await updateUseQuery(transaction).execute({ ...key, keyId: key.id });
}

const firstOpeningQuery = prepareQuery('first_key_opening', (orm) =>
  orm
    .select()
    .from(accessEvents)
    .where(
      and(
        eq(accessEvents.keyId, sql.placeholder('keyId')),
        ne(accessEvents.relayStatus, 'not_pulsed'),
      ),
    )
    .orderBy(accessEvents.at, accessEvents.id)
    .limit(1),
);

/** The key's earliest event whose relay pulsed or may have. */
export async function findFirstOpening(
  executor: Executor,
  keyId: string,
): Promise<AccessEventRow | undefined> {
  const [event] = await firstOpeningQuery(executor).execute({ keyId });
  return event;
}
