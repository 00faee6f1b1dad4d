import { and, eq, lte } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { insertRows } from '#platform/database/insert-rows';
import type { MessageChannel } from '#platform/sent-messages/sent-messages.tables';
import { type OutboxMessageRow, outboxChannels, outboxMessages } from './outbox.tables';

export function insertMessages(
  transaction: Transaction,
  rows: (typeof outboxMessages.$inferInsert)[],
): Promise<void> {
  return insertRows(transaction, outboxMessages, rows);
}

export async function findNextMessage(
  { orm }: Executor,
  channel: MessageChannel,
  now: Date,
): Promise<OutboxMessageRow | undefined> {
  const [message] = await orm
    .select()
    .from(outboxMessages)
    .where(and(eq(outboxMessages.channel, channel), lte(outboxMessages.nextAttemptAt, now)))
    .orderBy(outboxMessages.priority, outboxMessages.nextAttemptAt)
    .limit(1);
  return message;
}

export async function updateMessage(
  { orm }: Executor,
  messageId: string,
  changes: Partial<
    Pick<OutboxMessageRow, 'failedAttemptCount' | 'deferralCount' | 'nextAttemptAt'>
  >,
): Promise<void> {
  await orm.update(outboxMessages).set(changes).where(eq(outboxMessages.id, messageId));
}

export async function deleteMessage({ orm }: Executor, messageId: string): Promise<void> {
  await orm.delete(outboxMessages).where(eq(outboxMessages.id, messageId));
}

export async function lockChannel(
  { orm }: Transaction,
  channel: MessageChannel,
): Promise<typeof outboxChannels.$inferSelect> {
  const rows = await orm
    .insert(outboxChannels)
    .values({ channel })
    // The update changes nothing. Unlike DO NOTHING, it locks and returns the existing row.
    .onConflictDoUpdate({ target: outboxChannels.channel, set: { channel } })
    .returning();
  return getOnlyRow(rows);
}

export async function updatePausedUntil(
  { orm }: Executor,
  channel: MessageChannel,
  pausedUntil: Date | null,
): Promise<void> {
  await orm.update(outboxChannels).set({ pausedUntil }).where(eq(outboxChannels.channel, channel));
}
