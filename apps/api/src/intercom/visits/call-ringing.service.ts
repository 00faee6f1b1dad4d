import { setTimeout } from 'node:timers/promises';
import { RING_CONFIRMATION_TIMEOUT_MS } from '@foyer/contracts/call-timing';
import { Inject, Injectable, type OnModuleDestroy } from '@nestjs/common';
import type { Logger } from 'pino';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { LOGGER } from '#platform/logging/logger';
import { ParticipantSockets } from '../ringing/participant-sockets';
import { type RingChannel, RingChannels } from '../ringing/ring-channel';
import { type Call, getCalledRecipients, getParticipantIds, isCallRinging } from './call-rules';
import { CallsService } from './calls.service';
import {
  cancelFallback,
  claimFallbacks,
  type Recipient,
  selectFallbackVisitIds,
} from './recipients.repository';

function getRungSessionIds({ participants, disabledChannels }: Recipient): string[] {
  return disabledChannels.includes('app') ? [] : getParticipantIds(participants, 'app');
}

/**
 * Rings each recipient's devices, and falls back to the other channels unless one confirms in time.
 * A recipient without a socket falls back at once.
 */
@Injectable()
export class CallRingingService implements OnModuleDestroy {
  private isStopped = false;

  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly calls: CallsService,
    private readonly channels: RingChannels,
    private readonly participantSockets: ParticipantSockets,
  ) {}

  onModuleDestroy(): void {
    this.isStopped = true;
  }

  /** Call it after the call's commit. */
  startRinging(call: Call): void {
    const appChannels = this.channels.listChannels().filter(({ name }) => name === 'app');
    this.ringRecipients(call, appChannels);
    Promise.all([this.ringOfflineRecipients(call), this.ringUnconfirmedRecipients(call)]).catch(
      (error: unknown) =>
        this.logger.warn({ error, visitId: call.visit.id }, 'Fallback is left to the next sweep'),
    );
  }

  confirmRing(visitId: string, participantId: string): Promise<void> {
    return cancelFallback(this.database.entryPath, visitId, participantId);
  }

  /** Covers the calls whose process stopped before their fallback was due. */
  async startDueFallbacks(): Promise<void> {
    for (const visitId of await selectFallbackVisitIds(
      this.database.entryPath,
      this.clock.getNow(),
    )) {
      await this.startFallback(visitId, []);
    }
  }

  private async ringOfflineRecipients(call: Call): Promise<void> {
    const recipients = getCalledRecipients(call);
    const connectedIds = await this.participantSockets.findConnectedParticipants(
      recipients.flatMap(getRungSessionIds),
    );
    const offlineIds = recipients
      .filter((recipient) => !getRungSessionIds(recipient).some((id) => connectedIds.includes(id)))
      .map(({ membershipId }) => membershipId);
    if (offlineIds.length > 0) await this.startFallback(call.visit.id, offlineIds);
  }

  private async ringUnconfirmedRecipients({ visit }: Call): Promise<void> {
    await setTimeout(RING_CONFIRMATION_TIMEOUT_MS, undefined, { ref: false });
    // By now most calls have been confirmed, have fallen back or have ended, and need no lock.
    const dueVisitIds = await selectFallbackVisitIds(
      this.database.entryPath,
      this.clock.getNow(),
      visit.id,
    );
    if (dueVisitIds.length > 0) await this.startFallback(visit.id, []);
  }

  /** For the recipients whose fallback is due, and for the membership ids in `offlineIds`. */
  private async startFallback(visitId: string, offlineIds: string[]): Promise<void> {
    if (this.isStopped) return;
    await this.calls.changeCall(visitId, async (transaction, { visit, recipients }) => {
      const now = this.clock.getNow();
      if (!isCallRinging(visit, now)) return;
      const claimedIds = await claimFallbacks(transaction, { visitId, now, offlineIds });
      const dueRecipients = recipients.filter(({ membershipId }) =>
        claimedIds.includes(membershipId),
      );
      const channels = this.channels.listChannels().filter(({ name }) => name !== 'app');
      transaction.onCommit(() =>
        this.ringRecipients({ visit, recipients: dueRecipients }, channels),
      );
    });
  }

  /** Awaits no channel, so that a slow or failed one delays no other. */
  private ringRecipients(call: Call, channels: RingChannel[]): void {
    for (const recipient of getCalledRecipients(call)) {
      for (const channel of channels) {
        if (recipient.disabledChannels.includes(channel.name)) continue;
        channel.startRinging(call.visit, recipient).catch((error: unknown) => {
          const fields = { error, visitId: call.visit.id, channel: channel.name };
          this.logger.warn(fields, 'A recipient was not rung');
        });
      }
    }
  }
}
