import { and, inArray, isNotNull, ne, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { photos } from './photos.tables';

async function expireMatchingPhotos({ orm }: Executor, condition: SQL | undefined): Promise<void> {
  await orm
    .update(photos)
    .set({ expiresAt: new Date(0) })
    .where(condition);
}

export function expirePhotos(executor: Executor, photoIds: string[]): Promise<void> {
  return expireMatchingPhotos(executor, inArray(photos.id, photoIds));
}

export function expireUnattachedUploads(executor: Executor, uploaderIds: string[]): Promise<void> {
  return expireMatchingPhotos(
    executor,
    and(inArray(photos.uploaderId, uploaderIds), isNotNull(photos.expiresAt)),
  );
}

/** Both are subqueries, and neither yields null. */
export interface HeldPhotoSelection {
  uploaderIds: SQLWrapper;
  heldPhotoIds: SQLWrapper;
}

export async function updateHeldPhotos(
  { orm }: Executor,
  { uploaderIds, heldPhotoIds }: HeldPhotoSelection,
): Promise<void> {
  const isHeld = sql`(${inArray(photos.id, heldPhotoIds)})`;
  // With IN, the planner joins the subquery to a scan of every photo.
  const isFromUploaders = sql`${photos.uploaderId} = any(array${uploaderIds})`;
  await orm
    .update(photos)
    .set({ isHeld })
    .where(and(isFromUploaders, ne(photos.isHeld, isHeld)));
}
