import { createServer } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DigestSession, parseDigestChallenge } from '../src/relay/digest-session';
import { RelayNotPulsedError, RelayRefusedError } from '../src/relay/relay';
import { normalizeFingerprint } from '../src/relay/relay-connection';
import { ShellyRelay } from '../src/relay/shelly-relay';
import { listenOnLoopback } from './support/loopback-server';
import { MOCK_SHELLY_FINGERPRINT } from './support/mock-shelly';
import { advanceMonotonicTime } from './support/monotonic-time';
import { startMockShelly } from './support/start-mock-shelly';

function sendPulse(relay: ShellyRelay, { timeoutMs = 20_000 } = {}) {
  return relay.sendPulse({ durationMs: 5000, deadlineMs: performance.now() + timeoutMs });
}

describe('ShellyRelay', () => {
  it("switches on once and leaves the relock to the relay's timer", async () => {
    const shelly = await startMockShelly();

    await sendPulse(new ShellyRelay({ url: shelly.url }));

    expect(shelly.acceptedFrames).toEqual([
      { id: 1, src: 'foyer', method: 'Switch.Set', params: { id: 0, on: true, toggle_after: 5 } },
    ]);
  });

  it('confirms a pulse of a relay that was already on', async () => {
    const shelly = await startMockShelly();
    shelly.sendResponse = (response) => response.end('{"id":1,"result":{"was_on":true}}');

    await expect(sendPulse(new ShellyRelay({ url: shelly.url }))).resolves.toBeUndefined();
  });

  it('treats an error object with status 200 as not pulsed', async () => {
    const shelly = await startMockShelly();
    shelly.sendResponse = (response) =>
      response.end('{"id":1,"error":{"code":-109,"message":"Overtemperature"}}');

    await expect(sendPulse(new ShellyRelay({ url: shelly.url }))).rejects.toThrow(
      new RelayRefusedError('Switch.Set failed with code -109: Overtemperature'),
    );
  });

  it('advises https:// when the relay redirects', async () => {
    const shelly = await startMockShelly();
    shelly.sendResponse = (response) => response.writeHead(307).end();

    const pulse = sendPulse(new ShellyRelay({ url: shelly.url }));

    await expect(pulse).rejects.toThrow('set RELAY_URL to the https:// origin');
  });

  it('fails a probe of a switch that reports an error', async () => {
    const shelly = await startMockShelly();
    shelly.resultsByMethod['Switch.GetStatus'] = { output: false, errors: ['overtemp'] };

    const probe = new ShellyRelay({ url: shelly.url }).probeSwitch(performance.now() + 20_000);

    await expect(probe).rejects.toThrow('The switch reports overtemp');
  });

  it('fails a read of an input without a state', async () => {
    const shelly = await startMockShelly();
    shelly.resultsByMethod['Input.GetStatus'] = { id: 0, state: null };

    const read = new ShellyRelay({ url: shelly.url }).readInput(performance.now() + 20_000);

    await expect(read).rejects.toThrow('Input.GetStatus returned status 200 without');
  });

  it('treats a refused connection as not pulsed', async () => {
    const shelly = await startMockShelly();
    shelly.close();

    const pulse = sendPulse(new ShellyRelay({ url: shelly.url }));

    await expect(pulse).rejects.toThrow(RelayNotPulsedError);
  });

  it.each([
    ['a closed connection', (response) => response.destroy()],
    ['status 500', (response) => response.writeHead(500).end()],
    ['a body that is not an RPC frame', (response) => response.end('<html></html>')],
  ])('leaves the outcome unknown after %s', async (_description, sendResponse) => {
    const shelly = await startMockShelly();
    shelly.sendResponse = sendResponse;

    const pulse = sendPulse(new ShellyRelay({ url: shelly.url }));

    await expect(pulse).rejects.not.toBeInstanceOf(RelayNotPulsedError);
  });

  it('sends nothing after the deadline', async () => {
    const shelly = await startMockShelly();

    const pulse = sendPulse(new ShellyRelay({ url: shelly.url }), { timeoutMs: 0 });

    await expect(pulse).rejects.toThrow(RelayNotPulsedError);
    expect(shelly.requestCount).toBe(0);
  });

  it('resets an unanswered connection at the deadline', async () => {
    const shelly = await startMockShelly();
    shelly.sendResponse = () => {};

    const pulse = sendPulse(new ShellyRelay({ url: shelly.url }), { timeoutMs: 2000 });

    await expect(pulse).rejects.not.toBeInstanceOf(RelayNotPulsedError);
    await expect.poll(() => shelly.socketErrorCodes).toEqual(['ECONNRESET']);
  });
});

