import type { PageQuery } from '@foyer/contracts/common';
import type { RosterImport } from '@foyer/contracts/roster-imports';
import { and, desc, eq, sql } from 'drizzle-orm';
import { apiKeys } from '#identity/api-keys/api-keys.tables';
import { memberships } from '#identity/memberships/memberships.tables';
import type { Executor } from '#platform/database/database';
import { buildCursorCondition } from '#platform/database/pagination';
import {
  type ExpectedResidentRow,
  expectedResidents,
  isExpectedInCommunity,
} from '../expected-residents/expected-residents.tables';
import { type RosterImportRow, rosterImports } from './roster-imports.tables';

type ImportSummary = Omit<RosterImport, 'createdAt' | 'undoneAt'> &
  Pick<RosterImportRow, 'createdAt' | 'undoneAt'>;

export async function insertImport(
  { orm }: Executor,
  row: typeof rosterImports.$inferInsert,
): Promise<void> {
  await orm.insert(rosterImports).values(row);
}

export function selectImportPage(
  { orm }: Executor,
  communityId: string,
  { cursor, limit }: PageQuery,
): Promise<ImportSummary[]> {
  return orm
    .select({
      id: rosterImports.id,
      actorName: sql<string>`coalesce(${apiKeys.name}, ${memberships.nameOnRecord})`,
      addedUnitCount: sql<number>`cardinality(${rosterImports.addedUnitIds})`,
      addedResidentCount: sql<number>`cardinality(${rosterImports.addedResidentIds})`,
      appliedChangeCount: rosterImports.appliedChangeCount,
      createdAt: rosterImports.createdAt,
      undoneAt: rosterImports.undoneAt,
    })
    .from(rosterImports)
    .leftJoin(memberships, eq(memberships.id, rosterImports.membershipId))
    .leftJoin(apiKeys, eq(apiKeys.id, rosterImports.apiKeyId))
    .where(
      and(
        eq(rosterImports.communityId, communityId),
        buildCursorCondition(cursor, rosterImports.createdAt, rosterImports.id),
      ),
    )
    .orderBy(desc(rosterImports.createdAt), desc(rosterImports.id))
    .limit(limit + 1);
}

export async function findImport(
  { orm }: Executor,
  communityId: string,
  importId: string,
): Promise<RosterImportRow | undefined> {
  const [row] = await orm
    .select()
    .from(rosterImports)
    .where(and(eq(rosterImports.id, importId), eq(rosterImports.communityId, communityId)));
  return row;
}

export async function markUndone(
  { orm }: Executor,
  importId: string,
  undoneAt: Date,
): Promise<void> {
  await orm.update(rosterImports).set({ undoneAt }).where(eq(rosterImports.id, importId));
}

export function selectUnjoinedListings(
  { orm }: Executor,
  communityId: string,
): Promise<Pick<ExpectedResidentRow, 'id' | 'unitId'>[]> {
  return orm
    .select({ id: expectedResidents.id, unitId: expectedResidents.unitId })
    .from(expectedResidents)
    .where(isExpectedInCommunity(communityId));
}
