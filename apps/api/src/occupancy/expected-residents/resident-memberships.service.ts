import type { AccountlessMembershipInput } from '@foyer/contracts/households';
import { hasMovedIn } from '@foyer/contracts/membership-period';
import type { Membership } from '@foyer/contracts/memberships';
import { Injectable } from '@nestjs/common';
import { AuditService } from '#identity/audit-events/audit.service';
import { lockCommunityAsMember } from '#identity/locks';
import { MembersService } from '#identity/memberships/members.service';
import type { MembershipGrant } from '#identity/memberships/memberships.repository';
import { MembershipsService } from '#identity/memberships/memberships.service';
import type { MembershipRow } from '#identity/memberships/memberships.tables';
import { MovesService } from '#identity/memberships/moves.service';
import { OPEN_PERIOD } from '#identity/memberships/period-fields';
import { UsersService } from '#identity/users/users.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { TransactionalEvent } from '#platform/database/transactional-event';
import type { MemberPrincipal } from '#platform/principals/principals';
import * as repository from './expected-residents.repository';
import { ExpectedResidentsService, type ListedResident } from './expected-residents.service';
import type { ExpectedResidentRow } from './expected-residents.tables';

/** Turns listed people into members. A method that takes a transaction needs the community's lock. */
@Injectable()
export class ResidentMembershipsService {
  /** Published when a listed person joins with an account. */
  readonly residentJoined = new TransactionalEvent<ListedResident>();

  constructor(
    private readonly audit: AuditService,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly expectedResidents: ExpectedResidentsService,
    private readonly members: MembersService,
    private readonly memberships: MembershipsService,
    private readonly moves: MovesService,
    private readonly users: UsersService,
  ) {}

  /** Call before admitting anyone, so that a late job leaves no former resident's code usable. */
  async completeDueMoveOuts(transaction: Transaction, communityId: string): Promise<void> {
    await this.moves.endDueMemberships(transaction, communityId);
    await this.expectedResidents.removeDueResidents(transaction, communityId);
  }

  /**
   * Admits the user, as `resident` if one is given: with that name on record and those dates, or
   * into the membership that `resident` has had without an account. The caller has locked the account.
   */
  async admitUser(
    transaction: Transaction,
    grant: MembershipGrant,
    resident: ExpectedResidentRow | undefined,
  ): Promise<MembershipRow> {
    if (!resident || (await this.isInEarlierHousehold(transaction, resident, grant))) {
      return this.memberships.grantMembership(transaction, grant);
    }
    const membership = resident.membershipId
      ? await this.memberships.attachAccount(transaction, resident.membershipId, grant)
      : await this.grantListedMembership(transaction, grant, resident);
    await this.residentJoined.runHandlers(transaction, resident);
    return membership;
  }

  /** A repeated request returns the same membership. */
  async createAccountlessMembership(
    manager: MemberPrincipal,
    residentId: string,
    input: AccountlessMembershipInput,
  ): Promise<Membership> {
    const { id, userId } = await this.database.runTransaction(async (transaction) => {
      await lockCommunityAsMember(transaction, manager);
      return this.admitWithoutAccount(transaction, manager, residentId, input);
    });
    return this.memberships.getMembership(userId, id);
  }

  async admitWithoutAccount(
    transaction: Transaction,
    manager: MemberPrincipal,
    residentId: string,
    input: AccountlessMembershipInput,
  ): Promise<MembershipRow> {
    const key = { communityId: manager.communityId, residentId };
    const resident = await this.expectedResidents.getInvitableResident(transaction, key);
    const membership = await this.getOrCreateAccountless(transaction, resident);
    await this.users.setAccountlessLocale(transaction, membership.id, resident.locale);
    await this.audit.recordEvent(transaction, manager, {
      action: 'member.added_without_account',
      subject: { membershipId: membership.id },
    });
    if (Object.keys(input).length > 0) {
      await this.members.changeRecord(transaction, manager, membership, input);
    }
    return membership;
  }

  /** A grant that starts later must not take over a membership that already opens doors. */
  private async isInEarlierHousehold(
    transaction: Transaction,
    { communityId, membershipId }: ExpectedResidentRow,
    { startsAt = null }: MembershipGrant,
  ): Promise<boolean> {
    const now = this.clock.getNow();
    if (!membershipId || hasMovedIn({ startsAt }, now)) return false;
    const key = { communityId, membershipId };
    return hasMovedIn(await this.memberships.getCurrentMembership(transaction, key), now);
  }

  private async getOrCreateAccountless(
    transaction: Transaction,
    resident: ExpectedResidentRow,
  ): Promise<MembershipRow> {
    const { communityId, unitId, membershipId } = resident;
    if (membershipId)
      return this.memberships.getCurrentMembership(transaction, { communityId, membershipId });
    const userId = await this.users.createAccountlessUser(transaction);
    return this.grantListedMembership(
      transaction,
      { userId, communityId, unitId, role: 'resident' },
      resident,
    );
  }

  private async grantListedMembership(
    transaction: Transaction,
    grant: MembershipGrant,
    resident: ExpectedResidentRow,
  ): Promise<MembershipRow> {
    const membership = await this.memberships.grantMembership(transaction, {
      ...grant,
      nameOnRecord: resident.displayName,
      startsAt: grant.startsAt ?? resident.startsAt,
      endsAt: resident.endsAt,
    });
    // A resident who accepts a staff invite for their own unit already has a listing.
    if (!(await repository.findLinkedResident(transaction, membership.id))) {
      await repository.updateResident(transaction, resident.id, {
        membershipId: membership.id,
        ...OPEN_PERIOD,
      });
    }
    return membership;
  }
}
