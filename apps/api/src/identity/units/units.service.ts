import type { Page, PageQuery } from '@foyer/contracts/common';
import { formatUnitName } from '@foyer/contracts/unit-name';
import type { CreateUnitInput, Unit, UpdateUnitInput } from '@foyer/contracts/units';
import { Injectable } from '@nestjs/common';
import { Database, type Executor, type Transaction } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import { TransactionalEvent } from '#platform/database/transactional-event';
import { type ApiError, createFieldError } from '#platform/errors/api-error';
import { isConstraintViolation } from '#platform/errors/database-errors';
import type { MemberPrincipal } from '#platform/principals/principals';
import { type AuditActor, AuditService } from '../audit-events/audit.service';
import { BuildingsService } from '../buildings/buildings.service';
import { lockCommunity, lockCommunityAsMember } from '../locks';
import { getUnit } from './get-unit';
import type { DirectionsAuthor } from './unit-directions.repository';
import * as directionsRepository from './unit-directions.repository';
import * as repository from './units.repository';
import { UNIT_LABEL_CONSTRAINT } from './units.tables';

interface BuildingChange {
  unit: Unit;
  buildingName: string;
  isNewBuilding: boolean;
}

function createUnknownBuildingError(unknownName: string, currentName: string): ApiError {
  return createFieldError(
    'building',
    `No building is named ${unknownName}, and this unit would lose the doors of ${currentName}. Rename ${currentName}, or add ${unknownName} as a new building.`,
    'unknown_building',
  );
}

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

  constructor(
    private readonly audit: AuditService,
    private readonly buildings: BuildingsService,
    private readonly database: Database,
  ) {}

  async listUnits(communityId: string, query: PageQuery): Promise<Page<Unit>> {
    return createPage(await repository.selectUnitPage(this.database, communityId, query), {
      limit: query.limit,
      getSortKey: (unit) => [unit.building, unit.label],
      toItem: (unit) => unit,
    });
  }

  createUnit(actor: AuditActor, input: CreateUnitInput): Promise<Unit> {
    return this.database.runTransaction(async (transaction) => {
      const unit = await this.addUnit(transaction, actor.communityId, input);
      await this.audit.recordEvent(transaction, actor, {
        action: 'unit.created',
        subject: { id: unit.id, name: formatUnitName(unit) },
        after: input,
      });
      return unit;
    });
  }

  async addUnit(
    transaction: Transaction,
    communityId: string,
    input: CreateUnitInput,
  ): Promise<Unit> {
    await lockCommunity(transaction, communityId);
    const building = await this.buildings.resolveName(
      transaction,
      communityId,
      input.building ?? '',
    );
    return repository
      .insertUnit(transaction, { ...input, communityId, building })
      .catch(translateDuplicateLabel);
  }

  /**
   * Skips units that exist, ignoring letter case, and returns the ids of the inserted units. The
   * caller holds lockCommunity.
   */
  async addUnits(
    transaction: Transaction,
    communityId: string,
    newUnits: Pick<Unit, 'building' | 'label' | 'floor'>[],
  ): Promise<string[]> {
    const buildingNames = newUnits.map((unit) => unit.building);
    const buildingIndex = await this.buildings.addBuildings(
      transaction,
      communityId,
      buildingNames,
    );
    const rows = newUnits.map(({ building, label, floor }) => ({
      communityId,
      building: buildingIndex.getBuilding(building).name,
      label,
      floor,
    }));
    return repository.insertMissingUnits(transaction, rows);
  }

  listUnitNames(
    executor: Executor,
    communityId: string,
  ): Promise<Pick<Unit, 'id' | 'building' | 'label'>[]> {
    return repository.selectUnitNames(executor, communityId);
  }

  updateUnit(manager: MemberPrincipal, unitId: string, input: UpdateUnitInput): Promise<Unit> {
    const { communityId } = manager;
    const { isNewBuilding = false, ...changes } = input;
    return this.database.runTransaction(async (transaction) => {
      await lockCommunityAsMember(transaction, manager);
      const previousUnit = await getUnit(transaction, communityId, unitId);
      if (changes.building !== undefined) {
        const change = { unit: previousUnit, buildingName: changes.building, isNewBuilding };
        changes.building = await this.resolveBuildingChange(transaction, manager, change);
      }
      if (changes.directionsText !== undefined) {
        await directionsRepository.clearDirectionsAuthors(
          transaction,
          unitId,
          changes.directionsText,
        );
      }
      const unit = await repository
        .updateUnit(transaction, unitId, changes)
        .catch(translateDuplicateLabel);
      await this.unitUpdated.runHandlers(transaction, unit);
      if (changes.building !== undefined) await this.buildingChanged.runHandlers(transaction, unit);
      // The previous directions are omitted, because a resident may have written them.
      const { directionsText, ...details } = changes;
      const hasNewDirections =
        directionsText !== undefined && directionsText !== previousUnit.directionsText;
      await this.audit.recordEvent(transaction, manager, {
        action: 'unit.updated',
        subject: { id: unitId, name: formatUnitName(unit) },
        before: { ...previousUnit, directionsText: undefined },
        after: hasNewDirections ? changes : details,
      });
      return unit;
    });
  }

  /** Records the author, so that discardResidentDirections can undo the edit. */
  async saveResidentDirections(
    transaction: Transaction,
    author: DirectionsAuthor,
    directionsText: string,
  ): Promise<void> {
    const unit = await directionsRepository.updateResidentDirections(
      transaction,
      author,
      directionsText,
    );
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

  /**
   * Returns the building name to store in the unit. An unknown name may be a new spelling of the
   * unit's building, so without `isNewBuilding` it never separates the unit from that building's doors.
   */
  private async resolveBuildingChange(
    transaction: Transaction,
    actor: AuditActor,
    { unit, buildingName, isNewBuilding }: BuildingChange,
  ): Promise<string> {
    const { communityId } = unit;
    const buildingIndex = await this.buildings.loadIndex(transaction, communityId);
    const namedBuilding = buildingIndex.findBuilding(buildingName);
    if (namedBuilding) return namedBuilding.name;

    if (buildingName !== '' && !isNewBuilding) {
      const { id, unitCount, hasDoor } = buildingIndex.getBuilding(unit.building);
      if (unitCount === 1) {
        return (await this.buildings.saveName(transaction, actor, id, buildingName)).name;
      }
      if (hasDoor) throw createUnknownBuildingError(buildingName, unit.building);
    }
    return this.buildings.resolveName(transaction, communityId, buildingName);
  }
}
