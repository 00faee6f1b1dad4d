import { randomUUID } from 'node:crypto';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { BleAttempt, BleConfiguration } from '@foyer/contracts/ble';
import type { ControllerRules } from '@foyer/contracts/controller-rules';
import {
  type ControllerHeartbeat,
  DOOR_CONTROLLER_NAMESPACE,
  type HoldEvent,
  type MovementReport,
  type RelayReport,
  type UnlockCommand,
} from '@foyer/contracts/door-controllers';
import { Server, type Socket } from 'socket.io';
import { expect, onTestFinished } from 'vitest';
import { ISSUER_PUBLIC_KEY } from './ble-credentials';
import { listenOnLoopback } from './loopback-server';

export const PAIRING_CODE = 'ABCD-EFGH-JKMN';

const INTERNAL_ERROR = { code: 'internal_error', reason: 'Something went wrong' };
const UNAUTHENTICATED_ERROR = { code: 'unauthenticated', reason: 'Unknown token' };

/** The API's side of the controller protocol, with injectable faults. */
export class MockApi {
  url = '';
  token = randomUUID();
  readonly doorId = randomUUID();
  readonly heartbeats: ControllerHeartbeat[] = [];
  readonly reports: RelayReport[] = [];
  readonly beacon = { beaconUuid: randomUUID(), beaconMajor: 1, beaconMinor: 2 };
  readonly bleAttempts: BleAttempt[] = [];
  readonly holdEvents: HoldEvent[] = [];
  readonly movements: MovementReport[] = [];
  readonly rules: ControllerRules = {
    digest: randomUUID(),
    rulesVersion: 0,
    pulseDurationMs: 5000,
    hasSensor: false,
    restrictions: [],
    holdIntervals: [],
  };
  pairingRequestCount = 0;
  connectionCount = 0;

  clockOffsetMs = 0;
  /** Answers to the next pairing requests: an HTTP status, or a connection reset. */
  pairingFailures: (number | 'reset')[] = [];
  handshakeFailureCount = 0;
  isFailingReports = false;
  /** Runs after serverTime is read and before the reply is sent. */
  beforeHeartbeatReply: () => unknown = () => {};

  private readonly revocations: BleConfiguration['revocations'] = [];
  private bleSyncCount = 0;
  private readonly httpServer = createServer((request, response) =>
    this.handlePairing(request, response),
  );
  private readonly socketServer = new Server(this.httpServer, { transports: ['websocket'] });
  private readonly namespace = this.socketServer.of(DOOR_CONTROLLER_NAMESPACE);

  static async start(): Promise<MockApi> {
    const api = new MockApi();
    api.namespace.use((socket, next) => next(api.getHandshakeError(socket)));
    api.namespace.on('connection', (socket) => api.handleConnection(socket));
    api.url = await listenOnLoopback(api.httpServer);
    onTestFinished(() => api.socketServer.close());
    return api;
  }

  createCommand({ lifetimeMs = 30_000 } = {}): UnlockCommand {
    return { eventId: randomUUID(), expiresAt: this.getServerTime(lifetimeMs) };
  }

  sendCommand(command = this.createCommand()): UnlockCommand {
    this.namespace.emit('door:unlock', command);
    return command;
  }

  /** Resolves once the controller has applied the revocation. */
  async revokeGrant(
    revocation: BleConfiguration['revocations'][number],
    { isMessageLost = false } = {},
  ): Promise<void> {
    this.revocations.push(revocation);
    if (!isMessageLost) this.namespace.emit('ble:changed');
    await this.waitForAppliedBleSync();
  }

  /** As after a restore from a backup. */
  async forgetRevocations(): Promise<void> {
    this.revocations.length = 0;
    this.namespace.emit('ble:changed');
    await this.waitForAppliedBleSync();
  }

  announceRules(changes: Partial<ControllerRules>): void {
    const rulesVersion = this.rules.rulesVersion + 1;
    Object.assign(this.rules, changes, { digest: randomUUID(), rulesVersion });
    this.namespace.emit('rules:changed');
  }

