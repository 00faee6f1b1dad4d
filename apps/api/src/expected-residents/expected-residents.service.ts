import { Injectable } from '@nestjs/common';
import { Clock } from '../adapters/clock';
import type { Executor, Transaction } from '../database/database';
import * as repository from './expected-residents.repository';
import {
  getResidentStatus,
  type KnownResident,
  type ResidentIdentity,
  type ResidentStatus,
} from './resident-matching';

@Injectable()
export class ExpectedResidentsService {
  constructor(private readonly clock: Clock) {}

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
  async loadStatusLookup(
    executor: Executor,
    communityId: string,
  ): Promise<(person: ResidentIdentity) => ResidentStatus> {
    const residentsByUnitId = new Map<string, KnownResident[]>();
    for (const resident of await repository.selectKnownResidents(executor, communityId)) {
      const unitResidents = residentsByUnitId.get(resident.unitId) ?? [];
      unitResidents.push(resident);
      residentsByUnitId.set(resident.unitId, unitResidents);
    }
    return (person) => getResidentStatus(person, residentsByUnitId.get(person.unitId) ?? []);
  }
}
