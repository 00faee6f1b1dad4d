import { Module } from '@nestjs/common';
import { DoorsModule } from '#access/doors/doors.module';
import { KeysModule } from '#access/keys/keys.module';
import { PinsModule } from '#access/pins/pins.module';
import { UnlockModule } from '#access/unlock/unlock.module';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { VisitsModule } from '../visits/visits.module';
import { PinAlertsService } from './pin-alerts.service';
import { PinEntryController } from './pin-entry.controller';
import { PinEntryService } from './pin-entry.service';
import { PinGuessesService } from './pin-guesses.service';

@Module({
  imports: [DoorsModule, KeysModule, NotificationsModule, PinsModule, UnlockModule, VisitsModule],
  controllers: [PinEntryController],
  providers: [PinAlertsService, PinEntryService, PinGuessesService],
})
export class PinEntriesModule {}
