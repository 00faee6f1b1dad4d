import { Module } from '@nestjs/common';
import { PhotosModule } from '#photos/photos.module';
import { EntryPhotosController } from './entry-photos.controller';
import { EntryPhotosService } from './entry-photos.service';

@Module({
  imports: [PhotosModule],
  controllers: [EntryPhotosController],
  providers: [EntryPhotosService],
})
export class EntryPhotosModule {}
