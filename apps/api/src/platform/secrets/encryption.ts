import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_LENGTH = 12;
const TAG_BYTE_LENGTH = 16;

/** Returns the nonce, ciphertext and authentication tag as one base64url string. */
export function encryptText(encryptionKey: Buffer, plaintext: string): string {
  const nonce = randomBytes(NONCE_BYTE_LENGTH);
  const cipher = createCipheriv(ALGORITHM, encryptionKey, nonce);
  const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64url');
}

/** Returns null if authentication fails, as it does after APP_SECRET has changed. */
export function decryptText(encryptionKey: Buffer, encryptedText: string): string | null {
  const bytes = Buffer.from(encryptedText, 'base64url');
  const decipher = createDecipheriv(ALGORITHM, encryptionKey, bytes.subarray(0, NONCE_BYTE_LENGTH));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTE_LENGTH));
  const plaintext = decipher.update(bytes.subarray(NONCE_BYTE_LENGTH, -TAG_BYTE_LENGTH));
  try {
    decipher.final();
  } catch {
    return null;
  }
  return plaintext.toString();
}
