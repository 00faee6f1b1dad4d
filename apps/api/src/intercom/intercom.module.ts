import { Module } from '@nestjs/common';
import { EntryPhotosModule } from './entry-photos/entry-photos.module';
import { IncidentHoldsModule } from './incident-holds/incident-holds.module';
import { ParcelsModule } from './parcels/parcels.module';
import { ParticipantsModule } from './participants/participants.module';
import { IntercomExportModule } from './personal-data/intercom-export.module';
import { PinEntriesModule } from './pin-entries/pin-entries.module';
import { RingingModule } from './ringing/ringing.module';
import { TelephoneModule } from './telephone/telephone.module';
import { VisitsModule } from './visits/visits.module';

@Module({
  imports: [
    EntryPhotosModule,
    IncidentHoldsModule,
    IntercomExportModule,
    ParcelsModule,
    ParticipantsModule,
    PinEntriesModule,
    RingingModule,
    TelephoneModule,
    VisitsModule,
  ],
})
export class IntercomModule {}
