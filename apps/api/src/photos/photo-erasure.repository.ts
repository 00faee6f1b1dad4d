import type { Executor } from '#platform/database/database';
import { isAnyOf } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { photos } from './photos.tables';

const expireUploadsQuery = prepareQuery('expire_photo_uploads', (orm) =>
  orm
    .update(photos)
    .set({ expiresAt: new Date(0) })
    .where(isAnyOf(photos.uploaderId, 'uploaderIds')),
);

export async function expireUploads(executor: Executor, uploaderIds: string[]): Promise<void> {
  await expireUploadsQuery(executor).execute({ uploaderIds });
}
