import { expect, it } from 'vitest';
import { includeLastMinute } from '../src/entry-photos';

it('includes the whole last minute of a range', () => {
  const range = { from: '2027-03-01T00:00:00Z', to: '2027-03-01T23:59:00Z' };

  expect(includeLastMinute(range).to).toBe('2027-03-01T23:59:59.999Z');
});

it('does not extend a range beyond 7 days', () => {
  const range = { from: '2027-03-01T09:00:00Z', to: '2027-03-08T09:00:00Z' };

  expect(includeLastMinute(range).to).toBe('2027-03-08T09:00:00.000Z');
});
