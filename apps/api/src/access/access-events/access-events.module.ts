import { Module } from '@nestjs/common';
import { CommunitiesModule } from '#identity/communities/communities.module';
import { AccessEventsService } from './access-events.service';
import { AccessLogController } from './access-log.controller';
import { AccessLogService } from './access-log.service';
import { EventErasureService } from './event-erasure.service';

@Module({
  imports: [CommunitiesModule],
  controllers: [AccessLogController],
  providers: [AccessEventsService, AccessLogService, EventErasureService],
  exports: [AccessEventsService, AccessLogService],
})
export class AccessEventsModule {}
