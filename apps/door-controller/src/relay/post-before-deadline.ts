import { type IncomingMessage, type OutgoingHttpHeaders, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { getRemainingMs } from '../unlock/server-clock';
import { RelayRefusedError } from './relay';
import { connectBeforeDeadline } from './relay-connection';

interface RelayHttpRequest {
  url: URL;
  /** In lower-case hex. An https:// request without it is never sent. */
  certificateSha256: string | undefined;
  headers: OutgoingHttpHeaders;
  body: string;
  deadlineMs: number;
}

export interface RelayHttpResponse {
  status: number;
  authenticateHeader: string | undefined;
  body: string;
}

/**
 * Sends one POST on a new connection. fetch does not fit: it cannot tell whether a failed request
 * was sent, and after its abort the kernel keeps retransmitting, which could open the door late.
 */
export async function postBeforeDeadline({
  url,
  certificateSha256,
  headers,
  body,
  deadlineMs,
}: RelayHttpRequest): Promise<RelayHttpResponse> {
  const { tcpSocket, stream, fingerprint } = await connectBeforeDeadline(url, deadlineMs);
  if (fingerprint !== certificateSha256) {
    stream.destroy();
    throw new RelayRefusedError(
      `RELAY_CERTIFICATE_SHA256 is ${certificateSha256}, but the relay presented ${fingerprint}`,
    );
  }

  // A TCP reset discards the data that the kernel has not delivered yet.
  const deadlineTimer = setTimeout(() => tcpSocket.resetAndDestroy(), getRemainingMs(deadlineMs));
  try {
    const options = {
      method: 'POST',
      path: url.pathname,
      headers: { ...headers, host: url.host },
      createConnection: () => stream,
    };
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      request(options, resolve).on('error', reject).end(body);
    });
    return {
      status: response.statusCode ?? 0,
      authenticateHeader: response.headers['www-authenticate'],
      body: await text(response),
    };
  } catch (cause) {
    throw new Error(`POST ${url} got no complete response before the deadline`, { cause });
  } finally {
    clearTimeout(deadlineTimer);
    stream.destroy();
  }
}
