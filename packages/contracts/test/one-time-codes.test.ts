import { expect, it } from 'vitest';
import { formatOneTimeCode, oneTimeCodeSchema } from '../src/one-time-codes';

it.each(['abcd-efgh-2345', ' ABCD EFGH 2345 ', 'abcd–efgh—2345'])(
  'normalizes the code %j',
  (input) => {
    expect(oneTimeCodeSchema.parse(input)).toBe('ABCDEFGH2345');
  },
);

it('states the expected length of a short code', () => {
  const { error } = oneTimeCodeSchema.safeParse('ABCD');

  expect(error.issues[0].message).toBe('Enter the 12 letters and digits of the code');
});

it('formats a code in groups of four', () => {
  expect(formatOneTimeCode('ABCDEFGH2345')).toBe('ABCD-EFGH-2345');
});
