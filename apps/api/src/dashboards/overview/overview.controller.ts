import {
  type Attention,
  attentionSchema,
  type Overview,
  overviewSchema,
} from '@foyer/contracts/overview';
import { Controller, Get } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { AttentionService } from './attention.service';
import { OverviewService } from './overview.service';

@Controller('communities/:communityId/overview')
export class OverviewController {
  constructor(
    private readonly attention: AttentionService,
    private readonly overview: OverviewService,
  ) {}

  @Get()
  @Endpoint({
    permission: 'overview.read',
    summary: 'Get the community’s set-up progress, counts and entries per day',
    response: overviewSchema,
  })
  getOverview(@Principal() manager: MemberPrincipal): Promise<Overview> {
    return this.overview.getOverview(manager.communityId);
  }

  @Get('attention')
  @Endpoint({
    permission: 'overview.read',
    summary: 'Get what waits for the office, today’s moves and the passes about to end',
    response: attentionSchema,
  })
  getAttention(@Principal() manager: MemberPrincipal): Promise<Attention> {
    return this.attention.getAttention(manager);
  }
}
