import * as z from 'zod';
import { codeDeliverySchema, createSessionSchema } from './auth';
import { createRequiredTextSchema, idSchema } from './common';
import { MAX_EMAIL_LENGTH } from './users';

export const requestContactChangeSchema = z.object({
  channel: codeDeliverySchema.shape.channel,
  identifier: createRequiredTextSchema(
    MAX_EMAIL_LENGTH,
    /* i18n */ 'Enter the new address or number',
  ),
});
export type RequestContactChangeInput = z.infer<typeof requestContactChangeSchema>;
export type ContactChannel = RequestContactChangeInput['channel'];

export const contactChangeSchema = z
  .object({
    id: idSchema,
    identifier: z.string().describe('The new address or number, to which `code` was sent.'),
    approvingIdentifier: z
      .string()
      .describe('The account’s present address or number, to which `approvalCode` was sent.'),
  })
  .meta({ id: 'ContactChange' });
export type ContactChange = z.infer<typeof contactChangeSchema>;

export const confirmContactChangeSchema = z.object({
  code: createSessionSchema.shape.code,
  approvalCode: createSessionSchema.shape.code,
});
export type ConfirmContactChangeInput = z.infer<typeof confirmContactChangeSchema>;
