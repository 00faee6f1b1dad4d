import type { FakeRelay } from '@foyer/door-controller/test/fake-relay';
import type { BackendState } from '../backend-state';

export function startController(state: BackendState, doorId: string, pairingCode?: string) {
  return state.getOrCreateHardware(doorId).startController(pairingCode);
}

export function waitUntilControllerOnline(state: BackendState, doorId: string) {
  return state.getOrCreateHardware(doorId).waitUntilOnline();
}

export function stopController(state: BackendState, doorId: string) {
  return state.getOrCreateHardware(doorId).stopController();
}

export function getPulseCount(state: BackendState, doorId: string) {
  return state.getOrCreateHardware(doorId).relay.pulseCount;
}

export function setRelayMode(state: BackendState, doorId: string, mode: FakeRelay['mode']) {
  state.getOrCreateHardware(doorId).relay.mode = mode;
}
