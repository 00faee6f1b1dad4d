import type { OutgoingHttpHeaders } from 'node:http';
import pLimit from 'p-limit';
import * as z from 'zod';
import { parseJson } from '../parse-json';
import { getRemainingMs, isBeforeDeadline } from '../unlock/server-clock';
import { DigestSession, parseDigestChallenge } from './digest-session';
import { postBeforeDeadline, type RelayHttpResponse } from './post-before-deadline';
import { RelayRefusedError } from './relay';

const USERNAME = 'admin';

// About four wrong logins lock out every client for 15 s to 5 minutes, and each request during a
// lockout prolongs it. A pause doubles until a request is accepted.
const LOCKOUT_PAUSE_MS = 16_000;
const WRONG_PASSWORD_PAUSE_MS = 60_000;
const MAX_PAUSE_MS = 305_000;

const responseFrameSchema = z.object({
  error: z.object({ code: z.number(), message: z.string() }).optional(),
  result: z.unknown().optional(),
});

export interface ShellyAddress {
  url: string;
  password?: string;
  /** In lower-case hex. Required for an https:// url. */
  certificateSha256?: string;
}

interface RpcRequest {
  method: string;
  params?: object;
  deadlineMs: number;
}

/** The local JSON-RPC endpoint of a Shelly device of generation 2 or later. */
export class ShellyRpcClient {
  /** Reused across requests: that saves a round trip, and the firmware rate-limits new nonces. */
  private digestSession: DigestSession | null = null;
  /** null once the relay has accepted a login. */
  private pause: { reason: string; durationMs: number; deadlineMs: number } | null = null;
  private readonly enqueueRequest = pLimit(1);

  constructor(private readonly address: ShellyAddress) {}

  /** Calls run in turn, each within its own deadline, because nonce counts must arrive in order. */
  async callMethod<Result>(request: RpcRequest, resultSchema: z.ZodType<Result>): Promise<Result> {
    const { method } = request;
    const { status, body } = await this.enqueueRequest(() => this.postWithLogin(request));
    const frame = parseJson(body, responseFrameSchema);
    if (frame?.error) {
      const { code, message } = frame.error;
      throw new RelayRefusedError(`${method} failed with code ${code}: ${message}`);
    }
    if (status >= 300 && status < 400) {
      throw new RelayRefusedError(
        `${method} was redirected with status ${status}; set RELAY_URL to the https:// origin`,
      );
    }
    if (status >= 400 && status < 500) {
      throw new RelayRefusedError(`${method} was refused with status ${status}`);
    }
    const result = resultSchema.safeParse(frame?.result);
    if (status === 200 && result.success) return result.data;
    throw new Error(`${method} returned status ${status} without the expected result`);
  }

  private async postWithLogin(request: RpcRequest): Promise<RelayHttpResponse> {
    const { pause } = this;
    if (pause && isBeforeDeadline(pause.deadlineMs)) {
      const remainingSeconds = Math.ceil(getRemainingMs(pause.deadlineMs) / 1000);
      throw new RelayRefusedError(`${pause.reason}; requests resume in ${remainingSeconds} s`);
    }

    let response = await this.postAndAnswerChallenge(request);
    // A nonce rotation can cause a single 429. Only a second one indicates a lockout.
    if (response.status === 429 && !pause) response = await this.postAndAnswerChallenge(request);

    if (response.status === 429) {
      throw this.startPause(LOCKOUT_PAUSE_MS, 'The relay has locked out logins with status 429');
    }
    if (response.status === 401) {
      this.digestSession = null;
      throw this.startPause(WRONG_PASSWORD_PAUSE_MS, 'The relay rejected RELAY_PASSWORD');
    }
    this.pause = null;
    return response;
  }

  private startPause(minDurationMs: number, reason: string): RelayRefusedError {
    const doubledDurationMs = 2 * (this.pause?.durationMs ?? 0);
    const durationMs = Math.min(Math.max(minDurationMs, doubledDurationMs), MAX_PAUSE_MS);
    this.pause = { reason, durationMs, deadlineMs: performance.now() + durationMs };
    return new RelayRefusedError(reason);
  }

  private async postAndAnswerChallenge(request: RpcRequest): Promise<RelayHttpResponse> {
    const response = await this.postFrame(request);
    if (response.status !== 401) return response;
    this.digestSession = this.createDigestSession(response.authenticateHeader ?? '');
    return this.postFrame(request);
  }

  private postFrame({ method, params, deadlineMs }: RpcRequest): Promise<RelayHttpResponse> {
    const { certificateSha256 } = this.address;
    const url = new URL('/rpc', this.address.url);
    const headers: OutgoingHttpHeaders = { 'content-type': 'application/json' };
    if (this.digestSession) {
      headers.authorization = this.digestSession.createAuthorizationHeader('POST', url.pathname);
    }
    const body = JSON.stringify({ id: 1, src: 'foyer', method, params });
    return postBeforeDeadline({ url, certificateSha256, headers, body, deadlineMs });
  }

  private createDigestSession(authenticateHeader: string): DigestSession {
    const { password } = this.address;
    if (password === undefined) {
      throw new RelayRefusedError('The relay requires a password, but RELAY_PASSWORD is not set');
    }
    const challenge = parseDigestChallenge(authenticateHeader);
    if (challenge === null) {
      throw new RelayRefusedError(
        `WWW-Authenticate must be a SHA-256 Digest challenge, got "${authenticateHeader}"`,
      );
    }
    return new DigestSession(challenge, { username: USERNAME, password });
  }
}
