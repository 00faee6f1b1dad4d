import type { Page, PageQuery } from '@foyer/contracts/common';
import type { CreateUnitInput, Unit, UpdateUnitInput } from '@foyer/contracts/units';
import { Injectable } from '@nestjs/common';
import { Database, type Executor, type Transaction } from '../database/database';
import { isConstraintViolation } from '../database/database-errors';
import { createPage } from '../database/pagination';
import { TransactionalEvent } from '../database/transactional-event';
import { createFieldError, createNotFoundError } from '../http/api-error';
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
    newUnits: repository.NewUnit[],
  ): Promise<number> {
    return repository.insertMissingUnits(transaction, communityId, newUnits);
  }

  listAllUnits(executor: Executor, communityId: string): Promise<Unit[]> {
    return repository.selectAllUnits(executor, communityId);
  }

  updateUnit(communityId: string, unitId: string, input: UpdateUnitInput): Promise<Unit> {
    return this.database.runTransaction(async (transaction) => {
      if (input.directionsText !== undefined) {
        await repository.clearDirectionsAuthors(transaction, unitId, input.directionsText);
      }
      return this.saveChanges(transaction, communityId, unitId, input);
    });
  }

  /** Records the author, so that discardResidentDirections can undo the edit. */
  async saveResidentDirections(
    transaction: Transaction,
    author: { communityId: string; unitId: string; membershipId: string },
    directionsText: string,
  ): Promise<void> {
    await repository.addDirectionsAuthor(transaction, author.unitId, author.membershipId);
    await this.saveChanges(transaction, author.communityId, author.unitId, { directionsText });
  }

  /** Restores management's directions if the member edited them, since they may be personal. */
  async discardResidentDirections(
    transaction: Transaction,
    unitId: string,
    membershipId: string,
  ): Promise<void> {
    const unit = await repository.restoreManagementDirections(transaction, unitId, membershipId);
    if (unit) await this.unitUpdated.runHandlers(transaction, unit);
  }

  private async saveChanges(
    transaction: Transaction,
    communityId: string,
    unitId: string,
    changes: UpdateUnitInput,
  ): Promise<Unit> {
    const unit = await repository
      .updateUnit(transaction, communityId, unitId, changes)
      .catch(translateDuplicateLabel);
    if (!unit) throw createNotFoundError('unit');
    await this.unitUpdated.runHandlers(transaction, unit);
    return unit;
  }
}
