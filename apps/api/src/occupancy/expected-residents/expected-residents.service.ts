import { randomUUID } from 'node:crypto';
import type {
  ExpectedResidentInput,
  UpdateExpectedResidentInput,
} from '@foyer/contracts/households';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { AuditService } from '#identity/audit-events/audit.service';
import { lockCommunity, lockCommunityAsMember } from '#identity/locks';
import { MembershipsService } from '#identity/memberships/memberships.service';
import type { MembershipRow } from '#identity/memberships/memberships.tables';
import { applyPeriodFields, OPEN_PERIOD, type Period } from '#identity/memberships/period-fields';
import { getUnit } from '#identity/units/get-unit';
import { parsePhoneField } from '#identity/users/phone-field';
import { UsersService } from '#identity/users/users.service';
import { Clock } from '#platform/adapters/clock';
import { CONFIG, type Config } from '#platform/config/config';
import { Database, type Transaction } from '#platform/database/database';
import { TransactionalEvent } from '#platform/database/transactional-event';
import { createFieldError, createNotFoundError } from '#platform/errors/api-error';
import { JobsService } from '#platform/jobs/jobs.service';
import type { MemberPrincipal } from '#platform/principals/principals';
import type { ResidentChanges, ResidentKey } from './expected-residents.repository';
import * as repository from './expected-residents.repository';
import { type ExpectedResidentRow, hasNoAccount, hasNotJoined } from './expected-residents.tables';
import { KnownResidentsService } from './known-residents.service';
import { toAuditSubject } from './resident-audit';
import { type ContactDetails, type ResidentIdentity } from './resident-matching';

export type ListedResident = ResidentIdentity & { id: string };
type NewResident = ResidentIdentity & Partial<Period> & { id?: string };

async function getUnitName(
  transaction: Transaction,
  communityId: string,
  unitId: string,
): Promise<string> {
  return formatUnitName(await getUnit(transaction, communityId, unitId));
}

