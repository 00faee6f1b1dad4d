import { Module } from '@nestjs/common';
import { AccessEventsModule } from '#access/access-events/access-events.module';
import { DoorsModule } from '#access/doors/doors.module';
import { KeysModule } from '#access/keys/keys.module';
import { KiosksModule } from '#access/kiosks/kiosks.module';
import { UnlockModule } from '#access/unlock/unlock.module';
import { AuthModule } from '#identity/auth/auth.module';
import { MembershipsModule } from '#identity/memberships/memberships.module';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { PhotosModule } from '#photos/photos.module';
import { CallRevocationsService } from './call-revocations.service';
import { KioskSignalsGateway, ResidentSignalsGateway } from './call-signals.gateways';
import { CallSignalsService } from './call-signals.service';
import { CallTimeoutsService } from './call-timeouts.service';
import { CallUnlockService } from './call-unlock.service';
import { CallsService } from './calls.service';
import { KioskCallsController } from './kiosk-calls.controller';
import { KioskCallsService } from './kiosk-calls.service';
import { PinEntryController } from './pin-entry.controller';
import { PinEntryService } from './pin-entry.service';
import { PinFailuresService } from './pin-failures.service';
import { ResidentCallsController } from './resident-calls.controller';
import { ResidentCallsService } from './resident-calls.service';
import { VisitPhotosService } from './visit-photos.service';

@Module({
  imports: [
    AccessEventsModule,
    AuthModule,
    DoorsModule,
    KeysModule,
    KiosksModule,
    MembershipsModule,
    NotificationsModule,
    PhotosModule,
    UnlockModule,
  ],
  controllers: [KioskCallsController, PinEntryController, ResidentCallsController],
  providers: [
    CallRevocationsService,
    CallSignalsService,
    CallTimeoutsService,
    CallUnlockService,
    CallsService,
    KioskCallsService,
    KioskSignalsGateway,
    PinEntryService,
    PinFailuresService,
    ResidentCallsService,
    ResidentSignalsGateway,
    VisitPhotosService,
  ],
})
export class VisitsModule {}
