import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module';
import { UsersModule } from '../users/users.module';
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
