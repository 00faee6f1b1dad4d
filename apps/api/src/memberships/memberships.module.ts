import { Module } from '@nestjs/common';
import { MembershipsController } from './memberships.controller';
import { MembershipsService } from './memberships.service';
import { PointsBalancesService } from './points-balances.service';

@Module({
  controllers: [MembershipsController],
  providers: [MembershipsService, PointsBalancesService],
  exports: [MembershipsService, PointsBalancesService],
})
export class MembershipsModule {}
