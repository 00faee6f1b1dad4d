import {
  NOT_A_DELIVERY_CODE,
  type ParcelUnits,
  type ReportParcelsInput,
} from '@foyer/contracts/parcels';
import { Injectable } from '@nestjs/common';
import { subMinutes } from 'date-fns/subMinutes';
import { selectDirectoryUnits } from '#access/kiosks/directory.repository';
import type { KioskPrincipal } from '#access/kiosks/kiosk-sockets';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createForbiddenError, createNotFoundError } from '#platform/errors/api-error';
import type { Delivery } from './parcels.repository';
import * as repository from './parcels.repository';

/** How long after the door has opened a carrier can report parcels. */
const REPORT_WINDOW_MINUTES = 15;

@Injectable()
export class ParcelsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
  ) {}

  /** Every unit, because a keypad-only kiosk has no directory and a mail room may serve them all. */
  async listUnits(kiosk: KioskPrincipal, requestId: string): Promise<ParcelUnits> {
    await this.getDelivery(kiosk, requestId);
    return {
      units: await selectDirectoryUnits(this.database, kiosk.communityId, this.clock.getNow()),
    };
  }

  async reportParcels(
    kiosk: KioskPrincipal,
    requestId: string,
    input: ReportParcelsInput,
  ): Promise<void> {
    const { communityId } = kiosk;
    const { visitId, carrierName, doorName } = await this.getDelivery(kiosk, requestId);
    const unitIds = [...new Set(input.unitIds)];
    const unitCount = await repository.countUnits(this.database, communityId, unitIds);
    if (unitCount < unitIds.length) throw createNotFoundError('unit');

    await this.database.runTransaction(async (transaction) => {
      const newUnitIds = await repository.insertParcels(transaction, visitId, unitIds);
      const membershipIds = await repository.selectResidentIds(
        transaction,
        newUnitIds,
        this.clock.getNow(),
      );
      await this.notifications.notifyMembers(
        transaction,
        { communityId, role: 'resident', membershipIds },
        {
          type: 'parcel',
          title: /* i18n */ { id: 'parcel.title', message: 'A parcel has arrived' },
          body: /* i18n */ {
            id: 'parcel.body',
            message: '{carrierName} came in at {doorName} with a parcel for your unit.',
            values: { carrierName, doorName },
          },
          subject: { kind: 'visit', id: visitId },
        },
      );
    });
  }

  private async getDelivery({ kioskId }: KioskPrincipal, requestId: string): Promise<Delivery> {
    const after = subMinutes(this.clock.getNow(), REPORT_WINDOW_MINUTES);
    const delivery = await repository.findDelivery(this.database, { kioskId, requestId, after });
    if (delivery) return delivery;
    throw createForbiddenError(
      NOT_A_DELIVERY_CODE,
      /* i18n */ 'Enter a carrier’s PIN to report parcels',
    );
  }
}
