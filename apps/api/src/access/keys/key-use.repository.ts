import { and, eq, isNull, ne } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import { type AccessEventRow, accessEvents } from '../access-events/access-events.tables';
import { doors } from '../doors/doors.tables';
import { type KeyRow, sharedKeys } from './keys.tables';

export interface ZonedKey {
  key: KeyRow;
  /** The community's time zone, in which the key's weekly hours apply. */
  timeZone: string;
}

export interface KeyAtDoor extends ZonedKey {
  doorName: string;
}

export type KeyUse = Pick<KeyRow, 'usedAt' | 'pendingEventId'>;

const lockKeyQuery = prepareQuery(
  'lock_shared_key',
  (orm, getPlaceholder: PlaceholderFactory<{ keyId: string }>) =>
    orm
      .select()
      .from(sharedKeys)
      .where(eq(sharedKeys.id, getPlaceholder('keyId')))
      .for('no key update'),
);

/** Returns undefined for a key that was deleted with its issuer's account. */
export async function lockKey(
  transaction: Transaction,
  keyId: string,
): Promise<KeyRow | undefined> {
  const [row] = await lockKeyQuery(transaction, { keyId });
  return row;
}

const keyAtDoorQuery = prepareQuery(
  'key_at_door',
  (orm, getPlaceholder: PlaceholderFactory<{ keyId: string; doorId: string }>) =>
    orm
      .select({ key: sharedKeys, timeZone: communities.timezone, doorName: doors.name })
      .from(sharedKeys)
      .innerJoin(communities, eq(communities.id, sharedKeys.communityId))
      .innerJoin(doors, eq(doors.id, getPlaceholder('doorId')))
      .where(eq(sharedKeys.id, getPlaceholder('keyId'))),
);

export async function findKeyAtDoor(
  executor: Executor,
  keyId: string,
  doorId: string,
): Promise<KeyAtDoor | undefined> {
  const [row] = await keyAtDoorQuery(executor, { keyId, doorId });
  return row;
}

const claimSingleUseQuery = prepareQuery(
  'claim_key_use',
  (orm, getPlaceholder: PlaceholderFactory<KeyUse & { keyId: string }>) =>
    orm
      .update(sharedKeys)
      .set({ usedAt: getPlaceholder('usedAt'), pendingEventId: getPlaceholder('pendingEventId') })
      .where(
        and(
          eq(sharedKeys.id, getPlaceholder('keyId')),
          isNull(sharedKeys.usedAt),
          isNull(sharedKeys.revokedAt),
        ),
      ),
);

/** Returns false when the key is already used or revoked. */
export async function claimSingleUse(
  executor: Executor,
  keyId: string,
  keyUse: KeyUse,
): Promise<boolean> {
  const { rowCount } = await claimSingleUseQuery(executor, { ...keyUse, keyId });
  return rowCount === 1;
}

const updateUseQuery = prepareQuery(
  'update_key_use',
  (orm, getPlaceholder: PlaceholderFactory<KeyRow>) =>
    orm
      .update(sharedKeys)
      .set({
        usedAt: getPlaceholder('usedAt'),
        pendingEventId: getPlaceholder('pendingEventId'),
        arrivedAt: getPlaceholder('arrivedAt'),
      })
      .where(eq(sharedKeys.id, getPlaceholder('id'))),
);

/** Stores the key's use and arrival. `transaction` must hold the key's lock. */
export async function updateUse(transaction: Transaction, key: KeyRow): Promise<void> {
  await updateUseQuery(transaction, key);
}

const firstOpeningQuery = prepareQuery(
  'first_key_opening',
  (orm, getPlaceholder: PlaceholderFactory<{ keyId: string }>) =>
    orm
      .select()
      .from(accessEvents)
      .where(
        and(
          eq(accessEvents.keyId, getPlaceholder('keyId')),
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
  const [event] = await firstOpeningQuery(executor, { keyId });
  return event;
}
