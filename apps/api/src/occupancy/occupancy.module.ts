import { Module } from '@nestjs/common';
import { ExpectedResidentsModule } from './expected-residents/expected-residents.module';
import { HouseholdRequestsModule } from './household-requests/household-requests.module';
import { HouseholdsModule } from './households/households.module';
import { InvitesModule } from './invites/invites.module';
import { RosterImportsModule } from './roster-imports/roster-imports.module';

@Module({
  imports: [
    ExpectedResidentsModule,
    HouseholdRequestsModule,
    HouseholdsModule,
    InvitesModule,
    RosterImportsModule,
  ],
})
export class OccupancyModule {}
