import type { Adapters } from '@foyer/api/platform/adapters/adapters';
import { createProductionAdapters } from '@foyer/api/platform/adapters/create-production-adapters';
import type { Config } from '@foyer/api/platform/config/config';
import { createLoggingPushGateway } from './logging-push-gateway';
import type { MessageLog } from './message-log';

/** The mailer is the production one: `config.SMTP_URL` names the local inbox. */
export function createDevAdapters(config: Config, messageLog: MessageLog): Adapters {
  return {
    ...createProductionAdapters(config),
    createPushGateway: createLoggingPushGateway,
    smsGateway: {
      sendSms: async (message) => messageLog.recordMessage({ channel: 'SMS', ...message }),
    },
  };
}
