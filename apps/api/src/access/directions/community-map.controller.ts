import {
  type BuildingRoute,
  buildingRouteSchema,
  type CommunityMap,
  type Coordinates,
  communityMapSchema,
  coordinatesSchema,
  type Entrance,
  entranceSchema,
  type SetBuildingRouteInput,
  setBuildingRouteSchema,
} from '@foyer/contracts/directions';
import { Body, Controller, Delete, Get, Put } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { CommunityMapService } from './community-map.service';

@Controller('communities/:communityId')
export class CommunityMapController {
  constructor(private readonly communityMap: CommunityMapService) {}

  @Get('map')
  @Endpoint({
    permission: 'directions.manage',
    summary: 'Read every entrance and building route',
    response: communityMapSchema,
  })
  getCommunityMap(@Principal() manager: MemberPrincipal): Promise<CommunityMap> {
    return this.communityMap.getCommunityMap(manager.communityId);
  }

  @Put('doors/:doorId/entrance')
  @Endpoint({
    permission: 'directions.manage',
    summary: 'Set a door’s coordinates',
    response: entranceSchema,
  })
  setEntrance(
    @Principal() manager: MemberPrincipal,
    @IdParam('doorId') doorId: string,
    @Body({ schema: coordinatesSchema }) coordinates: Coordinates,
  ): Promise<Entrance> {
    return this.communityMap.setEntrance(manager, { doorId, ...coordinates });
  }

  @Delete('doors/:doorId/entrance')
  @Endpoint({ permission: 'directions.manage', summary: 'Remove a door’s coordinates' })
  deleteEntrance(
    @Principal() manager: MemberPrincipal,
    @IdParam('doorId') doorId: string,
  ): Promise<void> {
    return this.communityMap.deleteEntrance(manager, doorId);
  }

  @Put('building-routes')
  @Endpoint({
    permission: 'directions.manage',
    summary: 'Set or replace the walking route to a building',
    response: buildingRouteSchema,
  })
  setRoute(
    @Principal() manager: MemberPrincipal,
    @Body({ schema: setBuildingRouteSchema }) input: SetBuildingRouteInput,
  ): Promise<BuildingRoute> {
    return this.communityMap.setRoute(manager, input);
  }

  @Delete('building-routes/:routeId')
  @Endpoint({ permission: 'directions.manage', summary: 'Remove a building’s route' })
  deleteRoute(
    @Principal() manager: MemberPrincipal,
    @IdParam('routeId') routeId: string,
  ): Promise<void> {
    return this.communityMap.deleteRoute(manager, routeId);
  }
}
