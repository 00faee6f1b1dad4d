import { Injectable } from '@nestjs/common';
import type { Transaction } from '#platform/database/database';
import { createConflictError } from '#platform/errors/api-error';
import { lockMembership } from '../locks';
import { updatePointsBalance } from './points-balances.repository';

/** Keeps pointsBalance + delta within PostgreSQL's integer type. */
const MAX_POINTS_BALANCE = 1_000_000_000;

@Injectable()
export class PointsBalancesService {
  /** Only PointsService calls this, because it inserts the matching entry in `transaction`. */
  async changeBalance(
    transaction: Transaction,
    membershipId: string,
    delta: number,
  ): Promise<void> {
    const change = { membershipId, delta, maxBalance: MAX_POINTS_BALANCE };
    if (await updatePointsBalance(transaction, change)) return;
    await lockMembership(transaction, { membershipId });
    throw delta < 0
      ? createConflictError('insufficient_points', 'Not enough points')
      : createConflictError('points_limit', 'This balance can’t hold any more points');
  }
}
