const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** The parts of a `URL`, a type that this package's platform-neutral lib lacks. */
interface ParsedUrl {
  protocol: string;
  hostname: string;
  origin: string;
}

export function isLoopbackUrl({ hostname }: ParsedUrl): boolean {
  return LOOPBACK_HOSTNAME.test(hostname);
}

/** For a service whose connection to the API can open a door. */
export function findInsecureApiUrlError(variables: {
  API_URL: ParsedUrl;
  ALLOW_INSECURE_API_URL: boolean;
}): string | undefined {
  const { API_URL: url, ALLOW_INSECURE_API_URL: isInsecureAllowed } = variables;
  if (url.protocol === 'https:' || isLoopbackUrl(url) || isInsecureAllowed) return undefined;
  return (
    `API_URL must start with https://, got ${url.origin}. Over http://, anyone on the network path ` +
    'can open the door. Set ALLOW_INSECURE_API_URL=true if a VPN encrypts that path.'
  );
}
