import { DOOR_FAULT_TEXTS } from '@foyer/contracts/controller-status';
import { OFFLINE_ALERT_DELAY_MINUTES } from '@foyer/contracts/device-alerts';
import type { NotificationType } from '@foyer/contracts/notifications';
import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import type { NotificationMessages } from '#messaging/notifications/notification-text';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import type { Transaction } from '#platform/database/database';
import { toControllerStatus } from '../door-controllers/controller-status';
import type { DoorRow } from '../doors/doors.tables';
import { AlertMailService } from './alert-mail.service';
import type { ControlledDoor } from './door-alerts.repository';
import * as repository from './door-alerts.repository';

/** Notifies staff once per fault of an online door, and once each time that one is left open. */
@Injectable()
export class DoorAlertsService {
  constructor(
    private readonly alertMail: AlertMailService,
    private readonly notifications: NotificationsService,
  ) {}

  async checkDoors(transaction: Transaction, now: Date): Promise<void> {
    const faultAlertsByCommunityId = new Map<string, NotificationMessages[]>();
    for (const controlledDoor of await repository.selectFaultyOrProppedDoors(transaction)) {
      await this.reportProppedDoor(transaction, controlledDoor, now);
      const alert = await this.reportFault(transaction, controlledDoor, now);
      if (!alert) continue;
      const { communityId } = controlledDoor.door;
      const earlierAlerts = faultAlertsByCommunityId.get(communityId) ?? [];
      faultAlertsByCommunityId.set(communityId, [...earlierAlerts, alert]);
    }
    for (const [communityId, alerts] of faultAlertsByCommunityId) {
      await this.alertMail.enqueueMail(transaction, communityId, alerts, 'fault');
    }
  }

  /** Returns the alert if this call sent it. */
  private async reportFault(
    transaction: Transaction,
    { door, controller }: ControlledDoor,
    now: Date,
  ): Promise<NotificationMessages | null> {
    const { fault } = toControllerStatus(controller, door, now);
    const startedAt = controller.faultSince;
    if (!fault || !startedAt || now < addMinutes(startedAt, OFFLINE_ALERT_DELAY_MINUTES)) {
      return null;
    }
    const isNew = await repository.recordAlert(transaction, {
      doorId: door.id,
      kind: 'fault',
      startedAt,
    });
    if (!isNew) return null;

    const alert = {
      title: /* i18n */ {
        id: 'door_fault.title',
        message: 'Door not working: {doorName}',
        values: { doorName: door.name },
      },
      body: DOOR_FAULT_TEXTS[fault].advice,
    };
    await this.notifyStaff(transaction, door, 'device_offline', alert);
    return alert;
  }

  private async reportProppedDoor(
    transaction: Transaction,
    { door, controller }: ControlledDoor,
    now: Date,
  ): Promise<void> {
    const isOpen = toControllerStatus(controller, door, now).sensorState === 'open';
    const startedAt = controller.proppedSince;
    if (!isOpen || !startedAt || now < addSeconds(startedAt, door.maxOpenSeconds)) return;
    const isNew = await repository.recordAlert(transaction, {
      doorId: door.id,
      kind: 'propped',
      startedAt,
    });
    if (!isNew) return;

    await this.notifyStaff(transaction, door, 'door_left_open', {
      title: /* i18n */ {
        id: 'door_left_open.title',
        message: 'Door left open: {doorName}',
        values: { doorName: door.name },
      },
      body: /* i18n */ {
        id: 'door_left_open.body',
        message: 'It has stood open for too long. Check whether something is propping it.',
      },
    });
  }

  private notifyStaff(
    transaction: Transaction,
    { id, communityId }: DoorRow,
    type: NotificationType,
    alert: NotificationMessages,
  ): Promise<void> {
    return this.notifications.notifyMembers(
      transaction,
      { communityId, role: 'manager' },
      { type, subject: { kind: 'door', id }, ...alert },
    );
  }
}
