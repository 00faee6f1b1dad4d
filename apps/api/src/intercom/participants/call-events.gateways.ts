import {
  type CallSignal,
  callSignalSchema,
  type KioskSignal,
  kioskSignalSchema,
} from '@foyer/contracts/call-signals';
import { CALL_NAMESPACE, KIOSK_NAMESPACE } from '@foyer/contracts/call-sockets';
import { type RingConfirmation, ringConfirmationSchema } from '@foyer/contracts/visits';
import { Inject } from '@nestjs/common';
import {
  ConnectedSocket,
  MessageBody,
  type OnGatewayInit,
  WebSocketGateway,
} from '@nestjs/websockets';
import type { Logger } from 'pino';
import type { Namespace } from 'socket.io';
import type { KioskSocket } from '#access/kiosks/kiosk-sockets';
import { LOGGER } from '#platform/logging/logger';
import type { UserPrincipal } from '#platform/principals/principals';
import { SocketEvent } from '#platform/realtime/acknowledgements';
import { authenticateNamespace } from '#platform/realtime/handshake';
import { getParticipantRoom } from '../ringing/participant-sockets';
import { CallRingingService } from '../visits/call-ringing.service';
import type { CallActor } from '../visits/call-rules';
import { CallSignalsService } from './call-signals.service';
import { CallTokensService } from './call-tokens.service';

@WebSocketGateway()
export class AppCallGateway {
  constructor(
    private readonly ringing: CallRingingService,
    private readonly signals: CallSignalsService,
  ) {}

  @SocketEvent('call:ringing')
  handleRingConfirmation(
    @ConnectedSocket() socket: { data: UserPrincipal },
    @MessageBody({ schema: ringConfirmationSchema }) { visitId }: RingConfirmation,
  ): Promise<void> {
    return this.ringing.confirmRing(visitId, socket.data.sessionId);
  }

  @SocketEvent('call:signal')
  handleSignal(
    @ConnectedSocket() socket: { data: UserPrincipal },
    @MessageBody({ schema: callSignalSchema }) message: CallSignal,
  ): Promise<void> {
    return this.signals.forwardToKiosk(socket.data.sessionId, message);
  }
}

/** Admits the bearer of a call token. */
@WebSocketGateway({ namespace: CALL_NAMESPACE })
export class TokenCallGateway implements OnGatewayInit {
  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly callTokens: CallTokensService,
    private readonly signals: CallSignalsService,
  ) {}

  afterInit(namespace: Namespace): void {
    authenticateNamespace(namespace, this.logger, async (token) => {
      const actor = await this.callTokens.authenticateToken(token);
      return { principal: actor, rooms: [getParticipantRoom(actor.participantId)] };
    });
  }

  @SocketEvent('call:signal')
  handleSignal(
    @ConnectedSocket() socket: { data: CallActor },
    @MessageBody({ schema: callSignalSchema }) message: CallSignal,
  ): Promise<void> {
    return this.signals.forwardToKiosk(socket.data.participantId, message);
  }
}

@WebSocketGateway({ namespace: KIOSK_NAMESPACE })
export class KioskCallGateway {
  constructor(private readonly signals: CallSignalsService) {}

  @SocketEvent('call:signal')
  handleSignal(
    @ConnectedSocket() socket: KioskSocket,
    @MessageBody({ schema: kioskSignalSchema }) message: KioskSignal,
  ): Promise<void> {
    return this.signals.forwardToParticipant(socket.data.kioskId, message);
  }
}
