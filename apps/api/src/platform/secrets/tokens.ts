import { hash, randomBytes, randomInt } from 'node:crypto';
import { ONE_TIME_CODE_ALPHABET, ONE_TIME_CODE_LENGTH } from '@foyer/contracts/one-time-codes';

const TOKEN_BYTE_LENGTH = 32;

export function createToken(): string {
  return randomBytes(TOKEN_BYTE_LENGTH).toString('base64url');
}

/** An unkeyed hash suffices for 256 random bits. Short codes use SecretsService.hashCode. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

function createRandomString(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function createNumericCode(length: number): string {
  return createRandomString('0123456789', length);
}

export function createOneTimeCode(): string {
  return createRandomString(ONE_TIME_CODE_ALPHABET, ONE_TIME_CODE_LENGTH);
}
