import * as z from 'zod';
import { SetupError } from './setup-error';

const environmentSchema = z.object({
  API_URL: z.url({ protocol: /^https?$/, error: 'must be an https:// or http:// origin' }),
  STATE_DIRECTORY: z.string('must be the path of a directory'),
  RELAY_URL: z.url({ protocol: /^http$/, error: 'must be an http:// origin' }),
  RELAY_PASSWORD: z.string().optional(),
  PAIRING_CODE: z.string().optional(),
  BLE_ENABLED: z.stringbool('must be true or false').default(false),
});

export interface ControllerConfig {
  /** Origin of the API, without a path. */
  apiUrl: string;
  stateDirectory: string;
  /** Read only while stateDirectory holds no pairing. */
  pairingCode?: string;
}

interface ServiceConfig extends ControllerConfig {
  relayUrl: string;
  relayPassword?: string;
  isBleEnabled: boolean;
}

export function parseConfig(environment: NodeJS.ProcessEnv): ServiceConfig {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new SetupError(`Invalid configuration: ${problems.join('; ')}`);
  }
  return {
    apiUrl: new URL(data.API_URL).origin,
    stateDirectory: data.STATE_DIRECTORY,
    pairingCode: data.PAIRING_CODE,
    relayUrl: new URL(data.RELAY_URL).origin,
    relayPassword: data.RELAY_PASSWORD,
    isBleEnabled: data.BLE_ENABLED,
  };
}
