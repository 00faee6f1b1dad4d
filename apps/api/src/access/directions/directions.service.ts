import type { Directions, UpdateDirectionsInput } from '@foyer/contracts/directions';
import { isEntitledToDoor } from '@foyer/contracts/door-access';
import { Injectable } from '@nestjs/common';
import { lockMembership } from '#identity/locks';
import { UnitsService } from '#identity/units/units.service';
import { Database } from '#platform/database/database';
import { requireUnitId } from '#platform/principals/member-requirements';
import type { MemberPrincipal } from '#platform/principals/principals';
import { createDirections } from './create-directions';
import { selectUnitSite, type UnitSite } from './directions.repository';

@Injectable()
export class DirectionsService {
  constructor(
    private readonly database: Database,
    private readonly units: UnitsService,
  ) {}

  getUnitSite(unitId: string): Promise<UnitSite> {
    return selectUnitSite(this.database, unitId);
  }

  async getDirections(member: MemberPrincipal): Promise<Directions> {
    const site = await this.getUnitSite(requireUnitId(member));
    const doors = site.doors.filter((door) => isEntitledToDoor(member, door));
    return createDirections({ ...site, doors });
  }

  async updateDirections(
    member: MemberPrincipal,
    input: UpdateDirectionsInput,
  ): Promise<Directions> {
    const author = { ...member, unitId: requireUnitId(member) };
    await this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, member);
      await this.units.saveResidentDirections(transaction, author, input.directionsText);
    });
    return this.getDirections(member);
  }
}
