import { createLogger } from '@foyer/api/platform/logging/logger';
import { createDoor, createResident, createTestCommunity } from '@foyer/api/test/factories';
import { createPairingCode, tapDoor } from '@foyer/api/test/fake-door-controller';
import type { TestApi } from '@foyer/api/test/test-api';
import type { CreateDoorInput, SetDoorModeInput } from '@foyer/contracts/doors';
import { startController } from '@foyer/door-controller/start-controller';
import { PHONE_PUBLIC_KEY, presentCredential } from '@foyer/door-controller/test/ble-credentials';
import { FakeRelay } from '@foyer/door-controller/test/fake-relay';
import { InMemoryPeripheral } from '@foyer/door-controller/test/in-memory-peripheral';
import { createStateDirectory } from '@foyer/door-controller/test/state-directory';
import { expect, onTestFinished } from 'vitest';
import { FaultProxy } from '../../support/fault-proxy';

/** A door in a new community, with a resident and a real controller behind a FaultProxy. */
export async function createControlledDoor(
  api: TestApi,
  input: Partial<CreateDoorInput> = {},
  relay = new FakeRelay(),
) {
  const community = await createTestCommunity(api);
  const resident = await createResident(community);
  const door = await createDoor(community, input);
  const { id } = door;
  const stateDirectory = await createStateDirectory();
  const proxy = await FaultProxy.start(api.url, onTestFinished);
  const peripheral = new InMemoryPeripheral();
  const logMessages: string[] = [];
  const logger = createLogger('warn', { write: (line) => logMessages.push(JSON.parse(line).msg) });

  async function startOnlineController() {
    const pairingCode = await createPairingCode(community, door);
    const handle = await startController({
      config: { apiUrl: proxy.url, stateDirectory, pairingCode },
      adapters: { relay, logger, openBlePeripheral: async () => peripheral },
    });
    onTestFinished(handle.stop);
    await handle.waitUntilOnline();
    return handle;
  }

  async function getSocketId() {
    const [row] = await api.runQuery('select socket_id from door_controllers where door_id = $1', [
      id,
    ]);
    return row.socket_id;
  }

  async function getControllerStatus() {
    return (await community.manager.get(`${community.path}/doors`)).body.items[0].controller;
  }

  function requestMode(modeInput: SetDoorModeInput) {
    return community.manager.put(`${community.path}/doors/${id}/mode`, modeInput).expect(200);
  }

  let controller = await startOnlineController();

  return {
    id,
    community,
    communityId: community.id,
    resident,
    stateDirectory,
    proxy,
    relay,
    logMessages,
    getSocketId,
    getControllerStatus,
    requestMode,
    /** Resolves once the controller has saved the mode. */
    async setMode(modeInput: SetDoorModeInput) {
      await requestMode(modeInput);
      await expect.poll(getControllerStatus).toMatchObject({ hasCurrentRules: true });
    },
    async unlockOverBle(member = resident) {
      const { body } = await member.post(`${community.path}/ble-credentials`, {
        publicKey: PHONE_PUBLIC_KEY,
      });
      return presentCredential(peripheral, Buffer.from(body.items[0].credential, 'base64'));
    },
    requestUnlock: async (requestId?: string) => await tapDoor(resident, door, requestId),
    listEvents: async () =>
      (await community.manager.get(`${community.path}/access-events`)).body.items,
    async disconnectController() {
      proxy.isRefusingConnections = true;
      proxy.link.close();
      await expect.poll(getSocketId).toBeNull();
    },
    /** Discards the traffic in transit, and waits until the controller has sent its journal. */
    async reconnectController() {
      const { linkCount } = proxy;
      proxy.link.close();
      proxy.isRefusingConnections = false;
      await expect.poll(() => proxy.linkCount).toBeGreaterThan(linkCount);
      await controller.waitUntilOnline();
    },
    async restartController() {
      proxy.link.close();
      await controller.stop();
      proxy.isRefusingConnections = false;
      controller = await startOnlineController();
    },
    /** Revokes the controller's token by spending a new pairing code elsewhere. */
    async revokeController() {
      const pairingCode = await createPairingCode(community, door);
      await api.anonymous.post('/door-controllers', { pairingCode });
      await Promise.allSettled([controller.waitUntilStopped()]);
    },
    /** Waits for the commands in progress, so relay.pulseCount is final afterwards. */
    stopController: () => controller.stop(),
  };
}
