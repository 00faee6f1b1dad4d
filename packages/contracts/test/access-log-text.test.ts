import { expect, it } from 'vitest';
import { describeAccessMethod, describeAccessOutcome } from '../src/access-log-text';

it.each([
  ['pulsed', null],
  ['not_pulsed', 'Allowed, but the door did not respond'],
  ['unconfirmed', 'Allowed, but the door has not reported back'],
])('describes a granted event whose relayStatus is %s', (relayStatus, expectedText) => {
  expect(describeAccessOutcome({ method: 'tap', reason: null, relayStatus })).toBe(expectedText);
});

it.each([
  ['key', 'revoked', 'The key was revoked'],
  ['ble', 'revoked', 'Recorded sentence'],
  ['key', 'unlisted_code', 'Recorded sentence'],
])('describes a %s denial with the code %s', (method, reason, expectedText) => {
  expect(describeAccessOutcome({ method, reason, reasonText: 'Recorded sentence' })).toBe(
    expectedText,
  );
});

it('describes a key event that has a visit as a PIN', () => {
  expect(describeAccessMethod({ method: 'key', keyId: 'key-id', visitId: 'visit-id' })).toBe(
    'Key PIN',
  );
});

it('describes an anonymized key event as neither a link nor a PIN', () => {
  expect(describeAccessMethod({ method: 'key', keyId: null, visitId: null })).toBe('Shared key');
});

it('says that a released door did not move', () => {
  const entry = { method: 'tap', relayStatus: 'pulsed', doorMovement: 'stayed_closed' };

  expect(describeAccessOutcome(entry)).toBe('Unlocked, but the door did not move');
});

it('does not describe the end of a hold as a failure', () => {
  expect(describeAccessOutcome({ method: 'hold_end', relayStatus: 'not_pulsed' })).toBeNull();
});
