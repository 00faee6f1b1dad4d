import type { Transaction } from './database';

type EventHandler<Payload> = (transaction: Transaction, payload: Payload) => Promise<void>;

/**
 * Lets a lower module reach higher ones without importing them. Handlers run in the publisher's
 * transaction, so a failing handler rolls the change back.
 */
export class TransactionalEvent<Payload> {
  private readonly handlers: EventHandler<Payload>[] = [];

  addHandler(handler: EventHandler<Payload>): void {
    this.handlers.push(handler);
  }

  async runHandlers(transaction: Transaction, payload: Payload): Promise<void> {
    for (const handler of this.handlers) await handler(transaction, payload);
  }
}
