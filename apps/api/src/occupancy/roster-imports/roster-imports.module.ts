import { Module } from '@nestjs/common';
import { ApiKeysModule } from '#identity/api-keys/api-keys.module';
import { BuildingsModule } from '#identity/buildings/buildings.module';
import { MembershipsModule } from '#identity/memberships/memberships.module';
import { UnitDeletionModule } from '#identity/units/unit-deletion.module';
import { UnitsModule } from '#identity/units/units.module';
import { NotificationsModule } from '#messaging/notifications/notifications.module';
import { ExpectedResidentsModule } from '../expected-residents/expected-residents.module';
import { InvitesModule } from '../invites/invites.module';
import { RosterComparisonService } from './comparison/roster-comparison.service';
import { ProposalAlertsService } from './proposals/proposal-alerts.service';
import { RosterProposalsController } from './proposals/roster-proposals.controller';
import { RosterProposalsService } from './proposals/roster-proposals.service';
import { RosterChangesService } from './roster-changes.service';
import { RosterHistoryService } from './roster-history.service';
import { RosterImportsController } from './roster-imports.controller';
import { RosterImportsService } from './roster-imports.service';
import { RosterParserService } from './roster-parser.service';

@Module({
  imports: [
    ApiKeysModule,
    BuildingsModule,
    ExpectedResidentsModule,
    InvitesModule,
    MembershipsModule,
    NotificationsModule,
    UnitDeletionModule,
    UnitsModule,
  ],
  controllers: [RosterImportsController, RosterProposalsController],
  providers: [
    ProposalAlertsService,
    RosterChangesService,
    RosterComparisonService,
    RosterHistoryService,
    RosterImportsService,
    RosterParserService,
    RosterProposalsService,
  ],
})
export class RosterImportsModule {}
