import { CommunitiesService } from '@foyer/api/identity/communities/communities.service';
import { OwnMembershipService } from '@foyer/api/identity/memberships/own-membership.service';
import { IncidentHoldsService } from '@foyer/api/intercom/incident-holds/incident-holds.service';
import { addDays } from 'date-fns/addDays';
import type { SeedContext } from './seed-context';

/** Of the test logins, only Marco has yet to accept the privacy page. */
export async function seedPrivacy({ app, clock, doors, members }: SeedContext): Promise<void> {
  const { manager, concierge, technician, ana, priya, neighbors } = members;
  const now = clock.getNow();
  await app
    .get(CommunitiesService)
    .updateCommunity(manager, { privacyContact: 'The leasing office: office@example.com' });
  for (const member of [manager, concierge, technician, ana, priya, ...neighbors]) {
    await app.get(OwnMembershipService).acceptPrivacyPolicy(member);
  }
  await app.get(IncidentHoldsService).createHold(manager, {
    doorId: doors.mainEntrance.id,
    from: addDays(now, -3).toISOString(),
    to: addDays(now, -1).toISOString(),
    reason: 'Stolen bicycle, police report 27-0114',
    endsAt: addDays(now, 180).toISOString(),
  });
}
