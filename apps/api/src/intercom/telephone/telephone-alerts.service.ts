import { OFFLINE_ALERT_DELAY_MINUTES } from '@foyer/contracts/device-alerts';
import { isDeviceOnline } from '@foyer/contracts/device-presence';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { AlertMailService } from '#access/device-alerts/alert-mail.service';
import { DeviceAlertsService } from '#access/device-alerts/device-alerts.service';
import type { NotificationMessages } from '#messaging/notifications/notification-text';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { CONFIG, type Config } from '#platform/config/config';
import type { Transaction } from '#platform/database/database';
import * as repository from './telephone.repository';
import type { GatewayRow } from './telephone.tables';

/** Returns undefined while telephone calls work. */
function findOutageText(
  gateway: GatewayRow | undefined,
  now: Date,
): NotificationMessages | undefined {
  if (!gateway || !isDeviceOnline(gateway, now)) {
    return {
      title: /* i18n */ { id: 'gateway_offline.title', message: 'Telephone gateway offline' },
      body: /* i18n */ {
        id: 'gateway_offline.body',
        message:
          'Visitors’ calls don’t ring telephones. The app and call links still work. Ask whoever runs your Foyer server to check the telephone gateway.',
      },
    };
  }
  if (gateway.trunkStatus === 'available') return undefined;
  return {
    title: /* i18n */ { id: 'trunk_unavailable.title', message: 'Telephone line not working' },
    body: /* i18n */ {
      id: 'trunk_unavailable.body',
      message:
        'Visitors’ calls don’t ring telephones. The app and call links still work. Ask whoever runs your Foyer server to check the account with the telephone provider.',
    },
  };
}

/** Tells the managers of every community with a kiosk, once per outage of the gateway or trunk. */
@Injectable()
export class TelephoneAlertsService implements OnModuleInit {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly alertMail: AlertMailService,
    private readonly deviceAlerts: DeviceAlertsService,
    private readonly notifications: NotificationsService,
  ) {}

  onModuleInit(): void {
    if (!this.config.TELEPHONE_GATEWAY_TOKEN) return;
    this.deviceAlerts.devicesChecked.addHandler((transaction, { now }) =>
      this.checkGateway(transaction, now),
    );
  }

  private async checkGateway(transaction: Transaction, now: Date): Promise<void> {
    const gateway = await repository.findGateway(transaction);
    const outageText = findOutageText(gateway, now);
    if (!outageText) {
      const fields = { outageStartedAt: null, isOutageReported: false };
      return repository.upsertGateway(transaction, fields);
    }
    if (!gateway?.outageStartedAt) {
      return repository.upsertGateway(transaction, { outageStartedAt: now });
    }
    const outageMinutes = differenceInMinutes(now, gateway.outageStartedAt);
    if (gateway.isOutageReported || outageMinutes < OFFLINE_ALERT_DELAY_MINUTES) return;

    for (const { communityId, doorId } of await repository.selectKioskCommunities(transaction)) {
      await this.notifications.notifyMembers(
        transaction,
        { communityId, role: 'manager' },
        { type: 'device_offline', subject: { kind: 'door', id: doorId }, ...outageText },
      );
      await this.alertMail.enqueueMail(transaction, communityId, [outageText]);
    }
    await repository.upsertGateway(transaction, { isOutageReported: true });
  }
}
