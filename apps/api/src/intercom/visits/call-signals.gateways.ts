import {
  type CallSignal,
  callSignalSchema,
  type KioskSignal,
  kioskSignalSchema,
} from '@foyer/contracts/call-signals';
import { KIOSK_NAMESPACE } from '@foyer/contracts/call-sockets';
import { ConnectedSocket, MessageBody, WebSocketGateway } from '@nestjs/websockets';
import type { KioskSocket } from '#access/kiosks/kiosk-sockets';
import type { UserPrincipal } from '#platform/principals/principals';
import { SocketEvent } from '#platform/realtime/acknowledgements';
import { CallSignalsService } from './call-signals.service';

@WebSocketGateway()
export class ResidentSignalsGateway {
  constructor(private readonly signals: CallSignalsService) {}

  @SocketEvent('call:signal')
  handleSignal(
    @ConnectedSocket() socket: { data: UserPrincipal },
    @MessageBody({ schema: callSignalSchema }) message: CallSignal,
  ): Promise<void> {
    return this.signals.forwardToKiosk(socket.data.sessionId, message);
  }
}

@WebSocketGateway({ namespace: KIOSK_NAMESPACE })
export class KioskSignalsGateway {
  constructor(private readonly signals: CallSignalsService) {}

  @SocketEvent('call:signal')
  handleSignal(
    @ConnectedSocket() socket: KioskSocket,
    @MessageBody({ schema: kioskSignalSchema }) message: KioskSignal,
  ): Promise<void> {
    return this.signals.forwardToResident(socket.data.kioskId, message);
  }
}
