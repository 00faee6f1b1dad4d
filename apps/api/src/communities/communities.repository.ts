import type {
  Community,
  CommunityDetails,
  UpdateCommunityInput,
} from '@foyer/contracts/communities';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { getOnlyRow } from '../database/get-only-row';
import { prepareQuery } from '../database/prepare-query';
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

export async function updateCommunity(
  { orm }: Executor,
  communityId: string,
  changes: UpdateCommunityInput,
): Promise<Community> {
  return getOnlyRow(
    await orm.update(communities).set(changes).where(eq(communities.id, communityId)).returning(),
  );
}
