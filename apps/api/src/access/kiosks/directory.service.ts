import { isEntitledToDoor } from '@foyer/contracts/door-access';
import type { DirectoryUnit, KioskDirectory } from '@foyer/contracts/kiosks';
import { Injectable } from '@nestjs/common';
import { CommunitiesService } from '#identity/communities/communities.service';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { DoorsService } from '../doors/doors.service';
import { selectDirectoryUnits, selectResidentAccess } from './directory.repository';
import type { KioskPrincipal } from './kiosk-sockets';
import { isUnitEntitledToDoor } from './unit-access';

@Injectable()
export class DirectoryService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly communities: CommunitiesService,
    private readonly doors: DoorsService,
  ) {}

  async getDirectory(kiosk: KioskPrincipal): Promise<KioskDirectory> {
    const { kioskName, communityId, isKeypadOnly, afterHoursPhone } = kiosk;
    const community = await this.communities.getCommunity(communityId);
    const units = isKeypadOnly ? [] : await this.listCallableUnits(kiosk);
    return {
      kioskName,
      communityId,
      communityName: community.name,
      locale: community.locale,
      isKeypadOnly,
      afterHoursPhone,
      units,
    };
  }

  /**
   * Every unit in the door's audience, so that the directory does not reveal the vacant ones, and
   * each other unit with a resident who may open the door.
   */
  private async listCallableUnits({
    communityId,
    doorId,
  }: KioskPrincipal): Promise<DirectoryUnit[]> {
    const door = await this.doors.getDoor(communityId, doorId);
    const now = this.clock.getNow();
    const units = await selectDirectoryUnits(this.database, communityId, now);
    const isInAudience = (unit: DirectoryUnit): boolean => isUnitEntitledToDoor(unit, door);
    if (units.every(isInAudience)) return units;

    const residents = await selectResidentAccess(this.database, communityId, now);
    const entitledUnitIds = new Set(
      residents.filter((member) => isEntitledToDoor(member, door)).map(({ unitId }) => unitId),
    );
    return units.filter((unit) => isInAudience(unit) || entitledUnitIds.has(unit.id));
  }
}
