import type {
  BuildingRoute,
  CommunityMap,
  Entrance,
  SetBuildingRouteInput,
} from '@foyer/contracts/directions';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { BuildingsService } from '#identity/buildings/buildings.service';
import { lockCommunity } from '#identity/locks';
import { CONFIG, type Config } from '#platform/config/config';
import { Database } from '#platform/database/database';
import { createFieldError, createNotFoundError } from '#platform/errors/api-error';
import { DoorsService } from '../doors/doors.service';
import * as repository from './directions.repository';

/** The entrances and building routes that managers maintain. */
@Injectable()
export class CommunityMapService implements OnModuleInit {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly buildings: BuildingsService,
    private readonly database: Database,
    private readonly doors: DoorsService,
  ) {}

  onModuleInit(): void {
    this.buildings.registerReferenceLookup('route', repository.selectRouteBuildingNames);
  }

  async getCommunityMap(communityId: string): Promise<CommunityMap> {
    const [entrances, routes, buildingIndex] = await Promise.all([
      repository.selectEntrances(this.database, communityId),
      repository.selectRoutes(this.database, communityId),
      this.buildings.loadIndex(this.database, communityId),
    ]);
    return {
      entrances,
      routes,
      hasUnitsWithoutBuilding: Boolean(buildingIndex.findBuilding('')?.unitCount),
      mapboxToken: this.config.MAPBOX_TOKEN ?? null,
    };
  }

  async setEntrance(communityId: string, entrance: Entrance): Promise<Entrance> {
    await this.doors.getDoor(communityId, entrance.doorId);
    await repository.upsertEntrance(this.database, entrance);
    return entrance;
  }

  async deleteEntrance(communityId: string, doorId: string): Promise<void> {
    await this.doors.getDoor(communityId, doorId);
    await repository.deleteEntrance(this.database, doorId);
  }

  setRoute(communityId: string, input: SetBuildingRouteInput): Promise<BuildingRoute> {
    return this.database.runTransaction(async (transaction) => {
      await lockCommunity(transaction, communityId);
      const buildingIndex = await this.buildings.loadIndex(transaction, communityId);
      const building = buildingIndex.findBuilding(input.building);
      if (!building?.unitCount) {
        throw createFieldError('building', 'No unit is in a building with this name');
      }
      const route = { communityId, building: building.name, points: input.points };
      return repository.upsertRoute(transaction, route);
    });
  }

  async deleteRoute(communityId: string, routeId: string): Promise<void> {
    const wasDeleted = await repository.deleteRoute(this.database, communityId, routeId);
    if (!wasDeleted) throw createNotFoundError('route');
  }
}
