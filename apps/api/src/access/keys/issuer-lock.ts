import { tryLockMembership } from '#identity/locks';
import type { Transaction } from '#platform/database/database';
import type { KeyRow } from './keys.tables';

/** Returns false once the issuer's membership has ended. A pass depends on no membership. */
export async function tryLockIssuer(
  transaction: Transaction,
  { membershipId }: KeyRow,
): Promise<boolean> {
  return !membershipId || (await tryLockMembership(transaction, membershipId)) !== undefined;
}
