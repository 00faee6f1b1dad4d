import { VIDEO_STATES } from '@foyer/contracts/videos';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  real,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { communities } from '#identity/communities/communities.tables';
import { INSTANT } from '#platform/database/columns';

export const videoStateEnum = pgEnum('video_state', VIDEO_STATES);

export const videos = pgTable(
  'videos',
  {
    id: uuid().primaryKey().defaultRandom(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    /** The client's id for the upload, so that a repeated request adds no video. */
    requestId: uuid(),
    title: text().notNull(),
    /** Names the video's files in storage. */
    playbackId: uuid().notNull().unique('videos_playback_id_unique'),
    state: videoStateEnum().notNull().default('processing'),
    failureReason: text(),
    attemptCount: integer().notNull().default(0),
    durationS: integer(),
    aspectRatio: real(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    unique('videos_request_id_unique').on(table.requestId, table.communityId),
    index('videos_community_index').on(table.communityId, table.createdAt, table.id),
    index('videos_processing_index')
      .on(table.attemptCount, table.createdAt)
      .where(sql`${table.state} = 'processing'`),
  ],
);

export type VideoRow = typeof videos.$inferSelect;
