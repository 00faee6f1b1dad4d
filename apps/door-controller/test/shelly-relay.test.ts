import { describe, expect, it } from 'vitest';
import { DigestSession, parseDigestChallenge } from '../src/relay/digest-session';
import { RelayNotPulsedError } from '../src/relay/relay';
import { ShellyRelay } from '../src/relay/shelly-relay';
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
      new RelayNotPulsedError('Switch.Set failed with code -109: Overtemperature'),
    );
  });

  it('treats status 429 as not pulsed, without a retry', async () => {
    const shelly = await startMockShelly();
    shelly.sendResponse = (response) => response.writeHead(429).end();

    const pulse = sendPulse(new ShellyRelay({ url: shelly.url }));

    await expect(pulse).rejects.toThrow(RelayNotPulsedError);
    expect(shelly.requestCount).toBe(1);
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

    await expect(pulse).rejects.toThrow(new RelayNotPulsedError(expectedMessage));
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
