import { Module } from '@nestjs/common';
import { AccessEventsModule } from '#access/access-events/access-events.module';
import { PhotosModule } from '#photos/photos.module';
import { HoldArchiveService } from './hold-archive.service';
import { IncidentHoldsController } from './incident-holds.controller';
import { IncidentHoldsService } from './incident-holds.service';

@Module({
  imports: [AccessEventsModule, PhotosModule],
  controllers: [IncidentHoldsController],
  providers: [HoldArchiveService, IncidentHoldsService],
})
export class IncidentHoldsModule {}
