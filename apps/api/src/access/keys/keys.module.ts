import { Module } from '@nestjs/common';
import { CommunitiesModule } from '#identity/communities/communities.module';
import { MembershipsModule } from '#identity/memberships/memberships.module';
import { UsersModule } from '#identity/users/users.module';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { AccessEventsModule } from '../access-events/access-events.module';
import { DirectionsModule } from '../directions/directions.module';
import { DoorsModule } from '../doors/doors.module';
import { UnlockModule } from '../unlock/unlock.module';
import { CommunityKeysController } from './community-keys.controller';
import { KeyErasureService } from './key-erasure.service';
import { KeyHolderController } from './key-holder.controller';
import { KeyHolderService } from './key-holder.service';
import { KeyLinksService } from './key-links.service';
import { KeyLossesService } from './key-losses.service';
import { KeyOutcomesService } from './key-outcomes.service';
import { KeyPinsService } from './key-pins.service';
import { KeyUnlockService } from './key-unlock.service';
import { KeysController } from './keys.controller';
import { KeysService } from './keys.service';

@Module({
  imports: [
    AccessEventsModule,
    CommunitiesModule,
    DirectionsModule,
    DoorsModule,
    MembershipsModule,
    NotificationsModule,
    UnlockModule,
    UsersModule,
  ],
  controllers: [CommunityKeysController, KeyHolderController, KeysController],
  providers: [
    KeyErasureService,
    KeyHolderService,
    KeyLinksService,
    KeyLossesService,
    KeyOutcomesService,
    KeyPinsService,
    KeyUnlockService,
    KeysService,
  ],
  exports: [KeyPinsService, KeyUnlockService],
})
export class KeysModule {}
