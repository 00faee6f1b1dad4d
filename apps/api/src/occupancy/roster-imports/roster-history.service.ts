import type { Page, PageQuery } from '@foyer/contracts/common';
import type { RosterImport, RosterUndoResult } from '@foyer/contracts/roster-imports';
import { Injectable } from '@nestjs/common';
import { AuditService } from '#identity/audit-events/audit.service';
import { lockCommunityAsMember } from '#identity/locks';
import { UnitDeletionService } from '#identity/units/unit-deletion.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import { createNotFoundError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { ExpectedResidentsService } from '../expected-residents/expected-residents.service';
import { InviteRevocationsService } from '../invites/invite-revocations.service';
import * as repository from './roster-imports.repository';
import type { RosterImportRow } from './roster-imports.tables';

@Injectable()
export class RosterHistoryService {
  constructor(
    private readonly audit: AuditService,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly expectedResidents: ExpectedResidentsService,
    private readonly inviteRevocations: InviteRevocationsService,
    private readonly unitDeletion: UnitDeletionService,
  ) {}

  async listImports(communityId: string, query: PageQuery): Promise<Page<RosterImport>> {
    return createPage(await repository.selectImportPage(this.database, communityId, query), {
      limit: query.limit,
      getSortKey: (row) => [row.createdAt, row.id],
      toItem: (row) => ({
        ...row,
        createdAt: row.createdAt.toISOString(),
        undoneAt: row.undoneAt?.toISOString() ?? null,
      }),
    });
  }

  /** Reverses an import's additions as far as they are unused. Its accepted changes stay. */
  undoImport(manager: MemberPrincipal, importId: string): Promise<RosterUndoResult> {
    return this.database.runTransaction(async (transaction) => {
      await lockCommunityAsMember(transaction, manager);
      const rosterImport = await repository.findImport(transaction, manager.communityId, importId);
      if (!rosterImport) throw createNotFoundError('import');
      if (rosterImport.undoneAt) return { removedUnitCount: 0, removedResidentCount: 0 };

      const result = await this.removeUnusedRows(transaction, rosterImport);
      await repository.markUndone(transaction, importId, this.clock.getNow());
      await this.audit.recordEvent(transaction, manager, {
        action: 'roster_import.undone',
        subject: { id: importId, name: 'Roster' },
        after: result,
      });
      return result;
    });
  }

  private async removeUnusedRows(
    transaction: Transaction,
    { communityId, addedUnitIds, addedResidentIds }: RosterImportRow,
  ): Promise<RosterUndoResult> {
    const addedIds = new Set(addedResidentIds);
    const listings = await repository.selectUnjoinedListings(transaction, communityId);
    const addedListings = listings.filter(({ id }) => addedIds.has(id));
    await this.expectedResidents.deleteResidents(
      transaction,
      addedListings.map(({ id }) => id),
    );
    // The people's own invites follow by cascade, but they may also have received a letter.
    const letterUnitIds = new Set(addedListings.map(({ unitId }) => unitId));
    await this.inviteRevocations.revokeLetters(transaction, [...letterUnitIds]);

    const listedUnitIds = new Set(
      listings.filter(({ id }) => !addedIds.has(id)).map(({ unitId }) => unitId),
    );
    const emptyUnitIds = addedUnitIds.filter((unitId) => !listedUnitIds.has(unitId));
    return {
      removedUnitCount: await this.unitDeletion.deleteUnitsWithoutHistory(
        transaction,
        emptyUnitIds,
      ),
      removedResidentCount: addedListings.length,
    };
  }
}
