import { getKeyState } from '@foyer/contracts/key-state';
import type { KeyFields } from '@foyer/contracts/keys';
import type { KeyWithoutSecrets } from './keys.tables';

export function toKeyFields(row: KeyWithoutSecrets, now: Date): KeyFields {
  const state = getKeyState(row, now);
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
