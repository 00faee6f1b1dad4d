import type { Config } from '#platform/config/config';
import type { MessageRates } from '#platform/sent-messages/sent-messages.repository';
import type { OutboxMessageRow, OutboxPriority } from './outbox.tables';

/**
 * The fraction of the account's limits up to which the outbox sends. The rest is for sign-in codes
 * and call links: each invite, for one, leads to a code.
 */
const QUOTA_FRACTIONS: Record<OutboxPriority, number> = { alert: 0.9, urgent: 0.8, routine: 0.5 };

/** A message waits while its channel has sent this many, of any kind. */
export function getSendingQuota(
  config: Config,
  { channel, priority }: Pick<OutboxMessageRow, 'channel' | 'priority'>,
): MessageRates {
  const limits = {
    email: { perMinute: config.MAIL_LIMIT_PER_MINUTE, perDay: config.MAIL_LIMIT_PER_DAY },
    sms: { perMinute: config.SMS_LIMIT_PER_MINUTE, perDay: config.SMS_LIMIT_PER_DAY },
  }[channel];
  const fraction = QUOTA_FRACTIONS[priority];
  return { perMinute: limits.perMinute * fraction, perDay: limits.perDay * fraction };
}
