import { createPageSchema, type Page } from '@foyer/contracts/common';
import {
  type CreateIncidentHoldInput,
  createIncidentHoldSchema,
  type IncidentHold,
  incidentHoldSchema,
  type UpdateIncidentHoldInput,
  updateIncidentHoldSchema,
} from '@foyer/contracts/incident-holds';
import { Body, Controller, Delete, Get, HttpStatus, Patch, Post, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { sendZipArchive } from '#platform/files/zip-archive';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { HoldArchiveService } from './hold-archive.service';
import { IncidentHoldsService } from './incident-holds.service';

@Controller('communities/:communityId/incident-holds')
export class IncidentHoldsController {
  constructor(
    private readonly archives: HoldArchiveService,
    private readonly holds: IncidentHoldsService,
  ) {}

  @Get()
  @Endpoint({
    permission: 'privacy.manage',
    summary: 'List the incident holds, newest first, all in one page',
    response: createPageSchema(incidentHoldSchema),
  })
  async listIncidentHolds(@Principal() manager: MemberPrincipal): Promise<Page<IncidentHold>> {
    return { items: await this.holds.listHolds(manager.communityId), nextCursor: null };
  }

  @Post()
  @Endpoint({
    permission: 'privacy.manage',
    summary: 'Keep the events and photos of a door and time range past their retention',
    response: incidentHoldSchema,
    status: HttpStatus.CREATED,
  })
  createIncidentHold(
    @Principal() manager: MemberPrincipal,
    @Body({ schema: createIncidentHoldSchema }) input: CreateIncidentHoldInput,
  ): Promise<IncidentHold> {
    return this.holds.createHold(manager, input);
  }

  @Patch(':holdId')
  @Endpoint({
    permission: 'privacy.manage',
    summary: 'Change the end of an incident hold',
    response: incidentHoldSchema,
  })
  updateIncidentHold(
    @Principal() manager: MemberPrincipal,
    @IdParam('holdId') holdId: string,
    @Body({ schema: updateIncidentHoldSchema }) input: UpdateIncidentHoldInput,
  ): Promise<IncidentHold> {
    return this.holds.updateHold(manager, holdId, input);
  }

  @Delete(':holdId')
  @Endpoint({ permission: 'privacy.manage', summary: 'End an incident hold now' })
  endIncidentHold(
    @Principal() manager: MemberPrincipal,
    @IdParam('holdId') holdId: string,
  ): Promise<void> {
    return this.holds.endHold(manager, holdId);
  }

  @Get(':holdId/export')
  @Endpoint({
    permission: 'privacy.manage',
    summary:
      'Download a hold’s events, visits and photos as a ZIP archive. It is logged as a recall',
    status: HttpStatus.OK,
  })
  async exportIncidentHold(
    @Principal() manager: MemberPrincipal,
    @IdParam('holdId') holdId: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    await sendZipArchive(reply, await this.archives.createArchive(manager, holdId));
  }
}