/** A method that takes a transaction requires its caller to have locked the community. */
@Injectable()
export class ExpectedResidentsService implements OnModuleInit {
  readonly residentRemoved = new TransactionalEvent<ExpectedResidentRow>();
  /** Their ids. Unlike residentRemoved, it is also published when an import is undone. */
  readonly residentsDeleted = new TransactionalEvent<string[]>();
  readonly residentTransferred = new TransactionalEvent<
    ExpectedResidentRow & { previousUnitId: string }
  >();
  readonly emailChanged = new TransactionalEvent<ListedResident>();

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly audit: AuditService,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly knownResidents: KnownResidentsService,
    private readonly memberships: MembershipsService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.memberships.unitChanged.addHandler((transaction, membership) =>
      this.followUnitChange(transaction, membership),
    );
    this.jobs.registerSchedule('remove_due_residents', '* * * * *', () =>
      this.removeAllDueResidents(),
    );
  }

  /** Inserts every row, so the caller must have left out known residents. */
  addExpectedResidents(
    transaction: Transaction,
    communityId: string,
    residents: NewResident[],
  ): Promise<void> {
    const createdAt = this.clock.getNow();
    const rows = residents.map((resident) => ({ ...resident, communityId, createdAt }));
    return repository.insertResidents(transaction, rows);
  }

  addResident(
    manager: MemberPrincipal,
    unitId: string,
    input: ExpectedResidentInput,
  ): Promise<ListedResident> {
    const { communityId } = manager;
    const period = applyPeriodFields(OPEN_PERIOD, input, this.clock.getNow());
    const details = { ...this.toContactDetails(input), ...period, locale: input.locale };
    const resident = { ...details, unitId, id: randomUUID() };
    return this.database.runTransaction(async (transaction) => {
      await lockCommunityAsMember(transaction, manager);
      const unitName = await getUnitName(transaction, communityId, unitId);
      if (await this.knownResidents.isListed(transaction, resident)) {
        const reason = 'This unit already has a resident with that name, email or phone number';
        throw createFieldError('displayName', reason, 'already_listed');
      }
      await this.addExpectedResidents(transaction, communityId, [resident]);
      await this.audit.recordEvent(transaction, manager, {
        action: 'resident.listed',
        ...toAuditSubject(resident),
        after: { ...details, unit: unitName },
      });
      return resident;
    });
  }

  updateResident(
    manager: MemberPrincipal,
    residentId: string,
    input: UpdateExpectedResidentInput,
  ): Promise<ListedResident> {
    const { communityId } = manager;
    const { displayName, email, phone, locale } = input;
    const details: ResidentChanges = { displayName, locale };
    if (email !== undefined) details.email = email || null;
    if (phone !== undefined) details.phone = this.parsePhone(phone);
    return this.database.runTransaction(async (transaction) => {
      await lockCommunityAsMember(transaction, manager);
      const resident = await this.getInvitableResident(transaction, { communityId, residentId });
      // Once there is a membership, it alone holds the dates.
      const period = resident.membershipId
        ? OPEN_PERIOD
        : applyPeriodFields(resident, input, this.clock.getNow());
      return this.changeResident(transaction, manager, residentId, { ...details, ...period });
    });
  }

  removeResident(manager: MemberPrincipal, residentId: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      await lockCommunityAsMember(transaction, manager);
      await this.moveOutResident(transaction, manager, residentId);
    });
  }

  /**
   * A new email address revokes the invite sent to the old one. For a person who has joined, this
   * changes neither the account nor the membership.
   */
  async changeResident(
    transaction: Transaction,
    manager: MemberPrincipal,
    residentId: string,
    changes: ResidentChanges,
  ): Promise<ExpectedResidentRow> {
    const key = { communityId: manager.communityId, residentId };
    const previous = await repository.findResident(transaction, key);
    if (!previous) throw createNotFoundError('resident');
    const resident = await repository.updateResident(transaction, residentId, changes);
    if (resident.email !== previous.email)
      await this.emailChanged.runHandlers(transaction, resident);
    if (resident.membershipId && resident.locale !== previous.locale)
      await this.users.setAccountlessLocale(transaction, resident.membershipId, resident.locale);
    await this.audit.recordEvent(transaction, manager, {
      action: 'resident.updated',
      ...toAuditSubject(resident),
      before: previous,
      after: changes,
    });
    return resident;
  }

  /** Removes a person who has not joined: at `endsAt` if that is in the future, and otherwise now. */
  async moveOutResident(
    transaction: Transaction,
    manager: MemberPrincipal,
    residentId: string,
    endsAt?: Date,
  ): Promise<void> {
    const key = { communityId: manager.communityId, residentId };
    const resident = await this.getUnjoinedResident(transaction, key);
    if (endsAt && endsAt > this.clock.getNow()) {
      await this.changeResident(transaction, manager, residentId, { endsAt });
      return;
    }
    await this.removeListing(transaction, resident);
    await this.audit.recordEvent(transaction, manager, {
      action: 'resident.removed',
      ...toAuditSubject(resident),
    });
  }

  /** MovesService.transferMember for a person who has not joined. Their email invite follows them. */
  async transferResident(
    transaction: Transaction,
    manager: MemberPrincipal,
    residentId: string,
    unitId: string,
  ): Promise<void> {
    const { communityId } = manager;
    const previous = await this.getUnjoinedResident(transaction, { communityId, residentId });
    if (previous.unitId === unitId) return;
    await this.audit.recordEvent(transaction, manager, {
      action: 'resident.transferred',
      ...toAuditSubject(previous),
      before: { unit: await getUnitName(transaction, communityId, previous.unitId) },
      after: { unit: await getUnitName(transaction, communityId, unitId) },
    });
    const resident = await repository.updateResident(transaction, residentId, { unitId });
    await this.knownResidents.recordFormerResidents(transaction, [previous]);
    await this.residentTransferred.runHandlers(transaction, {
      ...resident,
      previousUnitId: previous.unitId,
    });
    if (previous.endsAt)
      await this.changeResident(transaction, manager, residentId, { endsAt: null });
  }

  /** Reverses addExpectedResidents. Unlike a move-out, it lets a later import list the people again. */
  async deleteResidents(transaction: Transaction, residentIds: string[]): Promise<void> {
    await repository.deleteResidents(transaction, residentIds);
    await this.residentsDeleted.runHandlers(transaction, residentIds);
  }

  async removeDueResidents(transaction: Transaction, communityId: string): Promise<void> {
    const scope = { communityId, now: this.clock.getNow() };
    for (const resident of await repository.selectDueResidents(transaction, scope)) {
      await this.removeListing(transaction, resident);
    }
  }

  /** Finds a person who has not joined, or a resident without an account. */
  async getInvitableResident(
    transaction: Transaction,
    key: ResidentKey,
  ): Promise<ExpectedResidentRow> {
    const resident = await repository.findResident(transaction, key, hasNoAccount);
    if (!resident) throw createNotFoundError('resident');
    return resident;
  }

  private async getUnjoinedResident(
    transaction: Transaction,
    key: ResidentKey,
  ): Promise<ExpectedResidentRow> {
    const resident = await repository.findResident(transaction, key, hasNotJoined);
    if (!resident) throw createNotFoundError('resident');
    return resident;
  }

  private async removeAllDueResidents(): Promise<void> {
    const residents = await repository.selectDueResidents(this.database, {
      now: this.clock.getNow(),
    });
    for (const communityId of new Set(residents.map((row) => row.communityId))) {
      await this.database.runTransaction(async (transaction) => {
        await lockCommunity(transaction, communityId);
        await this.removeDueResidents(transaction, communityId);
      });
    }
  }

  private async removeListing(
    transaction: Transaction,
    resident: ExpectedResidentRow,
  ): Promise<void> {
    await this.deleteResidents(transaction, [resident.id]);
    await this.knownResidents.recordFormerResidents(transaction, [resident]);
    await this.residentRemoved.runHandlers(transaction, resident);
  }

  private async followUnitChange(
    transaction: Transaction,
    { id, unitId, previousUnitId, nameOnRecord }: MembershipRow & { previousUnitId: string },
  ): Promise<void> {
    const formerResidents = [{ unitId: previousUnitId, displayName: nameOnRecord }];
    const listing = await repository.findLinkedResident(transaction, id);
    if (listing && unitId) {
      formerResidents.push(listing);
      await repository.updateResident(transaction, listing.id, { unitId });
    } else if (listing) {
      // A member of staff has left the unit, and their membership continues without a listing.
      await repository.updateResident(transaction, listing.id, { membershipId: null });
      await this.removeListing(transaction, listing);
    }
    await this.knownResidents.recordFormerResidents(transaction, formerResidents);
  }

  private toContactDetails({ displayName, email, phone }: ExpectedResidentInput): ContactDetails {
    return { displayName, email: email || null, phone: this.parsePhone(phone) };
  }

  private parsePhone(phone: string | undefined): string | null {
    return parsePhoneField('phone', phone, this.config.DEFAULT_PHONE_COUNTRY);
  }
}
