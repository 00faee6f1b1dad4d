import { idSchema } from '@foyer/contracts/common';
import { isDeviceOnline } from '@foyer/contracts/device-presence';
import type {
  CreateKioskInput,
  Kiosk,
  KioskListQuery,
  UpdateKioskInput,
} from '@foyer/contracts/kiosks';
import type { PairingCode } from '@foyer/contracts/pairing';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { type AuditActor, AuditService } from '#identity/audit-events/audit.service';
import {
  AccessLossesService,
  type AccessLossKind,
} from '#platform/access-losses/access-losses.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { TransactionalEvent } from '#platform/database/transactional-event';
import { createFieldError, createNotFoundError } from '#platform/errors/api-error';
import { isConstraintViolation } from '#platform/errors/database-errors';
import { DoorsService } from '../doors/doors.service';
import { PairingService } from '../pairing/pairing.service';
import { KioskDevicesService } from './kiosk-devices.service';
import type { KioskFilter, KioskWithDevice } from './kiosks.repository';
import * as repository from './kiosks.repository';
import { KIOSK_DOOR_CONSTRAINT, type KioskRow } from './kiosks.tables';

const KIOSK_RETIRED: AccessLossKind<{ communityId: string; kioskId: string }> = {
  name: 'kiosk_retired',
  payloadSchema: z.object({ communityId: idSchema, kioskId: idSchema }),
};

function translateDuplicateDoor(error: unknown): never {
  if (!isConstraintViolation(error, KIOSK_DOOR_CONSTRAINT)) throw error;
  throw createFieldError('doorId', 'This door already has a kiosk', 'duplicate_kiosk');
}

@Injectable()
export class KiosksService implements OnModuleInit {
  readonly kioskCreated = new TransactionalEvent<KioskRow>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accessLosses: AccessLossesService,
    private readonly audit: AuditService,
    private readonly devices: KioskDevicesService,
    private readonly doors: DoorsService,
    private readonly pairing: PairingService,
  ) {}

  onModuleInit(): void {
    this.accessLosses.registerHandler(KIOSK_RETIRED, (filter) =>
      this.database.runTransaction((transaction) => this.retireAndUnpair(transaction, filter)),
    );
    this.doors.doorUpdated.addHandler(async (transaction, { id, communityId, retiredAt }) => {
      if (retiredAt) await this.retireAndUnpair(transaction, { communityId, doorId: id });
    });
  }

  async listKiosks(communityId: string, { scope }: KioskListQuery): Promise<Kiosk[]> {
    const rows = await repository.selectKiosks(this.database, communityId);
    return rows.filter((row) => scope === 'all' || !row.retiredAt).map((row) => this.toKiosk(row));
  }

  async createKiosk(actor: AuditActor, { doorId, ...settings }: CreateKioskInput): Promise<Kiosk> {
    const { communityId } = actor;
    const row = await this.database.runTransaction(async (transaction) => {
      const isInService = await this.doors.lockDoorInService(transaction, communityId, doorId);
      if (!isInService) throw createNotFoundError('door');
      const kiosk = await repository
        .insertKiosk(transaction, { communityId, doorId, ...settings })
        .catch(translateDuplicateDoor);
      await this.kioskCreated.runHandlers(transaction, kiosk);
      await this.audit.recordEvent(transaction, actor, {
        action: 'kiosk.created',
        subject: kiosk,
        after: settings,
      });
      return kiosk;
    });
    this.doors.emitDoorsUpdate(communityId);
    return this.toKiosk({ ...row, device: null });
  }

  async updateKiosk(actor: AuditActor, kioskId: string, input: UpdateKioskInput): Promise<Kiosk> {
    const kiosk = await this.getKiosk(actor.communityId, kioskId);
    await this.database.runTransaction(async (transaction) => {
      await repository.updateKiosk(transaction, kiosk.id, input);
      await this.audit.recordEvent(transaction, actor, {
        action: 'kiosk.updated',
        subject: kiosk,
        before: kiosk,
        after: input,
      });
    });
    return { ...kiosk, ...input };
  }

  async retireKiosk(actor: AuditActor, kioskId: string): Promise<void> {
    const { communityId } = actor;
    const kiosk = await this.getKiosk(communityId, kioskId);
    await this.database.runTransaction(async (transaction) => {
      const wasRetired = await this.retireAndUnpair(transaction, { communityId, kioskId });
      if (!wasRetired) throw createNotFoundError('kiosk');
      await this.audit.recordEvent(transaction, actor, { action: 'kiosk.retired', subject: kiosk });
    });
    this.doors.emitDoorsUpdate(communityId);
  }

  async createPairingCode(actor: AuditActor, kioskId: string): Promise<PairingCode> {
    const { communityId } = actor;
    const kiosk = await this.getKiosk(communityId, kioskId);
    return this.database.runTransaction(async (transaction) => {
      await this.audit.recordEvent(transaction, actor, {
        action: 'kiosk.pairing_code_created',
        subject: kiosk,
      });
      return this.pairing.createCode(transaction, {
        targetKind: 'kiosk',
        targetId: kiosk.id,
        communityId,
      });
    });
  }

  async unpairKiosk(actor: AuditActor, kioskId: string): Promise<void> {
    const kiosk = await this.getKiosk(actor.communityId, kioskId);
    await this.database.runTransaction(async (transaction) => {
      await this.devices.removeDevice(transaction, kiosk.id);
      await this.audit.recordEvent(transaction, actor, {
        action: 'kiosk.unpaired',
        subject: kiosk,
      });
    });
  }

  private async getKiosk(communityId: string, kioskId: string): Promise<Kiosk> {
    const row = await repository.findKioskInService(this.database, communityId, kioskId);
    if (!row) throw createNotFoundError('kiosk');
    return this.toKiosk(row);
  }

  /** Returns false when no kiosk in service matches `filter`. */
  private async retireAndUnpair(transaction: Transaction, filter: KioskFilter): Promise<boolean> {
    const kioskId = await repository.retireKiosk(transaction, filter, this.clock.getNow());
    if (!kioskId) return false;
    const { communityId } = filter;
    await this.accessLosses.recordLoss(transaction, KIOSK_RETIRED, { communityId, kioskId });
    await this.devices.removeDevice(transaction, kioskId);
    return true;
  }

  private toKiosk({ device, retiredAt, ...kiosk }: KioskWithDevice): Kiosk {
    return {
      ...kiosk,
      isPaired: device !== null,
      online: device !== null && isDeviceOnline(device, this.clock.getNow()),
      pairedAt: device?.pairedAt.toISOString() ?? null,
      lastSeenAt: device?.lastSeenAt?.toISOString() ?? null,
      retiredAt: retiredAt?.toISOString() ?? null,
    };
  }
}
