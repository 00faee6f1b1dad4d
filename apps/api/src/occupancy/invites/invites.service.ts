import type { Page } from '@foyer/contracts/common';
import {
  type CreatedInvite,
  type CreateInviteInput,
  INVITE_LIFETIME_DAYS,
  type Invite,
  type InviteQuery,
} from '@foyer/contracts/invites';
import type { Membership } from '@foyer/contracts/memberships';
import { formatOneTimeCode } from '@foyer/contracts/one-time-codes';
import { isStaffRole } from '@foyer/contracts/users';
import { Injectable } from '@nestjs/common';
import { addHours } from 'date-fns/addHours';
import { lockAccount, lockCommunity, lockMembership } from '#identity/locks';
import { MembershipsService } from '#identity/memberships/memberships.service';
import type { MembershipRow } from '#identity/memberships/memberships.tables';
import { UnitsService } from '#identity/units/units.service';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import { type ApiError, createFieldError, createNotFoundError } from '#platform/errors/api-error';
import { requirePermission } from '#platform/principals/member-requirements';
import type { MemberPrincipal } from '#platform/principals/principals';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { SecretsService } from '#platform/secrets/secrets.service';
import { createOneTimeCode } from '#platform/secrets/tokens';
import { selectInvitableResidents } from '../expected-residents/expected-residents.repository';
import { findSamePerson } from '../expected-residents/resident-matching';
import { ResidentMembershipsService } from '../expected-residents/resident-memberships.service';
import { revokeInvite } from './invite-revocations.repository';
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

type InviteOrigin = Pick<InviteRow, 'communityId' | 'createdByUserId' | 'createdAt' | 'expiresAt'>;

function getEmailState({ delivery, sentAt, nextSendAt }: InviteRow): Invite['emailState'] {
  if (delivery !== 'email') return null;
  if (sentAt) return 'sent';
  return nextSendAt ? 'queued' : 'failed';
}

function toInvite(row: InviteRow): Invite {
  return {
    emailState: getEmailState(row),
    ...row,
    expiresAt: row.expiresAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}

function createInvalidCodeError(): ApiError {
  return createFieldError(
    'inviteCode',
    'That invite code is wrong, used or expired. Check it, or ask your manager for a new one.',
    'invalid_invite_code',
  );
}

@Injectable()
export class InvitesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly rateLimits: RateLimitsService,
    private readonly secrets: SecretsService,
    private readonly residentMemberships: ResidentMembershipsService,
    private readonly memberships: MembershipsService,
    private readonly units: UnitsService,
  ) {}

  async listInvites(communityId: string, query: InviteQuery): Promise<Page<Invite>> {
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

  async createInvite(manager: MemberPrincipal, input: CreateInviteInput): Promise<CreatedInvite> {
    if (isStaffRole(input.role)) requirePermission(manager, 'staff.manage');
    if (input.unitId) await this.units.getUnit(manager.communityId, input.unitId);
    const { inviteCode, codeHash } = this.createCode();
    const values = { ...this.createOrigin(manager), ...input, codeHash };
    return this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, manager);
      return { ...toInvite(await repository.insertInvite(transaction, values)), inviteCode };
    });
  }

  /** Only `codeHash` may be stored. */
  createCode(): { inviteCode: string; codeHash: string } {
    const code = createOneTimeCode();
    return { inviteCode: formatOneTimeCode(code), codeHash: this.hashCode(code) };
  }

  /** The columns shared by every invite that the manager creates now. */
  createOrigin({ communityId, userId }: MemberPrincipal): InviteOrigin {
    const createdAt = this.clock.getNow();
    const expiresAt = addHours(createdAt, INVITE_LIFETIME_DAYS * 24);
    return { communityId, createdByUserId: userId, createdAt, expiresAt };
  }

  async revokeInvite(communityId: string, inviteId: string): Promise<void> {
    const key = { communityId, inviteId };
    const wasFound = await revokeInvite(this.database, key, this.clock.getNow());
    if (!wasFound) throw createNotFoundError('invite');
  }

  async acceptInvite(userId: string, inviteCode: string, ipAddress: string): Promise<Membership> {
    await this.rateLimits.consumeAttempt(ATTEMPTS_PER_ADDRESS, ipAddress);
    const { id } = await this.rateLimits.limitFailures(FAILURES_PER_USER, userId, () =>
      this.redeemCode(userId, inviteCode),
    );
    return this.memberships.getMembership(userId, id);
  }

  private redeemCode(userId: string, inviteCode: string): Promise<MembershipRow> {
    const codeHash = this.hashCode(inviteCode);
    return this.database.runTransaction(async (transaction) => {
      const user = await lockAccount(transaction, userId);
      const invite = await repository.findInviteByCode(transaction, codeHash);
      if (!invite) throw createInvalidCodeError();
      await lockCommunity(transaction, invite.communityId);
      await this.residentMemberships.completeDueMoveOuts(transaction, invite.communityId);
      const wasClaimed = await repository.claimInvite(transaction, codeHash, this.clock.getNow());
      if (!wasClaimed) throw createInvalidCodeError();
      const { communityId, role, unitId, expectedResidentId } = invite;
      const grant = { userId, communityId, role, unitId };
      const residents = unitId ? await selectInvitableResidents(transaction, [unitId]) : [];
      const resident =
        residents.find(({ id }) => id === expectedResidentId) ?? findSamePerson(user, residents);
      return this.residentMemberships.admitUser(transaction, grant, resident);
    });
  }

  private hashCode(code: string): string {
    return this.secrets.hashCode('invite_code', code);
  }
}
