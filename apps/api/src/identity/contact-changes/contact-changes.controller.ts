import {
  type ConfirmContactChangeInput,
  type ContactChange,
  confirmContactChangeSchema,
  contactChangeSchema,
  type RequestContactChangeInput,
  requestContactChangeSchema,
} from '@foyer/contracts/contact-changes';
import { type User, userSchema } from '@foyer/contracts/users';
import type { I18n } from '@lingui/core';
import { Body, Controller, HttpStatus, Post } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import { RequestI18n } from '#platform/languages/request-language';
import type { UserPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { ContactChangesService } from './contact-changes.service';

@Controller('users/me/contact-changes')
export class ContactChangesController {
  constructor(private readonly contactChanges: ContactChangesService) {}

  @Post()
  @Endpoint({
    principal: 'user',
    summary: 'Send the two codes that add or replace the user’s email address or phone number',
    response: contactChangeSchema,
    status: HttpStatus.CREATED,
  })
  requestContactChange(
    @Principal() user: UserPrincipal,
    @Body({ schema: requestContactChangeSchema }) input: RequestContactChangeInput,
    @RequestI18n() i18n: I18n,
  ): Promise<ContactChange> {
    return this.contactChanges.requestChange(user.userId, input, i18n);
  }

  @Post(':contactChangeId/confirm')
  @Endpoint({
    principal: 'user',
    summary: 'Apply a change of email address or phone number, with both of its codes',
    response: userSchema,
  })
  confirmContactChange(
    @Principal() user: UserPrincipal,
    @IdParam('contactChangeId') contactChangeId: string,
    @Body({ schema: confirmContactChangeSchema }) input: ConfirmContactChangeInput,
  ): Promise<User> {
    return this.contactChanges.confirmChange(user.userId, contactChangeId, input);
  }
}
