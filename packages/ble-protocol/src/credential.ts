import { createDataView, decodeUuid, encodeUuid, UUID_BYTE_LENGTH } from './bytes';
import { createSignedMessage, SIGNATURE_BYTE_LENGTH, verifySignature } from './signatures';

export const CREDENTIAL_LIFETIME_MS = 24 * 60 * 60 * 1000;

const FORMAT_VERSION = 1;
const SIGNATURE_CONTEXT = 'foyer-ble-credential';
const OFFSETS = {
  version: 0,
  grantId: 1,
  serialNumber: 17,
  doorId: 21,
  membershipId: 37,
  sessionId: 53,
  expiresAt: 69,
  phonePublicKey: 73,
  signature: 105,
};
const CREDENTIAL_BYTE_LENGTH = OFFSETS.signature + SIGNATURE_BYTE_LENGTH;

export interface CredentialClaims {
  /** Shared by every credential of one session and membership. Revocations name it. */
  grantId: string;
  /** Rises with each refresh of the grant. */
  serialNumber: number;
  doorId: string;
  membershipId: string;
  sessionId: string;
  /** Encoded in whole seconds, rounded down. */
  expiresAtMs: number;
  phonePublicKey: Uint8Array;
}

function getSignedMessage(credential: Uint8Array): Uint8Array {
  return createSignedMessage(SIGNATURE_CONTEXT, credential.subarray(0, OFFSETS.signature));
}

/** `signAsIssuer` returns the Ed25519 signature of its message. */
export async function createCredential(
  claims: CredentialClaims,
  signAsIssuer: (message: Uint8Array) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const credential = new Uint8Array(CREDENTIAL_BYTE_LENGTH);
  const view = createDataView(credential);
  view.setUint8(OFFSETS.version, FORMAT_VERSION);
  credential.set(encodeUuid(claims.grantId), OFFSETS.grantId);
  view.setUint32(OFFSETS.serialNumber, claims.serialNumber);
  credential.set(encodeUuid(claims.doorId), OFFSETS.doorId);
  credential.set(encodeUuid(claims.membershipId), OFFSETS.membershipId);
  credential.set(encodeUuid(claims.sessionId), OFFSETS.sessionId);
  view.setUint32(OFFSETS.expiresAt, Math.floor(claims.expiresAtMs / 1000));
  credential.set(claims.phonePublicKey, OFFSETS.phonePublicKey);
  credential.set(await signAsIssuer(getSignedMessage(credential)), OFFSETS.signature);
  return credential;
}

/** Returns null unless the issuer signed `credential`. The caller checks the claims themselves. */
export function verifyCredential(
  credential: Uint8Array,
  issuerPublicKey: Uint8Array,
): CredentialClaims | null {
  if (credential.byteLength !== CREDENTIAL_BYTE_LENGTH) return null;
  if (credential[OFFSETS.version] !== FORMAT_VERSION) return null;
  const signature = credential.subarray(OFFSETS.signature);
  if (!verifySignature(signature, getSignedMessage(credential), issuerPublicKey)) return null;

  const view = createDataView(credential);
  const readUuid = (offset: number): string =>
    decodeUuid(credential.subarray(offset, offset + UUID_BYTE_LENGTH));
  return {
    grantId: readUuid(OFFSETS.grantId),
    serialNumber: view.getUint32(OFFSETS.serialNumber),
    doorId: readUuid(OFFSETS.doorId),
    membershipId: readUuid(OFFSETS.membershipId),
    sessionId: readUuid(OFFSETS.sessionId),
    expiresAtMs: view.getUint32(OFFSETS.expiresAt) * 1000,
    phonePublicKey: credential.subarray(OFFSETS.phonePublicKey, OFFSETS.signature),
  };
}

/** A revocation's grantId can also be the id of a membership or a session, for all of its grants. */
export function isCredentialRevoked(
  claims: CredentialClaims,
  revocations: Pick<CredentialClaims, 'grantId' | 'serialNumber'>[],
): boolean {
  const revocableIds = [claims.grantId, claims.membershipId, claims.sessionId];
  return revocations.some(
    ({ grantId, serialNumber }) =>
      revocableIds.includes(grantId) && claims.serialNumber <= serialNumber,
  );
}