  /** Resolves once the controller has saved the rules. */
  async changeRules(changes: Partial<ControllerRules>): Promise<void> {
    this.announceRules(changes);
    await expect.poll(() => this.heartbeats.at(-1)?.rulesVersion).toBe(this.rules.rulesVersion);
  }

  startOutage(): void {
    this.handshakeFailureCount = Number.POSITIVE_INFINITY;
    this.disconnectSockets();
  }

  endOutage(): void {
    this.handshakeFailureCount = 0;
  }

  revokeToken(): void {
    this.token = randomUUID();
    this.disconnectSockets();
  }

  disconnectSockets(): void {
    this.namespace.disconnectSockets();
  }

  closeTransports(): void {
    for (const socket of this.namespace.sockets.values()) socket.conn.close();
  }

  private async waitForAppliedBleSync(): Promise<void> {
    await this.waitForBleSync();
    // The controller sends a second request only after it has applied the first reply.
    this.namespace.emit('ble:changed');
    await this.waitForBleSync();
  }

  private async waitForBleSync(): Promise<void> {
    const { bleSyncCount } = this;
    await expect.poll(() => this.bleSyncCount).toBeGreaterThan(bleSyncCount);
  }

  private getServerTime(offsetMs = 0): string {
    return new Date(Date.now() + this.clockOffsetMs + offsetMs).toISOString();
  }

  private async handlePairing(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { pairingCode } = JSON.parse(await text(request));
    this.pairingRequestCount += 1;
    const failure = this.pairingFailures.shift();
    if (failure === 'reset') {
      request.socket.resetAndDestroy();
    } else if (failure) {
      response.writeHead(failure).end();
    } else if (pairingCode === PAIRING_CODE) {
      const pairing = { controllerId: randomUUID(), doorId: this.doorId, token: this.token };
      response.writeHead(201).end(JSON.stringify(pairing));
    } else {
      const errorResponse = { code: 'invalid_code', reason: 'This code has expired' };
      response.writeHead(400).end(JSON.stringify(errorResponse));
    }
  }

  private getHandshakeError(socket: Socket): Error | undefined {
    if (this.handshakeFailureCount > 0) {
      this.handshakeFailureCount -= 1;
      return Object.assign(new Error('Handshake failed'), { data: INTERNAL_ERROR });
    }
    if (socket.handshake.auth.token === this.token) return undefined;
    return Object.assign(new Error('Handshake refused'), { data: UNAUTHENTICATED_ERROR });
  }

  private handleConnection(socket: Socket): void {
    this.connectionCount += 1;
    socket.on('controller:heartbeat', async (heartbeat, acknowledge) => {
      this.heartbeats.push(heartbeat);
      const serverTime = this.getServerTime();
      await this.beforeHeartbeatReply();
      const rules = heartbeat.rulesDigest === this.rules.digest ? null : this.rules;
      acknowledge({ ok: true, data: { serverTime, rules } });
    });
    socket.on('ble:sync', (_request, acknowledge) => {
      this.bleSyncCount += 1;
      const { beacon, revocations } = this;
      const digest = String(revocations.length);
      const configuration = { digest, issuerPublicKey: ISSUER_PUBLIC_KEY, beacon, revocations };
      acknowledge({ ok: true, data: { serverTime: this.getServerTime(), configuration } });
    });
    const payloadsByEventName: Record<string, unknown[]> = {
      'ble:attempt': this.bleAttempts,
      'door:hold': this.holdEvents,
      'door:movement': this.movements,
    };
    for (const [eventName, payloads] of Object.entries(payloadsByEventName)) {
      socket.on(eventName, (payload, acknowledge) => {
        payloads.push(payload);
        acknowledge({ ok: true, data: null });
      });
    }
    socket.on('relay:report', (report, acknowledge) => {
      this.reports.push(report);
      acknowledge(
        this.isFailingReports ? { ok: false, error: INTERNAL_ERROR } : { ok: true, data: null },
      );
    });
  }
}
