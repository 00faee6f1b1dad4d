import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { type PhotoRow, photos } from './photos.tables';

export async function insertPhoto({ orm }: Executor, row: PhotoRow): Promise<void> {
  await orm.insert(photos).values(row);
}

/** Returns how many of `photoIds` belong to the uploader and had an expiry after `now`. */
export async function clearPhotoExpiry(
  { orm }: Executor,
  { photoIds, uploaderId, now }: { photoIds: string[]; uploaderId: string; now: Date },
): Promise<number> {
  const { rowCount } = await orm
    .update(photos)
    .set({ expiresAt: null })
    .where(
      and(
        inArray(photos.id, photoIds),
        eq(photos.uploaderId, uploaderId),
        gt(photos.expiresAt, now),
      ),
    );
  return rowCount ?? 0;
}

export async function updatePhoto(
  { orm }: Executor,
  photoId: string,
  changes: Partial<PhotoRow>,
): Promise<void> {
  await orm.update(photos).set(changes).where(eq(photos.id, photoId));
}

export async function selectExpiredPhotoIds(
  { orm }: Executor,
  now: Date,
  rowLimit: number,
): Promise<string[]> {
  const rows = await orm
    .select({ id: photos.id })
    .from(photos)
    .where(and(lte(photos.expiresAt, now), eq(photos.isHeld, false)))
    .limit(rowLimit);
  return rows.map((row) => row.id);
}

export async function deletePhotos({ orm }: Executor, photoIds: string[]): Promise<void> {
  await orm.delete(photos).where(inArray(photos.id, photoIds));
}
