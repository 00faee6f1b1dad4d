import { Module } from '@nestjs/common';
import { PointsModule } from '../points/points.module';
import { EventCheckInsController } from './event-check-ins.controller';
import { EventCheckInsService } from './event-check-ins.service';

@Module({
  imports: [PointsModule],
  controllers: [EventCheckInsController],
  providers: [EventCheckInsService],
})
export class EventCheckInsModule {}
