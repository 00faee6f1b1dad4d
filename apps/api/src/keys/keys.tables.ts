import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from '../database/columns';
import { memberships } from '../memberships/memberships.tables';

/** A key belongs to a membership. issuerId, communityId and unitId are copied from that row. */
export const sharedKeys = pgTable(
  'shared_keys',
  {
    id: uuid().primaryKey().defaultRandom(),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id),
    issuerId: uuid().notNull(),
    communityId: uuid().notNull(),
    unitId: uuid().notNull(),
    holderName: text().notNull(),
    doorIds: uuid().array().notNull(),
    startsAt: timestamp(INSTANT).notNull(),
    endsAt: timestamp(INSTANT).notNull(),
    singleUse: boolean().notNull(),
    tokenHash: text().notNull().unique('shared_keys_token_hash_unique'),
    /** Lets the issuer share the link again. Its encryption key is derived from APP_SECRET. */
    encryptedToken: text().notNull(),
    usedAt: timestamp(INSTANT),
    /** The AccessEvent that set usedAt, until its door reports whether the relay pulsed. */
    pendingEventId: uuid(),
    revokedAt: timestamp(INSTANT),
    createdAt: timestamp(INSTANT).notNull(),
    /** When the key ends or ended irreversibly. Descending order lists valid keys before ended ones. */
    validUntil: timestamp(INSTANT)
      .notNull()
      .generatedAlwaysAs(
        sql`least(ends_at, revoked_at, case when pending_event_id is null then used_at end)`,
      ),
  },
  (table) => [
    index('shared_keys_membership_index').on(table.membershipId, table.validUntil, table.id),
    index('shared_keys_community_index').on(table.communityId, table.validUntil, table.id),
    check('shared_keys_window_is_ordered', sql`${table.startsAt} < ${table.endsAt}`),
  ],
);

export type KeyRow = typeof sharedKeys.$inferSelect;

/** Scheduled, active, or used pending confirmation, at the placeholder `now`. */
export const isKeyValid = sql`(${sharedKeys.validUntil} > ${sql.placeholder('now')} and ${sharedKeys.revokedAt} is null)`;
