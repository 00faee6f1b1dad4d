import { idSchema } from '@foyer/contracts/common';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { MembershipsService } from '#identity/memberships/memberships.service';
import {
  AccessLossesService,
  type AccessLossKind,
} from '#platform/access-losses/access-losses.service';
import { Database, type Transaction } from '#platform/database/database';
import { ExpectedResidentsService } from '../expected-residents/expected-residents.service';
import * as repository from './invite-revocations.repository';

const INVITES_REVOKED: AccessLossKind<{ inviteIds: string[] }> = {
  name: 'invites_revoked',
  payloadSchema: z.object({ inviteIds: z.array(idSchema) }),
};

/** It names the unit, because a restore also revives invites that were used up or deleted. */
const UNIT_LEFT: AccessLossKind<{ unitId: string }> = {
  name: 'unit_left',
  payloadSchema: z.object({ unitId: idSchema }),
};

/** Keeps a restore from reviving a code that was revoked, or whose holder has left. */
@Injectable()
export class InviteLossesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly accessLosses: AccessLossesService,
    private readonly expectedResidents: ExpectedResidentsService,
    private readonly memberships: MembershipsService,
  ) {}

  onModuleInit(): void {
    for (const event of [
      this.memberships.membershipEnded,
      this.expectedResidents.residentRemoved,
    ]) {
      event.addHandler((transaction, { unitId }) => this.recordDeparture(transaction, unitId));
    }
    for (const event of [
      this.memberships.unitChanged,
      this.expectedResidents.residentTransferred,
    ]) {
      event.addHandler((transaction, { previousUnitId }) =>
        this.recordDeparture(transaction, previousUnitId),
      );
    }
    this.accessLosses.registerHandler(UNIT_LEFT, ({ unitId }, lostAt) =>
      repository.revokeUnitInvites(this.database, unitId, lostAt),
    );
    this.accessLosses.registerHandler(INVITES_REVOKED, ({ inviteIds }, lostAt) =>
      repository.revokeInvites(this.database, inviteIds, lostAt),
    );
  }

  async recordRevocations(transaction: Transaction, inviteIds: string[]): Promise<void> {
    if (inviteIds.length === 0) return;
    await this.accessLosses.recordLoss(transaction, INVITES_REVOKED, { inviteIds });
  }

  private async recordDeparture(transaction: Transaction, unitId: string | null): Promise<void> {
    if (unitId) await this.accessLosses.recordLoss(transaction, UNIT_LEFT, { unitId });
  }
}
