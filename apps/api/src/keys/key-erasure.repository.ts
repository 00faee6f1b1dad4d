import { inArray } from 'drizzle-orm';
import type { Executor } from '../database/database';
import type { DeletedAccount } from '../users/users.service';
import { sharedKeys } from './keys.tables';

export async function deleteAccountKeys(
  { orm }: Executor,
  { membershipIds }: DeletedAccount,
): Promise<void> {
  await orm.delete(sharedKeys).where(inArray(sharedKeys.membershipId, membershipIds));
}
