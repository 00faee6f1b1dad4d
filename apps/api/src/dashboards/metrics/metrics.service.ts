import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { HttpStatus, Inject, Injectable, type OnModuleDestroy } from '@nestjs/common';
import type { onRequestHookHandler } from 'fastify';
import type { Logger } from 'pino';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { Clock } from '#platform/adapters/clock';
import { CONFIG, type Config } from '#platform/config/config';
import { Database } from '#platform/database/database';
import { DatabaseHealthService } from '#platform/database/database-health.service';
import { findErrorCode } from '#platform/http/error.filter';
import { LOGGER } from '#platform/logging/logger';
import { collectDatabaseGauges } from './database-gauges';

/** Serves Prometheus metrics on a port of their own, which the reverse proxy does not expose. */
@Injectable()
export class MetricsService implements OnModuleDestroy {
  private readonly server = createServer((request, response) =>
    this.handleScrape(request, response),
  );
  private readonly registry = new Registry();
  private readonly unlockDuration = new Histogram({
    name: 'foyer_unlock_duration_seconds',
    help: 'Time from an unlock request to its response',
    labelNames: ['route', 'outcome'],
    registers: [this.registry],
  });
  private readonly isDatabaseWritable = new Gauge({
    name: 'foyer_database_writable',
    help: '1 while PostgreSQL accepts writes',
    registers: [this.registry],
  });

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly database: Database,
    private readonly databaseHealth: DatabaseHealthService,
    private readonly clock: Clock,
  ) {}

  /** Does nothing without METRICS_PORT. */
  async startServer(): Promise<void> {
    const { METRICS_HOST: host, METRICS_PORT: port } = this.config;
    if (port === undefined) return;
    collectDefaultMetrics({ register: this.registry });
    await once(this.server.listen(port, host), 'listening');
    this.logger.info({ address: this.server.address() }, 'Metrics are served');
  }

  onModuleDestroy(): void {
    this.server.close();
  }

  /** A hook, so that it also sees the unlocks that fail before they reach UnlockService. */
  readonly measureUnlock: onRequestHookHandler = (request, reply, done) => {
    const route = request.method === 'POST' ? request.routeOptions.url : undefined;
    if (!route?.endsWith('/unlock')) return done();
    const stopTimer = this.unlockDuration.startTimer();
    reply.raw.once('close', () => {
      const outcome = reply.raw.writableEnded ? (findErrorCode(reply) ?? 'opened') : 'aborted';
      stopTimer({ route, outcome });
    });
    done();
  };

  private async handleScrape(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.url !== '/metrics') {
      response.writeHead(HttpStatus.NOT_FOUND).end();
      return;
    }
    const registry = Registry.merge([this.registry, await this.readDatabase()]);
    response.setHeader('Content-Type', registry.contentType).end(await registry.metrics());
  }

  /** Yields no gauges during a database outage, which is when this process's own matter most. */
  private async readDatabase(): Promise<Registry> {
    try {
      await this.databaseHealth.assertWritable();
      this.isDatabaseWritable.set(1);
      return await collectDatabaseGauges(this.database, this.clock.getNow());
    } catch (error) {
      this.logger.warn({ error }, 'Database metrics were not collected');
      this.isDatabaseWritable.set(0);
      return new Registry();
    }
  }
}
