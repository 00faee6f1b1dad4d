import type { PageQuery } from '@foyer/contracts/common';
import { type PostSort } from '@foyer/contracts/notices';
import type { VideoState } from '@foyer/contracts/videos';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { createListOrder, type ListOrder } from '#platform/database/list-order';
import { buildRepeatedRequestClause } from '#platform/database/repeated-request';
import { buildTextSearchCondition } from '../text-search';
import { type VideoRow, videos } from './videos.tables';

export interface VideoFilter {
  communityId: string;
  states: readonly VideoState[];
  search?: string;
}

function matchesFilter({ communityId, states, search }: VideoFilter): SQL | undefined {
  return and(
    eq(videos.communityId, communityId),
    inArray(videos.state, states),
    buildTextSearchCondition(videos.title, search),
  );
}

export function countVideos({ orm }: Executor, filter: VideoFilter): Promise<number> {
  return orm.$count(videos, matchesFilter(filter));
}

export const VIDEO_ORDERS: Record<PostSort, ListOrder<VideoRow>> = {
  newest: createListOrder(videos, 'createdAt', 'desc'),
  oldest: createListOrder(videos, 'createdAt', 'asc'),
  title: createListOrder(videos, 'title', 'asc'),
};

export function selectVideoPage(
  { orm }: Executor,
  filter: VideoFilter,
  { cursor, limit }: PageQuery,
  order: ListOrder<VideoRow>,
): Promise<VideoRow[]> {
  return orm
    .select()
    .from(videos)
    .where(and(matchesFilter(filter), order.buildCursorCondition(cursor)))
    .orderBy(...order.orderBy)
    .limit(limit + 1);
}

export async function findVideo(
  { orm }: Executor,
  communityId: string,
  videoId: string,
): Promise<VideoRow | undefined> {
  const [row] = await orm
    .select()
    .from(videos)
    .where(and(eq(videos.communityId, communityId), eq(videos.id, videoId)));
  return row;
}

export async function findVideoState(
  { orm }: Executor,
  playbackId: string,
): Promise<VideoState | undefined> {
  const [row] = await orm
    .select({ state: videos.state })
    .from(videos)
    .where(eq(videos.playbackId, playbackId));
  return row?.state;
}

/** Fewest attempts first, so that a video that keeps failing does not delay the others. */
export async function findNextProcessingVideo({ orm }: Executor): Promise<VideoRow | undefined> {
  const [row] = await orm
    .select()
    .from(videos)
    .where(eq(videos.state, 'processing'))
    .orderBy(videos.attemptCount, videos.createdAt)
    .limit(1);
  return row;
}

/** Returns the earlier video when `row.requestId` is repeated. */
export async function insertVideo(
  { orm }: Executor,
  row: typeof videos.$inferInsert,
): Promise<VideoRow> {
  const rows = await orm
    .insert(videos)
    .values(row)
    .onConflictDoUpdate(buildRepeatedRequestClause(videos))
    .returning();
  return getOnlyRow(rows);
}

/** Returns false if the video has been deleted or is no longer processing. */
export async function updateProcessingVideo(
  { orm }: Executor,
  videoId: string,
  changes: Partial<VideoRow>,
): Promise<boolean> {
  const { rowCount } = await orm
    .update(videos)
    .set(changes)
    .where(and(eq(videos.id, videoId), eq(videos.state, 'processing')));
  return rowCount === 1;
}

export async function deleteVideo(
  { orm }: Executor,
  communityId: string,
  videoId: string,
): Promise<VideoRow | undefined> {
  const [row] = await orm
    .delete(videos)
    .where(and(eq(videos.communityId, communityId), eq(videos.id, videoId)))
    .returning();
  return row;
}
