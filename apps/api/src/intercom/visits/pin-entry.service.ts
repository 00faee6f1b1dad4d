import { randomUUID } from 'node:crypto';
import { INVALID_PIN_CODE, INVALID_PIN_REASON } from '@foyer/contracts/key-pin';
import type { PinEntryInput } from '@foyer/contracts/visits';
import { HttpStatus, Injectable } from '@nestjs/common';
import type { KeyHolderPrincipal } from '#access/keys/key-holder.repository';
import { KeyPinsService } from '#access/keys/key-pins.service';
import { KeyUnlockService } from '#access/keys/key-unlock.service';
import type { KioskPrincipal } from '#access/kiosks/kiosk-sockets';
import { Database } from '#platform/database/database';
import { ApiError, createForbiddenError } from '#platform/errors/api-error';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { PinFailuresService } from './pin-failures.service';
import { insertPinVisit, setVisitPhoto } from './pin-visits.repository';
import { VisitPhotosService } from './visit-photos.service';

const WRONG_PINS_PER_KIOSK: RateLimit = { name: 'wrong_pins', maxAttempts: 5, windowSeconds: 300 };

interface PinEntry extends PinEntryInput {
  receivedAt: Date;
  /** null when the kiosk's camera failed. */
  image: Buffer | null;
}

/** Opens a kiosk's door for a visitor who has entered a key's PIN. */
@Injectable()
export class PinEntryService {
  constructor(
    private readonly database: Database,
    private readonly keyPins: KeyPinsService,
    private readonly keyUnlock: KeyUnlockService,
    private readonly pinFailures: PinFailuresService,
    private readonly rateLimits: RateLimitsService,
    private readonly visitPhotos: VisitPhotosService,
  ) {}

  async unlockWithPin(kiosk: KioskPrincipal, entry: PinEntry): Promise<void> {
    const doorError = await this.rateLimits.limitFailures(WRONG_PINS_PER_KIOSK, kiosk.kioskId, () =>
      this.tryPin(kiosk, entry),
    );
    if (doorError) throw doorError;
  }

  /** Throws for a denied PIN. A door's failure is returned, so that it does not count as one. */
  private async tryPin(kiosk: KioskPrincipal, entry: PinEntry): Promise<ApiError | null> {
    const holder = await this.keyPins.findHolder(kiosk.communityId, entry.pin);
    if (holder) {
      const error = await this.unlockAsVisit(kiosk, holder, entry);
      if (error?.statusCode !== HttpStatus.FORBIDDEN) return error;
    }
    await this.pinFailures.recordFailure(kiosk);
    throw createForbiddenError(INVALID_PIN_CODE, INVALID_PIN_REASON);
  }

  /** Records the visit, and returns the unlock's error, or null once the door has opened. */
  private async unlockAsVisit(
    { communityId, kioskId, doorId }: KioskPrincipal,
    holder: KeyHolderPrincipal,
    { requestId, receivedAt, image }: PinEntry,
  ): Promise<ApiError | null> {
    const newVisitId = randomUUID();
    const visitId = await insertPinVisit(this.database, {
      id: newVisitId,
      communityId,
      kioskId,
      unitId: holder.key.unitId,
      requestId,
      startedAt: receivedAt,
    });
    // The command expires 3 s after receivedAt, so it cannot wait for the photo's storage.
    const [unlockResult, photoResult] = await Promise.allSettled([
      this.keyUnlock.unlockWithKey(holder, { doorId, requestId, receivedAt, visitId }),
      image && visitId === newVisitId ? this.attachPhoto(kioskId, visitId, image) : null,
    ]);
    if (photoResult.status === 'rejected') throw photoResult.reason;
    if (unlockResult.status === 'fulfilled') return null;
    if (unlockResult.reason instanceof ApiError) return unlockResult.reason;
    throw unlockResult.reason;
  }

  private async attachPhoto(kioskId: string, visitId: string, image: Buffer): Promise<void> {
    const photoId = await this.visitPhotos.storeEntryPhoto(kioskId, image);
    if (photoId) await setVisitPhoto(this.database, visitId, photoId);
  }
}
