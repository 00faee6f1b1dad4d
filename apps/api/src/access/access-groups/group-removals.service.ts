import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import type { AccessGroupRow } from '#identity/memberships/access-groups.tables';
import {
  AccessLossesService,
  type AccessLossKind,
} from '#platform/access-losses/access-losses.service';
import { Database, type Transaction } from '#platform/database/database';
import { TransactionalEvent } from '#platform/database/transactional-event';
import * as repository from './access-groups.repository';

type ReducedAccess = { communityId: string } & ({ membershipId: string } | { doorId: string });

const groupReferenceSchema = z.object({ communityId: z.string(), groupId: z.string() });
type GroupReference = z.infer<typeof groupReferenceSchema>;

const MEMBER_REMOVAL: AccessLossKind<GroupReference & { membershipId: string }> = {
  name: 'group_member_removed',
  payloadSchema: groupReferenceSchema.extend({ membershipId: z.string() }),
};

const DOOR_REMOVAL: AccessLossKind<GroupReference & { doorIds: string[] }> = {
  name: 'group_doors_removed',
  payloadSchema: groupReferenceSchema.extend({ doorIds: z.array(z.string()) }),
};

/** Every way in which people lose a group's door. Each is applied again after a restore. */
@Injectable()
export class GroupRemovalsService implements OnModuleInit {
  /** A member left a group, or a door was taken out of one. */
  readonly accessReduced = new TransactionalEvent<ReducedAccess>();

  constructor(
    private readonly database: Database,
    private readonly accessLosses: AccessLossesService,
  ) {}

  onModuleInit(): void {
    this.accessLosses.registerHandler(MEMBER_REMOVAL, (loss) =>
      this.reapplyLoss(loss, (transaction, group) =>
        this.removeMember(transaction, group, loss.membershipId),
      ),
    );
    this.accessLosses.registerHandler(DOOR_REMOVAL, (loss) =>
      this.reapplyLoss(loss, (transaction, group) =>
        this.removeDoors(transaction, group, loss.doorIds),
      ),
    );
  }

  async removeMember(
    transaction: Transaction,
    lockedGroup: AccessGroupRow,
    membershipId: string,
  ): Promise<void> {
    const { id: groupId, communityId } = lockedGroup;
    await repository.deleteMember(transaction, membershipId, groupId);
    await this.accessLosses.recordLoss(transaction, MEMBER_REMOVAL, {
      communityId,
      groupId,
      membershipId,
    });
    await this.accessReduced.runHandlers(transaction, { communityId, membershipId });
  }

  async removeDoors(
    transaction: Transaction,
    lockedGroup: AccessGroupRow,
    doorIds: string[],
  ): Promise<void> {
    if (doorIds.length === 0) return;
    const { id: groupId, communityId } = lockedGroup;
    const remainingIds = lockedGroup.doorIds.filter((doorId) => !doorIds.includes(doorId));
    await repository.updateGroup(transaction, { ...lockedGroup, doorIds: remainingIds });
    await this.accessLosses.recordLoss(transaction, DOOR_REMOVAL, {
      communityId,
      groupId,
      doorIds,
    });
    for (const doorId of doorIds) {
      await this.accessReduced.runHandlers(transaction, { communityId, doorId });
    }
  }

  private reapplyLoss(
    { communityId, groupId }: GroupReference,
    removeAccess: (transaction: Transaction, lockedGroup: AccessGroupRow) => Promise<void>,
  ): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const group = await repository.lockGroup(transaction, communityId, groupId);
      if (group) await removeAccess(transaction, group);
    });
  }
}
