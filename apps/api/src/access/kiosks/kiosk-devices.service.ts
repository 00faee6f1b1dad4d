import { idSchema } from '@foyer/contracts/common';
import type { KioskMediaStatus, KioskPairing } from '@foyer/contracts/kiosks';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { createUnknownTokenError } from '#identity/users/unknown-token';
import {
  AccessLossesService,
  type AccessLossKind,
} from '#platform/access-losses/access-losses.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { TransactionalEvent } from '#platform/database/transactional-event';
import { createUnauthenticatedError } from '#platform/errors/api-error';
import { findBearerToken } from '#platform/principals/bearer-token';
import { PrincipalResolvers } from '#platform/principals/principal-resolvers';
import { createToken, hashToken } from '#platform/secrets/tokens';
import { PairingService } from '../pairing/pairing.service';
import * as repository from './kiosk-devices.repository';
import { type KioskPrincipal, KioskSockets } from './kiosk-sockets';
import { lockKioskInService, updateKiosk } from './kiosks.repository';

const UNPAIRED_REASON = /* i18n */ 'This kiosk is not paired';

const KIOSK_UNPAIRED: AccessLossKind<{ kioskId: string }> = {
  name: 'kiosk_unpaired',
  payloadSchema: z.object({ kioskId: idSchema }),
};

/** Pairs tablets with kiosks, authenticates them and records their presence. */
@Injectable()
export class KioskDevicesService implements OnModuleInit {
  /** A kiosk lost its tablet: it was unpaired, retired, or paired with another one. */
  readonly kioskUnpaired = new TransactionalEvent<{ kioskId: string }>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accessLosses: AccessLossesService,
    private readonly kioskSockets: KioskSockets,
    private readonly pairing: PairingService,
    private readonly resolvers: PrincipalResolvers,
  ) {}

  onModuleInit(): void {
    this.accessLosses.registerHandler(KIOSK_UNPAIRED, ({ kioskId }) =>
      this.database.runTransaction((transaction) => this.removeDevice(transaction, kioskId)),
    );
    this.resolvers.registerResolver('kiosk', (request) =>
      this.authenticateToken(findBearerToken(request)),
    );
  }

  pairDevice(pairingCode: string, ipAddress: string): Promise<KioskPairing> {
    return this.pairing.redeemCode(
      { targetKind: 'kiosk', pairingCode, ipAddress },
      {
        lockTarget: (transaction, { targetId }) => lockKioskInService(transaction, targetId),
        replaceDevice: (transaction, kioskId) => this.replaceDevice(transaction, kioskId),
      },
    );
  }

  /** Serializes a tablet's writes and its unpairing. Throws if it was unpaired during its request. */
  async lockDevice(transaction: Transaction, deviceId: string): Promise<void> {
    const isPaired = await repository.lockDevice(transaction, deviceId);
    if (!isPaired) throw createUnauthenticatedError(UNPAIRED_REASON);
  }

  async removeDevice(transaction: Transaction, kioskId: string): Promise<void> {
    if (!(await repository.deleteDevice(transaction, kioskId))) return;
    await this.accessLosses.recordLoss(transaction, KIOSK_UNPAIRED, { kioskId });
    await this.kioskUnpaired.runHandlers(transaction, { kioskId });
    transaction.onCommit(() => this.kioskSockets.disconnectKiosk(kioskId));
  }

  async authenticateToken(token: string | undefined): Promise<KioskPrincipal> {
    const kiosk =
      token && (await repository.findKioskByToken(this.database.entryPath, hashToken(token)));
    if (!kiosk) throw await createUnknownTokenError(this.database.entryPath, UNPAIRED_REASON);
    return kiosk;
  }

  async recordHeartbeat(deviceId: string, socketId: string): Promise<void> {
    const now = this.clock.getNow();
    const isPaired = await repository.updatePresence(this.database.entryPath, {
      deviceId,
      socketId,
      now,
    });
    if (!isPaired) throw createUnauthenticatedError(UNPAIRED_REASON);
  }

  recordMediaStatus(kioskId: string, status: KioskMediaStatus): Promise<void> {
    return updateKiosk(this.database.entryPath, kioskId, status);
  }

  recordDisconnect(deviceId: string, socketId: string): Promise<void> {
    return repository.clearPresence(this.database.entryPath, deviceId, socketId);
  }

  private async replaceDevice(transaction: Transaction, kioskId: string): Promise<KioskPairing> {
    await this.removeDevice(transaction, kioskId);
    const token = createToken();
    await repository.insertDevice(transaction, {
      kioskId,
      tokenHash: hashToken(token),
      pairedAt: this.clock.getNow(),
    });
    return { kioskId, token };
  }
}
