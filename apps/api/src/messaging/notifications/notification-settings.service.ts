import type {
  NotificationSettings,
  UpdateNotificationSettingInput,
} from '@foyer/contracts/notifications';
import { Injectable } from '@nestjs/common';
import { lockAccount } from '#identity/locks';
import { Database } from '#platform/database/database';
import * as repository from './notification-settings.repository';

@Injectable()
export class NotificationSettingsService {
  constructor(private readonly database: Database) {}

  async getSettings(userId: string): Promise<NotificationSettings> {
    return { mutedTypes: await repository.selectMutedTypes(this.database, userId) };
  }

  async updateSetting(
    userId: string,
    { type, isEnabled }: UpdateNotificationSettingInput,
  ): Promise<NotificationSettings> {
    await this.database.runTransaction(async (transaction) => {
      await lockAccount(transaction, userId);
      if (isEnabled) await repository.deleteMutedType(transaction, { userId, type });
      else await repository.insertMutedType(transaction, { userId, type });
    });
    return this.getSettings(userId);
  }
}
