import * as z from 'zod';
import { createRequiredTextSchema, idSchema, instantSchema, MAX_NAME_LENGTH } from './common';
import { roleSchema, STAFF_ROLES } from './users';

export const createApiKeySchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name'),
  role: z.enum(STAFF_ROLES, 'Choose a staff role'),
});
export type CreateApiKeyInput = z.infer<typeof createApiKeySchema>;

export const apiKeySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    role: roleSchema,
    createdByName: z.string(),
    createdAt: instantSchema,
    lastUsedAt: instantSchema.nullable().describe('Accurate to a minute.'),
    revokedAt: instantSchema.nullable(),
  })
  .meta({ id: 'ApiKey' });
export type ApiKey = z.infer<typeof apiKeySchema>;

export const createdApiKeySchema = z
  .object({ id: idSchema, token: z.string().describe('A bearer token. It is shown only once.') })
  .meta({ id: 'CreatedApiKey' });
export type CreatedApiKey = z.infer<typeof createdApiKeySchema>;
