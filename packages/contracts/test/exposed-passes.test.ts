import { expect, it } from 'vitest';
import { listExposedPasses } from '../src/exposed-passes';

const PASSES = [
  { holderName: 'Carrier', state: 'active', restrictedDoorIds: [] },
  { holderName: 'Plumber', state: 'scheduled', restrictedDoorIds: ['boiler-room'] },
  { holderName: 'Tour', state: 'revoked', restrictedDoorIds: [] },
];

it.each([
  ['manager', 'resident', ['Carrier', 'Plumber']],
  ['manager', 'concierge', ['Plumber']],
  ['concierge', 'technician', ['Carrier']],
  ['concierge', 'manager', []],
  ['technician', 'resident', []],
])('a %s who becomes a %s exposes %j', (previousRole, newRole, expectedNames) => {
  const exposedPasses = listExposedPasses(PASSES, { previousRole, newRole });

  expect(exposedPasses.map(({ holderName }) => holderName)).toEqual(expectedNames);
});
