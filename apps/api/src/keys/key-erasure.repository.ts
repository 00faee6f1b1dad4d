import { sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { prepareQuery } from '../database/prepare-query';
import type { DeletedAccount } from '../users/users.service';
import { sharedKeys } from './keys.tables';

const deleteAccountKeysQuery = prepareQuery('delete_account_keys', (orm) =>
  orm
    .delete(sharedKeys)
    .where(sql`${sharedKeys.membershipId} = any(${sql.placeholder('membershipIds')})`),
);

export async function deleteAccountKeys(
  executor: Executor,
  { membershipIds }: DeletedAccount,
): Promise<void> {
  await deleteAccountKeysQuery(executor).execute({ membershipIds });
}
