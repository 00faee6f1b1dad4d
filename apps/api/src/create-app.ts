import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { MetricsService } from '#dashboards/metrics/metrics.service';
import type { Adapters } from '#platform/adapters/adapters';
import { createServerTimeHook } from '#platform/clock/server-time-header';
import type { Config } from '#platform/config/config';
import { startBodyTimeout } from '#platform/http/body-timeout';
import { createHttpAdapter } from '#platform/http/http-adapter';
import { setSecurityHeaders } from '#platform/http/security-headers';
import { NestLogger } from '#platform/logging/nest-logger';
import { createRequestLogger } from '#platform/logging/request-logger';
import { OpenApiController } from '#platform/openapi/openapi.controller';
import { API_PREFIX, createOpenApiDocument } from '#platform/openapi/openapi-document';
import { PostgresIoAdapter } from '#platform/realtime/postgres-io-adapter';
import { AppModule } from './app.module';

export interface AppOptions {
  config: Config;
  adapters: Adapters;
}

export async function createApp({ config, adapters }: AppOptions): Promise<NestFastifyApplication> {
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(config, adapters),
    createHttpAdapter(config, adapters.logger),
    {
      logger: new NestLogger(adapters.logger),
      abortOnError: false,
      bodyParser: false,
      return503OnClosing: true,
    },
  );
  app
    .getHttpAdapter()
    .getInstance()
    .addHook('onRequest', createServerTimeHook(adapters.clock))
    .addHook('onRequest', setSecurityHeaders)
    .addHook('onRequest', startBodyTimeout)
    .addHook('onRequest', app.get(MetricsService).measureUnlock)
    .addHook('onResponse', createRequestLogger(adapters.logger));
  app.setGlobalPrefix(API_PREFIX);
  app.useWebSocketAdapter(new PostgresIoAdapter(app));
  app.get(OpenApiController).setDocumentFactory(() => createOpenApiDocument(app));
  return app;
}
