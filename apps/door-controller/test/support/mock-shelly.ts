import { createHash, randomUUID } from 'node:crypto';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { listenOnLoopback } from './loopback-server';

const REALM = 'shelly1g3-34b7da8c1f20';

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** The /rpc endpoint of a Shelly relay, with SHA-256 Digest and strict nonce counts. */
export class MockShelly {
  url = '';
  requestCount = 0;
  readonly acceptedFrames: unknown[] = [];
  readonly socketErrorCodes: unknown[] = [];
  sendResponse: (response: ServerResponse) => void = (response) => {
    response.end(JSON.stringify({ id: 1, src: REALM, result: { was_on: false } }));
  };

  private nonce = randomUUID();
  private nonceCount = 0;
  private readonly server = createServer((request, response) =>
    this.handleRequest(request, response),
  );

  private constructor(private readonly password?: string) {}

  static async start({ password }: { password?: string } = {}): Promise<MockShelly> {
    const shelly = new MockShelly(password);
    shelly.url = await listenOnLoopback(shelly.server);
    return shelly;
  }

  expireNonce(): void {
    this.nonce = randomUUID();
    this.nonceCount = 0;
  }

  close(): void {
    this.server.close().closeAllConnections();
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    this.requestCount += 1;
    request.socket.on('error', (error: NodeJS.ErrnoException) => {
      this.socketErrorCodes.push(error.code);
    });
    const frame = await json(request);
    if (request.method !== 'POST' || request.url !== '/rpc') {
      response.writeHead(404).end();
    } else if (request.headers['content-length'] === undefined) {
      response.writeHead(411).end();
    } else if (this.password && !this.verifyDigest(request.headers.authorization ?? '')) {
      const challenge = `Digest qop="auth", realm="${REALM}", nonce="${this.nonce}", algorithm=SHA-256`;
      response.writeHead(401, { 'www-authenticate': challenge }).end();
    } else {
      this.acceptedFrames.push(frame);
      this.sendResponse(response);
    }
  }

  private verifyDigest(header: string): boolean {
    const clientNonce = header.match(/cnonce="([^"]+)"/)?.[1];
    const expectedCount = (this.nonceCount + 1).toString(16).padStart(8, '0');
    const credentialsHash = hashText(`admin:${REALM}:${this.password}`);
    const expectedResponse = hashText(
      `${credentialsHash}:${this.nonce}:${expectedCount}:${clientNonce}:auth:${hashText('POST:/rpc')}`,
    );
    const isValid =
      header.includes(`nc=${expectedCount}`) && header.includes(`response="${expectedResponse}"`);
    if (isValid) this.nonceCount += 1;
    return isValid;
  }
}
