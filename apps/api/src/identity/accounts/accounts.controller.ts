import { Controller, Delete } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal, UserPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { AccountsService } from './accounts.service';
import { MemberSignOutService } from './member-sign-out.service';

@Controller()
export class AccountsController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly memberSignOut: MemberSignOutService,
  ) {}

  @Delete('users/me')
  @Endpoint({ principal: 'user', summary: 'Delete the user’s account and personal data' })
  deleteAccount(@Principal() user: UserPrincipal): Promise<void> {
    return this.accounts.deleteAccount(user.userId);
  }

  @Delete('communities/:communityId/memberships/:membershipId/sessions')
  @Endpoint({ permission: 'residents.manage', summary: 'Sign a member out of every device' })
  signOutMember(
    @Principal() manager: MemberPrincipal,
    @IdParam('membershipId') membershipId: string,
  ): Promise<void> {
    return this.memberSignOut.signOutMember(manager, membershipId);
  }
}
