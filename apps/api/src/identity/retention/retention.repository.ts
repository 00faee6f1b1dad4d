import { eq, isNotNull } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { communities } from '../communities/communities.tables';

export interface RetentionChoice {
  communityId: string;
  accessLogRetentionDays: number | null;
}

export async function selectCommunityIdsWithLimit({ orm }: Executor): Promise<string[]> {
  const rows = await orm
    .select({ id: communities.id })
    .from(communities)
    .where(isNotNull(communities.accessLogRetentionDays));
  return rows.map(({ id }) => id);
}

/** Does nothing if there is no such community. */
export async function saveRetentionChoice(
  { orm }: Executor,
  { communityId, accessLogRetentionDays }: RetentionChoice,
): Promise<void> {
  await orm
    .update(communities)
    .set({ accessLogRetentionDays, isRetentionChosen: true })
    .where(eq(communities.id, communityId));
}
