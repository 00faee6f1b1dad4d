import type {
  Community,
  CommunityDetails,
  UpdateCommunityInput,
} from '@foyer/contracts/communities';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { preparePartialUpdate, prepareQuery } from '#platform/database/untyped-prepare-query';
import { communities } from './communities.tables';

const communityQuery = prepareQuery('community', (orm) =>
  orm
    .select()
    .from(communities)
    .where(eq(communities.id, sql.placeholder('communityId'))),
);

export async function selectCommunity(executor: Executor, communityId: string): Promise<Community> {
  return getOnlyRow(await communityQuery(executor).execute({ communityId }));
}

export async function insertCommunity(
  { orm }: Executor,
  details: CommunityDetails,
): Promise<Community> {
  return getOnlyRow(await orm.insert(communities).values(details).returning());
}

const updateCommunityQuery = preparePartialUpdate('update_community', (orm, placeholders) =>
  orm
    .update(communities)
    .set(placeholders)
    .where(eq(communities.id, sql.placeholder('communityId')))
    .returning(),
);

export async function updateCommunity(
  executor: Executor,
  communityId: string,
  changes: UpdateCommunityInput,
): Promise<Community> {
  const parameters = { ...changes, communityId };
  return getOnlyRow(await updateCommunityQuery(executor, changes).execute(parameters));
}
