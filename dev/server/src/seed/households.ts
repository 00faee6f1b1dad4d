import { MembersService } from '@foyer/api/identity/memberships/members.service';
import { ExpectedResidentsService } from '@foyer/api/occupancy/expected-residents/expected-residents.service';
import { ResidentMembershipsService } from '@foyer/api/occupancy/expected-residents/resident-memberships.service';
import { HouseholdRequestsService } from '@foyer/api/occupancy/household-requests/household-requests.service';
import { InvitesService } from '@foyer/api/occupancy/invites/invites.service';
import type { ExpectedResidentInput } from '@foyer/contracts/households';
import { fromWallClock, toWallClock } from '@foyer/contracts/wall-clock';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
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

const TURNOVER_UNIT_NAME = 'Birch 201';

/** One household is about to leave the unit, and the next has an invite. */
async function seedTurnover({
  app,
  community,
  members,
  units,
  addShortcut,
}: SeedContext): Promise<void> {
  const today = startOfDay(toWallClock(new Date(), community.timezone));
  const getDayStart = (dayCount: number): string =>
    fromWallClock(addDays(today, dayCount), community.timezone).toISOString();
  const unitId = getUnit(units, TURNOVER_UNIT_NAME).id;
  for (const { membershipId } of members.neighbors.filter((member) => member.unitId === unitId)) {
    await app
      .get(MembersService)
      .updateMember(members.manager, membershipId, { endsAt: getDayStart(20) });
  }
  await app.get(ExpectedResidentsService).addResident(members.manager, unitId, {
    displayName: 'Imani Cole',
    email: 'imani@example.com',
    startsAt: getDayStart(23),
  });
  const { inviteCode } = await app.get(InvitesService).createInvite(members.manager, {
    role: 'resident',
    unitId,
    maxUses: 10,
    startsAt: getDayStart(23),
  });
  addShortcut({
    label: 'Future resident’s code',
    description: `Sign in with a new address to join ${TURNOVER_UNIT_NAME} before the move-in`,
    code: inviteCode,
  });
}

async function seedAccountlessResident({ app, members, units }: SeedContext): Promise<void> {
  const { id } = await app
    .get(ExpectedResidentsService)
    .addResident(members.manager, getUnit(units, 'Alder 103').id, { displayName: 'Edith Larsen' });
  await app.get(ResidentMembershipsService).createAccountlessMembership(members.manager, id, {
    callPhone: '(510) 555-0117',
    listedInDirectory: true,
  });
}

export async function seedHouseholds(context: SeedContext): Promise<void> {
  const { app, members, units } = context;
  const residents = app.get(ExpectedResidentsService);
  for (const { unitName, ...input } of EXPECTED_RESIDENTS) {
    await residents.addResident(members.manager, getUnit(units, unitName).id, input);
  }
  await app
    .get(HouseholdRequestsService)
    .createRequest(members.priya, { displayName: 'Arjun Mehta', email: 'arjun@example.com' });
  await seedTurnover(context);
  await seedAccountlessResident(context);
}
