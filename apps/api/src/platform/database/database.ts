import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import { CONFIG, type Config } from '../config/config';
import { LOGGER } from '../logging/logger';
import { createPool } from './create-pool';

/** Where a statement runs: the pool (Database) or an open Transaction. */
export interface Executor {
  readonly orm: NodePgDatabase;
}

export interface Transaction extends Executor {
  /** Defers a side effect, such as a socket event, until the commit. A rollback discards it. */
  onCommit(callback: () => void): void;
}

function createOrm(client: Pool | PoolClient): NodePgDatabase {
  return drizzle(client, { casing: 'snake_case' });
}

@Injectable()
export class Database implements Executor, OnApplicationShutdown {
  readonly pool: Pool;
  readonly orm: NodePgDatabase;
  // One instance per connection lets transactions reuse the statements cached by prepareQuery.
  private readonly ormByClient = new WeakMap<PoolClient, NodePgDatabase>();

  constructor(@Inject(CONFIG) config: Config, @Inject(LOGGER) logger: Logger) {
    this.pool = createPool({
      databaseUrl: config.DATABASE_URL,
      maxConnections: config.DATABASE_POOL_SIZE,
      logger,
    });
    this.orm = createOrm(this.pool);
  }

  /**
   * Every statement in `callback` must run on its `transaction`. One that runs on the pool needs a
   * second connection, which deadlocks when the pool is exhausted.
   */
  async runTransaction<Result>(
    callback: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect();
    const orm = this.ormByClient.get(client) ?? createOrm(client);
    this.ormByClient.set(client, orm);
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

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
