import type { DoorAccessSubject } from '@foyer/contracts/door-access';
import { eq, sql } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import { memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import { prepareQueryVariants } from '#platform/database/untyped-prepare-query-variants';
import type { ZonedKey } from './key-use.repository';
import { sharedKeys } from './keys.tables';

/** The bearer of a key's token or PIN, in any state of the key, with the issuer's current rights. */
export interface KeyHolderPrincipal extends ZonedKey {
  issuer: DoorAccessSubject & { unitId: string; displayName: string };
}

const HASH_CONDITIONS = {
  token: eq(sharedKeys.tokenHash, sql.placeholder('hash')),
  pin: eq(sharedKeys.pinHash, sql.placeholder('hash')),
};

const holderQuery = prepareQueryVariants('key_holder', HASH_CONDITIONS, (orm, condition) =>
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
    .where(condition),
);

export async function findKeyHolder(
  executor: Executor,
  secretKind: keyof typeof HASH_CONDITIONS,
  hash: string,
): Promise<KeyHolderPrincipal | undefined> {
  const [holder] = await holderQuery(executor, secretKind).execute({ hash });
  return holder;
}
