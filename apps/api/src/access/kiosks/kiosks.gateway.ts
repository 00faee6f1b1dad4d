import { KIOSK_NAMESPACE } from '@foyer/contracts/call-sockets';
import { type KioskMediaStatus, kioskMediaStatusSchema } from '@foyer/contracts/kiosks';
import { Inject } from '@nestjs/common';
import {
  ConnectedSocket,
  MessageBody,
  type OnGatewayDisconnect,
  type OnGatewayInit,
  WebSocketGateway,
} from '@nestjs/websockets';
import type { Logger } from 'pino';
import type { Namespace } from 'socket.io';
import { LOGGER } from '#platform/logging/logger';
import { SocketEvent } from '#platform/realtime/acknowledgements';
import { authenticateNamespace } from '#platform/realtime/handshake';
import { KioskDevicesService } from './kiosk-devices.service';
import { getKioskRoom, type KioskSocket } from './kiosk-sockets';

/** Authenticates kiosks and tracks their presence. */
@WebSocketGateway({ namespace: KIOSK_NAMESPACE })
export class KiosksGateway implements OnGatewayInit, OnGatewayDisconnect {
  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly devices: KioskDevicesService,
  ) {}

  afterInit(namespace: Namespace): void {
    authenticateNamespace(namespace, this.logger, async (token) => {
      const principal = await this.devices.authenticateToken(token);
      return { principal, rooms: [getKioskRoom(principal.kioskId)] };
    });
  }

  @SocketEvent('kiosk:heartbeat')
  async handleHeartbeat(@ConnectedSocket() socket: KioskSocket): Promise<void> {
    await this.devices.recordHeartbeat(socket.data.deviceId, socket.id);
    // The heartbeat's UPDATE can land after that of a concurrent disconnect.
    if (socket.disconnected) await this.handleDisconnect(socket);
  }

  @SocketEvent('kiosk:media')
  handleMediaStatus(
    @ConnectedSocket() socket: KioskSocket,
    @MessageBody({ schema: kioskMediaStatusSchema }) status: KioskMediaStatus,
  ): Promise<void> {
    return this.devices.recordMediaStatus(socket.data.kioskId, status);
  }

  async handleDisconnect(socket: KioskSocket): Promise<void> {
    const { deviceId, kioskId } = socket.data;
    try {
      await this.devices.recordDisconnect(deviceId, socket.id);
    } catch (error) {
      this.logger.warn(
        { error, kioskId },
        'Disconnect was not recorded; the heartbeat timeout applies',
      );
    }
  }
}
