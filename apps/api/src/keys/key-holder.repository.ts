import type { DoorAccessSubject } from '@foyer/contracts/door-access';
import { type Column, eq, sql } from 'drizzle-orm';
import { communities } from '../communities/communities.tables';
import type { Executor } from '../database/database';
import { prepareQuery } from '../database/prepare-query';
import { memberships } from '../memberships/memberships.tables';
import { units } from '../units/units.tables';
import { users } from '../users/users.tables';
import type { ZonedKey } from './key-use.repository';
import { sharedKeys } from './keys.tables';

/** The bearer of a key's token or PIN, in any state of the key, with the issuer's current rights. */
export interface KeyHolderPrincipal extends ZonedKey {
  issuer: DoorAccessSubject & { unitId: string; displayName: string };
}

type HolderLookup = (executor: Executor, hash: string) => Promise<KeyHolderPrincipal | undefined>;

function createHolderLookup(queryName: string, hashColumn: Column): HolderLookup {
  const holderQuery = prepareQuery(queryName, (orm) =>
    orm
      .select({
        key: sharedKeys,
        timeZone: communities.timezone,
        issuer: {
          communityId: memberships.communityId,
          role: memberships.role,
          unitId: units.id,
          building: units.building,
          displayName: users.displayName,
        },
      })
      .from(sharedKeys)
      .innerJoin(communities, eq(communities.id, sharedKeys.communityId))
      .innerJoin(memberships, eq(memberships.id, sharedKeys.membershipId))
      .innerJoin(units, eq(units.id, sharedKeys.unitId))
      .innerJoin(users, eq(users.id, sharedKeys.issuerId))
      .where(eq(hashColumn, sql.placeholder('hash'))),
  );
  return async (executor, hash) => {
    const [holder] = await holderQuery(executor).execute({ hash });
    return holder;
  };
}

export const findKeyHolder = createHolderLookup('key_holder', sharedKeys.tokenHash);
export const findPinHolder = createHolderLookup('pin_holder', sharedKeys.pinHash);
