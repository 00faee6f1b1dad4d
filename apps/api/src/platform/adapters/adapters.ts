import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { FileStorage } from './file-storage';
import type { Mailer } from './mailer';
import type { PushGateway } from './push-gateway';
import type { SmsGateway } from './sms-gateway';

/** Everything outside the process except PostgreSQL. The entry point chooses the implementations. */
export interface Adapters {
  clock: Clock;
  /** Receives the Socket.IO gateway, which exists only once the app does. */
  createPushGateway: (socketGateway: PushGateway) => PushGateway;
  fileStorage: FileStorage;
  logger: Logger;
  mailer: Mailer;
  /** null disables sign-in by phone number. */
  smsGateway: SmsGateway | null;
}
