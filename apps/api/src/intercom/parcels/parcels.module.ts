import { Module } from '@nestjs/common';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { VisitsModule } from '../visits/visits.module';
import { ParcelErasureService } from './parcel-erasure.service';
import { ParcelsController } from './parcels.controller';
import { ParcelsService } from './parcels.service';

@Module({
  imports: [NotificationsModule, VisitsModule],
  controllers: [ParcelsController],
  providers: [ParcelErasureService, ParcelsService],
})
export class ParcelsModule {}
