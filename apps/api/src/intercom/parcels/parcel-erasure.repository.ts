import { inArray } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { parcels } from './parcels.tables';

export async function deleteVisitParcels({ orm }: Executor, visitIds: string[]): Promise<void> {
  await orm.delete(parcels).where(inArray(parcels.visitId, visitIds));
}
