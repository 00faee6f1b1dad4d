import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { createRequire } from 'node:module';
import type { DoorSimulator } from '../doors/door-simulator';
import type { StandInTelephone } from '../telephone/stand-in-telephone';
import { type DashboardState, renderDashboardPage } from './dashboard-page';
import { createMarkSvg, createThemeCss } from './theme';

// Loopback alone does not stop a web page whose own host name resolves to 127.0.0.1.
const LOOPBACK_HOST_HEADER = /^(localhost|127\.0\.0\.1)(:\d+)?$/;

const DOOR_ACTION_PATH = /^\/doors\/([\w-]+)\/(prop|close)$/;
const TELEPHONE_ACTION_PATH = /^\/telephone-calls\/(\w+)\/([\w-]+)$/;

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@fontsource-variable/plus-jakarta-sans/files/plus-jakarta-sans-latin-wght-normal.woff2',
);

interface Resource {
  contentType: string;
  getBody(): string | Promise<string | Buffer>;
}

function createFileResource(contentType: string, path: string | URL): Resource {
  return { contentType, getBody: () => readFile(path) };
}

/** The caller must listen on loopback, since the page shows sign-in codes. */
export function createDashboardServer(
  doorSimulator: DoorSimulator,
  telephone: StandInTelephone,
  getState: () => Promise<DashboardState>,
): Server {
  const resourceByPath: Record<string, Resource> = {
    '/': { contentType: 'text/html', getBody: async () => renderDashboardPage(await getState()) },
    '/theme.css': { contentType: 'text/css', getBody: createThemeCss },
    '/mark.svg': { contentType: 'image/svg+xml', getBody: createMarkSvg },
    '/font.woff2': createFileResource('font/woff2', FONT_PATH),
    '/styles.css': createFileResource('text/css', new URL('public/styles.css', import.meta.url)),
    '/refresh.js': createFileResource(
      'text/javascript',
      new URL('public/refresh.js', import.meta.url),
    ),
  };

  /** Returns the status. After a 204, the browser stays on the page that sent the form. */
  function applyFormAction({ url = '', headers }: IncomingMessage): number {
    if (headers.origin !== `http://${headers.host}`) return 403;
    const [, callId, actionName = ''] = url.match(TELEPHONE_ACTION_PATH) ?? [];
    if (callId) return telephone.applyAction(callId, actionName) ? 204 : 404;
    const [, doorId, action] = url.match(DOOR_ACTION_PATH) ?? [];
    return doorId && doorSimulator.setDoorPropped(doorId, action === 'prop') ? 204 : 404;
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (!LOOPBACK_HOST_HEADER.test(request.headers.host ?? '')) {
      response.writeHead(403).end('The dashboard answers only at localhost.');
      return;
    }
    if (request.method === 'POST') {
      response.writeHead(applyFormAction(request)).end();
      return;
    }
    const resource = resourceByPath[new URL(request.url ?? '/', 'http://localhost').pathname];
    if (!resource) {
      response.writeHead(404).end('Not found');
      return;
    }
    const body = await resource.getBody();
    response.writeHead(200, {
      'Cache-Control': 'no-store',
      'Content-Security-Policy': "default-src 'self'; frame-ancestors 'none'",
      'Content-Type': resource.contentType,
    });
    response.end(body);
  }

  return createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) => {
      response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
    });
  });
}
