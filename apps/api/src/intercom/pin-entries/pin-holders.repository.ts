import type { MemberAccess } from '@foyer/contracts/door-access';
import { eq, sql } from 'drizzle-orm';
import type { KeyHolder } from '#access/keys/key-holder.repository';
import { sharedKeys } from '#access/keys/keys.tables';
import { issuedPins } from '#access/pins/pins.tables';
import { communities } from '#identity/communities/communities.tables';
import { memberSelection } from '#identity/memberships/member-selection';
import { memberships } from '#identity/memberships/memberships.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';

type PinKey = { communityId: string; pinHash: string };

interface PinMember extends MemberAccess {
  membershipId: string;
  userId: string;
  unitId: string | null;
}

export type PinHolder = ({ kind: 'key' } & KeyHolder) | { kind: 'member'; member: PinMember };

interface PinLookup {
  /** Set for an ended key or membership too, so that the denied attempt reaches the access log. */
  holder: PinHolder | null;
  /** True also for a PIN that has been replaced or removed. */
  wasIssued: boolean;
}

const pinHolderQuery = prepareQuery(
  'pin_holder',
  (orm, getPlaceholder: PlaceholderFactory<PinKey>) =>
    orm
      .select({
        key: sharedKeys,
        member: { ...memberSelection, userId: memberships.userId },
        timeZone: communities.timezone,
        issuedAt: issuedPins.createdAt,
      })
      .from(communities)
      .leftJoin(issuedPins, eq(issuedPins.pinHash, getPlaceholder('pinHash')))
      .leftJoin(sharedKeys, eq(sharedKeys.pinHash, getPlaceholder('pinHash')))
      .leftJoin(
        memberships,
        eq(memberships.id, sql`coalesce(${sharedKeys.membershipId}, ${issuedPins.membershipId})`),
      )
      .where(eq(communities.id, getPlaceholder('communityId'))),
);

/** Resolves a PIN of any kind in one statement. */
export async function lookUpPin(executor: Executor, pinKey: PinKey): Promise<PinLookup> {
  const { key, member, timeZone, issuedAt } = getOnlyRow(await pinHolderQuery(executor, pinKey));
  if (key) return { holder: { kind: 'key', key, issuer: member, timeZone }, wasIssued: true };
  return { holder: member && { kind: 'member', member }, wasIssued: issuedAt !== null };
}
