import { fileURLToPath } from 'node:url';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export const PORTS = {
  proxy: 3000,
  web: 3001,
  dashboard: 3010,
  api: 4000,
  metro: 8081,
  preview: 8082,
  smtp: 2525,
};
export type Ports = typeof PORTS;

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/foyer_dev';

export const PUBLIC_URL = process.env.PUBLIC_URL || `http://localhost:${PORTS.proxy}`;

export const DATA_DIRECTORY = fileURLToPath(new URL('../.data', import.meta.url));
