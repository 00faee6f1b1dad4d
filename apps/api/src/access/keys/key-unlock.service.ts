import type { AccessEvent } from '@foyer/contracts/access-events';
import { Injectable } from '@nestjs/common';
import { DoorsService } from '../doors/doors.service';
import { type DoorTap, UnlockService } from '../unlock/unlock.service';
import type { KeyHolder } from './key-holder.repository';
import { createUseClaim } from './key-use';

interface KeyUnlock extends DoorTap {
  /** Set when the holder entered the key's PIN at a kiosk. */
  visitId?: string;
}

/** The one way in which a key opens a door, by its link or by its PIN. */
@Injectable()
export class KeyUnlockService {
  constructor(
    private readonly doors: DoorsService,
    private readonly unlock: UnlockService,
  ) {}

  async unlockWithKey(
    { key, issuer, timeZone }: KeyHolder,
    { doorId, requestId, expiresAt, receivedAt, visitId }: KeyUnlock,
  ): Promise<AccessEvent> {
    return this.unlock.unlockDoor({
      requestId,
      expiresAt,
      receivedAt,
      door: await this.doors.getDoor(key.communityId, doorId),
      subject: { kind: 'key', key, issuer, timeZone },
      method: 'key',
      actor: { keyId: key.id, membershipId: key.membershipId, unitId: key.unitId, visitId },
      claimAccess: createUseClaim({ key, timeZone }, receivedAt),
    });
  }
}
