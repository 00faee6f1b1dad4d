import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AuditErasureService } from '#identity/audit-events/audit-erasure.service';
import {
  PersonalDataService,
  type RetentionBatch,
} from '#identity/personal-data/personal-data.service';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import type { Transaction } from '#platform/database/database';
import * as repository from './key-erasure.repository';

@Injectable()
export class KeyErasureService implements OnModuleInit {
  constructor(
    private readonly auditErasure: AuditErasureService,
    private readonly notifications: NotificationsService,
    private readonly personalData: PersonalDataService,
  ) {}

  onModuleInit(): void {
    this.personalData.personErased.addHandler(repository.deletePersonKeys);
    this.personalData.registerRetentionRule({
      eraseBatch: (transaction, batch) => this.deleteExpiredKeys(transaction, batch),
      preview: { fieldName: 'keyCount', countRows: repository.countExpiredKeys },
    });
    this.personalData.registerRetentionRule({ eraseBatch: repository.clearExpiredArrivals });
  }

  /** Notifications and audit events repeat a key's holder name. */
  private async deleteExpiredKeys(
    transaction: Transaction,
    batch: RetentionBatch,
  ): Promise<number> {
    const keyIds = await repository.deleteExpiredKeys(transaction, batch);
    await this.auditErasure.erasePeople(transaction, keyIds);
    await this.notifications.deleteNotifications(transaction, ...keyIds);
    return keyIds.length;
  }
}
