import type { InMemoryPeripheral } from '@foyer/door-controller/test/in-memory-peripheral';
import type { BackendState } from '../backend-state';

// Bytes travel as arrays of numbers, and a connection as its index.
const connections: ReturnType<InMemoryPeripheral['openConnection']>[] = [];

export function receiveBleAdvertisement(state: BackendState, doorId: string) {
  const fields = state.getOrCreateHardware(doorId).blePeripheral.receiveAdvertisement();
  return fields && { ...fields, manufacturerData: [...fields.manufacturerData] };
}

export function openBleConnection(state: BackendState, doorId: string) {
  return connections.push(state.getOrCreateHardware(doorId).blePeripheral.openConnection()) - 1;
}

export async function readBleCharacteristic(
  _state: BackendState,
  connectionIndex: number,
  name: 'nonce' | 'result',
) {
  const value = await connections[connectionIndex]?.readCharacteristic(name);
  return value && [...value];
}

export function writeBleCharacteristic(
  _state: BackendState,
  connectionIndex: number,
  name: 'credential' | 'proof',
  value: number[],
) {
  return connections[connectionIndex]?.writeCharacteristic(name, Uint8Array.from(value));
}
