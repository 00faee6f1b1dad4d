import { seedAccessEvents } from './access-events';
import { seedAccessGroups } from './access-groups';
import { seedDirections } from './directions';
import { seedEventCheckIn } from './event-check-ins';
import { seedHouseholds } from './households';
import { seedInvites } from './invites';
import { seedKeys } from './keys';
import { seedNotices } from './notices';
import { seedReadNotifications } from './notifications';
import { seedPassesAndPins } from './passes';
import { seedPerks } from './perks';
import { seedPrivacy } from './privacy';
import { seedRosterImports } from './roster-imports';
import type { FeatureSeed } from './seed-context';
import { seedSmartHome } from './smart-home';
import { seedTickets } from './tickets';
import { seedVideos } from './videos';
import { seedVisits } from './visits';

/** Run in this order, once the community, its units, doors and members exist. */
export const FEATURE_SEEDS: FeatureSeed[] = [
  seedAccessGroups,
  seedAccessEvents,
  seedVisits,
  seedInvites,
  seedSmartHome,
  seedVideos,
  seedNotices,
  seedDirections,
  seedKeys,
  seedPassesAndPins,
  seedTickets,
  seedPerks,
  seedEventCheckIn,
  seedHouseholds,
  seedPrivacy,
  seedRosterImports,
  // Stays last, because the seeds above create the notifications.
  seedReadNotifications,
];
