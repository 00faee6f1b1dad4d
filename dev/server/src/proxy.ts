import {
  createServer,
  globalAgent,
  type IncomingMessage,
  type Server,
  type ServerResponse,
} from 'node:http';
import { MAX_REQUEST_DURATION_MS } from '@foyer/api/platform/http/body-timeout';
import { SERVER_TIME_HEADER } from '@foyer/contracts/unlock-timing';
import cors from 'cors';
import { ProxyServer } from 'http-proxy-3';

const API_PATH = /^\/(api|socket\.io)([/?]|$)/;

interface ProxyOptions {
  apiUrl: string;
  webUrl: string;
  /** Other origins whose pages may call the API. */
  allowedOrigins: string[];
}

function sendBadGateway(response: ServerResponse, target: string): void {
  if (response.headersSent) {
    response.destroy();
    return;
  }
  response.writeHead(502, { 'Content-Type': 'text/plain' });
  response.end(`${target} is not answering. It may still be starting: check the terminal.`);
}

/** Serves the API and the web app on one origin, as the reverse proxy does in production. */
export function createProxyServer({ apiUrl, webUrl, allowedOrigins }: ProxyOptions): Server {
  // Without an agent, http-proxy-3 opens a connection for each request.
  const proxy = new ProxyServer({ xfwd: true, agent: globalAgent });
  // http-proxy-3 re-emits the errors of a client's WebSocket here, even when a callback is given.
  proxy.on('error', (_error, _request, socket) => socket.destroy());
  const applyCors = cors({ origin: allowedOrigins, exposedHeaders: SERVER_TIME_HEADER });
  const getTarget = ({ url = '' }: IncomingMessage): string =>
    API_PATH.test(url) ? apiUrl : webUrl;

  const server = createServer((request, response) => {
    const target = getTarget(request);
    applyCors(request, response, () =>
      proxy.web(request, response, { target }, () => sendBadGateway(response, target)),
    );
  });
  server.requestTimeout = MAX_REQUEST_DURATION_MS;
  server.on('upgrade', (request, socket, head) => {
    // node:http removes its own error listener from an upgraded socket.
    socket.on('error', () => socket.destroy());
    proxy.ws(request, socket, head, { target: getTarget(request) }, () => socket.destroy());
  });
  return server;
}
