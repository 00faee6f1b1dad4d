import { idSchema } from '@foyer/contracts/common';
import { isEntitledToDoor } from '@foyer/contracts/door-access';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { SessionsService } from '#identity/auth/sessions.service';
import { MembershipsService } from '#identity/memberships/memberships.service';
import {
  AccessLossesService,
  type AccessLossKind,
} from '#platform/access-losses/access-losses.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { ControllerSockets } from '../door-controllers/controller-sockets';
import { selectDoors } from '../doors/doors.repository';
import { upsertRevocations } from './ble-controllers.repository';
import { selectMemberDoors, selectUserDoors } from './ble-grants.repository';
import { createRevocation, type RevocationTarget } from './serial-numbers';

/** Reapplying a move-out revokes nothing if the membership itself is newer than the backup. */
const ENDED_HOLDER: AccessLossKind<{ communityId: string; holderId: string }> = {
  name: 'ble_holder_revoked',
  payloadSchema: z.object({ communityId: idSchema, holderId: idSchema }),
};

/**
 * Stores revocations. It also revokes a session or a membership under its own id, which covers the
 * grants that a database lacks after it was restored from a backup.
 */
@Injectable()
export class BleRevocationsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accessLosses: AccessLossesService,
    private readonly controllerSockets: ControllerSockets,
    private readonly memberships: MembershipsService,
    private readonly sessions: SessionsService,
  ) {}

  onModuleInit(): void {
    this.sessions.sessionRevoked.addHandler(async (transaction, { sessionId, userId }) =>
      this.revokeHolder(transaction, sessionId, await selectUserDoors(transaction, userId)),
    );
    const { membershipEnded, roleChanged, unitChanged } = this.memberships;
    for (const event of [membershipEnded, roleChanged, unitChanged]) {
      event.addHandler((transaction, { id }) => this.revokeLostDoors(transaction, id));
    }
    membershipEnded.addHandler((transaction, { id, communityId }) =>
      this.accessLosses.recordLoss(transaction, ENDED_HOLDER, { communityId, holderId: id }),
    );
    this.accessLosses.registerHandler(ENDED_HOLDER, ({ communityId, holderId }) =>
      this.database.runTransaction(async (transaction) =>
        this.revokeHolder(transaction, holderId, await selectDoors(transaction, communityId)),
      ),
    );
  }

  async revokeCredentials(transaction: Transaction, targets: RevocationTarget[]): Promise<void> {
    if (targets.length === 0) return;
    const now = this.clock.getNow();
    const revocations = targets.map((target) => createRevocation(target, now));
    await upsertRevocations(transaction, revocations);
    const doorIds = new Set(targets.map(({ doorId }) => doorId));
    transaction.onCommit(() => this.controllerSockets.requestBleSync([...doorIds]));
  }

  private async revokeLostDoors(transaction: Transaction, membershipId: string): Promise<void> {
    const lostDoors = (await selectMemberDoors(transaction, membershipId))
      .filter(({ member, door }) => !isEntitledToDoor(member, door))
      .map(({ door }) => door);
    await this.revokeHolder(transaction, membershipId, lostDoors);
  }

  private revokeHolder(
    transaction: Transaction,
    holderId: string,
    doors: { id: string }[],
  ): Promise<void> {
    const targets = doors.map(({ id }) => ({ doorId: id, grantId: holderId }));
    return this.revokeCredentials(transaction, targets);
  }
}
