import type { WeeklyHours } from '@foyer/contracts/weekly-hours';
import { and, gt, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  jsonb,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { memberships } from '#identity/memberships/memberships.tables';
import { INSTANT } from '#platform/database/columns';

export const KEY_PIN_CONSTRAINT = 'shared_keys_pin_hash_unique';

/** A key belongs to a membership. issuerId, communityId and unitId are copied from that row. */
export const sharedKeys = pgTable(
  'shared_keys',
  {
    id: uuid().primaryKey().defaultRandom(),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id),
    /** The client's id for the creation, so that a repeated request adds no key. */
    requestId: uuid(),
    issuerId: uuid().notNull(),
    communityId: uuid().notNull(),
    unitId: uuid().notNull(),
    holderName: text().notNull(),
    doorIds: uuid().array().notNull(),
    startsAt: timestamp(INSTANT).notNull(),
    endsAt: timestamp(INSTANT).notNull(),
    singleUse: boolean().notNull(),
    delivery: boolean().notNull().default(false),
    weeklyHours: jsonb().$type<WeeklyHours>(),
    tokenHash: text().notNull().unique('shared_keys_token_hash_unique'),
    /** Lets the issuer share the link again. Its encryption key is derived from APP_SECRET. */
    encryptedToken: text().notNull(),
    /** A keyed hash of communityId and the PIN. An ended key keeps it, so no PIN is issued twice. */
    pinHash: text(),
    encryptedPin: text(),
    /** For a delivery key, the end of the time that its first opening started. */
    usedAt: timestamp(INSTANT),
    /** The AccessEvent that set usedAt, until its door reports whether the relay pulsed. */
    pendingEventId: uuid(),
    /** The opening that began the holder's latest visit. */
    arrivedAt: timestamp(INSTANT),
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
    uniqueIndex(KEY_PIN_CONSTRAINT).on(table.pinHash).where(isNotNull(table.pinHash)),
    uniqueIndex('shared_keys_request_id_unique')
      .on(table.membershipId, table.requestId)
      .where(isNotNull(table.requestId)),
    check('shared_keys_window_is_ordered', sql`${table.startsAt} < ${table.endsAt}`),
  ],
);

export type KeyRow = typeof sharedKeys.$inferSelect;
export type KeyWithoutSecrets = Omit<
  KeyRow,
  'tokenHash' | 'encryptedToken' | 'pinHash' | 'encryptedPin'
>;

/** Scheduled, active, or used pending confirmation. */
export function isKeyValid(now: Date): SQL | undefined {
  return and(gt(sharedKeys.validUntil, now), isNull(sharedKeys.revokedAt));
}
