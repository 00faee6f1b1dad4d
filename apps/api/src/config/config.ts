import { type CountryCode, isSupportedCountry } from 'libphonenumber-js';
import * as z from 'zod';

export const CONFIG = Symbol('Config');

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

const iceUrlListSchema = z
  .string()
  .transform((list) => list.split(',').map((url) => url.trim()))
  .pipe(
    z.array(
      z
        .string()
        .regex(/^(turns?|stun):/, 'must be turn:, turns: or stun: URLs separated by commas'),
    ),
  );

const variablesSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PUBLIC_URL: httpUrlSchema.transform((url) => new URL(url).origin),
  APP_SECRET: z.string().min(32, 'must be at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string(),
  STORAGE_DIRECTORY: z.string(),
  SMS_WEBHOOK_URL: httpUrlSchema.optional(),
  MAPBOX_TOKEN: z
    .string()
    .startsWith('pk.', 'must be a public token, which starts with pk.')
    .optional(),
  TURN_URLS: iceUrlListSchema.optional(),
  TURN_SECRET: z.string().optional(),
  DEFAULT_PHONE_COUNTRY: z
    .custom<CountryCode>(
      (code) => isSupportedCountry(String(code)),
      'must be a country code such as US',
    )
    .default('US'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const configSchema = variablesSchema
  .refine(({ TURN_URLS, TURN_SECRET }) => !TURN_URLS || TURN_SECRET, { path: ['TURN_SECRET'] })
  .refine(({ TURN_URLS, TURN_SECRET }) => !TURN_SECRET || TURN_URLS, { path: ['TURN_URLS'] });

export type Config = z.infer<typeof configSchema>;

/** Validates environment variables. The error names each invalid variable but never its value. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name}: ${message}` : `${name} is required`;
  });
  throw new Error(`Invalid configuration:\n  ${problems.join('\n  ')}`);
}
