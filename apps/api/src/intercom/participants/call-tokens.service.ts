import { MAX_CALL_DURATION_MS } from '@foyer/contracts/call-timing';
import type { RingChannelName } from '@foyer/contracts/ring-settings';
import type { ParticipantCall } from '@foyer/contracts/visits';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createUnauthenticatedError } from '#platform/errors/api-error';
import { JobsService } from '#platform/jobs/jobs.service';
import { findBearerToken } from '#platform/principals/bearer-token';
import { PrincipalResolvers } from '#platform/principals/principal-resolvers';
import { createToken, hashToken } from '#platform/secrets/tokens';
import { IncomingCallsService } from '../ringing/incoming-calls.service';
import {
  type CallActor,
  findRecipient,
  getCallParticipation,
  isCallRinging,
} from '../visits/call-rules';
import { CallsService } from '../visits/calls.service';
import { findMemberVisit, type Recipient } from '../visits/recipients.repository';
import type { VisitRow } from '../visits/visits.tables';
import * as repository from './call-tokens.repository';

// A token outlasts its call, so that its bearer can still learn the outcome of a last unlock.
const TOKEN_LIFETIME_MS = MAX_CALL_DURATION_MS + 60_000;

/** Issues and authenticates the tokens of participants that have no session. */
@Injectable()
export class CallTokensService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly calls: CallsService,
    private readonly incomingCalls: IncomingCallsService,
    private readonly jobs: JobsService,
    private readonly resolvers: PrincipalResolvers,
  ) {}

  onModuleInit(): void {
    this.resolvers.registerResolver('call_participant', (request) =>
      this.authenticateToken(findBearerToken(request)),
    );
    this.jobs.registerSchedule('delete_expired_call_tokens', '25 3 * * *', () =>
      repository.deleteExpiredTokens(this.database, this.clock.getNow()),
    );
  }

  /** Adds a participant. Returns undefined if the call no longer rings for the recipient. */
  issueToken(
    visit: VisitRow,
    { membershipId }: Recipient,
    channel: RingChannelName,
  ): Promise<string | undefined> {
    return this.calls.changeCall(visit.id, async (transaction, call) => {
      const isCalled = findRecipient(call, membershipId)?.state === 'called';
      if (!isCalled || !isCallRinging(call.visit, this.clock.getNow())) return undefined;
      const token = createToken();
      await repository.insertToken(transaction, {
        visitId: visit.id,
        membershipId,
        channel,
        tokenHash: hashToken(token),
        expiresAt: addMilliseconds(visit.startedAt, TOKEN_LIFETIME_MS),
      });
      return token;
    });
  }

  async authenticateToken(token: string | undefined): Promise<CallActor> {
    const actor =
      token &&
      (await repository.findTokenActor(
        this.database.entryPath,
        hashToken(token),
        this.clock.getNow(),
      ));
    if (!actor) throw createUnauthenticatedError(/* i18n */ 'This call has ended');
    return actor;
  }

  async getCall({ visitId, participantId, member }: CallActor): Promise<ParticipantCall> {
    const call = await findMemberVisit(this.database.entryPath, { ...member, visitId });
    const isActive =
      call && getCallParticipation(call, participantId, this.clock.getNow()) === 'active';
    return { call: isActive ? this.incomingCalls.toIncomingCall(call.visit) : null };
  }
}
