import { randomUUID } from 'node:crypto';
import { RING_TIMEOUT_MS } from '@foyer/contracts/call-timing';
import type { IncomingCall } from '@foyer/contracts/visits';
import type { I18n } from '@lingui/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { selectMemberLocale } from '#identity/memberships/member-locale';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { getI18n } from '#platform/languages/catalogs';
import type { MemberPrincipal } from '#platform/principals/principals';
import { UserSockets } from '#platform/realtime/user-sockets';
import { getParticipantIds } from '../visits/call-rules';
import type { Recipient } from '../visits/recipients.repository';
import type { VisitWithKiosk } from '../visits/visits.repository';
import { selectLatestDevices } from './destinations.repository';
import { IncomingCallsService } from './incoming-calls.service';
import { ParticipantSockets } from './participant-sockets';
import {
  type RingChannel,
  RingChannels,
  type RingDestination,
  type StopCause,
} from './ring-channel';

function createTestCall(
  { communityId, unitId }: MemberPrincipal,
  now: Date,
  i18n: I18n,
): IncomingCall {
  const name = i18n.t('Test call');
  const kiosk = { id: randomUUID(), doorId: randomUUID(), name, hasMicrophone: true };
  return {
    kind: 'test',
    visit: {
      id: randomUUID(),
      communityId,
      kioskId: kiosk.id,
      unitId,
      photoUrl: null,
      callState: 'ringing',
      openedDoor: false,
      startedAt: now.toISOString(),
      endedAt: null,
    },
    kiosk,
    photoUrl: null,
    iceServers: [],
    remainingMs: RING_TIMEOUT_MS,
  };
}

/** Rings a member's signed-in devices over their sockets. Each session is a participant. */
@Injectable()
export class AppRingChannel implements RingChannel, OnModuleInit {
  readonly name = 'app';

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly channels: RingChannels,
    private readonly incomingCalls: IncomingCallsService,
    private readonly participantSockets: ParticipantSockets,
    private readonly userSockets: UserSockets,
  ) {}

  onModuleInit(): void {
    this.channels.registerChannel(this);
  }

  isAvailable(): boolean {
    return true;
  }

  async listDestinations(membershipIds: string[]): Promise<RingDestination[]> {
    const devices = await selectLatestDevices(this.database, membershipIds);
    return devices.map(({ membershipId, deviceName }) => ({
      membershipId,
      destination: deviceName ?? '',
    }));
  }

  async startRinging(visit: VisitWithKiosk, recipient: Recipient): Promise<void> {
    this.participantSockets.emitToParticipants(
      getParticipantIds(recipient.participants, this.name),
      'call:ring',
      this.incomingCalls.toIncomingCall(visit),
    );
  }

  stopRinging(visit: VisitWithKiosk, participantIds: string[], cause: StopCause): void {
    this.participantSockets.emitStop(visit, participantIds, cause);
  }

  async placeTestCall(member: MemberPrincipal): Promise<boolean> {
    const i18n = getI18n(await selectMemberLocale(this.database, member.membershipId));
    const call = createTestCall(member, this.clock.getNow(), i18n);
    this.userSockets.emitToUsers([member.userId], 'call:ring', call);
    return true;
  }
}
