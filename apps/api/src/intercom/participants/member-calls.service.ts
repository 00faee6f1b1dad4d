import type { MissedCall, UserCalls } from '@foyer/contracts/visits';
import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns/subHours';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import type { MemberPrincipal, UserPrincipal } from '#platform/principals/principals';
import { IncomingCallsService } from '../ringing/incoming-calls.service';
import { isParticipantInCall } from '../visits/call-rules';
import type { VisitWithKiosk } from '../visits/visits.repository';
import { dismissVisits, selectUserVisits } from './member-calls.repository';

const MISSED_CALL_MAX_AGE_HOURS = 24;
const MAX_LISTED_CALLS = 50;

function toMissedCall({ id, communityId, kioskName, startedAt }: VisitWithKiosk): MissedCall {
  return { visitId: id, communityId, kioskName, startedAt: startedAt.toISOString() };
}

/** A signed-in user's current and missed calls. */
@Injectable()
export class MemberCallsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly incomingCalls: IncomingCallsService,
  ) {}

  async listCalls({ userId, sessionId }: UserPrincipal): Promise<UserCalls> {
    const now = this.clock.getNow();
    const visits = await selectUserVisits(this.database.entryPath, {
      userId,
      since: subHours(now, MISSED_CALL_MAX_AGE_HOURS),
      rowLimit: MAX_LISTED_CALLS,
    });
    return {
      activeCalls: visits
        .filter((visit) => isParticipantInCall(visit, sessionId, now))
        .map((visit) => this.incomingCalls.toIncomingCall(visit)),
      missedCalls: visits.filter((visit) => visit.callState === 'missed').map(toMissedCall),
    };
  }

  dismissMissedCalls(member: MemberPrincipal, visitId: string): Promise<void> {
    return dismissVisits(this.database, member.membershipId, visitId);
  }
}
