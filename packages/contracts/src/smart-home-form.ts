import * as z from 'zod';
import { smartHomeSettingsSchema } from './communities';

/** People leave the scheme out when they type an address. */
function completeAddress(address: string): string | null {
  if (address === '') return null;
  return address.includes('://') ? address : `https://${address}`;
}

export const smartHomeFormSchema = smartHomeSettingsSchema
  .extend({
    smartHomeUrl: z
      .string()
      .trim()
      .transform(completeAddress)
      .pipe(smartHomeSettingsSchema.shape.smartHomeUrl),
  })
  .refine(({ smartHomeEnabled, smartHomeUrl }) => !smartHomeEnabled || smartHomeUrl !== null, {
    path: ['smartHomeUrl'],
    error: 'Enter the address that the tab opens',
  });
