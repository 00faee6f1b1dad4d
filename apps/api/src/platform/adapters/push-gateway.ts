import type { Notification } from '@foyer/contracts/notifications';

/** An installation of the phone app, and the session that is signed in on it. */
export interface PushToken {
  installationId: string;
  userId: string;
  sessionId: string;
}

export abstract class PushGateway {
  /** The registration ends with `token.sessionId`. */
  abstract register(token: PushToken): Promise<void>;
  /** Called at least once per notification. A device drops a `payload.id` that it has shown. */
  abstract send(userId: string, payload: Notification): Promise<void>;
}
