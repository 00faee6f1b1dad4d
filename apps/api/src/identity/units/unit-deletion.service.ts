import { idSchema } from '@foyer/contracts/common';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import {
  AccessLossesService,
  type AccessLossKind,
} from '#platform/access-losses/access-losses.service';
import { Database, type Transaction } from '#platform/database/database';
import { createConflictError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { AuditService } from '../audit-events/audit.service';
import { lockCommunityAsMember } from '../locks';
import { MembershipsService } from '../memberships/memberships.service';
import { getUnit } from './get-unit';
import * as repository from './unit-deletion.repository';

/** A restored unit would bring back its invites. */
const UNITS_DELETED: AccessLossKind<{ unitIds: string[] }> = {
  name: 'units_deleted',
  payloadSchema: z.object({ unitIds: z.array(idSchema) }),
};

@Injectable()
export class UnitDeletionService implements OnModuleInit {
  constructor(
    private readonly accessLosses: AccessLossesService,
    private readonly audit: AuditService,
    private readonly database: Database,
    private readonly memberships: MembershipsService,
  ) {}

  onModuleInit(): void {
    this.accessLosses.registerHandler(UNITS_DELETED, ({ unitIds }) =>
      this.database.runTransaction((transaction) =>
        this.deleteUnitsWithoutHistory(transaction, unitIds),
      ),
    );
    this.memberships.unitChanged.addHandler((transaction, { previousUnitId }) =>
      repository.markFormerMember(transaction, previousUnitId),
    );
  }

  deleteUnit(manager: MemberPrincipal, unitId: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      await lockCommunityAsMember(transaction, manager);
      const unit = await getUnit(transaction, manager.communityId, unitId);
      if ((await this.deleteUnitsWithoutHistory(transaction, [unitId])) === 0) {
        throw createConflictError(
          'unit_has_history',
          'This unit has had residents, calls or requests, so it stays for the record. You can change its number instead.',
        );
      }
      await this.audit.recordEvent(transaction, manager, {
        action: 'unit.deleted',
        subject: { id: unitId, name: formatUnitName(unit) },
      });
    });
  }

  /** Returns the number of deleted units. The caller holds lockCommunity. */
  async deleteUnitsWithoutHistory(transaction: Transaction, unitIds: string[]): Promise<number> {
    const deletedIds = await repository.tryDeleteUnits(transaction, unitIds);
    if (deletedIds?.length) {
      await this.accessLosses.recordLoss(transaction, UNITS_DELETED, { unitIds: deletedIds });
    }
    if (deletedIds || unitIds.length === 1) return deletedIds?.length ?? 0;
    // One unit's history cancels the whole statement, so bisection finds the deletable ones.
    const middleIndex = Math.floor(unitIds.length / 2);
    return (
      (await this.deleteUnitsWithoutHistory(transaction, unitIds.slice(0, middleIndex))) +
      (await this.deleteUnitsWithoutHistory(transaction, unitIds.slice(middleIndex)))
    );
  }
}
