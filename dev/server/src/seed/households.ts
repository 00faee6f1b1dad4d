import { ExpectedResidentsService } from '@foyer/api/occupancy/expected-residents/expected-residents.service';
import { HouseholdRequestsService } from '@foyer/api/occupancy/household-requests/household-requests.service';
import type { ExpectedResidentInput } from '@foyer/contracts/households';
import type { SeedContext } from './seed-context';
import { getUnit } from './units';

const EXPECTED_RESIDENTS: (ExpectedResidentInput & { unitName: string })[] = [
  { unitName: 'Alder 101', displayName: 'Chidi Okafor', email: 'chidi@example.com' },
  { unitName: 'Alder 102', displayName: 'Hannah Weiss', email: 'hannah@example.com' },
  { unitName: 'Alder 102', displayName: 'Jonas Weiss', phone: '(510) 555-0142' },
  { unitName: 'Alder 104', displayName: 'Rosa Delgado' },
  { unitName: 'Alder 201', displayName: 'Tomás Ferreira', email: 'tomas@example.com' },
  { unitName: 'Birch 202', displayName: 'Aiko Mori', email: 'aiko@example.com' },
  { unitName: 'Birch 304', displayName: 'Harold Finch' },
];

export async function seedHouseholds({ app, members, units }: SeedContext): Promise<void> {
  const residents = app.get(ExpectedResidentsService);
  for (const { unitName, ...input } of EXPECTED_RESIDENTS) {
    await residents.addResident(members.manager, getUnit(units, unitName).id, input);
  }
  await app
    .get(HouseholdRequestsService)
    .createRequest(members.priya, { displayName: 'Arjun Mehta', email: 'arjun@example.com' });
}
