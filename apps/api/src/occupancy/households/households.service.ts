import type { Page } from '@foyer/contracts/common';
import type {
  Household,
  HouseholdQuery,
  HouseholdSummary,
  Manager,
} from '@foyer/contracts/households';
import { Injectable } from '@nestjs/common';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import { createNotFoundError } from '#platform/errors/api-error';
import * as repository from './households.repository';

/** Management's view of who belongs to a community. */
@Injectable()
export class HouseholdsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listHouseholds(
    communityId: string,
    query: HouseholdQuery,
  ): Promise<Page<HouseholdSummary>> {
    const scope = { communityId, now: this.clock.getNow() };
    return createPage(await repository.selectHouseholdPage(this.database, scope, query), {
      limit: query.limit,
      getSortKey: (unit) => [unit.building, unit.label],
      toItem: (unit) => unit,
    });
  }

  async getHousehold(communityId: string, unitId: string): Promise<Household> {
    const filter = { communityId, unitId, now: this.clock.getNow() };
    const household = await repository.findHousehold(this.database, filter);
    if (!household) throw createNotFoundError('unit');
    return household;
  }

  listManagers(communityId: string): Promise<Manager[]> {
    return repository.selectManagers(this.database, communityId);
  }
}
