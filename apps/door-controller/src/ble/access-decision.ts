import { decodeBase64 } from '@foyer/ble-protocol/bytes';
import { type CredentialClaims, verifyCredential } from '@foyer/ble-protocol/credential';
import { type Challenge, verifyProof } from '@foyer/ble-protocol/exchange';
import type { BleConfiguration, BleDenialCode } from '@foyer/contracts/ble';

interface AccessContext {
  doorId: string;
  revocations: BleConfiguration['revocations'];
  clock: { nowMs: number; isBehind: boolean };
}

/** Returns the claims only if the API signed them and the client holds the key that they name. */
export function authenticatePhone(
  proof: Uint8Array,
  challenge: Challenge,
  { issuerPublicKey }: BleConfiguration,
): CredentialClaims | null {
  const claims = verifyCredential(challenge.credential, decodeBase64(issuerPublicKey));
  return claims && verifyProof(proof, challenge, claims.phonePublicKey) ? claims : null;
}

/** Returns null to grant access. */
export function findDenialCode(
  claims: CredentialClaims,
  { doorId, revocations, clock }: AccessContext,
): BleDenialCode | null {
  if (claims.doorId !== doorId) return 'wrong_door';
  const revocation = revocations.find(({ grantId }) => grantId === claims.grantId);
  if (revocation && claims.serialNumber <= revocation.serialNumber) return 'revoked';
  if (clock.isBehind) return 'clock_behind';
  return clock.nowMs < claims.expiresAtMs ? null : 'expired';
}
