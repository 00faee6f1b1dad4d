import type { Page, PageQuery } from '@foyer/contracts/common';
import type { CreateUnitInput, Unit, UpdateUnitInput } from '@foyer/contracts/units';
import { Injectable } from '@nestjs/common';
import { Database, type Executor, type Transaction } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import { TransactionalEvent } from '#platform/database/transactional-event';
import { createFieldError, createNotFoundError } from '#platform/errors/api-error';
import { isConstraintViolation } from '#platform/errors/database-errors';
import * as directionsRepository from './unit-directions.repository';
import * as repository from './units.repository';
import { UNIT_LABEL_CONSTRAINT } from './units.tables';

function translateDuplicateLabel(error: unknown): never {
  if (!isConstraintViolation(error, UNIT_LABEL_CONSTRAINT)) throw error;
  throw createFieldError(
    'label',
    'This building already has a unit with that number',
    'duplicate_unit',
  );
}

@Injectable()
export class UnitsService {
  readonly unitUpdated = new TransactionalEvent<Unit>();
  /** Published after an update that sets `building`, which decides the doors that residents open. */
  readonly buildingChanged = new TransactionalEvent<Unit>();

  constructor(private readonly database: Database) {}

  async listUnits(communityId: string, query: PageQuery): Promise<Page<Unit>> {
    return createPage(await repository.selectUnitPage(this.database, communityId, query), {
      limit: query.limit,
      getSortKey: (unit) => [unit.building, unit.label],
      toItem: (unit) => unit,
    });
  }

  async getUnit(communityId: string, unitId: string): Promise<Unit> {
    const unit = await repository.findUnit(this.database, communityId, unitId);
    if (!unit) throw createNotFoundError('unit');
    return unit;
  }

  createUnit(communityId: string, input: CreateUnitInput): Promise<Unit> {
    return repository
      .insertUnit(this.database, { ...input, communityId })
      .catch(translateDuplicateLabel);
  }

  /** Skips units that exist, ignoring letter case. Returns the number of inserted units. */
  addUnits(
    transaction: Transaction,
    communityId: string,
    newUnits: CreateUnitInput[],
  ): Promise<number> {
    const rows = newUnits.map((unit) => ({ ...unit, communityId }));
    return repository.insertMissingUnits(transaction, rows);
  }

  listUnitNames(
    executor: Executor,
    communityId: string,
  ): Promise<Pick<Unit, 'id' | 'building' | 'label'>[]> {
    return repository.selectUnitNames(executor, communityId);
  }

  updateUnit(communityId: string, unitId: string, input: UpdateUnitInput): Promise<Unit> {
    return this.database.runTransaction(async (transaction) => {
      if (input.directionsText !== undefined) {
        await directionsRepository.clearDirectionsAuthors(
          transaction,
          unitId,
          input.directionsText,
        );
      }
      const unit = await repository
        .updateUnit(transaction, communityId, unitId, input)
        .catch(translateDuplicateLabel);
      if (!unit) throw createNotFoundError('unit');
      await this.unitUpdated.runHandlers(transaction, unit);
      if (input.building !== undefined) await this.buildingChanged.runHandlers(transaction, unit);
      return unit;
    });
  }

  /** Records the author, so that discardResidentDirections can undo the edit. */
  async saveResidentDirections(
    transaction: Transaction,
    author: { unitId: string; membershipId: string },
    directionsText: string,
  ): Promise<void> {
    const edit = { ...author, directionsText };
    const unit = await directionsRepository.updateResidentDirections(transaction, edit);
    await this.unitUpdated.runHandlers(transaction, unit);
  }

  /** Restores management's directions if the member edited them, since they may be personal. */
  async discardResidentDirections(
    transaction: Transaction,
    unitId: string,
    membershipId: string,
  ): Promise<void> {
    const unit = await directionsRepository.restoreManagementDirections(
      transaction,
      unitId,
      membershipId,
    );
    if (unit) await this.unitUpdated.runHandlers(transaction, unit);
  }
}