describe('ShellyRelay over HTTPS', () => {
  const certificateSha256 = normalizeFingerprint(MOCK_SHELLY_FINGERPRINT);

  it('pulses a relay that presents the pinned certificate', async () => {
    const shelly = await startMockShelly({ isHttps: true, password: 'secret' });

    await sendPulse(new ShellyRelay({ url: shelly.url, password: 'secret', certificateSha256 }));

    expect(shelly.acceptedFrames).toHaveLength(1);
  });

  it.each(['ab'.repeat(32), undefined])(
    'sends no request with the fingerprint %s',
    async (value) => {
      const shelly = await startMockShelly({ isHttps: true });

      const pulse = sendPulse(new ShellyRelay({ url: shelly.url, certificateSha256: value }));

      await expect(pulse).rejects.toThrow(RelayRefusedError);
      expect(shelly.requestCount).toBe(0);
    },
  );

  it('treats an unanswered handshake as not pulsed', async () => {
    const server = createServer((socket) => socket.resume());
    const url = (await listenOnLoopback(server)).replace('http:', 'https:');
    onTestFinished(() => void server.close());

    const pulse = sendPulse(new ShellyRelay({ url, certificateSha256 }), { timeoutMs: 200 });

    await expect(pulse).rejects.toThrow(RelayNotPulsedError);
  });

  it('resets an unanswered connection at the deadline', async () => {
    const shelly = await startMockShelly({ isHttps: true });
    shelly.isHung = true;
    const relay = new ShellyRelay({ url: shelly.url, certificateSha256 });

    const pulse = sendPulse(relay, { timeoutMs: 2000 });

    await expect(pulse).rejects.not.toBeInstanceOf(RelayNotPulsedError);
    await expect.poll(() => shelly.socketErrorCodes).toEqual(['ECONNRESET']);
  });
});

describe('ShellyRelay after status 429', () => {
  it('repeats the request once, as a nonce rotation requires', async () => {
    const shelly = await startMockShelly({ password: 'secret' });
    shelly.throttledRequestCount = 1;

    await sendPulse(new ShellyRelay({ url: shelly.url, password: 'secret' }));

    expect(shelly.acceptedFrames).toHaveLength(1);
  });

  it('sends one request after each pause of a lockout, and doubles the pause', async () => {
    const shelly = await startMockShelly();
    shelly.throttledRequestCount = Number.POSITIVE_INFINITY;
    const relay = new ShellyRelay({ url: shelly.url });
    const requestCounts = [];

    for (const elapsedMs of [0, 0, 17_000, 17_000, 17_000]) {
      advanceMonotonicTime(elapsedMs);
      await expect(sendPulse(relay)).rejects.toThrow(RelayRefusedError);
      requestCounts.push(shelly.requestCount);
    }

    expect(requestCounts).toEqual([2, 2, 3, 3, 4]);
  });

  it('pulses again after the lockout', async () => {
    const shelly = await startMockShelly();
    shelly.throttledRequestCount = 2;
    const relay = new ShellyRelay({ url: shelly.url });
    await expect(sendPulse(relay)).rejects.toThrow('locked out');
    advanceMonotonicTime(17_000);

    await expect(sendPulse(relay)).resolves.toBeUndefined();
  });
});

describe('ShellyRelay with a password', () => {
  it('answers one challenge and reuses its nonce with hexadecimal counts', async () => {
    const shelly = await startMockShelly({ password: 'secret' });
    const relay = new ShellyRelay({ url: shelly.url, password: 'secret' });

    for (let index = 0; index < 12; index += 1) await sendPulse(relay);

    expect(shelly.requestCount).toBe(13);
  });

  it('answers a new challenge after the nonce has expired', async () => {
    const shelly = await startMockShelly({ password: 'secret' });
    const relay = new ShellyRelay({ url: shelly.url, password: 'secret' });
    await sendPulse(relay);
    shelly.expireNonce();

    await sendPulse(relay);

    expect(shelly.acceptedFrames).toHaveLength(2);
  });

  it('does not repeat a wrong login, which would lock the relay', async () => {
    const shelly = await startMockShelly({ password: 'secret' });
    const relay = new ShellyRelay({ url: shelly.url, password: 'wrong' });

    await Promise.allSettled([sendPulse(relay), sendPulse(relay), sendPulse(relay)]);

    expect(shelly.requestCount).toBe(2);
  });

  it('authenticates concurrent pulses', async () => {
    const shelly = await startMockShelly({ password: 'secret' });
    const relay = new ShellyRelay({ url: shelly.url, password: 'secret' });

    await Promise.all([sendPulse(relay), sendPulse(relay), sendPulse(relay)]);

    expect(shelly.acceptedFrames).toHaveLength(3);
  });

  it.each([
    ['wrong', 'The relay rejected RELAY_PASSWORD'],
    [undefined, 'The relay requires a password, but RELAY_PASSWORD is not set'],
  ])('names RELAY_PASSWORD when it is %s', async (password, expectedMessage) => {
    const shelly = await startMockShelly({ password: 'secret' });

    const pulse = sendPulse(new ShellyRelay({ url: shelly.url, password }));

    await expect(pulse).rejects.toThrow(new RelayRefusedError(expectedMessage));
  });
});

describe('Digest authentication', () => {
  it('computes the SHA-256 example of RFC 7616, section 3.9.1', () => {
    const session = new DigestSession(
      {
        realm: 'http-auth@example.org',
        nonce: '7ypf/xlj9XXwfDPEoM4URrv/xwf94BcCAzFZH4GiTo0v',
        opaque: undefined,
      },
      { username: 'Mufasa', password: 'Circle of Life' },
      'f2/wE4q74E6zIJEtWaHKaf5wv/H5QzzpXusqGemxURZJ',
    );

    expect(session.createAuthorizationHeader('GET', '/dir/index.html')).toContain(
      'response="753927fa0e85d155564e2e272a28d1802ca10daf4496794697cf8db5856cb6c1"',
    );
  });

  it.each(['Basic realm="relay"', 'Digest realm="relay", nonce="1", algorithm=MD5'])(
    'refuses the challenge %s',
    (header) => {
      expect(parseDigestChallenge(header)).toBeNull();
    },
  );
});
