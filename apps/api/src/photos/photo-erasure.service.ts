import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { UsersService } from '#identity/users/users.service';
import { type JobDefinition, JobsService } from '#platform/jobs/jobs.service';
import { expireUploads } from './photo-erasure.repository';
import { PhotosService } from './photos.service';

const DELETE_PHOTOS_JOB: JobDefinition<unknown> = {
  name: 'delete_account_photos',
  payloadSchema: z.unknown(),
};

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
