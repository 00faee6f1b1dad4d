import { startOfMinute } from 'date-fns/startOfMinute';
import { subHours } from 'date-fns/subHours';
import { and, between, eq, lt, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { getOnlyRow } from '../database/get-only-row';
import { type MessageChannel, sentMessageCounts } from './sent-messages.tables';

export interface MessageRates {
  perMinute: number;
  perDay: number;
}

const getDayWindowStart = (now: Date): Date => subHours(startOfMinute(now), 24);

export async function incrementSentCount(
  { orm }: Executor,
  channel: MessageChannel,
  now: Date,
): Promise<void> {
  await orm
    .insert(sentMessageCounts)
    .values({ channel, minute: startOfMinute(now), messageCount: 1 })
    .onConflictDoUpdate({
      target: [sentMessageCounts.channel, sentMessageCounts.minute],
      set: { messageCount: sql`${sentMessageCounts.messageCount} + 1` },
    });
}

/** Counts the messages of the current minute and of the last 24 hours. */
export async function countSentMessages(
  { orm }: Executor,
  channel: MessageChannel,
  now: Date,
): Promise<MessageRates> {
  const { minute, messageCount } = sentMessageCounts;
  const isCurrentMinute = eq(minute, startOfMinute(now));
  const rows = await orm
    .select({
      perMinute: sql`coalesce(sum(${messageCount}) filter (where ${isCurrentMinute}), 0)`.mapWith(
        Number,
      ),
      perDay: sql`coalesce(sum(${messageCount}), 0)`.mapWith(Number),
    })
    .from(sentMessageCounts)
    .where(
      and(eq(sentMessageCounts.channel, channel), between(minute, getDayWindowStart(now), now)),
    );
  return getOnlyRow(rows);
}

export async function deleteExpiredCounts({ orm }: Executor, now: Date): Promise<void> {
  await orm.delete(sentMessageCounts).where(lt(sentMessageCounts.minute, getDayWindowStart(now)));
}
