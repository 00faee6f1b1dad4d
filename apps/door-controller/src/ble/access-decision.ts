import { decodeBase64 } from '@foyer/ble-protocol/bytes';
import {
  type CredentialClaims,
  isCredentialRevoked,
  verifyCredential,
} from '@foyer/ble-protocol/credential';
import { type Challenge, verifyProof } from '@foyer/ble-protocol/exchange';
import type { BleConfiguration, BleDenialCode, BleRevocation } from '@foyer/contracts/ble';
import { type ControllerRules, findRestrictionCode } from '@foyer/contracts/controller-rules';

interface AccessContext {
  doorId: string;
  revocations: BleRevocation[];
  /** null after an upgrade from a release that had no rules, until the next heartbeat. */
  rules: ControllerRules | null;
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
  { doorId, revocations, rules, clock }: AccessContext,
): BleDenialCode | null {
  if (claims.doorId !== doorId) return 'wrong_door';
  if (isCredentialRevoked(claims, revocations)) return 'revoked';
  if (clock.isBehind) return 'clock_behind';
  if (clock.nowMs >= claims.expiresAtMs) return 'expired';
  return rules && findRestrictionCode(rules, claims.membershipId, clock.nowMs);
}
