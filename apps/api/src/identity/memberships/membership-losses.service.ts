import { idSchema } from '@foyer/contracts/common';
import { isStaffRole, ROLES } from '@foyer/contracts/users';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import {
  AccessLossesService,
  type AccessLossKind,
} from '#platform/access-losses/access-losses.service';
import { Database, type Transaction } from '#platform/database/database';
import { createNotFoundError } from '#platform/errors/api-error';
import { lockCommunity } from '../locks';
import { findUnit } from '../units/units.repository';
import { findCurrentMembership, updateMembership } from './memberships.repository';
import { MembershipsService } from './memberships.service';
import type { MembershipRow } from './memberships.tables';

const keySchema = z.object({ communityId: idSchema, membershipId: idSchema });
type MembershipKey = z.infer<typeof keySchema>;

const changeSchema = keySchema.extend({
  role: z.enum(ROLES),
  unitId: idSchema.nullable(),
  startsAt: z.coerce.date().nullable(),
  endsAt: z.coerce.date().nullable(),
  residencyEndsAt: z.coerce.date().nullable().default(null),
});
type MembershipChange = z.infer<typeof changeSchema>;

const MEMBERSHIP_ENDED: AccessLossKind<MembershipKey> = {
  name: 'membership_ended',
  payloadSchema: keySchema,
};

/** Gains are recorded too, because one may have reversed an earlier loss. */
const MEMBERSHIP_CHANGED: AccessLossKind<MembershipChange> = {
  name: 'membership_changed',
  payloadSchema: changeSchema,
};

/** A telephone can open a door during a call. The new number is personal data, so it is not recorded. */
const CALL_PHONE_REMOVED: AccessLossKind<MembershipKey> = {
  name: 'call_phone_removed',
  payloadSchema: keySchema,
};

async function lockCurrentMembership(
  transaction: Transaction,
  key: MembershipKey,
): Promise<MembershipRow> {
  await lockCommunity(transaction, key.communityId);
  const membership = await findCurrentMembership(transaction, key);
  if (!membership) throw createNotFoundError('membership');
  return membership;
}

/** Carries move-outs, transfers and demotions over a restore, even those of the backup's only manager. */
@Injectable()
export class MembershipLossesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly accessLosses: AccessLossesService,
    private readonly memberships: MembershipsService,
  ) {}

  onModuleInit(): void {
    const { membershipEnded, periodChanged, roleChanged, unitChanged } = this.memberships;
    membershipEnded.addHandler((transaction, { id, communityId }) =>
      this.accessLosses.recordLoss(transaction, MEMBERSHIP_ENDED, {
        communityId,
        membershipId: id,
      }),
    );
    for (const event of [periodChanged, roleChanged, unitChanged]) {
      event.addHandler((transaction, membership) => this.recordChange(transaction, membership));
    }
    this.accessLosses.registerHandler(MEMBERSHIP_ENDED, (key, lostAt) =>
      this.reapplyEnd(key, lostAt),
    );
    this.accessLosses.registerHandler(MEMBERSHIP_CHANGED, (change, lostAt) =>
      this.reapplyChange(change, lostAt),
    );
    this.accessLosses.registerHandler(CALL_PHONE_REMOVED, (key) => this.removeCallPhone(key));
  }

  recordCallPhoneRemoval(
    transaction: Transaction,
    { id, communityId }: MembershipRow,
  ): Promise<void> {
    const key = { communityId, membershipId: id };
    return this.accessLosses.recordLoss(transaction, CALL_PHONE_REMOVED, key);
  }

  private recordChange(
    transaction: Transaction,
    { id, communityId, role, unitId, startsAt, endsAt, residencyEndsAt }: MembershipRow,
  ): Promise<void> {
    const change = {
      communityId,
      membershipId: id,
      role,
      unitId,
      startsAt,
      endsAt,
      residencyEndsAt,
    };
    return this.accessLosses.recordLoss(transaction, MEMBERSHIP_CHANGED, change);
  }

  private removeCallPhone(key: MembershipKey): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const { id } = await lockCurrentMembership(transaction, key);
      await updateMembership(transaction, id, { callPhone: null });
    });
  }

  private reapplyEnd(key: MembershipKey, endedAt: Date): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const membership = await lockCurrentMembership(transaction, key);
      await this.memberships.endMembership(transaction, membership, {
        endedAt,
        endedByUserId: null,
      });
    });
  }

  private async reapplyChange(
    { communityId, membershipId, unitId, ...changes }: MembershipChange,
    lostAt: Date,
  ): Promise<void> {
    const key = { communityId, membershipId };
    const isUnitMissing = unitId !== null && !(await findUnit(this.database, communityId, unitId));
    // The new unit is younger than the backup, and the member must not stay in the old one.
    if (isUnitMissing && !isStaffRole(changes.role)) return this.reapplyEnd(key, lostAt);
    await this.database.runTransaction(async (transaction) => {
      const membership = await lockCurrentMembership(transaction, key);
      await this.memberships.saveChanges(transaction, membership, {
        ...changes,
        unitId: isUnitMissing ? null : unitId,
      });
    });
  }
}
