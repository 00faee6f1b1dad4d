import { randomUUID } from 'node:crypto';
import type { CountedPage, Page, PageQuery } from '@foyer/contracts/common';
import type { BalanceQuery, PointsEntry, ResidentBalance } from '@foyer/contracts/points';
import type { I18n } from '@lingui/core';
import { Injectable } from '@nestjs/common';
import { PointsBalancesService } from '#identity/memberships/points-balances.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { addTotalCount, createPage } from '#platform/database/pagination';
import { createNotFoundError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { UserSockets } from '#platform/realtime/user-sockets';
import { describeEntry } from './entry-descriptions';
import * as repository from './points.repository';
import type { PointsEntryRow } from './points.tables';

type PointsOwner = Pick<MemberPrincipal, 'userId' | 'membershipId' | 'communityId'>;

interface NewEntry extends Pick<PointsEntryRow, 'delta' | 'reason' | 'refId' | 'description'> {
  adjustedByUserId?: string;
}

export function toPointsEntry(row: PointsEntryRow, userId: string): PointsEntry {
  return { userId, ...row, at: row.at.toISOString() };
}

@Injectable()
export class PointsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly userSockets: UserSockets,
    private readonly balances: PointsBalancesService,
  ) {}

  /**
   * The only way to change a balance. The caller has locked the membership. Throws if the balance
   * would become negative.
   */
  async addEntry(
    transaction: Transaction,
    { userId, membershipId, communityId }: PointsOwner,
    entry: NewEntry,
  ): Promise<PointsEntry> {
    const at = this.clock.getNow();
    const row = { id: randomUUID(), membershipId, adjustedByUserId: null, at, ...entry };
    await this.balances.changeBalance(transaction, membershipId, entry.delta);
    await repository.insertEntry(transaction, row);
    transaction.onCommit(() =>
      this.userSockets.emitToUsers([userId], 'points:update', { communityId }),
    );
    return toPointsEntry(row, userId);
  }

  async listEntries(
    member: MemberPrincipal,
    query: PageQuery,
    i18n: I18n,
  ): Promise<Page<PointsEntry>> {
    const rows = await repository.selectEntryPage(this.database, member.membershipId, query);
    return createPage(rows, {
      limit: query.limit,
      getSortKey: (row) => [row.at, row.id],
      toItem: (row) =>
        toPointsEntry({ ...row, description: describeEntry(row, i18n) }, member.userId),
    });
  }

  async listBalances(
    communityId: string,
    query: BalanceQuery,
  ): Promise<CountedPage<ResidentBalance>> {
    const rows = await repository.selectBalancePage(this.database, communityId, query);
    const page = createPage(rows, {
      limit: query.limit,
      getSortKey: repository.BALANCE_ORDERS[query.sort].getSortKey,
      toItem: (row) => row,
    });
    return addTotalCount(page, query, () =>
      repository.countBalances(this.database, communityId, query),
    );
  }

  async getBalance(
    communityId: string,
    membershipId: string,
  ): Promise<repository.ResidentBalanceRow> {
    const row = await repository.findBalance(this.database, communityId, membershipId);
    if (!row) throw createNotFoundError('resident');
    return row;
  }
}
