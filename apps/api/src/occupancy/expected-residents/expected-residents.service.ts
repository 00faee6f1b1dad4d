import { randomUUID } from 'node:crypto';
import type { ExpectedResidentInput } from '@foyer/contracts/households';
import { Inject, Injectable } from '@nestjs/common';
import { lockCommunity, lockMembership } from '#identity/locks';
import type { MembershipRow } from '#identity/memberships/memberships.tables';
import { UnitsService } from '#identity/units/units.service';
import { normalizePhoneNumber } from '#identity/users/identifier';
import { Clock } from '#platform/adapters/clock';
import { CONFIG, type Config } from '#platform/config/config';
import { Database, type Transaction } from '#platform/database/database';
import { TransactionalEvent } from '#platform/database/transactional-event';
import { createFieldError, createNotFoundError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import * as repository from './expected-residents.repository';
import { KnownResidentsService } from './known-residents.service';
import {
  type ContactDetails,
  findSamePerson,
  hasSameName,
  type ResidentIdentity,
} from './resident-matching';

export type ListedResident = ResidentIdentity & { id: string };

/** A method that takes a transaction requires its caller to have locked the community. */
@Injectable()
export class ExpectedResidentsService {
  readonly residentJoined = new TransactionalEvent<ListedResident>();
  readonly residentRemoved = new TransactionalEvent<ListedResident>();
  readonly emailChanged = new TransactionalEvent<ListedResident>();

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly knownResidents: KnownResidentsService,
    private readonly units: UnitsService,
  ) {}

  /** Inserts every row, so the caller must have left out known residents. */
  addExpectedResidents(
    transaction: Transaction,
    communityId: string,
    residents: (ResidentIdentity | ListedResident)[],
  ): Promise<void> {
    const createdAt = this.clock.getNow();
    const rows = residents.map((resident) => ({ ...resident, communityId, createdAt }));
    return repository.insertResidents(transaction, rows);
  }

  async addResident(
    manager: MemberPrincipal,
    unitId: string,
    input: ExpectedResidentInput,
  ): Promise<ListedResident> {
    const person = { ...this.toContactDetails(input), unitId };
    await this.units.getUnit(manager.communityId, unitId);
    return this.database.runTransaction(async (transaction) => {
      await lockCommunity(transaction, manager.communityId);
      await lockMembership(transaction, manager);
      return this.insertUnlessListed(transaction, manager.communityId, person);
    });
  }

  /** Adds `person`, or gives their email address to the expected resident of the same name. */
  async upsertResident(
    transaction: Transaction,
    communityId: string,
    person: ResidentIdentity,
  ): Promise<ListedResident> {
    const residents = await repository.selectUnitResidents(transaction, person.unitId);
    const listedResident = residents.find((resident) => hasSameName(resident, person));
    if (!listedResident) return this.insertUnlessListed(transaction, communityId, person);
    const resident = { ...listedResident, email: person.email };
    await repository.updateContactDetails(transaction, resident.id, resident);
    return resident;
  }

  updateResident(
    manager: MemberPrincipal,
    residentId: string,
    input: ExpectedResidentInput,
  ): Promise<ListedResident> {
    const key = { communityId: manager.communityId, residentId };
    const details = this.toContactDetails(input);
    return this.database.runTransaction(async (transaction) => {
      await lockCommunity(transaction, manager.communityId);
      await lockMembership(transaction, manager);
      const previousResident = await this.getResident(transaction, key);
      await repository.updateContactDetails(transaction, residentId, details);
      const resident = { ...previousResident, ...details };
      if (resident.email !== previousResident.email)
        await this.emailChanged.runHandlers(transaction, resident);
      return resident;
    });
  }

  removeResident(manager: MemberPrincipal, residentId: string): Promise<void> {
    const key = { communityId: manager.communityId, residentId };
    return this.database.runTransaction(async (transaction) => {
      await lockCommunity(transaction, manager.communityId);
      await lockMembership(transaction, manager);
      const resident = await this.getResident(transaction, key);
      await repository.deleteResident(transaction, residentId);
      await this.residentRemoved.runHandlers(transaction, resident);
    });
  }

  /** Finds only a person who has not joined. */
  async getResident(
    transaction: Transaction,
    key: repository.ResidentKey,
  ): Promise<ListedResident> {
    const resident = await repository.findResident(transaction, key);
    if (!resident) throw createNotFoundError('resident');
    return resident;
  }

  /** `invitedResidentId` is null for a code that was not addressed to one person. */
  async linkMembership(
    transaction: Transaction,
    { id: membershipId, unitId }: MembershipRow,
    user: ContactDetails,
    invitedResidentId: string | null,
  ): Promise<void> {
    if (!unitId || (await repository.isMembershipLinked(transaction, membershipId))) return;
    const residents = await repository.selectUnitResidents(transaction, unitId);
    const resident =
      residents.find(({ id }) => id === invitedResidentId) ?? findSamePerson(user, residents);
    if (!resident) return;
    await repository.linkMembership(transaction, { residentId: resident.id, membershipId });
    await this.residentJoined.runHandlers(transaction, resident);
  }

  private async insertUnlessListed(
    transaction: Transaction,
    communityId: string,
    person: ResidentIdentity,
  ): Promise<ListedResident> {
    if (await this.knownResidents.isListed(transaction, person)) {
      const reason = 'This unit already has a resident with that name, email or phone number';
      throw createFieldError('displayName', reason, 'already_listed');
    }
    const resident = { ...person, id: randomUUID() };
    await this.addExpectedResidents(transaction, communityId, [resident]);
    return resident;
  }

  private toContactDetails({ displayName, email, phone }: ExpectedResidentInput): ContactDetails {
    const phoneNumber = phone
      ? normalizePhoneNumber(phone, this.config.DEFAULT_PHONE_COUNTRY)
      : null;
    if (phoneNumber === undefined) throw createFieldError('phone', 'Enter a valid phone number');
    return { displayName, email: email || null, phone: phoneNumber };
  }
}
