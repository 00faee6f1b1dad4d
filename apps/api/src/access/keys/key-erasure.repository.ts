import type { DeletedAccount } from '#identity/users/users.service';
import type { Executor } from '#platform/database/database';
import { isAnyOf } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { sharedKeys } from './keys.tables';

const deleteAccountKeysQuery = prepareQuery('delete_account_keys', (orm) =>
  orm.delete(sharedKeys).where(isAnyOf(sharedKeys.membershipId, 'membershipIds')),
);

export async function deleteAccountKeys(
  executor: Executor,
  { membershipIds }: DeletedAccount,
): Promise<void> {
  await deleteAccountKeysQuery(executor).execute({ membershipIds });
}
