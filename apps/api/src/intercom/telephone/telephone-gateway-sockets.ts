import { timingSafeEqual } from 'node:crypto';
import { isDeviceOnline } from '@foyer/contracts/device-presence';
import {
  type GatewayHeartbeat,
  gatewayHeartbeatSchema,
  type ServerToGatewayEvents,
  TELEPHONE_GATEWAY_NAMESPACE,
} from '@foyer/contracts/telephone-gateways';
import { Inject } from '@nestjs/common';
import {
  ConnectedSocket,
  MessageBody,
  type OnGatewayDisconnect,
  type OnGatewayInit,
  WebSocketGateway,
  WebSocketServer,
} from '@nestjs/websockets';
import type { Logger } from 'pino';
import type { Namespace, Socket } from 'socket.io';
import { Clock } from '#platform/adapters/clock';
import { CONFIG, type Config } from '#platform/config/config';
import { Database } from '#platform/database/database';
import { createUnauthenticatedError } from '#platform/errors/api-error';
import { LOGGER } from '#platform/logging/logger';
import { SocketEvent } from '#platform/realtime/acknowledgements';
import { authenticateNamespace } from '#platform/realtime/handshake';
import { hashToken } from '#platform/secrets/tokens';
import * as repository from './telephone.repository';

function isEqualToken(token: string, expectedToken: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(token)), Buffer.from(hashToken(expectedToken)));
}

/** Authenticates the telephone gateway, tracks its presence, and reaches it from any process. */
@WebSocketGateway({ namespace: TELEPHONE_GATEWAY_NAMESPACE })
export class TelephoneGatewaySockets implements OnGatewayInit, OnGatewayDisconnect {
  @WebSocketServer() private readonly namespace!: Namespace;

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  afterInit(namespace: Namespace): void {
    authenticateNamespace(namespace, this.logger, async (token) => {
      const expectedToken = this.config.TELEPHONE_GATEWAY_TOKEN;
      if (!expectedToken || !isEqualToken(token, expectedToken)) throw createUnauthenticatedError();
      return { principal: {}, rooms: [] };
    });
  }

  @SocketEvent('telephone:heartbeat')
  async handleHeartbeat(
    @ConnectedSocket() socket: Socket,
    @MessageBody({ schema: gatewayHeartbeatSchema }) { trunkStatus }: GatewayHeartbeat,
  ): Promise<void> {
    const presence = { socketId: socket.id, lastSeenAt: this.clock.getNow() };
    await repository.upsertGateway(this.database.entryPath, { ...presence, trunkStatus });
    // The heartbeat's write can land after that of a concurrent disconnect.
    if (socket.disconnected) await this.handleDisconnect(socket);
  }

  async handleDisconnect(socket: Socket): Promise<void> {
    try {
      await repository.clearSocketId(this.database.entryPath, socket.id);
    } catch (error) {
      this.logger.warn({ error }, 'Disconnect was not recorded; the heartbeat timeout applies');
    }
  }

  /** Returns null unless the gateway is online and reaches its trunk. */
  async findDialingSocketId(): Promise<string | null> {
    const gateway = await repository.findGateway(this.database.entryPath);
    if (!gateway || gateway.trunkStatus === 'unreachable') return null;
    return isDeviceOnline(gateway, this.clock.getNow()) ? gateway.socketId : null;
  }

  emitToGateway<Name extends keyof ServerToGatewayEvents>(
    socketId: string,
    eventName: Name,
    ...payload: Parameters<ServerToGatewayEvents[Name]>
  ): void {
    this.namespace.to(socketId).emit(eventName, ...payload);
  }
}
