import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import { CONFIG, type Config } from '../config/config';
import { LOGGER } from '../logging/logger';
import { createPool } from './create-pool';

/** Where a statement runs: a pool (Database or its entryPath) or an open Transaction. */
export interface Executor {
  readonly orm: NodePgDatabase;
}

export interface Transaction extends Executor {
  /** Defers a side effect, such as a socket event, until the commit. A rollback discards it. */
  onCommit(callback: () => void): void;
}

class PooledExecutor implements Executor {
  readonly orm: NodePgDatabase;
  // prepareQuery caches its statements per instance.
  private readonly ormByClient = new WeakMap<Pool | PoolClient, NodePgDatabase>();

  constructor(readonly pool: Pool) {
    this.orm = this.getOrm(pool);
  }

  /**
   * Every statement in `callback` must run on its `transaction`. One that runs on the pool needs a
   * second connection, which deadlocks when the pool is exhausted.
   */
  async runTransaction<Result>(
    callback: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect();
    const orm = this.getOrm(client);
    const commitCallbacks: (() => void)[] = [];
    try {
      const result = await orm.transaction(() =>
        callback({ orm, onCommit: (commitCallback) => commitCallbacks.push(commitCallback) }),
      );
      for (const commitCallback of commitCallbacks) commitCallback();
      return result;
    } finally {
      client.release();
    }
  }

  private getOrm(client: Pool | PoolClient): NodePgDatabase {
    const orm = this.ormByClient.get(client) ?? drizzle(client, { casing: 'snake_case' });
    this.ormByClient.set(client, orm);
    return orm;
  }
}

@Injectable()
export class Database extends PooledExecutor implements OnApplicationShutdown {
  /** A reserved pool, so that doors open while other work exhausts the general one. */
  readonly entryPath: PooledExecutor;

  constructor(@Inject(CONFIG) config: Config, @Inject(LOGGER) logger: Logger) {
    const options = { databaseUrl: config.DATABASE_URL, logger };
    super(createPool({ ...options, maxConnections: config.DATABASE_POOL_SIZE }));
    this.entryPath = new PooledExecutor(
      createPool({ ...options, maxConnections: config.DATABASE_ENTRY_POOL_SIZE }),
    );
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.all([this.pool.end(), this.entryPath.pool.end()]);
  }
}
