import type { OutgoingHttpHeaders } from 'node:http';
import pLimit from 'p-limit';
import * as z from 'zod';
import { parseJson } from '../parse-json';
import { DigestSession, parseDigestChallenge } from './digest-session';
import { postBeforeDeadline, type RelayHttpResponse } from './post-before-deadline';
import { type PulseRequest, type Relay, RelayNotPulsedError } from './relay';

const USERNAME = 'admin';
const SWITCH_ID = 0;

// was_on is the previous state of the switch, so either value confirms the request.
const successFrameSchema = z.object({ result: z.object({ was_on: z.boolean() }) });
const errorFrameSchema = z.object({ error: z.object({ code: z.number(), message: z.string() }) });

/** A Shelly relay of generation 2 or later, driven through its local JSON-RPC endpoint. */
export class ShellyRelay implements Relay {
  private readonly rpcUrl: URL;
  private readonly password: string | undefined;
  /** Reused across pulses: that saves a round trip, and the firmware rate-limits new nonces. */
  private digestSession: DigestSession | null = null;
  private readonly enqueuePulse = pLimit(1);

  constructor({ url, password }: { url: string; password?: string }) {
    this.rpcUrl = new URL('/rpc', url);
    this.password = password;
  }

  /** Pulses run in turn, each within its own deadline, because nonce counts must arrive in order. */
  sendPulse(request: PulseRequest): Promise<void> {
    return this.enqueuePulse(() => this.activateSwitch(request));
  }

  private async activateSwitch(request: PulseRequest): Promise<void> {
    let response = await this.postSwitchSet(request);
    if (response.status === 401) {
      this.digestSession = this.createDigestSession(response.authenticateHeader ?? '');
      response = await this.postSwitchSet(request);
    }
    assertPulseConfirmed(response);
  }

  private postSwitchSet({ durationMs, deadlineMs }: PulseRequest): Promise<RelayHttpResponse> {
    const url = this.rpcUrl;
    const headers: OutgoingHttpHeaders = { 'content-type': 'application/json' };
    if (this.digestSession) {
      headers.authorization = this.digestSession.createAuthorizationHeader('POST', url.pathname);
    }
    const body = JSON.stringify({
      id: 1,
      src: 'foyer',
      method: 'Switch.Set',
      params: { id: SWITCH_ID, on: true, toggle_after: durationMs / 1000 },
    });
    return postBeforeDeadline({ url, headers, body, deadlineMs });
  }

  private createDigestSession(authenticateHeader: string): DigestSession {
    if (this.password === undefined) {
      throw new RelayNotPulsedError('The relay requires a password, but RELAY_PASSWORD is not set');
    }
    const challenge = parseDigestChallenge(authenticateHeader);
    if (challenge === null) {
      throw new RelayNotPulsedError(
        `WWW-Authenticate must be a SHA-256 Digest challenge, got "${authenticateHeader}"`,
      );
    }
    return new DigestSession(challenge, { username: USERNAME, password: this.password });
  }
}

function assertPulseConfirmed({ status = 0, body }: RelayHttpResponse): void {
  if (status === 401) throw new RelayNotPulsedError('The relay rejected RELAY_PASSWORD');

  const errorFrame = parseJson(body, errorFrameSchema);
  if (errorFrame) {
    const { code, message } = errorFrame.error;
    throw new RelayNotPulsedError(`Switch.Set failed with code ${code}: ${message}`);
  }
  if (status >= 300 && status < 500) {
    throw new RelayNotPulsedError(`Switch.Set was refused with status ${status}`);
  }
  if (status !== 200 || parseJson(body, successFrameSchema) === null) {
    throw new Error(`Switch.Set returned status ${status} without a result`);
  }
}
