import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { CommunitiesModule } from '../communities/communities.module';
import { MembershipsModule } from '../memberships/memberships.module';
import { UsersModule } from '../users/users.module';
import { AuthenticatorCodesService } from './authenticator-codes.service';
import { AuthenticatorLossesService } from './authenticator-losses.service';
import { AuthenticatorRequirementService } from './authenticator-requirement.service';
import { AuthenticatorSignInController } from './authenticator-sign-in.controller';
import { AuthenticatorSignInService } from './authenticator-sign-in.service';
import { AuthenticatorsController } from './authenticators.controller';
import { AuthenticatorsService } from './authenticators.service';

@Module({
  imports: [AuthModule, CommunitiesModule, MembershipsModule, UsersModule],
  controllers: [AuthenticatorSignInController, AuthenticatorsController],
  providers: [
    AuthenticatorCodesService,
    AuthenticatorLossesService,
    AuthenticatorRequirementService,
    AuthenticatorSignInService,
    AuthenticatorsService,
  ],
})
export class AuthenticatorsModule {}
