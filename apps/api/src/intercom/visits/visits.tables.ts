import { CALL_STATES } from '@foyer/contracts/visits';
import { isNotNull, isNull, not } from 'drizzle-orm';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { kiosks } from '#access/kiosks/kiosks.tables';
import { memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import { photos } from '#photos/photos.tables';
import { INSTANT } from '#platform/database/columns';
import { ringChannelEnum } from '../ringing/ring-settings.tables';

export const callStateEnum = pgEnum('call_state', CALL_STATES);

export const visits = pgTable(
  'visits',
  {
    id: uuid().primaryKey().defaultRandom(),
    communityId: uuid().notNull(),
    kioskId: uuid()
      .notNull()
      .references(() => kiosks.id),
    /** null for a call to the office, and for a PIN that is wrong or belongs to no unit. */
    unitId: uuid().references(() => units.id),
    /** null when the camera failed, and after the photo's retention period. */
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    callState: callStateEnum().notNull(),
    /** The kiosk's id for a PIN entry, so that a repeated request adds no visit. null for a call. */
    requestId: uuid(),
    /** The visitor entered a PIN that nobody has. */
    isWrongPin: boolean().notNull().default(false),
    /** false when nobody could be called: the unit is vacant, or all have Do Not Disturb on. */
    hasRung: boolean().notNull().default(true),
    /** Kept for a call. Whether a PIN opened the door is in its access event. */
    openedDoor: boolean().notNull().default(false),
    answeringMembershipId: uuid(),
    /** The id of a session or of a row in call_tokens. */
    answeringParticipantId: uuid('answering_session_id'),
    startedAt: timestamp(INSTANT).notNull(),
    /** The call ends at this time unless it is answered or ended earlier. */
    expiresAt: timestamp(INSTANT).notNull(),
    /** When an API process last held the kiosk's socket during the call. */
    kioskSeenAt: timestamp(INSTANT),
    /** When an API process last held the answering participant's socket. */
    residentSeenAt: timestamp(INSTANT),
    endedAt: timestamp(INSTANT),
    /** Set when the retention period removes the visit's unit, people and photo. */
    isAnonymized: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex('visits_open_call_unique').on(table.kioskId).where(isNull(table.endedAt)),
    uniqueIndex('visits_request_unique')
      .on(table.kioskId, table.requestId)
      .where(isNotNull(table.requestId)),
    index('visits_kiosk_index').on(table.kioskId, table.startedAt, table.id),
    index('visits_identified_index')
      .on(table.communityId, table.startedAt)
      .where(not(table.isAnonymized)),
    index('visits_unit_index').on(table.unitId),
    index('visits_photo_index').on(table.photoId).where(isNotNull(table.photoId)),
  ],
);

export type VisitRow = typeof visits.$inferSelect;

export const recipientStateEnum = pgEnum('visit_recipient_state', [
  'called',
  'declined',
  'skipped',
]);

/** The unit's residents, or the office's staff, at the time of a visit. Later ones have no row. */
export const visitRecipients = pgTable(
  'visit_recipients',
  {
    visitId: uuid()
      .notNull()
      .references(() => visits.id),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id),
    /** "skipped" stands for Do Not Disturb. */
    state: recipientStateEnum().notNull(),
    /** When the link and telephone channels start. null once they have, or a device has confirmed. */
    fallbackAt: timestamp(INSTANT),
    /** Whether the resident has dismissed the visit as a missed call. */
    isDismissed: boolean().notNull().default(false),
    /** A copy of visits.startedAt, so that one index serves a member's calls in order. */
    startedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ name: 'visit_recipients_pk', columns: [table.visitId, table.membershipId] }),
    index('visit_recipients_membership_index').on(
      table.membershipId,
      table.startedAt,
      table.visitId,
    ),
  ],
);

export type VisitRecipientRow = typeof visitRecipients.$inferSelect;

/** A participant that is no session: the bearer of a token that serves one recipient in one call. */
export const callTokens = pgTable(
  'call_tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    visitId: uuid()
      .notNull()
      .references(() => visits.id, { onDelete: 'cascade' }),
    membershipId: uuid().notNull(),
    channel: ringChannelEnum().notNull(),
    tokenHash: text().notNull().unique('call_tokens_token_hash_unique'),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index('call_tokens_visit_index').on(table.visitId, table.membershipId)],
);
