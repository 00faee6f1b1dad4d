import { randomInt } from 'node:crypto';
import { RING_CONFIRMATION_TIMEOUT_MS, RING_TIMEOUT_MS } from '@foyer/contracts/call-timing';
import { isEntitledToDoor } from '@foyer/contracts/door-access';
import type { CallState, LatestCall, PlacedCall } from '@foyer/contracts/visits';
import { Inject, Injectable } from '@nestjs/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { DoorsService } from '#access/doors/doors.service';
import { KioskDevicesService } from '#access/kiosks/kiosk-devices.service';
import type { KioskPrincipal } from '#access/kiosks/kiosk-sockets';
import { isUnitEntitledToDoor } from '#access/kiosks/unit-access';
import { Clock } from '#platform/adapters/clock';
import { CONFIG, type Config } from '#platform/config/config';
import { Database, type Transaction } from '#platform/database/database';
import { createForbiddenError, createNotFoundError } from '#platform/errors/api-error';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { CallRingingService } from './call-ringing.service';
import { toKioskCall } from './call-rules';
import { CallsService } from './calls.service';
import { createIceServers } from './ice-servers';
import type { Callee, NewCall } from './kiosk-calls.repository';
import * as repository from './kiosk-calls.repository';
import { insertRecipients, selectRecipients } from './recipients.repository';

// Faster than a person can call and cancel, so that no visitor can lock out the next one.
const CALLS_PER_KIOSK: RateLimit = {
  name: 'calls_per_kiosk',
  maxAttempts: 20,
  windowSeconds: 20,
  isEntryPath: true,
};

// A call that rings nobody lasts as long as a decline takes, so that timing does not reveal it.
const MIN_SILENT_CALL_MS = 2500;
const MAX_SILENT_CALL_MS = 6000;

interface CallRequest extends Pick<NewCall, 'unitId' | 'photoId'> {
  kiosk: KioskPrincipal;
  callees: Callee[];
}

function getInitialCallState(callees: Callee[]): CallState {
  if (callees.length === 0) return 'missed';
  return callees.every((callee) => callee.dnd) ? 'dnd_skipped' : 'ringing';
}

function getInitialCallFields(
  callees: Callee[],
  startedAt: Date,
): Pick<NewCall, 'callState' | 'hasRung' | 'startedAt' | 'expiresAt'> {
  const callState = getInitialCallState(callees);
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
    private readonly doors: DoorsService,
    private readonly kioskDevices: KioskDevicesService,
    private readonly rateLimits: RateLimitsService,
    private readonly ringing: CallRingingService,
  ) {}

  /** Throws unless the kiosk may place a call now. It comes before any work on a photo. */
  async admitCall({ kioskId, isKeypadOnly }: KioskPrincipal): Promise<void> {
    if (isKeypadOnly)
      throw createForbiddenError('keypad_only', /* i18n */ 'This kiosk takes PINs only');
    await this.rateLimits.consumeAttempt(CALLS_PER_KIOSK, kioskId);
  }

  /** Calls the residents who may open the kiosk's door. A unit outside the directory is not found. */
  async callUnit(
    kiosk: KioskPrincipal,
    unitId: string,
    photoId: string | null,
  ): Promise<PlacedCall> {
    const unit = await repository.findUnit(this.database.entryPath, kiosk.communityId, unitId);
    if (!unit) throw createNotFoundError('unit');
    const door = await this.doors.getDoor(kiosk.communityId, kiosk.doorId);
    return this.database.entryPath.runTransaction(async (transaction) => {
      const residents = await repository.lockUnitResidents(
        transaction,
        unitId,
        this.clock.getNow(),
      );
      const callees = residents.filter((resident) => isEntitledToDoor(resident, door));
      const isListed = callees.length > 0 || isUnitEntitledToDoor(unit, door);
      if (!isListed) throw createNotFoundError('unit');
      return this.placeCall(transaction, { kiosk, callees, unitId, photoId });
    });
  }

  callOffice(kiosk: KioskPrincipal): Promise<PlacedCall> {
    return this.database.entryPath.runTransaction(async (transaction) => {
      const callees = await repository.lockOfficeStaff(
        transaction,
        kiosk.communityId,
        this.clock.getNow(),
      );
      return this.placeCall(transaction, { kiosk, callees, unitId: null, photoId: null });
    });
  }

  async getLatestCall({ kioskId }: KioskPrincipal): Promise<LatestCall> {
    const visit = await repository.findLatestKioskVisit(this.database.entryPath, kioskId);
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

  private async placeCall(
    transaction: Transaction,
    { kiosk, callees, unitId, photoId }: CallRequest,
  ): Promise<PlacedCall> {
    const { communityId, kioskId, kioskName, doorId, hasMicrophone } = kiosk;
    await this.kioskDevices.lockDevice(transaction, kiosk.deviceId);
    await this.endOpenCall(transaction, kioskId);

    const startedAt = this.clock.getNow();
    const row = await repository.insertCall(transaction, {
      communityId,
      kioskId,
      unitId,
      photoId,
      ...getInitialCallFields(callees, startedAt),
    });
    await insertRecipients(
      transaction,
      callees.map(({ membershipId, dnd }) => ({
        visitId: row.id,
        membershipId,
        state: dnd ? 'skipped' : 'called',
        fallbackAt: dnd ? null : addMilliseconds(startedAt, RING_CONFIRMATION_TIMEOUT_MS),
        startedAt,
      })),
    );
    const visit = { ...row, kioskName, doorId, hasMicrophone };
    const recipients = await selectRecipients(transaction, visit.id);
    transaction.onCommit(() => this.ringing.startRinging({ visit, recipients }));
    return { ...toKioskCall(visit), iceServers: createIceServers(this.config, visit) };
  }
}
