import { Module } from '@nestjs/common';
import { UnitsModule } from '../units/units.module';
import { UsersModule } from '../users/users.module';
import { MembersService } from './members.service';
import { MembershipLossesService } from './membership-losses.service';
import { MembershipsController } from './memberships.controller';
import { MembershipsService } from './memberships.service';
import { MovesService } from './moves.service';
import { OwnMembershipController } from './own-membership.controller';
import { OwnMembershipService } from './own-membership.service';
import { PointsBalancesService } from './points-balances.service';

@Module({
  imports: [UnitsModule, UsersModule],
  controllers: [MembershipsController, OwnMembershipController],
  providers: [
    MembersService,
    MembershipLossesService,
    MembershipsService,
    MovesService,
    OwnMembershipService,
    PointsBalancesService,
  ],
  exports: [
    MembersService,
    MembershipsService,
    MovesService,
    OwnMembershipService,
    PointsBalancesService,
  ],
})
export class MembershipsModule {}
