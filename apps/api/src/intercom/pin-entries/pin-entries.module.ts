import { Module } from '@nestjs/common';
import { KeysModule } from '#access/keys/keys.module';
import { UnlockModule } from '#access/unlock/unlock.module';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { VisitsModule } from '../visits/visits.module';
import { PinEntryController } from './pin-entry.controller';
import { PinEntryService } from './pin-entry.service';
import { PinGuessesService } from './pin-guesses.service';

@Module({
  imports: [KeysModule, NotificationsModule, UnlockModule, VisitsModule],
  controllers: [PinEntryController],
  providers: [PinEntryService, PinGuessesService],
})
export class PinEntriesModule {}
