import { randomUUID } from 'node:crypto';
import type { Session } from '@foyer/contracts/auth';
import type { Page, PageQuery } from '@foyer/contracts/common';
import { hasMovedOut } from '@foyer/contracts/membership-period';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { Clock } from '#platform/adapters/clock';
import { Database, type Executor, type Transaction } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import { TransactionalEvent } from '#platform/database/transactional-event';
import { createNotFoundError, createUnauthenticatedError } from '#platform/errors/api-error';
import { JobsService } from '#platform/jobs/jobs.service';
import type { MemberPrincipal, UserPrincipal } from '#platform/principals/principals';
import { UserSockets } from '#platform/realtime/user-sockets';
import { createToken, hashToken } from '#platform/secrets/tokens';
import { tryLockAccount } from '../locks';
import { createUnknownTokenError } from '../users/unknown-token';
import { UsersService } from '../users/users.service';
import { selectSessionMemberships } from './session-memberships.repository';
import * as repository from './sessions.repository';

const SESSION_IDLE_TIMEOUT_MS = 90 * millisecondsInDay;

// Writing lastUsedAt on every request would turn each read into a write.
const LAST_USED_RESOLUTION_MS = 10 * millisecondsInMinute;

export interface AuthenticatedSession {
  user: UserPrincipal;
  memberships: MemberPrincipal[];
}

export interface RevokedSessions {
  userId: string;
  sessionIds: string[];
}

@Injectable()
export class SessionsService implements OnModuleInit {
  /** One event covers all sessions, so that a handler can lock their rows in a fixed order. */
  readonly sessionsRevoked = new TransactionalEvent<RevokedSessions>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly userSockets: UserSockets,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.users.accountDeleted.addHandler((transaction, { userId }) =>
      this.revokeSessions(transaction, userId),
    );
    // Requests are refused from `expiresAt` on. This job also closes the session's sockets.
    this.jobs.registerSchedule('revoke_expired_sessions', '* * * * *', () =>
      this.revokeExpiredSessions(),
    );
    this.jobs.registerSchedule('delete_idle_sessions', '10 3 * * *', () =>
      repository.deleteIdleSessions(this.database, this.getIdleCutoff()),
    );
  }

  async createSession(
    executor: Executor,
    userId: string,
    deviceName: string | null,
    lifetimeMs?: number,
  ): Promise<UserPrincipal & { token: string }> {
    const token = createToken();
    const now = this.clock.getNow();
    const sessionId = randomUUID();
    await repository.insertSession(executor, {
      id: sessionId,
      userId,
      tokenHash: hashToken(token),
      deviceName,
      createdAt: now,
      lastUsedAt: now,
      expiresAt: lifetimeMs ? new Date(now.getTime() + lifetimeMs) : null,
    });
    return { userId, sessionId, token };
  }

  /** Reads the database on every call, so a revocation or a move-out takes effect at once. */
  async authenticateToken(token: string): Promise<AuthenticatedSession> {
    const rows = await selectSessionMemberships(this.database.entryPath, {
      tokenHash: hashToken(token),
    });
    const [session] = rows;
    if (!session) throw await createUnknownTokenError(this.database.entryPath);
    if (session.lastUsedAt <= this.getIdleCutoff()) throw createUnauthenticatedError();

    const now = this.clock.getNow();
    if (session.expiresAt && session.expiresAt <= now) throw createUnauthenticatedError();
    if (now.getTime() - session.lastUsedAt.getTime() >= LAST_USED_RESOLUTION_MS) {
      await repository.updateLastUsedAt(this.database.entryPath, session.sessionId, now);
    }
    const user = { userId: session.userId, sessionId: session.sessionId };
    const memberships = rows.flatMap(({ membership }) =>
      membership && !hasMovedOut(membership, now) ? [{ ...user, ...membership }] : [],
    );
    return { user, memberships };
  }

  async listSessions(user: UserPrincipal, query: PageQuery): Promise<Page<Session>> {
    const filter = { userId: user.userId, idleCutoff: this.getIdleCutoff() };
    return createPage(await repository.selectSessionPage(this.database, filter, query), {
      limit: query.limit,
      getSortKey: (row) => [row.createdAt, row.id],
      toItem: (row) => ({
        id: row.id,
        deviceName: row.deviceName,
        isCurrent: row.id === user.sessionId,
        createdAt: row.createdAt.toISOString(),
        lastUsedAt: row.lastUsedAt.toISOString(),
      }),
    });
  }

  async revokeSession(user: UserPrincipal): Promise<void> {
    const wasDeleted = await this.deleteSession(user);
    if (!wasDeleted) throw createNotFoundError('device');
  }

  /** The caller has locked the account and its communities. */
  async revokeSessions(
    transaction: Transaction,
    userId: string,
    keptSessionId?: string,
  ): Promise<void> {
    const sessionIds = await repository.deleteUserSessions(transaction, userId, keptSessionId);
    if (sessionIds.length > 0) await this.publishRevocation(transaction, { userId, sessionIds });
  }

  async revokeExpiredSessions(): Promise<void> {
    const sessions = await repository.selectExpiredSessions(this.database, this.clock.getNow());
    for (const session of sessions) await this.deleteSession(session);
  }

  /** Returns whether the user had such a session. */
  private deleteSession({ userId, sessionId }: UserPrincipal): Promise<boolean> {
    return this.database.runTransaction(async (transaction) => {
      await tryLockAccount(transaction, userId);
      const wasDeleted = await repository.deleteSession(transaction, userId, sessionId);
      if (wasDeleted)
        await this.publishRevocation(transaction, { userId, sessionIds: [sessionId] });
      return wasDeleted;
    });
  }

  private async publishRevocation(transaction: Transaction, event: RevokedSessions): Promise<void> {
    await this.sessionsRevoked.runHandlers(transaction, event);
    for (const sessionId of event.sessionIds) {
      transaction.onCommit(() => this.userSockets.disconnectSession(sessionId));
    }
  }

  private getIdleCutoff(): Date {
    return new Date(this.clock.getNow().getTime() - SESSION_IDLE_TIMEOUT_MS);
  }
}
