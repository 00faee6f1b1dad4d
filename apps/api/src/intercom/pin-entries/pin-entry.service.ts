import { randomUUID } from 'node:crypto';
import { isDoorRuleDenial } from '@foyer/contracts/access-decision';
import type { AccessEvent } from '@foyer/contracts/access-events';
import { INVALID_PIN_CODE, INVALID_PIN_REASON } from '@foyer/contracts/key-pin';
import type { PinEntryInput, PinOpening } from '@foyer/contracts/visits';
import { HttpStatus, Injectable } from '@nestjs/common';
import { DoorsService } from '#access/doors/doors.service';
import { KeyUnlockService } from '#access/keys/key-unlock.service';
import type { KioskPrincipal } from '#access/kiosks/kiosk-sockets';
import { PinsService } from '#access/pins/pins.service';
import { type DoorTap, UnlockService } from '#access/unlock/unlock.service';
import { Database } from '#platform/database/database';
import { ApiError, createForbiddenError } from '#platform/errors/api-error';
import { PinAlertsService } from './pin-alerts.service';
import { PinGuessesService } from './pin-guesses.service';
import { lookUpPin, type PinHolder } from './pin-holders.repository';
import { insertPinVisit } from './pin-visits.repository';

interface PinEntry extends PinEntryInput {
  receivedAt: Date;
}

/** An invalid PIN gets the answer of an unknown one. A valid one learns that the door is closed. */
function concealDenial(error: unknown): never {
  const isDenial = error instanceof ApiError && error.statusCode === HttpStatus.FORBIDDEN;
  if (!isDenial || isDoorRuleDenial(error.body.code)) throw error;
  throw createForbiddenError(INVALID_PIN_CODE, INVALID_PIN_REASON);
}

function getUnitId(holder: PinHolder): string | null {
  return holder.kind === 'key' ? holder.key.unitId : holder.member.unitId;
}

/** Opens a kiosk's door for the PIN of a key, a pass or a member. */
@Injectable()
export class PinEntryService {
  constructor(
    private readonly database: Database,
    private readonly doors: DoorsService,
    private readonly keyUnlock: KeyUnlockService,
    private readonly pinAlerts: PinAlertsService,
    private readonly pinGuesses: PinGuessesService,
    private readonly pins: PinsService,
    private readonly unlock: UnlockService,
  ) {}

  async unlockWithPin(kiosk: KioskPrincipal, { pin, ...tap }: PinEntry): Promise<void> {
    const { communityId, kioskId, doorId } = kiosk;
    const pinHash = this.pins.hashPin(communityId, pin);
    const { holder, wasIssued } = await lookUpPin(this.database.entryPath, {
      communityId,
      pinHash,
    });
    await this.pinGuesses.admitPin(kioskId, { isGuess: !wasIssued });
    // A wrong PIN gets a visit too, to which the kiosk then adds its photo.
    const visitId = await insertPinVisit(this.database.entryPath, {
      id: randomUUID(),
      communityId,
      kioskId,
      unitId: holder && getUnitId(holder),
      isWrongPin: !holder,
      requestId: tap.requestId,
      startedAt: tap.receivedAt,
    });
    if (!wasIssued) await this.pinAlerts.reportGuess(kiosk);
    if (!holder) throw createForbiddenError(INVALID_PIN_CODE, INVALID_PIN_REASON);
    await this.unlockDoor(holder, { ...tap, doorId }, visitId).catch(concealDenial);
  }

  getOutcome({ doorId }: KioskPrincipal, requestId: string): Promise<PinOpening> {
    return this.unlock
      .getOutcome(requestId, (event) => event.doorId === doorId && event.visitId !== null)
      .catch(concealDenial);
  }

  private async unlockDoor(holder: PinHolder, tap: DoorTap, visitId: string): Promise<AccessEvent> {
    if (holder.kind === 'key') return this.keyUnlock.unlockWithKey(holder, { ...tap, visitId });
    return this.unlock.unlockDoor({
      ...tap,
      door: await this.doors.getDoor(holder.member.communityId, tap.doorId),
      subject: holder,
      method: 'pin',
      actor: { ...holder.member, visitId },
    });
  }
}
