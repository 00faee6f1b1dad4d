import type { INestApplication } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import type { Namespace, Server, ServerOptions } from 'socket.io';
import { CONFIG, type Config } from '../config/config';
import { createClusterAdapter } from './cluster-adapter';
import { acceptSessionCookies } from './cookie-handshake';
import { requireSubscription } from './handshake';
import { limitEventsPerToken, limitSocketsPerToken } from './socket-limits';
import { SocketPubSub } from './socket-pub-sub';

const SERVER_OPTIONS: Partial<ServerOptions> = {
  // HTTP long-polling would need sticky sessions at the reverse proxy.
  transports: ['websocket'],
  serveClient: false,
  pingInterval: 10_000,
  pingTimeout: 8000,
  maxHttpBufferSize: 100_000,
};

export class PostgresIoAdapter extends IoAdapter {
  private readonly pubSub: SocketPubSub;
  private readonly config: Config;

  constructor(app: INestApplication) {
    super(app);
    this.pubSub = app.get(SocketPubSub);
    this.config = app.get(CONFIG);
  }

  override createIOServer(port: number, options?: ServerOptions): Server {
    const server: Server = super.createIOServer(port, { ...options, ...SERVER_OPTIONS });
    server.adapter(createClusterAdapter(this.pubSub));
    acceptSessionCookies(server.sockets, this.config.PUBLIC_URL);
    this.protectNamespace(server.sockets);
    server.on('new_namespace', (namespace) => this.protectNamespace(namespace));
    return server;
  }

  private protectNamespace(namespace: Namespace): void {
    requireSubscription(namespace, this.pubSub);
    limitSocketsPerToken(namespace);
    limitEventsPerToken(namespace);
  }
}
