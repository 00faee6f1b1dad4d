import type { Role, User } from '@foyer/contracts/users';
import { and, eq, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { createValuePlaceholder } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { isCurrentManager, memberships } from '../memberships/memberships.tables';
import type { Identifier } from './identifier';
import { isActiveAccount, users } from './users.tables';

export type ProfileRow = Omit<User, 'createdAt'> & { createdAt: Date };

const managesCommunity = sql`exists (
  select from ${memberships} where ${memberships.userId} = ${users.id} and ${isCurrentManager})`;

const PROFILE_COLUMNS = {
  id: users.id,
  email: users.email,
  phone: users.phone,
  displayName: users.displayName,
  role: sql<Role>`case when ${managesCommunity} then 'manager' else 'resident' end`,
  createdAt: users.createdAt,
};

const matchesActiveUser = and(eq(users.id, sql.placeholder('userId')), isActiveAccount);

const userQuery = prepareQuery('user', (orm) =>
  orm.select(PROFILE_COLUMNS).from(users).where(matchesActiveUser),
);

export async function findUser(
  executor: Executor,
  userId: string,
): Promise<ProfileRow | undefined> {
  const [row] = await userQuery(executor).execute({ userId });
  return row;
}

const identifierValue = createValuePlaceholder('value');
const createdAt = createValuePlaceholder('now');
// Unlike DO NOTHING, this update locks and returns the existing row.
const NO_CHANGE = { createdAt: users.createdAt };

const upsertQueryByChannel = {
  email: prepareQuery('upsert_user_by_email', (orm) =>
    orm
      .insert(users)
      .values({ email: identifierValue, createdAt })
      .onConflictDoUpdate({ target: users.email, set: NO_CHANGE })
      .returning(PROFILE_COLUMNS),
  ),
  phone: prepareQuery('upsert_user_by_phone', (orm) =>
    orm
      .insert(users)
      .values({ phone: identifierValue, createdAt })
      .onConflictDoUpdate({ target: users.phone, set: NO_CHANGE })
      .returning(PROFILE_COLUMNS),
  ),
};

export async function upsertUser(
  executor: Executor,
  { channel, value }: Identifier,
  now: Date,
): Promise<ProfileRow> {
  return getOnlyRow(await upsertQueryByChannel[channel](executor).execute({ value, now }));
}

const updateNameQuery = prepareQuery('update_display_name', (orm) =>
  orm
    .update(users)
    .set({ displayName: createValuePlaceholder('displayName') })
    .where(matchesActiveUser)
    .returning(PROFILE_COLUMNS),
);

export async function updateDisplayName(
  executor: Executor,
  userId: string,
  displayName: string,
): Promise<ProfileRow | undefined> {
  const [row] = await updateNameQuery(executor).execute({ userId, displayName });
  return row;
}

const anonymizeQuery = prepareQuery('anonymize_user', (orm) =>
  orm
    .update(users)
    .set({ displayName: 'Deleted account', email: null, phone: null })
    .where(matchesActiveUser),
);

/** The row stays, because logs and tickets refer to it. Nobody can sign in to it again. */
export async function anonymizeUser(transaction: Transaction, userId: string): Promise<void> {
  await anonymizeQuery(transaction).execute({ userId });
}
