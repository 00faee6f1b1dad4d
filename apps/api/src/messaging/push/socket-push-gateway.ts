import type { Notification } from '@foyer/contracts/notifications';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { sessions } from '#identity/auth/auth.tables';
import type { PushGateway, PushToken } from '#platform/adapters/push-gateway';
import { Database } from '#platform/database/database';
import { createValuePlaceholder } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { UserSockets } from '#platform/realtime/user-sockets';
import { pushTokens } from './push.tables';

// Selects no row for a session that was revoked during the request.
const sessionToken = sql`
  select ${sessions.id}, ${sessions.userId}, ${sql.placeholder('installationId')}::uuid
  from ${sessions} where ${sessions.id} = ${sql.placeholder('sessionId')} for key share`;

const upsertTokenQuery = prepareQuery('upsert_push_token', (orm) =>
  orm
    .insert(pushTokens)
    .select(sessionToken)
    .onConflictDoUpdate({
      target: pushTokens.sessionId,
      set: { installationId: createValuePlaceholder('installationId') },
    }),
);

const userTokensQuery = prepareQuery('user_push_tokens', (orm) =>
  orm
    .select({ sessionId: pushTokens.sessionId })
    .from(pushTokens)
    .where(eq(pushTokens.userId, sql.placeholder('userId'))),
);

/** Reaches the registered installations that have a socket open. The rest read their inbox later. */
@Injectable()
export class SocketPushGateway implements PushGateway {
  constructor(
    private readonly database: Database,
    private readonly userSockets: UserSockets,
  ) {}

  async register(token: PushToken): Promise<void> {
    await upsertTokenQuery(this.database).execute({ ...token });
  }

  async send(userId: string, payload: Notification): Promise<void> {
    const tokens = await userTokensQuery(this.database).execute({ userId });
    const sessionIds = tokens.map((token) => token.sessionId);
    this.userSockets.emitToSessions(sessionIds, 'notification:push', payload);
  }
}
