const WEBHOOK_TIMEOUT_MS = 8000;

export interface SmsMessage {
  /** E.164 phone number. */
  to: string;
  text: string;
}

export abstract class SmsGateway {
  abstract sendSms(message: SmsMessage): Promise<void>;
}

export class WebhookSmsGateway implements SmsGateway {
  constructor(private readonly webhookUrl: string) {}

  async sendSms(message: SmsMessage): Promise<void> {
    const response = await fetch(this.webhookUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(message),
      signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`SMS_WEBHOOK_URL answered with status ${response.status}`);
  }
}
