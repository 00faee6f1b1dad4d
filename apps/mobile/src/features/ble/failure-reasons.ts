import { DOOR_TIMEOUT_REASON } from '@foyer/contracts/unlock-timing';
import type { BleBlocker } from './ble-requirements';
import type { ExchangeOutcome } from './unlock-exchange';

export type BleOutcome = ExchangeOutcome | BleBlocker | 'out_of_range';

/** Each is short enough for a door tile. */
export const BLE_FAILURE_REASONS: Record<Exclude<BleOutcome, 'pulsed'>, string> = {
  bluetooth_permission: 'Allow Bluetooth in your phone’s settings',
  location_permission: 'Allow location in your phone’s settings',
  bluetooth_off: 'Turn on Bluetooth and try again',
  location_off: 'Turn on Location and try again',
  unsupported: 'This phone can’t use Bluetooth entry',
  out_of_range: 'Out of range. Move closer to the door.',
  no_credential: 'Go online once to set up Bluetooth entry',
  expired: 'Bluetooth access expired. Go online to renew it.',
  unauthenticated: 'Phone not recognized. Go online and try again.',
  revoked: 'Your access to this door was removed',
  wrong_door: 'Another door answered. Tell your manager.',
  clock_behind: 'The door’s clock is wrong. Tell your manager.',
  locked_down: 'This door is locked down',
  door_closed: 'This door is closed right now',
  connection_failed: 'Couldn’t connect. Move closer and try again.',
  not_pulsed: DOOR_TIMEOUT_REASON,
  unconfirmed: DOOR_TIMEOUT_REASON,
};
