import type { TestClient } from '@foyer/api/test/test-client';
import { beforeAll, describe, expect, it } from 'vitest';
import { connectClient, connectKioskClient } from './support/client-socket';
import { setUpCluster } from './support/cluster';
import { type ClusterDoor, createClusterCommunity } from './support/cluster-community';
import { findPulseViolations, startUnlockStream } from './support/unlock-stream';

const cluster = await setUpCluster();
const { nodeA: healthyNode, nodeB: faultyNode } = cluster;
let resident: TestClient;
let kiosk: TestClient;
let unaffectedDoor: ClusterDoor;
let healthyNodeDoor: ClusterDoor;
let faultyNodeDoor: ClusterDoor;

beforeAll(async () => {
  const community = await createClusterCommunity(cluster);
  resident = await community.createResident(faultyNode);
  [unaffectedDoor, healthyNodeDoor, faultyNodeDoor] = await Promise.all(
    [healthyNode, healthyNode, faultyNode].map((node) => community.createOnlineDoor(node)),
  );
  kiosk = await community.createKiosk(faultyNode, faultyNodeDoor);
});

async function startStreams() {
  const streams = {
    unaffected: startUnlockStream(unaffectedDoor, healthyNode.createClient(resident)),
    fromFaultyNode: startUnlockStream(healthyNodeDoor, faultyNode.createClient(resident)),
    toFaultyNode: startUnlockStream(faultyNodeDoor, healthyNode.createClient(resident)),
  };
  await Promise.all(Object.values(streams).map((stream) => stream.waitForOutcome('opened')));
  return streams;
}

function connectPhoneAndKiosk() {
  return Promise.all([connectClient(resident), connectKioskClient(kiosk)]);
}

async function expectReconnection(clients) {
  for (const client of clients) {
    await expect.poll(() => client.socket.connected && client.connectionCount > 1).toBe(true);
  }
}

/** Every door opens again, and pulses and AccessEvents match. */
async function expectRecovery(streams) {
  await Promise.all(Object.values(streams).map((stream) => stream.waitForOutcome('opened')));
  for (const stream of Object.values(streams)) {
    await stream.stopStream();
    expect(stream.listDistinctOutcomes()).not.toContain('internal_error');
  }
  for (const door of [unaffectedDoor, healthyNodeDoor, faultyNodeDoor]) {
    await expect.poll(() => findPulseViolations(cluster, door)).toEqual([]);
  }
}

async function expectIsolatedRecovery(streams) {
  await expectRecovery(streams);
  expect(streams.unaffected.listDistinctOutcomes()).toEqual(['opened']);
}

describe('a stream of unlocks', () => {
  it('recovers from SIGKILL of one API process', async () => {
    const clients = await connectPhoneAndKiosk();
    const streams = await startStreams();

    await faultyNode.killProcess();
    await streams.unaffected.waitForOutcome('opened');
    await faultyNode.restartProcess();

    await expectIsolatedRecovery(streams);
    await expectReconnection(clients);
  });

  it('recovers from closed database connections', async () => {
    const clients = await connectPhoneAndKiosk();
    const streams = await startStreams();

    faultyNode.databaseProxy.cutConnections();
    await streams.fromFaultyNode.waitForOutcome('service_unavailable');
    faultyNode.databaseProxy.acceptConnections();

    await expectIsolatedRecovery(streams);
    await expectReconnection(clients);
  });

  it('recovers when both processes lose the database', async () => {
    const clients = await connectPhoneAndKiosk();
    const streams = await startStreams();
    const databaseProxies = [healthyNode.databaseProxy, faultyNode.databaseProxy];

    for (const proxy of databaseProxies) proxy.cutConnections();
    await streams.unaffected.waitForOutcome('service_unavailable');
    await streams.fromFaultyNode.waitForOutcome('service_unavailable');
    for (const proxy of databaseProxies) proxy.acceptConnections();

    await expectRecovery(streams);
    await expectReconnection(clients);
  });

  it('recovers from database connections that stay open and never answer again', async () => {
    const clients = await connectPhoneAndKiosk();
    const streams = await startStreams();

    faultyNode.databaseProxy.stallConnections();
    faultyNode.databaseProxy.acceptConnections();
    await streams.fromFaultyNode.waitForOutcome('service_unavailable');

    await expectReconnection(clients);
    await expectIsolatedRecovery(streams);
  });

  it('opens no door late when delayed database traffic arrives', async () => {
    const streams = await startStreams();

    faultyNode.databaseProxy.stallConnections();
    await streams.toFaultyNode.waitForOutcome('door_timeout');
    faultyNode.databaseProxy.restoreConnections();

    await expectIsolatedRecovery(streams);
  });

  it('opens no door late when a stalled controller continues', async () => {
    const streams = await startStreams();

    faultyNodeDoor.controller.child.kill('SIGSTOP');
    await streams.toFaultyNode.waitForOutcome('door_timeout');
    faultyNodeDoor.controller.child.kill('SIGCONT');

    await expectIsolatedRecovery(streams);
  });

  it('recovers from SIGKILL of a controller', async () => {
    const streams = await startStreams();

    await faultyNodeDoor.controller.stop('SIGKILL');
    await faultyNodeDoor.restartController();

    await expectIsolatedRecovery(streams);
  });
});
