import type { IncomingMessage, ServerResponse } from 'node:http';
import { HEARTBEATS } from '@foyer/contracts/sockets';
import { Server as EngineServer } from 'engine.io';
import type { Server } from 'socket.io';

function isSlowHeartbeatUpgrade({ headers, url = '' }: IncomingMessage): boolean {
  const query = new URLSearchParams(url.split('?')[1]);
  return headers.upgrade !== undefined && query.get('heartbeat') === 'slow';
}

/**
 * Engine.IO has one ping interval per server, so a second one takes the WebSockets that ask for the
 * slow heartbeat. Both feed the same namespaces. The caller closes the returned server.
 */
export function attachSlowHeartbeatEngine(server: Server): EngineServer {
  const defaultEngine = server.engine;
  const slowEngine = new EngineServer({ ...defaultEngine.opts, ...HEARTBEATS.slow });
  server.bind(slowEngine);
  // bind() also replaces the engine that server.close() closes.
  server.engine = defaultEngine;

  defaultEngine.use((request: IncomingMessage, _response: ServerResponse, next: () => void) => {
    if (!isSlowHeartbeatUpgrade(request)) return next();
    // A WebSocket client sends nothing before the response, so the upgrade's head is empty.
    slowEngine.handleUpgrade(request, request.socket, Buffer.alloc(0));
  });
  return slowEngine;
}
