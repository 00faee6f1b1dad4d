import { CommunitiesService } from '@foyer/api/identity/communities/communities.service';
import { Database } from '@foyer/api/platform/database/database';
import type { Community } from '@foyer/contracts/communities';
import { createDevSchema, seeds } from '../database/dev-schema';
import type { ApiApp } from './seed-context';

/** One transaction, so that the seed's community is never mistaken for someone else's. */
export function seedCommunity(app: ApiApp): Promise<Community> {
  return app.get(Database).runTransaction(async (transaction) => {
    const community = await app.get(CommunitiesService).createCommunity(transaction, {
      name: 'Juniper Commons',
      address: '480 Juniper Street, Oakland, CA 94610',
      lat: 37.8124,
      lng: -122.2553,
      timezone: 'America/Los_Angeles',
    });
    await createDevSchema(transaction);
    await transaction.orm
      .insert(seeds)
      .values({ communityId: community.id, isComplete: false, shortcuts: [] });
    return community;
  });
}
