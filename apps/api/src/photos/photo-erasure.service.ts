import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { PersonalDataService } from '#identity/personal-data/personal-data.service';
import type { Transaction } from '#platform/database/database';
import { type JobDefinition, JobsService } from '#platform/jobs/jobs.service';
import * as repository from './photo-erasure.repository';
import { PhotosService } from './photos.service';

const DELETE_PHOTOS_JOB: JobDefinition<unknown> = {
  name: 'delete_account_photos',
  payloadSchema: z.unknown(),
};

/** Storage cannot roll back, so a job deletes the files of erased photos after the commit. */
@Injectable()
export class PhotoErasureService implements OnModuleInit {
  constructor(
    private readonly jobs: JobsService,
    private readonly personalData: PersonalDataService,
    private readonly photos: PhotosService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(DELETE_PHOTOS_JOB, () => this.photos.deleteExpiredPhotos());
    // The module that attached a photo decides when it is erased.
    this.personalData.personErased.addHandler(async (transaction, { membershipIds }) => {
      await repository.expireUnattachedUploads(transaction, membershipIds);
      await this.jobs.enqueueJob(transaction, DELETE_PHOTOS_JOB, {});
    });
  }

  async erasePhotos(transaction: Transaction, photoIds: string[]): Promise<void> {
    if (photoIds.length === 0) return;
    await repository.expirePhotos(transaction, photoIds);
    await this.jobs.enqueueJob(transaction, DELETE_PHOTOS_JOB, {});
  }

  /** Keeps `heldPhotoIds` past their expiry, and releases the uploaders' other photos. */
  replaceHeldPhotos(
    transaction: Transaction,
    selection: repository.HeldPhotoSelection,
  ): Promise<void> {
    return repository.updateHeldPhotos(transaction, selection);
  }
}
