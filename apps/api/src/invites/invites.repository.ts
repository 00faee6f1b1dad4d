import type { InviteQuery } from '@foyer/contracts/invites';
import {
  and,
  desc,
  eq,
  gt,
  inArray,
  isNull,
  lt,
  type Placeholder,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { Executor } from '../database/database';
import { getOnlyRow } from '../database/get-only-row';
import { getCursorParameters, isBeforeCursor } from '../database/pagination';
import { prepareQuery } from '../database/prepare-query';
import { type InviteRow, invites } from './invites.tables';

export function isUsableAt(now: Date | Placeholder): SQL | undefined {
  return and(
    isNull(invites.revokedAt),
    gt(invites.expiresAt, now),
    lt(invites.useCount, invites.maxUses),
  );
}

type InvitePageQuery = (executor: Executor) => {
  execute(parameters: Record<string, unknown>): Promise<InviteRow[]>;
};

function preparePageQuery(name: string, condition?: SQL): InvitePageQuery {
  return prepareQuery(name, (orm) =>
    orm
      .select()
      .from(invites)
      .where(
        and(
          eq(invites.communityId, sql.placeholder('communityId')),
          sql`${invites.role} = coalesce(${sql.placeholder('role')}, ${invites.role})`,
          condition,
          isUsableAt(sql.placeholder('now')),
          isBeforeCursor(invites.createdAt, invites.id),
        ),
      )
      .orderBy(desc(invites.createdAt), desc(invites.id))
      .limit(sql.placeholder('rowLimit')),
  );
}

const communityPageQuery = preparePageQuery('usable_invite_page');
const unitPageQuery = preparePageQuery(
  'unit_invite_page',
  eq(invites.unitId, sql.placeholder('unitId')),
);

export function selectUsableInvitePage(
  executor: Executor,
  filter: { communityId: string; now: Date },
  { unitId, role, ...page }: InviteQuery,
): Promise<InviteRow[]> {
  const pageQuery = unitId ? unitPageQuery : communityPageQuery;
  return pageQuery(executor).execute({ ...filter, ...getCursorParameters(page), unitId, role });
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

export type InviteOrigin = Pick<
  InviteRow,
  'communityId' | 'createdByUserId' | 'createdAt' | 'expiresAt'
>;

type InviteRecipient = Pick<
  typeof invites.$inferInsert,
  'unitId' | 'expectedResidentId' | 'email' | 'codeHash' | 'maxUses'
>;

/** Passes `recipients` as one JSON parameter, so their number is not bound by the parameter limit. */
export async function insertInvites(
  { orm }: Executor,
  batch: InviteOrigin & Pick<InviteRow, 'role' | 'delivery'>,
  recipients: InviteRecipient[],
): Promise<void> {
  const nextSendAt = batch.delivery === 'email' ? batch.createdAt : null;
  await orm.execute(sql`
    insert into ${invites} (community_id, created_by_user_id, created_at, expires_at, role, delivery,
      next_send_at, unit_id, expected_resident_id, email, code_hash, max_uses)
    select ${batch.communityId}, ${batch.createdByUserId}, ${batch.createdAt}, ${batch.expiresAt},
      ${batch.role}, ${batch.delivery}, ${nextSendAt}, recipient.*
    from json_to_recordset(${JSON.stringify(recipients)}) as recipient(
      "unitId" uuid, "expectedResidentId" uuid, email text, "codeHash" text, "maxUses" int)`);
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
    .set({ revokedAt: now, nextSendAt: null })
    .where(and(eq(invites.id, inviteId), eq(invites.communityId, communityId)));
  return rowCount === 1;
}

async function revokeUsableInvites({ orm }: Executor, now: Date, conditions: SQL[]): Promise<void> {
  await orm
    .update(invites)
    .set({ revokedAt: now, nextSendAt: null })
    .where(and(...conditions, isUsableAt(now)));
}

export function revokeUnitInvites(executor: Executor, unitId: string, now: Date): Promise<void> {
  return revokeUsableInvites(executor, now, [eq(invites.unitId, unitId)]);
}

export function revokeLetters(executor: Executor, unitIds: string[], now: Date): Promise<void> {
  return revokeUsableInvites(executor, now, [
    sql`${invites.unitId} = any(${sql.param(unitIds)})`,
    eq(invites.delivery, 'letter'),
  ]);
}

export function revokeResidentInvites(
  executor: Executor,
  residentIds: string[],
  now: Date,
): Promise<void> {
  return revokeUsableInvites(executor, now, [
    sql`${invites.expectedResidentId} = any(${sql.param(residentIds)})`,
  ]);
}

/** Residents' emails and letters stay valid, because they are addressed to other people. */
export function revokeInvitesByCreator(
  executor: Executor,
  creator: { communityId: string; userId: string },
  now: Date,
): Promise<void> {
  return revokeUsableInvites(executor, now, [
    eq(invites.communityId, creator.communityId),
    eq(invites.createdByUserId, creator.userId),
    sql`(${invites.role} = 'manager' or ${invites.delivery} = 'code')`,
  ]);
}

export function revokeManagerInvitesByEmail(
  executor: Executor,
  recipient: { communityId: string; email: string },
  now: Date,
): Promise<void> {
  return revokeUsableInvites(executor, now, [
    eq(invites.communityId, recipient.communityId),
    eq(invites.email, recipient.email),
    eq(invites.role, 'manager'),
  ]);
}

export async function deleteInvitesByEmail(
  { orm }: Executor,
  communityIds: string[],
  email: string,
): Promise<void> {
  await orm
    .delete(invites)
    .where(and(inArray(invites.communityId, communityIds), eq(invites.email, email)));
}
