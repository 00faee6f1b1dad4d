import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { MockApi, PAIRING_CODE } from './support/mock-api';
import { startMockShelly } from './support/start-mock-shelly';
import { createStateDirectory } from './support/state-directory';
import { waitForReport } from './support/test-controller';

// `npm test` in the repository root builds this file first.
const MAIN_PATH = join(import.meta.dirname, '../dist/main.js');
const RELAY_PASSWORD = 'relay-secret';

function spawnService(environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, [MAIN_PATH], {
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
  const shelly = await startMockShelly({ password: RELAY_PASSWORD });
  const service = spawnService({
    API_URL: api.url,
    STATE_DIRECTORY: await createStateDirectory(),
    RELAY_URL: shelly.url,
    RELAY_PASSWORD,
    PAIRING_CODE,
  });
  await expect.poll(() => service.output).toContain('Controller online');
  return { api, shelly, service };
}

describe('the production build', () => {
  it('pulses a password-protected Shelly relay on a command', async () => {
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
