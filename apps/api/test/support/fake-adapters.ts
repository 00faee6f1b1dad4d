import type { Clock } from '#platform/adapters/clock';
import type { Mailer, MailMessage } from '#platform/adapters/mailer';
import type { SmsGateway, SmsMessage } from '#platform/adapters/sms-gateway';

/** Follows system time until setTime or advanceBy freezes it. */
export class FakeClock implements Clock {
  private frozenTime: Date | undefined;

  getNow(): Date {
    return this.frozenTime ?? new Date();
  }

  setTime(time: Date | string | number): void {
    this.frozenTime = new Date(time);
  }

  advanceBy({ days = 0, hours = 0, minutes = 0, seconds = 0 }): void {
    const totalSeconds = ((days * 24 + hours) * 60 + minutes) * 60 + seconds;
    this.setTime(this.getNow().getTime() + totalSeconds * 1000);
  }

  followSystemTime(): void {
    this.frozenTime = undefined;
  }
}

/** Records mail and text messages. */
export class FakeOutbox implements Mailer, SmsGateway {
  readonly messages: (MailMessage | SmsMessage)[] = [];
  isFailing = false;

  async sendMail(message: MailMessage): Promise<void> {
    this.recordMessage(message);
  }

  async sendSms(message: SmsMessage): Promise<void> {
    this.recordMessage(message);
  }

  findLastMessage(recipient: string): MailMessage | SmsMessage | undefined {
    return this.messages.findLast((message) => message.to === recipient);
  }

  findSignInCode(recipient: string): string | undefined {
    return this.findLastMessage(recipient)?.text.match(/code is (\d{6})/)?.[1];
  }

  findCallToken(recipient: string): string | undefined {
    return this.findLastMessage(recipient)?.text.match(/\/call#(\S+)/)?.[1];
  }

  private recordMessage(message: MailMessage | SmsMessage): void {
    if (this.isFailing) throw new Error('FakeOutbox.isFailing is true');
    this.messages.push(message);
  }
}
