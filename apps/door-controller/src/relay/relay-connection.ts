import { once } from 'node:events';
import { connect as connectTcp, type Socket } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { urlToHttpOptions } from 'node:url';
import { getRemainingMs, isBeforeDeadline } from '../unlock/server-clock';
import { RelayNotPulsedError } from './relay';

const DEADLINE_MESSAGE = 'The deadline passed while connecting';

interface RelayConnection {
  /** Only this socket can send a TCP reset. */
  tcpSocket: Socket;
  /** The TLS socket on top of tcpSocket, or tcpSocket itself for http://. */
  stream: Socket;
  /** SHA-256 of the certificate that the relay presented. undefined for http://. */
  fingerprint: string | undefined;
}

export function normalizeFingerprint(fingerprint: string): string {
  return fingerprint.replaceAll(/[:\s]/g, '').toLowerCase();
}

/** Sends no request. The caller must compare the fingerprint before it does. */
export async function connectBeforeDeadline(
  url: URL,
  deadlineMs: number,
): Promise<RelayConnection> {
  const isHttps = url.protocol === 'https:';
  const { hostname, port = isHttps ? 443 : 80 } = urlToHttpOptions(url);
  const tcpSocket = connectTcp({ host: hostname ?? undefined, port: Number(port), noDelay: true });
  const deadlineTimer = setTimeout(
    () => tcpSocket.destroy(new Error(DEADLINE_MESSAGE)),
    getRemainingMs(deadlineMs),
  );
  try {
    await once(tcpSocket, 'connect');
    const connection = isHttps
      ? await startTls(tcpSocket)
      : { tcpSocket, stream: tcpSocket, fingerprint: undefined };
    // A timer fires late on a busy event loop, so the deadline is checked again.
    if (!isBeforeDeadline(deadlineMs)) throw new Error(DEADLINE_MESSAGE);
    return connection;
  } catch (cause) {
    tcpSocket.destroy();
    throw new RelayNotPulsedError(`No connection to ${url.host} before the deadline`, { cause });
  } finally {
    clearTimeout(deadlineTimer);
  }
}

async function startTls(tcpSocket: Socket): Promise<RelayConnection> {
  // No public authority signs a relay's certificate, so the pinned fingerprint replaces that check.
  const stream = connectTls({ socket: tcpSocket, rejectUnauthorized: false });
  // Destroying tcpSocket in mid-handshake emits an error after once() has removed its listener.
  stream.on('error', () => tcpSocket.destroy());
  await once(stream, 'secureConnect');
  const fingerprint = normalizeFingerprint(stream.getPeerCertificate().fingerprint256);
  return { tcpSocket, stream, fingerprint };
}
