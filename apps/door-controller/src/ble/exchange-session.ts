import { randomBytes } from 'node:crypto';
import {
  type Challenge,
  type ExchangeResult,
  encodeResult,
  NONCE_BYTE_LENGTH,
  type ReadableCharacteristic,
  type WritableCharacteristic,
} from '@foyer/ble-protocol/exchange';
import { isBeforeDeadline } from '../unlock/server-clock';
import type { GattSession } from './ble-peripheral';

/** A proof that was delayed for longer opens nothing. */
const NONCE_LIFETIME_MS = 5000;

type ProofHandler = (proof: Uint8Array, challenge: Challenge) => Promise<ExchangeResult>;

/** The state of one connection. A nonce belongs to its connection and admits one proof. */
export class ExchangeSession implements GattSession {
  private credential: Uint8Array | null = null;
  private nonce: { value: Uint8Array; deadlineMs: number } | null = null;
  private result: ExchangeResult = 'unauthenticated';

  constructor(private readonly handleProof: ProofHandler) {}

  readCharacteristic(name: ReadableCharacteristic): Uint8Array {
    if (name === 'result') return encodeResult(this.result);
    const value = randomBytes(NONCE_BYTE_LENGTH);
    this.nonce = { value, deadlineMs: performance.now() + NONCE_LIFETIME_MS };
    return value;
  }

  async writeCharacteristic(name: WritableCharacteristic, value: Uint8Array): Promise<void> {
    this.result = 'unauthenticated';
    if (name === 'credential') {
      this.credential = value;
      return;
    }
    const { credential, nonce } = this;
    this.nonce = null;
    if (credential && nonce && isBeforeDeadline(nonce.deadlineMs)) {
      this.result = await this.handleProof(value, { credential, nonce: nonce.value });
    }
  }
}
