import type { PageQuery } from '@foyer/contracts/common';
import type { VideoState } from '@foyer/contracts/videos';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { getCursorParameters, isBeforeCursor } from '#platform/database/pagination';
import { buildRepeatedRequestClause } from '#platform/database/repeated-request';
import { createValuePlaceholder, isAnyOf } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { type VideoRow, videos } from './videos.tables';

const isInCommunity = eq(videos.communityId, sql.placeholder('communityId'));
const isCommunityVideo = and(isInCommunity, eq(videos.id, sql.placeholder('videoId')));

const videoPageQuery = prepareQuery('video_page', (orm) =>
  orm
    .select()
    .from(videos)
    .where(
      and(
        isInCommunity,
        isAnyOf(videos.state, 'states'),
        isBeforeCursor(videos.createdAt, videos.id),
      ),
    )
    .orderBy(desc(videos.createdAt), desc(videos.id))
    .limit(sql.placeholder('rowLimit')),
);

export function selectVideoPage(
  executor: Executor,
  filter: { communityId: string; states: readonly VideoState[] },
  query: PageQuery,
): Promise<VideoRow[]> {
  return videoPageQuery(executor).execute({ ...filter, ...getCursorParameters(query) });
}

const videoQuery = prepareQuery('video_by_id', (orm) =>
  orm.select().from(videos).where(isCommunityVideo),
);

export async function findVideo(
  executor: Executor,
  communityId: string,
  videoId: string,
): Promise<VideoRow | undefined> {
  const [row] = await videoQuery(executor).execute({ communityId, videoId });
  return row;
}

const videoStateQuery = prepareQuery('video_state', (orm) =>
  orm
    .select({ state: videos.state })
    .from(videos)
    .where(eq(videos.playbackId, sql.placeholder('playbackId'))),
);

export async function findVideoState(
  executor: Executor,
  playbackId: string,
): Promise<VideoState | undefined> {
  const [row] = await videoStateQuery(executor).execute({ playbackId });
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

const insertVideoQuery = prepareQuery('insert_video', (orm) =>
  orm
    .insert(videos)
    .values({
      communityId: createValuePlaceholder('communityId'),
      requestId: createValuePlaceholder('requestId'),
      title: createValuePlaceholder('title'),
      playbackId: createValuePlaceholder('playbackId'),
      createdAt: createValuePlaceholder('createdAt'),
    })
    .onConflictDoUpdate(buildRepeatedRequestClause(videos))
    .returning(),
);

/** Returns the earlier video when `values.requestId` is repeated. */
export async function insertVideo(
  executor: Executor,
  values: Pick<VideoRow, 'communityId' | 'requestId' | 'title' | 'playbackId' | 'createdAt'>,
): Promise<VideoRow> {
  return getOnlyRow(await insertVideoQuery(executor).execute(values));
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

const deleteVideoQuery = prepareQuery('delete_video', (orm) =>
  orm.delete(videos).where(isCommunityVideo).returning(),
);

export async function deleteVideo(
  executor: Executor,
  communityId: string,
  videoId: string,
): Promise<VideoRow | undefined> {
  const [row] = await deleteVideoQuery(executor).execute({ communityId, videoId });
  return row;
}
