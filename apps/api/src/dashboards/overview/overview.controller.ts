import { type Overview, overviewSchema } from '@foyer/contracts/overview';
import { Controller, Get } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { OverviewService } from './overview.service';

@Controller('communities/:communityId/overview')
export class OverviewController {
  constructor(private readonly overview: OverviewService) {}

  @Get()
  @Endpoint({
    permission: 'overview.read',
    summary: 'Get the community’s set-up progress, counts and entries per day',
    response: overviewSchema,
  })
  getOverview(@Principal() manager: MemberPrincipal): Promise<Overview> {
    return this.overview.getOverview(manager.communityId);
  }
}
