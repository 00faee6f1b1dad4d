import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Mailer } from './mailer';
import type { SmsGateway } from './sms-gateway';

/** Everything outside the process except PostgreSQL. The entry point chooses the implementations. */
export interface Adapters {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  /** null disables sign-in by phone number. */
  smsGateway: SmsGateway | null;
}
