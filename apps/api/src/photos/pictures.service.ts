import type { Photo } from '@foyer/contracts/photos';
import { Injectable } from '@nestjs/common';
import { Clock } from '#platform/adapters/clock';
import type { Transaction } from '#platform/database/database';
import { createFieldError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { updatePhoto } from './photos.repository';
import { PhotosService } from './photos.service';

/** Every member may see a picture, and a list can stay on screen for hours. */
const URL_LIFETIME_SECONDS = 24 * 60 * 60;

interface PictureChange {
  previousId?: string | null;
  /** undefined keeps the picture, and null removes it. */
  nextId: string | null | undefined;
}

/** A picture is the one photo of a post, coupon or reward. */
@Injectable()
export class PicturesService {
  constructor(
    private readonly clock: Clock,
    private readonly photos: PhotosService,
  ) {}

  /** Keeps the upload `nextId` and expires `previousId`. The caller has locked the row that names them. */
  async replacePicture(
    transaction: Transaction,
    { membershipId, communityId }: MemberPrincipal,
    { previousId = null, nextId = previousId }: PictureChange,
  ): Promise<void> {
    if (nextId === previousId) return;
    if (previousId) await updatePhoto(transaction, previousId, { expiresAt: this.clock.getNow() });
    if (!nextId) return;

    const isAttached = await this.photos.attachPhotos(transaction, membershipId, [nextId]);
    if (!isAttached) {
      throw createFieldError(
        'pictureId',
        'This picture is no longer available. Add it again.',
        'photo_unavailable',
      );
    }
    // The picture must outlast the deletion of its uploader's account.
    await updatePhoto(transaction, nextId, { uploaderId: communityId });
  }

  signPicture(pictureId: string | null): Photo | null {
    return pictureId ? this.photos.signPhoto(pictureId, URL_LIFETIME_SECONDS) : null;
  }
}
