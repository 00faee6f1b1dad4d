import { createHash, randomUUID, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import { json } from 'node:stream/consumers';
import { listenOnLoopback } from './loopback-server';

const REALM = 'shelly1g3-34b7da8c1f20';

// A self-signed certificate and its key, used nowhere else.
const PEM = readFileSync(new URL('../fixtures/mock-shelly.pem', import.meta.url));
/** In upper case with colons, as OpenSSL prints it. */
export const MOCK_SHELLY_FINGERPRINT = new X509Certificate(PEM).fingerprint256;

export interface MockShellyOptions {
  password?: string;
  isHttps?: boolean;
}

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

function sendResult(response: ServerResponse, result: unknown): void {
  response.end(JSON.stringify({ id: 1, src: REALM, result }));
}

/** The /rpc endpoint of a Shelly relay, with SHA-256 Digest and rising nonce counts. */
export class MockShelly {
  url = '';
  requestCount = 0;
  /** The Switch.Set requests that passed authentication. */
  readonly acceptedFrames: unknown[] = [];
  readonly socketErrorCodes: unknown[] = [];
  /** Accepts connections, and answers no request. */
  isHung = false;
  /** The number of further requests that get status 429. */
  throttledRequestCount = 0;
  /** Answers Switch.Set. */
  sendResponse: (response: ServerResponse) => void = (response) =>
    sendResult(response, { was_on: false });
  /** The results of the methods that only read. They describe a relay with safe settings. */
  readonly resultsByMethod: Record<string, object>;

  private readonly countsByNonce = new Map<string, number>();
  private readonly server: Server;

  private constructor(private readonly options: MockShellyOptions) {
    this.server = options.isHttps ? createHttpsServer({ key: PEM, cert: PEM }) : createServer();
    this.server.on('request', (request, response) => {
      this.handleRequest(request, response).catch(() => response.destroy());
    });
    this.resultsByMethod = {
      'Switch.GetStatus': { id: 0, output: false },
      'Input.GetStatus': { id: 0, state: true },
      'Shelly.GetDeviceInfo': { auth_en: options.password !== undefined },
      'Shelly.GetConfig': { cloud: { enable: false }, 'input:0': { type: 'switch' } },
      'Switch.GetConfig': {
        in_mode: 'detached',
        initial_state: 'off',
        auto_on: false,
        auto_off: true,
        auto_off_delay: 5,
      },
    };
  }

  static async start(options: MockShellyOptions = {}): Promise<MockShelly> {
    const shelly = new MockShelly(options);
    const url = await listenOnLoopback(shelly.server);
    shelly.url = options.isHttps ? url.replace('http:', 'https:') : url;
    return shelly;
  }

  expireNonce(): void {
    this.countsByNonce.clear();
  }

  close(): void {
    this.server.close().closeAllConnections();
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    this.requestCount += 1;
    request.socket.on('error', (error: NodeJS.ErrnoException) => {
      this.socketErrorCodes.push(error.code);
    });
    const frame = (await json(request)) as { method: string };
    if (this.isHung) return;
    if (request.method !== 'POST' || request.url !== '/rpc') {
      response.writeHead(404).end();
    } else if (request.headers['content-length'] === undefined) {
      response.writeHead(411).end();
    } else if (this.throttledRequestCount > 0) {
      this.throttledRequestCount -= 1;
      response.writeHead(429).end();
    } else if (this.options.password && !this.verifyDigest(request.headers.authorization ?? '')) {
      this.sendChallenge(response);
    } else if (frame.method === 'Switch.Set') {
      this.acceptedFrames.push(frame);
      this.sendResponse(response);
    } else {
      sendResult(response, this.resultsByMethod[frame.method]);
    }
  }

  private sendChallenge(response: ServerResponse): void {
    const nonce = randomUUID();
    this.countsByNonce.set(nonce, 0);
    const challenge = `Digest qop="auth", realm="${REALM}", nonce="${nonce}", algorithm=SHA-256`;
    response.writeHead(401, { 'www-authenticate': challenge }).end();
  }

  private verifyDigest(header: string): boolean {
    const nonce = header.match(/ nonce="([^"]+)"/)?.[1] ?? '';
    const clientNonce = header.match(/cnonce="([^"]+)"/)?.[1];
    const hexCount = header.match(/nc=([0-9a-f]{8})/)?.[1] ?? '';
    const count = Number.parseInt(hexCount, 16);
    const credentialsHash = hashText(`admin:${REALM}:${this.options.password}`);
    const expectedResponse = hashText(
      `${credentialsHash}:${nonce}:${hexCount}:${clientNonce}:auth:${hashText('POST:/rpc')}`,
    );
    const previousCount = this.countsByNonce.get(nonce) ?? Number.POSITIVE_INFINITY;
    const isValid = count > previousCount && header.includes(`response="${expectedResponse}"`);
    if (isValid) this.countsByNonce.set(nonce, count);
    return isValid;
  }
}
