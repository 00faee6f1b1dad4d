import type {
  NotificationSettings,
  UpdateNotificationSettingInput,
} from '@foyer/contracts/notifications';
import { Injectable } from '@nestjs/common';
import { lockAccount } from '#identity/locks';
import { Database } from '#platform/database/database';
import { saveEmailSetting, selectEmailedTypes } from './email-settings.repository';
import * as repository from './notification-settings.repository';

@Injectable()
export class NotificationSettingsService {
  constructor(private readonly database: Database) {}

  async getSettings(userId: string): Promise<NotificationSettings> {
    return {
      mutedTypes: await repository.selectMutedTypes(this.database, userId),
      emailedTypes: await selectEmailedTypes(this.database, userId),
    };
  }

  async updateSetting(
    userId: string,
    { type, isEnabled, isEmailed }: UpdateNotificationSettingInput,
  ): Promise<NotificationSettings> {
    await this.database.runTransaction(async (transaction) => {
      await lockAccount(transaction, userId);
      if (isEnabled === true) await repository.deleteMutedType(transaction, { userId, type });
      if (isEnabled === false) await repository.insertMutedType(transaction, { userId, type });
      if (isEmailed !== undefined) await saveEmailSetting(transaction, { userId, type, isEmailed });
    });
    return this.getSettings(userId);
  }
}
