import { randomUUID } from 'node:crypto';
import { createApiClient } from '@foyer/api-client/client';
import { sendUnlock } from '@foyer/api-client/unlock';
import { describe, expect, it, onTestFinished } from 'vitest';
import { FaultProxy } from '../support/fault-proxy';
import { setUpCluster } from './support/cluster';
import { createClusterCommunity } from './support/cluster-community';

function createSkewEnvironment(skewMs) {
  return {
    NODE_OPTIONS: `--import ${new URL('./support/skew-clock.js', import.meta.url)}`,
    CLOCK_SKEW_MS: String(skewMs),
  };
}

const cluster = await setUpCluster({
  nodeA: createSkewEnvironment(-4000),
  nodeB: createSkewEnvironment(296_000),
});
const { nodeA: behindNode, nodeB: aheadNode, deployment } = cluster;
const community = await createClusterCommunity(cluster);
const resident = await community.createResident(behindNode);
const controllerProxy = await FaultProxy.start(behindNode.url, (callback) =>
  deployment.cleanup.addCallback(callback),
);
const door = await community.createOnlineDoor(controllerProxy);

async function connectPhone(origin) {
  const api = createApiClient({ origin, token: resident.token });
  await api.GET('/api/v1/time');
  return api;
}

/** The request outlives the tap's timeout, as one does that a network has already accepted. */
function tapDoor(api) {
  const path = `/api/v1${community.path}`;
  const requests = [];
  const outcome = sendUnlock(api, {
    requestId: randomUUID(),
    postUnlock: (body) => {
      requests.push(api.POST(`${path}/doors/${door.id}/unlock`, { body, timeoutMs: 60_000 }));
      return requests.at(-1);
    },
    getOutcome: (requestId, timeoutMs) => api.GET(`${path}/unlocks/${requestId}`, { timeoutMs }),
  });
  return { requests, outcome };
}

describe('processes whose clocks are 5 minutes apart', () => {
  const nodes = [
    ['behind', behindNode],
    ['ahead', aheadNode],
  ];

  it.each(nodes)('open a door through the one that is %s', async (_title, node) => {
    const { outcome } = tapDoor(await connectPhone(node.url));

    expect(await outcome).toMatchObject({ relayStatus: 'pulsed' });
  });

  it.each(nodes)('log the skew of the one that is %s', async (_title, node) => {
    expect(await node.waitForOutput(/Clock skew[^"]+/)).toContain('uses PostgreSQL’s time');
  });
});

describe('a request that arrives after the phone’s timeout', () => {
  it('opens nothing after being held in the network', async () => {
    const phoneProxy = await FaultProxy.start(behindNode.url, onTestFinished);
    const api = await connectPhone(phoneProxy.url);
    phoneProxy.stallConnections();
    const { requests, outcome } = tapDoor(api);
    await expect(outcome).rejects.toThrow('Door did not respond');

    phoneProxy.restoreConnections();

    await expect(requests[0]).rejects.toMatchObject({ code: 'request_expired' });
  });

  it('opens nothing after the API was paused', async () => {
    const api = await connectPhone(aheadNode.url);
    aheadNode.sendSignal('SIGSTOP');
    const { requests, outcome } = tapDoor(api);
    await expect(outcome).rejects.toThrow('Door did not respond');

    aheadNode.sendSignal('SIGCONT');

    await expect(requests[0]).rejects.toMatchObject({ code: 'request_expired' });
  });
});

describe('a command that a stalled link delivers late', () => {
  async function expectDroppedCommand(node) {
    const pulseCount = door.pulseTimesMs.length;
    controllerProxy.link.pauseToClient();
    const response = await door.requestUnlock(node.createClient(resident));
    expect(response.body.code).toBe('door_timeout');

    controllerProxy.restoreConnections();

    // The controller handles commands in order, so it has handled the late one before this one.
    await door.requestUnlock(resident).expect(200);
    expect(door.pulseTimesMs).toHaveLength(pulseCount + 1);
  }

  it('is dropped although its process is ahead', () => expectDroppedCommand(aheadNode));

  it('is dropped although its process’s clock has just stepped', () => {
    behindNode.sendSignal('SIGUSR2');

    return expectDroppedCommand(behindNode);
  });
});
