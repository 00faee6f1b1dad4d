import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { type TestKey, unlockWithKey } from '@foyer/api/test/key-factories';
import type { TestClient } from '@foyer/api/test/test-client';
import { ENTRY_PHOTO, enterPin, placeCall } from '@foyer/api/test/test-kiosks';
import { uploadClip } from '@foyer/api/test/video-clips';
import { beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { connectClient, connectKioskClient } from './support/client-socket';
import { setUpCluster } from './support/cluster';
import {
  type ClusterCommunity,
  type ClusterDoor,
  type ClusterResident,
  createClusterCommunity,
} from './support/cluster-community';

const cluster = await setUpCluster();
const { nodeA, nodeB, smtpProxy, storageDirectory, logAudit, runQuery } = cluster;
const { outbox } = cluster.deployment;
let community: ClusterCommunity;
let door: ClusterDoor;
let kiosk: TestClient;
let resident: ClusterResident;
let key: TestKey;

beforeAll(async () => {
  community = await createClusterCommunity(cluster);
  door = await community.createOnlineDoor(nodeB);
  kiosk = await community.createKiosk(nodeA, door);
  resident = await community.createResident(nodeA);
  key = await community.createKey(resident, door);
});

function requestSignInCode(identifier = `${randomUUID()}@example.com`) {
  return nodeA.createClient().post('/auth/codes', { identifier });
}

describe('while SMTP is down', () => {
  it('a request for a sign-in code gets the reason', async () => {
    smtpProxy.cutConnections();

    const response = await requestSignInCode();

    expect(response.body).toEqual({
      code: 'code_not_sent',
      reason: 'We could not send your code. Try again in a few minutes.',
    });
  });

  it('a door opens, even with more stalled sign-ins than database connections', async () => {
    smtpProxy.stallConnections();
    const expectedLinkCount = smtpProxy.linkCount + 8;
    const signIns = Promise.all(Array.from({ length: 8 }, () => requestSignInCode()));
    onTestFinished(() => signIns);
    await expect.poll(() => smtpProxy.linkCount).toBe(expectedLinkCount);

    const response = await door.requestUnlock(resident);

    expect(response.body.relayStatus).toBe('pulsed');
  });
});

describe('while storage is down', () => {
  beforeEach(async () => {
    // A file in place of the directory fails every operation, for root too.
    await rm(storageDirectory, { recursive: true, force: true });
    await writeFile(storageDirectory, '');
    return () => rm(storageDirectory);
  });

  it('a photo upload gets the reason', async () => {
    const response = await resident
      .post(`${community.path}/photos`)
      .attach('file', ENTRY_PHOTO, 'photo.png');

    expect(response.body).toEqual({
      code: 'storage_unavailable',
      reason: 'Photos and videos are unavailable right now. Try again in a moment.',
    });
  });

  it('a video upload gets the reason', async () => {
    const response = await uploadClip(community, Buffer.alloc(1024));

    expect(response.body.code).toBe('storage_unavailable');
  });

  it('a tap opens the door', async () => {
    const response = await door.requestUnlock(resident);

    expect(response.body.relayStatus).toBe('pulsed');
  });

  it('a PIN with an entry photo opens the door', async () => {
    const initialPulseCount = door.pulseTimesMs.length;

    await enterPin(kiosk, key.pin).expect(204);

    expect(door.pulseTimesMs).toHaveLength(initialPulseCount + 1);
  });

  it('a call with an entry photo rings', async () => {
    const phone = await connectClient(nodeB.createClient(resident));
    await connectKioskClient(kiosk);

    const { visitId } = (await placeCall(kiosk, resident.unitId).expect(201)).body;

    await expect
      .poll(() => phone.listEvents('call:ring'))
      .toMatchObject([{ visit: { id: visitId } }]);
  });
});

describe('while one process has no database connection', () => {
  it('a revocation on the other still signs out its phone', async () => {
    const user = await community.createResident(nodeB);
    const phone = await connectClient(user);
    nodeB.databaseProxy.cutConnections();

    await nodeA.createClient(user).delete('/auth/sessions/current').expect(204);
    nodeB.databaseProxy.acceptConnections();

    await expect.poll(() => phone.isTokenRejected).toBe(true);
  });

  it('its failed requests put no token, PIN or code in the log', async () => {
    const identifier = 'logged@example.com';
    await requestSignInCode(identifier).expect(200);
    const code = outbox.findSignInCode(identifier);
    const { inviteCode } = await community.createResource('/invites', { role: 'manager' });
    const { pairingCode } = await community.createResource(`/doors/${door.id}/pairing-codes`);
    nodeA.databaseProxy.cutConnections();

    await Promise.all([
      nodeA.createClient().post('/auth/sessions', { identifier, code }).expect(503),
      nodeA.createClient().post('/door-controllers', { pairingCode }).expect(503),
      resident.post('/memberships', { inviteCode }).expect(503),
      unlockWithKey(key, door).expect(503),
    ]);
    await enterPin(kiosk, key.pin).expect(503);
    await nodeA.waitForOutput(/kiosk\/unlock","statusCode":503/);

    expect(logAudit.findLoggedSecrets()).toEqual([]);
  });
});

describe('the job worker', () => {
  async function inviteManager(email = `${randomUUID()}@example.com`) {
    // An interrupted send pauses the outbox for a minute.
    await runQuery('update outbox_channels set paused_until = null');
    return community.createResource('/manager-invites', { email });
  }

  /** Leaves a job in progress on nodeA, waiting for SMTP. nodeB cannot take any job. */
  async function startStalledJob() {
    nodeB.databaseProxy.cutConnections();
    smtpProxy.stallConnections();
    const { linkCount } = smtpProxy;
    await inviteManager();
    await expect.poll(() => smtpProxy.linkCount).toBeGreaterThan(linkCount);
  }

  it('runs new jobs after it failed to save a job’s result', async () => {
    await startStalledJob();
    nodeA.databaseProxy.cutConnections();
    smtpProxy.restoreConnections();
    await nodeA.waitForOutput(/Runner stopping/);
    nodeA.databaseProxy.acceptConnections();

    await inviteManager('invited@example.com');

    await expect.poll(() => outbox.findLastMessage('invited@example.com')).toBeDefined();
  });

  it('completes a job that a killed process had locked', async () => {
    await startStalledJob();
    const [{ id }] = await runQuery(
      "select id from graphile_worker.jobs where locked_by is not null and task_identifier ~ 'outbox_message' order by id desc",
    );

    await nodeA.killProcess();
    smtpProxy.acceptConnections();
    await nodeA.restartProcess();

    await expect
      .poll(() => runQuery('select from graphile_worker.jobs where id = $1', [id]))
      .toEqual([]);
  });
});
