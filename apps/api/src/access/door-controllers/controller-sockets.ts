import {
  type ControllerToServerEvents,
  DOOR_CONTROLLER_NAMESPACE,
  type ServerToControllerEvents,
  type UnlockCommand,
} from '@foyer/contracts/door-controllers';
import { WebSocketGateway, WebSocketServer } from '@nestjs/websockets';
import type { DefaultEventsMap, Namespace, Socket } from 'socket.io';

export interface ControllerPrincipal {
  controllerId: string;
  doorId: string;
  communityId: string;
}

export type ControllerSocket = Socket<
  ControllerToServerEvents,
  ServerToControllerEvents,
  DefaultEventsMap,
  ControllerPrincipal
>;

export function getControllerRoom(controllerId: string): string {
  return `controller:${controllerId}`;
}

export function getDoorRoom(doorId: string): string {
  return `door:${doorId}`;
}

/** Reaches door controllers on every API process. */
@WebSocketGateway({ namespace: DOOR_CONTROLLER_NAMESPACE })
export class ControllerSockets {
  @WebSocketServer() private readonly namespace!: Namespace<
    ControllerToServerEvents,
    ServerToControllerEvents
  >;

  sendUnlockCommand(socketId: string, command: UnlockCommand): void {
    // A socket of this process is reached without a round trip through PostgreSQL.
    const localSocket = this.namespace.sockets.get(socketId);
    if (localSocket) localSocket.emit('door:unlock', command);
    else this.namespace.to(socketId).emit('door:unlock', command);
  }

  /** A controller that misses this message syncs with its next heartbeat. */
  requestBleSync(doorIds: string[]): void {
    this.namespace.to(doorIds.map(getDoorRoom)).emit('ble:changed');
  }

  /** A controller that misses this message receives the rules with its next heartbeat. */
  announceRules(doorId: string): void {
    this.namespace.to(getDoorRoom(doorId)).emit('rules:changed');
  }

  disconnectController(controllerId: string): void {
    this.namespace.in(getControllerRoom(controllerId)).disconnectSockets(true);
  }
}
