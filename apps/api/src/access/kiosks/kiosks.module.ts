import { Module } from '@nestjs/common';
import { CommunitiesModule } from '#identity/communities/communities.module';
import { DoorsModule } from '../doors/doors.module';
import { PairingModule } from '../pairing/pairing.module';
import { DirectoryService } from './directory.service';
import { KioskDevicesController } from './kiosk-devices.controller';
import { KioskDevicesService } from './kiosk-devices.service';
import { KioskSockets } from './kiosk-sockets';
import { KiosksController } from './kiosks.controller';
import { KiosksGateway } from './kiosks.gateway';
import { KiosksService } from './kiosks.service';

@Module({
  imports: [CommunitiesModule, DoorsModule, PairingModule],
  controllers: [KiosksController, KioskDevicesController],
  providers: [DirectoryService, KioskDevicesService, KioskSockets, KiosksGateway, KiosksService],
  exports: [KioskDevicesService, KioskSockets, KiosksService],
})
export class KiosksModule {}
