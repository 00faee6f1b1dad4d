import assert from 'node:assert/strict';
import { type AcceptInviteInput, APPROVAL_REQUIRED_CODE } from '@foyer/contracts/invites';
import type { Membership } from '@foyer/contracts/memberships';
import { hasPermission } from '@foyer/contracts/permissions';
import { isStaffRole } from '@foyer/contracts/users';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AuditService } from '#identity/audit-events/audit.service';
import { lockAccount, lockCommunity } from '#identity/locks';
import { findCurrentMembership } from '#identity/memberships/memberships.repository';
import { MembershipsService } from '#identity/memberships/memberships.service';
import type { MembershipRow } from '#identity/memberships/memberships.tables';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { TransactionalEvent } from '#platform/database/transactional-event';
import { type ApiError, createConflictError, createFieldError } from '#platform/errors/api-error';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { selectInvitableResidents } from '../expected-residents/expected-residents.repository';
import { type ContactDetails } from '../expected-residents/resident-matching';
import { ResidentMembershipsService } from '../expected-residents/resident-memberships.service';
import { type Admission, decideCodeAdmission, decideLetterAdmission } from './invite-admission';
import { InviteLossesService } from './invite-losses.service';
import * as repository from './invites.repository';
import { InvitesService } from './invites.service';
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

/** A user who entered a unit's code, and whom a manager has to identify. */
export interface JoinApplication {
  communityId: string;
  unitId: string;
  inviteId: string;
  user: ContactDetails & { id: string };
}

function createInvalidCodeError(): ApiError {
  return createFieldError(
    'inviteCode',
    /* i18n */ 'That invite code is wrong, used or expired. Check it, or ask your manager for a new one.',
    'invalid_invite_code',
  );
}

/** Whether a former manager knows the letter's code and names from printing it. */
async function isExposedLetter(transaction: Transaction, letter: InviteRow): Promise<boolean> {
  const { communityId, createdByUserId: userId } = letter;
  const creator = await findCurrentMembership(transaction, { communityId, userId });
  return !creator || !hasPermission(creator, 'residents.manage');
}

async function loadAdmission(
  transaction: Transaction,
  invite: InviteRow,
  user: ContactDetails,
): Promise<Admission> {
  const { unitId, delivery, expectedResidentId } = invite;
  const residents = unitId ? await selectInvitableResidents(transaction, [unitId]) : [];
  if (delivery === 'letter') {
    const isExposed = await isExposedLetter(transaction, invite);
    return decideLetterAdmission({ ...invite, isExposed }, user, residents);
  }
  if (!expectedResidentId) return decideCodeAdmission(invite, user, residents);
  const resident = residents.find(({ id }) => id === expectedResidentId);
  if (!resident) throw createInvalidCodeError();
  return { needsApproval: false, resident };
}

@Injectable()
export class InviteRedemptionsService implements OnModuleInit {
  readonly inviteAccepted = new TransactionalEvent<MembershipRow>();
  readonly approvalRequired = new TransactionalEvent<JoinApplication>();

  constructor(
    private readonly audit: AuditService,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly inviteLosses: InviteLossesService,
    private readonly invites: InvitesService,
    private readonly memberships: MembershipsService,
    private readonly rateLimits: RateLimitsService,
    private readonly residentMemberships: ResidentMembershipsService,
  ) {}

  onModuleInit(): void {
    this.residentMemberships.residentJoined.addHandler(async (transaction, resident) => {
      const usedIds = await repository.spendRecipientUse(
        transaction,
        resident,
        this.clock.getNow(),
      );
      await this.inviteLosses.recordEnds(transaction, usedIds);
    });
  }

  async acceptInvite(
    userId: string,
    input: AcceptInviteInput,
    ipAddress: string,
  ): Promise<Membership> {
    await this.rateLimits.consumeAttempt(ATTEMPTS_PER_ADDRESS, ipAddress);
    const membership = await this.rateLimits.limitFailures(FAILURES_PER_USER, userId, () =>
      this.database.runTransaction((transaction) => this.redeemCode(transaction, userId, input)),
    );
    if (!membership) {
      throw createConflictError(
        APPROVAL_REQUIRED_CODE,
        /* i18n */ 'We couldn’t confirm that you live in this unit, so a manager has been asked to approve you. You’ll join as soon as they do.',
      );
    }
    return this.memberships.getMembership(userId, membership.id);
  }

  /** Spends no use. It shares the limits of acceptInvite, because it also tells whether a code is valid. */
  async getInviteCommunityId(
    userId: string,
    inviteCode: string,
    ipAddress: string,
  ): Promise<string> {
    await this.rateLimits.consumeAttempt(ATTEMPTS_PER_ADDRESS, ipAddress);
    const codeHash = this.invites.hashCode(inviteCode);
    const invite = await this.rateLimits.limitFailures(FAILURES_PER_USER, userId, () =>
      this.database.runTransaction((transaction) => this.lockInvite(transaction, codeHash)),
    );
    return invite.communityId;
  }

  /** Follows the approval of a JoinApplication. */
  async spendUse(transaction: Transaction, inviteId: string): Promise<void> {
    const usedIds = await repository.spendUse(transaction, inviteId, this.clock.getNow());
    await this.inviteLosses.recordEnds(transaction, usedIds);
  }

  /** Returns undefined if a manager has to approve the user first. */
  private async redeemCode(
    transaction: Transaction,
    userId: string,
    { inviteCode, acceptsPrivacyPolicy }: AcceptInviteInput,
  ): Promise<MembershipRow | undefined> {
    const user = await lockAccount(transaction, userId);
    const invite = await this.lockInvite(transaction, this.invites.hashCode(inviteCode));
    const { id: inviteId, communityId, role, unitId, startsAt } = invite;
    const grant = { userId, communityId, role, unitId, startsAt };
    const admission = await loadAdmission(transaction, invite, user);
    if (admission.needsApproval) {
      assert(unitId, `Invite ${inviteId} needs approval, but its unitId is null`);
      await this.memberships.assertGrantable(transaction, grant);
      await this.approvalRequired.runHandlers(transaction, { communityId, unitId, inviteId, user });
      return undefined;
    }
    await this.spendUse(transaction, inviteId);
    const membership = await this.residentMemberships.admitUser(
      transaction,
      grant,
      admission.resident,
    );
    if (acceptsPrivacyPolicy) await this.memberships.acceptPrivacyPolicy(transaction, membership);
    await this.inviteAccepted.runHandlers(transaction, membership);
    if (isStaffRole(role)) {
      await this.audit.recordEvent(transaction, membership, {
        action: 'member.added_to_staff',
        subject: { membershipId: membership.id },
        after: { role: membership.role },
      });
    }
    return membership;
  }

  private async lockInvite(transaction: Transaction, codeHash: string): Promise<InviteRow> {
    const unlockedInvite = await repository.findInviteByCode(transaction, codeHash);
    if (!unlockedInvite) throw createInvalidCodeError();
    await lockCommunity(transaction, unlockedInvite.communityId);
    await this.residentMemberships.completeDueMoveOuts(transaction, unlockedInvite.communityId);
    const invite = await repository.lockUsableInvite(transaction, codeHash, this.clock.getNow());
    if (!invite) throw createInvalidCodeError();
    return invite;
  }
}
