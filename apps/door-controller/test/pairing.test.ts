import { stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { MockApi } from './support/mock-api';
import { createStateDirectory } from './support/state-directory';
import {
  startOnlineController,
  startTestController,
  waitForReport,
} from './support/test-controller';

describe('pairing', () => {
  it('learns its door from the pairing code', async () => {
    const api = await MockApi.start();

    const { controller } = await startOnlineController(api);

    expect(controller.doorId).toBe(api.doorId);
  });

  it('saves the token in a file that only its owner can read', async () => {
    const { stateDirectory } = await startOnlineController(await MockApi.start());

    const { mode } = await stat(join(stateDirectory, 'pairing.json'));

    expect(mode & 0o777).toBe(0o600);
  });

  it('ignores the pairing code after a restart', async () => {
    const api = await MockApi.start();
    const { controller, stateDirectory } = await startOnlineController(api);
    await controller.stop();

    await startOnlineController(api, { stateDirectory });

    expect(api.pairingRequestCount).toBe(1);
  });

  it.each(['reset', 429, 503] as const)('retries after a %s', async (failure) => {
    const api = await MockApi.start();
    api.pairingFailures = [failure];

    await startOnlineController(api);

    expect(api.pairingRequestCount).toBe(2);
  });

  it("stops with the API's reason when the code is refused", async () => {
    const controllerStartup = startTestController(await MockApi.start(), {
      pairingCode: 'ZZZZ-ZZZZ-ZZZZ',
    });

    await expect(controllerStartup).rejects.toThrow(
      'The API refused PAIRING_CODE: This code has expired',
    );
  });

  it('names PAIRING_CODE when it is unpaired and has no code', async () => {
    const controllerStartup = startTestController(await MockApi.start(), {
      pairingCode: undefined,
    });

    await expect(controllerStartup).rejects.toThrow('PAIRING_CODE is required');
  });

  it.each([200, 301, 404])('names API_URL after a %i without a known body', async (status) => {
    const api = await MockApi.start();
    api.pairingFailures = [status];

    await expect(startTestController(api)).rejects.toThrow('API_URL is not the origin');
  });

  it('does not spend the code when the state directory is unusable', async () => {
    const api = await MockApi.start();
    const filePath = join(await createStateDirectory(), 'file');
    await writeFile(filePath, '');

    const controllerStartup = startTestController(api, { stateDirectory: filePath });

    await expect(controllerStartup).rejects.toThrow(filePath);
    expect(api.pairingRequestCount).toBe(0);
  });

  it('refuses a pairing file of another format version', async () => {
    const stateDirectory = await createStateDirectory();
    await writeFile(join(stateDirectory, 'pairing.json'), '{"formatVersion":2}');

    const controllerStartup = startTestController(await MockApi.start(), { stateDirectory });

    await expect(controllerStartup).rejects.toThrow('is not a pairing file with formatVersion 1');
  });
});

describe('a rejected token', () => {
  it('stops the controller and says how to pair again', async () => {
    const api = await MockApi.start();
    const { controller } = await startOnlineController(api);

    api.revokeToken();

    await expect(controller.waitUntilStopped()).rejects.toThrow('Set PAIRING_CODE to a new code');
  });

  it('leaves the journal to be sent under the next pairing', async () => {
    const api = await MockApi.start();
    const { controller, stateDirectory } = await startOnlineController(api);
    api.isFailingReports = true;
    const report = await waitForReport(api, api.sendCommand());
    api.revokeToken();
    await Promise.allSettled([controller.waitUntilStopped()]);

    await startOnlineController(api, { stateDirectory });

    expect(api.reports).toEqual([report, report]);
  });
});
