/** States in which a key opens doors now or will later. */
export const VALID_KEY_STATES = ['scheduled', 'active'] as const;
export const ENDED_KEY_STATES = ['used', 'expired', 'revoked'] as const;
export const KEY_STATES = [...VALID_KEY_STATES, ...ENDED_KEY_STATES] as const;
export type KeyState = (typeof KEY_STATES)[number];

export const MAX_VALID_KEY_COUNT = 20;

/** How long a delivery key stays active after its first opening. */
export const DELIVERY_DURATION_MINUTES = 15;

export const KEY_INVALID_REASON = /* i18n */ 'This key is no longer valid';

export const KEY_STATE_CHIPS = {
  scheduled: { label: /* i18n */ 'Scheduled', tone: 'info' },
  active: { label: /* i18n */ 'Active', tone: 'success' },
  used: { label: /* i18n */ 'Used', tone: 'neutral' },
  expired: { label: /* i18n */ 'Expired', tone: 'neutral' },
  revoked: { label: /* i18n */ 'Revoked', tone: 'danger' },
} as const;

export function isValidKeyState(state: KeyState): state is (typeof VALID_KEY_STATES)[number] {
  return state === 'scheduled' || state === 'active';
}

/** Whether the key may still open a door, and so can be revoked. A pending use may be undone. */
export function isCurrentKey(
  state: KeyState,
  { isUsePending }: { isUsePending: boolean },
): boolean {
  return isValidKeyState(state) || isUsePending;
}
