import { Module } from '@nestjs/common';
import { BuildingsModule } from '#identity/buildings/buildings.module';
import { UnitsModule } from '#identity/units/units.module';
import { DoorsModule } from '../doors/doors.module';
import { CommunityMapController } from './community-map.controller';
import { CommunityMapService } from './community-map.service';
import { DirectionsController } from './directions.controller';
import { DirectionsService } from './directions.service';

@Module({
  imports: [BuildingsModule, DoorsModule, UnitsModule],
  controllers: [CommunityMapController, DirectionsController],
  providers: [CommunityMapService, DirectionsService],
  exports: [DirectionsService],
})
export class DirectionsModule {}
