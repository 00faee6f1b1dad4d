import { createHmac } from 'node:crypto';
import { MAX_CALL_DURATION_MS } from '@foyer/contracts/call-timing';
import type { IceServer } from '@foyer/contracts/visits';
import type { Config } from '#platform/config/config';
import type { VisitRow } from './visits.tables';

const CLOCK_SKEW_ALLOWANCE_MS = 60_000;

/** Credentials for coturn's `use-auth-secret` mode, which expire just after the call must end. */
export function createIceServers(config: Config, visit: VisitRow): IceServer[] {
  if (!config.TURN_URLS || !config.TURN_SECRET) return [];
  const expiryMs = visit.startedAt.getTime() + MAX_CALL_DURATION_MS + CLOCK_SKEW_ALLOWANCE_MS;
  const username = `${Math.floor(expiryMs / 1000)}:${visit.id}`;
  const credential = createHmac('sha1', config.TURN_SECRET).update(username).digest('base64');
  return [{ urls: config.TURN_URLS, username, credential }];
}
