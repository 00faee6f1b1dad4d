import type { TestCallCommand } from '@foyer/contracts/telephone-gateways';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { CONFIG, type Config } from '#platform/config/config';
import { Database } from '#platform/database/database';
import type { MemberPrincipal } from '#platform/principals/principals';
import { CallTokensService } from '../participants/call-tokens.service';
import { type MemberContact, selectContacts } from '../ringing/destinations.repository';
import { OutboundLimitsService } from '../ringing/outbound-limits.service';
import { ParticipantSockets } from '../ringing/participant-sockets';
import {
  type RingChannel,
  RingChannels,
  type RingDestination,
  type RungMember,
  type StopCause,
} from '../ringing/ring-channel';
import type { Recipient } from '../visits/recipients.repository';
import type { VisitWithKiosk } from '../visits/visits.repository';
import { TelephoneGatewaySockets } from './telephone-gateway-sockets';

/** Has the telephone gateway dial a member's number. */
@Injectable()
export class TelephoneRingChannel implements RingChannel, OnModuleInit {
  readonly name = 'telephone';

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly callTokens: CallTokensService,
    private readonly channels: RingChannels,
    private readonly gatewaySockets: TelephoneGatewaySockets,
    private readonly limits: OutboundLimitsService,
    private readonly participantSockets: ParticipantSockets,
  ) {}

  onModuleInit(): void {
    this.channels.registerChannel(this);
  }

  isAvailable(): boolean {
    return this.config.TELEPHONE_GATEWAY_TOKEN !== undefined;
  }

  async listDestinations(membershipIds: string[]): Promise<RingDestination[]> {
    const contacts = await selectContacts(this.database, membershipIds);
    return contacts.flatMap((contact) => {
      const destination = this.findCallNumber(contact);
      return destination ? { membershipId: contact.membershipId, destination } : [];
    });
  }

  async startRinging(visit: VisitWithKiosk, recipient: Recipient): Promise<void> {
    const member = { communityId: visit.communityId, membershipId: recipient.membershipId };
    const call = await this.reserveCall(member);
    if (!call) return;
    const callToken = await this.callTokens.issueToken(visit, recipient, this.name);
    if (!callToken) return;
    const command = { ...call.command, visitId: visit.id, callToken };
    this.gatewaySockets.emitToGateway(call.socketId, 'telephone:dial', command);
  }

  stopRinging(visit: VisitWithKiosk, participantIds: string[], cause: StopCause): void {
    this.participantSockets.emitStop(visit, participantIds, cause);
  }

  async placeTestCall(member: MemberPrincipal): Promise<boolean> {
    const call = await this.reserveCall(member);
    if (call) this.gatewaySockets.emitToGateway(call.socketId, 'telephone:test-call', call.command);
    return call !== undefined;
  }

  /** The number that a manager entered for calls, or else the one that the member verified. */
  private findCallNumber({ callPhone, phone }: MemberContact): string | null {
    return (
      [callPhone, phone].find((number) => number && this.limits.isAllowedNumber(number)) ?? null
    );
  }

  /** Counts a call toward the hourly caps. Returns undefined if the member cannot be dialed now. */
  private async reserveCall(
    member: RungMember,
  ): Promise<{ socketId: string; command: TestCallCommand } | undefined> {
    if (!this.isAvailable()) return undefined;
    const [contact] = await selectContacts(this.database.entryPath, [member.membershipId]);
    const phoneNumber = contact && this.findCallNumber(contact);
    if (!phoneNumber) return undefined;
    const socketId = await this.gatewaySockets.findDialingSocketId();
    if (!socketId || !(await this.limits.tryConsumeAttempt('telephone', member))) return undefined;
    return { socketId, command: { phoneNumber, language: contact.locale } };
  }
}
