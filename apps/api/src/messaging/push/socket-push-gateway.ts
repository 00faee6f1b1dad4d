import type { Notification } from '@foyer/contracts/notifications';
import { Injectable } from '@nestjs/common';
import type { PushGateway, PushToken } from '#platform/adapters/push-gateway';
import { Database } from '#platform/database/database';
import { isConstraintViolation } from '#platform/errors/database-errors';
import { UserSockets } from '#platform/realtime/user-sockets';
import { selectRegisteredSessionIds, upsertPushToken } from './push.repository';
import { TOKEN_SESSION_CONSTRAINT } from './push.tables';

/** Reaches the registered installations that have a socket open. The rest read their inbox later. */
@Injectable()
export class SocketPushGateway implements PushGateway {
  constructor(
    private readonly database: Database,
    private readonly userSockets: UserSockets,
  ) {}

  async register(token: PushToken): Promise<void> {
    try {
      await upsertPushToken(this.database, token);
    } catch (error) {
      // A session that was revoked during the request needs no token.
      if (!isConstraintViolation(error, TOKEN_SESSION_CONSTRAINT)) throw error;
    }
  }

  async send(userId: string, payload: Notification): Promise<void> {
    const sessionIds = await selectRegisteredSessionIds(this.database, userId);
    this.userSockets.emitToSessions(sessionIds, 'notification:push', payload);
  }
}
