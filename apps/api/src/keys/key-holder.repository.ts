import type { DoorAccessSubject } from '@foyer/contracts/door-access';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { createValuePlaceholder } from '../database/placeholders';
import { prepareQuery } from '../database/prepare-query';
import { memberships } from '../memberships/memberships.tables';
import { units } from '../units/units.tables';
import { users } from '../users/users.tables';
import { type KeyRow, sharedKeys } from './keys.tables';

/** The bearer of a key's token, in any state of the key, with the issuer's current rights. */
export interface KeyHolderPrincipal {
  key: KeyRow;
  issuer: DoorAccessSubject & { unitId: string; displayName: string };
}

type KeyUse = { keyId: string; eventId: string; usedAt: Date };

const hasKeyId = eq(sharedKeys.id, sql.placeholder('keyId'));

const keyHolderQuery = prepareQuery('key_holder', (orm) =>
  orm
    .select({
      key: sharedKeys,
      issuer: {
        communityId: memberships.communityId,
        role: memberships.role,
        unitId: units.id,
        building: units.building,
        displayName: users.displayName,
      },
    })
    .from(sharedKeys)
    .innerJoin(memberships, eq(memberships.id, sharedKeys.membershipId))
    .innerJoin(units, eq(units.id, sharedKeys.unitId))
    .innerJoin(users, eq(users.id, sharedKeys.issuerId))
    .where(eq(sharedKeys.tokenHash, sql.placeholder('tokenHash'))),
);

export async function findKeyHolder(
  executor: Executor,
  tokenHash: string,
): Promise<KeyHolderPrincipal | undefined> {
  const [holder] = await keyHolderQuery(executor).execute({ tokenHash });
  return holder;
}

const claimUseQuery = prepareQuery('claim_key_use', (orm) =>
  orm
    .update(sharedKeys)
    .set({
      usedAt: createValuePlaceholder('usedAt'),
      pendingEventId: createValuePlaceholder('eventId'),
    })
    .where(and(hasKeyId, isNull(sharedKeys.usedAt), isNull(sharedKeys.revokedAt))),
);

/** Returns false when the key is already used or revoked. */
export async function claimUse(executor: Executor, keyUse: KeyUse): Promise<boolean> {
  const { rowCount } = await claimUseQuery(executor).execute(keyUse);
  return rowCount === 1;
}

const confirmUseQuery = prepareQuery('confirm_key_use', (orm) =>
  orm
    .update(sharedKeys)
    .set({ usedAt: createValuePlaceholder('usedAt'), pendingEventId: null })
    .where(and(hasKeyId, eq(sharedKeys.singleUse, true)))
    .returning(),
);

/** It does not require the claim, because a late report can correct an event that released it. */
export async function confirmUse(executor: Executor, keyUse: KeyUse): Promise<KeyRow | undefined> {
  const [row] = await confirmUseQuery(executor).execute(keyUse);
  return row;
}

/** Returns undefined unless the event holds the claim. */
export async function releaseUse(
  { orm }: Executor,
  { keyId, eventId }: KeyUse,
): Promise<KeyRow | undefined> {
  const [row] = await orm
    .update(sharedKeys)
    .set({ usedAt: null, pendingEventId: null })
    .where(and(eq(sharedKeys.id, keyId), eq(sharedKeys.pendingEventId, eventId)))
    .returning();
  return row;
}
