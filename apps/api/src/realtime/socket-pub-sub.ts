import { setTimeout } from 'node:timers/promises';
import {
  Inject,
  Injectable,
  type OnApplicationBootstrap,
  type OnApplicationShutdown,
} from '@nestjs/common';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { Namespace, Server } from 'socket.io';
import { CONFIG, type Config } from '../config/config';
import { createPool } from '../database/create-pool';
import { LOGGER } from '../logging/logger';

const POLL_INTERVAL_MS = 25;

/** Carries Socket.IO traffic between API processes over PostgreSQL's LISTEN and NOTIFY. */
@Injectable()
export class SocketPubSub implements OnApplicationBootstrap, OnApplicationShutdown {
  private readonly pool: Pool;
  private readonly namespaces: Namespace[] = [];
  private readonly acquiredClients = new Set<PoolClient>();
  private readonly confirmedChannels = new Set<string>();

  constructor(
    @Inject(CONFIG) config: Config,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {
    // One connection listens and one publishes. More publishers would reorder messages.
    this.pool = createPool({ databaseUrl: config.DATABASE_URL, maxConnections: 2, logger });
    this.pool.on('acquire', (client) => this.acquiredClients.add(client));
    this.pool.on('release', (_error, client) => this.acquiredClients.delete(client));
    this.pool.on('connect', (client) => {
      client.on('notification', ({ channel }) => this.confirmedChannels.add(channel));
      client.on('end', () => this.releaseListeningClient(client));
    });
  }

  attachServer(server: Server): void {
    server.adapter(
      createAdapter(this.pool, {
        // The default of 8000 loses a message of exactly that size.
        payloadThreshold: 7000,
        errorHandler: (error) => this.logger.warn({ error }, 'Socket.IO message was not published'),
      }),
    );
    this.namespaces.push(server.sockets);
    server.on('new_namespace', (namespace) => this.namespaces.push(namespace));
  }

  /**
   * The adapter subscribes in the background, and until then it misses messages and cannot be
   * closed. A channel is ready once this process has received its own probe.
   */
  async onApplicationBootstrap(): Promise<void> {
    while (this.confirmedChannels.size < this.namespaces.length) {
      // Fails the start when PostgreSQL is unreachable, instead of probing forever.
      await this.pool.query('select 1');
      for (const namespace of this.namespaces) namespace.serverSideEmit('pub-sub:probe');
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  async onApplicationShutdown(): Promise<void> {
    // Pool.end() abandons the messages that are still waiting for a connection.
    while (this.pool.waitingCount > 0) await setTimeout(POLL_INTERVAL_MS);
    await this.pool.end();
  }

  /**
   * The adapter never releases its listening client when that connection drops. The replacement
   * would take the pool's last slot and block publishing.
   */
  private releaseListeningClient(client: PoolClient): void {
    const hasAdapterListener = client.listenerCount('notification') > 1;
    if (hasAdapterListener && this.acquiredClients.has(client)) client.release(true);
  }
}
