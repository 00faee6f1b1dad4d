import { INVITE_DELIVERIES } from '@foyer/contracts/invites';
import { gt, type SQL, sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { communities } from '#identity/communities/communities.tables';
import { roleEnum } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import { INSTANT } from '#platform/database/columns';
import { expectedResidents } from '../expected-residents/expected-residents.tables';

export const inviteDeliveryEnum = pgEnum('invite_delivery', INVITE_DELIVERIES);

const hasUsesLeft = sql`invites.revoked_at is null and invites.use_count < invites.max_uses`;

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    unitId: uuid().references(() => units.id, { onDelete: 'cascade' }),
    role: roleEnum().notNull(),
    /** null until the first attempt to send an email invite. */
    codeHash: text().unique('invites_code_hash_unique'),
    delivery: inviteDeliveryEnum().notNull().default('code'),
    expectedResidentId: uuid().references(() => expectedResidents.id, { onDelete: 'cascade' }),
    /** The expected residents for whom a letter was printed. Each has one of its uses. */
    recipientIds: uuid().array().notNull().default([]),
    /** The move-in of whoever joins with this code. */
    startsAt: timestamp(INSTANT),
    email: text(),
    /** Set while the email waits in the outbox. */
    nextSendAt: timestamp(INSTANT),
    sentAt: timestamp(INSTANT),
    maxUses: integer().notNull(),
    useCount: integer().notNull().default(0),
    createdByUserId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestamp(INSTANT).notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
    revokedAt: timestamp(INSTANT),
  },
  (table) => [
    index('invites_community_index').on(table.communityId, table.createdAt, table.id),
    index('invites_unit_index').on(table.unitId),
    index('invites_resident_index').on(table.expectedResidentId),
    // These two cover the conditions in join-status.ts.
    index('invites_letter_index')
      .on(table.communityId, table.unitId, table.expiresAt)
      .where(sql`${hasUsesLeft} and ${table.delivery} = 'letter'`),
    index('invites_email_index')
      .on(table.communityId, table.expectedResidentId, table.expiresAt)
      .where(sql`${hasUsesLeft} and coalesce(${table.sentAt}, ${table.nextSendAt}) is not null`),
    check('invites_use_count_within_limit', sql`${table.useCount} <= ${table.maxUses}`),
  ],
);

export type InviteRow = typeof invites.$inferSelect;

export function isUsableInvite(now: Date): SQL {
  return sql`${hasUsesLeft} and ${gt(invites.expiresAt, now)}`;
}
