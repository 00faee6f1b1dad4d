import {
  KIOSK_NAMESPACE,
  type KioskToServerEvents,
  type ServerToKioskEvents,
} from '@foyer/contracts/call-sockets';
import { WebSocketGateway, WebSocketServer } from '@nestjs/websockets';
import type { DefaultEventsMap, Namespace, Socket } from 'socket.io';

export interface KioskPrincipal {
  deviceId: string;
  kioskId: string;
  kioskName: string;
  doorId: string;
  communityId: string;
  isKeypadOnly: boolean;
  afterHoursPhone: string;
  hasMicrophone: boolean;
}

export type KioskSocket = Socket<
  KioskToServerEvents,
  ServerToKioskEvents,
  DefaultEventsMap,
  KioskPrincipal
>;

export function getKioskRoom(kioskId: string): string {
  return `kiosk:${kioskId}`;
}

/** Reaches kiosks on every API process. */
@WebSocketGateway({ namespace: KIOSK_NAMESPACE })
export class KioskSockets {
  @WebSocketServer() private readonly namespace!: Namespace;

  emitToKiosk<Name extends keyof ServerToKioskEvents>(
    kioskId: string,
    eventName: Name,
    ...payload: Parameters<ServerToKioskEvents[Name]>
  ): void {
    this.namespace.to(getKioskRoom(kioskId)).emit(eventName, ...payload);
  }

  /** Whether the kiosk has a socket on this process. */
  hasLocalKiosk(kioskId: string): boolean {
    return this.namespace.adapter.rooms.has(getKioskRoom(kioskId));
  }

  disconnectKiosk(kioskId: string): void {
    this.namespace.in(getKioskRoom(kioskId)).disconnectSockets(true);
  }
}
