import { Injectable } from '@nestjs/common';
import type { Transaction } from '#platform/database/database';
import { createConflictError } from '#platform/errors/api-error';
import { lockMembership } from '../locks';
import { updateMembership } from './memberships.repository';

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
    const membership = await lockMembership(transaction, { membershipId });
    const pointsBalance = membership.pointsBalance + delta;
    if (pointsBalance < 0)
      throw createConflictError('insufficient_points', /* i18n */ 'Not enough points');
    if (pointsBalance > MAX_POINTS_BALANCE) {
      throw createConflictError(
        'points_limit',
        /* i18n */ 'This balance can’t hold any more points',
      );
    }
    await updateMembership(transaction, membershipId, { pointsBalance });
  }
}
