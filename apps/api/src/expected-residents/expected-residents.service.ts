import type { ExpectedResidentInput } from '@foyer/contracts/households';
import { Inject, Injectable } from '@nestjs/common';
import { Clock } from '../adapters/clock';
import { CONFIG, type Config } from '../config/config';
import { Database, type Executor, type Transaction } from '../database/database';
import { TransactionalEvent } from '../database/transactional-event';
import { createFieldError, createNotFoundError } from '../http/api-error';
import { MembershipsService } from '../memberships/memberships.service';
import type { MembershipRow } from '../memberships/memberships.tables';
import { UnitsService } from '../units/units.service';
import { normalizePhoneNumber } from '../users/identifier';
import { selectUser } from '../users/users.repository';
import * as repository from './expected-residents.repository';
import type { ExpectedResidentRow } from './expected-residents.tables';
import { KnownResidentsService, type StatusLookup } from './known-residents.service';
import {
  type ContactDetails,
  findSamePerson,
  hasSameName,
  type ResidentIdentity,
} from './resident-matching';

@Injectable()
export class ExpectedResidentsService {
  readonly residentJoined = new TransactionalEvent<ExpectedResidentRow>();
  readonly residentRemoved = new TransactionalEvent<ExpectedResidentRow>();
  readonly emailChanged = new TransactionalEvent<ExpectedResidentRow>();

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly knownResidents: KnownResidentsService,
    private readonly memberships: MembershipsService,
    private readonly units: UnitsService,
  ) {}

  /** Inserts every row. The caller holds `lockMemberships` and has left out known residents. */
  addExpectedResidents(
    transaction: Transaction,
    communityId: string,
    residents: ResidentIdentity[],
  ): Promise<void> {
    const now = this.clock.getNow();
    return repository.insertExpectedResidents(transaction, communityId, residents, now);
  }

  /** Returns a function that compares a person with their unit's present and former residents. */
  loadStatusLookup(executor: Executor, communityId: string): Promise<StatusLookup> {
    return this.knownResidents.loadStatusLookup(executor, { communityId });
  }

  async addResident(
    communityId: string,
    unitId: string,
    input: ExpectedResidentInput,
  ): Promise<ExpectedResidentRow> {
    const person = { ...this.toContactDetails(input), unitId };
    await this.units.getUnit(communityId, unitId);
    return this.database.runTransaction(async (transaction) => {
      await this.memberships.lockMemberships(transaction, communityId);
      return this.insertUnlessListed(transaction, communityId, person);
    });
  }

  /** Adds `person`, or gives their email address to the expected resident of the same name. */
  async upsertResident(
    transaction: Transaction,
    communityId: string,
    person: ResidentIdentity,
  ): Promise<ExpectedResidentRow> {
    const residents = await repository.selectUnitResidents(transaction, person.unitId);
    const existing = residents.find((resident) => hasSameName(resident, person));
    if (!existing) return this.insertUnlessListed(transaction, communityId, person);
    return repository.updateResident(transaction, existing.id, { email: person.email });
  }

  updateResident(
    communityId: string,
    residentId: string,
    input: ExpectedResidentInput,
  ): Promise<ExpectedResidentRow> {
    const details = this.toContactDetails(input);
    return this.database.runTransaction(async (transaction) => {
      const previous = await this.lockResident(transaction, communityId, residentId);
      const resident = await repository.updateResident(transaction, residentId, details);
      if (resident.email !== previous.email)
        await this.emailChanged.runHandlers(transaction, resident);
      return resident;
    });
  }

  removeResident(communityId: string, residentId: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const resident = await this.lockResident(transaction, communityId, residentId);
      await repository.deleteResident(transaction, residentId);
      await this.residentRemoved.runHandlers(transaction, resident);
    });
  }

  /** Returns a person who has not joined, and keeps them from joining until `transaction` ends. */
  async lockResident(
    transaction: Transaction,
    communityId: string,
    residentId: string,
  ): Promise<ExpectedResidentRow> {
    await this.memberships.lockMemberships(transaction, communityId);
    const resident = await repository.findResident(transaction, communityId, residentId);
    if (!resident) throw createNotFoundError('resident');
    return resident;
  }

  /** `invitedResidentId` is null for a code that was not addressed to one person. */
  async linkMembership(
    transaction: Transaction,
    { id: membershipId, userId, unitId }: MembershipRow,
    invitedResidentId: string | null,
  ): Promise<void> {
    if (!unitId) return;
    const residents = await repository.selectUnitResidents(transaction, unitId);
    const resident =
      residents.find(({ id }) => id === invitedResidentId) ??
      findSamePerson(await selectUser(transaction, userId), residents);
    if (!resident || (await repository.isMembershipLinked(transaction, membershipId))) return;
    await repository.updateResident(transaction, resident.id, { membershipId });
    await this.residentJoined.runHandlers(transaction, resident);
  }

  private async insertUnlessListed(
    transaction: Transaction,
    communityId: string,
    person: ResidentIdentity,
  ): Promise<ExpectedResidentRow> {
    const scope = { communityId, unitId: person.unitId };
    const getStatus = await this.knownResidents.loadStatusLookup(transaction, scope);
    if (getStatus(person) === 'listed') {
      const reason = 'This unit already has a resident with that name, email or phone number';
      throw createFieldError('displayName', reason, 'already_listed');
    }
    const createdAt = this.clock.getNow();
    return repository.insertResident(transaction, { ...person, communityId, createdAt });
  }

  private toContactDetails({ displayName, email, phone }: ExpectedResidentInput): ContactDetails {
    const phoneNumber = phone
      ? normalizePhoneNumber(phone, this.config.DEFAULT_PHONE_COUNTRY)
      : null;
    if (phoneNumber === undefined) throw createFieldError('phone', 'Enter a valid phone number');
    return { displayName, email: email || null, phone: phoneNumber };
  }
}
