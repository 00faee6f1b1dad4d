import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** One TCP connection. Traffic in a paused direction is delayed, and lost if the link is closed. */
class ProxyLink {
  constructor(
    private readonly controllerSocket: Socket,
    private readonly apiSocket: Socket,
  ) {
    for (const socket of [controllerSocket, apiSocket]) socket.on('error', () => this.close());
    this.resumeToApi();
    this.resumeToController();
  }

  pauseToApi(): void {
    this.controllerSocket.unpipe();
  }

  resumeToApi(): void {
    this.controllerSocket.pipe(this.apiSocket);
  }

  pauseToController(): void {
    this.apiSocket.unpipe();
  }

  resumeToController(): void {
    this.apiSocket.pipe(this.controllerSocket);
  }

  close(): void {
    this.controllerSocket.destroy();
    this.apiSocket.destroy();
  }
}

/** A loopback TCP proxy that injects network faults between a controller and the API. */
export class FaultProxy {
  url = '';
  isRefusingConnections = false;
  private readonly links: ProxyLink[] = [];
  private readonly server = createServer({ noDelay: true }, (socket) => this.openLink(socket));

  private constructor(public apiUrl: string) {}

  static async start(apiUrl: string): Promise<FaultProxy> {
    const proxy = new FaultProxy(apiUrl);
    await once(proxy.server.listen(0, '127.0.0.1'), 'listening');
    proxy.url = `http://127.0.0.1:${(proxy.server.address() as AddressInfo).port}`;
    onTestFinished(() => {
      proxy.server.close();
      for (const link of proxy.links) link.close();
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

  private openLink(controllerSocket: Socket): void {
    if (this.isRefusingConnections) {
      controllerSocket.destroy();
      return;
    }
    const { hostname, port } = new URL(this.apiUrl);
    const apiSocket = connect({ host: hostname, port: Number(port), noDelay: true });
    this.links.push(new ProxyLink(controllerSocket, apiSocket));
  }
}
