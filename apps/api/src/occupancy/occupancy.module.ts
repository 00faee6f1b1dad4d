import { Module } from '@nestjs/common';
import { ExpectedResidentsModule } from './expected-residents/expected-residents.module';
import { HouseholdRequestsModule } from './household-requests/household-requests.module';
import { HouseholdsModule } from './households/households.module';
import { InvitesModule } from './invites/invites.module';
import { OccupancyExportModule } from './personal-data/occupancy-export.module';
import { OccupancyRetentionModule } from './retention/occupancy-retention.module';
import { RosterImportsModule } from './roster-imports/roster-imports.module';

@Module({
  imports: [
    ExpectedResidentsModule,
    HouseholdRequestsModule,
    HouseholdsModule,
    InvitesModule,
    OccupancyExportModule,
    OccupancyRetentionModule,
    RosterImportsModule,
  ],
})
export class OccupancyModule {}
