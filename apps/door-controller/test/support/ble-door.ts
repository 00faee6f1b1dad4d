import { issueCredential } from './ble-credentials';
import { InMemoryPeripheral } from './in-memory-peripheral';
import { MockApi } from './mock-api';
import { startOnlineController, startTestController } from './test-controller';

export async function startBleDoor() {
  const api = await MockApi.start();
  const peripheral = new InMemoryPeripheral();
  const credential = await issueCredential(api.doorId);
  return { api, peripheral, credential, ...(await startOnlineController(api, { peripheral })) };
}

export async function restartOffline({ api, controller, peripheral, stateDirectory }) {
  await controller.stop();
  api.handshakeFailureCount = Number.POSITIVE_INFINITY;
  return startTestController(api, { peripheral, stateDirectory });
}
