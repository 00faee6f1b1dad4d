import type { MemberAccess } from '@foyer/contracts/door-access';
import { and, desc, eq, gt } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import { memberSelection } from '#identity/memberships/member-selection';
import { memberships } from '#identity/memberships/memberships.tables';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import { accessEvents } from '../access-events/access-events.tables';
import { doors } from '../doors/doors.tables';
import type { ZonedKey } from './key-use.repository';
import { sharedKeys } from './keys.tables';

/** The bearer of a key's token or PIN, in any state of the key. */
export interface KeyHolder extends ZonedKey {
  /** The issuer's current rights, or null for a pass. */
  issuer: MemberAccess | null;
}

export interface KeyHolderPrincipal extends KeyHolder {
  issuerName: string | null;
}

const holderByTokenQuery = prepareQuery(
  'key_holder_by_token',
  (orm, getPlaceholder: PlaceholderFactory<{ tokenHash: string }>) =>
    orm
      .select({
        key: sharedKeys,
        timeZone: communities.timezone,
        issuer: memberSelection,
        issuerName: users.displayName,
      })
      .from(sharedKeys)
      .innerJoin(communities, eq(communities.id, sharedKeys.communityId))
      .leftJoin(memberships, eq(memberships.id, sharedKeys.membershipId))
      .leftJoin(users, eq(users.id, memberships.userId))
      .where(eq(sharedKeys.tokenHash, getPlaceholder('tokenHash'))),
);

export async function findHolderByToken(
  executor: Executor,
  tokenHash: string,
): Promise<KeyHolderPrincipal | undefined> {
  const [holder] = await holderByTokenQuery(executor, { tokenHash });
  return holder;
}

const latestEntryQuery = prepareQuery(
  'latest_key_entry',
  (orm, getPlaceholder: PlaceholderFactory<{ keyId: string; after: Date }>) =>
    orm
      .select({ doorName: doors.name, at: accessEvents.at })
      .from(accessEvents)
      .innerJoin(doors, eq(doors.id, accessEvents.doorId))
      .where(
        and(
          eq(accessEvents.keyId, getPlaceholder('keyId')),
          gt(accessEvents.at, getPlaceholder('after')),
          eq(accessEvents.relayStatus, 'pulsed'),
        ),
      )
      .orderBy(desc(accessEvents.at), desc(accessEvents.id))
      .limit(1),
);

export async function findLatestEntry(
  executor: Executor,
  keyId: string,
  after: Date,
): Promise<{ doorName: string; at: Date } | undefined> {
  const [entry] = await latestEntryQuery(executor, { keyId, after });
  return entry;
}
