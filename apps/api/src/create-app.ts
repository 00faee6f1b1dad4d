import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { Adapters } from './adapters/adapters';
import { AppModule } from './app.module';
import type { Config } from './config/config';
import { MAX_REQUEST_DURATION_MS, startBodyTimeout } from './http/body-timeout';
import { setSecurityHeaders } from './http/security-headers';
import { StablePrototypeAdapter } from './http/stable-prototype-adapter';
import { NestLogger } from './logging/nest-logger';
import { createRequestLogger } from './logging/request-logger';
import { OpenApiController } from './openapi/openapi.controller';
import { API_PREFIX, createOpenApiDocument } from './openapi/openapi-document';
import { PostgresIoAdapter } from './realtime/postgres-io-adapter';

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
    new StablePrototypeAdapter(),
    {
      logger: new NestLogger(adapters.logger),
      abortOnError: false,
      bodyParser: false,
      return503OnClosing: true,
    },
  );
  app.disable('etag');
  app.disable('x-powered-by');
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.use(startBodyTimeout, setSecurityHeaders, createRequestLogger(adapters.logger));
  app.useBodyParser('json', { limit: MAX_JSON_BODY_SIZE });
  app.setGlobalPrefix(API_PREFIX);
  app.useWebSocketAdapter(new PostgresIoAdapter(app));
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.getHttpServer().requestTimeout = MAX_REQUEST_DURATION_MS;
  app.get(OpenApiController).setDocumentFactory(() => createOpenApiDocument(app));
  return app;
}
