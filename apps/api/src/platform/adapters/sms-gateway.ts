import { SenderUnavailableError } from './sender-unavailable-error';

const WEBHOOK_TIMEOUT_MS = 8000;

/** Unauthorized, Payment Required and Too Many Requests concern the account, not one message. */
const ACCOUNT_STATUSES = [401, 402, 429];

export interface SmsMessage {
  /** E.164 phone number. */
  to: string;
  text: string;
}

export abstract class SmsGateway {
  abstract sendSms(message: SmsMessage): Promise<void>;
}

interface WebhookOptions {
  url: string;
  /** The value of the Authorization header. */
  authorization?: string;
  from?: string;
}

export class WebhookSmsGateway implements SmsGateway {
  constructor(private readonly options: WebhookOptions) {}

  async sendSms(message: SmsMessage): Promise<void> {
    const { ok, status, body } = await this.postMessage(message);
    await body?.cancel();
    if (ok) return;
    const errorMessage = `SMS_WEBHOOK_URL answered with status ${status}`;
    const isUnavailable = status >= 500 || ACCOUNT_STATUSES.includes(status);
    throw isUnavailable ? new SenderUnavailableError(errorMessage) : new Error(errorMessage);
  }

  private postMessage({ to, text }: SmsMessage): Promise<Response> {
    const { url, authorization, from } = this.options;
    return fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...(authorization && { authorization }) },
      body: JSON.stringify({ from, to, text }),
      signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
    }).catch((error: Error & { cause?: { code?: string } }) => {
      // fetch's own message can quote the URL or a header.
      throw new SenderUnavailableError(
        `The request to SMS_WEBHOOK_URL failed with ${error.cause?.code ?? error.name}`,
      );
    });
  }
}
