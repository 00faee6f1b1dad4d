import { Injectable, type OnModuleInit } from '@nestjs/common';
import { PersonalDataService } from '#identity/personal-data/personal-data.service';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { PhotoErasureService } from '#photos/photo-erasure.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { JobsService } from '#platform/jobs/jobs.service';
import * as repository from './ticket-erasure.repository';

/**
 * An erased resident's tickets stay as the unit's repair history, with what staff added to them.
 * The resident's description and photos stay only until the work is finished.
 */
@Injectable()
export class TicketErasureService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly notifications: NotificationsService,
    private readonly personalData: PersonalDataService,
    private readonly photoErasure: PhotoErasureService,
  ) {}

  onModuleInit(): void {
    this.personalData.personErased.addHandler(async (transaction, person) => {
      const ticketIds = await repository.deleteResidentComments(transaction, person);
      await this.redactFinishedTickets(transaction, person);
      await this.notifications.deleteNotifications(transaction, ...ticketIds);
    });
    this.jobs.registerSchedule('redact_finished_tickets', '45 3 * * *', () =>
      this.redactAllFinishedTickets(),
    );
  }

  /** Does nothing to the tickets of residents who have not been erased. */
  async redactFinishedTickets(
    transaction: Transaction,
    scope: repository.TicketScope,
  ): Promise<void> {
    const tickets = await repository.lockRedactableTickets(transaction, scope, this.clock.getNow());
    if (tickets.length === 0) return;
    const ticketIds = tickets.map(({ id }) => id);
    const photoIds = tickets.flatMap((ticket) => ticket.photoIds);
    await repository.redactTickets(transaction, ticketIds);
    await this.photoErasure.erasePhotos(transaction, photoIds);
    await this.notifications.deleteNotifications(transaction, ...ticketIds);
  }

  /** Covers the resolved tickets that nobody closes. */
  redactAllFinishedTickets(): Promise<void> {
    return this.database.runTransaction((transaction) =>
      this.redactFinishedTickets(transaction, {}),
    );
  }
}
