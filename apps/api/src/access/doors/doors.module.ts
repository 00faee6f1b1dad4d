import { Module } from '@nestjs/common';
import { BuildingsModule } from '#identity/buildings/buildings.module';
import { DoorLossesService } from './door-losses.service';
import { DoorModesController } from './door-modes.controller';
import { DoorModesService } from './door-modes.service';
import { DoorNoticeController } from './door-notice.controller';
import { DoorsController } from './doors.controller';
import { DoorsService } from './doors.service';

@Module({
  imports: [BuildingsModule],
  providers: [DoorLossesService, DoorsService, DoorModesService],
  controllers: [DoorsController, DoorModesController, DoorNoticeController],
  exports: [DoorsService],
})
export class DoorsModule {}
