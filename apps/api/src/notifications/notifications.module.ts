import { Module } from '@nestjs/common';
import { MembershipsModule } from '../memberships/memberships.module';
import { NotificationsService } from './notifications.service';

@Module({
  imports: [MembershipsModule],
  providers: [NotificationsService],
  exports: [NotificationsService],
})
export class NotificationsModule {}
