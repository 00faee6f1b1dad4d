import type { IncomingCall } from '@foyer/contracts/visits';
import { Inject, Injectable } from '@nestjs/common';
import { PhotosService } from '#photos/photos.service';
import { Clock } from '#platform/adapters/clock';
import { CONFIG, type Config } from '#platform/config/config';
import { createIceServers } from '../visits/ice-servers';
import type { VisitWithKiosk } from '../visits/visits.repository';

const PHOTO_URL_MIN_LIFETIME_SECONDS = 120;

/** The only source of a participant's photo URL. Use it only while the call is in progress. */
@Injectable()
export class IncomingCallsService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly clock: Clock,
    private readonly photos: PhotosService,
  ) {}

  signPhotoUrl(photoId: string): string {
    return this.photos.signPhoto(photoId, PHOTO_URL_MIN_LIFETIME_SECONDS).url;
  }

  toIncomingCall(visit: VisitWithKiosk): IncomingCall {
    const { id, communityId, kioskId, doorId, unitId, photoId, callState, openedDoor } = visit;
    const photoUrl = photoId && this.signPhotoUrl(photoId);
    return {
      kind: unitId ? 'unit' : 'office',
      visit: {
        id,
        communityId,
        kioskId,
        unitId,
        photoUrl,
        callState,
        openedDoor,
        startedAt: visit.startedAt.toISOString(),
        endedAt: null,
      },
      kiosk: { id: kioskId, doorId, name: visit.kioskName, hasMicrophone: visit.hasMicrophone },
      photoUrl,
      iceServers: createIceServers(this.config, visit),
      remainingMs: visit.expiresAt.getTime() - this.clock.getNow().getTime(),
    };
  }
}
