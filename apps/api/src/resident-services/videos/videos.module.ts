import { Module } from '@nestjs/common';
import { MembershipsModule } from '#identity/memberships/memberships.module';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { FilesModule } from '#platform/files/files.module';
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
