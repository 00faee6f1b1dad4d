import { createHash } from 'node:crypto';

/** A controller returns this value, so that the API sends it `fields` only after a change. */
export function createDigest(fields: object): string {
  return createHash('sha256').update(JSON.stringify(fields)).digest('base64url');
}
