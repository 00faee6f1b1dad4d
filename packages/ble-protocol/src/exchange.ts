import { createSignedMessage, signMessage, verifySignature } from './signatures';

export const NONCE_BYTE_LENGTH = 16;

const PROOF_CONTEXT = 'foyer-ble-proof';

/** The characteristics of a door's GATT service, in the order of their use. */
export const CHARACTERISTIC_UUIDS = {
  credential: '7c1f0e53-6b3a-4d58-9a47-f0e4d00a5b11',
  nonce: '7c1f0e54-6b3a-4d58-9a47-f0e4d00a5b11',
  proof: '7c1f0e55-6b3a-4d58-9a47-f0e4d00a5b11',
  result: '7c1f0e56-6b3a-4d58-9a47-f0e4d00a5b11',
};
export type ReadableCharacteristic = 'nonce' | 'result';
export type WritableCharacteristic = 'credential' | 'proof';

/** A result is encoded as its index, so new values go at the end. */
const EXCHANGE_RESULTS = [
  'unauthenticated',
  'pulsed',
  'not_pulsed',
  'unconfirmed',
  'wrong_door',
  'revoked',
  'expired',
  'clock_behind',
  'locked_down',
  'door_closed',
] as const;
export type ExchangeResult = (typeof EXCHANGE_RESULTS)[number];

/** The phone's end of a connection. A write resolves when the controller has responded to it. */
export interface GattClient {
  readCharacteristic(name: ReadableCharacteristic): Promise<Uint8Array>;
  writeCharacteristic(name: WritableCharacteristic, value: Uint8Array): Promise<void>;
}

export interface Challenge {
  credential: Uint8Array;
  nonce: Uint8Array;
}

export function encodeResult(result: ExchangeResult): Uint8Array {
  return Uint8Array.of(EXCHANGE_RESULTS.indexOf(result));
}

export function decodeResult(bytes: Uint8Array): ExchangeResult | null {
  const [index] = bytes;
  if (index === undefined || bytes.byteLength > 1) return null;
  return EXCHANGE_RESULTS[index] ?? null;
}

function getProofMessage({ credential, nonce }: Challenge): Uint8Array {
  return createSignedMessage(PROOF_CONTEXT, nonce, credential);
}

export function verifyProof(
  proof: Uint8Array,
  challenge: Challenge,
  phonePublicKey: Uint8Array,
): boolean {
  return verifySignature(proof, getProofMessage(challenge), phonePublicKey);
}

/** The first half of the exchange, which cannot open the door. Resolves with the proof. */
export async function answerChallenge(
  client: GattClient,
  credential: Uint8Array,
  phoneSecretKey: Uint8Array,
): Promise<Uint8Array> {
  await client.writeCharacteristic('credential', credential);
  const nonce = await client.readCharacteristic('nonce');
  if (nonce.byteLength !== NONCE_BYTE_LENGTH) {
    throw new RangeError(`nonce.byteLength must be ${NONCE_BYTE_LENGTH}, got ${nonce.byteLength}`);
  }
  return signMessage(getProofMessage({ credential, nonce }), phoneSecretKey);
}

/** The second half. The door may have opened even if this rejects. */
export async function submitProof(client: GattClient, proof: Uint8Array): Promise<ExchangeResult> {
  await client.writeCharacteristic('proof', proof);
  return decodeResult(await client.readCharacteristic('result')) ?? 'unconfirmed';
}
