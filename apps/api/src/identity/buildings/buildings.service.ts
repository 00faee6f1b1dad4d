import { randomUUID } from 'node:crypto';
import { getBuildingKey, normalizeBuildingName } from '@foyer/contracts/building-name';
import type { Building } from '@foyer/contracts/buildings';
import { Injectable } from '@nestjs/common';
import { Database, type Executor, type Transaction } from '#platform/database/database';
import { TransactionalEvent } from '#platform/database/transactional-event';
import { type ApiError, createFieldError, createNotFoundError } from '#platform/errors/api-error';
import { isConstraintViolation } from '#platform/errors/database-errors';
import type { MemberPrincipal } from '#platform/principals/principals';
import { UserSockets } from '#platform/realtime/user-sockets';
import { type AuditActor, AuditService } from '../audit-events/audit.service';
import { lockCommunityAsMember } from '../locks';
import { BuildingIndex, type BuildingWithUsage } from './building-index';
import * as repository from './buildings.repository';
import { BUILDING_NAME_CONSTRAINT } from './buildings.tables';

type ReferenceKind = 'door' | 'route';

/** Returns the names of the buildings that a higher module's rows keep in use. */
type ReferenceLookup = (executor: Executor, communityId: string) => Promise<string[]>;

function isInUse({ unitCount, hasDoor, hasRoute }: BuildingWithUsage): boolean {
  return unitCount > 0 || hasDoor || hasRoute;
}

function createDuplicateNameError(): ApiError {
  return createFieldError('name', 'Another building already has this name', 'duplicate_building');
}

/** PostgreSQL and JavaScript disagree on the lowercase form of a few letters, such as İ. */
function translateDuplicateName(error: unknown): never {
  throw isConstraintViolation(error, BUILDING_NAME_CONSTRAINT) ? createDuplicateNameError() : error;
}

/**
 * A building is added when a unit or a door first names it, and lasts while it is in use. A caller
 * that passes a transaction holds lockCommunity, so that no rename precedes its write of a name.
 */
@Injectable()
export class BuildingsService {
  /** Published before an unused building is deleted. Handlers remove their references to it. */
  readonly buildingDiscarded = new TransactionalEvent<{ communityId: string; name: string }>();
  private readonly lookupByKind = new Map<ReferenceKind, ReferenceLookup>();

  constructor(
    private readonly audit: AuditService,
    private readonly database: Database,
    private readonly userSockets: UserSockets,
  ) {}

  registerReferenceLookup(kind: ReferenceKind, lookup: ReferenceLookup): void {
    this.lookupByKind.set(kind, lookup);
  }

  async listBuildings(communityId: string): Promise<Building[]> {
    const buildings = await this.loadBuildings(this.database, communityId);
    return buildings.filter((building) => building.name !== '' && isInUse(building));
  }

  async loadIndex(executor: Executor, communityId: string): Promise<BuildingIndex> {
    return new BuildingIndex((await this.loadBuildings(executor, communityId)).filter(isInUse));
  }

  /** Returns the stored spelling of `name`, and adds the building if there is none. */
  async resolveName(transaction: Transaction, communityId: string, name: string): Promise<string> {
    const buildingIndex = await this.addBuildings(transaction, communityId, [name]);
    return buildingIndex.getBuilding(name).name;
  }

  /** Skips buildings that exist. The returned index has a building for each of `names`. */
  async addBuildings(
    transaction: Transaction,
    communityId: string,
    names: string[],
  ): Promise<BuildingIndex> {
    const buildingIndex = new BuildingIndex(await this.pruneBuildings(transaction, communityId));
    const newRows = [];
    for (const name of names) {
      if (buildingIndex.findBuilding(name)) continue;
      const row = { id: randomUUID(), communityId, name: normalizeBuildingName(name) };
      buildingIndex.addBuilding({ ...row, unitCount: 0, hasDoor: false, hasRoute: false });
      newRows.push(row);
    }
    await repository.insertBuildings(transaction, newRows).catch(translateDuplicateName);
    return buildingIndex;
  }

  renameBuilding(manager: MemberPrincipal, buildingId: string, newName: string): Promise<Building> {
    return this.database.runTransaction(async (transaction) => {
      await lockCommunityAsMember(transaction, manager);
      return this.saveName(transaction, manager, buildingId, newName);
    });
  }

  /** Maps the key of each alias to its building's name. */
  async loadAliases(executor: Executor, communityId: string): Promise<Map<string, string>> {
    const rows = await repository.selectAliases(executor, communityId);
    return new Map(
      rows.flatMap(({ name, aliasKeys }) => aliasKeys.map((key) => [key, name] as const)),
    );
  }

  /** Lets a roster refer to the building as `alias`. */
  addAlias(
    transaction: Transaction,
    communityId: string,
    buildingId: string,
    alias: string,
  ): Promise<void> {
    return repository.saveAlias(transaction, { communityId, buildingId }, getBuildingKey(alias));
  }

  /** Foreign keys carry the name to the building's units, doors and route, so no access changes. */
  async saveName(
    transaction: Transaction,
    actor: AuditActor,
    buildingId: string,
    newName: string,
  ): Promise<Building> {
    const { communityId } = actor;
    const buildings = await this.pruneBuildings(transaction, communityId);
    const building = buildings.find(({ id }) => id === buildingId);
    if (!building) throw createNotFoundError('building');
    const otherBuildings = buildings.filter(({ id }) => id !== buildingId);
    if (new BuildingIndex(otherBuildings).findBuilding(newName)) throw createDuplicateNameError();

    const name = normalizeBuildingName(newName);
    await repository
      .updateBuildingName(transaction, buildingId, name)
      .catch(translateDuplicateName);
    if (building.name !== '')
      await this.addAlias(transaction, communityId, buildingId, building.name);
    await this.audit.recordEvent(transaction, actor, {
      action: 'building.renamed',
      subject: { id: buildingId, name },
      before: building,
      after: { name },
    });
    transaction.onCommit(() => this.userSockets.emitToCommunity(communityId, 'memberships:update'));
    return { ...building, name };
  }

  private async loadBuildings(
    executor: Executor,
    communityId: string,
  ): Promise<BuildingWithUsage[]> {
    const buildings = await repository.selectBuildings(executor, communityId);
    const namesWithDoor = new Set(await this.lookupByKind.get('door')?.(executor, communityId));
    const namesWithRoute = new Set(await this.lookupByKind.get('route')?.(executor, communityId));
    return buildings.map((building) => ({
      ...building,
      hasDoor: namesWithDoor.has(building.name),
      hasRoute: namesWithRoute.has(building.name),
    }));
  }

  /** Deletes the unused buildings, which frees their names. Returns the remaining ones. */
  private async pruneBuildings(
    transaction: Transaction,
    communityId: string,
  ): Promise<BuildingWithUsage[]> {
    const buildings = await this.loadBuildings(transaction, communityId);
    for (const { id, name } of buildings.filter((building) => !isInUse(building))) {
      await this.buildingDiscarded.runHandlers(transaction, { communityId, name });
      await repository.deleteBuilding(transaction, id);
    }
    return buildings.filter(isInUse);
  }
}
