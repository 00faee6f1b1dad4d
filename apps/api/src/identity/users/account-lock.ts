import { sql } from 'drizzle-orm';
import { isActiveAccount, users } from './users.tables';

/**
 * False if the account `userId` is deleted. Otherwise it delays the account's deletion until the
 * transaction ends. A write of a user's own rows has it in its first statement.
 */
export const locksAccount = sql`exists (
  select from ${users} where ${users.id} = ${sql.placeholder('userId')} and ${isActiveAccount}
  for share)`;
