import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { MockApi, PAIRING_CODE } from './support/mock-api';
import { MOCK_SHELLY_FINGERPRINT } from './support/mock-shelly';
import { startMockShelly } from './support/start-mock-shelly';
import { createStateDirectory } from './support/state-directory';
import { waitForReport } from './support/test-controller';

// `npm test` in the repository root builds this file first.
const MAIN_PATH = join(import.meta.dirname, '../dist/main.js');
const CHECK_RELAY_PATH = join(import.meta.dirname, '../dist/check-relay.js');
const RELAY_PASSWORD = 'relay-secret';

function spawnService(environment: NodeJS.ProcessEnv, path = MAIN_PATH) {
  const child = spawn(process.execPath, [path], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const service = { child, exitCode, output: '' };
  child.stdout.on('data', (chunk) => {
    service.output += chunk;
  });
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  return service;
}

async function startOnlineService() {
  const api = await MockApi.start();
  const shelly = await startMockShelly({ password: RELAY_PASSWORD, isHttps: true });
  const service = spawnService({
    API_URL: api.url,
    STATE_DIRECTORY: await createStateDirectory(),
    RELAY_URL: shelly.url,
    RELAY_PASSWORD,
    RELAY_CERTIFICATE_SHA256: MOCK_SHELLY_FINGERPRINT,
    PAIRING_CODE,
    BLE_ENABLED: 'false',
  });
  await expect.poll(() => service.output).toContain('Controller online');
  return { api, shelly, service };
}

describe('the production build', () => {
  it('pulses a password-protected Shelly relay over HTTPS on a command', async () => {
    const { api, shelly } = await startOnlineService();

    const report = await waitForReport(api, api.sendCommand());

    expect(report?.relayStatus).toBe('pulsed');
    expect(shelly.acceptedFrames).toHaveLength(1);
  });

  it('logs no token, pairing code or password', async () => {
    const { api, shelly, service } = await startOnlineService();
    shelly.sendResponse = (response) => response.destroy();

    await waitForReport(api, api.sendCommand());
    service.child.kill('SIGTERM');
    await service.exitCode;

    expect(service.output).not.toMatch(
      new RegExp(`${api.token}|${PAIRING_CODE}|${RELAY_PASSWORD}`),
    );
  });

  it('exits with status 0 on SIGTERM', async () => {
    const { service } = await startOnlineService();

    service.child.kill('SIGTERM');

    expect(await service.exitCode).toBe(0);
  });

  it('exits with status 78 when a variable is missing', async () => {
    const service = spawnService({});

    expect(await service.exitCode).toBe(78);
  });
});

describe('check-relay', () => {
  it('prints a fingerprint with which it then passes', async () => {
    const shelly = await startMockShelly({ password: RELAY_PASSWORD, isHttps: true });
    const environment = { RELAY_URL: shelly.url, RELAY_PASSWORD };
    const firstCheck = spawnService(environment, CHECK_RELAY_PATH);
    expect(await firstCheck.exitCode).toBe(1);
    const [, fingerprint] = firstCheck.output.match(/RELAY_CERTIFICATE_SHA256=(\w+)/);

    const secondCheck = spawnService(
      { ...environment, RELAY_CERTIFICATE_SHA256: fingerprint },
      CHECK_RELAY_PATH,
    );

    expect(await secondCheck.exitCode).toBe(0);
  });
});
