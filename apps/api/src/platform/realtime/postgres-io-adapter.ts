import { HEARTBEATS } from '@foyer/contracts/sockets';
import type { INestApplication } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import type { Server as EngineServer } from 'engine.io';
import type { Namespace, Server, ServerOptions } from 'socket.io';
import { CONFIG, type Config } from '../config/config';
import { createClusterAdapter } from './cluster-adapter';
import { acceptSessionCookies } from './cookie-handshake';
import { requireSubscription } from './handshake';
import { attachSlowHeartbeatEngine } from './slow-heartbeat';
import { limitEventsPerToken, limitSocketsPerToken } from './socket-limits';
import { SocketPubSub } from './socket-pub-sub';

const SERVER_OPTIONS: Partial<ServerOptions> = {
  // HTTP long-polling would need sticky sessions at the reverse proxy.
  transports: ['websocket'],
  serveClient: false,
  ...HEARTBEATS.fast,
  maxHttpBufferSize: 100_000,
};

export class PostgresIoAdapter extends IoAdapter {
  private readonly pubSub: SocketPubSub;
  private readonly config: Config;
  private slowHeartbeatEngine: EngineServer | undefined;

  constructor(app: INestApplication) {
    super(app);
    this.pubSub = app.get(SocketPubSub);
    this.config = app.get(CONFIG);
  }

  override createIOServer(port: number, options?: ServerOptions): Server {
    const server: Server = super.createIOServer(port, { ...options, ...SERVER_OPTIONS });
    this.slowHeartbeatEngine = attachSlowHeartbeatEngine(server);
    server.adapter(createClusterAdapter(this.pubSub));
    acceptSessionCookies(server.sockets, this.config.PUBLIC_URL);
    this.protectNamespace(server.sockets);
    server.on('new_namespace', (namespace) => this.protectNamespace(namespace));
    return server;
  }

  override async close(server: Server): Promise<void> {
    this.slowHeartbeatEngine?.close();
    await super.close(server);
  }

  private protectNamespace(namespace: Namespace): void {
    requireSubscription(namespace, this.pubSub);
    limitSocketsPerToken(namespace);
    limitEventsPerToken(namespace);
  }
}
