import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { type ApiClient, createApiClient, unwrapResponse } from '@foyer/api-client/client';
import { createSocketConnection, type SocketConnection } from '@foyer/api-client/socket';
import { sendUnlock } from '@foyer/api-client/unlock';
import type { CallSignal } from '@foyer/contracts/call-signals';
import {
  CALL_NAMESPACE,
  type ServerToUserCallEvents,
  type UserToServerCallEvents,
} from '@foyer/contracts/call-sockets';
import { CALL_DISCONNECT_TIMEOUT_MS } from '@foyer/contracts/call-timing';

const POLL_INTERVAL_MS = 4000;

interface ParticipantEvents {
  signal: [message: CallSignal];
  /** The participant is out of the call. It can be emitted more than once. */
  stop: [];
}

interface CallParticipantOptions {
  apiUrl: string;
  visitId: string;
  callToken: string;
}

/** One telephone's side of a call at the API. Its token grants nothing outside that call. */
export class CallParticipant extends EventEmitter<ParticipantEvents> {
  private readonly api: ApiClient;
  private readonly connection: SocketConnection<ServerToUserCallEvents, UserToServerCallEvents>;
  /** Polling repairs a lost event. */
  private readonly pollTimer = setInterval(() => this.pollCall(), POLL_INTERVAL_MS);
  /** Only the API knows that a kiosk has gone, so no call may outlive the contact with it. */
  private readonly disconnectTimer = setTimeout(
    () => this.emit('stop'),
    CALL_DISCONNECT_TIMEOUT_MS,
  );

  constructor(private readonly options: CallParticipantOptions) {
    super();
    const credentials = {
      origin: options.apiUrl,
      token: options.callToken,
      onUnauthenticated: (): void => void this.emit('stop'),
    };
    this.api = createApiClient(credentials);
    this.connection = createSocketConnection({ ...credentials, namespace: CALL_NAMESPACE });
    this.connection.socket
      .on('connect', () => this.pollCall())
      .on('call:signal', (message) => this.emit('signal', message))
      .on('call:ended', () => this.emit('stop'))
      .on('call:answered', ({ isAnsweringDevice }) => {
        if (!isAnsweringDevice) this.emit('stop');
      });
    this.connection.connect();
  }

  async answerCall(): Promise<void> {
    await this.api.POST('/api/v1/call/answer');
  }

  /** Resolves only for a confirmed pulse. */
  async unlockDoor(): Promise<void> {
    await sendUnlock(this.api, {
      requestId: randomUUID(),
      postUnlock: (body, timeoutMs) => this.api.POST('/api/v1/call/unlock', { body, timeoutMs }),
      getOutcome: (requestId, timeoutMs) =>
        this.api.GET('/api/v1/call/unlocks/{requestId}', {
          params: { path: { requestId } },
          timeoutMs,
        }),
    });
  }

  sendOffer(connectionId: string, sdp: string): void {
    this.connection.socket.emit('call:signal', {
      visitId: this.options.visitId,
      connectionId,
      signal: { type: 'offer', sdp },
    });
  }

  /**
   * Ends the call only if this participant answered it. Before that, a hang-up would count as the
   * resident's decline, and a busy line or voicemail would silence their other channels.
   */
  async leaveCall(): Promise<void> {
    clearInterval(this.pollTimer);
    clearTimeout(this.disconnectTimer);
    this.connection.disconnect();
    const { call } = await unwrapResponse(this.api.GET('/api/v1/call'));
    if (call?.visit.callState === 'answered') await this.api.POST('/api/v1/call/hang-up');
  }

  private async pollCall(): Promise<void> {
    const [result] = await Promise.allSettled([unwrapResponse(this.api.GET('/api/v1/call'))]);
    if (result.status === 'rejected') return;
    if (result.value.call) this.disconnectTimer.refresh();
    else this.emit('stop');
  }
}
