import { once } from 'node:events';
import net from 'node:net';
import { setTimeout } from 'node:timers/promises';
import tls from 'node:tls';
import type { Logger } from 'pino';
import { type Core, Registerer, URI, UserAgent } from 'sip.js';
import type { SipConfig } from '../config';
import { getSdpHandler } from './sip-line';
import { StreamTransport } from './stream-transport';

const RESPONSE_TIMEOUT_MS = 10_000;
/** Also short enough to keep a NAT's mapping of the connection. */
const PROBE_INTERVAL_MS = 25_000;
const SERVICE_UNAVAILABLE_STATUS_CODE = 503;

async function connectSocket(config: SipConfig, stopSignal: AbortSignal): Promise<net.Socket> {
  const { host, port, transport } = config;
  const options = { host, port, family: 4 };
  const socket =
    transport === 'tls'
      ? tls.connect({ ...options, servername: net.isIP(host) ? undefined : host })
      : net.connect(options);
  socket.setTimeout(RESPONSE_TIMEOUT_MS, () => {
    socket.destroy(new Error(`${host}:${port} sent nothing for ${socket.timeout} ms`));
  });
  try {
    await once(socket, transport === 'tls' ? 'secureConnect' : 'connect', { signal: stopSignal });
    return socket.setNoDelay().setTimeout(0);
  } catch (error) {
    socket.destroy();
    throw error;
  }
}

/** One TCP or TLS connection to the trunk, with a user agent that lives as long as it does. */
export class SipConnection {
  readonly userAgent: UserAgent;
  private readonly closure = new AbortController();
  private registerer: Registerer | undefined;

  private constructor(
    private readonly socket: net.Socket,
    private readonly config: SipConfig,
    logger: Logger,
  ) {
    socket.on('error', (error) => this.closure.abort(error));
    socket.on('close', () => this.closure.abort(new Error('The SIP connection closed')));
    this.userAgent = new UserAgent({
      uri: new URI('sip', config.username ?? config.callerId, config.domain),
      authorizationUsername: config.username,
      authorizationPassword: config.password,
      transportConstructor: StreamTransport,
      transportOptions: { socket },
      sessionDescriptionHandlerFactory: getSdpHandler,
      viaHost: socket.localAddress,
      contactParams: { transport: config.transport },
      forceRport: true,
      userAgentString: 'Foyer',
      logBuiltinEnabled: false,
      logConfiguration: false,
      logConnector: (level, category, _label, content) => {
        // Lower levels can quote messages, which hold phone numbers and SRTP keys.
        if (level === 'error') logger.warn({ category }, content);
      },
    });
    // With this port in Contact, the trunk sends its BYE over the same connection.
    this.userAgent.contact.uri.port = socket.localPort;
  }

  static async open(
    config: SipConfig,
    logger: Logger,
    stopSignal: AbortSignal,
  ): Promise<SipConnection> {
    const connection = new SipConnection(await connectSocket(config, stopSignal), config, logger);
    await connection.userAgent.start();
    return connection;
  }

  /** Rejects unless the trunk responds, and has accepted the registration if it needs one. */
  async verifyTrunk(): Promise<void> {
    const statusCode = await this.waitForResponse((delegate) => this.sendOptions(delegate));
    // Many trunks reject OPTIONS, which still shows that they are running.
    if (statusCode === SERVICE_UNAVAILABLE_STATUS_CODE) {
      throw new Error(`The trunk answered OPTIONS with status ${statusCode}`);
    }
    if (this.config.shouldRegister) await this.ensureRegistration();
  }

  /** Rejects when the connection closes or a probe fails. */
  async runProbeLoop(): Promise<never> {
    while (true) {
      await setTimeout(PROBE_INTERVAL_MS, undefined, { signal: this.closure.signal });
      await this.verifyTrunk();
    }
  }

  /** Flushes what has been written, without waiting for the trunk's responses. */
  async close(): Promise<void> {
    void this.registerer?.dispose();
    this.socket.setTimeout(RESPONSE_TIMEOUT_MS).destroySoon();
    if (!this.closure.signal.aborted) await once(this.closure.signal, 'abort');
  }

  private async ensureRegistration(): Promise<void> {
    this.registerer ??= new Registerer(this.userAgent);
    if (this.registerer.state === 'Registered') return;
    const statusCode = await this.waitForResponse((requestDelegate) =>
      this.registerer?.register({ requestDelegate }),
    );
    if (statusCode >= 300) throw new Error(`The trunk answered REGISTER with status ${statusCode}`);
  }

  private sendOptions(delegate: Core.OutgoingRequestDelegate): void {
    const { userAgentCore: core, configuration } = this.userAgent;
    const uri = new URI('sip', '', this.config.domain);
    const request = core.makeOutgoingRequestMessage('OPTIONS', uri, configuration.uri, uri, {});
    core.request(request, delegate);
  }

  /** Resolves to the status code of the request's final response. */
  private async waitForResponse(
    sendRequest: (delegate: Core.OutgoingRequestDelegate) => unknown,
  ): Promise<number> {
    const response = new Promise<number>((resolve, reject) => {
      const onResponse = ({ message }: Core.IncomingResponse): void => {
        resolve(message.statusCode ?? 0);
      };
      const delegate = { onAccept: onResponse, onRedirect: onResponse, onReject: onResponse };
      Promise.resolve(sendRequest(delegate)).catch(reject);
    });
    const timeout = setTimeout(RESPONSE_TIMEOUT_MS, null, { signal: this.closure.signal });
    const statusCode = await Promise.race([response, timeout]);
    if (statusCode === null) throw new Error(`No SIP response within ${RESPONSE_TIMEOUT_MS} ms`);
    return statusCode;
  }
}
