import { Module } from '@nestjs/common';
import { UnitsModule } from '../units/units.module';
import { MembershipsController } from './memberships.controller';
import { MembershipsService } from './memberships.service';
import { PointsBalancesService } from './points-balances.service';

@Module({
  imports: [UnitsModule],
  controllers: [MembershipsController],
  providers: [MembershipsService, PointsBalancesService],
  exports: [MembershipsService, PointsBalancesService],
})
export class MembershipsModule {}
