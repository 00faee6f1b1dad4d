import { decideAccess } from '@foyer/contracts/access-decision';
import type {
  AccessHolder,
  AccessHolderQuery,
  DoorEntitlement,
} from '@foyer/contracts/access-groups';
import { type CountedPage } from '@foyer/contracts/common';
import { isEntitledToDoor } from '@foyer/contracts/door-access';
import { SOURCE_LOCALE } from '@foyer/contracts/locales';
import { renderMessage } from '@foyer/contracts/messages';
import { isStaffRole } from '@foyer/contracts/users';
import { Injectable } from '@nestjs/common';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { addTotalCount, createPage } from '#platform/database/pagination';
import { createNotFoundError } from '#platform/errors/api-error';
import { getI18n } from '#platform/languages/catalogs';
import { selectDoors } from '../doors/doors.repository';
import * as repository from './access-holders.repository';

/** Tells managers who holds access, to which doors and why. */
@Injectable()
export class AccessHoldersService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listHolders(
    communityId: string,
    query: AccessHolderQuery,
  ): Promise<CountedPage<AccessHolder>> {
    const page = createPage(await repository.selectHolderPage(this.database, communityId, query), {
      limit: query.limit,
      getSortKey: (holder) => [holder.displayName, holder.id],
      toItem: (holder) => holder,
    });
    return addTotalCount(page, query, () =>
      repository.countHolders(this.database, communityId, query),
    );
  }

  async listEntitlements(communityId: string, membershipId: string): Promise<DoorEntitlement[]> {
    const member = await repository.findMemberAccess(this.database, communityId, membershipId);
    if (!member) throw createNotFoundError('person');
    const groups = await repository.selectMemberGroups(this.database, membershipId);
    const doors = await selectDoors(this.database, communityId);
    const now = this.clock.getNow();
    const i18n = getI18n(SOURCE_LOCALE);

    return doors
      .filter((door) => isEntitledToDoor(member, door))
      .map((door) => {
        const { denial } = decideAccess({ subject: { kind: 'member', member }, door, now });
        const isEntitledWithoutGroups = isEntitledToDoor({ ...member, groupDoorIds: [] }, door);
        return {
          ...door,
          isByRole: isEntitledWithoutGroups && isStaffRole(member.role),
          isByAudience: isEntitledWithoutGroups && !isStaffRole(member.role),
          groupNames: groups
            .filter(({ doorIds }) => doorIds.includes(door.id))
            .map(({ name }) => name),
          denial: denial && { code: denial.code, reason: renderMessage(i18n, denial.reason) },
        };
      });
  }
}
