import { CommunitiesService } from '@foyer/api/identity/communities/communities.service';
import type { SeedContext } from './seed-context';

export async function seedSmartHome({ app, members }: SeedContext): Promise<void> {
  await app.get(CommunitiesService).updateCommunity(members.manager, {
    smartHomeEnabled: true,
    smartHomeUrl: 'https://example.com/',
  });
}
