import { once } from 'node:events';
import { createServer, request } from 'node:http';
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
