import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { locksMembership } from '#identity/memberships/membership-locks';
import type { Executor } from '#platform/database/database';
import { createRowPlaceholders, isAnyOf } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { type PhotoRow, photos } from './photos.tables';

const insertPhotoQuery = prepareQuery('insert_photo', (orm) =>
  orm.insert(photos).values(createRowPlaceholders(photos)),
);

export async function insertPhoto(executor: Executor, row: PhotoRow): Promise<void> {
  await insertPhotoQuery(executor).execute(row);
}

const memberUploadQuery = prepareQuery('current_member_upload', (orm) =>
  orm
    .select({ id: photos.id })
    .from(photos)
    .where(and(locksMembership, eq(photos.id, sql.placeholder('photoId')))),
);

/** Waits for a move-out or an account's deletion that is in progress. */
export async function isUploadOfCurrentMember(
  executor: Executor,
  upload: { photoId: string; membershipId: string },
): Promise<boolean> {
  const rows = await memberUploadQuery(executor).execute(upload);
  return rows.length === 1;
}

const clearExpiryQuery = prepareQuery('clear_photo_expiry', (orm) =>
  orm
    .update(photos)
    .set({ expiresAt: null })
    .where(
      and(
        isAnyOf(photos.id, 'photoIds'),
        eq(photos.uploaderId, sql.placeholder('uploaderId')),
        gt(photos.expiresAt, sql.placeholder('now')),
      ),
    ),
);

/** Returns how many of `photoIds` belong to the uploader and had an expiry after `now`. */
export async function clearPhotoExpiry(
  executor: Executor,
  filter: { photoIds: string[]; uploaderId: string; now: Date },
): Promise<number> {
  const { rowCount } = await clearExpiryQuery(executor).execute(filter);
  return rowCount ?? 0;
}

export async function selectExpiredPhotoIds(
  { orm }: Executor,
  now: Date,
  rowLimit: number,
): Promise<string[]> {
  const rows = await orm
    .select({ id: photos.id })
    .from(photos)
    .where(lte(photos.expiresAt, now))
    .limit(rowLimit);
  return rows.map((row) => row.id);
}

const deletePhotosQuery = prepareQuery('delete_photos', (orm) =>
  orm.delete(photos).where(isAnyOf(photos.id, 'photoIds')),
);

export async function deletePhotos(executor: Executor, photoIds: string[]): Promise<void> {
  await deletePhotosQuery(executor).execute({ photoIds });
}
