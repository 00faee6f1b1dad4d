import * as z from 'zod';
import { RELAY_STATUSES } from './access-events';
import { createVerbatimTextSchema, idSchema, instantSchema } from './common';
import { RESTRICTION_CODES } from './controller-rules';
import { doorSchema } from './doors';

const publicKeySchema = z
  .string('This field is required')
  .regex(/^[A-Za-z0-9+/]{43}=$/, 'Send a 32-byte Ed25519 public key in base64');

const beaconSchema = z.object({
  beaconUuid: doorSchema.shape.beaconUuid,
  beaconMajor: doorSchema.shape.beaconMajor,
  beaconMinor: doorSchema.shape.beaconMinor,
});

export const issueBleCredentialsSchema = z.object({ publicKey: publicKeySchema });
export type IssueBleCredentialsInput = z.infer<typeof issueBleCredentialsSchema>;

export const bleCredentialSchema = z
  .object({
    doorId: idSchema,
    beacon: beaconSchema,
    credential: z.string().describe('The signed credential, in base64.'),
  })
  .meta({ id: 'BleCredential' });
export type BleCredential = z.infer<typeof bleCredentialSchema>;

/** Revokes credentials up to and including serialNumber. */
export const bleRevocationSchema = z.object({
  /** The id of a grant, or of a membership or a session for all of its grants. */
  grantId: idSchema,
  serialNumber: z.int(),
});
export type BleRevocation = z.infer<typeof bleRevocationSchema>;

/** Everything that a controller needs to verify credentials without a network. */
export const bleConfigurationSchema = z.object({
  /** A hash of the other fields. */
  digest: z.string(),
  issuerPublicKey: publicKeySchema,
  beacon: beaconSchema,
  revocations: z.array(bleRevocationSchema),
});
export type BleConfiguration = z.infer<typeof bleConfigurationSchema>;

export const bleSyncRequestSchema = z.object({ digest: createVerbatimTextSchema(100).nullable() });
export type BleSyncRequest = z.infer<typeof bleSyncRequestSchema>;

export interface BleSyncReply {
  serverTime: string;
  /** null when the request's digest is current. */
  configuration: BleConfiguration | null;
}

const bleDenialCodeSchema = z.enum([
  'wrong_door',
  'revoked',
  'expired',
  'clock_behind',
  ...RESTRICTION_CODES,
]);
export type BleDenialCode = z.infer<typeof bleDenialCodeSchema>;

/** An exchange in which a phone proved that it holds a credential that the API signed. */
export const bleAttemptSchema = z.object({
  eventId: idSchema,
  doorId: idSchema,
  membershipId: idSchema,
  /** null when access was granted. */
  denialCode: bleDenialCodeSchema.nullable(),
  relayStatus: z.enum(RELAY_STATUSES),
  at: instantSchema,
});
export type BleAttempt = z.infer<typeof bleAttemptSchema>;
