import { setTimeout } from 'node:timers/promises';
import { getBackoffDelayMs } from '@foyer/contracts/backoff';
import { errorResponseSchema } from '@foyer/contracts/common';
import { type ControllerPairing, controllerPairingSchema } from '@foyer/contracts/door-controllers';
import type { Logger } from 'pino';
import { parseJson } from '../parse-json';
import { SetupError } from '../setup-error';
import { API_BACKOFF } from './api-backoff';

const REQUEST_TIMEOUT_MS = 30_000;

/** Retries while the API is unreachable, failing or rate-limiting. Other errors are SetupErrors. */
export async function requestPairing(
  apiUrl: string,
  pairingCode: string,
  logger: Logger,
): Promise<ControllerPairing> {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await postPairingCode(apiUrl, pairingCode);
    } catch (error) {
      if (error instanceof SetupError) throw error;
      logger.warn({ err: error, apiUrl }, 'Pairing request failed; retrying');
      await setTimeout(getBackoffDelayMs(API_BACKOFF, retryCount));
    }
  }
}

async function postPairingCode(apiUrl: string, pairingCode: string): Promise<ControllerPairing> {
  const url = new URL('/api/v1/door-controllers', apiUrl);
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ pairingCode }),
    // The socket follows no redirect, so pairing through one would leave the door offline.
    redirect: 'manual',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const body = await response.text();
  if (response.status === 408 || response.status === 429 || response.status >= 500) {
    throw new Error(`POST ${url} returned status ${response.status}`);
  }

  const pairing = parseJson(body, controllerPairingSchema);
  if (pairing) return pairing;

  const errorResponse = parseJson(body, errorResponseSchema);
  if (errorResponse) {
    throw new SetupError(
      `The API refused PAIRING_CODE: ${errorResponse.fieldErrors?.pairingCode ?? errorResponse.reason}`,
    );
  }
  throw new SetupError(
    `API_URL is not the origin of a Foyer API: POST ${url} returned status ${response.status}`,
  );
}
