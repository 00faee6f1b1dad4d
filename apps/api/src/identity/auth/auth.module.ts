import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module';
import { AuthController } from './auth.controller';
import { SessionPrincipalsService } from './session-principals.service';
import { SessionsGateway } from './sessions.gateway';
import { SessionsService } from './sessions.service';
import { SignInService } from './sign-in.service';
import { SignInChallengesService } from './sign-in-challenges.service';
import { SignInCodesService } from './sign-in-codes.service';

@Module({
  imports: [UsersModule],
  controllers: [AuthController],
  providers: [
    SignInChallengesService,
    SignInCodesService,
    SessionsGateway,
    SessionsService,
    SessionPrincipalsService,
    SignInService,
  ],
  exports: [SessionsService, SignInChallengesService],
})
export class AuthModule {}
