import { Injectable, type OnModuleInit } from '@nestjs/common';
import { inArray } from 'drizzle-orm';
import * as z from 'zod';
import type { Executor } from '../database/database';
import { type JobDefinition, JobsService } from '../jobs/jobs.service';
import { UsersService } from '../users/users.service';
import { PhotosService } from './photos.service';
import { photos } from './photos.tables';

const DELETE_PHOTOS_JOB: JobDefinition<unknown> = {
  name: 'delete_account_photos',
  payloadSchema: z.unknown(),
};

async function expireUploads({ orm }: Executor, uploaderIds: string[]): Promise<void> {
  await orm
    .update(photos)
    .set({ expiresAt: new Date(0) })
    .where(inArray(photos.uploaderId, uploaderIds));
}

/** Storage cannot roll back, so a job deletes a deleted account's files after the commit. */
@Injectable()
export class PhotoErasureService implements OnModuleInit {
  constructor(
    private readonly jobs: JobsService,
    private readonly photos: PhotosService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(DELETE_PHOTOS_JOB, () => this.photos.deleteExpiredPhotos());
    this.users.accountDeleted.addHandler(async (transaction, { membershipIds }) => {
      await expireUploads(transaction, membershipIds);
      await this.jobs.enqueueJob(transaction, DELETE_PHOTOS_JOB, {});
    });
  }
}
