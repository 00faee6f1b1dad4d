import type { PrivacyPolicy } from '@foyer/contracts/privacy-policies';
import { and, eq, exists, isNull } from 'drizzle-orm';
import { kiosks } from '#access/kiosks/kiosks.tables';
import { apiKeys } from '#identity/api-keys/api-keys.tables';
import { communities } from '#identity/communities/communities.tables';
import type { Executor } from '#platform/database/database';

type PolicySettings = Omit<PrivacyPolicy, 'outsideServices'> & { smartHomeEnabled: boolean };

export async function findPolicySettings(
  { orm }: Executor,
  communityId: string,
): Promise<PolicySettings | undefined> {
  // A retired kiosk counts, because its photos may still be stored.
  const kioskIds = orm
    .select({ id: kiosks.id })
    .from(kiosks)
    .where(eq(kiosks.communityId, communityId));
  const apiKeyIds = orm
    .select({ id: apiKeys.id })
    .from(apiKeys)
    .where(and(eq(apiKeys.communityId, communityId), isNull(apiKeys.revokedAt)));
  const [row] = await orm
    .select({
      communityId: communities.id,
      communityName: communities.name,
      address: communities.address,
      privacyContact: communities.privacyContact,
      accessLogRetentionDays: communities.accessLogRetentionDays,
      smartHomeEnabled: communities.smartHomeEnabled,
      hasKiosk: exists(kioskIds).mapWith(Boolean),
      hasApiKey: exists(apiKeyIds).mapWith(Boolean),
    })
    .from(communities)
    .where(eq(communities.id, communityId));
  return row;
}
