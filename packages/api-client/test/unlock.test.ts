import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createApiClient } from '../src/client';
import { isNotPulsedError, sendUnlock } from '../src/unlock';

const SERVER_START_MS = Date.parse('2030-06-04T10:00:00Z');
const PULSED = [200, { relayStatus: 'pulsed' }];

const createErrorReply = (status, code) => [status, { code, reason: code }];
const withholdReply = () => new Promise(() => {});

beforeEach(() => vi.useFakeTimers({ now: new Date('2001-01-01T00:00:00Z') }));
afterEach(() => vi.useRealTimers());

function createFixture() {
  const server = {
    clockStepMs: 0,
    postUnlock: vi.fn(() => PULSED),
    getOutcome: vi.fn(() => createErrorReply(404, 'unlock_not_found')),
  };

  async function getReply(request) {
    if (request.method === 'POST') return server.postUnlock(await request.json());
    return request.url.endsWith('/time') ? [200, {}] : server.getOutcome();
  }

  const api = createApiClient({
    origin: 'https://foyer.test',
    fetch: async (request) => {
      const serverTime = new Date(SERVER_START_MS + server.clockStepMs + performance.now());
      const [status, body] = await getReply(request);
      return Response.json(body, {
        status,
        headers: { 'Foyer-Server-Time': serverTime.toISOString() },
      });
    },
  });
  const onLateResult = vi.fn();

  /** Resolves with the result or the error, after the whole timeout has passed. */
  async function tapDoor() {
    const outcome = sendUnlock(api, {
      requestId: 'request',
      postUnlock: (body) => api.POST('/unlock', { body }),
      getOutcome: () => api.GET('/outcome'),
      onLateResult,
    }).catch((error) => error);
    await vi.advanceTimersByTimeAsync(5000);
    return outcome;
  }

  return { api, server, tapDoor, onLateResult };
}

describe('expiresAt', () => {
  it('is on the server’s clock at a cold start with a wrong clock', async () => {
    const { server, tapDoor } = createFixture();

    await tapDoor();

    expect(server.postUnlock.mock.calls).toEqual([
      [{ requestId: 'request', expiresAt: '2030-06-04T10:00:04.000Z' }],
    ]);
  });

  it('is right after the device has slept', async () => {
    const { api, server, tapDoor } = createFixture();
    await api.GET('/time');
    server.clockStepMs = 60_000;
    vi.setSystemTime(Date.now() + 60_000);

    await tapDoor();

    expect(server.postUnlock.mock.calls).toMatchObject([
      [{ expiresAt: '2030-06-04T10:01:04.000Z' }],
    ]);
  });

  it('is corrected within one tap after the server’s clock has stepped', async () => {
    const { api, server, tapDoor } = createFixture();
    await api.GET('/time');
    server.clockStepMs = 60_000;
    server.postUnlock.mockReturnValueOnce(createErrorReply(409, 'request_expired'));

    await tapDoor();

    expect(server.postUnlock.mock.lastCall).toEqual([
      { requestId: 'request', expiresAt: '2030-06-04T10:01:04.000Z' },
    ]);
  });
});

describe('without a response', () => {
  it.each([
    ['is withheld', withholdReply],
    ['is lost with its connection', () => Promise.reject(new TypeError('fetch failed'))],
  ])('reads the outcome when the response %s', async (_title, createReply) => {
    const { server, tapDoor } = createFixture();
    server.postUnlock.mockImplementation(createReply);
    server.getOutcome.mockReturnValue(PULSED);

    expect(await tapDoor()).toEqual({ relayStatus: 'pulsed' });
    expect(server.postUnlock).toHaveBeenCalledOnce();
  });

  it.each([
    ['unlock_not_found', 404, true],
    ['relay_failed', 503, true],
    ['door_timeout', 503, false],
    ['rate_limited', 429, false],
  ])(
    'knows whether a read that answers %s rules out a pulse',
    async (code, status, expectedResult) => {
      const { server, tapDoor } = createFixture();
      server.postUnlock.mockImplementation(withholdReply);
      server.getOutcome.mockReturnValue(createErrorReply(status, code));

      expect(isNotPulsedError(await tapDoor())).toBe(expectedResult);
    },
  );

  it('reports a pulse that is confirmed after the timeout', async () => {
    const { server, tapDoor, onLateResult } = createFixture();
    server.postUnlock.mockImplementation(withholdReply);
    server.getOutcome.mockReturnValue(createErrorReply(503, 'door_timeout'));
    await tapDoor();

    server.getOutcome.mockReturnValue(PULSED);
    await vi.advanceTimersByTimeAsync(10_000);

    expect(onLateResult.mock.calls).toEqual([[{ relayStatus: 'pulsed' }]]);
  });
});
