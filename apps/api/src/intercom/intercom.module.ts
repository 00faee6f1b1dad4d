import { Module } from '@nestjs/common';
import { EntryPhotosModule } from './entry-photos/entry-photos.module';
import { VisitsModule } from './visits/visits.module';

@Module({ imports: [EntryPhotosModule, VisitsModule] })
export class IntercomModule {}
