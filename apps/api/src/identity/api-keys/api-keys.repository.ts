import type { PageQuery } from '@foyer/contracts/common';
import { and, desc, eq, getTableColumns, isNull } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { buildCursorCondition } from '#platform/database/pagination';
import { hasNotMovedOut, memberships } from '../memberships/memberships.tables';
import { type ApiKeyRow, apiKeys } from './api-keys.tables';

export interface ApiKeyReference {
  communityId: string;
  apiKeyId: string;
}

const isNotRevoked = isNull(apiKeys.revokedAt);

export async function insertApiKey(
  { orm }: Executor,
  row: typeof apiKeys.$inferInsert,
): Promise<ApiKeyRow> {
  return getOnlyRow(await orm.insert(apiKeys).values(row).returning());
}

export function selectApiKeyPage(
  { orm }: Executor,
  communityId: string,
  { cursor, limit }: PageQuery,
): Promise<(ApiKeyRow & { createdByName: string })[]> {
  return orm
    .select({ ...getTableColumns(apiKeys), createdByName: memberships.nameOnRecord })
    .from(apiKeys)
    .innerJoin(memberships, eq(memberships.id, apiKeys.creatorMembershipId))
    .where(
      and(
        eq(apiKeys.communityId, communityId),
        buildCursorCondition(cursor, apiKeys.createdAt, apiKeys.id),
      ),
    )
    .orderBy(desc(apiKeys.createdAt), desc(apiKeys.id))
    .limit(limit + 1);
}

export async function findApiKey(
  { orm }: Executor,
  { communityId, apiKeyId }: ApiKeyReference,
): Promise<ApiKeyRow | undefined> {
  const [row] = await orm
    .select()
    .from(apiKeys)
    .where(and(eq(apiKeys.id, apiKeyId), eq(apiKeys.communityId, communityId)));
  return row;
}

/** A key stops at its creator's scheduled move-out, even before the job has revoked it. */
export async function findUsableApiKey(
  { orm }: Executor,
  tokenHash: string,
  now: Date,
): Promise<ApiKeyRow | undefined> {
  const [row] = await orm
    .select(getTableColumns(apiKeys))
    .from(apiKeys)
    .innerJoin(memberships, eq(memberships.id, apiKeys.creatorMembershipId))
    .where(and(eq(apiKeys.tokenHash, tokenHash), isNotRevoked, hasNotMovedOut(now)));
  return row;
}

export function selectUnrevokedApiKeys(
  { orm }: Executor,
  communityId: string,
): Promise<ApiKeyRow[]> {
  return orm
    .select()
    .from(apiKeys)
    .where(and(eq(apiKeys.communityId, communityId), isNotRevoked));
}

/** Changes nothing once the key is revoked. */
export async function updateApiKey(
  { orm }: Executor,
  apiKeyId: string,
  changes: Partial<Pick<ApiKeyRow, 'lastUsedAt' | 'revokedAt'>>,
): Promise<void> {
  await orm
    .update(apiKeys)
    .set(changes)
    .where(and(eq(apiKeys.id, apiKeyId), isNotRevoked));
}
