import { randomUUID } from 'node:crypto';
import type { DoorMovement, RelayStatus } from '@foyer/contracts/access-events';
import {
  type ControllerHeartbeat,
  DOOR_CONTROLLER_NAMESPACE,
  type UnlockCommand,
} from '@foyer/contracts/door-controllers';
import type { CreateDoorInput, Door } from '@foyer/contracts/doors';
import type { Socket } from 'socket.io-client';
import { createDoor, type TestCommunity } from './factories';
import type { TestClient } from './test-client';
import { connectSocket } from './test-sockets';

/** Speaks the controller protocol without a journal, an expiry check or a relay. */
export class FakeDoorController {
  readonly commands: UnlockCommand[] = [];
  /** The status reported for each command. null sends no report. */
  reportedStatus: RelayStatus | null = 'pulsed';
  /** Sent with each heartbeat. A controller of version 0.2.0 sends none of these fields. */
  status: Partial<ControllerHeartbeat> = { version: '0.3.0' };

  constructor(
    readonly socket: Socket,
    readonly token: string,
  ) {
    socket.on('door:unlock', (command: UnlockCommand) => {
      this.commands.push(command);
      if (this.reportedStatus)
        socket.emit('relay:report', { eventId: command.eventId, relayStatus: this.reportedStatus });
    });
  }

  /** Call it after moving the clock forward, which makes the last heartbeat stale. */
  sendHeartbeat(reportedThrough: Date | null = null) {
    return this.socket.emitWithAck('controller:heartbeat', { reportedThrough, ...this.status });
  }

  reportStatus(changes: Partial<ControllerHeartbeat>) {
    Object.assign(this.status, changes);
    return this.sendHeartbeat();
  }

  reportMovement(releaseEventId: string, movement: DoorMovement) {
    return this.socket.emitWithAck('door:movement', { releaseEventId, movement });
  }

  sendReport(eventId: string, relayStatus: RelayStatus) {
    return this.socket.emitWithAck('relay:report', { eventId, relayStatus });
  }
}

export async function createPairingCode(
  { manager, path }: TestCommunity,
  door: Door,
): Promise<string> {
  const response = await manager.post(`${path}/doors/${door.id}/pairing-codes`).expect(201);
  return response.body.pairingCode;
}

export async function connectController(
  community: TestCommunity,
  door: Door,
): Promise<FakeDoorController> {
  const { anonymous, url } = community.api;
  const pairingCode = await createPairingCode(community, door);
  const { token } = (await anonymous.post('/door-controllers', { pairingCode }).expect(201)).body;
  const controller = new FakeDoorController(
    await connectSocket({ origin: url, token }, DOOR_CONTROLLER_NAMESPACE),
    token,
  );
  await controller.sendHeartbeat();
  return controller;
}

export async function createOnlineDoor(community: TestCommunity, input?: Partial<CreateDoorInput>) {
  const door = await createDoor(community, input);
  return { door, controller: await connectController(community, door) };
}

export function tapDoor(member: TestClient, door: Door, requestId: string = randomUUID()) {
  return member.post(`/communities/${door.communityId}/doors/${door.id}/unlock`, { requestId });
}
