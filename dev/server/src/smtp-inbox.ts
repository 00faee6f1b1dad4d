import type { MailMessage } from '@foyer/api/platform/adapters/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnPort } from './listen';
import { LOOPBACK_ADDRESS } from './settings';

interface SmtpInboxOptions {
  port: number;
  onMessage(message: MailMessage): void;
}

interface SmtpInbox {
  url: string;
  stop(): Promise<void>;
}

/** Accepts all mail on the loopback interface and relays none. */
export async function startSmtpInbox({ port, onMessage }: SmtpInboxOptions): Promise<SmtpInbox> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback): void {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          onMessage({ to: address, subject, text: text.trim() });
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));
  const boundPort = await listenOnPort(smtpServer.server, port, LOOPBACK_ADDRESS);
  return {
    url: `smtp://${LOOPBACK_ADDRESS}:${boundPort}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
