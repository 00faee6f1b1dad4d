import {
  type RosterImportResult,
  type RosterPreview,
  rosterImportResultSchema,
  rosterPreviewSchema,
} from '@foyer/contracts/roster-imports';
import { Controller, HttpStatus, Post, Req, Res } from '@nestjs/common';
import type { Request, Response } from 'express';
import { Endpoint } from '#platform/http/endpoint.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { RosterImportsService } from './roster-imports.service';
import { ApiRosterBody, readRosterUpload } from './roster-upload';

const UPLOADS_PER_MANAGER: RateLimit = {
  name: 'roster_uploads_per_manager',
  maxAttempts: 300,
  windowSeconds: 600,
};

@Controller('communities/:communityId/roster-imports')
export class RosterImportsController {
  constructor(
    private readonly rateLimits: RateLimitsService,
    private readonly rosterImports: RosterImportsService,
  ) {}

  @Post('preview')
  @Endpoint({
    permission: 'rosters.import',
    summary: 'Show what importing a CSV or XLSX roster would add, and store nothing',
    response: rosterPreviewSchema,
  })
  @ApiRosterBody()
  async previewRoster(
    @Principal() { communityId, membershipId }: MemberPrincipal,
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response,
  ): Promise<RosterPreview> {
    await this.rateLimits.consumeAttempt(UPLOADS_PER_MANAGER, membershipId);
    return this.rosterImports.previewRoster(communityId, await readRosterUpload(request, response));
  }

  @Post()
  @Endpoint({
    permission: 'rosters.import',
    summary: 'Add a roster’s new units and residents in one transaction, and invite nobody',
    response: rosterImportResultSchema,
    status: HttpStatus.CREATED,
  })
  @ApiRosterBody()
  async importRoster(
    @Principal() manager: MemberPrincipal,
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response,
  ): Promise<RosterImportResult> {
    await this.rateLimits.consumeAttempt(UPLOADS_PER_MANAGER, manager.membershipId);
    return this.rosterImports.importRoster(manager, await readRosterUpload(request, response));
  }
}
