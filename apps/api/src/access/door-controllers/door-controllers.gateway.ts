import {
  type ControllerHeartbeat,
  controllerHeartbeatSchema,
  DOOR_CONTROLLER_NAMESPACE,
  type HeartbeatReply,
} from '@foyer/contracts/door-controllers';
import { Inject } from '@nestjs/common';
import {
  ConnectedSocket,
  MessageBody,
  type OnGatewayConnection,
  type OnGatewayDisconnect,
  type OnGatewayInit,
  WebSocketGateway,
} from '@nestjs/websockets';
import type { Logger } from 'pino';
import type { Namespace } from 'socket.io';
import { LOGGER } from '#platform/logging/logger';
import { SocketEvent } from '#platform/realtime/acknowledgements';
import { authenticateNamespace } from '#platform/realtime/handshake';
import { type ControllerSocket, getControllerRoom, getDoorRoom } from './controller-sockets';
import { DoorControllersService } from './door-controllers.service';

/** Authenticates controllers and tracks their presence. */
@WebSocketGateway({ namespace: DOOR_CONTROLLER_NAMESPACE })
export class DoorControllersGateway
  implements OnGatewayInit, OnGatewayConnection, OnGatewayDisconnect
{
  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly controllers: DoorControllersService,
  ) {}

  afterInit(namespace: Namespace): void {
    authenticateNamespace(namespace, this.logger, async (token) => {
      const principal = await this.controllers.authenticateToken(token);
      const rooms = [getControllerRoom(principal.controllerId), getDoorRoom(principal.doorId)];
      return { principal, rooms };
    });
  }

  /** A stalled earlier connection could still deliver a heartbeat and take over the presence. */
  handleConnection(socket: ControllerSocket): void {
    socket.to(getControllerRoom(socket.data.controllerId)).disconnectSockets(true);
  }

  @SocketEvent('controller:heartbeat')
  async handleHeartbeat(
    @ConnectedSocket() socket: ControllerSocket,
    @MessageBody({ schema: controllerHeartbeatSchema }) heartbeat: ControllerHeartbeat,
  ): Promise<HeartbeatReply> {
    const reply = await this.controllers.recordHeartbeat(socket.data, socket.id, heartbeat);
    // The heartbeat's UPDATE can land after that of a concurrent disconnect.
    if (socket.disconnected) await this.handleDisconnect(socket);
    return reply;
  }

  async handleDisconnect(socket: ControllerSocket): Promise<void> {
    const { controllerId } = socket.data;
    try {
      await this.controllers.recordDisconnect(controllerId, socket.id);
    } catch (error) {
      this.logger.warn(
        { error, controllerId },
        'Disconnect was not recorded; the heartbeat timeout applies',
      );
    }
  }
}
