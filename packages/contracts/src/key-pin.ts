export const PIN_LENGTH = 8;

/** The one denial for a PIN that is wrong, ended, not yet active or for another door. */
export const INVALID_PIN_CODE = 'invalid_pin';
export const INVALID_PIN_REASON = /* i18n */ 'That PIN doesn’t open this door right now';

/** "1234 5678" */
export function formatPin(pin: string): string {
  return `${pin.slice(0, PIN_LENGTH / 2)} ${pin.slice(PIN_LENGTH / 2)}`.trim();
}
