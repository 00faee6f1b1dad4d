import type { Namespace } from 'socket.io';
import { findSessionCookie } from '../principals/session-cookie';

/** Uses the portal's cookie as the handshake's token. Browsers send Origin with every WebSocket. */
export function acceptSessionCookies(namespace: Namespace, publicUrl: string): void {
  namespace.use(({ handshake }, next) => {
    if (handshake.headers.origin === publicUrl)
      handshake.auth.token ??= findSessionCookie(handshake);
    next();
  });
}
