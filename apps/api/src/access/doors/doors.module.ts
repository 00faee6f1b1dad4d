import { Module } from '@nestjs/common';
import { DoorsController } from './doors.controller';
import { DoorsService } from './doors.service';

@Module({
  controllers: [DoorsController],
  providers: [DoorsService],
  exports: [DoorsService],
})
export class DoorsModule {}
