import type { Config } from '../config/config';
import { createLogger } from '../logging/logger';
import type { Adapters } from './adapters';
import { SystemClock } from './clock';
import { createFileStorage } from './create-file-storage';
import { SmtpMailer } from './mailer';
import { WebhookSmsGateway } from './sms-gateway';

export function createProductionAdapters(config: Config): Adapters {
  return {
    clock: new SystemClock(),
    createPushGateway: (socketGateway) => socketGateway,
    fileStorage: createFileStorage(config),
    logger: createLogger(config.LOG_LEVEL),
    mailer: new SmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    smsGateway: config.SMS_WEBHOOK_URL
      ? new WebhookSmsGateway({
          url: config.SMS_WEBHOOK_URL,
          authorization: config.SMS_WEBHOOK_AUTHORIZATION,
          from: config.SMS_FROM,
        })
      : null,
  };
}
