import {
  type Building,
  type BuildingPage,
  buildingPageSchema,
  buildingSchema,
  type RenameBuildingInput,
  renameBuildingSchema,
} from '@foyer/contracts/buildings';
import { Body, Controller, Get, Patch } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { CommunityPrincipal, MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { BuildingsService } from './buildings.service';

@Controller('communities/:communityId/buildings')
export class BuildingsController {
  constructor(private readonly buildings: BuildingsService) {}

  @Get()
  @Endpoint({
    permission: 'units.read',
    allowsApiKey: true,
    summary: 'List the buildings that have a unit, a door or a route, all in one page',
    response: buildingPageSchema,
  })
  async listBuildings(@Principal() { communityId }: CommunityPrincipal): Promise<BuildingPage> {
    const buildings = await this.buildings.listBuildings(communityId);
    return { items: buildings.map(({ name }) => name), nextCursor: null, buildings };
  }

  @Patch(':buildingId')
  @Endpoint({
    permission: 'units.manage',
    summary: 'Rename a building in its units, doors and route',
    response: buildingSchema,
  })
  renameBuilding(
    @Principal() manager: MemberPrincipal,
    @IdParam('buildingId') buildingId: string,
    @Body({ schema: renameBuildingSchema }) input: RenameBuildingInput,
  ): Promise<Building> {
    return this.buildings.renameBuilding(manager, buildingId, input.name);
  }
}
