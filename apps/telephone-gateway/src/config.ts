import { findInsecureApiUrlError } from '@foyer/contracts/insecure-urls';
import * as z from 'zod';
import { PORTS_PER_CALL, type PortRange } from './call/media-port-pool';
import { SetupError } from './setup-error';

const DEFAULT_TCP_PORT = 5060;
const DEFAULT_TLS_PORT = 5061;
const MAX_PORT = 65_535;

const portRangeSchema = z
  .string()
  .regex(/^\d+\s*-\s*\d+$/, 'must be a range such as 20000-20199')
  .transform((text): PortRange => {
    const [firstPort = 0, lastPort = 0] = text.split('-').map(Number);
    return { firstPort, lastPort };
  })
  .refine(
    ({ firstPort, lastPort }) =>
      firstPort > 0 && lastPort <= MAX_PORT && lastPort - firstPort >= PORTS_PER_CALL,
    `must hold more than ${PORTS_PER_CALL} ports between 1 and ${MAX_PORT}`,
  );

const callerIdSchema = z
  .string('is required')
  .transform((text) => text.replace(/[\s().-]/g, ''))
  .pipe(z.string().regex(/^\+?\d+$/, 'must be a number such as +14155550100, or an extension'));

const environmentSchema = z.object({
  API_URL: z
    .url({ protocol: /^https?$/, error: 'must be an https:// or http:// origin' })
    .transform((url) => new URL(url)),
  ALLOW_INSECURE_API_URL: z.stringbool('must be true or false').default(false),
  TELEPHONE_GATEWAY_TOKEN: z.string('must equal the value that the API has'),
  SIP_URL: z.url({
    protocol: /^(tls|tcp)$/,
    hostname: /./,
    error: 'must be tls://host[:port] or tcp://host[:port]',
  }),
  SIP_DOMAIN: z.hostname('must be a host name').optional(),
  SIP_USERNAME: z.string().optional(),
  SIP_PASSWORD: z.string().optional(),
  SIP_REGISTER: z.stringbool('must be true or false').default(false),
  SIP_CALLER_ID: callerIdSchema,
  MEDIA_ADDRESS: z.ipv4('must be the IPv4 address that the trunk and the kiosks reach'),
  MEDIA_BIND_ADDRESS: z.ipv4('must be an IPv4 address of this machine').optional(),
  MEDIA_PORTS: portRangeSchema.optional(),
  PROMPT_DIRECTORY: z.string().optional(),
});

export interface MediaConfig {
  /** The address that SDP announces. It differs from bindAddress behind a one-to-one NAT. */
  publicAddress: string;
  bindAddress: string;
  /** Without a range, the operating system assigns each port. */
  portRange?: PortRange;
}

export interface GatewayConfig {
  /** Origin of the API, without a path. */
  apiUrl: string;
  token: string;
  media: MediaConfig;
  /** Files here replace the built-in prompts of the same path. */
  promptDirectory?: string;
}

export interface SipConfig {
  /** 'tls' also requires SRTP. */
  transport: 'tls' | 'tcp';
  host: string;
  port: number;
  domain: string;
  callerId: string;
  username?: string;
  password?: string;
  shouldRegister: boolean;
}

export function parseConfig(environment: NodeJS.ProcessEnv): GatewayConfig & { sip: SipConfig } {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new SetupError(`Invalid configuration: ${problems.join('; ')}`);
  }
  const apiUrlError = findInsecureApiUrlError(data);
  if (apiUrlError) throw new SetupError(apiUrlError);
  const sipUrl = new URL(data.SIP_URL);
  const isTls = sipUrl.protocol === 'tls:';
  return {
    apiUrl: data.API_URL.origin,
    token: data.TELEPHONE_GATEWAY_TOKEN,
    media: {
      publicAddress: data.MEDIA_ADDRESS,
      bindAddress: data.MEDIA_BIND_ADDRESS ?? data.MEDIA_ADDRESS,
      portRange: data.MEDIA_PORTS,
    },
    promptDirectory: data.PROMPT_DIRECTORY,
    sip: {
      transport: isTls ? 'tls' : 'tcp',
      host: sipUrl.hostname,
      port: Number(sipUrl.port) || (isTls ? DEFAULT_TLS_PORT : DEFAULT_TCP_PORT),
      domain: data.SIP_DOMAIN ?? sipUrl.hostname,
      callerId: data.SIP_CALLER_ID,
      username: data.SIP_USERNAME,
      password: data.SIP_PASSWORD,
      shouldRegister: data.SIP_REGISTER,
    },
  };
}
