import { Module } from '@nestjs/common';
import { AccessEventsModule } from '../access-events/access-events.module';
import { DoorsModule } from '../doors/doors.module';
import { PairingModule } from '../pairing/pairing.module';
import { ControllerSockets } from './controller-sockets';
import { DoorControllersController } from './door-controllers.controller';
import { DoorControllersGateway } from './door-controllers.gateway';
import { DoorControllersService } from './door-controllers.service';
import { DoorReportsGateway } from './door-reports.gateway';
import { DoorReportsService } from './door-reports.service';

@Module({
  imports: [AccessEventsModule, DoorsModule, PairingModule],
  controllers: [DoorControllersController],
  providers: [
    DoorControllersGateway,
    DoorControllersService,
    DoorReportsGateway,
    DoorReportsService,
    ControllerSockets,
  ],
  exports: [DoorControllersService, ControllerSockets],
})
export class DoorControllersModule {}
