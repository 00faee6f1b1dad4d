import { Module } from '@nestjs/common';
import { DoorsModule } from '../doors/doors.module';
import { MembershipsModule } from '../memberships/memberships.module';
import { UnitsModule } from '../units/units.module';
import { CommunityMapController } from './community-map.controller';
import { CommunityMapService } from './community-map.service';
import { DirectionsController } from './directions.controller';
import { DirectionsService } from './directions.service';

@Module({
  imports: [DoorsModule, MembershipsModule, UnitsModule],
  controllers: [CommunityMapController, DirectionsController],
  providers: [CommunityMapService, DirectionsService],
  exports: [DirectionsService],
})
export class DirectionsModule {}
