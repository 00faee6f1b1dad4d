import type { Executor } from '../database/database';
import { isAnyOf } from '../database/placeholders';
import { prepareQuery } from '../database/prepare-query';
import type { DeletedAccount } from '../users/users.service';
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
