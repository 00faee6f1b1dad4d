import type { HoldEvent, MovementReport } from '@foyer/contracts/door-controllers';
import { Injectable } from '@nestjs/common';
import { min } from 'date-fns/min';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createAccessEventRow } from '../access-events/access-event-row';
import { AccessEventsService } from '../access-events/access-events.service';
import { DoorsService } from '../doors/doors.service';
import type { ControllerPrincipal } from './controller-sockets';
import { insertMovement } from './door-controllers.repository';

/** Adds holds and door movements to the access log. A repeated report changes nothing. */
@Injectable()
export class DoorReportsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accessEvents: AccessEventsService,
    private readonly doors: DoorsService,
  ) {}

  async recordHoldEvent(
    { controllerId, communityId, doorId }: ControllerPrincipal,
    { eventId, method, relayStatus, at }: HoldEvent,
  ): Promise<void> {
    const event = createAccessEventRow({
      eventId,
      requestId: eventId,
      at: min([at, this.clock.getNow()]),
      door: await this.doors.getDoor(communityId, doorId),
      method,
      actor: {},
      denial: null,
      controllerId,
      reportedStatus: relayStatus,
    });
    await this.accessEvents.recordSettledAttempt(event);
  }

  recordMovement({ doorId }: ControllerPrincipal, report: MovementReport): Promise<void> {
    return insertMovement(this.database.entryPath, doorId, report);
  }
}
