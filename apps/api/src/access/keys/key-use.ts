import type { ErrorResponse } from '@foyer/contracts/common';
import { DELIVERY_DURATION_MINUTES, KEY_INVALID_REASON } from '@foyer/contracts/key-state';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import type { Transaction } from '#platform/database/database';
import type { AccessEventRow } from '../access-events/access-events.tables';
import type { UnlockRequest } from '../unlock/unlock-request';
import { findStateDenial } from './key-denial';
import type { KeyUse } from './key-use.repository';
import * as repository from './key-use.repository';
import type { KeyRow } from './keys.tables';

/** Derives usedAt from the key's events, so that relay reports may arrive in any order. */
async function getDeliveryUse(transaction: Transaction, lockedKey: KeyRow): Promise<KeyUse> {
  const opening = await repository.findFirstOpening(transaction, lockedKey.id);
  if (!opening) return { usedAt: null, pendingEventId: null };
  return {
    usedAt: min([addMinutes(opening.at, DELIVERY_DURATION_MINUTES), lockedKey.endsAt]),
    pendingEventId: opening.relayStatus === 'unconfirmed' ? opening.id : null,
  };
}

async function claimDelivery(
  transaction: Transaction,
  keyId: string,
  receivedAt: Date,
): Promise<ErrorResponse | null> {
  const key = await repository.lockKey(transaction, keyId);
  if (!key) return { code: 'revoked', reason: KEY_INVALID_REASON };
  const denial = findStateDenial(key, receivedAt);
  if (denial) return denial;
  await repository.updateUse(transaction, { ...key, ...(await getDeliveryUse(transaction, key)) });
  return null;
}

async function claimSingleUse(
  transaction: Transaction,
  keyId: string,
  use: KeyUse,
): Promise<ErrorResponse | null> {
  if (await repository.claimSingleUse(transaction, keyId, use)) return null;
  const key = await repository.lockKey(transaction, keyId);
  const isRevoked = !key || key.revokedAt !== null;
  return { code: isRevoked ? 'revoked' : 'used', reason: KEY_INVALID_REASON };
}

/** Returns undefined when an opening cannot change the key's usedAt. */
export function createUseClaim(key: KeyRow, receivedAt: Date): UnlockRequest['claimAccess'] {
  const hasConfirmedOpening = key.usedAt !== null && key.pendingEventId === null;
  if (key.delivery && !hasConfirmedOpening) {
    return (transaction) => claimDelivery(transaction, key.id, receivedAt);
  }
  if (!key.singleUse) return undefined;
  return (transaction, eventId) =>
    claimSingleUse(transaction, key.id, { usedAt: receivedAt, pendingEventId: eventId });
}

/**
 * Confirms or releases a claim, once `event` is known to be pulsed or not_pulsed. Returns undefined
 * when the key's use stays as it is.
 */
export async function findSettledUse(
  transaction: Transaction,
  lockedKey: KeyRow,
  event: AccessEventRow,
): Promise<KeyUse | undefined> {
  if (lockedKey.delivery) return getDeliveryUse(transaction, lockedKey);
  if (!lockedKey.singleUse) return undefined;
  // A pulse counts without the claim, because a late report can correct an event that released it.
  if (event.relayStatus === 'pulsed') return { usedAt: event.at, pendingEventId: null };
  return lockedKey.pendingEventId === event.id ? { usedAt: null, pendingEventId: null } : undefined;
}
