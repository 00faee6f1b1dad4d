import { ENTRY_PHOTO_RETENTION_DAYS } from '@foyer/contracts/visits';
import { Inject, Injectable } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { subMinutes } from 'date-fns/subMinutes';
import type { Logger } from 'pino';
import type { PhotoSource } from '#photos/encode-photo';
import { PhotosService } from '#photos/photos.service';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { LOGGER } from '#platform/logging/logger';
import { IncomingCallsService } from '../ringing/incoming-calls.service';
import { ParticipantSockets } from '../ringing/participant-sockets';
import { getActiveParticipants } from './call-rules';
import { CallsService } from './calls.service';
import {
  findVisitIdWithoutPhoto,
  type KioskVisitFilter,
  setVisitPhoto,
} from './visit-photos.repository';

/** After this, a visit's record is final. */
const PHOTO_DEADLINE_MINUTES = 10;

@Injectable()
export class VisitPhotosService {
  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly calls: CallsService,
    private readonly incomingCalls: IncomingCallsService,
    private readonly participantSockets: ParticipantSockets,
    private readonly photos: PhotosService,
  ) {}

  /** Discards the image unless `filter` matches a recent visit without a photo. */
  async addPhoto(filter: KioskVisitFilter, image: PhotoSource): Promise<void> {
    const since = subMinutes(this.clock.getNow(), PHOTO_DEADLINE_MINUTES);
    const visitId = await findVisitIdWithoutPhoto(this.database, filter, since);
    if (visitId) await this.attachPhoto(visitId, await this.storeEntryPhoto(filter.kioskId, image));
  }

  storeEntryPhoto(kioskId: string, image: PhotoSource): Promise<string> {
    const expiresAt = addDays(this.clock.getNow(), ENTRY_PHOTO_RETENTION_DAYS);
    return this.photos.storePhoto(kioskId, image, expiresAt);
  }

  /** For a photo inside a call's or a PIN's request, whose failure must not fail that request. */
  async ignoreFailure<Result>(photoWork: Promise<Result>): Promise<Result | null> {
    try {
      return await photoWork;
    } catch (error) {
      this.logger.warn({ error }, 'Entry photo was not stored');
      return null;
    }
  }

  /** Keeps a visit's first photo, and sends it to whoever is still in the call. */
  attachPhoto(visitId: string, photoId: string): Promise<void> {
    return this.calls.changeCall(visitId, async (transaction, call) => {
      if (call.visit.photoId) return;
      await setVisitPhoto(transaction, visitId, photoId);
      const participantIds = getActiveParticipants(call, this.clock.getNow()).map(({ id }) => id);
      const photoUrl = this.incomingCalls.signPhotoUrl(photoId);
      transaction.onCommit(() =>
        this.participantSockets.emitToParticipants(participantIds, 'call:photo', {
          visitId,
          photoUrl,
        }),
      );
    });
  }
}
