import { createTransport, type Transporter } from 'nodemailer';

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

export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  constructor(
    smtpUrl: string,
    private readonly senderAddress: string,
  ) {
    this.transporter = createTransport({
      url: smtpUrl,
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
    await this.transporter.sendMail({ from: this.senderAddress, ...message });
  }
}
