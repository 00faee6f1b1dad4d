import { expect, onTestFinished } from 'vitest';
import type { BlePeripheral } from '../../src/ble/ble-peripheral';
import { type ControllerHandle, startController } from '../../src/start-controller';
import { FakeRelay } from './fake-relay';
import { type MockApi, PAIRING_CODE } from './mock-api';
import { createStateDirectory } from './state-directory';

interface TestControllerOptions {
  stateDirectory?: string;
  pairingCode?: string;
  peripheral?: BlePeripheral;
}

export async function startTestController(api: MockApi, options: TestControllerOptions = {}) {
  const stateDirectory = options.stateDirectory ?? (await createStateDirectory());
  const relay = new FakeRelay();
  const controller = await startController({
    config: { apiUrl: api.url, pairingCode: PAIRING_CODE, ...options, stateDirectory },
    adapters: { relay, openBlePeripheral: async () => options.peripheral },
  });
  onTestFinished(controller.stop);
  return { controller, relay, stateDirectory };
}

export async function startOnlineController(api: MockApi, options?: TestControllerOptions) {
  const testController = await startTestController(api, options);
  await testController.controller.waitUntilOnline();
  return testController;
}

export async function forceReconnect(api: MockApi, controller: ControllerHandle) {
  const { connectionCount } = api;
  api.disconnectSockets();
  await expect.poll(() => api.connectionCount).toBe(connectionCount + 1);
  await controller.waitUntilOnline();
}

export async function waitForReport(api: MockApi, { eventId }: { eventId: string }) {
  const findReport = () => api.reports.find((report) => report.eventId === eventId);
  await expect.poll(findReport).toBeDefined();
  return findReport();
}
