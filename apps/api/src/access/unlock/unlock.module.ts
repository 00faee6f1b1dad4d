import { Module } from '@nestjs/common';
import { AccessEventsModule } from '../access-events/access-events.module';
import { DoorControllersModule } from '../door-controllers/door-controllers.module';
import { DoorsModule } from '../doors/doors.module';
import { KeyLimitsService } from './key-limits.service';
import { RelayReportsGateway } from './relay-reports.gateway';
import { UnlockController } from './unlock.controller';
import { UnlockService } from './unlock.service';

@Module({
  imports: [AccessEventsModule, DoorControllersModule, DoorsModule],
  controllers: [UnlockController],
  providers: [KeyLimitsService, RelayReportsGateway, UnlockService],
  exports: [UnlockService],
})
export class UnlockModule {}
