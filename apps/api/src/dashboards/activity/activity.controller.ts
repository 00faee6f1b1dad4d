import { type ActivityItem, activityItemSchema } from '@foyer/contracts/activity';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@foyer/contracts/common';
import { Controller, Get, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { ActivityService } from './activity.service';

@Controller('communities/:communityId/activity')
export class ActivityController {
  constructor(private readonly activity: ActivityService) {}

  @Get()
  @Endpoint({
    permission: 'activity.read',
    summary:
      'List the member’s entries, their guests’ entries and their unit’s calls, newest first',
    response: createPageSchema(activityItemSchema),
  })
  listActivity(
    @Principal() member: MemberPrincipal,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ActivityItem>> {
    return this.activity.listActivity(member.membershipId, query);
  }
}
