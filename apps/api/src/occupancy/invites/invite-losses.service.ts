import { idSchema } from '@foyer/contracts/common';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import {
  AccessLossesService,
  type AccessLossKind,
} from '#platform/access-losses/access-losses.service';
import { Database, type Transaction } from '#platform/database/database';
import { ExpectedResidentsService } from '../expected-residents/expected-residents.service';
import { revokeInvites, revokeResidentInvites } from './invite-revocations.repository';

const INVITES_ENDED: AccessLossKind<{ inviteIds: string[] }> = {
  name: 'invites_ended',
  payloadSchema: z.object({ inviteIds: z.array(idSchema) }),
};

/** Their invites are deleted by cascade. */
const RESIDENTS_DELETED: AccessLossKind<{ residentIds: string[] }> = {
  name: 'residents_deleted',
  payloadSchema: z.object({ residentIds: z.array(idSchema) }),
};

/**
 * Revokes, after a restore, every invite that was revoked, deleted or used since the backup. A used
 * one would otherwise readmit a person who has joined and moved out meanwhile.
 */
@Injectable()
export class InviteLossesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly accessLosses: AccessLossesService,
    private readonly expectedResidents: ExpectedResidentsService,
  ) {}

  onModuleInit(): void {
    this.expectedResidents.residentsDeleted.addHandler((transaction, residentIds) =>
      this.accessLosses.recordLoss(transaction, RESIDENTS_DELETED, { residentIds }),
    );
    this.accessLosses.registerHandler(RESIDENTS_DELETED, ({ residentIds }, lostAt) =>
      revokeResidentInvites(this.database, residentIds, lostAt),
    );
    this.accessLosses.registerHandler(INVITES_ENDED, ({ inviteIds }, lostAt) =>
      revokeInvites(this.database, inviteIds, lostAt),
    );
  }

  /** Pass the result of every statement that revokes or uses invites. */
  async recordEnds(transaction: Transaction, inviteIds: string[]): Promise<void> {
    if (inviteIds.length === 0) return;
    await this.accessLosses.recordLoss(transaction, INVITES_ENDED, { inviteIds });
  }
}
