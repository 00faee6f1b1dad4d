import { randomUUID } from 'node:crypto';

const MAX_MESSAGE_COUNT = 500;

interface OutgoingMessage {
  channel: 'Email' | 'SMS';
  to: string;
  subject?: string;
  text: string;
}

export interface LoggedMessage extends OutgoingMessage {
  id: string;
  sentAt: Date;
  signInCode: string | undefined;
}

/** Keeps the messages that the API sends, newest first, and prints each one. */
export class MessageLog {
  readonly messages: LoggedMessage[] = [];

  recordMessage(message: OutgoingMessage): void {
    const { channel, to, subject, text } = message;
    const signInCode = text.match(/^Your Foyer sign-in code is (\d+)/)?.[1];
    this.messages.unshift({ ...message, id: randomUUID(), sentAt: new Date(), signInCode });
    this.messages.splice(MAX_MESSAGE_COUNT);
    // JSON quoting escapes the control characters in users' text.
    console.log(`${channel} to ${to}: ${JSON.stringify(subject ?? text)}`);
  }
}
