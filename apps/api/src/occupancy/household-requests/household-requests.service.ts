import type { Page, PageQuery } from '@foyer/contracts/common';
import type {
  CreateHouseholdRequestInput,
  HouseholdRequest,
  OwnHousehold,
} from '@foyer/contracts/household-requests';
import { INVITE_LIFETIME_DAYS } from '@foyer/contracts/invites';
import { hasMovedIn } from '@foyer/contracts/membership-period';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { lockCommunity, lockMembership } from '#identity/locks';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Executor, type Transaction } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import {
  createConflictError,
  createFieldError,
  createNotFoundError,
} from '#platform/errors/api-error';
import { requireUnitId } from '#platform/principals/member-requirements';
import type { MemberPrincipal } from '#platform/principals/principals';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { selectInvitableResidents } from '../expected-residents/expected-residents.repository';
import { hasSameName } from '../expected-residents/resident-matching';
import { selectUnitMembers } from '../households/households.repository';
import {
  InviteRedemptionsService,
  type JoinApplication,
} from '../invites/invite-redemptions.service';
import { deleteRequest } from './household-request-erasure.repository';
import type { DetailedRequestRow } from './household-requests.repository';
import * as repository from './household-requests.repository';
import type { householdRequests } from './household-requests.tables';
import {
  assertPending,
  type KnownPeople,
  type RequestReview,
  reviewRequest,
} from './request-conflicts';
import { describeRequest } from './request-messages';

const REQUESTS_PER_MEMBER: RateLimit = {
  name: 'household_requests_per_member',
  maxAttempts: 10,
  windowSeconds: 86_400,
};

/** Limits the notifications that the finder of a letter can cause with new accounts. */
const MAX_REQUESTS_PER_INVITE = 10;

/** A resident is not told who else is listed, because that may be another household. */
const EMPTY_REVIEW: RequestReview = { conflicts: [], candidates: [] };

function toHouseholdRequest(row: DetailedRequestRow, review: RequestReview): HouseholdRequest {
  return { ...row, ...review, createdAt: row.createdAt.toISOString() };
}

