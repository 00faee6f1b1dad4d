import { join } from 'node:path';
import { type Config, parseConfig } from '@foyer/api/platform/config/config';
import { getDatabaseName } from './database/postgres-server';
import { LOOPBACK_ADDRESS, type Ports } from './settings';

export const TELEPHONE_GATEWAY_TOKEN = 'development-token-of-the-stand-in-telephone';

export interface ApiSettings {
  databaseUrl: string;
  /** Holds one subdirectory per database, with its uploads and controller state. */
  dataDirectory: string;
  publicUrl: string;
  ports: Ports;
}

export function getDatabaseDirectory({ dataDirectory, databaseUrl }: ApiSettings): string {
  return join(dataDirectory, encodeURIComponent(getDatabaseName(databaseUrl)));
}

export function createDevConfig(settings: ApiSettings): Config {
  return parseConfig({
    DATABASE_URL: settings.databaseUrl,
    PUBLIC_URL: settings.publicUrl,
    APP_SECRET: 'development-secret-that-protects-only-seed-data',
    SMTP_URL: `smtp://${LOOPBACK_ADDRESS}:${settings.ports.smtp}`,
    MAIL_FROM: 'Foyer <no-reply@foyer.test>',
    MAIL_LIMIT_PER_MINUTE: '10000',
    MAIL_LIMIT_PER_DAY: '1000000',
    STORAGE_DIRECTORY: join(getDatabaseDirectory(settings), 'files'),
    HOST: LOOPBACK_ADDRESS,
    PORT: String(settings.ports.api),
    TRUSTED_PROXY_COUNT: '1',
    TELEPHONE_GATEWAY_TOKEN,
    APP_STORE_URL: 'https://apps.example.com/app/foyer/id1234567890',
    PLAY_STORE_URL: 'https://play.example.com/store/apps/details?id=app.foyer.mobile',
    MAPBOX_TOKEN: process.env.MAPBOX_TOKEN,
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  });
}
