import { Module } from '@nestjs/common';
import { MembershipsModule } from '#identity/memberships/memberships.module';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { OutboxModule } from '#messaging/outbox/outbox.module';
import { ExpectedResidentsModule } from '../expected-residents/expected-residents.module';
import { HouseholdMovesService } from './household-moves.service';
import { HouseholdsController } from './households.controller';
import { HouseholdsService } from './households.service';
import { MoveNotificationsService } from './move-notifications.service';

@Module({
  imports: [ExpectedResidentsModule, MembershipsModule, NotificationsModule, OutboxModule],
  controllers: [HouseholdsController],
  providers: [HouseholdMovesService, HouseholdsService, MoveNotificationsService],
})
export class HouseholdsModule {}
