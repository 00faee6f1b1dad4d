import { type DataExport, dataExportSchema } from '@foyer/contracts/personal-data';
import { Controller, Delete, Get } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal, UserPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { DataExportService } from './data-export.service';
import { PersonErasureService } from './person-erasure.service';

/** An export reads a person's whole history. */
const MAX_EXPORTS_PER_MINUTE = 20;

@Controller()
export class PersonalDataController {
  constructor(
    private readonly dataExport: DataExportService,
    private readonly erasure: PersonErasureService,
  ) {}

  @Get('users/me/export')
  @Endpoint({
    principal: 'user',
    summary: 'Export everything that is held about the user',
    response: dataExportSchema,
    maxRequestsPerMinute: MAX_EXPORTS_PER_MINUTE,
  })
  exportOwnData(@Principal() user: UserPrincipal): Promise<DataExport> {
    return this.dataExport.exportAccount(user.userId);
  }

  @Get('communities/:communityId/memberships/:membershipId/export')
  @Endpoint({
    permission: 'privacy.manage',
    summary: 'Export what the community holds about a former member, or one without an account',
    response: dataExportSchema,
    maxRequestsPerMinute: MAX_EXPORTS_PER_MINUTE,
  })
  exportMemberData(
    @Principal() manager: MemberPrincipal,
    @IdParam('membershipId') membershipId: string,
  ): Promise<DataExport> {
    return this.dataExport.exportMember(manager, membershipId);
  }

  @Delete('communities/:communityId/memberships/:membershipId/personal-data')
  @Endpoint({
    permission: 'privacy.manage',
    summary: 'Erase a former member, or move out and erase one without an account',
  })
  eraseMemberData(
    @Principal() manager: MemberPrincipal,
    @IdParam('membershipId') membershipId: string,
  ): Promise<void> {
    return this.erasure.eraseOnRequest(manager, membershipId);
  }
}
