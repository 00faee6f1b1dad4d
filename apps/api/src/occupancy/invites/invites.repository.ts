import type { InviteQuery } from '@foyer/contracts/invites';
import { and, desc, eq, sql } from 'drizzle-orm';
import { buildCommunityLock } from '#identity/memberships/membership-locks';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { getCursorParameters, isBeforeCursor } from '#platform/database/pagination';
import { selectJsonRows } from '#platform/database/untyped-json-rows';
import { matchesOptionalValue } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { prepareQueryVariants } from '#platform/database/untyped-prepare-query-variants';
import { type InviteRow, invites, isUsableInvite } from './invites.tables';

type NewInvite = typeof invites.$inferInsert;

const invitePageQuery = prepareQueryVariants(
  'usable_invite_page',
  { ofUnit: eq(invites.unitId, sql.placeholder('unitId')) },
  (orm, condition) =>
    orm
      .select()
      .from(invites)
      .where(
        and(
          eq(invites.communityId, sql.placeholder('communityId')),
          matchesOptionalValue(invites.role, 'role'),
          condition,
          isUsableInvite,
          isBeforeCursor(invites.createdAt, invites.id),
        ),
      )
      .orderBy(desc(invites.createdAt), desc(invites.id))
      .limit(sql.placeholder('rowLimit')),
);

export function selectUsableInvitePage(
  executor: Executor,
  filter: { communityId: string; now: Date },
  { unitId, role, ...page }: InviteQuery,
): Promise<InviteRow[]> {
  const pageQuery = unitId ? invitePageQuery(executor, 'ofUnit') : invitePageQuery(executor);
  return pageQuery.execute({ ...filter, ...getCursorParameters(page), unitId, role });
}

const insertInviteQuery = prepareQuery('insert_invite', (orm) =>
  orm.insert(invites).select(selectJsonRows(invites)).returning(),
);

export async function insertInvite(executor: Executor, row: NewInvite): Promise<InviteRow> {
  return getOnlyRow(await insertInviteQuery(executor).execute({ rows: JSON.stringify([row]) }));
}

const insertInvitesQuery = prepareQuery('insert_invites', (orm) =>
  orm.insert(invites).select(selectJsonRows(invites)),
);

export async function insertInvites(executor: Executor, rows: NewInvite[]): Promise<void> {
  await insertInvitesQuery(executor).execute({ rows: JSON.stringify(rows) });
}

const claimInviteQuery = prepareQuery('claim_invite', (orm) =>
  orm
    .update(invites)
    .set({ useCount: sql`${invites.useCount} + 1` })
    .where(
      and(
        eq(invites.codeHash, sql.placeholder('codeHash')),
        isUsableInvite,
        buildCommunityLock(invites.communityId),
      ),
    )
    .returning(),
);

/** Locks the invite's community and counts one use. Returns undefined unless the code is usable. */
export async function claimInvite(
  transaction: Transaction,
  codeHash: string,
  now: Date,
): Promise<InviteRow | undefined> {
  const [row] = await claimInviteQuery(transaction).execute({ codeHash, now });
  return row;
}
