import {
  type RetentionPreview,
  type RetentionPreviewQuery,
  retentionPreviewQuerySchema,
  retentionPreviewSchema,
} from '@foyer/contracts/retention';
import { Controller, Get, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { RetentionService } from './retention.service';

@Controller('communities/:communityId')
export class RetentionController {
  constructor(private readonly retention: RetentionService) {}

  @Get('retention-preview')
  @Endpoint({
    permission: 'privacy.manage',
    summary: 'Count what a retention period would erase now',
    response: retentionPreviewSchema,
  })
  previewRetention(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: retentionPreviewQuerySchema }) query: RetentionPreviewQuery,
  ): Promise<RetentionPreview> {
    return this.retention.previewRetention(manager.communityId, query.retentionDays);
  }
}
