import { gt, inArray, isNull, lt, max } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { getOnlyRow } from '../database/get-only-row';
import { type AccessLoss, accessLossCheckpoints, accessLosses } from './access-losses.tables';

export async function insertLoss(
  { orm }: Executor,
  loss: typeof accessLosses.$inferInsert,
): Promise<void> {
  await orm.insert(accessLosses).values(loss).onConflictDoNothing();
}

export function selectUncopiedLosses({ orm }: Executor, limit: number): Promise<AccessLoss[]> {
  const { id, kind, payload, at } = accessLosses;
  return orm
    .select({ id, kind, payload, at })
    .from(accessLosses)
    .where(isNull(accessLosses.fileKey))
    .orderBy(accessLosses.sequenceNumber)
    .limit(limit);
}

export async function updateFileKey(
  { orm }: Executor,
  lossIds: string[],
  fileKey: string,
): Promise<void> {
  await orm.update(accessLosses).set({ fileKey }).where(inArray(accessLosses.id, lossIds));
}

/** Selects the keys that sort after `startKey`. */
export async function selectFileKeys({ orm }: Executor, startKey: string): Promise<string[]> {
  const rows = await orm
    .selectDistinct({ fileKey: accessLosses.fileKey })
    .from(accessLosses)
    .where(gt(accessLosses.fileKey, startKey));
  return rows.flatMap((row) => row.fileKey ?? []);
}

export async function selectAppliedIds({ orm }: Executor, lossIds: string[]): Promise<string[]> {
  const rows = await orm
    .select({ id: accessLosses.id })
    .from(accessLosses)
    .where(inArray(accessLosses.id, lossIds));
  return rows.map((row) => row.id);
}

/** Deletes the losses whose file's key sorts before `endKey`. */
export async function deleteLosses({ orm }: Executor, endKey: string): Promise<void> {
  await orm.delete(accessLosses).where(lt(accessLosses.fileKey, endKey));
}

export async function findCheckpoint({ orm }: Executor): Promise<Date | null> {
  const rows = await orm.select({ at: max(accessLossCheckpoints.at) }).from(accessLossCheckpoints);
  return getOnlyRow(rows).at;
}

export async function saveCheckpoint({ orm }: Executor, at: Date): Promise<void> {
  await orm.insert(accessLossCheckpoints).values({ at }).onConflictDoNothing();
  await orm.delete(accessLossCheckpoints).where(lt(accessLossCheckpoints.at, at));
}
