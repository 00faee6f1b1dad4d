import * as z from 'zod';
import { instantSchema } from './common';
import { LOCALES } from './locales';

export const personalPinStatusSchema = z
  .object({
    createdAt: instantSchema.nullable().describe('null while the member has no PIN.'),
    doorNames: z.array(z.string()).describe('The member’s doors that have a kiosk.'),
  })
  .meta({ id: 'PersonalPinStatus' });
export type PersonalPinStatus = z.infer<typeof personalPinStatusSchema>;

export const personalPinSchema = personalPinStatusSchema
  .extend({
    pin: z.string().describe('Returned only once.'),
    locale: z.enum(LOCALES).describe('The language of its owner.'),
  })
  .meta({ id: 'PersonalPin' });
export type PersonalPin = z.infer<typeof personalPinSchema>;
