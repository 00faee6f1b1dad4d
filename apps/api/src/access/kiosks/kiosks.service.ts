import { isDeviceOnline } from '@foyer/contracts/device-presence';
import type {
  CreateKioskInput,
  Kiosk,
  KioskDirectory,
  KioskListQuery,
} from '@foyer/contracts/kiosks';
import type { PairingCode } from '@foyer/contracts/pairing';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { CommunitiesService } from '#identity/communities/communities.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { createFieldError, createNotFoundError } from '#platform/errors/api-error';
import { isConstraintViolation } from '#platform/errors/database-errors';
import { DoorsService } from '../doors/doors.service';
import { PairingService } from '../pairing/pairing.service';
import { selectDirectoryUnits } from './directory.repository';
import { KioskDevicesService } from './kiosk-devices.service';
import type { KioskPrincipal } from './kiosk-sockets';
import type { KioskFilter, KioskWithDevice } from './kiosks.repository';
import * as repository from './kiosks.repository';
import { KIOSK_DOOR_CONSTRAINT } from './kiosks.tables';

function translateDuplicateDoor(error: unknown): never {
  if (!isConstraintViolation(error, KIOSK_DOOR_CONSTRAINT)) throw error;
  throw createFieldError('doorId', 'This door already has a kiosk', 'duplicate_kiosk');
}

@Injectable()
export class KiosksService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly communities: CommunitiesService,
    private readonly devices: KioskDevicesService,
    private readonly doors: DoorsService,
    private readonly pairing: PairingService,
  ) {}

  onModuleInit(): void {
    this.doors.doorUpdated.addHandler(async (transaction, { id, communityId, retiredAt }) => {
      if (retiredAt) await this.retireAndUnpair(transaction, { communityId, doorId: id });
    });
  }

  async listKiosks(communityId: string, { scope }: KioskListQuery): Promise<Kiosk[]> {
    const rows = await repository.selectKiosks(this.database, communityId);
    return rows.filter((row) => scope === 'all' || !row.retiredAt).map((row) => this.toKiosk(row));
  }

  async createKiosk(communityId: string, { doorId, name }: CreateKioskInput): Promise<Kiosk> {
    const row = await this.database.runTransaction(async (transaction) => {
      const isInService = await this.doors.lockDoorInService(transaction, communityId, doorId);
      if (!isInService) throw createNotFoundError('door');
      return repository
        .insertKiosk(transaction, { communityId, doorId, name })
        .catch(translateDuplicateDoor);
    });
    this.doors.emitDoorsUpdate(communityId);
    return this.toKiosk({ ...row, device: null });
  }

  async renameKiosk(communityId: string, kioskId: string, name: string): Promise<Kiosk> {
    const kiosk = await this.getKiosk(communityId, kioskId);
    await repository.updateKioskName(this.database, kiosk.id, name);
    return { ...kiosk, name };
  }

  async retireKiosk(communityId: string, kioskId: string): Promise<void> {
    const wasRetired = await this.database.runTransaction((transaction) =>
      this.retireAndUnpair(transaction, { communityId, kioskId }),
    );
    if (!wasRetired) throw createNotFoundError('kiosk');
    this.doors.emitDoorsUpdate(communityId);
  }

  async createPairingCode(communityId: string, kioskId: string): Promise<PairingCode> {
    const kiosk = await this.getKiosk(communityId, kioskId);
    return this.pairing.createCode({ targetKind: 'kiosk', targetId: kiosk.id, communityId });
  }

  async unpairKiosk(communityId: string, kioskId: string): Promise<void> {
    const kiosk = await this.getKiosk(communityId, kioskId);
    await this.database.runTransaction((transaction) =>
      this.devices.removeDevice(transaction, kiosk.id),
    );
  }

  /** Lists vacant units too, so that the directory does not reveal them. */
  async getDirectory({ kioskName, communityId }: KioskPrincipal): Promise<KioskDirectory> {
    const community = await this.communities.getCommunity(communityId);
    const units = await selectDirectoryUnits(this.database, communityId, this.clock.getNow());
    return { kioskName, communityName: community.name, units };
  }

  private async getKiosk(communityId: string, kioskId: string): Promise<Kiosk> {
    const row = await repository.findKioskInService(this.database, communityId, kioskId);
    if (!row) throw createNotFoundError('kiosk');
    return this.toKiosk(row);
  }

  /** Returns false when no kiosk in service matches `filter`. */
  private async retireAndUnpair(transaction: Transaction, filter: KioskFilter): Promise<boolean> {
    const kioskId = await repository.retireKiosk(transaction, filter, this.clock.getNow());
    if (kioskId) await this.devices.removeDevice(transaction, kioskId);
    return kioskId !== undefined;
  }

  private toKiosk({ id, communityId, doorId, name, device, retiredAt }: KioskWithDevice): Kiosk {
    return {
      id,
      communityId,
      doorId,
      name,
      isPaired: device !== null,
      online: device !== null && isDeviceOnline(device, this.clock.getNow()),
      lastSeenAt: device?.lastSeenAt?.toISOString() ?? null,
      retiredAt: retiredAt?.toISOString() ?? null,
    };
  }
}
