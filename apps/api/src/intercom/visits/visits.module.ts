import { Module } from '@nestjs/common';
import { DoorsModule } from '#access/doors/doors.module';
import { KiosksModule } from '#access/kiosks/kiosks.module';
import { AuthModule } from '#identity/auth/auth.module';
import { MembershipsModule } from '#identity/memberships/memberships.module';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { PhotosModule } from '#photos/photos.module';
import { RingingModule } from '../ringing/ringing.module';
import { CallRevocationsService } from './call-revocations.service';
import { CallRingingService } from './call-ringing.service';
import { CallTimeoutsService } from './call-timeouts.service';
import { CallsService } from './calls.service';
import { KioskCallsController } from './kiosk-calls.controller';
import { KioskCallsService } from './kiosk-calls.service';
import { VisitErasureService } from './visit-erasure.service';
import { VisitPhotosService } from './visit-photos.service';

@Module({
  imports: [
    AuthModule,
    DoorsModule,
    KiosksModule,
    MembershipsModule,
    NotificationsModule,
    PhotosModule,
    RingingModule,
  ],
  controllers: [KioskCallsController],
  providers: [
    CallRevocationsService,
    CallRingingService,
    CallTimeoutsService,
    CallsService,
    KioskCallsService,
    VisitErasureService,
    VisitPhotosService,
  ],
  exports: [CallRingingService, CallsService, VisitErasureService, VisitPhotosService],
})
export class VisitsModule {}
