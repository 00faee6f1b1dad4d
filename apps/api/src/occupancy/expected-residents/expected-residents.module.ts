import { Module } from '@nestjs/common';
import { MembershipsModule } from '#identity/memberships/memberships.module';
import { UsersModule } from '#identity/users/users.module';
import { ExpectedResidentsController } from './expected-residents.controller';
import { ExpectedResidentsService } from './expected-residents.service';
import { KnownResidentsService } from './known-residents.service';
import { ResidentMembershipsService } from './resident-memberships.service';

@Module({
  imports: [MembershipsModule, UsersModule],
  controllers: [ExpectedResidentsController],
  providers: [ExpectedResidentsService, KnownResidentsService, ResidentMembershipsService],
  exports: [ExpectedResidentsService, KnownResidentsService, ResidentMembershipsService],
})
export class ExpectedResidentsModule {}
