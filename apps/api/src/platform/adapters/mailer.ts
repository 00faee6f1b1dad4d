import { isLoopbackUrl } from '@foyer/contracts/insecure-urls';
import { createTransport, type Transporter } from 'nodemailer';
import { SenderUnavailableError } from './sender-unavailable-error';

const SMTP_TIMEOUT_MS = 8000;
/** Long enough to span a batch of messages, and too short to delay the process's exit. */
const IDLE_TIMEOUT_MS = 1000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export abstract class Mailer {
  abstract sendMail(message: MailMessage): Promise<void>;
}

/** Nodemailer's errors. `response` is the server's reply, such as `454 4.7.0 Slow down`. */
type SmtpError = Error & { code?: string; command?: string; response?: string };

/** Whether the error concerns one message or its recipient. RFC 3463 defines the dotted codes. */
function isMessageRejection({ code, command, response = '' }: SmtpError): boolean {
  const isAfterSenderAccepted =
    (code === 'EENVELOPE' || code === 'EMESSAGE') && command !== 'MAIL FROM';
  if (!isAfterSenderAccepted) return false;
  const isAddressOrMailboxStatus = /^\d{3}[ -]\d\.[12]\./.test(response);
  const isTemporaryOrOverQuota = /^(4|\d{3}[ -]5\.4\.5)/.test(response);
  return isAddressOrMailboxStatus || !isTemporaryOrOverQuota;
}

function translateSmtpError(error: SmtpError): never {
  throw isMessageRejection(error) ? error : new SenderUnavailableError(error.message);
}

/** By default, Nodemailer sends in plain text to a server that offers no STARTTLS. */
export function isTlsRequired(smtpUrl: URL): boolean {
  const setting = smtpUrl.searchParams.get('requireTLS');
  return setting === null ? !isLoopbackUrl(smtpUrl) : setting !== 'false';
}

export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  constructor(
    smtpUrl: string,
    private readonly senderAddress: string,
  ) {
    this.transporter = createTransport({
      url: smtpUrl,
      requireTLS: isTlsRequired(new URL(smtpUrl)),
      pool: true,
      // A message that queued for a connection would learn of an outage several timeouts late.
      maxConnections: Number.POSITIVE_INFINITY,
      maxRequeues: 1,
      idleTimeout: IDLE_TIMEOUT_MS,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  async sendMail(message: MailMessage): Promise<void> {
    await this.transporter
      .sendMail({ from: this.senderAddress, ...message })
      .catch(translateSmtpError);
  }
}
