import { hash } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { EventEmitter, once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { readSipMessages } from '../../src/trunk/stream-transport';
import { MockTelephone } from './mock-telephone';
import { formatResponse, getHeader } from './sip-text';

const USERNAME = 'foyer';
const PASSWORD = 'trunk-password';
const REALM = 'trunk.test';
const NONCE = 'mock-nonce';

/** HTTP Digest without qop (RFC 2069). */
function isAuthorized(request: string): boolean {
  const [method, uri] = request.split(' ');
  const credentialHash = hash('md5', `${USERNAME}:${REALM}:${PASSWORD}`);
  const response = hash('md5', `${credentialHash}:${NONCE}:${hash('md5', `${method}:${uri}`)}`);
  return getHeader(request, 'Authorization').includes(`response="${response}"`);
}

/** A SIP trunk on a loopback TCP port. It asks for a password, and every number rings. */
export class MockTrunk extends EventEmitter<{ call: [telephone: MockTelephone] }> {
  readonly telephones: MockTelephone[] = [];
  registrationCount = 0;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (socket) => {
    this.sockets.add(socket);
    socket.on('error', () => socket.destroy());
    readSipMessages(socket, (message) => void this.receiveMessage(socket, message));
  });

  static async start(): Promise<MockTrunk> {
    const trunk = new MockTrunk();
    await once(trunk.server.listen(0, '127.0.0.1'), 'listening');
    return trunk;
  }

  /** The gateway's variables for this trunk. */
  get environment(): Record<string, string> {
    return {
      SIP_URL: `tcp://127.0.0.1:${(this.server.address() as AddressInfo).port}`,
      SIP_USERNAME: USERNAME,
      SIP_PASSWORD: PASSWORD,
      SIP_CALLER_ID: '+14155550100',
      MEDIA_ADDRESS: '127.0.0.1',
    };
  }

  /** Resolves with the next call, so start waiting before the action that places it. */
  async waitForCall(): Promise<MockTelephone> {
    const [telephone] = await once(this, 'call');
    return telephone;
  }

  sendText(text: string): void {
    for (const socket of this.sockets) socket.write(text);
  }

  dropConnections(): void {
    for (const telephone of this.telephones) telephone.endCall();
    for (const socket of this.sockets) socket.destroy();
    this.sockets.clear();
  }

  async close(): Promise<void> {
    this.dropConnections();
    await once(this.server.close(), 'close');
  }

  private async receiveMessage(socket: Socket, message: string): Promise<void> {
    const [method] = message.split(' ');
    const callId = getHeader(message, 'Call-ID');
    const telephone = this.telephones.find((candidate) => candidate.callId === callId);
    if (telephone) return telephone.receiveMessage(message);
    if (method !== 'INVITE' && method !== 'REGISTER' && method !== 'OPTIONS') return;

    if (!isAuthorized(message)) {
      const challenge = `WWW-Authenticate: Digest realm="${REALM}", nonce="${NONCE}"`;
      socket.write(formatResponse(message, 401, [challenge]));
    } else if (method === 'INVITE') {
      await this.ringTelephone(socket, message);
    } else if (method === 'REGISTER') {
      this.registrationCount += 1;
      socket.write(formatResponse(message, 200, [`Contact: ${getHeader(message, 'Contact')}`]));
    } else {
      socket.write(formatResponse(message, 200));
    }
  }

  private async ringTelephone(socket: Socket, invite: string): Promise<void> {
    const rtpSocket = createSocket('udp4');
    await once(rtpSocket.bind(0, '127.0.0.1'), 'listening');
    const telephone = new MockTelephone(invite, socket, rtpSocket);
    this.telephones.push(telephone);
    socket.write(formatResponse(invite, 180, ['Contact: <sip:telephone@127.0.0.1>']));
    this.emit('call', telephone);
  }
}
