import { randomInt } from 'node:crypto';
import { RING_TIMEOUT_MS } from '@foyer/contracts/call-timing';
import type { CallState, LatestCall, PlacedCall } from '@foyer/contracts/visits';
import { Inject, Injectable } from '@nestjs/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { KioskDevicesService } from '#access/kiosks/kiosk-devices.service';
import type { KioskPrincipal } from '#access/kiosks/kiosk-sockets';
import { Clock } from '#platform/adapters/clock';
import { CONFIG, type Config } from '#platform/config/config';
import { Database, type Transaction } from '#platform/database/database';
import { createNotFoundError } from '#platform/errors/api-error';
import { UserSockets } from '#platform/realtime/user-sockets';
import { toKioskCall } from './call-rules';
import { CallsService } from './calls.service';
import { createIceServers } from './ice-servers';
import type { NewCall, UnitResident } from './kiosk-calls.repository';
import * as repository from './kiosk-calls.repository';
import { insertRecipients } from './recipients.repository';
import { ResidentCallsService } from './resident-calls.service';
import { VisitPhotosService } from './visit-photos.service';
import type { VisitWithKiosk } from './visits.repository';

// A call that rings nobody lasts as long as a decline takes, so that timing does not reveal it.
const MIN_SILENT_CALL_MS = 2500;
const MAX_SILENT_CALL_MS = 6000;

function getInitialCallState(residents: UnitResident[]): CallState {
  if (residents.length === 0) return 'missed';
  return residents.every((resident) => resident.dnd) ? 'dnd_skipped' : 'ringing';
}

function getInitialCallFields(
  residents: UnitResident[],
  startedAt: Date,
): Pick<NewCall, 'callState' | 'hasRung' | 'startedAt' | 'expiresAt'> {
  const callState = getInitialCallState(residents);
  const hasRung = callState === 'ringing';
  const timeoutMs = hasRung ? RING_TIMEOUT_MS : randomInt(MIN_SILENT_CALL_MS, MAX_SILENT_CALL_MS);
  return { callState, hasRung, startedAt, expiresAt: addMilliseconds(startedAt, timeoutMs) };
}

/** The kiosk's side of a call. */
@Injectable()
export class KioskCallsService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly calls: CallsService,
    private readonly kioskDevices: KioskDevicesService,
    private readonly residentCalls: ResidentCallsService,
    private readonly userSockets: UserSockets,
    private readonly visitPhotos: VisitPhotosService,
  ) {}

  async placeCall(
    { communityId, kioskId, kioskName, doorId, deviceId }: KioskPrincipal,
    unitId: string,
    image: Buffer | null,
  ): Promise<PlacedCall> {
    const isKnownUnit = await repository.hasUnit(this.database, communityId, unitId);
    if (!isKnownUnit) throw createNotFoundError('unit');
    const photoId = image && (await this.visitPhotos.storeEntryPhoto(kioskId, image));
    return this.database.runTransaction(async (transaction) => {
      const residents = await repository.lockUnitResidents(transaction, unitId);
      await this.kioskDevices.lockDevice(transaction, deviceId);
      await this.endOpenCall(transaction, kioskId);

      const visit = await repository.insertCall(transaction, {
        communityId,
        kioskId,
        unitId,
        photoId,
        ...getInitialCallFields(residents, this.clock.getNow()),
      });
      await insertRecipients(transaction, visit, residents);
      transaction.onCommit(() => this.emitRing({ ...visit, kioskName, doorId }, residents));
      return { ...toKioskCall(visit), iceServers: createIceServers(this.config, visit) };
    });
  }

  async getLatestCall({ kioskId }: KioskPrincipal): Promise<LatestCall> {
    const visit = await repository.findLatestKioskVisit(this.database, kioskId);
    return { call: visit ? toKioskCall(visit) : null };
  }

  endCall({ kioskId }: KioskPrincipal, visitId: string): Promise<void> {
    return this.calls.changeCall(visitId, (transaction, call) => {
      if (call.visit.kioskId !== kioskId) throw createNotFoundError('call');
      return this.calls.endCall(transaction, call);
    });
  }

  async endOpenCall(transaction: Transaction, kioskId: string): Promise<void> {
    const visitId = await repository.findOpenVisitId(transaction, kioskId);
    if (!visitId) return;
    await this.calls.endCall(transaction, await this.calls.lockCall(transaction, visitId));
  }

  private emitRing(visit: VisitWithKiosk, residents: UnitResident[]): void {
    const userIds = residents.filter(({ dnd }) => !dnd).map(({ userId }) => userId);
    this.userSockets.emitToUsers(userIds, 'call:ring', this.residentCalls.toIncomingCall(visit));
  }
}
