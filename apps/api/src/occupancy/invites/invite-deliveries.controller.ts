import { createPageSchema, type Page } from '@foyer/contracts/common';
import {
  type CreateLettersInput,
  createLettersSchema,
  type EmailBatch,
  type EmailRecipient,
  type EmailResidentsInput,
  emailBatchSchema,
  emailRecipientSchema,
  emailResidentsSchema,
  type InviteCounts,
  type InviteLetter,
  type InviteManagerInput,
  inviteCountsSchema,
  inviteLetterSchema,
  inviteManagerSchema,
} from '@foyer/contracts/invites';
import { Body, Controller, Get, HttpStatus, Post } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { InviteDeliveriesService } from './invite-deliveries.service';

@Controller('communities/:communityId')
export class InviteDeliveriesController {
  constructor(private readonly deliveries: InviteDeliveriesService) {}

  @Get('invite-counts')
  @Endpoint({
    permission: 'residents.manage',
    summary: 'Count the emails and letters that a bulk invite would create',
    response: inviteCountsSchema,
  })
  getCounts(@Principal() manager: MemberPrincipal): Promise<InviteCounts> {
    return this.deliveries.getCounts(manager.communityId);
  }

  @Get('invite-recipients')
  @Endpoint({
    permission: 'residents.manage',
    summary: 'List the people whom a bulk email would invite, all in one page',
    response: createPageSchema(emailRecipientSchema),
  })
  async listEmailRecipients(@Principal() manager: MemberPrincipal): Promise<Page<EmailRecipient>> {
    return {
      items: await this.deliveries.listEmailRecipients(manager.communityId),
      nextCursor: null,
    };
  }

  @Post('manager-invites')
  @Endpoint({ permission: 'staff.manage', summary: 'Invite a member of staff by email' })
  emailManager(
    @Principal() manager: MemberPrincipal,
    @Body({ schema: inviteManagerSchema }) input: InviteManagerInput,
  ): Promise<void> {
    return this.deliveries.emailManager(manager, input);
  }

  @Post('expected-residents/:residentId/invite')
  @Endpoint({ permission: 'residents.manage', summary: 'Invite one resident by email' })
  emailResident(
    @Principal() manager: MemberPrincipal,
    @IdParam('residentId') residentId: string,
  ): Promise<void> {
    return this.deliveries.emailResident(manager, residentId);
  }

  @Post('invite-emails')
  @Endpoint({
    permission: 'residents.manage',
    summary: 'Invite every resident who has an email address and no email invite',
    response: emailBatchSchema,
  })
  async emailAllResidents(
    @Principal() manager: MemberPrincipal,
    @Body({ schema: emailResidentsSchema }) input: EmailResidentsInput,
  ): Promise<EmailBatch> {
    return { emailCount: await this.deliveries.emailAllResidents(manager, input) };
  }

  @Post('invite-letters')
  @Endpoint({
    permission: 'residents.manage',
    summary: 'Create the invite letter of one unit, or of every unit that needs one',
    response: createPageSchema(inviteLetterSchema),
    status: HttpStatus.CREATED,
  })
  async createLetters(
    @Principal() manager: MemberPrincipal,
    @Body({ schema: createLettersSchema }) input: CreateLettersInput,
  ): Promise<Page<InviteLetter>> {
    return { items: await this.deliveries.createLetters(manager, input), nextCursor: null };
  }
}
