import { ed25519 } from '@noble/curves/ed25519.js';
import { asciiToBytes, concatBytes } from '@noble/curves/utils.js';

export const KEY_BYTE_LENGTH = 32;
export const SIGNATURE_BYTE_LENGTH = 64;

/** The `context` prefix keeps a signature of one message type from verifying as another. */
export function createSignedMessage(context: string, ...parts: Uint8Array[]): Uint8Array {
  return concatBytes(asciiToBytes(context), ...parts);
}

export function derivePublicKey(secretKey: Uint8Array): Uint8Array {
  return ed25519.getPublicKey(secretKey);
}

export function signMessage(message: Uint8Array, secretKey: Uint8Array): Uint8Array {
  return ed25519.sign(message, secretKey);
}

export function verifySignature(
  signature: Uint8Array,
  message: Uint8Array,
  publicKey: Uint8Array,
): boolean {
  if (signature.byteLength !== SIGNATURE_BYTE_LENGTH) return false;
  // ZIP 215 rules accept a small-order publicKey, for which one signature fits every message.
  return ed25519.verify(signature, message, publicKey, { zip215: false });
}
