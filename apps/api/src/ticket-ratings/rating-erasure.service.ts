import { Injectable, type OnModuleInit } from '@nestjs/common';
import { inArray } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { tickets } from '../tickets/tickets.tables';
import { type DeletedAccount, UsersService } from '../users/users.service';
import { ticketRatings } from './ticket-ratings.tables';

async function redactRatingComments(
  { orm }: Executor,
  { membershipIds }: DeletedAccount,
): Promise<void> {
  const ticketIds = orm
    .select({ id: tickets.id })
    .from(tickets)
    .where(inArray(tickets.membershipId, membershipIds));
  await orm
    .update(ticketRatings)
    .set({ comment: '' })
    .where(inArray(ticketRatings.ticketId, ticketIds));
}

@Injectable()
export class RatingErasureService implements OnModuleInit {
  constructor(private readonly users: UsersService) {}

  onModuleInit(): void {
    this.users.accountDeleted.addHandler(redactRatingComments);
  }
}
