import { Module } from '@nestjs/common';
import { CommunitiesModule } from '../communities/communities.module';
import { ExpectedResidentsModule } from '../expected-residents/expected-residents.module';
import { MembershipsModule } from '../memberships/memberships.module';
import { UnitsModule } from '../units/units.module';
import { RosterImportsController } from './roster-imports.controller';
import { RosterImportsService } from './roster-imports.service';
import { RosterParserService } from './roster-parser.service';

@Module({
  imports: [CommunitiesModule, ExpectedResidentsModule, MembershipsModule, UnitsModule],
  controllers: [RosterImportsController],
  providers: [RosterImportsService, RosterParserService],
})
export class RosterImportsModule {}
