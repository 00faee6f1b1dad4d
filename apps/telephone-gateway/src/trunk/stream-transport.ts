import type { Socket } from 'node:net';
import { TLSSocket } from 'node:tls';
import { type Core, EmitterImpl, type Transport, TransportState } from 'sip.js';

const LINE_BREAK = '\r\n';
const HEADER_TERMINATOR = '\r\n\r\n';
/** `l` is the header's compact name. */
const CONTENT_LENGTH_PATTERN = /^(?:content-length|l)[ \t]*:\s*(\d+)/im;
const MAX_MESSAGE_BYTE_LENGTH = 65_535;

/** Splits a byte stream into SIP messages by their Content-Length (RFC 3261, section 18.3). */
export function readSipMessages(socket: Socket, onMessage: (message: string) => void): void {
  // In latin1, string indices are byte offsets.
  let pendingText = '';

  function takeMessage(): string | undefined {
    // Line breaks between messages are keep-alives.
    while (pendingText.startsWith(LINE_BREAK)) pendingText = pendingText.slice(LINE_BREAK.length);
    const headerLength = pendingText.indexOf(HEADER_TERMINATOR);
    if (headerLength === -1) return undefined;
    const bodyLength = CONTENT_LENGTH_PATTERN.exec(pendingText.slice(0, headerLength))?.[1] ?? 0;
    const messageLength = headerLength + HEADER_TERMINATOR.length + Number(bodyLength);
    if (pendingText.length < messageLength) return undefined;

    const message = Buffer.from(pendingText.slice(0, messageLength), 'latin1').toString();
    pendingText = pendingText.slice(messageLength);
    return message;
  }

  socket.on('data', (chunk: Buffer) => {
    pendingText += chunk.toString('latin1');
    for (let message = takeMessage(); message; message = takeMessage()) onMessage(message);
    if (pendingText.length > MAX_MESSAGE_BYTE_LENGTH) {
      socket.destroy(new RangeError(`A SIP message exceeds ${MAX_MESSAGE_BYTE_LENGTH} bytes`));
    }
  });
}

/** Carries SIP.js over one connected TCP or TLS socket. The socket's owner reconnects. */
export class StreamTransport implements Transport {
  readonly protocol: string;
  readonly stateChange = new EmitterImpl<TransportState>();
  onConnect: Transport['onConnect'];
  onDisconnect: Transport['onDisconnect'];
  onMessage: Transport['onMessage'];
  private readonly socket: Socket;

  constructor(logger: Core.Logger, { socket }: { socket: Socket }) {
    this.socket = socket;
    this.protocol = socket instanceof TLSSocket ? 'TLS' : 'TCP';
    readSipMessages(socket, (message) => {
      try {
        this.onMessage?.(message);
      } catch (error) {
        // SIP.js throws on some malformed messages, which must not end the other calls.
        logger.error(`SIP message dropped: ${error}`);
      }
    });
    socket.once('close', () => {
      this.stateChange.emit(TransportState.Disconnected);
      this.onDisconnect?.();
    });
  }

  get state(): TransportState {
    return this.isConnected() ? TransportState.Connected : TransportState.Disconnected;
  }

  isConnected(): boolean {
    return this.socket.writable;
  }

  async connect(): Promise<void> {
    this.onConnect?.();
  }

  async disconnect(): Promise<void> {
    this.socket.destroySoon();
  }

  dispose(): Promise<void> {
    return this.disconnect();
  }

  async send(message: string): Promise<void> {
    if (!this.isConnected()) throw new Error('The SIP connection is closed');
    this.socket.write(message);
  }
}
