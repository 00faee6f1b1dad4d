import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AuditErasureService } from '#identity/audit-events/audit-erasure.service';
import {
  type ErasedPerson,
  PersonalDataService,
} from '#identity/personal-data/personal-data.service';
import type { Executor, Transaction } from '#platform/database/database';
import { SecretsService } from '#platform/secrets/secrets.service';
import * as repository from './known-residents.repository';
import { listIdentityKeys, type ResidentIdentity, type ResidentStatus } from './resident-matching';

export type StatusLookup = (person: ResidentIdentity) => ResidentStatus;

/** Recognises a unit's present and former residents, including those whose rows are gone. */
@Injectable()
export class KnownResidentsService implements OnModuleInit {
  constructor(
    private readonly auditErasure: AuditErasureService,
    private readonly secrets: SecretsService,
    private readonly personalData: PersonalDataService,
  ) {}

  onModuleInit(): void {
    this.personalData.personErased.addHandler((transaction, person) =>
      this.replaceWithHashes(transaction, person),
    );
  }

  /** Whether `person` is a member or an expected resident of their unit. */
  async isListed(executor: Executor, person: ResidentIdentity): Promise<boolean> {
    const residents = await repository.selectKnownResidents(executor, { unitId: person.unitId });
    const listedKeys = residents
      .filter(({ hasMovedOut }) => !hasMovedOut)
      .flatMap(listIdentityKeys);
    return listIdentityKeys(person).some((key) => listedKeys.includes(key));
  }

  /** Returns a function that compares a person with their unit's present and former residents. */
  async loadStatusLookup(executor: Executor, communityId: string): Promise<StatusLookup> {
    const listedKeys = new Set<string>();
    const movedOutKeys = new Set<string>();
    for (const resident of await repository.selectKnownResidents(executor, { communityId })) {
      const keys = resident.hasMovedOut ? movedOutKeys : listedKeys;
      for (const key of listIdentityKeys(resident)) keys.add(key);
    }
    const hashRows = await repository.selectIdentityHashes(executor, communityId);
    const hashes = new Set(hashRows.map((row) => row.identityHash));
    const hashedUnitIds = new Set(hashRows.map((row) => row.unitId));

    return (person) => {
      const keys = listIdentityKeys(person);
      if (keys.some((key) => listedKeys.has(key))) return 'listed';
      if (keys.some((key) => movedOutKeys.has(key))) return 'moved_out';
      const isDeleted =
        hashedUnitIds.has(person.unitId) && keys.some((key) => hashes.has(this.hashKey(key)));
      return isDeleted ? 'moved_out' : 'new';
    };
  }

  /**
   * Makes later imports skip these people in their units. Only names are kept, because a household
   * often shares its contact details.
   */
  recordFormerResidents(
    transaction: Transaction,
    people: Pick<ResidentIdentity, 'unitId' | 'displayName'>[],
  ): Promise<void> {
    return this.insertHashes(
      transaction,
      people.map((person) => ({ ...person, email: null, phone: null })),
    );
  }

  private async replaceWithHashes(transaction: Transaction, person: ErasedPerson): Promise<void> {
    const listings = await repository.deletePersonListings(transaction, person);
    await this.auditErasure.erasePeople(
      transaction,
      listings.map(({ id }) => id),
    );
    await repository.clearPersonContacts(transaction, person);
    await this.recordFormerResidents(transaction, listings);
    const { email, phone, residences } = person;
    await this.insertHashes(
      transaction,
      residences.map(({ unitId, nameOnRecord }) => ({
        unitId,
        displayName: nameOnRecord,
        email,
        phone,
      })),
    );
  }

  private async insertHashes(
    transaction: Transaction,
    identities: ResidentIdentity[],
  ): Promise<void> {
    const rows = identities.flatMap((identity) =>
      listIdentityKeys(identity).map((key) => ({
        unitId: identity.unitId,
        identityHash: this.hashKey(key),
      })),
    );
    if (rows.length > 0) await repository.insertIdentityHashes(transaction, rows);
  }

  private hashKey(identityKey: string): string {
    return this.secrets.hashCode('resident_identity', identityKey);
  }
}
