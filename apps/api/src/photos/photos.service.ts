import { randomUUID } from 'node:crypto';
import { idSchema } from '@foyer/contracts/common';
import type { Photo } from '@foyer/contracts/photos';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addHours } from 'date-fns/addHours';
import { lockMembership } from '#identity/locks';
import { Clock } from '#platform/adapters/clock';
import type { FileContent } from '#platform/adapters/file-storage';
import { Database, type Transaction } from '#platform/database/database';
import { FilesService } from '#platform/files/files.service';
import { SignedUrlsService } from '#platform/files/signed-urls.service';
import { JobsService } from '#platform/jobs/jobs.service';
import { encodePhoto, type PhotoSource } from './encode-photo';
import * as repository from './photos.repository';

const UNATTACHED_LIFETIME_HOURS = 24;
const URL_LIFETIME_SECONDS = 15 * 60;
const DELETION_BATCH_SIZE = 100;

/** The first two digits spread the photos over 256 directories. */
function getPhotoPrefix(photoId: string): string {
  return `photos/${photoId.slice(0, 2)}/${photoId}`;
}

/** Reads the id from a URL that signPhoto returned, whether or not its signature has expired. */
export function findPhotoId(photoUrl: string): string | undefined {
  return idSchema.safeParse(photoUrl.split('/').at(-2)).data;
}

@Injectable()
export class PhotosService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly files: FilesService,
    private readonly signedUrls: SignedUrlsService,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule('delete_expired_photos', '17 * * * *', () =>
      this.deleteExpiredPhotos(),
    );
  }

  /**
   * Re-encodes `image`, stores it with a thumbnail and returns its id. It is deleted at `expiresAt`,
   * unless attachPhotos is called before. Call it outside transactions.
   */
  async storePhoto(uploaderId: string, image: PhotoSource, expiresAt?: Date): Promise<string> {
    const { fullSize, thumbnail } = await encodePhoto(image);
    const id = randomUUID();
    const now = this.clock.getNow();
    // The row comes first, so that the files of an interrupted upload are deleted at its expiry.
    await repository.insertPhoto(this.database, {
      id,
      uploaderId,
      createdAt: now,
      expiresAt: expiresAt ?? addHours(now, UNATTACHED_LIFETIME_HOURS),
    });
    await Promise.all([
      this.files.writeFile(`${getPhotoPrefix(id)}/full.jpg`, fullSize),
      this.files.writeFile(`${getPhotoPrefix(id)}/thumbnail.jpg`, thumbnail),
    ]);
    return id;
  }

  /** Checks the membership last, because an account's deletion erases only the files stored so far. */
  async storeMemberPhoto(membershipId: string, image: PhotoSource): Promise<Photo> {
    const photoId = await this.storePhoto(membershipId, image);
    try {
      await this.database.runTransaction((transaction) =>
        lockMembership(transaction, { membershipId }),
      );
    } catch (error) {
      await this.deletePhotos([photoId]);
      throw error;
    }
    return this.signPhoto(photoId);
  }

  /**
   * Keeps photos permanently. Returns false unless all are unexpired, unattached uploads of
   * `uploaderId`, in which case the caller must roll `transaction` back.
   */
  async attachPhotos(
    transaction: Transaction,
    uploaderId: string,
    photoIds: string[],
  ): Promise<boolean> {
    if (photoIds.length === 0) return true;
    const filter = { photoIds, uploaderId, now: this.clock.getNow() };
    return (await repository.clearPhotoExpiry(transaction, filter)) === photoIds.length;
  }

  /** Does no I/O and no access check: call it only for a principal who may see the photo. */
  signPhoto(photoId: string, minLifetimeSeconds: number = URL_LIFETIME_SECONDS): Photo {
    const path = this.signedUrls.signPath(getPhotoPrefix(photoId), minLifetimeSeconds);
    return { id: photoId, url: `${path}/full.jpg`, thumbnailUrl: `${path}/thumbnail.jpg` };
  }

  /** Does no access check. Returns undefined if the file is missing. */
  readPhoto(photoId: string): Promise<FileContent | undefined> {
    return this.files.readFile(`${getPhotoPrefix(photoId)}/full.jpg`);
  }

  async deleteExpiredPhotos(): Promise<void> {
    const now = this.clock.getNow();
    let photoIds: string[];
    do {
      photoIds = await repository.selectExpiredPhotoIds(this.database, now, DELETION_BATCH_SIZE);
      await this.deletePhotos(photoIds);
    } while (photoIds.length === DELETION_BATCH_SIZE);
  }

  private async deletePhotos(photoIds: string[]): Promise<void> {
    // Files are deleted first, so that a failure leaves rows for deleteExpiredPhotos to find.
    await Promise.all(photoIds.map((id) => this.files.deletePrefix(getPhotoPrefix(id))));
    await repository.deletePhotos(this.database, photoIds);
  }
}
