import { isDeepStrictEqual } from 'node:util';
import { idSchema } from '@foyer/contracts/common';
import type {
  ControllerHeartbeat,
  ControllerPairing,
  HeartbeatReply,
} from '@foyer/contracts/door-controllers';
import type { PairingCode } from '@foyer/contracts/pairing';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { min } from 'date-fns/min';
import type { Logger } from 'pino';
import * as z from 'zod';
import { type AuditActor, AuditService } from '#identity/audit-events/audit.service';
import { createUnknownTokenError } from '#identity/users/unknown-token';
import {
  AccessLossesService,
  type AccessLossKind,
} from '#platform/access-losses/access-losses.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { createUnauthenticatedError } from '#platform/errors/api-error';
import { LOGGER } from '#platform/logging/logger';
import { createToken, hashToken } from '#platform/secrets/tokens';
import { AccessEventsService } from '../access-events/access-events.service';
import { findDoor } from '../doors/doors.repository';
import { DoorsService } from '../doors/doors.service';
import { PairingService } from '../pairing/pairing.service';
import { resolveControllerRules } from './controller-rules';
import { type ControllerPrincipal, ControllerSockets } from './controller-sockets';
import { type ControllerState, getReportedColumns } from './controller-status';
import * as repository from './door-controllers.repository';

const UNPAIRED_REASON = 'This controller is not paired with a door';

const CONTROLLER_UNPAIRED: AccessLossKind<{ doorId: string }> = {
  name: 'controller_unpaired',
  payloadSchema: z.object({ doorId: idSchema }),
};

@Injectable()
export class DoorControllersService implements OnModuleInit {
  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accessEvents: AccessEventsService,
    private readonly accessLosses: AccessLossesService,
    private readonly controllerSockets: ControllerSockets,
    private readonly doors: DoorsService,
    private readonly pairing: PairingService,
    private readonly audit: AuditService,
  ) {}

  onModuleInit(): void {
    this.accessLosses.registerHandler(CONTROLLER_UNPAIRED, ({ doorId }) =>
      this.database.runTransaction((transaction) => this.removeController(transaction, doorId)),
    );
    this.doors.doorUpdated.addHandler(async (transaction, door) => {
      if (door.retiredAt) await this.removeController(transaction, door.id);
      else transaction.onCommit(() => this.controllerSockets.announceRules(door.id));
    });
  }

  async createPairingCode(actor: AuditActor, doorId: string): Promise<PairingCode> {
    const { communityId } = actor;
    const door = await this.doors.getDoor(communityId, doorId);
    return this.database.runTransaction(async (transaction) => {
      await this.audit.recordEvent(transaction, actor, {
        action: 'controller.pairing_code_created',
        subject: door,
      });
      return this.pairing.createCode(transaction, {
        targetKind: 'door',
        targetId: door.id,
        communityId,
      });
    });
  }

  pairController(pairingCode: string, ipAddress: string): Promise<ControllerPairing> {
    return this.pairing.redeemCode(
      { targetKind: 'door', pairingCode, ipAddress },
      {
        lockTarget: (transaction, { communityId, targetId }) =>
          this.doors.lockDoorInService(transaction, communityId, targetId),
        replaceDevice: (transaction, doorId) => this.replaceController(transaction, doorId),
      },
    );
  }

  async unpairController(actor: AuditActor, doorId: string): Promise<void> {
    const door = await this.doors.getDoor(actor.communityId, doorId);
    await this.database.runTransaction(async (transaction) => {
      await this.removeController(transaction, door.id);
      await this.audit.recordEvent(transaction, actor, {
        action: 'controller.unpaired',
        subject: door,
      });
    });
  }

  async authenticateToken(token: string): Promise<ControllerPrincipal> {
    const controller = await repository.findControllerByToken(
      this.database.entryPath,
      hashToken(token),
    );
    if (!controller) throw await createUnknownTokenError(this.database.entryPath, UNPAIRED_REASON);
    return controller;
  }

  async recordHeartbeat(
    { controllerId, communityId, doorId }: ControllerPrincipal,
    socketId: string,
    heartbeat: ControllerHeartbeat,
  ): Promise<HeartbeatReply> {
    const { reportedThrough, rulesDigest, isJournalDamaged = false } = heartbeat;
    const now = this.clock.getNow();
    const door = await findDoor(this.database.entryPath, communityId, doorId);
    if (door?.controller?.id !== controllerId) throw createUnauthenticatedError(UNPAIRED_REASON);

    // The version is stored first, because a controller that is present without one is outdated.
    await this.saveStatus(communityId, door.controller, heartbeat);
    const isPaired = await repository.updatePresence(this.database.entryPath, {
      deviceId: controllerId,
      socketId,
      now,
    });
    if (!isPaired) throw createUnauthenticatedError(UNPAIRED_REASON);
    if (reportedThrough) {
      // The next heartbeat retries. Refusing this one would take the door offline.
      await this.accessEvents
        .settleLostCommands({
          controllerId,
          doorId,
          reportedThrough: min([reportedThrough, now]),
          isJournalDamaged,
        })
        .catch((error: unknown) =>
          this.logger.error({ error, controllerId }, 'Lost commands were not settled'),
        );
    }

    const staff = await repository.selectStaff(this.database.entryPath, { communityId });
    const rules = resolveControllerRules(door, staff, now);
    return { serverTime: now.toISOString(), rules: rules.digest === rulesDigest ? null : rules };
  }

  recordDisconnect(controllerId: string, socketId: string): Promise<void> {
    return repository.clearPresence(this.database.entryPath, controllerId, socketId);
  }

  private async saveStatus(
    communityId: string,
    controller: ControllerState,
    heartbeat: ControllerHeartbeat,
  ): Promise<void> {
    const columns = getReportedColumns(controller, heartbeat, this.clock.getNow());
    if (isDeepStrictEqual({ ...controller, ...columns }, controller)) return;
    await repository.updateController(this.database.entryPath, controller.id, columns);
    // Tiles show only the fault. Every phone would otherwise reload whenever a door moves.
    if (columns.fault !== controller.fault) this.doors.emitDoorsUpdate(communityId);
  }

  private async replaceController(
    transaction: Transaction,
    doorId: string,
  ): Promise<ControllerPairing> {
    await this.removeController(transaction, doorId);
    const token = createToken();
    const controllerId = await repository.insertController(transaction, {
      doorId,
      tokenHash: hashToken(token),
      pairedAt: this.clock.getNow(),
    });
    return { controllerId, doorId, token };
  }

  private async removeController(transaction: Transaction, doorId: string): Promise<void> {
    const controllerId = await repository.deleteController(transaction, doorId);
    if (controllerId) {
      await this.accessLosses.recordLoss(transaction, CONTROLLER_UNPAIRED, { doorId });
      transaction.onCommit(() => this.controllerSockets.disconnectController(controllerId));
    }
  }
}
