import { Module } from '@nestjs/common';
import { BuildingsModule } from '#identity/buildings/buildings.module';
import { DoorsController } from './doors.controller';
import { DoorsService } from './doors.service';

@Module({
  imports: [BuildingsModule],
  controllers: [DoorsController],
  providers: [DoorsService],
  exports: [DoorsService],
})
export class DoorsModule {}
