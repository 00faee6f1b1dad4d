import { randomBytes, randomUUID } from 'node:crypto';
import { encodeBase64 } from '@foyer/ble-protocol/bytes';
import { type CredentialClaims, createCredential } from '@foyer/ble-protocol/credential';
import { answerChallenge, submitProof } from '@foyer/ble-protocol/exchange';
import { derivePublicKey, signMessage } from '@foyer/ble-protocol/signatures';
import type { InMemoryPeripheral } from './in-memory-peripheral';

// fixtures/state-1/ble.json holds the matching public key.
const ISSUER_SECRET_KEY = new Uint8Array(32).fill(1);
export const ISSUER_PUBLIC_KEY = encodeBase64(derivePublicKey(ISSUER_SECRET_KEY));
export const PHONE_SECRET_KEY = randomBytes(32);
export const PHONE_PUBLIC_KEY = encodeBase64(derivePublicKey(PHONE_SECRET_KEY));

export function issueCredential(doorId: string, overrides: Partial<CredentialClaims> = {}) {
  const claims = {
    grantId: randomUUID(),
    serialNumber: 1,
    doorId,
    membershipId: randomUUID(),
    sessionId: randomUUID(),
    expiresAtMs: Date.now() + 3_600_000,
    phonePublicKey: derivePublicKey(PHONE_SECRET_KEY),
    ...overrides,
  };
  return createCredential(claims, async (message) => signMessage(message, ISSUER_SECRET_KEY));
}

export async function presentCredential(
  peripheral: Pick<InMemoryPeripheral, 'openConnection'>,
  credential: Uint8Array,
  secretKey: Uint8Array = PHONE_SECRET_KEY,
) {
  const client = peripheral.openConnection();
  return submitProof(client, await answerChallenge(client, credential, secretKey));
}
