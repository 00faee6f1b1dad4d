import type { Directions, UpdateDirectionsInput } from '@foyer/contracts/directions';
import { isEntitledToDoor, type MemberAccess } from '@foyer/contracts/door-access';
import { Injectable } from '@nestjs/common';
import { lockMembership } from '#identity/locks';
import { UnitsService } from '#identity/units/units.service';
import { Database } from '#platform/database/database';
import { requireUnitId } from '#platform/principals/member-requirements';
import type { MemberPrincipal } from '#platform/principals/principals';
import { createDirections } from './create-directions';
import { selectUnitSite, type UnitSite } from './directions.repository';

interface SiteMember extends MemberAccess {
  unitId: string | null;
}

@Injectable()
export class DirectionsService {
  constructor(
    private readonly database: Database,
    private readonly units: UnitsService,
  ) {}

  /** The site of the member's unit, with only the doors that the member may open. */
  async getMemberSite(member: SiteMember): Promise<UnitSite> {
    const site = await selectUnitSite(this.database, requireUnitId(member));
    return { ...site, doors: site.doors.filter((door) => isEntitledToDoor(member, door)) };
  }

  async getDirections(member: SiteMember): Promise<Directions> {
    return createDirections(await this.getMemberSite(member));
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
