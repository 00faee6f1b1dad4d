import { RING_CHANNELS } from '@foyer/contracts/ring-settings';
import { pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { memberships } from '#identity/memberships/memberships.tables';

export const ringChannelEnum = pgEnum('ring_channel', RING_CHANNELS);

/** A channel is on unless it has a row here. */
export const disabledRingChannels = pgTable(
  'disabled_ring_channels',
  {
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id),
    channel: ringChannelEnum().notNull(),
  },
  (table) => [
    primaryKey({ name: 'disabled_ring_channels_pk', columns: [table.membershipId, table.channel] }),
  ],
);
