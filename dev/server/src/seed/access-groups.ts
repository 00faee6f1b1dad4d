import { AccessGroupsService } from '@foyer/api/access/access-groups/access-groups.service';
import type { SeedContext } from './seed-context';

/** Of the test logins, Ana and Priya pay for parking and Marco does not. */
export async function seedAccessGroups({ app, doors, members }: SeedContext): Promise<void> {
  const groups = app.get(AccessGroupsService);
  const { manager, technician, ana, priya, neighbors } = members;
  const parking = await groups.createGroup(manager, {
    name: 'Paid parking',
    doorIds: [doors.garage.id],
  });
  const drivers = [ana, priya, ...neighbors.filter((_, index) => index % 2 === 1)];
  await groups.addMembers(
    manager,
    parking.id,
    drivers.map(({ membershipId }) => membershipId),
  );
  const maintenance = await groups.createGroup(manager, {
    name: 'Maintenance team',
    doorIds: [doors.garage.id],
  });
  await groups.addMembers(manager, maintenance.id, [technician.membershipId]);
}
