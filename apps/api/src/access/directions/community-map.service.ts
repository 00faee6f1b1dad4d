import type {
  BuildingRoute,
  CommunityMap,
  Entrance,
  SetBuildingRouteInput,
} from '@foyer/contracts/directions';
import { Inject, Injectable } from '@nestjs/common';
import { CONFIG, type Config } from '#platform/config/config';
import { Database } from '#platform/database/database';
import { createFieldError, createNotFoundError } from '#platform/errors/api-error';
import { DoorsService } from '../doors/doors.service';
import * as repository from './directions.repository';

/** The entrances and building routes that managers maintain. */
@Injectable()
export class CommunityMapService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly doors: DoorsService,
  ) {}

  async getCommunityMap(communityId: string): Promise<CommunityMap> {
    const [entrances, routes, unnamedBuilding] = await Promise.all([
      repository.selectEntrances(this.database, communityId),
      repository.selectRoutes(this.database, communityId),
      repository.findBuildingName(this.database, communityId, ''),
    ]);
    return {
      entrances,
      routes,
      hasUnitsWithoutBuilding: unnamedBuilding !== undefined,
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

  async setRoute(communityId: string, input: SetBuildingRouteInput): Promise<BuildingRoute> {
    const building = await repository.findBuildingName(this.database, communityId, input.building);
    if (building === undefined) {
      throw createFieldError('building', 'No unit is in a building with this name');
    }
    return repository.upsertRoute(this.database, { communityId, building, points: input.points });
  }

  async deleteRoute(communityId: string, routeId: string): Promise<void> {
    const wasDeleted = await repository.deleteRoute(this.database, communityId, routeId);
    if (!wasDeleted) throw createNotFoundError('route');
  }
}
