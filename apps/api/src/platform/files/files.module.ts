import { Module } from '@nestjs/common';
import { FilesController } from './files.controller';
import { FilesService } from './files.service';
import { SignedUrlsService } from './signed-urls.service';

@Module({
  controllers: [FilesController],
  providers: [FilesService, SignedUrlsService],
  exports: [FilesService, SignedUrlsService],
})
export class FilesModule {}
