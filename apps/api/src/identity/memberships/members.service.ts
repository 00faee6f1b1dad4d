import type { UpdateMemberInput } from '@foyer/contracts/memberships';
import { isStaffRole, type Role } from '@foyer/contracts/users';
import { Inject, Injectable } from '@nestjs/common';
import { Clock } from '#platform/adapters/clock';
import { CONFIG, type Config } from '#platform/config/config';
import { Database, type Transaction } from '#platform/database/database';
import { createFieldError } from '#platform/errors/api-error';
import { requirePermission } from '#platform/principals/member-requirements';
import type { MemberPrincipal } from '#platform/principals/principals';
import { AuditService } from '../audit-events/audit.service';
import { lockCommunityAsMember } from '../locks';
import { parsePhoneField } from '../users/phone-field';
import { findUser } from '../users/users.repository';
import { MembershipLossesService } from './membership-losses.service';
import { MembershipsService } from './memberships.service';
import type { MembershipRow } from './memberships.tables';
import { MovesService } from './moves.service';
import { applyPeriodFields } from './period-fields';

async function hasAccount(transaction: Transaction, { userId }: MembershipRow): Promise<boolean> {
  return (await findUser(transaction, userId)) !== undefined;
}

/** A manager's changes to one member. */
@Injectable()
export class MembersService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly audit: AuditService,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly membershipLosses: MembershipLossesService,
    private readonly memberships: MembershipsService,
    private readonly moves: MovesService,
  ) {}

  async updateMember(
    manager: MemberPrincipal,
    membershipId: string,
    input: UpdateMemberInput,
  ): Promise<void> {
    const { role, unitId, startsAt, endsAt, ...recordChanges } = input;
    if (role) requirePermission(manager, 'staff.manage');
    const key = { communityId: manager.communityId, membershipId };
    await this.database.runTransaction(async (transaction) => {
      await lockCommunityAsMember(transaction, manager);
      const loadMembership = (): Promise<MembershipRow> =>
        this.memberships.getCurrentMembership(transaction, key);

      // The transfer comes first, because only a member with a unit can become a resident.
      if (unitId) await this.moves.transferMember(transaction, manager, membershipId, unitId);
      if (role) await this.changeRole(transaction, manager, await loadMembership(), role);
      if (startsAt !== undefined || endsAt !== undefined) {
        const period = applyPeriodFields(await loadMembership(), input, this.clock.getNow());
        await this.moves.changeDates(transaction, manager, membershipId, period);
      }
      if (Object.keys(recordChanges).length > 0) {
        await this.changeRecord(transaction, manager, await loadMembership(), recordChanges);
      }
    });
  }

  removeMember(manager: MemberPrincipal, membershipId: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      await lockCommunityAsMember(transaction, manager);
      await this.moves.removeMember(transaction, manager, membershipId);
    });
  }

  /** The caller has locked the community. */
  async changeRecord(
    transaction: Transaction,
    manager: MemberPrincipal,
    membership: MembershipRow,
    changes: Pick<UpdateMemberInput, 'nameOnRecord' | 'callPhone' | 'listedInDirectory'>,
  ): Promise<void> {
    const {
      nameOnRecord = membership.nameOnRecord,
      listedInDirectory = membership.listedInDirectory,
    } = changes;
    const callPhone =
      changes.callPhone === undefined
        ? membership.callPhone
        : parsePhoneField('callPhone', changes.callPhone, this.config.DEFAULT_PHONE_COUNTRY);
    const changesListing = listedInDirectory !== membership.listedInDirectory;
    if (changesListing && (await hasAccount(transaction, membership))) {
      const reason = 'A resident with an account chooses this in the app';
      throw createFieldError('listedInDirectory', reason, 'has_account');
    }
    const record = { nameOnRecord, callPhone, listedInDirectory };
    await this.memberships.saveChanges(transaction, membership, record);
    if (membership.callPhone && callPhone !== membership.callPhone) {
      await this.membershipLosses.recordCallPhoneRemoval(transaction, membership);
    }
    await this.audit.recordEvent(transaction, manager, {
      action: 'member.updated',
      subject: { membershipId: membership.id },
      before: membership,
      after: record,
    });
  }

  private async changeRole(
    transaction: Transaction,
    manager: MemberPrincipal,
    membership: MembershipRow,
    role: Role,
  ): Promise<void> {
    // Such a manager could not sign in, and would still count in assertNotLastManager.
    if (isStaffRole(role) && !(await hasAccount(transaction, membership))) {
      const reason = 'Staff need an account. Invite this person to the app first.';
      throw createFieldError('role', reason, 'account_required');
    }
    await this.memberships.changeRole(transaction, membership, role);
    await this.audit.recordEvent(transaction, manager, {
      action: 'member.role_changed',
      subject: { membershipId: membership.id },
      before: membership,
      after: { role },
    });
  }
}
