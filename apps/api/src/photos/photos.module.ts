import { Module } from '@nestjs/common';
import { UsersModule } from '#identity/users/users.module';
import { FilesModule } from '#platform/files/files.module';
import { PhotoErasureService } from './photo-erasure.service';
import { PhotosController } from './photos.controller';
import { PhotosService } from './photos.service';

@Module({
  imports: [FilesModule, UsersModule],
  controllers: [PhotosController],
  providers: [PhotoErasureService, PhotosService],
  exports: [PhotosService],
})
export class PhotosModule {}
