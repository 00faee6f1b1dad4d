import type { PushGateway } from '@foyer/api/platform/adapters/push-gateway';

/** Prints each push, and still delivers it through `socketGateway`. */
export function createLoggingPushGateway(socketGateway: PushGateway): PushGateway {
  return {
    register: (token) => socketGateway.register(token),
    send: (userId, payload) => {
      // JSON quoting escapes the control characters in users' text.
      console.log(`Push to user ${userId}: ${JSON.stringify(payload.title)}`);
      return socketGateway.send(userId, payload);
    },
  };
}
