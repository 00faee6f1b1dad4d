import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { SERVER_TIME_HEADER } from '@foyer/contracts/unlock-timing';
import { expect, it, onTestFinished } from 'vitest';
import { listenOnPort } from '../src/listen';
import { createProxyServer } from '../src/proxy';

async function startServer(server) {
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${await listenOnPort(server, 0, '127.0.0.1')}`;
}

it('keeps serving after a client resets its WebSocket', async () => {
  const api = createServer((_request, response) => response.end('ok'));
  const apiUrl = await startServer(api);
  const url = await startServer(createProxyServer({ apiUrl, webUrl: apiUrl, allowedOrigins: [] }));
  const headers = { connection: 'Upgrade', upgrade: 'websocket' };
  const upgradeRequest = request(`${url}/socket.io/`, { headers }).end();
  const [, apiSocket] = await once(api, 'upgrade');
  apiSocket.write('HTTP/1.1 101 OK\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n');
  const [, clientSocket] = await once(upgradeRequest, 'upgrade');

  clientSocket.resetAndDestroy();
  await once(apiSocket.resume(), 'end');

  expect(await (await fetch(`${url}/api/`)).text()).toBe('ok');
});

it('exposes the server time, which an unlock needs, to an allowed origin', async () => {
  const origin = 'http://preview.example.com';
  const apiUrl = await startServer(createServer((_request, response) => response.end()));
  const proxy = createProxyServer({ apiUrl, webUrl: apiUrl, allowedOrigins: [origin] });

  const response = await fetch(`${await startServer(proxy)}/api/`, { headers: { origin } });

  expect(response.headers.get('access-control-expose-headers')).toBe(SERVER_TIME_HEADER);
});
