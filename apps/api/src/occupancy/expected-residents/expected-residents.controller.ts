import {
  type AccountlessMembershipInput,
  accountlessMembershipSchema,
  type ExpectedResidentInput,
  expectedResidentInputSchema,
  type SavedResident,
  savedResidentSchema,
  type UpdateExpectedResidentInput,
  updateExpectedResidentSchema,
} from '@foyer/contracts/households';
import { type Membership, membershipSchema } from '@foyer/contracts/memberships';
import { Body, Controller, Delete, HttpStatus, Patch, Post, Put } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { ExpectedResidentsService } from './expected-residents.service';
import { ResidentMembershipsService } from './resident-memberships.service';

@Controller('communities/:communityId')
export class ExpectedResidentsController {
  constructor(
    private readonly residentMemberships: ResidentMembershipsService,
    private readonly residents: ExpectedResidentsService,
  ) {}

  @Post('units/:unitId/expected-residents')
  @Endpoint({
    permission: 'residents.manage',
    summary: 'List a person for a unit, without inviting them',
    response: savedResidentSchema,
    status: HttpStatus.CREATED,
  })
  addResident(
    @Principal() manager: MemberPrincipal,
    @IdParam('unitId') unitId: string,
    @Body({ schema: expectedResidentInputSchema }) input: ExpectedResidentInput,
  ): Promise<SavedResident> {
    return this.residents.addResident(manager, unitId, input);
  }

  @Put('expected-residents/:residentId')
  @Endpoint({
    permission: 'residents.manage',
    summary: 'Replace the details of a person who has not joined',
    response: savedResidentSchema,
  })
  replaceResident(
    @Principal() manager: MemberPrincipal,
    @IdParam('residentId') residentId: string,
    @Body({ schema: expectedResidentInputSchema }) input: ExpectedResidentInput,
  ): Promise<SavedResident> {
    return this.residents.updateResident(manager, residentId, { email: '', phone: '', ...input });
  }

  @Patch('expected-residents/:residentId')
  @Endpoint({
    permission: 'residents.manage',
    summary: 'Change some details of a person who has not joined',
    response: savedResidentSchema,
  })
  updateResident(
    @Principal() manager: MemberPrincipal,
    @IdParam('residentId') residentId: string,
    @Body({ schema: updateExpectedResidentSchema }) input: UpdateExpectedResidentInput,
  ): Promise<SavedResident> {
    return this.residents.updateResident(manager, residentId, input);
  }

  @Post('expected-residents/:residentId/membership')
  @Endpoint({
    permission: 'residents.manage',
    summary: 'Make a listed person a resident without an account',
    response: membershipSchema,
    status: HttpStatus.CREATED,
  })
  createMembership(
    @Principal() manager: MemberPrincipal,
    @IdParam('residentId') residentId: string,
    @Body({ schema: accountlessMembershipSchema }) input: AccountlessMembershipInput,
  ): Promise<Membership> {
    return this.residentMemberships.createAccountlessMembership(manager, residentId, input);
  }

  @Delete('expected-residents/:residentId')
  @Endpoint({ permission: 'residents.manage', summary: 'Remove a person who has not joined' })
  removeResident(
    @Principal() manager: MemberPrincipal,
    @IdParam('residentId') residentId: string,
  ): Promise<void> {
    return this.residents.removeResident(manager, residentId);
  }
}
