import type { Page, PageQuery } from '@foyer/contracts/common';
import type {
  CreateHouseholdRequestInput,
  HouseholdDecision,
  HouseholdRequest,
  OwnHousehold,
} from '@foyer/contracts/household-requests';
import { INVITE_LIFETIME_DAYS } from '@foyer/contracts/invites';
import { hasMovedIn } from '@foyer/contracts/membership-period';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Injectable } from '@nestjs/common';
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
import { ExpectedResidentsService } from '../expected-residents/expected-residents.service';
import { selectUnitMembers } from '../households/households.repository';
import { InviteDeliveriesService } from '../invites/invite-deliveries.service';
import type { DetailedRequestRow } from './household-requests.repository';
import * as repository from './household-requests.repository';

const REQUESTS_PER_MEMBER: RateLimit = {
  name: 'household_requests_per_member',
  maxAttempts: 10,
  windowSeconds: 86_400,
};

function toHouseholdRequest(row: DetailedRequestRow): HouseholdRequest {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

@Injectable()
export class HouseholdRequestsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly expectedResidents: ExpectedResidentsService,
    private readonly inviteDeliveries: InviteDeliveriesService,
    private readonly notifications: NotificationsService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  /** Leaves out people who have not joined, because they may belong to the previous household. */
  async getOwnHousehold(member: MemberPrincipal): Promise<OwnHousehold> {
    const now = this.clock.getNow();
    const unitMembers = await selectUnitMembers(this.database, [requireUnitId(member)], now);
    const members = unitMembers.filter((unitMember) => hasMovedIn(unitMember, now));
    const requests = await repository.selectOwnRequests(this.database, {
      membershipId: member.membershipId,
      decidedAfter: subDays(this.clock.getNow(), INVITE_LIFETIME_DAYS),
    });
    return { members: members.map(({ id, displayName }) => ({ id, displayName })), requests };
  }

  async listPendingRequests(
    communityId: string,
    query: PageQuery,
  ): Promise<Page<HouseholdRequest>> {
    return createPage(await repository.selectPendingPage(this.database, communityId, query), {
      limit: query.limit,
      getSortKey: (row) => [row.createdAt, row.id],
      toItem: toHouseholdRequest,
    });
  }

  async getRequest(communityId: string, id: string): Promise<HouseholdRequest> {
    return toHouseholdRequest(await this.getRow(this.database, communityId, id));
  }

  async createRequest(
    member: MemberPrincipal,
    input: CreateHouseholdRequestInput,
  ): Promise<HouseholdRequest> {
    const { communityId, membershipId } = member;
    await this.assertEmailNotInUnit(requireUnitId(member), input.email);
    await this.rateLimits.consumeAttempt(REQUESTS_PER_MEMBER, membershipId);
    const values = { ...input, communityId, membershipId, createdAt: this.clock.getNow() };
    return this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, member);
      const id = await repository.insertRequest(transaction, values);
      if (!id) {
        const reason = 'You have already asked to add this person';
        throw createFieldError('email', reason, 'already_requested');
      }
      const row = await this.getRow(transaction, communityId, id);
      await this.notifications.notifyMembers(
        transaction,
        { communityId, role: 'manager' },
        {
          type: 'household_request',
          title: `Household request from ${formatUnitName(row.unit)}`,
          body: `${row.requesterName} asks to add ${row.displayName}`,
          subject: { kind: 'household_request', id },
        },
      );
      return toHouseholdRequest(row);
    });
  }

  decideRequest(
    manager: MemberPrincipal,
    id: string,
    { state }: HouseholdDecision,
  ): Promise<HouseholdRequest> {
    const { communityId } = manager;
    return this.database.runTransaction(async (transaction) => {
      await lockCommunity(transaction, manager.communityId);
      await lockMembership(transaction, manager);
      const row = await this.getRow(transaction, communityId, id);
      if (row.state === state) return toHouseholdRequest(row);
      if (row.state !== 'pending') {
        throw createConflictError('already_decided', `This request was already ${row.state}`);
      }
      const expectedResidentId =
        state === 'approved' ? await this.invitePerson(transaction, manager, row) : null;
      const decidedAt = this.clock.getNow();
      await repository.saveDecision(transaction, { id, state, expectedResidentId, decidedAt });
      await this.notifyRequester(transaction, { ...row, state });
      return toHouseholdRequest({ ...row, state });
    });
  }

  private async assertEmailNotInUnit(unitId: string, email: string): Promise<void> {
    const members = await selectUnitMembers(this.database, [unitId], this.clock.getNow());
    if (members.some((member) => member.email === email)) {
      const reason = 'Someone in your household already uses this address';
      throw createFieldError('email', reason, 'already_member');
    }
  }

  /** Returns the id of the expected resident. */
  private async invitePerson(
    transaction: Transaction,
    manager: MemberPrincipal,
    { communityId, unit, displayName, email }: DetailedRequestRow,
  ): Promise<string> {
    const person = { unitId: unit.id, displayName, email, phone: null };
    const resident = await this.expectedResidents.upsertResident(transaction, communityId, person);
    await this.inviteDeliveries.queueResidentEmails(transaction, manager, [resident]);
    return resident.id;
  }

  private notifyRequester(transaction: Transaction, row: DetailedRequestRow): Promise<void> {
    const body =
      row.state === 'approved'
        ? `An invite is on its way to ${row.displayName}`
        : `${row.displayName} was not added. Ask your manager for details.`;
    return this.notifications.notifyMembers(
      transaction,
      { communityId: row.communityId, role: 'resident', membershipIds: [row.membershipId] },
      {
        type: 'household_request',
        title: `Household request ${row.state}`,
        body,
        subject: { kind: 'household_request', id: row.id },
      },
    );
  }

  private async getRow(
    executor: Executor,
    communityId: string,
    id: string,
  ): Promise<DetailedRequestRow> {
    const row = await repository.findRequest(executor, communityId, id);
    if (!row) throw createNotFoundError('request');
    return row;
  }
}
