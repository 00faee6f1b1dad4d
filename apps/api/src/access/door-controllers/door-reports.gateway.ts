import {
  DOOR_CONTROLLER_NAMESPACE,
  type HoldEvent,
  holdEventSchema,
  type MovementReport,
  movementReportSchema,
} from '@foyer/contracts/door-controllers';
import { ConnectedSocket, MessageBody, WebSocketGateway } from '@nestjs/websockets';
import { SocketEvent } from '#platform/realtime/acknowledgements';
import type { ControllerSocket } from './controller-sockets';
import { DoorReportsService } from './door-reports.service';

@WebSocketGateway({ namespace: DOOR_CONTROLLER_NAMESPACE })
export class DoorReportsGateway {
  constructor(private readonly reports: DoorReportsService) {}

  @SocketEvent('door:hold')
  handleHoldEvent(
    @ConnectedSocket() socket: ControllerSocket,
    @MessageBody({ schema: holdEventSchema }) event: HoldEvent,
  ): Promise<void> {
    return this.reports.recordHoldEvent(socket.data, event);
  }

  @SocketEvent('door:movement')
  handleMovement(
    @ConnectedSocket() socket: ControllerSocket,
    @MessageBody({ schema: movementReportSchema }) report: MovementReport,
  ): Promise<void> {
    return this.reports.recordMovement(socket.data, report);
  }
}
