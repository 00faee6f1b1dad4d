import type { Community, CommunityDetails } from '@foyer/contracts/communities';
import { eq } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { communities } from './communities.tables';

export async function selectCommunity({ orm }: Executor, communityId: string): Promise<Community> {
  return getOnlyRow(await orm.select().from(communities).where(eq(communities.id, communityId)));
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
  changes: Partial<Community>,
): Promise<Community> {
  return getOnlyRow(
    await orm.update(communities).set(changes).where(eq(communities.id, communityId)).returning(),
  );
}

/** Does nothing if there is no such community. */
export async function updateAuthenticatorRequirement(
  { orm }: Executor,
  communityId: string,
  requiresAuthenticator: boolean,
): Promise<void> {
  await orm
    .update(communities)
    .set({ requiresAuthenticator })
    .where(eq(communities.id, communityId));
}
