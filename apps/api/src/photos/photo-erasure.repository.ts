import { inArray } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { photos } from './photos.tables';

export async function expireUploads({ orm }: Executor, uploaderIds: string[]): Promise<void> {
  await orm
    .update(photos)
    .set({ expiresAt: new Date(0) })
    .where(inArray(photos.uploaderId, uploaderIds));
}
