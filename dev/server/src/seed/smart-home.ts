import { CommunitiesService } from '@foyer/api/identity/communities/communities.service';
import type { SeedContext } from './seed-context';

export async function seedSmartHome({ app, community }: SeedContext): Promise<void> {
  await app.get(CommunitiesService).updateCommunity(community.id, {
    smartHomeEnabled: true,
    smartHomeUrl: 'https://example.com/',
  });
}
