import { OFFLINE_ALERT_DELAY_MINUTES } from '@foyer/contracts/device-alerts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { subMinutes } from 'date-fns/subMinutes';
import * as z from 'zod';
import type { NotificationMessages } from '#messaging/notifications/notification-text';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { TransactionalEvent } from '#platform/database/transactional-event';
import { type JobDefinition, JobsService } from '#platform/jobs/jobs.service';
import { AlertMailService } from './alert-mail.service';
import type { Outage } from './device-alerts.repository';
import * as repository from './device-alerts.repository';
import { DoorAlertsService } from './door-alerts.service';

/** Cron's resolution is one minute, so each occurrence enqueues several checks. */
const CHECK_DELAYS_MS = [0, 20_000, 40_000];

/** A longer gap between two checks means that no API process was running. */
const MAX_CHECK_GAP_MS = 60_000;

const CHECK_DEVICES_JOB: JobDefinition<object> = {
  name: 'check_devices',
  payloadSchema: z.object({}),
  maxAttempts: 3,
};

function getAlertText({ targetKind, name }: Outage): NotificationMessages {
  if (targetKind === 'kiosk') {
    return {
      title: /* i18n */ {
        id: 'kiosk_offline.title',
        message: 'Kiosk offline: {name}',
        values: { name },
      },
      body: /* i18n */ {
        id: 'kiosk_offline.body',
        message:
          'Visitors can’t call from it. Check the tablet’s power and network, and that the kiosk page is open.',
      },
    };
  }
  return {
    title: /* i18n */ {
      id: 'door_offline.title',
      message: 'Door offline: {name}',
      values: { name },
    },
    body: /* i18n */ {
      id: 'door_offline.body',
      message: 'It can’t be opened over the internet. Check its controller’s power and network.',
    },
  };
}

/** Notifies managers once per outage of a paired door controller or kiosk. */
@Injectable()
export class DeviceAlertsService implements OnModuleInit {
  /** Lets higher modules check devices of their own. Checks never run concurrently. */
  readonly devicesChecked = new TransactionalEvent<{ now: Date }>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly alertMail: AlertMailService,
    private readonly doorAlerts: DoorAlertsService,
    private readonly jobs: JobsService,
    private readonly notifications: NotificationsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(CHECK_DEVICES_JOB, () => this.checkDevices());
    this.jobs.registerSchedule('enqueue_device_checks', '* * * * *', async () => {
      for (const delayMs of CHECK_DELAYS_MS) {
        await this.jobs.enqueueJob(this.database, CHECK_DEVICES_JOB, {}, { delayMs });
      }
    });
  }

  checkDevices(): Promise<void> {
    const now = this.clock.getNow();
    const offlineCutoff = subMinutes(now, OFFLINE_ALERT_DELAY_MINUTES);
    const downtimeCutoff = subMilliseconds(now, MAX_CHECK_GAP_MS);
    return this.database.runTransaction(async (transaction) => {
      const uptimeStartedAt = await repository.recordCheck(transaction, now, downtimeCutoff);
      await this.doorAlerts.checkDoors(transaction, now);
      // No heartbeat is recorded while the API is down, so only its uptime counts as an outage.
      if (uptimeStartedAt > offlineCutoff) return;

      const outages = await repository.selectUnreportedOutages(transaction, offlineCutoff);
      for (const communityId of new Set(outages.map((outage) => outage.communityId))) {
        const communityOutages = outages.filter((outage) => outage.communityId === communityId);
        await this.reportOutages(transaction, communityId, communityOutages);
      }
      await this.devicesChecked.runHandlers(transaction, { now });
    });
  }

  private async reportOutages(
    transaction: Transaction,
    communityId: string,
    outages: Outage[],
  ): Promise<void> {
    for (const outage of outages) {
      await repository.upsertAlert(transaction, outage);
      await this.notifications.notifyMembers(
        transaction,
        { communityId, role: 'manager' },
        {
          type: 'device_offline',
          subject: { kind: 'door', id: outage.doorId },
          ...getAlertText(outage),
        },
      );
    }
    await this.alertMail.enqueueMail(transaction, communityId, outages.map(getAlertText));
  }
}
