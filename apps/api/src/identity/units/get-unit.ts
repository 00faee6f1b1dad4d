import type { Unit } from '@foyer/contracts/units';
import type { Executor } from '#platform/database/database';
import { createNotFoundError } from '#platform/errors/api-error';
import { findUnit } from './units.repository';

export async function getUnit(
  executor: Executor,
  communityId: string,
  unitId: string,
): Promise<Unit> {
  const unit = await findUnit(executor, communityId, unitId);
  if (!unit) throw createNotFoundError('unit');
  return unit;
}
