import { expect, it } from 'vitest';
import { parseCreateCommunityArguments } from '#identity/provisioning/create-community-arguments';

const validArguments =
  'create-community --name Maple --address Oakland --lat 37.8 --lng -122.3 --timezone america/los_angeles --manager-email Mo@Example.com'.split(
    ' ',
  );

it('reads a negative coordinate, and normalizes the time zone and email', () => {
  expect(parseCreateCommunityArguments(validArguments)).toEqual({
    details: {
      name: 'Maple',
      address: 'Oakland',
      lat: 37.8,
      lng: -122.3,
      timezone: 'America/Los_Angeles',
    },
    managerEmail: 'mo@example.com',
  });
});

it.each([
  [['--lat', '91'], '--lat: Enter a latitude from -90 to 90'],
  [['--timezone', 'Oakland'], '--timezone: Enter a time zone such as America/Los_Angeles'],
  [['--manager-email', 'mo'], '--manager-email: Enter a valid email address'],
])('names the problem with %j', (extraArguments, expectedMessage) => {
  expect(() => parseCreateCommunityArguments([...validArguments, ...extraArguments])).toThrow(
    expectedMessage,
  );
});

it('names a missing option', () => {
  expect(() => parseCreateCommunityArguments(['create-community'])).toThrow('--name is required');
});
