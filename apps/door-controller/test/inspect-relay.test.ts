import { describe, expect, it } from 'vitest';
import { parseRelayConfig } from '../src/config';
import { inspectRelay } from '../src/relay/inspect-relay';
import { MOCK_SHELLY_FINGERPRINT } from './support/mock-shelly';
import { startMockShelly } from './support/start-mock-shelly';

async function listFailures(shelly, variables = {}) {
  const config = parseRelayConfig({
    RELAY_URL: shelly.url,
    RELAY_PASSWORD: 'secret',
    ...variables,
  });
  const failures = [];
  for await (const { isPassed, description } of inspectRelay(config)) {
    if (!isPassed) failures.push(description);
  }
  return failures;
}

describe('inspectRelay', () => {
  it('passes a pinned relay with safe settings, and switches nothing', async () => {
    const shelly = await startMockShelly({ password: 'secret', isHttps: true });

    const failures = await listFailures(shelly, {
      RELAY_CERTIFICATE_SHA256: MOCK_SHELLY_FINGERPRINT,
    });

    expect([failures, shelly.acceptedFrames]).toEqual([[], []]);
  });

  it('fails a relay without a password', async () => {
    expect(await listFailures(await startMockShelly())).toEqual([
      'Authentication must be on, and accept RELAY_PASSWORD',
    ]);
  });

  it('names a wrong password', async () => {
    const shelly = await startMockShelly({ password: 'other' });

    await expect(listFailures(shelly)).rejects.toThrow('The relay rejected RELAY_PASSWORD');
  });

  it.each([
    ['Switch.GetConfig', { initial_state: 'restore_last' }, 'Output at power-on must be off'],
    ['Switch.GetConfig', { in_mode: 'follow' }, 'Input mode must be detached'],
    ['Switch.GetConfig', { auto_on: true }, 'Auto on must be off'],
    ['Switch.GetConfig', { auto_off_delay: 60 }, 'Auto off must be on, at 30 s or less'],
    ['Shelly.GetConfig', { wifi: { ap: { enable: true } } }, 'Access point must be off'],
    ['Shelly.GetConfig', { ble: { rpc: { enable: true } } }, 'Bluetooth must be off'],
    ['Shelly.GetConfig', { cloud: { enable: true } }, 'Cloud must be off'],
    ['Shelly.GetConfig', { mqtt: { enable: true } }, 'MQTT must be off'],
    ['Shelly.GetConfig', { 'input:0': { type: 'button' } }, 'Input 0 must have the type switch'],
    [
      'Shelly.GetConfig',
      { 'input:0': { type: 'switch', factory_reset: true } },
      'Factory reset by input 0 must be off',
    ],
  ])('fails when %s returns %j', async (method, settings, expectedFailure) => {
    const shelly = await startMockShelly({ password: 'secret' });
    Object.assign(shelly.resultsByMethod[method], settings);

    expect(await listFailures(shelly)).toEqual([expectedFailure]);
  });
});
