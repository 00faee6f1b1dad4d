import { describe, expect, it } from 'vitest';
import { createHttpAdapter } from '#platform/http/http-adapter';
import { createLogger } from '#platform/logging/logger';

/** The address to which the API attributes a request from `peerAddress`. */
async function getClientAddress(config, peerAddress, forwardedFor) {
  const server = createHttpAdapter(config, createLogger('silent')).getInstance();
  server.get('/', (request) => request.ip);
  const headers = { 'x-forwarded-for': forwardedFor };
  return (await server.inject({ url: '/', remoteAddress: peerAddress, headers })).body;
}

describe('without TRUSTED_PROXY_COUNT', () => {
  it('takes the address that a proxy on this host appended', async () => {
    expect(await getClientAddress({}, '127.0.0.1', '192.0.2.1, 192.0.2.2')).toBe('192.0.2.2');
  });

  it('ignores X-Forwarded-For from another host', async () => {
    expect(await getClientAddress({}, '192.0.2.9', '192.0.2.1')).toBe('192.0.2.9');
  });
});

it.each([
  [0, '192.0.2.9'],
  [1, '192.0.2.3'],
  [2, '192.0.2.2'],
])('with TRUSTED_PROXY_COUNT=%i, takes %s', async (TRUSTED_PROXY_COUNT, expectedAddress) => {
  const forwardedFor = '192.0.2.1, 192.0.2.2, 192.0.2.3';

  const address = await getClientAddress({ TRUSTED_PROXY_COUNT }, '192.0.2.9', forwardedFor);

  expect(address).toBe(expectedAddress);
});
