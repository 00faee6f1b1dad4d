import { CREDENTIAL_LIFETIME_MS } from '@foyer/ble-protocol/credential';
import { type BleRevocation, bleRevocationSchema } from '@foyer/contracts/ble';
import * as z from 'zod';

export const retainedRevocationSchema = bleRevocationSchema.extend({
  /** The server time by which every credential that it covers has expired. */
  expiresAtMs: z.number(),
});
export type RetainedRevocation = z.infer<typeof retainedRevocationSchema>;

function getRevocationKey({ grantId, serialNumber }: BleRevocation): string {
  return `${grantId}:${serialNumber}`;
}

/**
 * Adds the API's list to `retainedRevocations`. One that the API no longer lists stays until it has
 * expired, because an API that was restored from a backup has forgotten the latest ones.
 */
export function mergeRevocations(
  retainedRevocations: RetainedRevocation[],
  listedRevocations: BleRevocation[],
  serverTimeMs: number,
): RetainedRevocation[] {
  const unexpired = retainedRevocations.filter(({ expiresAtMs }) => serverTimeMs < expiresAtMs);
  const unexpiredKeys = new Set(unexpired.map(getRevocationKey));
  const additions = listedRevocations
    .filter((revocation) => !unexpiredKeys.has(getRevocationKey(revocation)))
    .map((revocation) => ({ ...revocation, expiresAtMs: serverTimeMs + CREDENTIAL_LIFETIME_MS }));
  return [...unexpired, ...additions];
}
