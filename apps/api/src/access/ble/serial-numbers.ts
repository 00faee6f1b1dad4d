import { CREDENTIAL_LIFETIME_MS } from '@foyer/ble-protocol/credential';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { BleRevocationRow } from './ble.tables';

/** Seconds since then fit a signed 32-bit integer until 2088. */
const SERIAL_NUMBER_EPOCH = new Date('2020-01-01T00:00:00Z');

/** Several refreshes within one second put a serial number ahead of the clock. */
const REVOCATION_MARGIN = 300;

/**
 * Serial numbers follow the clock. A plain counter would restart from its value in a backup, below
 * the credentials that were issued since.
 */
export function getClockSerialNumber(now: Date): number {
  return differenceInSeconds(now, SERIAL_NUMBER_EPOCH);
}

export interface RevocationTarget extends Pick<BleRevocationRow, 'doorId' | 'grantId'> {
  /** The highest one on record, if any. */
  serialNumber?: number;
}

/** Covers every credential issued until `now`, also one of which the database has no record. */
export function createRevocation(
  { doorId, grantId, serialNumber = 0 }: RevocationTarget,
  now: Date,
): BleRevocationRow {
  return {
    doorId,
    grantId,
    serialNumber: Math.max(serialNumber, getClockSerialNumber(now) + REVOCATION_MARGIN),
    expiresAt: addMilliseconds(now, CREDENTIAL_LIFETIME_MS),
  };
}
