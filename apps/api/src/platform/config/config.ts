import { type CountryCode, isSupportedCountry } from 'libphonenumber-js';
import * as z from 'zod';

export const CONFIG = Symbol('Config');

const S3_VARIABLES = ['S3_BUCKET', 'S3_REGION', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];
const TURN_VARIABLES = ['TURN_URLS', 'TURN_SECRET'];

const NO_CREDENTIALS_MESSAGE = 'must not contain a user name or password';

function hasNoCredentials(url: string): boolean {
  const { username, password } = new URL(url);
  return !username && !password;
}

// HTTP clients refuse or ignore credentials in a URL, and quote them in their errors.
const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL', abort: true })
  .refine(hasNoCredentials, NO_CREDENTIALS_MESSAGE);

/** An unencoded / ? or # ends a URL's authority, so the password would be logged as a host or path. */
const hasEncodedPassword = (url: string): boolean =>
  !/^\w+:\/\/[^/?#@]*:[^/?#@]*[/?#][^=]*@/.test(url);
const ENCODED_PASSWORD_MESSAGE = 'must have a percent-encoded password';

const portSchema = z.coerce.number().int().min(0).max(65_535);
const messageLimitSchema = z.coerce.number().int().min(1);

const iceUrlListSchema = z
  .string()
  .transform((list) => list.split(',').map((url) => url.trim()))
  .pipe(
    z.array(
      z
        .string()
        .regex(/^(turns?|stun):/, 'must be turn:, turns: or stun: URLs separated by commas')
        // Every phone and kiosk receives these URLs.
        .refine((url) => !url.includes('@'), NO_CREDENTIALS_MESSAGE),
    ),
  );

const countrySchema = z.custom<CountryCode>(
  (code) => isSupportedCountry(String(code)),
  'must be a country code such as US',
);

const countryListSchema = z
  .string()
  .transform((list): unknown[] => list.split(',').map((code) => code.trim().toUpperCase()))
  .pipe(z.array(countrySchema));

const configSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')
    .refine(hasEncodedPassword, ENCODED_PASSWORD_MESSAGE),
  PUBLIC_URL: httpUrlSchema.transform((url) => new URL(url).origin),
  APP_SECRET: z.string().min(32, 'must be at least 32 characters'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' })
    .refine(hasEncodedPassword, ENCODED_PASSWORD_MESSAGE),
  MAIL_FROM: z.string(),
  MAIL_LIMIT_PER_MINUTE: messageLimitSchema.default(30),
  MAIL_LIMIT_PER_DAY: messageLimitSchema.default(500),
  STORAGE_DIRECTORY: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_ENDPOINT: httpUrlSchema.optional(),
  SMS_WEBHOOK_URL: httpUrlSchema.optional(),
  SMS_WEBHOOK_AUTHORIZATION: z
    .string()
    .regex(/^[ -~]+$/, 'must be one line of ASCII, such as Bearer <token>')
    .optional(),
  SMS_FROM: z.string().optional(),
  SMS_LIMIT_PER_MINUTE: messageLimitSchema.default(60),
  SMS_LIMIT_PER_DAY: messageLimitSchema.default(1000),
  APP_STORE_URL: httpUrlSchema.optional(),
  PLAY_STORE_URL: httpUrlSchema.optional(),
  MAPBOX_TOKEN: z
    .string()
    .startsWith('pk.', 'must be a public token, which starts with pk.')
    .optional(),
  TURN_URLS: iceUrlListSchema.optional(),
  TURN_SECRET: z.string().optional(),
  TELEPHONE_GATEWAY_TOKEN: z.string().min(32, 'must be at least 32 characters').optional(),
  DEFAULT_PHONE_COUNTRY: countrySchema.default('US'),
  CALL_COUNTRIES: countryListSchema.optional(),
  CALL_HOURLY_LIMIT_PER_MEMBER: z.coerce.number().int().min(1).default(20),
  CALL_HOURLY_LIMIT_PER_COMMUNITY: z.coerce.number().int().min(1).default(300),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(4000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  DATABASE_ENTRY_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof configSchema>;

/** Lists the unset variables that are optional in the schema, but that the other settings need. */
function listMissingVariables(variables: NodeJS.ProcessEnv): string[] {
  const isSet = (name: string): boolean => name in variables;
  const usesS3 = [...S3_VARIABLES, 'S3_ENDPOINT'].some(isSet);
  const storageNames = usesS3 ? S3_VARIABLES : ['STORAGE_DIRECTORY'];
  const turnNames = TURN_VARIABLES.some(isSet) ? TURN_VARIABLES : [];
  return [...storageNames, ...turnNames].filter((name) => !isSet(name));
}

/** Validates environment variables. The error names each invalid variable but never its value. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(variables);
  const missingNames = listMissingVariables(variables);
  if (result.success && missingNames.length === 0) return result.data;
  const problems = (result.error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name}: ${message}` : `${name} is required`;
  });
  problems.push(...missingNames.map((name) => `${name} is required`));
  throw new Error(`Invalid configuration:\n  ${problems.join('\n  ')}`);
}
