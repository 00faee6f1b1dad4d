import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Executor, Transaction } from '#platform/database/database';
import { lockCommunity, tryLockAccount } from '../locks';
import { PersonErasureService } from '../personal-data/person-erasure.service';
import { PersonalDataService, type RetentionScope } from '../personal-data/personal-data.service';
import { selectDueUserIds } from './former-residents.repository';

/** Erases a resident once the retention period has passed since their move-out. */
@Injectable()
export class FormerResidentsService implements OnModuleInit {
  constructor(
    private readonly erasure: PersonErasureService,
    private readonly personalData: PersonalDataService,
  ) {}

  onModuleInit(): void {
    this.personalData.registerRetentionRule({
      eraseBatch: (transaction, scope) => this.eraseNextResident(transaction, scope),
      preview: {
        fieldName: 'formerResidentCount',
        countRows: async (executor, scope) => (await this.listDueUserIds(executor, scope)).length,
      },
    });
  }

  /** One person per transaction, because an account must be locked before the community. */
  private async eraseNextResident(
    transaction: Transaction,
    scope: RetentionScope,
  ): Promise<number> {
    const { communityId } = scope;
    const [userId] = await this.listDueUserIds(transaction, scope);
    if (!userId) return 0;
    await tryLockAccount(transaction, userId);
    await lockCommunity(transaction, communityId);
    // The person may have joined again before the locks were taken.
    const lockedIds = await this.listDueUserIds(transaction, { ...scope, userId });
    if (lockedIds.length > 0)
      await this.erasure.eraseFromCommunity(transaction, { communityId, userId });
    return lockedIds.length;
  }

  private listDueUserIds(
    executor: Executor,
    scope: RetentionScope & { userId?: string },
  ): Promise<string[]> {
    const exemptions = this.personalData.retentionExemptions.map((buildCondition) =>
      buildCondition(scope.communityId),
    );
    return selectDueUserIds(executor, scope, exemptions);
  }
}
