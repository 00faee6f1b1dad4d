import { expect, it } from 'vitest';
import { hasSameName, listIdentityKeys } from '#occupancy/expected-residents/resident-matching';

const resident = { unitId: 'unit', displayName: 'Søren Müller', email: null, phone: null };

it('matches a name that is spelled in ASCII', () => {
  expect(hasSameName(resident, { ...resident, displayName: 'MULLER, Soren' })).toBe(true);
});

it('lists the key that release 0.2.0 hashed for a deleted resident', () => {
  expect(listIdentityKeys(resident)).toEqual(['unit:muller soren', 'unit:muller søren']);
});
