import { DENIAL_BY_KEY_STATE } from '@foyer/contracts/access-decision';
import type { Denial } from '@foyer/contracts/denial';
import { getKeyState } from '@foyer/contracts/key-period';
import { DELIVERY_DURATION_MINUTES } from '@foyer/contracts/key-state';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import type { Transaction } from '#platform/database/database';
import type { AccessClaim } from '../access-events/access-events.service';
import type { AccessEventRow } from '../access-events/access-events.tables';
import type { KeyUse, ZonedKey } from './key-use.repository';
import * as repository from './key-use.repository';
import type { KeyRow } from './keys.tables';

function getDeliveryEnd(key: KeyRow, openedAt: Date): Date {
  return min([addMinutes(openedAt, DELIVERY_DURATION_MINUTES), key.endsAt]);
}

/** Whether an attempt at `attemptedAt` can set, move or release the key's usedAt. */
export function canChangeUse(key: KeyRow, attemptedAt: Date): boolean {
  if (!key.delivery) return key.singleUse;
  if (!key.usedAt || key.pendingEventId) return true;
  // After a confirmed opening, only an earlier one moves the end of the delivery.
  return getDeliveryEnd(key, attemptedAt) < key.usedAt;
}

/** Derives usedAt from the key's events, so that relay reports may arrive in any order. */
async function getDeliveryUse(transaction: Transaction, lockedKey: KeyRow): Promise<KeyUse> {
  const opening = await repository.findFirstOpening(transaction, lockedKey.id);
  if (!opening) return { usedAt: null, pendingEventId: null };
  return {
    usedAt: getDeliveryEnd(lockedKey, opening.at),
    pendingEventId: opening.relayStatus === 'unconfirmed' ? opening.id : null,
  };
}

async function claimDelivery(
  transaction: Transaction,
  zonedKey: ZonedKey,
  receivedAt: Date,
): Promise<Denial | null> {
  const key = await repository.lockKey(transaction, zonedKey.key.id);
  if (!key) return DENIAL_BY_KEY_STATE.revoked;
  const denial = DENIAL_BY_KEY_STATE[getKeyState(key, zonedKey.timeZone, receivedAt)];
  if (denial) return denial;
  await repository.updateUse(transaction, { ...key, ...(await getDeliveryUse(transaction, key)) });
  return null;
}

async function claimSingleUse(
  transaction: Transaction,
  keyId: string,
  keyUse: KeyUse,
): Promise<Denial | null> {
  if (await repository.claimSingleUse(transaction, keyId, keyUse)) return null;
  const key = await repository.lockKey(transaction, keyId);
  return !key || key.revokedAt ? DENIAL_BY_KEY_STATE.revoked : DENIAL_BY_KEY_STATE.used;
}

/** Returns undefined when an opening spends nothing. */
export function createUseClaim(zonedKey: ZonedKey, receivedAt: Date): AccessClaim | undefined {
  const { key } = zonedKey;
  if (!canChangeUse(key, receivedAt)) return undefined;
  if (key.delivery) return (transaction) => claimDelivery(transaction, zonedKey, receivedAt);
  return (transaction, eventId) =>
    claimSingleUse(transaction, key.id, { usedAt: receivedAt, pendingEventId: eventId });
}

/** Confirms or releases a claim, once `event` is known to be pulsed or not_pulsed. */
export async function getSettledUse(
  transaction: Transaction,
  lockedKey: KeyRow,
  event: AccessEventRow,
): Promise<KeyUse> {
  const { delivery, singleUse, usedAt, pendingEventId } = lockedKey;
  if (delivery) return getDeliveryUse(transaction, lockedKey);
  // A pulse counts without the claim, because a late report can correct an event that released it.
  if (singleUse && event.relayStatus === 'pulsed') {
    return { usedAt: event.at, pendingEventId: null };
  }
  if (pendingEventId === event.id) return { usedAt: null, pendingEventId: null };
  return { usedAt, pendingEventId };
}