/** Making, listing and withdrawing requests. HouseholdDecisionsService decides them. */
@Injectable()
export class HouseholdRequestsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly inviteRedemptions: InviteRedemptionsService,
    private readonly notifications: NotificationsService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  onModuleInit(): void {
    this.inviteRedemptions.approvalRequired.addHandler((transaction, application) =>
      this.createJoinRequest(transaction, application),
    );
  }

  /** Leaves out people who have not joined or moved in, because they may be another household. */
  async getOwnHousehold(member: MemberPrincipal): Promise<OwnHousehold> {
    const { communityId, membershipId } = member;
    const now = this.clock.getNow();
    const unitMembers = await selectUnitMembers(this.database, [requireUnitId(member)], now);
    const members = unitMembers.filter((unitMember) => hasMovedIn(unitMember, now));
    const requests = await repository.selectOwnRequests(
      this.database,
      { communityId, now },
      { membershipId, decidedAfter: subDays(now, INVITE_LIFETIME_DAYS) },
    );
    return { members: members.map(({ id, displayName }) => ({ id, displayName })), requests };
  }

  async listPendingRequests(
    communityId: string,
    query: PageQuery,
  ): Promise<Page<HouseholdRequest>> {
    const rows = await repository.selectPendingPage(this.database, communityId, query);
    const people = await this.loadKnownPeople(
      this.database,
      rows.map(({ unitId }) => unitId),
    );
    return createPage(rows, {
      limit: query.limit,
      getSortKey: (row) => [row.createdAt, row.id],
      toItem: (row) => toHouseholdRequest(row, reviewRequest(row, people)),
    });
  }

  async getRequest(communityId: string, id: string): Promise<HouseholdRequest> {
    const row = await this.getRow(this.database, communityId, id);
    return toHouseholdRequest(row, await this.loadReview(this.database, row));
  }

  async createRequest(
    member: MemberPrincipal,
    input: CreateHouseholdRequestInput,
  ): Promise<HouseholdRequest> {
    const { communityId, membershipId } = member;
    await this.rateLimits.consumeAttempt(REQUESTS_PER_MEMBER, membershipId);
    return this.database.runTransaction(async (transaction) => {
      const unitId = requireUnitId(await lockMembership(transaction, member));
      await this.assertNotRepeated(transaction, { membershipId, unitId }, input);
      const row = await this.submitRequest(transaction, {
        ...input,
        communityId,
        membershipId,
        unitId,
      });
      return toHouseholdRequest(row, EMPTY_REVIEW);
    });
  }

  withdrawRequest(member: MemberPrincipal, id: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      // The lock serializes this with a manager's decision.
      await lockCommunity(transaction, member.communityId);
      const row = await this.getRow(transaction, member.communityId, id);
      if (row.membershipId !== member.membershipId) throw createNotFoundError('request');
      assertPending(row);
      await deleteRequest(transaction, id);
      await this.notifications.deleteNotifications(transaction, id);
    });
  }

  async getRow(executor: Executor, communityId: string, id: string): Promise<DetailedRequestRow> {
    const row = await repository.findRequest(executor, communityId, id);
    if (!row) throw createNotFoundError('request');
    return row;
  }

  async loadReview(executor: Executor, row: DetailedRequestRow): Promise<RequestReview> {
    return reviewRequest(row, await this.loadKnownPeople(executor, [row.unitId]));
  }

  private async loadKnownPeople(executor: Executor, unitIds: string[]): Promise<KnownPeople> {
    return {
      residents: await selectInvitableResidents(executor, unitIds),
      members: await selectUnitMembers(executor, unitIds, this.clock.getNow()),
      pendingRequests: await repository.selectPendingRequests(executor, unitIds),
    };
  }

  private async assertNotRepeated(
    transaction: Transaction,
    { membershipId, unitId }: { membershipId: string; unitId: string },
    input: CreateHouseholdRequestInput,
  ): Promise<void> {
    const reason = /* i18n */ 'You have already asked to add this person';
    const unitRequests = await repository.selectPendingRequests(transaction, [unitId]);
    const ownRequests = unitRequests.filter((request) => request.membershipId === membershipId);
    if (input.kind === 'no_account') {
      const isRepeated = ownRequests.some(
        (request) => request.kind === input.kind && hasSameName(request, input),
      );
      if (isRepeated) throw createFieldError('displayName', reason, 'already_requested');
      return;
    }
    if (ownRequests.some(({ email }) => email === input.email)) {
      throw createFieldError('email', reason, 'already_requested');
    }
    const now = this.clock.getNow();
    const members = await selectUnitMembers(transaction, [unitId], now);
    if (members.some((member) => member.email === input.email && hasMovedIn(member, now))) {
      throw createFieldError(
        'email',
        /* i18n */ 'Someone in your household already uses this address',
        'already_member',
      );
    }
  }

  /** Entering the code again adds no second request. */
  private async createJoinRequest(
    transaction: Transaction,
    { user, ...invite }: JoinApplication,
  ): Promise<void> {
    const requests = await repository.selectInviteRequests(transaction, invite.inviteId);
    const isPending = requests.some(
      ({ applicantUserId, state }) => applicantUserId === user.id && state === 'pending',
    );
    if (isPending) return;
    if (requests.length >= MAX_REQUESTS_PER_INVITE) {
      throw createConflictError(
        'letter_request_limit',
        /* i18n */ 'Too many people have asked to join with this letter. Ask your manager for a new one.',
      );
    }
    await this.submitRequest(transaction, {
      ...invite,
      kind: 'join',
      applicantUserId: user.id,
      displayName: user.displayName || (user.email ?? user.phone ?? ''),
      email: user.email,
    });
  }

  private async submitRequest(
    transaction: Transaction,
    values: Omit<typeof householdRequests.$inferInsert, 'createdAt'>,
  ): Promise<DetailedRequestRow> {
    const { id, communityId } = await repository.insertRequest(transaction, {
      ...values,
      createdAt: this.clock.getNow(),
    });
    const row = await this.getRow(transaction, communityId, id);
    await this.notifications.notifyMembers(
      transaction,
      { communityId, role: 'manager' },
      {
        type: 'household_request',
        ...describeRequest(row),
        subject: { kind: 'household_request', id },
      },
    );
    return row;
  }
}
