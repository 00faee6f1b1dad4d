import { expect, it } from 'vitest';
import { isDoorStillOpen } from '../src/unlock-timing';

const PULSED_AT = new Date('2030-06-04T10:00:00Z');

it('counts a door as open within 5 s of its pulse', () => {
  expect(isDoorStillOpen(PULSED_AT, new Date('2030-06-04T10:00:04.999Z'))).toBe(true);
});

it('counts a door as relocked 5 s after its pulse', () => {
  expect(isDoorStillOpen(PULSED_AT, new Date('2030-06-04T10:00:05Z'))).toBe(false);
});

it('tolerates a clock that is slightly behind', () => {
  expect(isDoorStillOpen(PULSED_AT, new Date('2030-06-04T09:59:59Z'))).toBe(true);
});

it('does not count a pulse that is dated far in the future', () => {
  expect(isDoorStillOpen(PULSED_AT, new Date('2030-06-04T09:00:00Z'))).toBe(false);
});
