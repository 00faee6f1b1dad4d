import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module';
import { MembershipsModule } from '../memberships/memberships.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { TranscodingService } from './transcoding.service';
import { VideoFilesService } from './video-files.service';
import { VideosController } from './videos.controller';
import { VideosService } from './videos.service';

@Module({
  imports: [FilesModule, MembershipsModule, NotificationsModule],
  controllers: [VideosController],
  providers: [TranscodingService, VideoFilesService, VideosService],
})
export class VideosModule {}
