import { expect, it } from 'vitest';
import { formatIdentifier, listAuditChanges } from '../src/audit-text';
import { formatTimestamp } from '../src/local-time';

it.each([
  ['door.held_open', 'Door held open'],
  ['api_key.created', 'API key created'],
  ['smartHomeUrl', 'Smart home URL'],
])('formats the identifier %s', (identifier, expectedText) => {
  expect(formatIdentifier(identifier)).toBe(expectedText);
});

it.each([
  [null, 'None'],
  [false, 'No'],
  ['all_residents', 'all residents'],
  [['Gate', 'Garage'], 'Gate, Garage'],
  [{ startTime: '09:00' }, '(Start time: 09:00)'],
  ['2026-01-01T20:00:00.000Z', expect.stringContaining('2026-01-01 12:00:00')],
])('formats the value %j', (value, expectedText) => {
  const [change] = listAuditChanges({ before: null, after: { value } }, (instant) =>
    formatTimestamp(instant, 'America/Los_Angeles'),
  );

  expect(change.after).toEqual(expectedText);
});
