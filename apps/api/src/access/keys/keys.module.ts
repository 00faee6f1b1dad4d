import { Module } from '@nestjs/common';
import { CommunitiesModule } from '#identity/communities/communities.module';
import { MembershipsModule } from '#identity/memberships/memberships.module';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { AccessEventsModule } from '../access-events/access-events.module';
import { DirectionsModule } from '../directions/directions.module';
import { DoorsModule } from '../doors/doors.module';
import { KiosksModule } from '../kiosks/kiosks.module';
import { PinsModule } from '../pins/pins.module';
import { UnlockModule } from '../unlock/unlock.module';
import { ActiveKeysController } from './active-keys.controller';
import { ActiveKeysService } from './active-keys.service';
import { KeyErasureService } from './key-erasure.service';
import { KeyHolderController } from './key-holder.controller';
import { KeyHolderService } from './key-holder.service';
import { KeyLifecycleService } from './key-lifecycle.service';
import { KeyLinksService } from './key-links.service';
import { KeyLossesService } from './key-losses.service';
import { KeyNotificationsService } from './key-notifications.service';
import { KeyOutcomesService } from './key-outcomes.service';
import { KeyOveruseService } from './key-overuse.service';
import { KeyPinsService } from './key-pins.service';
import { KeyRemindersService } from './key-reminders.service';
import { KeyUnlockService } from './key-unlock.service';
import { KeysController } from './keys.controller';
import { KeysService } from './keys.service';

@Module({
  imports: [
    AccessEventsModule,
    CommunitiesModule,
    DirectionsModule,
    DoorsModule,
    KiosksModule,
    MembershipsModule,
    NotificationsModule,
    PinsModule,
    UnlockModule,
  ],
  controllers: [ActiveKeysController, KeyHolderController, KeysController],
  providers: [
    ActiveKeysService,
    KeyErasureService,
    KeyHolderService,
    KeyLifecycleService,
    KeyLinksService,
    KeyLossesService,
    KeyNotificationsService,
    KeyOutcomesService,
    KeyOveruseService,
    KeyPinsService,
    KeyRemindersService,
    KeyUnlockService,
    KeysService,
  ],
  exports: [KeyLifecycleService, KeyPinsService, KeyUnlockService],
})
export class KeysModule {}
