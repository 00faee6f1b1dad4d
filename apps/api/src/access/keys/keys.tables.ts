import { PASS_PURPOSES } from '@foyer/contracts/passes';
import type { WeeklyHours } from '@foyer/contracts/weekly-hours';
import { and, gt, isNotNull, isNull, lte, type SQL, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { memberships } from '#identity/memberships/memberships.tables';
import { INSTANT } from '#platform/database/columns';

export const passPurposeEnum = pgEnum('pass_purpose', PASS_PURPOSES);

/**
 * A resident's key belongs to a membership, from which issuerId, communityId and unitId are copied.
 * A pass belongs to the community: it has a purpose, and neither a membership nor a unit.
 */
export const sharedKeys = pgTable(
  'shared_keys',
  {
    id: uuid().primaryKey().defaultRandom(),
    membershipId: uuid().references(() => memberships.id),
    /** The client's id for the creation, so that a repeated request adds no key. */
    requestId: uuid(),
    issuerId: uuid().notNull(),
    communityId: uuid().notNull(),
    unitId: uuid(),
    purpose: passPurposeEnum(),
    holderName: text().notNull(),
    doorIds: uuid().array().notNull(),
    /** The doors of a pass that were managers-only when it was issued. */
    restrictedDoorIds: uuid().array().notNull().default([]),
    startsAt: timestamp(INSTANT).notNull(),
    endsAt: timestamp(INSTANT).notNull(),
    singleUse: boolean().notNull(),
    delivery: boolean().notNull().default(false),
    weeklyHours: jsonb().$type<WeeklyHours>(),
    tokenHash: text().notNull().unique('shared_keys_token_hash_unique'),
    /** Lets the issuer share the link again. Its encryption key is derived from APP_SECRET. */
    encryptedToken: text().notNull(),
    /** As in issued_pins. An ended key keeps it, so that its denied attempts reach the access log. */
    pinHash: text(),
    encryptedPin: text(),
    /** For a delivery key, the end of the time that its first opening started. */
    usedAt: timestamp(INSTANT),
    /** The AccessEvent that set usedAt, until its door reports whether the relay pulsed. */
    pendingEventId: uuid(),
    /** The opening that began the holder's latest visit. */
    arrivedAt: timestamp(INSTANT),
    revokedAt: timestamp(INSTANT),
    /** From this time the key counts as about to end. null for a key that gets no reminder. */
    remindAt: timestamp(INSTANT),
    isReminded: boolean().notNull().default(false),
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
    uniqueIndex('shared_keys_pin_hash_unique').on(table.pinHash).where(isNotNull(table.pinHash)),
    uniqueIndex('shared_keys_request_id_unique')
      .on(table.membershipId, table.requestId)
      .where(isNotNull(table.requestId)),
    index('shared_keys_pass_index')
      .on(table.communityId, table.validUntil, table.id)
      .where(isNotNull(table.purpose)),
    uniqueIndex('shared_keys_pass_request_id_unique')
      .on(table.communityId, table.requestId)
      .where(isNotNull(table.purpose)),
    index('shared_keys_reminder_index')
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null and not ${table.isReminded}`),
    check(
      'shared_keys_has_one_owner',
      sql`(${table.membershipId} is null) = (${table.purpose} is not null)`,
    ),
    check('shared_keys_window_is_ordered', sql`${table.startsAt} < ${table.endsAt}`),
  ],
);

export type KeyRow = typeof sharedKeys.$inferSelect;
export type KeyWithoutSecrets = Omit<
  KeyRow,
  'tokenHash' | 'encryptedToken' | 'pinHash' | 'encryptedPin'
>;

/** Scheduled, active, or used pending confirmation. It ignores weekly hours, unlike getKeyState. */
export function isKeyValid(now: Date): SQL | undefined {
  return and(gt(sharedKeys.validUntil, now), isNull(sharedKeys.revokedAt));
}

export const isPass = isNotNull(sharedKeys.purpose);

/** Valid, and past the time of its reminder. */
export function isKeyEndingSoon(now: Date): SQL | undefined {
  return and(isKeyValid(now), lte(sharedKeys.remindAt, now));
}
