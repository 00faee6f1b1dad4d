import { inArray } from 'drizzle-orm';
import type { DeletedAccount } from '#identity/users/users.service';
import type { Executor } from '#platform/database/database';
import { sharedKeys } from './keys.tables';

export async function deleteAccountKeys(
  { orm }: Executor,
  { membershipIds }: DeletedAccount,
): Promise<void> {
  await orm.delete(sharedKeys).where(inArray(sharedKeys.membershipId, membershipIds));
}
