import type { PageQuery } from '@foyer/contracts/common';
import { and, desc, eq, gt, isNull, lt, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { getOnlyRow } from '../database/get-only-row';
import { getCursorParameters, isBeforeCursor } from '../database/pagination';
import { prepareQuery } from '../database/prepare-query';
import { type InviteRow, invites } from './invites.tables';

function isUsableAt(now: Date | Placeholder): SQL | undefined {
  return and(
    isNull(invites.revokedAt),
    gt(invites.expiresAt, now),
    lt(invites.useCount, invites.maxUses),
  );
}

const usableInvitePageQuery = prepareQuery('usable_invite_page', (orm) =>
  orm
    .select()
    .from(invites)
    .where(
      and(
        eq(invites.communityId, sql.placeholder('communityId')),
        isUsableAt(sql.placeholder('now')),
        isBeforeCursor(invites.createdAt, invites.id),
      ),
    )
    .orderBy(desc(invites.createdAt), desc(invites.id))
    .limit(sql.placeholder('rowLimit')),
);

export function selectUsableInvitePage(
  executor: Executor,
  filter: { communityId: string; now: Date },
  query: PageQuery,
): Promise<InviteRow[]> {
  return usableInvitePageQuery(executor).execute({ ...filter, ...getCursorParameters(query) });
}

export async function findInviteByCode(
  { orm }: Executor,
  codeHash: string,
): Promise<InviteRow | undefined> {
  const [row] = await orm.select().from(invites).where(eq(invites.codeHash, codeHash));
  return row;
}

export async function insertInvite(
  { orm }: Executor,
  values: typeof invites.$inferInsert,
): Promise<InviteRow> {
  return getOnlyRow(await orm.insert(invites).values(values).returning());
}

/** Counts one use. Returns false for an invite that is revoked, expired or used up. */
export async function claimInvite(
  { orm }: Executor,
  inviteId: string,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await orm
    .update(invites)
    .set({ useCount: sql`${invites.useCount} + 1` })
    .where(and(eq(invites.id, inviteId), isUsableAt(now)));
  return rowCount === 1;
}

/** Returns whether the community has such an invite. */
export async function revokeInvite(
  { orm }: Executor,
  communityId: string,
  inviteId: string,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await orm
    .update(invites)
    .set({ revokedAt: now })
    .where(and(eq(invites.id, inviteId), eq(invites.communityId, communityId)));
  return rowCount === 1;
}

export async function revokeUnitInvites(
  { orm }: Executor,
  unitId: string,
  now: Date,
): Promise<void> {
  await orm
    .update(invites)
    .set({ revokedAt: now })
    .where(and(eq(invites.unitId, unitId), isUsableAt(now)));
}

export async function revokeManagerInvitesByCreator(
  { orm }: Executor,
  creator: { communityId: string; userId: string },
  now: Date,
): Promise<void> {
  await orm
    .update(invites)
    .set({ revokedAt: now })
    .where(
      and(
        eq(invites.communityId, creator.communityId),
        eq(invites.createdByUserId, creator.userId),
        eq(invites.role, 'manager'),
        isUsableAt(now),
      ),
    );
}
