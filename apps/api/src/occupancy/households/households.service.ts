import { type CountedPage } from '@foyer/contracts/common';
import type {
  ExpectedResident,
  Household,
  HouseholdQuery,
  HouseholdSummary,
  Manager,
  Member,
} from '@foyer/contracts/households';
import { Injectable } from '@nestjs/common';
import { formatPeriod } from '#identity/memberships/period-fields';
import { getUnit } from '#identity/units/get-unit';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { addTotalCount, createPage } from '#platform/database/pagination';
import { selectInvitableResidents } from '../expected-residents/expected-residents.repository';
import { countHouseholdUnits, selectHouseholdUnitPage } from './household-units.repository';
import * as repository from './households.repository';

type ResidentSummary = HouseholdSummary['residents'][number] & { unitId: string | null };

export function toMember(row: repository.MemberRow): Member {
  return { ...row, ...formatPeriod(row), joinedAt: row.joinedAt.toISOString() };
}

function toExpectedResident(row: repository.ListedRow): ExpectedResident & { unitId: string } {
  return { ...row, ...formatPeriod(row) };
}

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
  ): Promise<CountedPage<HouseholdSummary>> {
    const units = await selectHouseholdUnitPage(this.database, communityId, query);
    const unitIds = units.map(({ id }) => id);
    const residents = await this.listResidentSummaries(communityId, unitIds);
    const page = createPage(units, {
      limit: query.limit,
      getSortKey: (unit) => [unit.building, unit.label],
      toItem: (unit) => ({
        ...unit,
        residents: residents.filter(({ unitId }) => unitId === unit.id),
      }),
    });
    return addTotalCount(page, query, () => countHouseholdUnits(this.database, communityId, query));
  }

  async getHousehold(communityId: string, unitId: string): Promise<Household> {
    const unit = await getUnit(this.database, communityId, unitId);
    const scope = { communityId, now: this.clock.getNow() };
    const members = await repository.selectUnitMembers(this.database, [unitId], scope.now);
    const moveOuts = await repository.selectMoveOuts(this.database, unitId, scope.now);
    const listedRows = await repository.selectExpectedResidents(this.database, scope, [unitId]);
    const invitableResidents = await selectInvitableResidents(this.database, [unitId]);
    return {
      unit,
      members: members.map((row) => ({
        ...toMember(row),
        listing: invitableResidents.find(({ membershipId }) => membershipId === row.id) ?? null,
      })),
      expectedResidents: listedRows.map(toExpectedResident),
      moveOuts: moveOuts.map((row) => ({ ...row, endedAt: row.endedAt.toISOString() })),
    };
  }

  async listManagers(communityId: string): Promise<Manager[]> {
    const rows = await repository.selectManagers(this.database, communityId, this.clock.getNow());
    return rows.map((row) => ({
      ...toMember(row),
      unit: row.unit,
      hasAuthenticator: row.hasAuthenticator,
    }));
  }

  /** Lists members and then expected residents, each by name. */
  private async listResidentSummaries(
    communityId: string,
    unitIds: string[],
  ): Promise<ResidentSummary[]> {
    const scope = { communityId, now: this.clock.getNow() };
    const members = await repository.selectUnitMembers(this.database, unitIds, scope.now);
    const expectedResidents = await repository.selectExpectedResidents(
      this.database,
      scope,
      unitIds,
    );
    const joinedResidents = members
      .toSorted((first, second) => first.displayName.localeCompare(second.displayName))
      .map(
        (member): ResidentSummary => ({
          ...member,
          ...formatPeriod(member),
          status: member.hasAccount ? 'joined' : 'no_account',
        }),
      );
    return [...joinedResidents, ...expectedResidents.map(toExpectedResident)];
  }
}
