import { randomUUID } from 'node:crypto';
import { isDoorRuleDenial } from '@foyer/contracts/access-decision';
import { INVALID_PIN_CODE, INVALID_PIN_REASON } from '@foyer/contracts/key-pin';
import type { PinEntryInput, PinOpening } from '@foyer/contracts/visits';
import { HttpStatus, Injectable } from '@nestjs/common';
import { KeyPinsService } from '#access/keys/key-pins.service';
import { KeyUnlockService } from '#access/keys/key-unlock.service';
import type { KioskPrincipal } from '#access/kiosks/kiosk-sockets';
import { UnlockService } from '#access/unlock/unlock.service';
import { Database } from '#platform/database/database';
import { ApiError, createForbiddenError } from '#platform/errors/api-error';
import { PinGuessesService } from './pin-guesses.service';
import { insertPinVisit } from './pin-visits.repository';

interface PinEntry extends PinEntryInput {
  receivedAt: Date;
}

/** An invalid key gets the answer of an unknown PIN. A valid one learns that the door is closed. */
function concealDenial(error: unknown): never {
  const isDenial = error instanceof ApiError && error.statusCode === HttpStatus.FORBIDDEN;
  if (!isDenial || isDoorRuleDenial(error.body.code)) throw error;
  throw createForbiddenError(INVALID_PIN_CODE, INVALID_PIN_REASON);
}

/** Opens a kiosk's door for a visitor who has entered a key's PIN. */
@Injectable()
export class PinEntryService {
  constructor(
    private readonly database: Database,
    private readonly keyPins: KeyPinsService,
    private readonly keyUnlock: KeyUnlockService,
    private readonly pinGuesses: PinGuessesService,
    private readonly unlock: UnlockService,
  ) {}

  async unlockWithPin(kiosk: KioskPrincipal, { pin, ...tap }: PinEntry): Promise<void> {
    const { communityId, kioskId, doorId } = kiosk;
    const holder = await this.keyPins.findHolder(communityId, pin);
    await this.pinGuesses.admitPin(kioskId, { isGuess: !holder });
    if (!holder) {
      await this.pinGuesses.reportGuess(kiosk);
      throw createForbiddenError(INVALID_PIN_CODE, INVALID_PIN_REASON);
    }
    const visitId = await insertPinVisit(this.database, {
      id: randomUUID(),
      communityId,
      kioskId,
      unitId: holder.key.unitId,
      requestId: tap.requestId,
      startedAt: tap.receivedAt,
    });
    await this.keyUnlock.unlockWithKey(holder, { ...tap, doorId, visitId }).catch(concealDenial);
  }

  getOutcome({ doorId }: KioskPrincipal, requestId: string): Promise<PinOpening> {
    return this.unlock
      .getOutcome(requestId, (event) => event.doorId === doorId && event.visitId !== null)
      .catch(concealDenial);
  }
}
