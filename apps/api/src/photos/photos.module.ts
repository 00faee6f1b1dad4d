import { Module } from '@nestjs/common';
import { FilesModule } from '#platform/files/files.module';
import { PhotoErasureService } from './photo-erasure.service';
import { PhotosController } from './photos.controller';
import { PhotosService } from './photos.service';
import { PicturesService } from './pictures.service';

@Module({
  imports: [FilesModule],
  controllers: [PhotosController],
  providers: [PhotoErasureService, PhotosService, PicturesService],
  exports: [PhotoErasureService, PhotosService, PicturesService],
})
export class PhotosModule {}
