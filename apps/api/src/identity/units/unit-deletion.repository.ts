import { and, eq, inArray, notExists, sql } from 'drizzle-orm';
import type { Transaction } from '#platform/database/database';
import { isForeignKeyViolation } from '#platform/errors/database-errors';
import { memberships } from '../memberships/memberships.tables';
import { units } from './units.tables';

export async function markFormerMember({ orm }: Transaction, unitId: string): Promise<void> {
  await orm.update(units).set({ hasFormerMember: true }).where(eq(units.id, unitId));
}

/**
 * Deletes those of `unitIds` that never had a member, and returns their ids. Listed people and
 * invites follow by cascade. Any other foreign key to a unit, such as a call's, is history: it
 * cancels the statement, and the result is undefined.
 */
export async function tryDeleteUnits(
  { orm }: Transaction,
  unitIds: string[],
): Promise<string[] | undefined> {
  const unitMemberships = orm
    .select({ id: memberships.id })
    .from(memberships)
    .where(eq(memberships.unitId, units.id));
  await orm.execute(sql`savepoint delete_units`);
  try {
    const rows = await orm
      .delete(units)
      .where(
        and(
          inArray(units.id, unitIds),
          eq(units.hasFormerMember, false),
          notExists(unitMemberships),
        ),
      )
      .returning({ id: units.id });
    return rows.map(({ id }) => id);
  } catch (error) {
    if (!isForeignKeyViolation(error)) throw error;
    await orm.execute(sql`rollback to savepoint delete_units`);
    return undefined;
  }
}
