import { getKeyState } from '@foyer/contracts/key-period';
import { isValidKeyState } from '@foyer/contracts/key-state';
import type { KeyFields } from '@foyer/contracts/keys';
import type { KeyWithoutSecrets } from './keys.tables';

export function toKeyFields(row: KeyWithoutSecrets, timeZone: string, now: Date): KeyFields {
  const state = getKeyState(row, timeZone, now);
  return {
    id: row.id,
    issuerId: row.issuerId,
    communityId: row.communityId,
    unitId: row.unitId,
    holderName: row.holderName,
    doorIds: row.doorIds,
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt.toISOString(),
    singleUse: row.singleUse,
    delivery: row.delivery,
    weeklyHours: row.weeklyHours,
    state,
    usedAt: row.usedAt?.toISOString() ?? null,
    isUsePending: state === 'used' && row.pendingEventId !== null && row.validUntil > now,
    revokedAt: row.revokedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Whether the key opens doors now, will later, or may again once its door has reported. */
export function isCurrentKey({ state, isUsePending }: KeyFields): boolean {
  return isValidKeyState(state) || isUsePending;
}
