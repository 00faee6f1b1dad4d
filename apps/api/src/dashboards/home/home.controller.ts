import { type HomeSummary, homeSummarySchema } from '@foyer/contracts/home';
import { Controller, Get } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { HomeService } from './home.service';

@Controller('communities/:communityId/home')
export class HomeController {
  constructor(private readonly home: HomeService) {}

  @Get()
  @Endpoint({
    permission: 'community.read',
    summary: 'Get the latest notice and the number of unread notifications',
    response: homeSummarySchema,
  })
  getHomeSummary(@Principal() member: MemberPrincipal): Promise<HomeSummary> {
    return this.home.getHomeSummary(member);
  }
}
