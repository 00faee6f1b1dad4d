import type { MemberAccess } from '@foyer/contracts/door-access';
import { and, eq, inArray } from 'drizzle-orm';
import { memberSelection } from '#identity/memberships/member-selection';
import { isCommunityMember, memberships } from '#identity/memberships/memberships.tables';
import type { Executor } from '#platform/database/database';
import { type IssuedPinRow, issuedPins } from './pins.tables';

export interface PinOwner extends MemberAccess {
  membershipId: string;
  /** null while the member has no PIN. */
  pinCreatedAt: Date | null;
}

/** Returns false when the PIN has been issued before. */
export async function insertPin({ orm }: Executor, row: IssuedPinRow): Promise<boolean> {
  const { rowCount } = await orm
    .insert(issuedPins)
    .values(row)
    .onConflictDoNothing({ target: issuedPins.pinHash });
  return rowCount === 1;
}

export async function findPinOwner(
  { orm }: Executor,
  communityId: string,
  membershipId: string,
): Promise<PinOwner | undefined> {
  const [owner] = await orm
    .select({ ...memberSelection, pinCreatedAt: issuedPins.createdAt })
    .from(memberships)
    .leftJoin(issuedPins, eq(issuedPins.membershipId, memberships.id))
    .where(and(eq(memberships.id, membershipId), isCommunityMember(communityId)));
  return owner;
}

/** Returns the PINs that it has ended. */
export function endMemberPins({ orm }: Executor, membershipIds: string[]): Promise<IssuedPinRow[]> {
  return orm
    .update(issuedPins)
    .set({ membershipId: null })
    .where(inArray(issuedPins.membershipId, membershipIds))
    .returning();
}

export async function endPersonalPin({ orm }: Executor, pinHash: string): Promise<void> {
  await orm.update(issuedPins).set({ membershipId: null }).where(eq(issuedPins.pinHash, pinHash));
}
