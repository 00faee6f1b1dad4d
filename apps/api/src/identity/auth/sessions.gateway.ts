import { Inject } from '@nestjs/common';
import { type OnGatewayInit, WebSocketGateway } from '@nestjs/websockets';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import { LOGGER } from '#platform/logging/logger';
import { authenticateNamespace } from '#platform/realtime/handshake';
import { getSocketRooms } from '#platform/realtime/user-sockets';
import { SessionsService } from './sessions.service';

/** Authenticates the default namespace, where `socket.data` is a UserPrincipal. */
@WebSocketGateway()
export class SessionsGateway implements OnGatewayInit {
  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly sessions: SessionsService,
  ) {}

  afterInit(server: Server): void {
    authenticateNamespace(server.sockets, this.logger, async (token) => {
      const { user, memberships } = await this.sessions.authenticateToken(token);
      const communityIds = memberships.map((membership) => membership.communityId);
      return { principal: user, rooms: getSocketRooms(user, communityIds) };
    });
  }
}
