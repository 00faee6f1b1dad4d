import { once } from 'node:events';
import { type IncomingMessage, type OutgoingHttpHeaders, request } from 'node:http';
import { connect, type Socket } from 'node:net';
import { text } from 'node:stream/consumers';
import { urlToHttpOptions } from 'node:url';
import { isBeforeDeadline } from '../unlock/server-clock';
import { RelayNotPulsedError } from './relay';

interface RelayHttpRequest {
  url: URL;
  headers: OutgoingHttpHeaders;
  body: string;
  deadlineMs: number;
}

export interface RelayHttpResponse {
  status: number | undefined;
  authenticateHeader: string | undefined;
  body: string;
}

/**
 * Sends one POST on a new connection. fetch does not fit: it cannot tell whether a failed request
 * was sent, and after its abort the kernel keeps retransmitting, which could open the door late.
 */
export async function postBeforeDeadline({
  url,
  headers,
  body,
  deadlineMs,
}: RelayHttpRequest): Promise<RelayHttpResponse> {
  const socket = await connectBeforeDeadline(url, deadlineMs);
  // A TCP reset discards the data that the kernel has not delivered yet.
  const deadlineTimer = setTimeout(() => socket.resetAndDestroy(), getRemainingMs(deadlineMs));
  try {
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      request(url, { method: 'POST', headers, createConnection: () => socket }, resolve)
        .on('error', reject)
        .end(body);
    });
    return {
      status: response.statusCode,
      authenticateHeader: response.headers['www-authenticate'],
      body: await text(response),
    };
  } catch (cause) {
    throw new Error(`POST ${url} got no complete response before the deadline`, { cause });
  } finally {
    clearTimeout(deadlineTimer);
    socket.destroy();
  }
}

async function connectBeforeDeadline(url: URL, deadlineMs: number): Promise<Socket> {
  const { hostname, port } = urlToHttpOptions(url);
  const socket = connect({ host: hostname ?? undefined, port: Number(port ?? 80), noDelay: true });
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(getRemainingMs(deadlineMs)) });
    // A timer fires late on a busy event loop, so the deadline is checked again.
    if (!isBeforeDeadline(deadlineMs)) throw new Error('The deadline passed while connecting');
    return socket;
  } catch (cause) {
    socket.destroy();
    throw new RelayNotPulsedError(`No connection to ${url.host} before the deadline`, { cause });
  }
}

function getRemainingMs(deadlineMs: number): number {
  return Math.max(0, Math.floor(deadlineMs - performance.now()));
}
