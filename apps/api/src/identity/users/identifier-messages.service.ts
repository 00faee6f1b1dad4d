import { Inject, Injectable } from '@nestjs/common';
import type { Logger } from 'pino';
import { Mailer, type MailMessage } from '#platform/adapters/mailer';
import { SmsGateway } from '#platform/adapters/sms-gateway';
import { createUnavailableError } from '#platform/errors/api-error';
import { LOGGER } from '#platform/logging/logger';
import type { Identifier } from './identifier';

/** A text message has no subject, so `text` must stand alone. */
type Message = Omit<MailMessage, 'to'>;

/** Sends mail to an email address, and a text to a phone number. Call it outside transactions. */
@Injectable()
export class IdentifierMessagesService {
  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    @Inject(SmsGateway) private readonly smsGateway: SmsGateway | null,
    private readonly mailer: Mailer,
  ) {}

  canSendTo({ channel }: Identifier): boolean {
    return channel === 'email' || this.smsGateway !== null;
  }

  async sendMessage({ channel, value: to }: Identifier, message: Message): Promise<void> {
    if (channel === 'email') await this.mailer.sendMail({ to, ...message });
    else await this.smsGateway?.sendSms({ to, text: message.text });
  }

  /** sendMessage for a code that a user is waiting for. A failure becomes their error. */
  async sendCode(identifier: Identifier, message: Message): Promise<void> {
    try {
      await this.sendMessage(identifier, message);
    } catch (error) {
      this.logger.error({ error, channel: identifier.channel }, 'Code was not sent');
      throw createUnavailableError(
        'code_not_sent',
        /* i18n */ 'We could not send your code. Try again in a few minutes.',
      );
    }
  }
}
