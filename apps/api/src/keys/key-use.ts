import type { ErrorResponse } from '@foyer/contracts/common';
import { DELIVERY_DURATION_MINUTES, KEY_INVALID_REASON } from '@foyer/contracts/key-state';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import type { AccessEventRow } from '../access-events/access-events.tables';
import type { Transaction } from '../database/database';
import type { UnlockRequest } from '../unlock/unlock-request';
import { findStateDenial } from './key-denial';
import * as repository from './key-use.repository';
import type { KeyRow } from './keys.tables';

/** Derives usedAt from the key's events, so that relay reports may arrive in any order. */
async function updateDeliveryUse(transaction: Transaction, lockedKey: KeyRow): Promise<void> {
  const opening = await repository.findFirstOpening(transaction, lockedKey.id);
  await repository.updateUse(transaction, {
    keyId: lockedKey.id,
    usedAt: opening
      ? min([addMinutes(opening.at, DELIVERY_DURATION_MINUTES), lockedKey.endsAt])
      : null,
    eventId: opening?.relayStatus === 'unconfirmed' ? opening.id : null,
  });
}

async function claimDelivery(
  transaction: Transaction,
  keyId: string,
  receivedAt: Date,
): Promise<ErrorResponse | null> {
  const zonedKey = await repository.lockKey(transaction, keyId);
  if (!zonedKey) return { code: 'revoked', reason: KEY_INVALID_REASON };
  const denial = findStateDenial(zonedKey.key, receivedAt);
  if (!denial) await updateDeliveryUse(transaction, zonedKey.key);
  return denial;
}

/** Returns undefined when an opening cannot change the key's usedAt. */
export function createUseClaim(key: KeyRow, receivedAt: Date): UnlockRequest['claimAccess'] {
  const hasConfirmedOpening = key.usedAt !== null && key.pendingEventId === null;
  if (key.delivery && !hasConfirmedOpening) {
    return (transaction) => claimDelivery(transaction, key.id, receivedAt);
  }
  if (!key.singleUse) return undefined;
  return async (transaction, eventId) => {
    const keyUse = { keyId: key.id, eventId, usedAt: receivedAt };
    if (await repository.claimSingleUse(transaction, keyUse)) return null;
    const zonedKey = await repository.lockKey(transaction, key.id);
    const isRevoked = !zonedKey || zonedKey.key.revokedAt !== null;
    return { code: isRevoked ? 'revoked' : 'used', reason: KEY_INVALID_REASON };
  };
}

/** Confirms or releases a claim, once `event` is known to be pulsed or not_pulsed. */
export async function settleUse(
  transaction: Transaction,
  lockedKey: KeyRow,
  event: AccessEventRow,
): Promise<void> {
  if (lockedKey.delivery) return updateDeliveryUse(transaction, lockedKey);
  if (!lockedKey.singleUse) return;
  const hasPulsed = event.relayStatus === 'pulsed';
  // A pulse counts without the claim, because a late report can correct an event that released it.
  if (hasPulsed || lockedKey.pendingEventId === event.id) {
    const usedAt = hasPulsed ? event.at : null;
    await repository.updateUse(transaction, { keyId: lockedKey.id, usedAt, eventId: null });
  }
}
