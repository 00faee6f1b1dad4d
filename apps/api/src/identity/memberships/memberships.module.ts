import { Module } from '@nestjs/common';
import { UnitsModule } from '../units/units.module';
import { UsersModule } from '../users/users.module';
import { MembersService } from './members.service';
import { MembershipLossesService } from './membership-losses.service';
import { MembershipsController } from './memberships.controller';
import { MembershipsService } from './memberships.service';
import { MovesService } from './moves.service';
import { PointsBalancesService } from './points-balances.service';

@Module({
  imports: [UnitsModule, UsersModule],
  controllers: [MembershipsController],
  providers: [
    MembershipLossesService,
    MembersService,
    MembershipsService,
    MovesService,
    PointsBalancesService,
  ],
  exports: [MembersService, MembershipsService, MovesService, PointsBalancesService],
})
export class MembershipsModule {}
