import { connect, createServer, type Socket } from 'node:net';
import { LOOPBACK_HOST, listenOnLoopback } from './loopback';

const DEFAULT_POSTGRES_PORT = 5432;

/** One TCP connection. Traffic in a paused direction is delayed, and lost if the link is closed. */
class ProxyLink {
  constructor(
    private readonly clientSocket: Socket,
    private readonly serverSocket: Socket,
  ) {
    for (const socket of [clientSocket, serverSocket]) socket.on('error', () => this.close());
    this.resumeToServer();
    this.resumeToClient();
  }

  pauseToServer(): void {
    this.clientSocket.unpipe();
  }

  resumeToServer(): void {
    this.clientSocket.unpipe().pipe(this.serverSocket);
  }

  pauseToClient(): void {
    this.serverSocket.unpipe();
  }

  resumeToClient(): void {
    this.serverSocket.unpipe().pipe(this.clientSocket);
  }

  pauseTraffic(): void {
    this.pauseToServer();
    this.pauseToClient();
  }

  close(): void {
    this.clientSocket.destroy();
    this.serverSocket.destroy();
  }
}

/** A loopback TCP proxy that injects network faults in front of the API, PostgreSQL or SMTP. */
export class FaultProxy {
  /** serverUrl with the proxy's host and port. */
  url = '';
  isRefusingConnections = false;
  private isStallingConnections = false;
  private readonly links: ProxyLink[] = [];
  private readonly server = createServer({ noDelay: true }, (socket) => this.openLink(socket));

  private constructor(public serverUrl: string) {}

  static async start(
    serverUrl: string,
    addCleanupCallback: (callback: () => void) => void,
  ): Promise<FaultProxy> {
    const proxy = new FaultProxy(serverUrl);
    const url = new URL(serverUrl);
    url.host = `${LOOPBACK_HOST}:${await listenOnLoopback(proxy.server)}`;
    proxy.url = url.href.replace(/\/$/, '');
    addCleanupCallback(() => {
      proxy.server.close();
      proxy.cutConnections();
    });
    return proxy;
  }

  get linkCount(): number {
    return this.links.length;
  }

  /** The most recent connection. */
  get link(): ProxyLink {
    const link = this.links.at(-1);
    if (!link) throw new Error('FaultProxy has accepted no connection');
    return link;
  }

  /** Closes every connection and refuses new ones. */
  cutConnections(): void {
    this.isRefusingConnections = true;
    for (const link of this.links) link.close();
  }

  /** Keeps every connection open, new ones too, and forwards nothing. */
  stallConnections(): void {
    this.isStallingConnections = true;
    for (const link of this.links) link.pauseTraffic();
  }

  /** New connections work again. Stalled ones stay stalled, as after a failover. */
  acceptConnections(): void {
    this.isRefusingConnections = false;
    this.isStallingConnections = false;
  }

  /** Ends every fault, and delivers the traffic that a stall delayed. */
  restoreConnections(): void {
    this.acceptConnections();
    for (const link of this.links) {
      link.resumeToServer();
      link.resumeToClient();
    }
  }

  private openLink(clientSocket: Socket): void {
    if (this.isRefusingConnections) {
      clientSocket.destroy();
      return;
    }
    const { hostname, port } = new URL(this.serverUrl);
    const serverSocket = connect({
      host: hostname,
      port: Number(port || DEFAULT_POSTGRES_PORT),
      noDelay: true,
    });
    const link = new ProxyLink(clientSocket, serverSocket);
    if (this.isStallingConnections) link.pauseTraffic();
    this.links.push(link);
  }
}
