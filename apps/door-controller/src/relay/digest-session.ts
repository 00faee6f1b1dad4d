import { createHash, randomBytes } from 'node:crypto';

interface DigestChallenge {
  realm: string;
  nonce: string;
  opaque: string | undefined;
}

interface DigestCredentials {
  username: string;
  password: string;
}

/** Returns null unless header is a Digest challenge with algorithm SHA-256. */
export function parseDigestChallenge(header: string): DigestChallenge | null {
  const parameters = new Map<string, string | undefined>();
  const matches = header.matchAll(/(\w+)=(?:"([^"]*)"|([^\s,]+))/g);
  for (const [, name = '', quotedValue, token] of matches) {
    parameters.set(name.toLowerCase(), quotedValue ?? token);
  }
  const realm = parameters.get('realm');
  const nonce = parameters.get('nonce');
  const isSupported = /^digest /i.test(header) && parameters.get('algorithm') === 'SHA-256';
  if (!isSupported || realm === undefined || nonce === undefined) return null;
  return { realm, nonce, opaque: parameters.get('opaque') };
}

/** Signs requests with one server nonce, as in RFC 7616 with SHA-256 and qop=auth. */
export class DigestSession {
  private requestCount = 0;

  constructor(
    private readonly challenge: DigestChallenge,
    private readonly credentials: DigestCredentials,
    private readonly clientNonce: string = randomBytes(16).toString('hex'),
  ) {}

  createAuthorizationHeader(method: string, uri: string): string {
    const { realm, nonce, opaque } = this.challenge;
    const { username, password } = this.credentials;
    this.requestCount += 1;
    const nonceCount = this.requestCount.toString(16).padStart(8, '0');
    const response = hashFields(
      hashFields(username, realm, password),
      nonce,
      nonceCount,
      this.clientNonce,
      'auth',
      hashFields(method, uri),
    );
    const parameters = [
      `username="${username}"`,
      `realm="${realm}"`,
      `uri="${uri}"`,
      'algorithm=SHA-256',
      `nonce="${nonce}"`,
      `nc=${nonceCount}`,
      `cnonce="${this.clientNonce}"`,
      'qop=auth',
      `response="${response}"`,
    ];
    if (opaque !== undefined) parameters.push(`opaque="${opaque}"`);
    return `Digest ${parameters.join(', ')}`;
  }
}

function hashFields(...fields: string[]): string {
  return createHash('sha256').update(fields.join(':')).digest('hex');
}
