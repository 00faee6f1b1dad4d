import { Controller, Delete } from '@nestjs/common';
import { Endpoint } from '../http/endpoint.decorator';
import type { UserPrincipal } from '../principals/principals';
import { Principal } from '../principals/request.decorators';
import { AccountsService } from './accounts.service';

@Controller('users/me')
export class AccountsController {
  constructor(private readonly accounts: AccountsService) {}

  @Delete()
  @Endpoint({ principal: 'user', summary: 'Delete the user’s account and personal data' })
  deleteAccount(@Principal() user: UserPrincipal): Promise<void> {
    return this.accounts.deleteAccount(user.userId);
  }
}
