import { findDoorRuleDenial } from '@foyer/contracts/access-decision';
import type { BleAttempt, BleDenialCode, BleRevocation, BleSyncReply } from '@foyer/contracts/ble';
import type { CodedMessage } from '@foyer/contracts/messages';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { min } from 'date-fns/min';
import { MembershipsService } from '#identity/memberships/memberships.service';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createForbiddenError, createNotFoundError } from '#platform/errors/api-error';
import { createAccessEventRow } from '../access-events/access-event-row';
import { AccessEventsService } from '../access-events/access-events.service';
import {
  type ControllerPrincipal,
  ControllerSockets,
} from '../door-controllers/controller-sockets';
import { canEnforceRules } from '../door-controllers/controller-status';
import { createDigest } from '../door-controllers/create-digest';
import { findDoor, selectDoors } from '../doors/doors.repository';
import { DoorsService } from '../doors/doors.service';
import * as repository from './ble-controllers.repository';
import { selectGrantedDoors } from './ble-grants.repository';
import { CredentialSigner } from './credential-signer';
import { createRevocation } from './serial-numbers';

const DENIAL_REASONS: Record<BleDenialCode, CodedMessage> = {
  wrong_door: /* i18n */ {
    id: 'ble_denial.wrong_door',
    message: 'The phone’s Bluetooth access is for another door',
  },
  revoked: /* i18n */ {
    id: 'ble_denial.revoked',
    message: 'The phone’s Bluetooth access was removed',
  },
  expired: /* i18n */ {
    id: 'ble_denial.expired',
    message: 'The phone’s Bluetooth access had expired',
  },
  clock_behind: /* i18n */ { id: 'ble_denial.clock_behind', message: 'The door’s clock was wrong' },
  locked_down: /* i18n */ { id: 'ble_denial.locked_down', message: 'The door was locked down' },
  door_closed: /* i18n */ {
    id: 'ble_denial.door_closed',
    message: 'The door was closed or outside its opening hours',
  },
};

/** Sends controllers what they verify credentials with, and stores the attempts that they report. */
@Injectable()
export class BleControllersService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accessEvents: AccessEventsService,
    private readonly controllerSockets: ControllerSockets,
    private readonly doors: DoorsService,
    private readonly memberships: MembershipsService,
    private readonly signer: CredentialSigner,
  ) {}

  onModuleInit(): void {
    // A role decides whom the rules exempt from hours and lockdowns.
    this.memberships.roleChanged.addHandler(async (transaction, { communityId }) => {
      for (const { id } of await selectDoors(transaction, communityId)) {
        transaction.onCommit(() => this.controllerSockets.announceRules(id));
      }
    });
  }

  async getSyncReply(
    controller: ControllerPrincipal,
    knownDigest: string | null,
  ): Promise<BleSyncReply> {
    const now = this.clock.getNow();
    const doorConfiguration = await repository.findDoorConfiguration(
      this.database.entryPath,
      controller.doorId,
      now,
    );
    if (!doorConfiguration) throw createNotFoundError('door');
    const fields = {
      beacon: doorConfiguration.beacon,
      revocations: [
        ...doorConfiguration.revocations,
        ...(await this.listRuleRevocations(controller, now)),
      ],
      issuerPublicKey: this.signer.publicKey,
    };
    const digest = createDigest(fields);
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
    const actor = await repository.findActor(
      this.database.entryPath,
      communityId,
      attempt.membershipId,
    );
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

  /** A lockdown must bind a controller that knows no rules too, so it receives them as revocations. */
  private async listRuleRevocations(
    { communityId, doorId }: ControllerPrincipal,
    now: Date,
  ): Promise<BleRevocation[]> {
    const door = await findDoor(this.database.entryPath, communityId, doorId);
    if (!door?.controller || canEnforceRules(door.controller)) return [];
    if (!findDoorRuleDenial(null, door, now)) return [];
    return (await selectGrantedDoors(this.database.entryPath, { communityId, doorId }))
      .filter(({ member }) => findDoorRuleDenial(member, door, now))
      .map((grantedDoor) => createRevocation(grantedDoor, now))
      .map(({ grantId, serialNumber }) => ({ grantId, serialNumber }));
  }
}
