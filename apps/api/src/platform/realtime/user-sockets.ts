import type { ServerToUserEvents } from '@foyer/contracts/user-socket';
import { WebSocketGateway, WebSocketServer } from '@nestjs/websockets';
import type { Server } from 'socket.io';
import type { UserPrincipal } from '../principals/principals';

type EventName = keyof ServerToUserEvents;

const getUserRoom = (userId: string): string => `user:${userId}`;
const getSessionRoom = (sessionId: string): string => `session:${sessionId}`;
const getCommunityRoom = (communityId: string): string => `community:${communityId}`;

export function getSocketRooms(user: UserPrincipal, communityIds: string[]): string[] {
  return [
    getUserRoom(user.userId),
    getSessionRoom(user.sessionId),
    ...communityIds.map(getCommunityRoom),
  ];
}

/** Reaches signed-in users' devices on every API process. */
@WebSocketGateway()
export class UserSockets {
  @WebSocketServer() private readonly server!: Server;

  emitToUsers<Name extends EventName>(
    userIds: string[],
    eventName: Name,
    ...payload: Parameters<ServerToUserEvents[Name]>
  ): void {
    this.emitToRooms(userIds.map(getUserRoom), eventName, payload);
  }

  emitToSessions<Name extends EventName>(
    sessionIds: string[],
    eventName: Name,
    ...payload: Parameters<ServerToUserEvents[Name]>
  ): void {
    this.emitToRooms(sessionIds.map(getSessionRoom), eventName, payload);
  }

  emitToCommunity<Name extends EventName>(
    communityId: string,
    eventName: Name,
    ...payload: Parameters<ServerToUserEvents[Name]>
  ): void {
    this.emitToRooms([getCommunityRoom(communityId)], eventName, payload);
  }

  /** Whether the session has a socket on this process. */
  hasLocalSession(sessionId: string): boolean {
    return this.server.sockets.adapter.rooms.has(getSessionRoom(sessionId));
  }

  joinCommunityRoom(userId: string, communityId: string): void {
    this.server.in(getUserRoom(userId)).socketsJoin(getCommunityRoom(communityId));
  }

  disconnectUser(userId: string): void {
    this.server.in(getUserRoom(userId)).disconnectSockets(true);
  }

  disconnectSession(sessionId: string): void {
    this.server.in(getSessionRoom(sessionId)).disconnectSockets(true);
  }

  private emitToRooms(rooms: string[], eventName: EventName, payload: unknown[]): void {
    // Socket.IO treats an empty room list as every socket.
    if (rooms.length > 0) this.server.to(rooms).emit(eventName, ...payload);
  }
}
