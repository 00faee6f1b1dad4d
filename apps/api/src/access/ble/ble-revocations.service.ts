import { CREDENTIAL_LIFETIME_MS } from '@foyer/ble-protocol/credential';
import { idSchema } from '@foyer/contracts/common';
import { isEntitledToDoor } from '@foyer/contracts/door-access';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import * as z from 'zod';
import { SessionsService } from '#identity/auth/sessions.service';
import { MembershipsService } from '#identity/memberships/memberships.service';
import { UnitsService } from '#identity/units/units.service';
import {
  AccessLossesService,
  type AccessLossKind,
} from '#platform/access-losses/access-losses.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { GroupRemovalsService } from '../access-groups/group-removals.service';
import { ControllerSockets } from '../door-controllers/controller-sockets';
import { DoorsService } from '../doors/doors.service';
import type { BleRevocationRow } from './ble.tables';
import { selectExistingDoorIds, upsertRevocations } from './ble-controllers.repository';
import { type MemberDoorScope, selectMemberDoors, selectUserDoors } from './ble-grants.repository';
import { coversLifetime } from './credential-lifetime';
import { createRevocation, type RevocationTarget } from './serial-numbers';

/** A restored database may lack the grant, the group or even the membership that was revoked. */
const CREDENTIALS_REVOKED: AccessLossKind<{ revocations: BleRevocationRow[] }> = {
  name: 'ble_credentials_revoked',
  payloadSchema: z.object({
    revocations: z.array(
      z.object({
        doorId: idSchema,
        grantId: idSchema,
        serialNumber: z.int(),
        expiresAt: z.coerce.date(),
      }),
    ),
  }),
};

function listDoorIds(revocations: BleRevocationRow[]): string[] {
  return [...new Set(revocations.map(({ doorId }) => doorId))];
}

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
    private readonly doors: DoorsService,
    private readonly groupRemovals: GroupRemovalsService,
    private readonly memberships: MembershipsService,
    private readonly sessions: SessionsService,
    private readonly units: UnitsService,
  ) {}

  onModuleInit(): void {
    this.sessions.sessionsRevoked.addHandler(async (transaction, { sessionIds, userId }) => {
      const doors = await selectUserDoors(transaction, userId);
      const targets = doors.flatMap(({ id }) =>
        sessionIds.map((grantId) => ({ doorId: id, grantId })),
      );
      await this.revokeCredentials(transaction, targets);
    });
    const { membershipEnded, periodChanged, roleChanged, unitChanged } = this.memberships;
    for (const event of [membershipEnded, roleChanged, unitChanged]) {
      event.addHandler((transaction, { id }) =>
        this.revokeLostDoors(transaction, { membershipId: id }),
      );
    }
    periodChanged.addHandler((transaction, { id }) => this.revokeOutsidePeriod(transaction, id));
    this.units.buildingChanged.addHandler((transaction, { id }) =>
      this.revokeLostDoors(transaction, { unitId: id }),
    );
    this.doors.audienceChanged.addHandler((transaction, { id }) =>
      this.revokeLostDoors(transaction, { doorId: id }),
    );
    this.groupRemovals.accessReduced.addHandler((transaction, scope) =>
      this.revokeLostDoors(transaction, scope),
    );
    this.accessLosses.registerHandler(CREDENTIALS_REVOKED, ({ revocations }) =>
      this.reapplyRevocations(revocations),
    );
  }

  async revokeCredentials(transaction: Transaction, targets: RevocationTarget[]): Promise<void> {
    if (targets.length === 0) return;
    const now = this.clock.getNow();
    const revocations = targets.map((target) => createRevocation(target, now));
    await this.saveRevocations(transaction, revocations);
    await this.accessLosses.recordLoss(transaction, CREDENTIALS_REVOKED, { revocations });
  }

  private async revokeLostDoors(transaction: Transaction, scope: MemberDoorScope): Promise<void> {
    const targets = (await selectMemberDoors(transaction, scope))
      .filter(({ member, door }) => !isEntitledToDoor(member, door))
      .map(({ membershipId, door }) => ({ doorId: door.id, grantId: membershipId }));
    await this.revokeCredentials(transaction, targets);
  }

  /** Assumes that the member has just been issued credentials. */
  private async revokeOutsidePeriod(transaction: Transaction, membershipId: string): Promise<void> {
    const now = this.clock.getNow();
    const latestExpiry = addMilliseconds(now, CREDENTIAL_LIFETIME_MS);
    const targets = (await selectMemberDoors(transaction, { membershipId }))
      .filter(({ member }) => !coversLifetime(member, now, latestExpiry))
      .map(({ door }) => ({ doorId: door.id, grantId: membershipId }));
    await this.revokeCredentials(transaction, targets);
  }

  private reapplyRevocations(revocations: BleRevocationRow[]): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const doorIds = await selectExistingDoorIds(transaction, listDoorIds(revocations));
      const applicableRevocations = revocations.filter(({ doorId }) => doorIds.includes(doorId));
      await this.saveRevocations(transaction, applicableRevocations);
    });
  }

  private async saveRevocations(
    transaction: Transaction,
    revocations: BleRevocationRow[],
  ): Promise<void> {
    if (revocations.length === 0) return;
    await upsertRevocations(transaction, revocations);
    transaction.onCommit(() => this.controllerSockets.requestBleSync(listDoorIds(revocations)));
  }
}
