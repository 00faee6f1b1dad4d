import { Module } from '@nestjs/common';
import { MembershipsModule } from '#identity/memberships/memberships.module';
import { UsersModule } from '#identity/users/users.module';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { ExpectedResidentsModule } from '../expected-residents/expected-residents.module';
import { InvitesModule } from '../invites/invites.module';
import { HouseholdDecisionsService } from './household-decisions.service';
import { HouseholdRequestErasureService } from './household-request-erasure.service';
import { HouseholdRequestsController } from './household-requests.controller';
import { HouseholdRequestsService } from './household-requests.service';

@Module({
  imports: [
    ExpectedResidentsModule,
    InvitesModule,
    MembershipsModule,
    NotificationsModule,
    UsersModule,
  ],
  controllers: [HouseholdRequestsController],
  providers: [HouseholdDecisionsService, HouseholdRequestErasureService, HouseholdRequestsService],
})
export class HouseholdRequestsModule {}
