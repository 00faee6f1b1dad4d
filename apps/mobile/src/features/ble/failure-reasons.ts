import { DOOR_TIMEOUT_REASON } from '@foyer/contracts/unlock-timing';
import type { BleBlocker } from './ble-requirements';
import type { ExchangeOutcome } from './unlock-exchange';

export type BleOutcome = ExchangeOutcome | BleBlocker | 'out_of_range';

/** Each is short enough for a door tile. */
export const BLE_FAILURE_REASONS: Record<Exclude<BleOutcome, 'pulsed'>, string> = {
  bluetooth_permission: /* i18n */ 'Allow Bluetooth in your phone’s settings',
  location_permission: /* i18n */ 'Allow location in your phone’s settings',
  bluetooth_off: /* i18n */ 'Turn on Bluetooth and try again',
  location_off: /* i18n */ 'Turn on Location and try again',
  unsupported: /* i18n */ 'This phone can’t use Bluetooth entry',
  out_of_range: /* i18n */ 'Out of range. Move closer to the door.',
  no_credential: /* i18n */ 'Go online once to set up Bluetooth entry',
  expired: /* i18n */ 'Bluetooth access expired. Go online to renew it.',
  unauthenticated: /* i18n */ 'Phone not recognized. Go online and try again.',
  revoked: /* i18n */ 'Your access to this door was removed',
  wrong_door: /* i18n */ 'Another door answered. Tell your manager.',
  clock_behind: /* i18n */ 'The door’s clock is wrong. Tell your manager.',
  locked_down: /* i18n */ 'This door is locked down',
  door_closed: /* i18n */ 'This door is closed right now',
  connection_failed: /* i18n */ 'Couldn’t connect. Move closer and try again.',
  not_pulsed: DOOR_TIMEOUT_REASON,
  unconfirmed: DOOR_TIMEOUT_REASON,
};
