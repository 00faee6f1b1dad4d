import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { MembershipsModule } from '../memberships/memberships.module';
import { UsersModule } from '../users/users.module';
import { AccountLossesService } from './account-losses.service';
import { AccountsController } from './accounts.controller';
import { AccountsService } from './accounts.service';
import { MemberSignOutService } from './member-sign-out.service';

@Module({
  imports: [AuthModule, MembershipsModule, UsersModule],
  controllers: [AccountsController],
  providers: [AccountLossesService, AccountsService, MemberSignOutService],
})
export class AccountsModule {}
