import { setTimeout } from 'node:timers/promises';
import { CALL_NAMESPACE, type ServerToUserCallEvents } from '@foyer/contracts/call-sockets';
import type { ServerToUserEvents } from '@foyer/contracts/user-socket';
import { type OnGatewayInit, WebSocketGateway, WebSocketServer } from '@nestjs/websockets';
import type { Namespace } from 'socket.io';
import { UserSockets } from '#platform/realtime/user-sockets';
import type { VisitRow } from '../visits/visits.tables';
import type { StopCause } from './ring-channel';

const PRESENCE_QUERY_EVENT = 'presence:query';
const PRESENCE_REPLY_EVENT = 'presence:reply';
const PRESENCE_REPLY_TIMEOUT_MS = 100;

export function getParticipantRoom(participantId: string): string {
  return `participant:${participantId}`;
}

/** Reaches participants on every API process, in the phones' namespace and in CALL_NAMESPACE. */
@WebSocketGateway({ namespace: CALL_NAMESPACE })
export class ParticipantSockets implements OnGatewayInit {
  @WebSocketServer() private readonly namespace!: Namespace;

  constructor(private readonly userSockets: UserSockets) {}

  afterInit(namespace: Namespace): void {
    // Each call that is being placed adds a listener for PRESENCE_REPLY_EVENT.
    namespace.setMaxListeners(0);
    namespace.on(PRESENCE_QUERY_EVENT, (participantIds: string[]) => {
      const localIds = participantIds.filter((id) => this.hasLocalParticipant(id));
      if (localIds.length > 0) namespace.serverSideEmit(PRESENCE_REPLY_EVENT, localIds);
    });
  }

  emitToParticipants<Name extends keyof ServerToUserCallEvents>(
    participantIds: string[],
    eventName: Name,
    ...payload: Parameters<ServerToUserEvents[Name]>
  ): void {
    // Socket.IO treats an empty room list as every socket.
    if (participantIds.length === 0) return;
    this.userSockets.emitToSessions(participantIds, eventName, ...payload);
    this.namespace.to(participantIds.map(getParticipantRoom)).emit(eventName, ...payload);
  }

  /** Tells participants that they are out of the call. */
  emitStop({ id: visitId, callState }: VisitRow, participantIds: string[], cause: StopCause): void {
    if (cause === 'answered_elsewhere') {
      this.emitToParticipants(participantIds, 'call:answered', {
        visitId,
        isAnsweringDevice: false,
      });
      return;
    }
    this.emitToParticipants(participantIds, 'call:ended', {
      visitId,
      callState: cause === 'declined' ? 'declined' : callState,
    });
  }

  /** Whether the participant has a socket on this process. */
  hasLocalParticipant(participantId: string): boolean {
    return (
      this.userSockets.hasLocalSession(participantId) ||
      this.namespace.adapter.rooms.has(getParticipantRoom(participantId))
    );
  }

  /** Those with a socket on any process. A process that replies late counts as having none. */
  async findConnectedParticipants(participantIds: string[]): Promise<string[]> {
    const connectedIds = participantIds.filter((id) => this.hasLocalParticipant(id));
    if (connectedIds.length === participantIds.length) return connectedIds;

    const addReply = (remoteIds: string[]): void => void connectedIds.push(...remoteIds);
    this.namespace.on(PRESENCE_REPLY_EVENT, addReply);
    this.namespace.serverSideEmit(PRESENCE_QUERY_EVENT, participantIds);
    await setTimeout(PRESENCE_REPLY_TIMEOUT_MS);
    this.namespace.off(PRESENCE_REPLY_EVENT, addReply);
    return connectedIds;
  }
}
