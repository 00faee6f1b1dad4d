import { Module } from '@nestjs/common';
import { CommunitiesModule } from '#identity/communities/communities.module';
import { UnitsModule } from '#identity/units/units.module';
import { ExpectedResidentsModule } from '../expected-residents/expected-residents.module';
import { RosterImportsController } from './roster-imports.controller';
import { RosterImportsService } from './roster-imports.service';
import { RosterParserService } from './roster-parser.service';

@Module({
  imports: [CommunitiesModule, ExpectedResidentsModule, UnitsModule],
  controllers: [RosterImportsController],
  providers: [RosterImportsService, RosterParserService],
})
export class RosterImportsModule {}
