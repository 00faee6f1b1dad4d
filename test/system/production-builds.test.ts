import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTestDatabase } from '@foyer/api/test/databases';
import { TestClient } from '@foyer/api/test/test-client';
import { beforeEach, describe, expect, it } from 'vitest';
import { installController } from '../support/controller-process';
import { Deployment } from '../support/deployment';
import { FaultProxy } from '../support/fault-proxy';

const MANAGER_EMAIL = 'morgan@example.com';

let deployment: Deployment;

beforeEach(async () => {
  deployment = await Deployment.create();
  return () => deployment.stop();
});

async function startApiWithDoor() {
  const [api, communityId] = await Promise.all([
    deployment.startApi(),
    deployment.createCommunity(MANAGER_EMAIL),
  ]);
  const manager = await deployment.signIn(api.url, MANAGER_EMAIL);
  const doorsPath = `/communities/${communityId}/doors`;
  const { body: door } = await manager.post(doorsPath, { name: 'Main entrance' });
  const { pairingCode } = (await manager.post(`${doorsPath}/${door.id}/pairing-codes`)).body;
  const controller = await installController(deployment, { apiUrl: api.url, pairingCode });
  await controller.startProcess();

  async function requestUnlock() {
    return await manager.post(`${doorsPath}/${door.id}/unlock`, { requestId: randomUUID() });
  }
  return { api, shelly: controller.shelly, requestUnlock };
}

function checkHealth(api) {
  return new TestClient(api.url).get('/health').then(
    (response) => response.ok,
    () => false,
  );
}

describe('a new installation', () => {
  it('signs in the manager that create-community named, with a code sent over SMTP', async () => {
    await deployment.createCommunity(MANAGER_EMAIL);
    const api = await deployment.startApi();

    const manager = await deployment.signIn(api.url, MANAGER_EMAIL);

    expect((await manager.get('/memberships')).body.items).toMatchObject([
      { role: 'manager', community: { name: 'Maple Court', lng: -122.26 } },
    ]);
  });

  it('pulses the relay of a paired controller on an unlock', async () => {
    const { shelly, requestUnlock } = await startApiWithDoor();

    const response = await requestUnlock();

    expect(response.body).toMatchObject({ result: 'granted', relayStatus: 'pulsed' });
    expect(shelly.acceptedFrames).toMatchObject([{ params: { on: true, toggle_after: 5 } }]);
  });
});

describe('API startup', () => {
  it('serves from both processes that start at once on an empty database', async () => {
    const apis = await Promise.all([deployment.startApi(), deployment.startApi()]);

    const responses = await Promise.all(
      apis.map((api) => new TestClient(api.url).post('/auth/codes', { identifier: MANAGER_EMAIL })),
    );

    expect(responses.map((response) => response.body.channel)).toEqual(['email', 'email']);
  });

  it('reapplies a sign-out before it serves an older copy of the database', async () => {
    const firstApi = await deployment.startApi();
    const { token } = await deployment.signIn(firstApi.url, MANAGER_EMAIL);
    await firstApi.stop();
    const backup = await createTestDatabase(new URL(deployment.databaseUrl).pathname.slice(1));
    deployment.cleanup.addCallback(backup.drop);
    const secondApi = await deployment.startApi();
    await new TestClient(secondApi.url, token).delete('/auth/sessions/current').expect(204);
    await secondApi.stop();

    const restoredApi = await deployment.startApi({ DATABASE_URL: backup.url });

    expect((await new TestClient(restoredApi.url, token).get('/users/me')).status).toBe(401);
  });

  it('reports an FFmpeg without zscale', async () => {
    for (const program of ['ffmpeg', 'ffprobe']) {
      await writeFile(join(deployment.directory, program), '#!/bin/sh\n', { mode: 0o700 });
    }

    const api = await deployment.startApi({ PATH: deployment.directory });

    await expect.poll(() => api.output).toContain('FFmpeg lacks the zscale filter');
  });

  it('exits with the name of a missing variable', async () => {
    const api = deployment.spawnApi({ APP_SECRET: undefined });

    expect(await api.exitCode).toBe(1);
    expect(api.output).toContain('APP_SECRET is required');
  });
});

describe('API shutdown', () => {
  it('stops waiting for an unresponsive PostgreSQL after SIGTERM', async () => {
    const proxy = await FaultProxy.start(deployment.databaseUrl, (callback) =>
      deployment.cleanup.addCallback(callback),
    );
    const api = await deployment.startApi({ DATABASE_URL: proxy.url });
    await expect.poll(() => checkHealth(api)).toBe(true);
    proxy.stallConnections();

    expect(await api.stop('SIGTERM')).toBe(0);
    expect(api.output).not.toContain('PostgreSQL sent no response');
  });

  it('finishes an unlock in progress after SIGTERM, then exits with status 0', async () => {
    const { api, shelly, requestUnlock } = await startApiWithDoor();
    const sendRelayResponse = shelly.sendResponse;
    const relayRequest = new Promise((resolve) => {
      shelly.sendResponse = resolve;
    });
    const pendingUnlock = requestUnlock();
    const relayResponse = await relayRequest;

    const exitCode = api.stop('SIGTERM');
    await expect.poll(() => checkHealth(api)).toBe(false);
    sendRelayResponse(relayResponse);

    expect((await pendingUnlock).body).toMatchObject({ relayStatus: 'pulsed' });
    expect(await exitCode).toBe(0);
  });
});
