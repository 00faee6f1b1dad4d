import type { IncomingCall, MissedCall, UserCalls } from '@foyer/contracts/visits';
import { Inject, Injectable } from '@nestjs/common';
import { subHours } from 'date-fns/subHours';
import { PhotosService } from '#photos/photos.service';
import { Clock } from '#platform/adapters/clock';
import { CONFIG, type Config } from '#platform/config/config';
import { Database } from '#platform/database/database';
import { createNotFoundError } from '#platform/errors/api-error';
import type { MemberPrincipal, UserPrincipal } from '#platform/principals/principals';
import { findRecipient, isSessionInCall } from './call-rules';
import { CallsService } from './calls.service';
import { createIceServers } from './ice-servers';
import { dismissVisits, selectUserVisits } from './recipients.repository';
import type { VisitWithKiosk } from './visits.repository';

const PHOTO_URL_MIN_LIFETIME_SECONDS = 120;
const MISSED_CALL_MAX_AGE_HOURS = 24;
const MAX_LISTED_CALLS = 50;

function toMissedCall({ id, communityId, kioskName, startedAt }: VisitWithKiosk): MissedCall {
  return { visitId: id, communityId, kioskName, startedAt: startedAt.toISOString() };
}

/** The resident's side of a call. */
@Injectable()
export class ResidentCallsService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly calls: CallsService,
    private readonly photos: PhotosService,
  ) {}

  async listCalls({ userId, sessionId }: UserPrincipal): Promise<UserCalls> {
    const now = this.clock.getNow();
    const visits = await selectUserVisits(this.database, {
      userId,
      since: subHours(now, MISSED_CALL_MAX_AGE_HOURS),
      rowLimit: MAX_LISTED_CALLS,
    });
    return {
      activeCalls: visits
        .filter((visit) => isSessionInCall(visit, sessionId, now))
        .map((visit) => this.toIncomingCall(visit)),
      missedCalls: visits.filter((visit) => visit.callState === 'missed').map(toMissedCall),
    };
  }

  answerCall(member: MemberPrincipal, visitId: string): Promise<void> {
    return this.calls.changeCall(visitId, async (transaction, call) => {
      const denial = await this.calls.answerCall(transaction, call, member);
      if (denial) throw denial;
    });
  }

  hangUpCall(member: MemberPrincipal, visitId: string): Promise<void> {
    return this.calls.changeCall(visitId, (transaction, call) => {
      const recipient = findRecipient(call, member.membershipId);
      if (!recipient) throw createNotFoundError('call');
      return call.visit.answeringSessionId === member.sessionId
        ? this.calls.endCall(transaction, call)
        : this.calls.declineCall(transaction, call, recipient);
    });
  }

  dismissMissedCalls(member: MemberPrincipal, visitId: string): Promise<void> {
    return dismissVisits(this.database, member.membershipId, visitId);
  }

  /** The only source of a resident's photo URL. Call it only while the call is in progress. */
  toIncomingCall(visit: VisitWithKiosk): IncomingCall {
    const { id, communityId, kioskId, unitId, photoId, callState, openedDoor } = visit;
    const photoUrl = photoId && this.photos.signPhoto(photoId, PHOTO_URL_MIN_LIFETIME_SECONDS).url;
    return {
      visit: {
        id,
        communityId,
        kioskId,
        unitId,
        photoUrl,
        callState,
        openedDoor,
        startedAt: visit.startedAt.toISOString(),
        endedAt: null,
      },
      kiosk: { id: kioskId, doorId: visit.doorId, name: visit.kioskName },
      photoUrl,
      iceServers: createIceServers(this.config, visit),
      remainingMs: visit.expiresAt.getTime() - this.clock.getNow().getTime(),
    };
  }
}
