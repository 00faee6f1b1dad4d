import { seedAccessEvents } from './access-events';
import { seedInvites } from './invites';
import type { FeatureSeed } from './seed-context';

/** Run in this order, once the community, its units, doors and members exist. */
export const FEATURE_SEEDS: FeatureSeed[] = [seedAccessEvents, seedInvites];
