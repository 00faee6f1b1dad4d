import { TEST_CALL_TOKEN } from '@foyer/contracts/call-links';
import { RING_TIMEOUT_MS } from '@foyer/contracts/call-timing';
import type { MessageDescriptor } from '@foyer/contracts/messages';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import type { Logger } from 'pino';
import { Mailer } from '#platform/adapters/mailer';
import { SmsGateway } from '#platform/adapters/sms-gateway';
import { CONFIG, type Config } from '#platform/config/config';
import { Database } from '#platform/database/database';
import { getI18n } from '#platform/languages/catalogs';
import { LOGGER } from '#platform/logging/logger';
import type { MemberPrincipal } from '#platform/principals/principals';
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
import { CallTokensService } from './call-tokens.service';

interface LinkMessage {
  subject: string;
  text: string;
  values: MessageDescriptor['values'];
}

const UNIT_CALL_TEXTS = {
  subject: /* i18n */ 'A visitor is calling you from {kioskName}',
  text: /* i18n */ 'A visitor is calling you from {kioskName}. Answer in Foyer within {secondCount} seconds: {url}',
};
const OFFICE_CALL_TEXTS = {
  subject: /* i18n */ 'A visitor is calling the office from {kioskName}',
  text: /* i18n */ 'A visitor is calling the office from {kioskName}. Answer in Foyer within {secondCount} seconds: {url}',
};

function createCallMessage({ unitId, kioskName }: VisitWithKiosk, url: string): LinkMessage {
  const texts = unitId ? UNIT_CALL_TEXTS : OFFICE_CALL_TEXTS;
  return { ...texts, values: { kioskName, url, secondCount: RING_TIMEOUT_MS / 1000 } };
}

/** Sends a link to the call page by text, or by email when no text can be sent. */
@Injectable()
export class LinkRingChannel implements RingChannel, OnModuleInit {
  readonly name = 'link';

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(LOGGER) private readonly logger: Logger,
    @Inject(SmsGateway) private readonly smsGateway: SmsGateway | null,
    private readonly database: Database,
    private readonly mailer: Mailer,
    private readonly callTokens: CallTokensService,
    private readonly channels: RingChannels,
    private readonly limits: OutboundLimitsService,
    private readonly participantSockets: ParticipantSockets,
  ) {}

  onModuleInit(): void {
    this.channels.registerChannel(this);
  }

  isAvailable(): boolean {
    return true;
  }

  async listDestinations(membershipIds: string[]): Promise<RingDestination[]> {
    return (await selectContacts(this.database, membershipIds)).flatMap((contact) => {
      const destination = this.findTextNumber(contact) ?? contact.email;
      return destination ? { membershipId: contact.membershipId, destination } : [];
    });
  }

  async startRinging(visit: VisitWithKiosk, recipient: Recipient): Promise<void> {
    const token = await this.callTokens.issueToken(visit, recipient, this.name);
    if (!token) return;
    const member = { communityId: visit.communityId, membershipId: recipient.membershipId };
    await this.sendMessage(member, createCallMessage(visit, this.createUrl(token)));
  }

  stopRinging(visit: VisitWithKiosk, participantIds: string[], cause: StopCause): void {
    this.participantSockets.emitStop(visit, participantIds, cause);
  }

  placeTestCall(member: MemberPrincipal): Promise<boolean> {
    return this.sendMessage(member, {
      subject: /* i18n */ 'Your Foyer test call',
      text: /* i18n */ "This is your Foyer test call. A visitor's call brings a link like this one: {url}",
      values: { url: this.createUrl(TEST_CALL_TOKEN) },
    });
  }

  /** A browser sends no fragment, so the token reaches no server's log. */
  private createUrl(token: string): string {
    return `${this.config.PUBLIC_URL}/call#${token}`;
  }

  private findTextNumber({ phone }: MemberContact): string | null {
    return this.smsGateway && phone && this.limits.isAllowedNumber(phone) ? phone : null;
  }

  /** Returns false if neither a text nor an email was sent. */
  private async sendMessage(member: RungMember, message: LinkMessage): Promise<boolean> {
    const [contact] = await selectContacts(this.database.entryPath, [member.membershipId]);
    if (!contact) return false;
    const i18n = getI18n(contact.locale);
    const subject = i18n.t(message.subject, message.values);
    const text = i18n.t(message.text, message.values);
    const phoneNumber = this.findTextNumber(contact);
    if (phoneNumber && (await this.limits.tryConsumeAttempt('text', member))) {
      try {
        await this.smsGateway?.sendSms({ to: phoneNumber, text });
        return true;
      } catch (error) {
        this.logger.warn({ error }, 'Call link was not sent by text');
      }
    }
    if (!contact.email || !(await this.limits.tryConsumeAttempt('email', member))) return false;
    await this.mailer.sendMail({ to: contact.email, subject, text });
    return true;
  }
}
