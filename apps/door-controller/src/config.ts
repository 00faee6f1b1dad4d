import { findInsecureApiUrlError } from '@foyer/contracts/insecure-urls';
import * as z from 'zod';
import { normalizeFingerprint } from './relay/relay-connection';
import type { ShellyConfig } from './relay/shelly-relay';
import { SetupError } from './setup-error';

const originSchema = z
  .url({ protocol: /^https?$/, error: 'must be an https:// or http:// origin' })
  .transform((url) => new URL(url));
const flagSchema = z.stringbool('must be true or false');

const relayVariablesSchema = z.object({
  RELAY_URL: originSchema,
  RELAY_PASSWORD: z.string().optional(),
  RELAY_CERTIFICATE_SHA256: z
    .string()
    .overwrite(normalizeFingerprint)
    .regex(/^[0-9a-f]{64}$/, 'must be 64 hexadecimal digits, with or without colons')
    .optional(),
  RELAY_INPUT_ID: z.coerce.number('must be a whole number').int().min(0).default(0),
});

const serviceVariablesSchema = relayVariablesSchema.extend({
  API_URL: originSchema,
  ALLOW_INSECURE_API_URL: flagSchema.default(false),
  STATE_DIRECTORY: z.string('must be the path of a directory'),
  PAIRING_CODE: z.string().optional(),
  BLE_ENABLED: flagSchema.optional(),
});

export interface ControllerConfig {
  /** Origin of the API, without a path. */
  apiUrl: string;
  stateDirectory: string;
  /** Read only while stateDirectory holds no pairing. */
  pairingCode?: string;
}

interface ServiceConfig extends ControllerConfig {
  relay: ShellyConfig;
  /** undefined enables BLE if the board has an adapter. */
  isBleEnabled: boolean | undefined;
}

function parseVariables<Variables>(
  environment: NodeJS.ProcessEnv,
  schema: z.ZodType<Variables>,
): Variables {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (!error) return data;
  const problems = error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new SetupError(`Invalid configuration: ${problems.join('; ')}`);
}

/** Accepts an https:// RELAY_URL without a fingerprint, so that check-relay can print it. */
export function parseRelayConfig(environment: NodeJS.ProcessEnv): ShellyConfig {
  const variables = parseVariables(environment, relayVariablesSchema);
  if (variables.RELAY_URL.protocol === 'http:' && variables.RELAY_CERTIFICATE_SHA256) {
    throw new SetupError('RELAY_URL must start with https:// when RELAY_CERTIFICATE_SHA256 is set');
  }
  return {
    url: variables.RELAY_URL.origin,
    password: variables.RELAY_PASSWORD,
    certificateSha256: variables.RELAY_CERTIFICATE_SHA256,
    inputId: variables.RELAY_INPUT_ID,
  };
}

export function parseConfig(environment: NodeJS.ProcessEnv): ServiceConfig {
  const variables = parseVariables(environment, serviceVariablesSchema);
  const apiUrlError = findInsecureApiUrlError(variables);
  if (apiUrlError) throw new SetupError(apiUrlError);
  if (variables.RELAY_URL.protocol === 'https:' && !variables.RELAY_CERTIFICATE_SHA256) {
    throw new SetupError(
      'RELAY_CERTIFICATE_SHA256 is required for an https:// RELAY_URL. check-relay prints it.',
    );
  }
  return {
    apiUrl: variables.API_URL.origin,
    stateDirectory: variables.STATE_DIRECTORY,
    pairingCode: variables.PAIRING_CODE,
    relay: parseRelayConfig(environment),
    isBleEnabled: variables.BLE_ENABLED,
  };
}
