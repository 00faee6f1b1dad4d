import type {
  BuildingRoute,
  CommunityMap,
  Entrance,
  SetBuildingRouteInput,
} from '@foyer/contracts/directions';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { type AuditActor, AuditService } from '#identity/audit-events/audit.service';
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
    private readonly audit: AuditService,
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

  async setEntrance(actor: AuditActor, entrance: Entrance): Promise<Entrance> {
    await this.replaceEntrance(actor, entrance.doorId, entrance);
    return entrance;
  }

  deleteEntrance(actor: AuditActor, doorId: string): Promise<void> {
    return this.replaceEntrance(actor, doorId, undefined);
  }

  setRoute(actor: AuditActor, input: SetBuildingRouteInput): Promise<BuildingRoute> {
    const { communityId } = actor;
    return this.database.runTransaction(async (transaction) => {
      await lockCommunity(transaction, communityId);
      const buildingIndex = await this.buildings.loadIndex(transaction, communityId);
      const building = buildingIndex.findBuilding(input.building);
      if (!building?.unitCount) {
        throw createFieldError('building', 'No unit is in a building with this name');
      }
      const routes = await repository.selectRoutes(transaction, communityId);
      await this.audit.recordEvent(transaction, actor, {
        action: 'walking_route.saved',
        subject: { name: building.name },
        before: routes.find((route) => route.building === building.name),
        after: { points: input.points },
      });
      const route = { communityId, building: building.name, points: input.points };
      return repository.upsertRoute(transaction, route);
    });
  }

  deleteRoute(actor: AuditActor, routeId: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const route = await repository.deleteRoute(transaction, actor.communityId, routeId);
      if (!route) throw createNotFoundError('route');
      await this.audit.recordEvent(transaction, actor, {
        action: 'walking_route.removed',
        subject: { name: route.building },
        before: { points: route.points },
      });
    });
  }

  private async replaceEntrance(
    actor: AuditActor,
    doorId: string,
    entrance: Entrance | undefined,
  ): Promise<void> {
    const door = await this.doors.getDoor(actor.communityId, doorId);
    await this.database.runTransaction(async (transaction) => {
      await lockCommunity(transaction, actor.communityId);
      const entrances = await repository.selectEntrances(transaction, actor.communityId);
      const previousEntrance = entrances.find((candidate) => candidate.doorId === doorId);
      if (entrance) await repository.upsertEntrance(transaction, entrance);
      else await repository.deleteEntrance(transaction, doorId);
      await this.audit.recordEvent(transaction, actor, {
        action: entrance ? 'entrance_location.saved' : 'entrance_location.removed',
        subject: door,
        before: previousEntrance && { lat: previousEntrance.lat, lng: previousEntrance.lng },
        after: entrance && { lat: entrance.lat, lng: entrance.lng },
      });
    });
  }
}
