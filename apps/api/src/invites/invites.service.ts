import type { Page, PageQuery } from '@foyer/contracts/common';
import {
  type CreatedInvite,
  type CreateInviteInput,
  INVITE_LIFETIME_DAYS,
  type Invite,
} from '@foyer/contracts/invites';
import type { Membership } from '@foyer/contracts/memberships';
import { formatOneTimeCode } from '@foyer/contracts/one-time-codes';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addHours } from 'date-fns/addHours';
import { Clock } from '../adapters/clock';
import { Database, type Transaction } from '../database/database';
import { createPage } from '../database/pagination';
import { type ApiError, createFieldError, createNotFoundError } from '../http/api-error';
import { MembershipsService } from '../memberships/memberships.service';
import type { MembershipRow } from '../memberships/memberships.tables';
import type { MemberPrincipal } from '../principals/principals';
import { type RateLimit, RateLimitsService } from '../rate-limits/rate-limits.service';
import { SecretsService } from '../secrets/secrets.service';
import { createOneTimeCode } from '../secrets/tokens';
import { UnitsService } from '../units/units.service';
import * as repository from './invites.repository';
import type { InviteRow } from './invites.tables';

const FAILURES_PER_USER: RateLimit = {
  name: 'invite_failures_per_user',
  maxAttempts: 10,
  windowSeconds: 900,
};
const ATTEMPTS_PER_ADDRESS: RateLimit = {
  name: 'invite_attempts_per_address',
  maxAttempts: 2000,
  windowSeconds: 3600,
};

function toInvite(row: InviteRow): Invite {
  return { ...row, expiresAt: row.expiresAt.toISOString(), createdAt: row.createdAt.toISOString() };
}

function createInvalidCodeError(): ApiError {
  return createFieldError(
    'inviteCode',
    'That invite code is wrong, used or expired. Check it, or ask your manager for a new one.',
    'invalid_invite_code',
  );
}

@Injectable()
export class InvitesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly rateLimits: RateLimitsService,
    private readonly secrets: SecretsService,
    private readonly memberships: MembershipsService,
    private readonly units: UnitsService,
  ) {}

  onModuleInit(): void {
    this.memberships.membershipEnded.addHandler((transaction, membership) =>
      this.revokeFormerMemberInvites(transaction, membership),
    );
  }

  async listInvites(communityId: string, query: PageQuery): Promise<Page<Invite>> {
    const rows = await repository.selectUsableInvitePage(
      this.database,
      { communityId, now: this.clock.getNow() },
      query,
    );
    return createPage(rows, {
      limit: query.limit,
      getSortKey: (row) => [row.createdAt, row.id],
      toItem: toInvite,
    });
  }

  async createInvite(
    { communityId, userId }: MemberPrincipal,
    input: CreateInviteInput,
  ): Promise<CreatedInvite> {
    const unit = input.unitId ? await this.units.getUnit(communityId, input.unitId) : undefined;
    const code = createOneTimeCode();
    const now = this.clock.getNow();
    const row = await repository.insertInvite(this.database, {
      communityId,
      unitId: unit?.id,
      role: input.role,
      maxUses: input.maxUses,
      codeHash: this.hashCode(code),
      createdByUserId: userId,
      createdAt: now,
      expiresAt: addHours(now, INVITE_LIFETIME_DAYS * 24),
    });
    return { ...toInvite(row), inviteCode: formatOneTimeCode(code) };
  }

  async revokeInvite(communityId: string, inviteId: string): Promise<void> {
    const wasFound = await repository.revokeInvite(
      this.database,
      communityId,
      inviteId,
      this.clock.getNow(),
    );
    if (!wasFound) throw createNotFoundError('invite');
  }

  async acceptInvite(userId: string, inviteCode: string, ipAddress: string): Promise<Membership> {
    await this.rateLimits.consumeAttempt(ATTEMPTS_PER_ADDRESS, ipAddress);
    const { id } = await this.rateLimits.limitFailures(FAILURES_PER_USER, userId, () =>
      this.redeemCode(userId, inviteCode),
    );
    return this.memberships.getMembership(userId, id);
  }

  private async redeemCode(userId: string, inviteCode: string): Promise<MembershipRow> {
    const invite = await repository.findInviteByCode(this.database, this.hashCode(inviteCode));
    if (!invite) throw createInvalidCodeError();
    const { communityId, role, unitId } = invite;
    return this.database.runTransaction(async (transaction) => {
      // A move-out takes this lock before it revokes invites. The same order prevents a deadlock.
      await this.memberships.lockMemberships(transaction, communityId);
      const wasClaimed = await repository.claimInvite(transaction, invite.id, this.clock.getNow());
      if (!wasClaimed) throw createInvalidCodeError();
      return this.memberships.grantMembership(transaction, { userId, communityId, role, unitId });
    });
  }

  /** Revokes the codes with which a former member could join again. */
  private async revokeFormerMemberInvites(
    transaction: Transaction,
    membership: MembershipRow,
  ): Promise<void> {
    const now = this.clock.getNow();
    if (membership.unitId) await repository.revokeUnitInvites(transaction, membership.unitId, now);
    await repository.revokeManagerInvitesByCreator(transaction, membership, now);
  }

  private hashCode(code: string): string {
    return this.secrets.hashCode('invite_code', code);
  }
}
