import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module';
import { AuthController } from './auth.controller';
import { SessionPrincipalsService } from './session-principals.service';
import { SessionsGateway } from './sessions.gateway';
import { SessionsService } from './sessions.service';
import { SignInService } from './sign-in.service';

@Module({
  imports: [UsersModule],
  controllers: [AuthController],
  providers: [SessionsGateway, SessionsService, SessionPrincipalsService, SignInService],
  exports: [SessionsService],
})
export class AuthModule {}
