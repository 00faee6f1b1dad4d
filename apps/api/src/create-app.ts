import { MetricsService } from '#dashboards/metrics/metrics.service';
import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { Adapters } from '#platform/adapters/adapters';
import { createServerTimeMiddleware } from '#platform/clock/server-time-header';
import type { Config } from '#platform/config/config';
import { MAX_REQUEST_DURATION_MS, startBodyTimeout } from '#platform/http/body-timeout';
import { setSecurityHeaders } from '#platform/http/security-headers';
import { NestLogger } from '#platform/logging/nest-logger';
import { createRequestLogger } from '#platform/logging/request-logger';
import { OpenApiController } from '#platform/openapi/openapi.controller';
import { API_PREFIX, createOpenApiDocument } from '#platform/openapi/openapi-document';
import { PostgresIoAdapter } from '#platform/realtime/postgres-io-adapter';
import { AppModule } from './app.module';

const MAX_JSON_BODY_SIZE = '100kb';

// Longer than a reverse proxy's idle timeout, so that the proxy never reuses a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 130_000;

export interface AppOptions {
  config: Config;
  adapters: Adapters;
}

export async function createApp({ config, adapters }: AppOptions): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(config, adapters),
    {
      logger: new NestLogger(adapters.logger),
      abortOnError: false,
      bodyParser: false,
      return503OnClosing: true,
    },
  );
  app.disable('etag');
  app.disable('x-powered-by');
  app.use(createServerTimeMiddleware(adapters.clock));
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.use(startBodyTimeout, setSecurityHeaders, createRequestLogger(adapters.logger));
  app.use(app.get(MetricsService).measureUnlock);
  app.useBodyParser('json', { limit: MAX_JSON_BODY_SIZE });
  app.setGlobalPrefix(API_PREFIX);
  app.useWebSocketAdapter(new PostgresIoAdapter(app));
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.getHttpServer().requestTimeout = MAX_REQUEST_DURATION_MS;
  app.get(OpenApiController).setDocumentFactory(() => createOpenApiDocument(app));
  return app;
}
