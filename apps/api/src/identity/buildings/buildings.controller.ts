import { buildingPageSchema } from '@foyer/contracts/buildings';
import type { Page } from '@foyer/contracts/common';
import { Controller, Get } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { BuildingsService } from './buildings.service';

@Controller('communities/:communityId/buildings')
export class BuildingsController {
  constructor(private readonly buildings: BuildingsService) {}

  @Get()
  @Endpoint({
    permission: 'units.read',
    summary: 'List the names of the units’ buildings, all in one page',
    response: buildingPageSchema,
  })
  async listBuildings(@Principal() manager: MemberPrincipal): Promise<Page<string>> {
    return { items: await this.buildings.listBuildings(manager.communityId), nextCursor: null };
  }
}
