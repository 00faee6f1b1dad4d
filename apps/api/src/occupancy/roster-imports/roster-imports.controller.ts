import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@foyer/contracts/common';
import {
  type RosterImport,
  type RosterImportResult,
  type RosterPreview,
  type RosterUndoResult,
  rosterImportResultSchema,
  rosterImportSchema,
  rosterPreviewSchema,
  rosterUndoResultSchema,
} from '@foyer/contracts/roster-imports';
import { Controller, Get, HttpStatus, Post, Query, Req, Res } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import {
  type CommunityPrincipal,
  isApiKey,
  type MemberPrincipal,
} from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { RosterHistoryService } from './roster-history.service';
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
    private readonly history: RosterHistoryService,
    private readonly rateLimits: RateLimitsService,
    private readonly rosterImports: RosterImportsService,
  ) {}

  @Post('preview')
  @Endpoint({
    permission: 'rosters.import',
    allowsApiKey: true,
    summary: 'Show what a CSV or XLSX roster would add and change, and store nothing',
    response: rosterPreviewSchema,
  })
  @ApiRosterBody()
  async previewRoster(
    @Principal() actor: CommunityPrincipal,
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<RosterPreview> {
    await this.countUpload(actor);
    return this.rosterImports.previewRoster(actor, await readRosterUpload(request, reply));
  }

  @Post()
  @Endpoint({
    permission: 'rosters.import',
    allowsApiKey: true,
    summary: 'Add a roster’s new rows and apply its accepted changes in one transaction',
    response: rosterImportResultSchema,
    status: HttpStatus.CREATED,
  })
  @ApiRosterBody()
  async importRoster(
    @Principal() actor: CommunityPrincipal,
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<RosterImportResult> {
    await this.countUpload(actor);
    return this.rosterImports.importRoster(actor, await readRosterUpload(request, reply));
  }

  @Get()
  @Endpoint({
    permission: 'rosters.import',
    summary: 'List imports, newest first',
    response: createPageSchema(rosterImportSchema),
  })
  listImports(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<RosterImport>> {
    return this.history.listImports(manager.communityId, query);
  }

  @Post(':importId/undo')
  @Endpoint({
    permission: 'rosters.import',
    summary: 'Remove the units and residents that an import added, as far as they are unused',
    response: rosterUndoResultSchema,
  })
  undoImport(
    @Principal() manager: MemberPrincipal,
    @IdParam('importId') importId: string,
  ): Promise<RosterUndoResult> {
    return this.history.undoImport(manager, importId);
  }

  private async countUpload(actor: CommunityPrincipal): Promise<void> {
    await this.rateLimits.consumeAttempt(
      UPLOADS_PER_MANAGER,
      isApiKey(actor) ? actor.apiKeyId : actor.membershipId,
    );
  }
}
