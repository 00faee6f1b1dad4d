import { type CountedPage } from '@foyer/contracts/common';
import type { ActiveKey } from '@foyer/contracts/keys';
import { type ActiveKeyQuery } from '@foyer/contracts/keys';
import { Injectable } from '@nestjs/common';
import { AuditService } from '#identity/audit-events/audit.service';
import { tryLockMembership } from '#identity/locks';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { addTotalCount, createPage } from '#platform/database/pagination';
import { createNotFoundError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { countActiveKeys, selectActiveKeyPage } from './active-keys.repository';
import { isCurrentKey, toKeyFields } from './key-fields';
import { KeyLifecycleService } from './key-lifecycle.service';
import { KeyNotificationsService } from './key-notifications.service';
import { lockKey } from './key-use.repository';
import { findKey } from './keys.repository';
import { KeysService } from './keys.service';

/** What managers do with residents' keys. */
@Injectable()
export class ActiveKeysService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly keyNotifications: KeyNotificationsService,
    private readonly keys: KeysService,
    private readonly lifecycle: KeyLifecycleService,
  ) {}

  async listKeys(communityId: string, query: ActiveKeyQuery): Promise<CountedPage<ActiveKey>> {
    const now = this.clock.getNow();
    const filter = { ...query, communityId, now };
    const rows = await selectActiveKeyPage(this.database, filter);
    const page = createPage(rows, {
      limit: query.limit,
      getSortKey: (row) => [row.validUntil, row.id],
      toItem: (row) => ({
        issuerMembershipId: row.issuerMembershipId,
        issuerName: row.issuerName,
        unitLabel: row.unitLabel,
        unitBuilding: row.unitBuilding,
        ...toKeyFields(row, row.timeZone, now),
      }),
    });
    // SQL cannot tell that a weekly key is past its last period.
    const currentPage = { ...page, items: page.items.filter(isCurrentKey) };
    return addTotalCount(currentPage, query, () => countActiveKeys(this.database, filter));
  }

  async revokeKey(manager: MemberPrincipal, keyId: string): Promise<void> {
    const zonedKey = await findKey(this.database, { communityId: manager.communityId, keyId });
    const membershipId = zonedKey?.key.membershipId;
    if (!membershipId) throw createNotFoundError('key');

    await this.database.runTransaction(async (transaction) => {
      await tryLockMembership(transaction, membershipId);
      const key = await lockKey(transaction, keyId);
      if (!key || key.revokedAt) return;
      await this.lifecycle.revokeKey(transaction, key);
      await this.audit.recordEvent(transaction, manager, {
        action: 'key.revoked',
        subject: { id: key.id, name: key.holderName },
        personIds: [key.id, membershipId],
      });
      await this.keyNotifications.notifyRevocation(transaction, key);
      transaction.onCommit(() => this.keys.emitKeysUpdate(key));
    });
  }
}
