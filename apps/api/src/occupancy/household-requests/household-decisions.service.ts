import { randomUUID } from 'node:crypto';
import type { HouseholdDecision, HouseholdRequest } from '@foyer/contracts/household-requests';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Injectable } from '@nestjs/common';
import { AuditService } from '#identity/audit-events/audit.service';
import { lockCommunityAsMember, tryLockAccount } from '#identity/locks';
import type { MembershipGrant } from '#identity/memberships/memberships.repository';
import { MembershipsService } from '#identity/memberships/memberships.service';
import { OPEN_PERIOD } from '#identity/memberships/period-fields';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import type { MemberPrincipal } from '#platform/principals/principals';
import { ExpectedResidentsService } from '../expected-residents/expected-residents.service';
import type { ExpectedResidentRow } from '../expected-residents/expected-residents.tables';
import { ResidentMembershipsService } from '../expected-residents/resident-memberships.service';
import { InviteDeliveriesService } from '../invites/invite-deliveries.service';
import { selectInvitePeriod } from '../invites/invite-period.repository';
import { InviteRedemptionsService } from '../invites/invite-redemptions.service';
import { InviteRevocationsService } from '../invites/invite-revocations.service';
import { type DetailedRequestRow, updateRequest } from './household-requests.repository';
import { HouseholdRequestsService } from './household-requests.service';
import type { HouseholdRequestRow } from './household-requests.tables';
import { assertPending, resolveApprovedResident } from './request-conflicts';
import { describeDecision } from './request-messages';

/** The rows that an approval links to its request. */
type ApprovalResult = Partial<Pick<HouseholdRequestRow, 'expectedResidentId' | 'membershipId'>>;

@Injectable()
export class HouseholdDecisionsService {
  constructor(
    private readonly audit: AuditService,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly expectedResidents: ExpectedResidentsService,
    private readonly inviteDeliveries: InviteDeliveriesService,
    private readonly inviteRedemptions: InviteRedemptionsService,
    private readonly inviteRevocations: InviteRevocationsService,
    private readonly memberships: MembershipsService,
    private readonly notifications: NotificationsService,
    private readonly requests: HouseholdRequestsService,
    private readonly residentMemberships: ResidentMembershipsService,
  ) {}

  /** Repeating a decision changes nothing. */
  async decideRequest(
    manager: MemberPrincipal,
    id: string,
    decision: HouseholdDecision,
  ): Promise<HouseholdRequest> {
    await this.database.runTransaction(async (transaction) => {
      const request = await this.lockRequest(transaction, manager, id);
      if (request.state === decision.state) return;
      assertPending(request);

      const isApproved = decision.state === 'approved';
      const result = isApproved
        ? await this.approveRequest(transaction, manager, request, decision)
        : {};
      // A declined applicant knows the code, and could enter it again under a listed name.
      if (!isApproved && request.inviteId) {
        await this.inviteRevocations.revokeInvite(
          transaction,
          request.communityId,
          request.inviteId,
        );
      }
      const changes = { ...result, state: decision.state, decidedAt: this.clock.getNow() };
      await updateRequest(transaction, id, changes);
      await this.publishDecision(transaction, manager, { ...request, ...changes });
    });
    return this.requests.getRequest(manager.communityId, id);
  }

  private async lockRequest(
    transaction: Transaction,
    manager: MemberPrincipal,
    id: string,
  ): Promise<DetailedRequestRow> {
    const { communityId, applicantUserId } = await this.requests.getRow(
      transaction,
      manager.communityId,
      id,
    );
    if (applicantUserId) await tryLockAccount(transaction, applicantUserId);
    await lockCommunityAsMember(transaction, manager);
    await this.residentMemberships.completeDueMoveOuts(transaction, communityId);
    return this.requests.getRow(transaction, communityId, id);
  }

  private async approveRequest(
    transaction: Transaction,
    manager: MemberPrincipal,
    request: DetailedRequestRow,
    decision: HouseholdDecision,
  ): Promise<ApprovalResult> {
    const { kind, unitId, email, applicantUserId } = request;
    const review = await this.requests.loadReview(transaction, request);
    const listedResident = resolveApprovedResident(request, review, decision, this.clock.getNow());
    if (applicantUserId)
      return this.admitApplicant(transaction, request, applicantUserId, listedResident);

    const residentId = listedResident?.id ?? (await this.listPerson(transaction, request));
    if (kind === 'no_account') {
      await this.residentMemberships.admitWithoutAccount(transaction, manager, residentId, {});
      return { expectedResidentId: residentId };
    }
    if (listedResident)
      await this.expectedResidents.changeResident(transaction, manager, residentId, { email });
    await this.inviteDeliveries.queueResidentEmails(transaction, manager, [
      { id: residentId, unitId, email },
    ]);
    return { expectedResidentId: residentId };
  }

  private async admitApplicant(
    transaction: Transaction,
    { communityId, unitId, displayName, inviteId }: HouseholdRequestRow,
    userId: string,
    listedResident: ExpectedResidentRow | undefined,
  ): Promise<ApprovalResult> {
    // A listed person has dates of their own. Anyone else shares those of the invite.
    const period =
      inviteId && !listedResident ? await selectInvitePeriod(transaction, inviteId) : OPEN_PERIOD;
    // The name on record is the one that the manager approved, even if the user has changed theirs.
    const grant: MembershipGrant = {
      userId,
      communityId,
      unitId,
      role: 'resident',
      nameOnRecord: displayName,
      ...period,
    };
    const membership = await this.residentMemberships.admitUser(transaction, grant, listedResident);
    if (inviteId) await this.inviteRedemptions.spendUse(transaction, inviteId);
    return { membershipId: membership.id };
  }

  /** The new person shares the requester's scheduled move-out. Returns the expected resident's id. */
  private async listPerson(
    transaction: Transaction,
    { communityId, membershipId, unitId, displayName, email }: HouseholdRequestRow,
  ): Promise<string> {
    const requester = membershipId
      ? await this.memberships.getCurrentMembership(transaction, { communityId, membershipId })
      : undefined;
    const resident = {
      id: randomUUID(),
      unitId,
      displayName,
      email,
      phone: null,
      endsAt: requester?.endsAt,
    };
    await this.expectedResidents.addExpectedResidents(transaction, communityId, [resident]);
    return resident.id;
  }

  private async publishDecision(
    transaction: Transaction,
    manager: MemberPrincipal,
    request: DetailedRequestRow,
  ): Promise<void> {
    const { id, communityId, membershipId, expectedResidentId } = request;
    await this.audit.recordEvent(transaction, manager, {
      action: `household_request.${request.state}`,
      subject: { id, name: request.displayName },
      after: { unit: formatUnitName(request.unit), email: request.email },
      personIds: [id, membershipId, expectedResidentId].flatMap((personId) => personId ?? []),
    });
    if (request.kind === 'join' || !membershipId) return;
    await this.notifications.notifyMembers(
      transaction,
      { communityId, role: 'resident', membershipIds: [membershipId] },
      {
        ...describeDecision(request),
        type: 'household_request',
        subject: { kind: 'household_request', id },
      },
    );
  }
}
