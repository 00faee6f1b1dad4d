import { Module } from '@nestjs/common';
import { UnitsModule } from '#identity/units/units.module';
import { UsersModule } from '#identity/users/users.module';
import { ExpectedResidentsController } from './expected-residents.controller';
import { ExpectedResidentsService } from './expected-residents.service';
import { KnownResidentsService } from './known-residents.service';

@Module({
  imports: [UnitsModule, UsersModule],
  controllers: [ExpectedResidentsController],
  providers: [ExpectedResidentsService, KnownResidentsService],
  exports: [ExpectedResidentsService, KnownResidentsService],
})
export class ExpectedResidentsModule {}
