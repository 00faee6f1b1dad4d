import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { apiKeys } from '#identity/api-keys/api-keys.tables';
import { communities } from '#identity/communities/communities.tables';
import { memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import { INSTANT } from '#platform/database/columns';
import { expectedResidents } from '../expected-residents/expected-residents.tables';
import type { Proposal } from './comparison/proposed-change';

export const rosterImports = pgTable(
  'roster_imports',
  {
    id: uuid().primaryKey().defaultRandom(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    /** One of membershipId and apiKeyId is set. */
    membershipId: uuid().references(() => memberships.id),
    apiKeyId: uuid().references(() => apiKeys.id),
    addedUnitIds: uuid().array().notNull(),
    addedResidentIds: uuid().array().notNull(),
    appliedChangeCount: integer().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    undoneAt: timestamp(INSTANT),
  },
  (table) => [
    index('roster_imports_community_index').on(table.communityId, table.createdAt, table.id),
  ],
);

export type RosterImportRow = typeof rosterImports.$inferSelect;

/** The changes that an API key's import proposed. A dismissed one stays, so that it does not return. */
export const rosterProposals = pgTable(
  'roster_proposals',
  {
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    changeId: text().notNull(),
    /** CurrentResident's id. */
    personId: uuid().notNull(),
    /** Removing a listed person also removes the contact details proposed for them. */
    listingId: uuid().references(() => expectedResidents.id, { onDelete: 'cascade' }),
    /** A transfer's destination, which may be renamed while the proposal waits. */
    targetUnitId: uuid().references(() => units.id, { onDelete: 'cascade' }),
    proposal: jsonb().$type<Proposal>().notNull(),
    isDismissed: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.communityId, table.changeId] }),
    index('roster_proposals_listing_index').on(table.listingId),
    index('roster_proposals_unit_index').on(table.targetUnitId),
  ],
);

export type RosterProposalRow = typeof rosterProposals.$inferSelect;
