import type { RosterOptions } from '@foyer/contracts/roster-imports';
import { Injectable } from '@nestjs/common';
import { BuildingsService } from '#identity/buildings/buildings.service';
import { selectCommunity } from '#identity/communities/communities.repository';
import { UnitsService } from '#identity/units/units.service';
import { KnownResidentsService } from '#occupancy/expected-residents/known-residents.service';
import { Clock } from '#platform/adapters/clock';
import type { Executor } from '#platform/database/database';
import type { ParsedRoster } from '../parsing/parse-roster';
import { CommunityRoster } from './community-roster';
import { compareRoster, type RosterComparison } from './compare-roster';
import { selectCurrentResidents } from './current-residents.repository';

@Injectable()
export class RosterComparisonService {
  constructor(
    private readonly buildings: BuildingsService,
    private readonly clock: Clock,
    private readonly knownResidents: KnownResidentsService,
    private readonly units: UnitsService,
  ) {}

  async compareWithCommunity(
    executor: Executor,
    communityId: string,
    roster: ParsedRoster,
    options: RosterOptions,
  ): Promise<RosterComparison> {
    const now = this.clock.getNow();
    const { timezone: timeZone } = await selectCommunity(executor, communityId);
    const community = new CommunityRoster(
      { now, timeZone },
      await this.units.listUnitNames(executor, communityId),
      await selectCurrentResidents(executor, communityId, now),
      await this.buildings.loadAliases(executor, communityId),
      await this.knownResidents.loadStatusLookup(executor, communityId),
    );
    return compareRoster(roster, community, options);
  }
}
