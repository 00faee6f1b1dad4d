import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { CallSignal } from '@foyer/contracts/call-signals';
import { CALL_NAMESPACE } from '@foyer/contracts/call-sockets';
import { TELEPHONE_GATEWAY_NAMESPACE, type TrunkStatus } from '@foyer/contracts/telephone-gateways';
import { SERVER_TIME_HEADER } from '@foyer/contracts/unlock-timing';
import { Server, type Socket } from 'socket.io';

const GATEWAY_TOKEN = 'gateway-token-of-at-least-32-characters';
const DENIAL = { code: 'door_closed', reason: 'This door is closed' };
const UNAUTHENTICATED_ERROR = { code: 'unauthenticated', reason: 'Unknown token' };

/** What the API holds about the bearer of one call token. */
class MockParticipant extends EventEmitter<{ connect: [] }> {
  /** null once the participant is out of the call. */
  callState: 'ringing' | 'answered' | null = 'ringing';
  isDenied = false;
  socket: Socket | undefined;
  /** The last path segment of each POST: answer, unlock or hang-up. */
  readonly actions: string[] = [];
  readonly signals: CallSignal[] = [];
}

/** The API's side of the gateway's socket, and of the routes and socket of call tokens. */
export class MockApi {
  trunkStatus: TrunkStatus | undefined;
  private readonly participantByToken = new Map<string, MockParticipant>();
  private readonly httpServer = createServer((request, response) =>
    this.handleRequest(request, response),
  );
  private readonly socketServer = new Server(this.httpServer);
  readonly gateways = this.socketServer.of(TELEPHONE_GATEWAY_NAMESPACE);

  static async start(): Promise<MockApi> {
    const api = new MockApi();
    api.addSocketHandlers();
    await once(api.httpServer.listen(0, '127.0.0.1'), 'listening');
    return api;
  }

  /** The gateway's variables for this API. */
  get environment(): Record<string, string> {
    const { port } = this.httpServer.address() as AddressInfo;
    return { API_URL: `http://127.0.0.1:${port}`, TELEPHONE_GATEWAY_TOKEN: GATEWAY_TOKEN };
  }

  dialNumber(
    phoneNumber: string,
    { language = 'en', visitId = randomUUID() } = {},
  ): MockParticipant {
    const callToken = randomUUID();
    const participant = new MockParticipant();
    this.participantByToken.set(callToken, participant);
    this.gateways.emit('telephone:dial', { visitId, callToken, phoneNumber, language });
    return participant;
  }

  close(): Promise<void> {
    this.httpServer.closeAllConnections();
    return this.socketServer.close();
  }

  private addSocketHandlers(): void {
    this.gateways.use((socket, next) => {
      const error = Object.assign(new Error('Unknown token'), { data: UNAUTHENTICATED_ERROR });
      next(socket.handshake.auth.token === GATEWAY_TOKEN ? undefined : error);
    });
    this.gateways.on('connection', (socket) => {
      socket.on('telephone:heartbeat', ({ trunkStatus }, acknowledge) => {
        this.trunkStatus = trunkStatus;
        acknowledge({ ok: true, data: null });
      });
    });
    this.socketServer.of(CALL_NAMESPACE).on('connection', (socket) => {
      const participant = this.participantByToken.get(socket.handshake.auth.token);
      if (!participant) return;
      participant.socket = socket;
      socket.on('call:signal', (message) => participant.signals.push(message));
      participant.emit('connect');
    });
  }

  private handleRequest(request: IncomingMessage, response: ServerResponse): void {
    function sendJson(statusCode: number, body: object): void {
      response.setHeader(SERVER_TIME_HEADER, new Date().toISOString());
      response.writeHead(statusCode, { 'Content-Type': 'application/json' });
      response.end(JSON.stringify(body));
    }

    const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
    const participant = this.participantByToken.get(token);
    const action = request.url?.split('/').at(-1) ?? '';
    if (!participant) {
      sendJson(401, UNAUTHENTICATED_ERROR);
    } else if (request.method === 'POST') {
      participant.actions.push(action);
      if (!participant.isDenied) participant.callState = action === 'hang-up' ? null : 'answered';
      sendJson(participant.isDenied ? 403 : 200, participant.isDenied ? DENIAL : {});
    } else if (request.url?.includes('/unlocks/')) {
      sendJson(404, { code: 'unlock_not_found', reason: 'No such request' });
    } else {
      const { callState } = participant;
      sendJson(200, { call: callState && { visit: { callState } } });
    }
  }
}
