import * as z from 'zod';
import { instantSchema } from './common';
import { oneTimeCodeSchema } from './one-time-codes';

export const PAIRING_CODE_LIFETIME_MINUTES = 60;

export const pairingCodeSchema = z
  .object({ pairingCode: z.string(), expiresAt: instantSchema })
  .meta({ id: 'PairingCode' });
export type PairingCode = z.infer<typeof pairingCodeSchema>;

export const pairDeviceSchema = z.object({ pairingCode: oneTimeCodeSchema });
export type PairDeviceInput = z.infer<typeof pairDeviceSchema>;
