import { ENTRY_PHOTO_RETENTION_DAYS } from '@foyer/contracts/visits';
import { Inject, Injectable } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import type { Logger } from 'pino';
import { PhotosService } from '#photos/photos.service';
import { Clock } from '#platform/adapters/clock';
import { LOGGER } from '#platform/logging/logger';

@Injectable()
export class VisitPhotosService {
  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly clock: Clock,
    private readonly photos: PhotosService,
  ) {}

  /** Returns null for an unreadable image or a storage failure, which must not stop the visit. */
  async storeEntryPhoto(kioskId: string, image: Buffer): Promise<string | null> {
    const expiresAt = addDays(this.clock.getNow(), ENTRY_PHOTO_RETENTION_DAYS);
    try {
      return await this.photos.storePhoto(kioskId, image, expiresAt);
    } catch (error) {
      this.logger.warn({ error, kioskId }, 'Entry photo was not stored');
      return null;
    }
  }
}
