import { createHash } from 'node:crypto';
import type { BleAttempt, BleDenialCode, BleSyncReply } from '@foyer/contracts/ble';
import { Injectable } from '@nestjs/common';
import { min } from 'date-fns/min';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createForbiddenError, createNotFoundError } from '#platform/errors/api-error';
import { createAccessEventRow } from '../access-events/access-event-row';
import { AccessEventsService } from '../access-events/access-events.service';
import type { ControllerPrincipal } from '../door-controllers/controller-sockets';
import { DoorsService } from '../doors/doors.service';
import * as repository from './ble-controllers.repository';
import { CredentialSigner } from './credential-signer';

const DENIAL_REASONS: Record<BleDenialCode, string> = {
  wrong_door: 'The phone’s Bluetooth access is for another door',
  revoked: 'The phone’s Bluetooth access was removed',
  expired: 'The phone’s Bluetooth access had expired',
  clock_behind: 'The door’s clock was wrong',
};

/** Sends controllers what they verify credentials with, and stores the attempts that they report. */
@Injectable()
export class BleControllersService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accessEvents: AccessEventsService,
    private readonly doors: DoorsService,
    private readonly signer: CredentialSigner,
  ) {}

  async getSyncReply(doorId: string, knownDigest: string | null): Promise<BleSyncReply> {
    const now = this.clock.getNow();
    const doorConfiguration = await repository.findDoorConfiguration(this.database, doorId, now);
    if (!doorConfiguration) throw createNotFoundError('door');
    const fields = { ...doorConfiguration, issuerPublicKey: this.signer.publicKey };
    const digest = createHash('sha256').update(JSON.stringify(fields)).digest('base64url');
    return {
      serverTime: now.toISOString(),
      configuration: digest === knownDigest ? null : { ...fields, digest },
    };
  }

  /** A repeated eventId changes nothing. */
  async recordAttempt(controller: ControllerPrincipal, attempt: BleAttempt): Promise<void> {
    const { controllerId, communityId, doorId } = controller;
    const { eventId, denialCode } = attempt;
    if (attempt.doorId !== doorId) {
      throw createForbiddenError('wrong_door', 'This controller is paired with another door');
    }
    // A member of another community stays anonymous in this community's log.
    const actor = await repository.findActor(this.database, communityId, attempt.membershipId);
    const event = createAccessEventRow({
      eventId,
      requestId: eventId,
      at: min([attempt.at, this.clock.getNow()]),
      door: await this.doors.getDoor(communityId, doorId),
      method: 'ble',
      actor: actor ?? {},
      denial: denialCode && { code: denialCode, reason: DENIAL_REASONS[denialCode] },
      controllerId,
      reportedStatus: attempt.relayStatus,
    });
    await this.accessEvents.recordSettledAttempt(event);
  }
}
