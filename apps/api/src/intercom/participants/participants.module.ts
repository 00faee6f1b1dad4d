import { Module } from '@nestjs/common';
import { AccessEventsModule } from '#access/access-events/access-events.module';
import { DoorsModule } from '#access/doors/doors.module';
import { KiosksModule } from '#access/kiosks/kiosks.module';
import { UnlockModule } from '#access/unlock/unlock.module';
import { RingingModule } from '../ringing/ringing.module';
import { VisitsModule } from '../visits/visits.module';
import { CallActionsService } from './call-actions.service';
import { AppCallGateway, KioskCallGateway, TokenCallGateway } from './call-events.gateways';
import { CallSignalsService } from './call-signals.service';
import { CallTokensService } from './call-tokens.service';
import { CallUnlockService } from './call-unlock.service';
import { LinkRingChannel } from './link-ring-channel';
import { MemberCallsController } from './member-calls.controller';
import { MemberCallsService } from './member-calls.service';
import { TokenCallController } from './token-call.controller';

@Module({
  imports: [
    AccessEventsModule,
    DoorsModule,
    KiosksModule,
    RingingModule,
    UnlockModule,
    VisitsModule,
  ],
  controllers: [MemberCallsController, TokenCallController],
  providers: [
    AppCallGateway,
    CallActionsService,
    CallSignalsService,
    CallTokensService,
    CallUnlockService,
    KioskCallGateway,
    LinkRingChannel,
    MemberCallsService,
    TokenCallGateway,
  ],
  exports: [CallTokensService],
})
export class ParticipantsModule {}
