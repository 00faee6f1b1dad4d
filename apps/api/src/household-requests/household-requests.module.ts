import { Module } from '@nestjs/common';
import { ExpectedResidentsModule } from '../expected-residents/expected-residents.module';
import { InvitesModule } from '../invites/invites.module';
import { MembershipsModule } from '../memberships/memberships.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { UsersModule } from '../users/users.module';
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
  providers: [HouseholdRequestErasureService, HouseholdRequestsService],
})
export class HouseholdRequestsModule {}
