import { Module } from '@nestjs/common';
import { MembershipsModule } from '../memberships/memberships.module';
import { UnitsModule } from '../units/units.module';
import { UsersModule } from '../users/users.module';
import { ExpectedResidentsController } from './expected-residents.controller';
import { ExpectedResidentsService } from './expected-residents.service';
import { KnownResidentsService } from './known-residents.service';

@Module({
  imports: [MembershipsModule, UnitsModule, UsersModule],
  controllers: [ExpectedResidentsController],
  providers: [ExpectedResidentsService, KnownResidentsService],
  exports: [ExpectedResidentsService, KnownResidentsService],
})
export class ExpectedResidentsModule {}
