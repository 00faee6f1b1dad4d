import type { Directions, UpdateDirectionsInput } from '@foyer/contracts/directions';
import { canOpenDoor, type DoorAccessSubject } from '@foyer/contracts/door-access';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { createForbiddenError } from '../http/api-error';
import { UnitsService } from '../units/units.service';
import { createDirections } from './create-directions';
import { selectUnitSite, type UnitSite } from './directions.repository';

interface SiteMember extends DoorAccessSubject {
  unitId: string | null;
}

function getUnitId({ unitId }: SiteMember): string {
  if (!unitId) throw createForbiddenError('unit_required', 'Only residents of a unit can do this');
  return unitId;
}

@Injectable()
export class DirectionsService {
  constructor(
    private readonly database: Database,
    private readonly units: UnitsService,
  ) {}

  /** The site of the member's unit, with only the doors that the member may open. */
  async getMemberSite(member: SiteMember): Promise<UnitSite> {
    const site = await selectUnitSite(this.database, getUnitId(member));
    return { ...site, doors: site.doors.filter((door) => canOpenDoor(member, door)) };
  }

  async getDirections(member: SiteMember): Promise<Directions> {
    return createDirections(await this.getMemberSite(member));
  }

  async updateDirections(
    member: SiteMember & { membershipId: string },
    input: UpdateDirectionsInput,
  ): Promise<Directions> {
    await this.units.updateUnit(member.communityId, getUnitId(member), input, member.membershipId);
    return this.getDirections(member);
  }
}
