import type { AccessLogEntry, AccessMethod, DoorMovement, RelayStatus } from './access-events';

export const ACCESS_METHOD_LABELS: Record<AccessMethod, string> = {
  tap: 'App',
  ble: 'Bluetooth',
  kiosk: 'Kiosk call',
  key: 'Shared key',
  pin: 'Personal PIN',
  hold_start: 'Hold started',
  hold_end: 'Hold ended',
};

export const ACCESS_RESULT_LABELS: Record<AccessLogEntry['result'], string> = {
  granted: 'Allowed',
  denied: 'Denied',
};

export const RELAY_STATUS_LABELS: Record<RelayStatus, string> = {
  pulsed: 'Opened',
  not_pulsed: 'Not opened',
  unconfirmed: 'Unconfirmed',
};

const GRANT_DESCRIPTIONS: Record<RelayStatus, string | null> = {
  pulsed: null,
  not_pulsed: 'Allowed, but the door did not respond',
  unconfirmed: 'Allowed, but the door has not reported back',
};

const MOVEMENT_DESCRIPTIONS: Record<DoorMovement, string> = {
  opened: 'The door moved',
  stayed_closed: 'Unlocked, but the door did not move',
  already_open: 'The door was already open',
};

/** Replaces a reasonText that addresses the person at the door, or withholds the cause from them. */
const DENIAL_DESCRIPTIONS: Record<string, string> = {
  door_not_allowed: 'No access to this door',
  outside_opening_hours: 'Outside the door’s opening hours',
  door_closed: 'The door was closed',
  locked_down: 'The door was locked down',
  rate_limited: 'The key had opened this door too often',
  scheduled: 'The key was not active yet',
  outside_hours: 'Outside the key’s hours',
  used: 'The key was already used',
  expired: 'The key had expired',
  revoked: 'The key was revoked',
  call_ended: 'The call had ended',
  answered_elsewhere: 'The call was answered on another device',
  not_found: 'The call was not for this resident',
  unauthenticated: 'The device had signed out',
};

/** null for a hold, and once the retention period has removed the person. */
export function getEntryPersonName({
  method,
  userName,
  holderName,
}: Pick<AccessLogEntry, 'method' | 'userName' | 'holderName'>): string | null {
  return userName ?? holderName ?? (method === 'key' ? 'Guest' : null);
}

export function describeAccessMethod({
  method,
  keyId,
  visitId,
}: Pick<AccessLogEntry, 'method' | 'keyId' | 'visitId'>): string {
  if (!keyId) return ACCESS_METHOD_LABELS[method];
  return visitId ? 'Key PIN' : 'Key link';
}

export function describeRelayStatus({
  method,
  relayStatus,
}: Pick<AccessLogEntry, 'method' | 'relayStatus'>): string {
  return method === 'hold_end' ? 'Locked' : RELAY_STATUS_LABELS[relayStatus];
}

/** In a manager's words: why the door did not open, or what its sensor saw when it did. */
export function describeAccessOutcome(
  entry: Pick<AccessLogEntry, 'method' | 'reason' | 'reasonText' | 'relayStatus' | 'doorMovement'>,
): string | null {
  if (entry.method === 'hold_end') return null;
  if (entry.doorMovement) return MOVEMENT_DESCRIPTIONS[entry.doorMovement];
  if (!entry.reason) return GRANT_DESCRIPTIONS[entry.relayStatus];
  // For BLE, "expired" and "revoked" refer to the phone's credential, as reasonText states.
  if (entry.method === 'ble') return entry.reasonText;
  return DENIAL_DESCRIPTIONS[entry.reason] ?? entry.reasonText;
}
