import type { MemberAccess } from '@foyer/contracts/door-access';
import { type Column, eq } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import { memberSelection } from '#identity/memberships/member-selection';
import { memberships } from '#identity/memberships/memberships.tables';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import type { ZonedKey } from './key-use.repository';
import { sharedKeys } from './keys.tables';

/** The bearer of a key's token or PIN, in any state of the key, with the issuer's current rights. */
export interface KeyHolderPrincipal extends ZonedKey {
  issuer: MemberAccess & { unitId: string | null };
  issuerName: string;
}

type HolderLookup = (executor: Executor, hash: string) => Promise<KeyHolderPrincipal | undefined>;

function prepareHolderLookup(statementName: string, hashColumn: Column): HolderLookup {
  const selectHolders = prepareQuery(
    statementName,
    (orm, getPlaceholder: PlaceholderFactory<{ hash: string }>) =>
      orm
        .select({
          key: sharedKeys,
          timeZone: communities.timezone,
          issuer: memberSelection,
          issuerName: users.displayName,
        })
        .from(sharedKeys)
        .innerJoin(communities, eq(communities.id, sharedKeys.communityId))
        .innerJoin(memberships, eq(memberships.id, sharedKeys.membershipId))
        .innerJoin(users, eq(users.id, sharedKeys.issuerId))
        .where(eq(hashColumn, getPlaceholder('hash'))),
  );
  return async (executor, hash) => {
    const [holder] = await selectHolders(executor, { hash });
    return holder;
  };
}

export const findHolderByToken = prepareHolderLookup('key_holder_by_token', sharedKeys.tokenHash);
export const findHolderByPin = prepareHolderLookup('key_holder_by_pin', sharedKeys.pinHash);
