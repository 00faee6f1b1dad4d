import type { Directions, UpdateDirectionsInput } from '@foyer/contracts/directions';
import { isEntitledToDoor } from '@foyer/contracts/door-access';
import { Injectable } from '@nestjs/common';
import { lockMembership } from '#identity/locks';
import { UnitsService } from '#identity/units/units.service';
import { Database } from '#platform/database/database';
import { createNotFoundError } from '#platform/errors/api-error';
import { requireUnitId } from '#platform/principals/member-requirements';
import type { MemberPrincipal } from '#platform/principals/principals';
import { createDirections } from './create-directions';
import { type Site, type SiteKey, selectSite } from './directions.repository';

@Injectable()
export class DirectionsService {
  constructor(
    private readonly database: Database,
    private readonly units: UnitsService,
  ) {}

  getSite(siteKey: SiteKey): Promise<Site> {
    return selectSite(this.database.entryPath, siteKey);
  }

  async getDirections(member: MemberPrincipal): Promise<Directions> {
    const site = await this.getSite(member);
    const doors = site.doors.filter((door) => isEntitledToDoor(member, door));
    const directions = createDirections(site, doors);
    if (!directions) throw createNotFoundError('unit');
    return directions;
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
