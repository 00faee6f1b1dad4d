import type {
  AuthenticatorSetup,
  AuthenticatorStatus,
  ConfirmAuthenticatorInput,
  RecoveryCodes,
} from '@foyer/contracts/authenticators';
import { isStaffRole } from '@foyer/contracts/users';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { generateURI } from 'otplib';
import { Database, type Transaction } from '#platform/database/database';
import { createFieldError, createForbiddenError } from '#platform/errors/api-error';
import type { UserPrincipal } from '#platform/principals/principals';
import { type AuditEntry, AuditService } from '../audit-events/audit.service';
import { SessionsService } from '../auth/sessions.service';
import { lockAccount, lockUserCommunities } from '../locks';
import type { MembershipRow } from '../memberships/memberships.tables';
import type { Identifier } from '../users/identifier';
import { UsersService } from '../users/users.service';
import { AuthenticatorCodesService } from './authenticator-codes.service';
import { AuthenticatorLossesService } from './authenticator-losses.service';
import { AuthenticatorRequirementService } from './authenticator-requirement.service';
import * as repository from './authenticators.repository';

interface AuthenticatorChange {
  userId: string;
  /** The user's staff memberships, each of whose communities gets an audit event. */
  staff: MembershipRow[];
  actor: { userId: string } | { isOperator: true };
  action: AuditEntry['action'];
}

/** Locks the account and its communities, and returns its current staff memberships. */
async function lockStaffAccount(
  transaction: Transaction,
  userId: string,
): Promise<MembershipRow[]> {
  await lockAccount(transaction, userId);
  await lockUserCommunities(transaction, userId);
  return repository.lockStaffMemberships(transaction, { userId });
}

@Injectable()
export class AuthenticatorsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly audit: AuditService,
    private readonly codes: AuthenticatorCodesService,
    private readonly losses: AuthenticatorLossesService,
    private readonly requirement: AuthenticatorRequirementService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.users.accountDeleted.addHandler(async (transaction, { userId }) => {
      await repository.deleteAuthenticator(transaction, userId);
      await repository.deleteSetup(transaction, userId);
    });
  }

  async getStatus(userId: string): Promise<AuthenticatorStatus> {
    const row = await repository.findAuthenticator(this.database, userId);
    return { isEnabled: row !== undefined, recoveryCodeCount: row?.recoveryCodeHashes.length ?? 0 };
  }

  /** Changes nothing about signing in until confirmSetup. */
  async startSetup(userId: string): Promise<AuthenticatorSetup> {
    const user = await this.users.getUser(userId);
    if (!isStaffRole(user.role)) {
      throw createForbiddenError(
        'staff_only',
        /* i18n */ 'Only staff can add an authenticator app',
      );
    }
    const { secret, encryptedSecret } = this.codes.createSecret();
    await repository.upsertSetup(this.database, { userId, encryptedSecret });
    const label = user.email ?? user.phone ?? user.displayName;
    return { secret, uri: generateURI({ issuer: 'Foyer', label, secret }) };
  }

  /** Adds or replaces the authenticator, and ends the sessions that have not passed the new one. */
  confirmSetup(
    { userId, sessionId }: UserPrincipal,
    { setupCode, authenticatorCode }: ConfirmAuthenticatorInput,
  ): Promise<RecoveryCodes> {
    return this.codes.limitGuesses(userId, () =>
      this.database.runTransaction(async (transaction) => {
        const staff = await lockStaffAccount(transaction, userId);
        const isReplacement = Boolean(await repository.findAuthenticator(transaction, userId));
        if (isReplacement) await this.codes.consumeCode(transaction, userId, authenticatorCode);
        const setup = await this.consumeSetup(transaction, userId, setupCode);
        const { recoveryCodes, recoveryCodeHashes } = this.codes.createRecoveryCodes();
        await repository.upsertAuthenticator(transaction, { userId, recoveryCodeHashes, ...setup });
        const action = isReplacement ? 'authenticator.replaced' : 'authenticator.added';
        await this.publishChange(transaction, { userId, staff, actor: { userId }, action });
        await this.sessions.revokeSessions(transaction, userId, sessionId);
        return { recoveryCodes };
      }),
    );
  }

  removeAuthenticator(userId: string, authenticatorCode: string): Promise<void> {
    return this.codes.limitGuesses(userId, () =>
      this.database.runTransaction(async (transaction) => {
        const staff = await lockStaffAccount(transaction, userId);
        await this.requirement.assertNotRequired(transaction, staff);
        await this.codes.consumeCode(transaction, userId, authenticatorCode);
        await repository.deleteAuthenticator(transaction, userId);
        await this.publishChange(transaction, {
          userId,
          staff,
          actor: { userId },
          action: 'authenticator.removed',
        });
      }),
    );
  }

  /** For the operator. It also ends every session, since the lost device may hold one. */
  async resetAuthenticator(identifier: Identifier): Promise<void> {
    const userId = await repository.findAuthenticatorUserId(this.database, identifier);
    if (!userId) throw new Error(`${identifier.value} has no account with an authenticator`);
    await this.database.runTransaction(async (transaction) => {
      const staff = await lockStaffAccount(transaction, userId);
      await repository.deleteAuthenticator(transaction, userId);
      await this.publishChange(transaction, {
        userId,
        staff,
        actor: { isOperator: true },
        action: 'authenticator.reset',
      });
      await this.sessions.revokeSessions(transaction, userId);
    });
  }

  private async consumeSetup(
    transaction: Transaction,
    userId: string,
    setupCode: string,
  ): Promise<{ encryptedSecret: string; lastTimeStep: number }> {
    const encryptedSecret = await repository.deleteSetup(transaction, userId);
    const lastTimeStep = encryptedSecret && this.codes.findTimeStep(encryptedSecret, setupCode);
    if (encryptedSecret && lastTimeStep) return { encryptedSecret, lastTimeStep };
    throw createFieldError(
      'setupCode',
      'That code doesn’t match. Enter the one that your authenticator app shows now.',
      'invalid_setup_code',
    );
  }

  private async publishChange(
    transaction: Transaction,
    { userId, staff, actor, action }: AuthenticatorChange,
  ): Promise<void> {
    for (const { id: membershipId, communityId } of staff) {
      const entry = { action, subject: { membershipId } };
      await this.audit.recordEvent(transaction, { ...actor, communityId }, entry);
    }
    await this.losses.recordAuthenticator(transaction, userId);
    await this.requirement.publishPermissionChanges(transaction, staff);
  }
}
