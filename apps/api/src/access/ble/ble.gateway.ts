import {
  type BleAttempt,
  type BleSyncReply,
  type BleSyncRequest,
  bleAttemptSchema,
  bleSyncRequestSchema,
} from '@foyer/contracts/ble';
import { DOOR_CONTROLLER_NAMESPACE } from '@foyer/contracts/door-controllers';
import { ConnectedSocket, MessageBody, WebSocketGateway } from '@nestjs/websockets';
import { SocketEvent } from '#platform/realtime/acknowledgements';
import type { ControllerSocket } from '../door-controllers/controller-sockets';
import { BleControllersService } from './ble-controllers.service';

@WebSocketGateway({ namespace: DOOR_CONTROLLER_NAMESPACE })
export class BleGateway {
  constructor(private readonly controllers: BleControllersService) {}

  @SocketEvent('ble:sync')
  handleSync(
    @ConnectedSocket() socket: ControllerSocket,
    @MessageBody({ schema: bleSyncRequestSchema }) request: BleSyncRequest,
  ): Promise<BleSyncReply> {
    return this.controllers.getSyncReply(socket.data, request.digest);
  }

  @SocketEvent('ble:attempt')
  handleAttempt(
    @ConnectedSocket() socket: ControllerSocket,
    @MessageBody({ schema: bleAttemptSchema }) attempt: BleAttempt,
  ): Promise<void> {
    return this.controllers.recordAttempt(socket.data, attempt);
  }
}
