import { getKeyState } from '@foyer/contracts/key-period';
import { isValidKeyState } from '@foyer/contracts/key-state';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { JobsService } from '#platform/jobs/jobs.service';
import { tryLockIssuer } from './issuer-lock';
import { KeyNotificationsService } from './key-notifications.service';
import type { ZonedKey } from './key-use.repository';
import { markReminded, selectDueReminders } from './keys.repository';

/** Tells a resident before a weekly key ends, and the office before a pass does. */
@Injectable()
export class KeyRemindersService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly keyNotifications: KeyNotificationsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule('send_key_reminders', '* * * * *', () => this.sendReminders());
  }

  async sendReminders(): Promise<void> {
    for (const dueKey of await selectDueReminders(this.database, this.clock.getNow())) {
      await this.database.runTransaction((transaction) => this.sendReminder(transaction, dueKey));
    }
  }

  private async sendReminder(
    transaction: Transaction,
    { key: dueKey, timeZone }: ZonedKey,
  ): Promise<void> {
    const now = this.clock.getNow();
    await tryLockIssuer(transaction, dueKey);
    const key = await markReminded(transaction, dueKey.id, now);
    if (key && isValidKeyState(getKeyState(key, timeZone, now))) {
      await this.keyNotifications.notifyEnding(transaction, { key, timeZone });
    }
  }
}
